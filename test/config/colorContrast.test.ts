import {
  AlertColors,
  Colors,
  MarkerColors,
  StatusColors,
  StatusFills,
  StatusTextColors,
} from "@/constants/colors";

const SURFACES = [
  Colors.background,
  Colors.panel,
  Colors.card,
  Colors.surface,
  Colors.elevated,
  Colors.airframe,
  Colors.eicasField,
  Colors.accentSurface,
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const value = Number.parseInt(digits, 16) / 255;
    return value <= 0.040_45 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ["#000000", 21],
  ["#767676", 4.54],
])("measures %s on white as the known ratio %d", (color, expectedRatio) => {
  expect(getContrastRatio(color, "#ffffff")).toBeCloseTo(expectedRatio);
});

it.each([
  [
    "text on every surface",
    [Colors.text, Colors.mutedText, Colors.dimText, Colors.accent],
    SURFACES,
  ],
  ["status text on every surface", Object.values(StatusTextColors), SURFACES],
  ["EICAS lines on every surface", Object.values(AlertColors), SURFACES],
  [
    "text inside a shape",
    [Colors.text, Colors.mutedText, Colors.dimText],
    Object.values(StatusFills),
  ],
  ["text inside a marker", [MarkerColors.text], [MarkerColors.fill]],
  [
    "text on buttons, lamps and solid shapes",
    [Colors.onAccent],
    [
      Colors.accent,
      StatusColors.normal,
      StatusColors.degraded,
      StatusColors.backup,
      StatusColors.failed,
    ],
  ],
])("gives %s a contrast of at least 4.5", (_, textColors, backgrounds) => {
  const pairs = textColors.flatMap((textColor) =>
    backgrounds.map((background) => [textColor, background])
  );
  expect(pairs.filter((pair) => getContrastRatio(...pair) < 4.5)).toEqual([]);
});
