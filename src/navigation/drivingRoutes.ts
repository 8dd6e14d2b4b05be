export const drivingScreens = {};
