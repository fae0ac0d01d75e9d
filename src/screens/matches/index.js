export const matchScreens = {};
