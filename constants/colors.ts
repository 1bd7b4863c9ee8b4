export const Colors = {
  background: "#08111b",
  /** Between `background` and `card`, so that it stands out on both. */
  panel: "#0b1622",
  card: "#0f1b28",
  surface: "#152434",
  elevated: "#1b2d40",
  border: "#26394d",
  airframe: "#122235",
  eicasField: "#050a10",
  text: "#eef4fa",
  mutedText: "#9aadc0",
  /** Labels of unavailable parts and unlit lamps. */
  dimText: "#8598ab",
  accent: "#74c4ff",
  /** Text on the accent and on any solid status color. */
  onAccent: "#06131f",
  accentSurface: "#10283c",
  accentBorder: "#27506f",
  /** Dims the screen behind a sheet. */
  scrim: "#020509b8",
} as const;

/** Outline and icon color of each appearance. */
export const StatusColors = {
  normal: "#58d69b",
  degraded: "#ffc257",
  backup: "#5fdcf0",
  standby: "#c3d1df",
  unavailable: "#5a6d80",
  failed: "#ff6560",
  selected: Colors.accent,
  neutral: Colors.mutedText,
} as const;

/** As `StatusColors`, with a contrast of at least 4.5 on every surface. */
export const StatusTextColors = {
  ...StatusColors,
  unavailable: Colors.dimText,
} as const;

/** Opaque tint behind an outline or a status label. */
export const StatusFills = {
  normal: "#112c2a",
  degraded: "#2d2a1f",
  backup: "#10303c",
  standby: Colors.panel,
  unavailable: "#09131e",
  failed: "#361b22",
  selected: Colors.accentSurface,
  neutral: Colors.card,
} as const;

/** The marker of a healthy supply from another card. */
export const MarkerColors = { fill: "#1f5343", text: "#a9f0cf" } as const;

export const AlertColors = {
  warning: StatusColors.failed,
  caution: StatusColors.degraded,
  advisory: StatusColors.degraded,
  memo: Colors.text,
} as const;

/** The night-chart background of tiles and sheets, top to bottom. */
export const CHART_GRADIENT = [Colors.surface, Colors.card] as const;
