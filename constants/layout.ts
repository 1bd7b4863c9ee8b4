export const Spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
} as const;

export const Radius = {
  lamp: 10,
  button: 14,
  panel: 16,
  sheet: 24,
  chip: 999,
} as const;

export const Size = {
  /** The smallest control. */
  touchTarget: 44,
  /** The widest column of text. */
  readingWidth: 680,
  /** A window whose shorter side is at least this long counts as a tablet. */
  tabletBreakpoint: 600,
} as const;
