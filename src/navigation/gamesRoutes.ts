export const gamesScreens = {};

export const gamesTabs = {};
