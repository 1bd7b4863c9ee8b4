import { readFileSync } from "node:fs";
import { create, type Font } from "fontkit";
import { FontFamily } from "@/constants/fonts";

/** The file of a `FontFamily` value such as "IBMPlexSans_500Medium". */
export function getFontPath(fontFamily: string): string {
  const [, weightName] = fontFamily.split("_");
  return require.resolve(
    `@expo-google-fonts/ibm-plex-sans/${weightName}/${fontFamily}.ttf`
  );
}

// The widest weight that drawings and the banner use.
const font = create(readFileSync(getFontPath(FontFamily.semibold))) as Font;

/** The width of `text` at font size 1. */
export function measureText(text: string): number {
  return font.layout(text).advanceWidth / font.unitsPerEm;
}
