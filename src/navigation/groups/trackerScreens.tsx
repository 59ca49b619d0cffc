export const trackerScreens = null;
