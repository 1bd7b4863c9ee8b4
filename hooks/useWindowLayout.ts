import { useWindowDimensions } from "react-native";
import { Size } from "@/constants/layout";
import { MAXIMUM_FONT_SCALE } from "@/constants/typography";

const LARGE_TEXT_SCALE = 1.3;

interface WindowLayout {
  fontScale: number;
  hasLargeText: boolean;
  isLandscape: boolean;
  isTablet: boolean;
  isTabletLandscape: boolean;
  width: number;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= Size.tabletBreakpoint;
  return {
    width,
    fontScale: Math.min(fontScale, MAXIMUM_FONT_SCALE),
    hasLargeText: fontScale >= LARGE_TEXT_SCALE,
    isLandscape,
    isTablet,
    isTabletLandscape: isTablet && isLandscape,
  };
}
