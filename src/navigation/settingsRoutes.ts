export const settingsScreens = {};

export const settingsTabs = {};
