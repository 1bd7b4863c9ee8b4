import type { SymbolName } from "@/types/drawing";

/** Paths are drawn pointing up in the square from -1 to 1. */
interface SymbolDefinition {
  /** A circle, a rounded rectangle or a path. */
  body: "circle" | { cornerRadius: number } | { path: string };
  /** Fluid or agent, shown while the part operates. */
  contents?: string;
  /** Thin lines in the status color. */
  detail?: string;
  /** Solid while the part operates, hollow otherwise. */
  glyph?: string;
  /** Default width and height. */
  size: readonly [number, number];
  /** Vertical position of the text, from -1 to 1. Defaults to 0. */
  textY?: number;
}

export const NACELLE_OUTLINE =
  "M-0.88,-0.9 Q0,-1.1 0.88,-0.9 C1.06,-0.5 1.02,0.1 0.8,0.62 L0.6,0.5 L0.42,0.64 L0.2,1 L-0.2,1 L-0.42,0.64 L-0.6,0.5 L-0.8,0.62 C-1.02,0.1 -1.06,-0.5 -0.88,-0.9 Z";

export const SYMBOLS: Record<SymbolName, SymbolDefinition> = {
  antenna: {
    body: "circle",
    size: [26, 26],
    glyph: "M0,0 L0.22,0.58 L-0.22,0.58 Z",
    detail: "M-0.28,-0.14 Q0,-0.44 0.28,-0.14 M-0.52,-0.34 Q0,-0.88 0.52,-0.34",
  },
  apu: {
    body: {
      path: "M-0.8,-1 L0.8,-1 Q1,-1 1,-0.75 L0.9,0.35 Q0.88,0.55 0.7,0.6 L0.34,0.66 L0.26,1 L-0.26,1 L-0.34,0.66 L-0.7,0.6 Q-0.88,0.55 -0.9,0.35 L-1,-0.75 Q-1,-1 -0.8,-1 Z",
    },
    size: [40, 32],
    textY: -0.18,
  },
  battery: {
    body: { cornerRadius: 4 },
    size: [64, 22],
    glyph:
      "M-0.72,-1 L-0.72,-1.24 L-0.46,-1.24 L-0.46,-1 Z M0.46,-1 L0.46,-1.24 L0.72,-1.24 L0.72,-1 Z",
  },
  bottle: {
    body: "circle",
    size: [32, 32],
    contents:
      "M-0.84,-0.3 C-1.05,0.28 -0.62,0.89 0,0.89 C0.62,0.89 1.05,0.28 0.84,-0.3 Z",
    detail: "M-0.2,0.98 L-0.2,1.22 L0.2,1.22 L0.2,0.98",
  },
  bus: { body: { cornerRadius: 2.5 }, size: [64, 20] },
  checkValve: {
    body: { path: "M0,-1 L1,1 L-1,1 Z" },
    size: [10, 10],
    glyph: "M0,-1 L1,1 L-1,1 Z",
    detail: "M-1,-1 L1,-1",
  },
  compressor: {
    body: { path: "M-0.62,-1 L0.62,-1 L1,1 L-1,1 Z" },
    size: [32, 24],
  },
  computer: {
    body: { cornerRadius: 2.5 },
    size: [30, 24],
    detail:
      "M-0.5,-1 L-0.5,-1.2 M0,-1 L0,-1.2 M0.5,-1 L0.5,-1.2 M-0.5,1 L-0.5,1.2 M0,1 L0,1.2 M0.5,1 L0.5,1.2",
  },
  converter: {
    body: {
      path: "M-0.74,-1 L0.74,-1 L1,-0.58 L1,0.58 L0.74,1 L-0.74,1 L-1,0.58 L-1,-0.58 Z",
    },
    size: [36, 22],
  },
  display: {
    body: { cornerRadius: 4 },
    size: [48, 34],
    detail: "M-0.8,0.74 L0.8,0.74",
    textY: -0.12,
  },
  engine: {
    body: { path: NACELLE_OUTLINE },
    size: [44, 48],
    detail:
      "M-0.97,-0.62 Q0,-0.46 0.97,-0.62 M-0.42,0.64 L-0.2,0.5 L0,0.64 L0.2,0.5 L0.42,0.64",
  },
  event: {
    body: { path: "M-0.8,-1 L0.8,-1 L1,0 L0.8,1 L-0.8,1 L-1,0 Z" },
    size: [56, 20],
  },
  fan: {
    body: "circle",
    size: [26, 26],
    glyph:
      "M0,0 C-0.5,-0.5 -0.1,-0.85 0.25,-0.66 Z M0,0 C0.5,-0.5 0.85,-0.1 0.66,0.25 Z M0,0 C0.5,0.5 0.1,0.85 -0.25,0.66 Z M0,0 C-0.5,0.5 -0.85,0.1 -0.66,-0.25 Z",
  },
  filter: {
    body: { path: "M0,-1 L1,0 L0,1 L-1,0 Z" },
    size: [24, 24],
    detail: "M-0.7,0 L-0.4,0 M-0.15,0 L0.15,0 M0.4,0 L0.7,0",
  },
  fire: {
    body: {
      path: "M0.05,-1 C0.15,-0.5 1,-0.25 1,0.32 C1,0.72 0.55,1 0,1 C-0.55,1 -1,0.72 -1,0.32 C-1,0 -0.75,-0.18 -0.55,-0.4 C-0.5,-0.2 -0.42,-0.1 -0.28,-0.05 C-0.36,-0.4 -0.25,-0.75 0.05,-1 Z",
    },
    size: [20, 26],
    detail: "M0,0.15 C0.55,0.5 0.35,0.78 0,0.78 C-0.35,0.78 -0.5,0.5 0,0.15 Z",
  },
  generator: {
    body: "circle",
    size: [28, 28],
    detail:
      "M-0.42,0.48 C-0.28,0.14 -0.14,0.14 0,0.48 C0.14,0.82 0.28,0.82 0.42,0.48",
    textY: -0.24,
  },
  gyro: {
    body: "circle",
    size: [28, 28],
    detail:
      "M-0.7,0 C-0.7,-0.38 0.7,-0.38 0.7,0 C0.7,0.38 -0.7,0.38 -0.7,0 Z M0,-0.7 C0.38,-0.7 0.38,0.7 0,0.7 C-0.38,0.7 -0.38,-0.7 0,-0.7 Z",
  },
  heater: {
    body: { cornerRadius: 3 },
    size: [28, 18],
    detail:
      "M-0.74,0 L-0.56,0 L-0.42,-0.5 L-0.14,0.5 L0.14,-0.5 L0.42,0.5 L0.56,0 L0.74,0",
  },
  heatExchanger: {
    body: "circle",
    size: [26, 26],
    detail: "M-1,0 L-0.55,0 L-0.28,-0.45 L0.28,0.45 L0.55,0 L1,0",
  },
  igniter: {
    body: "circle",
    size: [22, 22],
    glyph:
      "M0.18,-0.68 L-0.4,0.12 L-0.04,0.12 L-0.18,0.68 L0.4,-0.12 L0.04,-0.12 Z",
  },
  leak: {
    body: {
      path: "M0,-1 C0.35,-0.5 1,-0.1 1,0.32 C1,0.72 0.55,1 0,1 C-0.55,1 -1,0.72 -1,0.32 C-1,-0.1 -0.35,-0.5 0,-1 Z",
    },
    size: [16, 22],
    detail: "M-0.5,0.3 Q-0.48,0.62 -0.05,0.66",
  },
  marker: { body: { cornerRadius: 4 }, size: [13, 13] },
  motor: {
    body: "circle",
    size: [26, 26],
    detail: "M-0.4,0.38 L-0.4,-0.38 L0,0.16 L0.4,-0.38 L0.4,0.38",
  },
  probe: {
    body: {
      path: "M-0.62,-1 L-0.3,-0.72 L-0.3,0.3 L1,0.42 L1,1 L-0.5,0.9 Q-0.94,0.85 -0.94,0.5 L-0.94,-0.72 Z",
    },
    size: [16, 26],
  },
  pump: {
    body: "circle",
    size: [30, 30],
    glyph: "M0,-0.5 L0.46,0.34 L-0.46,0.34 Z",
  },
  reservoir: {
    body: { cornerRadius: 9 },
    size: [66, 40],
    contents:
      "M-0.92,0.26 Q-0.69,0.04 -0.46,0.24 Q-0.23,0.44 0,0.24 Q0.23,0.04 0.46,0.24 Q0.69,0.44 0.92,0.22 L0.92,0.54 Q0.92,0.87 0.72,0.87 L-0.72,0.87 Q-0.92,0.87 -0.92,0.54 Z",
    textY: -0.38,
  },
  sensor: {
    body: "circle",
    size: [20, 20],
    glyph: "M0,-0.42 L0.42,0 L0,0.42 L-0.42,0 Z",
  },
  switch: { body: { cornerRadius: 18 }, size: [64, 22] },
  turbine: {
    body: "circle",
    size: [32, 32],
    glyph:
      "M0,0 C-0.2,-0.35 0.2,-0.8 0.42,-0.64 C0.64,-0.48 0.4,0 0,0 Z M0,0 C0.2,0.35 -0.2,0.8 -0.42,0.64 C-0.64,0.48 -0.4,0 0,0 Z",
  },
  unit: { body: { cornerRadius: 6 }, size: [64, 28] },
  valve: {
    body: { path: "M-0.85,-1 L0.85,-1 L-0.85,1 L0.85,1 Z" },
    size: [17, 17],
  },
  wheel: {
    body: { cornerRadius: 7 },
    size: [20, 32],
    detail:
      "M-0.3,-0.82 L-0.3,-0.5 M0.3,-0.82 L0.3,-0.5 M-0.3,0.5 L-0.3,0.82 M0.3,0.5 L0.3,0.82",
  },
};
