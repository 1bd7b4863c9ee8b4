import { FontFamily } from "./fonts";

export const MAXIMUM_FONT_SCALE = 2;

export const Typography = {
  score: { fontFamily: FontFamily.bold, fontSize: 48, lineHeight: 58 },
  display: { fontFamily: FontFamily.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FontFamily.semibold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FontFamily.semibold, fontSize: 19, lineHeight: 25 },
  subheading: { fontFamily: FontFamily.semibold, fontSize: 16, lineHeight: 22 },
  lead: { fontFamily: FontFamily.regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: FontFamily.regular, fontSize: 14, lineHeight: 20 },
  bodyMedium: { fontFamily: FontFamily.medium, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: FontFamily.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FontFamily.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FontFamily.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FontFamily.semibold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
  eicas: {
    fontFamily: FontFamily.semibold,
    fontSize: 13,
    lineHeight: 19,
    letterSpacing: 0.4,
  },
  eicasLarge: {
    fontFamily: FontFamily.semibold,
    fontSize: 16,
    lineHeight: 23,
    letterSpacing: 0.5,
  },
} as const;

export type TextVariant = keyof typeof Typography;
