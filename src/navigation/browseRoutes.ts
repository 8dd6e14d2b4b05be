export const browseScreens = {};

export const browseTabs = {};
