export const salesScreens = null;
