export type Tone =
  "brand" | "success" | "warning" | "danger" | "info" | "neutral";

/** Colors that are the same in both themes. */
export const fixedColors = {
  brandFill: "#C2410C",
  dangerFill: "#BE123C",
  successFill: "#047857",
  onFill: "#FFFFFF",
  header: "#12233A",
  headerRaised: "#24446E",
  headerSubtitle: "#C5D0DE",
  headerAccent: "#FF9A5C",
  backdrop: "rgba(9, 17, 27, 0.6)",
  mapCircleFill: "rgba(194, 65, 12, 0.18)",
  qrForeground: "#0F1923",
  qrBackground: "#FFFFFF",
};

export const lightColors = {
  ...fixedColors,
  background: "#F0F2F8",
  surface: "#FFFFFF",
  text: "#0F1923",
  secondary: "#4B5563",
  muted: "#5F6B7A",
  border: "#CDD3DE",
  separator: "#EDF0F5",
  skeleton: "#DFE4EE",
  brand: "#C2410C",
  brandTint: "#FFF4ED",
  success: "#047857",
  successTint: "#E7F7F0",
  warning: "#8A5A00",
  warningTint: "#FFF4D6",
  danger: "#BE123C",
  dangerTint: "#FFEEF1",
  info: "#1D4ED8",
  infoTint: "#E8EFFF",
  neutral: "#4B5563",
  neutralTint: "#E6EAF1",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: "#09111B",
  surface: "#151F2C",
  text: "#F5F7FB",
  secondary: "#C5D0DE",
  muted: "#AAB7C8",
  border: "#3B4D63",
  separator: "#273649",
  skeleton: "#22303F",
  brand: "#FF9A5C",
  brandTint: "#3A2214",
  success: "#34D399",
  successTint: "#10332B",
  warning: "#FBBF24",
  warningTint: "#372C10",
  danger: "#FB7185",
  dangerTint: "#3B1A24",
  info: "#8FB3FF",
  infoTint: "#1A2C4F",
  neutral: "#C5D0DE",
  neutralTint: "#273649",
};
