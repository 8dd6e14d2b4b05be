export const painScreens = {};
