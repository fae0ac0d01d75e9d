export const placeScreens = {};
