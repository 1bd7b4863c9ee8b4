import { getSideIds as getEngineIds } from "@/systems/engines/ids";
import { getSideIds as getHydraulicIds } from "@/systems/hydraulics/ids";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawArtwork,
  drawLabel,
  drawLine,
  drawSymbol,
  mirrorForSide,
} from "@/systems/shared/drawing";
import { createRoundedRectanglePath } from "@/systems/shared/geometry";
import { LEFT, type Side } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import { drawSwitch } from "@/systems/shared/switches";
import type { ComponentId, Condition } from "@/types/condition";
import type { Point } from "@/types/drawing";
import { matchEngineFireDetected, matchEngineFireOut } from "./conditions";
import { drawLoop, drawOverheat } from "./detectionDrawing";
import {
  BOTTLE_NUMBERS,
  type BottleNumber,
  getDischargeId,
  getSideIds,
} from "./ids";

export const ENGINE_BOTTLE_LAYOUTS = {
  1: { y: 151, nozzleX: 112, switchOffset: -27 },
  2: { y: 187, nozzleX: 109, switchOffset: 27 },
} as const;

const FLAME_SIZE = { width: 15, height: 20 };
const VALVE_SIZE = { width: 14, height: 14 };

/** One tap target around a flame and its caption. It is dashed once the fire is extinguished. */
function drawFire(
  side: Side,
  id: ComponentId,
  caption: string,
  [x, y]: Point
): ElementDefinition[] {
  const fireOut: Condition = {
    failedIds: [id],
    allOf: [matchEngineFireOut(side)],
  };
  const variants = [
    { text: caption, visibilityCondition: { not: fireOut } },
    {
      text: "FIRE OUT",
      appearance: "unavailable",
      visibilityCondition: fireOut,
    },
  ] as const;
  return variants.flatMap(({ text, ...options }) => [
    drawSymbol("event", id, [x, y], {
      ...options,
      width: 86,
      height: 28,
      isContainer: true,
      badgePoint: [x + 42, y],
    }),
    drawSymbol("fire", id, [x - 25.5, y], { ...options, ...FLAME_SIZE }),
    drawLabel(text, [x - 14, y], {
      ...options,
      anchor: "start",
      componentId: id,
    }),
  ]);
}

function drawNacelle(side: Side, x: number): ElementDefinition[] {
  const { fire, persistentFire, overheat, loopA, loopB, detection } =
    getSideIds(side);
  const { engine } = getEngineIds(side);
  return [
    drawLoop(loopA, "A", [x - 29, 80]),
    drawLine([createPair(loopA, detection)], `${x - 29},80 ${x - 29},102`),
    drawLoop(loopB, "B", [x + 29, 80]),
    drawLine([createPair(loopB, detection)], `${x + 29},80 ${x + 29},102`),
    drawSymbol("engine", engine, [x, 170], {
      width: 104,
      height: 140,
      isContainer: true,
      badgePoint: [x + 46, 108],
    }),
    drawLabel(`${side.letter} ENG`, [x, 222], { componentId: engine }),
    drawOverheat(overheat, [x, 116]),
    ...drawFire(side, fire, "FIRE", [x, 151]),
    ...drawFire(side, persistentFire, "2-BOTTLE\nFIRE", [x, 187]),
  ];
}

function drawStepArrow([x, y]: Point): ElementDefinition {
  return drawArtwork(
    "stroke",
    `M${x - 4},${y - 2} L${x},${y + 2} L${x + 4},${y - 2}`,
    { appearance: "standby" }
  );
}

/** The crew's controls, from top to bottom in the order of the drill. */
function drawControlPanel(side: Side, x: number): ElementDefinition[] {
  const { fireSwitch } = getSideIds(side);
  const fireDetected = matchEngineFireDetected(side);
  const warningOptions = {
    appearance: "failed",
    visibilityCondition: fireDetected,
  } as const;
  const outline = createRoundedRectanglePath(
    {
      left: x - 57,
      top: 271,
      right: x + 57,
      bottom: 395,
    },
    8
  );
  const titleCenter: Point = [x, 281];
  return [
    drawArtwork("panel", outline),
    drawArtwork("stroke", outline, warningOptions),
    drawLabel(`${side.letter} ENG FIRE DRILL`, titleCenter, {
      visibilityCondition: { not: fireDetected },
    }),
    drawLabel(`FIRE ENG ${side.letter}`, titleCenter, warningOptions),
    ...drawSwitch(
      getEngineIds(side).fuelControl,
      [x, 304],
      "FUEL CTRL RUN",
      "FUEL CTRL CUTOFF"
    ),
    drawStepArrow([x, 322]),
    ...drawSwitch(fireSwitch, [x, 340], "FIRE SWITCH", "SWITCH PULLED"),
    ...BOTTLE_NUMBERS.flatMap((bottleNumber) => {
      const id = getDischargeId(side, bottleNumber);
      const switchX = x + ENGINE_BOTTLE_LAYOUTS[bottleNumber].switchOffset;
      return [
        drawStepArrow([switchX, 358]),
        drawSymbol("switch", id, [switchX, 376], {
          text: `DISCH ${bottleNumber}`,
          width: 50,
          height: 24,
        }),
      ];
    }),
  ];
}

function drawShutoffValves(side: Side): ElementDefinition[] {
  const { engine, sparValve } = getEngineIds(side);
  const { shutoffValve, enginePump } = getHydraulicIds(side);
  return [
    drawLine([createPair(sparValve, engine)], "21,231 21,212"),
    drawSymbol("valve", sparValve, [21, 231], VALVE_SIZE),
    drawLabel("FUEL", [21, 247], { componentId: sparValve }),
    drawLine([createPair(shutoffValve, enginePump)], "101,231 101,212"),
    drawSymbol("valve", shutoffValve, [101, 231], VALVE_SIZE),
    drawLabel("HYD", [101, 247], { componentId: shutoffValve }),
  ];
}

function drawBottlePipe(
  side: Side,
  bottleNumber: BottleNumber
): ElementDefinition {
  const { y, nozzleX } = ENGINE_BOTTLE_LAYOUTS[bottleNumber];
  return drawLine(
    getDischargeId(side, bottleNumber),
    `165,${y} ${nozzleX},${y}`
  );
}

/** The nacelle and panel are not mirrored, so that A, B and 1, 2 read left to right on both sides. */
export function drawEngineSide(side: Side): ElementDefinition[] {
  const centerX = side === LEFT ? 61 : 299;
  return [
    ...drawNacelle(side, centerX),
    ...drawControlPanel(side, centerX),
    ...mirrorForSide(side, [
      ...drawShutoffValves(side),
      ...BOTTLE_NUMBERS.map((bottleNumber) =>
        drawBottlePipe(side, bottleNumber)
      ),
    ]),
  ];
}
