export const registerScreens = null;
