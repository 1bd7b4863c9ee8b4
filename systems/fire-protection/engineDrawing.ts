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
import { LEFT, type Side } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import type { ComponentId, Condition } from "@/types/condition";
import type { Point } from "@/types/drawing";
import { matchEngineFireDetected, matchEngineFireOut } from "./conditions";
import {
  createPanelPath,
  drawLoop,
  drawOverheat,
  drawSwitch,
} from "./drawingHelpers";
import {
  BOTTLE_NUMBERS,
  type BottleNumber,
  getDischargeId,
  getSideIds,
} from "./ids";

export const ENGINE_BOTTLE_LAYOUTS = {
  1: { y: 148, nozzleX: 111, switchOffset: -29 },
  2: { y: 185, nozzleX: 104, switchOffset: 29 },
} as const;

const FLAME_SIZE = { width: 26, height: 33 };
const VALVE_SIZE = { width: 14, height: 14 };

/** The flame is solid while the fire burns, and a dashed outline once it is extinguished. */
function drawFire(
  side: Side,
  id: ComponentId,
  caption: string,
  flameX: number,
  captionX: number
): ElementDefinition[] {
  const fireOut: Condition = {
    failedIds: [id],
    allOf: [matchEngineFireOut(side)],
  };
  const flameCenter: Point = [flameX, 150];
  const captionY = 175;
  return [
    drawSymbol("fire", id, flameCenter, {
      ...FLAME_SIZE,
      visibilityCondition: { not: fireOut },
    }),
    drawLabel(caption, [captionX, captionY], {
      componentId: id,
      visibilityCondition: { not: fireOut },
    }),
    drawSymbol("fire", id, flameCenter, {
      ...FLAME_SIZE,
      appearance: "unavailable",
      visibilityCondition: fireOut,
    }),
    drawLabel("OUT", [flameX, captionY], {
      appearance: "standby",
      visibilityCondition: fireOut,
    }),
  ];
}

function drawNacelle(side: Side, x: number): ElementDefinition[] {
  const { fire, persistentFire, overheat, loopA, loopB, detection } =
    getSideIds(side);
  return [
    drawLoop(loopA, "A", [x - 29, 83]),
    drawLine([createPair(loopA, detection)], `${x - 29},83 ${x - 29},106`),
    drawLoop(loopB, "B", [x + 29, 83]),
    drawLine([createPair(loopB, detection)], `${x + 29},83 ${x + 29},106`),
    drawSymbol("engine", getEngineIds(side).engine, [x, 157], {
      width: 94,
      height: 106,
      isContainer: true,
      badgePoint: [x + 42, 110],
    }),
    drawOverheat(overheat, [x, 116]),
    ...drawFire(side, fire, "FIRE", x - 20, x - 25),
    ...drawFire(side, persistentFire, "PERSISTS", x + 20, x + 14),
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
  const outline = createPanelPath({
    left: x - 61,
    top: 271,
    right: x + 61,
    bottom: 395,
  });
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
          width: 52,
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
    drawLine([createPair(sparValve, engine)], "37,226 37,185"),
    drawSymbol("valve", sparValve, [37, 226], VALVE_SIZE),
    drawLabel("FUEL", [48, 226], { anchor: "start", componentId: sparValve }),
    drawLine([createPair(shutoffValve, enginePump)], "93,210 93,185"),
    drawSymbol("valve", shutoffValve, [93, 210], VALVE_SIZE),
    drawLabel("HYD", [104, 210], {
      anchor: "start",
      componentId: shutoffValve,
    }),
  ];
}

function drawBottlePipe(
  side: Side,
  bottleNumber: BottleNumber
): ElementDefinition[] {
  const id = getDischargeId(side, bottleNumber);
  const { y, nozzleX } = ENGINE_BOTTLE_LAYOUTS[bottleNumber];
  return [
    drawLine(id, `165,${y} ${nozzleX},${y}`),
    drawSymbol("checkValve", id, [122, y], {
      direction: "left",
      width: 8,
      height: 8,
    }),
  ];
}

/** The nacelle and panel are not mirrored, so that A, B and 1, 2 read left to right on both sides. */
export function drawEngineSide(side: Side): ElementDefinition[] {
  const centerX = side === LEFT ? 65 : 295;
  return [
    ...drawNacelle(side, centerX),
    ...drawControlPanel(side, centerX),
    ...mirrorForSide(side, [
      ...drawShutoffValves(side),
      ...BOTTLE_NUMBERS.flatMap((bottleNumber) =>
        drawBottlePipe(side, bottleNumber)
      ),
    ]),
  ];
}
