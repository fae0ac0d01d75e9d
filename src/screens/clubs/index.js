export const clubScreens = {};
