export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 32 };

export const sizes = {
  touchTarget: 44,
  control: 48,
  iconTile: 36,
  header: 56,
  tabBar: 60,
  tabBarMargin: 14,
};

export const shadows = {
  card: "0 2px 6px rgba(0, 0, 0, 0.06)",
  floating: "0 4px 16px rgba(0, 0, 0, 0.18)",
};

export const opacities = { pressed: 0.65, disabled: 0.45 };
