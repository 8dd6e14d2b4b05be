export const quickPhrasesScreens = {};
