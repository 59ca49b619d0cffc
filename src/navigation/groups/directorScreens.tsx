export const directorScreens = null;
