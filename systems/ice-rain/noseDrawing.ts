import { BACKUP_BUS, MAIN_AC } from "@/systems/electrical/ids";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawArtwork,
  drawLabel,
  drawLine,
  drawSurface,
  drawSymbol,
  mirrorForSide,
  parsePoints,
} from "@/systems/shared/drawing";
import {
  createBounds,
  fitUnitPath,
  scaleToBounds,
} from "@/systems/shared/pathData";
import { CENTER, LEFT, RIGHT, SIDES, type Side } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import { SYMBOLS } from "@/systems/shared/symbols";
import type { ComponentId } from "@/types/condition";
import type { Point } from "@/types/drawing";
import { getPitotHeatId, getSideIds, TAT_HEAT } from "./ids";

/** The probe symbol as a surface, so that mirroring turns its mast toward the fuselage. */
function drawProbe(id: ComponentId, center: Point): ElementDefinition {
  const { body, size } = SYMBOLS.probe;
  const bounds = createBounds(center, ...size);
  const outline = parsePoints("-1,-1 -0.3,-1 1,0.4 1,1 -1,1").map((point) =>
    scaleToBounds(point, bounds)
  );
  return drawSurface(id, outline, {
    pathData:
      typeof body === "object" && "path" in body
        ? fitUnitPath(body.path, bounds)
        : undefined,
  });
}

interface Supply {
  busId: ComponentId;
  text: string;
}

function getSideSupply(side: Side): Supply {
  return { busId: getSideIds(side).ac115Bus, text: `${side.letter} 115` };
}

/** A row of caption, bus marker and supply line that ends at the heater `id`, at `[x, y]`. */
function drawSupplyRow(
  id: ComponentId,
  caption: string,
  { busId, text }: Supply,
  [x, y]: Point
): ElementDefinition[] {
  return [
    drawLabel(caption, [x - 52, y], { anchor: "end", componentId: id }),
    drawSymbol("marker", busId, [x - 31, y], { text, width: 33 }),
    drawLine([createPair(busId, id)], `${x - 31},${y} ${x},${y}`),
  ];
}

function drawWiper(side: Side): ElementDefinition[] {
  const { wiper } = getSideIds(side);
  return [
    drawSurface(wiper, parsePoints("167,62 174,68 144,101 139,97"), {
      badgePoint: [158, 65],
      pathData:
        "M167.5,67.5 C165,62 174,61 173,67 Q172,70 168.8,68.8 L159.2,81.2 L160.2,82.2 L143,100 L140.6,97.8 L157.4,79.8 L158.2,80.4 Z",
    }),
    // The arc that the blade tip sweeps.
    drawArtwork(
      "stroke",
      "M147,102 Q158,109 172,108 M169,105.5 L172,108 L169,110.8",
      {
        componentId: wiper,
        isForeground: true,
      }
    ),
  ];
}

function drawWindows(side: Side): ElementDefinition[] {
  const { forwardWindowHeat, backupWindowHeat, sideWindowHeat } =
    getSideIds(side);
  return mirrorForSide(side, [
    // The tap outline excludes the corner under the wiper.
    drawSurface(
      forwardWindowHeat,
      parsePoints("177,75 177,119 143,127 134,108 146,105 171,75"),
      {
        isContainer: true,
        badgePoint: [147, 118],
        pathData: "M177,75 L177,119 Q158,119 143,127 L127,92 Q148,76 177,75 Z",
      }
    ),
    ...drawSupplyRow(
      forwardWindowHeat,
      "WINDSHIELD",
      getSideSupply(side),
      [128, 95]
    ),
    ...drawWiper(side),
    drawSurface(
      sideWindowHeat,
      parsePoints("124,98 139,130 139,172 111,168 114,130"),
      {
        isContainer: true,
        badgePoint: [136, 172],
        pathData:
          "M123,97 L139,130 Q140,150 139,166 Q138.5,172 132,171 L115,168 Q111,167 111,162 Q112,126 123,97 Z",
      }
    ),
    drawLabel("SIDE", [125.5, 152], { componentId: sideWindowHeat }),
    drawSymbol("heater", backupWindowHeat, [161.5, 145], { width: 26 }),
    drawLine(backupWindowHeat, "161.5,145 161.5,121"),
  ]);
}

function drawProbes(side: Side): ElementDefinition[] {
  const { aoaHeat, detector } = getSideIds(side);
  const pitotHeat = getPitotHeatId(side);
  const supply = getSideSupply(side);
  return mirrorForSide(side, [
    drawProbe(pitotHeat, [139, 20]),
    ...drawSupplyRow(pitotHeat, `${side.letter} PITOT`, supply, [132, 22]),
    drawSurface(aoaHeat, parsePoints("109,130 107,149 92,154 94,145")),
    ...drawSupplyRow(aoaHeat, "AOA", { busId: MAIN_AC, text: "AC" }, [96, 144]),
    drawSymbol("sensor", detector, [107, 208]),
    ...drawSupplyRow(detector, "ICE DET", supply, [97, 208]),
  ]);
}

const centerPitotHeat = getPitotHeatId(CENTER);

export const noseDrawing: ElementDefinition[] = [
  ...SIDES.flatMap(drawWindows),
  drawSymbol("marker", MAIN_AC, [180, 37], { text: "AC", width: 20 }),
  drawLabel("WIPERS", [180, 53]),
  drawLabel("BACKUP", [180, 164]),
  ...SIDES.flatMap(drawProbes),
  drawProbe(TAT_HEAT, [118, 56]),
  ...drawSupplyRow(TAT_HEAT, "TAT", getSideSupply(LEFT), [111, 58]),
  ...mirrorForSide(RIGHT, [
    drawProbe(centerPitotHeat, [118, 56]),
    ...drawSupplyRow(
      centerPitotHeat,
      "C PITOT",
      { busId: BACKUP_BUS, text: "BKUP" },
      [111, 58]
    ),
  ]),
];
