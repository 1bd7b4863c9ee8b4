/** One family per weight: with loaded fonts, Android falls back to its system font for `fontWeight` 550 and above. */
export const FontFamily = {
  regular: "IBMPlexSans_400Regular",
  medium: "IBMPlexSans_500Medium",
  semibold: "IBMPlexSans_600SemiBold",
  bold: "IBMPlexSans_700Bold",
} as const;
