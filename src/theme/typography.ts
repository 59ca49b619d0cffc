import type { TextStyle } from "react-native";

export const MAX_FONT_SCALE = 1.5;

// Each name is both the file name (Android) and the PostScript name (iOS).
export const fonts = {
  regular: "SourceSans3-Regular",
  semibold: "SourceSans3-Semibold",
  bold: "SourceSans3-Bold",
};

export const textVariants = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  code: {
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 36,
    letterSpacing: 2,
  },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
