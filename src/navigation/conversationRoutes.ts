export const conversationScreens = {};
