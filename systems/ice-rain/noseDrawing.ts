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
import {
  BACKUP_BUS,
  getPitotHeatId,
  getSideIds,
  MAIN_AC,
  TAT_HEAT,
} from "./ids";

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

function drawWindows(side: Side): ElementDefinition[] {
  const {
    ac115Bus,
    forwardWindowHeat,
    backupWindowHeat,
    sideWindowHeat,
    wiper,
  } = getSideIds(side);
  return mirrorForSide(side, [
    drawSurface(wiper, parsePoints("171,79 137,72 137,65 163,53 173,74"), {
      pathData:
        "M138,67 L163,56 L164.5,59.5 L154,64 L170,74 C176,74 174,82 169,79 L150,66 L139.5,70.5 Z",
    }),
    drawSurface(
      forwardWindowHeat,
      parsePoints("177,86 177,114 140,123 124,99"),
      {
        text: "FWD",
        pathData: "M177,86 L177,114 Q156,115 140,123 L124,99 Q148,87 177,86 Z",
      }
    ),
    drawLine([createPair(ac115Bus, forwardWindowHeat)], "26,30 26,99 140,99", {
      junctions: [[26, 99]],
    }),
    drawSurface(
      sideWindowHeat,
      parsePoints("120,104 136,127 124,160 98,154 104,126"),
      {
        text: "SIDE",
        pathData:
          "M120,104 L136,127 Q127,140 125,160 L97,154 Q101,122 120,104 Z",
      }
    ),
    drawSymbol("heater", backupWindowHeat, [160, 141]),
    drawLine(backupWindowHeat, "160,141 160,119"),
  ]);
}

function drawProbes(side: Side): ElementDefinition[] {
  const { ac115Bus, aoaHeat, detector } = getSideIds(side);
  const pitotHeat = getPitotHeatId(side);
  return mirrorForSide(side, [
    drawSymbol("marker", ac115Bus, [26, 30], {
      text: `${side.letter} 115 V`,
      width: 44,
    }),
    drawProbe(pitotHeat, [132, 26]),
    drawLabel(`${side.letter} PITOT`, [117, 20], {
      anchor: "end",
      componentId: pitotHeat,
    }),
    drawLine([createPair(ac115Bus, pitotHeat)], "26,30 126,30"),
    drawSurface(aoaHeat, parsePoints("94,112 90,129 74,133 76,125")),
    drawLabel("AOA", [68, 114], { anchor: "end", componentId: aoaHeat }),
    drawSymbol("marker", MAIN_AC, [57, 128], { text: "AC", width: 20 }),
    drawSymbol("sensor", detector, [78, 160]),
    drawLabel("ICE DET", [66, 171], { anchor: "end", componentId: detector }),
    drawLine([createPair(ac115Bus, detector)], "26,30 26,160 78,160"),
  ]);
}

const leftBus = getSideIds(LEFT).ac115Bus;
const centerPitotHeat = getPitotHeatId(CENTER);

export const noseDrawing: ElementDefinition[] = [
  drawArtwork(
    "airframe",
    "M180,4 C216,4 274,76 276,174 Q228,182 180,174 Q132,166 84,174 C86,76 144,4 180,4 Z"
  ),
  ...SIDES.flatMap(drawWindows),
  drawSymbol("marker", MAIN_AC, [180, 26], { text: "AC", width: 20 }),
  drawLabel("WIPERS", [180, 41]),
  drawLabel("BACKUP", [180, 160]),
  drawLabel("NOSE, ENLARGED", [126, 182]),
  ...SIDES.flatMap(drawProbes),
  drawProbe(TAT_HEAT, [103, 66]),
  drawLabel("TAT", [88, 60], { anchor: "end", componentId: TAT_HEAT }),
  drawLine([createPair(leftBus, TAT_HEAT)], "26,30 26,70 97,70", {
    junctions: [[26, 70]],
  }),
  ...mirrorForSide(RIGHT, [drawProbe(centerPitotHeat, [103, 66])]),
  drawLabel("C PITOT", [276, 55], {
    anchor: "start",
    componentId: centerPitotHeat,
  }),
  drawSymbol("marker", BACKUP_BUS, [293, 70], { text: "BKUP", width: 34 }),
  drawLine([createPair(BACKUP_BUS, centerPitotHeat)], "293,70 263,70"),
];
