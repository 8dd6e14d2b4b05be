export const americanLifeScreens = {};
