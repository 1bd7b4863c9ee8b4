import { APU_FUEL_VALVE } from "@/systems/apu/ids";
import { getSideIds as getEngineIds } from "@/systems/engines/ids";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawLabel,
  drawLine,
  drawSymbol,
  mirrorForSide,
} from "@/systems/shared/drawing";
import { getOppositeSide, LEFT, type Side } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import type { ComponentId, Condition, SupplyPair } from "@/types/condition";
import type { Direction, Point } from "@/types/drawing";
import { listFeedPairs, matchAnyFeeding } from "./conditions";
import { CENTER_EMPTY, CROSSFEED_VALVE, getSideIds, MANIFOLD_IDS } from "./ids";
import { listCenterPumpChannels, listMainPumps, type MainPump } from "./pumps";

const PUMP_DIAMETER = 22;
const MAIN_PUMP_ROWS = {
  forward: { caption: "FWD", y: 210 },
  aft: { caption: "AFT", y: 246 },
};
// Reversed for the right side, so that the mirrored markers read R1, R2.
const CENTER_MARKER_X = { left: [148, 167], right: [167, 148] };

export const MANIFOLD_TO_APU = createPair(
  getSideIds(LEFT).manifold,
  APU_FUEL_VALVE
);

export function drawPump(
  id: ComponentId,
  center: Point,
  direction: Direction
): ElementDefinition {
  return drawSymbol("pump", id, center, {
    width: PUMP_DIAMETER,
    height: PUMP_DIAMETER,
    direction,
  });
}

/** A marker that is visible only while `actionId` is set. */
function drawShutoffMarker(
  actionId: ComponentId,
  text: string,
  x: number
): ElementDefinition {
  return drawSymbol("marker", actionId, [x, 124], {
    text,
    width: 44,
    visibilityCondition: { failedIds: [actionId] },
  });
}

function drawEngineFeed(side: Side): ElementDefinition[] {
  const { engine, sparValve, manifold, suctionFeed } = getSideIds(side);
  const { fuelValve, fuelControl } = getEngineIds(side);
  const suctionOptions = {
    visibilityCondition: { operatingIds: [suctionFeed] },
  };
  return [
    drawSymbol("engine", engine, [106, 66], { text: `${side.letter} ENG` }),
    drawLine(
      [createPair(sparValve, engine), createPair(fuelValve, engine)],
      "106,142 106,66"
    ),
    drawSymbol("valve", fuelValve, [106, 106]),
    drawLabel("ENG VALVE", [91, 106], {
      anchor: "end",
      componentId: fuelValve,
    }),
    drawSymbol("valve", sparValve, [106, 142]),
    drawLabel("SPAR VALVE", [91, 142], {
      anchor: "end",
      componentId: sparValve,
    }),
    drawShutoffMarker(fuelControl, "CUTOFF", 73),
    drawShutoffMarker(`fire.engine-switch.${side.id}`, "FIRE SW", 26),
    drawLine(manifold, "106,168 106,151"),
    drawLine(suctionFeed, "106,186 106,151", {
      ...suctionOptions,
      junctions: [[106, 168]],
    }),
    drawSymbol("checkValve", suctionFeed, [106, 186], suctionOptions),
    drawLabel("SUCTION FEED", [80, 168], {
      ...suctionOptions,
      anchor: "end",
      componentId: suctionFeed,
    }),
  ];
}

/**
 * A line that carries the output of `pumpIds` and any `additionalPairs`. With
 * `CENTER_EMPTY` set, main tank feed is normal operation, so the `backup`
 * appearance of a rerouted supply is overridden.
 */
function drawMainPumpLine(
  pumpIds: readonly ComponentId[],
  pointList: string,
  junction: Point,
  additionalPairs: readonly SupplyPair[] = []
): ElementDefinition[] {
  const pairs = [...listFeedPairs(pumpIds, MANIFOLD_IDS), ...additionalPairs];
  const junctions = [junction];
  const normalFeedCondition: Condition = {
    ...matchAnyFeeding(pumpIds, MANIFOLD_IDS),
    failedIds: [CENTER_EMPTY],
  };
  return [
    drawLine(pairs, pointList, {
      junctions,
      appearance: "normal",
      visibilityCondition: normalFeedCondition,
    }),
    drawLine(pairs, pointList, {
      junctions,
      visibilityCondition: { not: normalFeedCondition },
    }),
  ];
}

function drawMainPump({
  id,
  position,
  channel,
}: MainPump): ElementDefinition[] {
  const { caption, y } = MAIN_PUMP_ROWS[position];
  return [
    drawPump(id, [106, y], "right"),
    drawLabel(caption, [82, y - 5], { componentId: id }),
    drawSymbol("marker", channel.bus, [82, y + 8], {
      text: channel.name,
      width: 17,
    }),
    ...drawMainPumpLine([id], `124,${y} 106,${y}`, [124, y]),
  ];
}

function drawMainTankFeed(side: Side): ElementDefinition[] {
  const { forwardPump, aftPump } = getSideIds(side);
  const apuPairs = side === LEFT ? [MANIFOLD_TO_APU] : [];
  return [
    ...listMainPumps(side).flatMap(drawMainPump),
    ...drawMainPumpLine(
      [forwardPump, aftPump],
      "124,168 124,210",
      [124, 168],
      apuPairs
    ),
    ...drawMainPumpLine([aftPump], "124,210 124,246", [124, 210], apuPairs),
  ];
}

function drawCenterTankFeed(side: Side): ElementDefinition[] {
  const { centerPump } = getSideIds(side);
  return [
    drawPump(centerPump, [156, 210], "up"),
    drawLabel(side.letter, [173, 210], { componentId: centerPump }),
    drawLine(listFeedPairs([centerPump], MANIFOLD_IDS), "156,168 156,210", {
      junctions: [[156, 168]],
    }),
    ...listCenterPumpChannels(side).map(({ atru, name }, index) =>
      drawSymbol("marker", atru, [CENTER_MARKER_X[side.id][index], 232], {
        text: name,
        width: 17,
        visibilityCondition: { notFailedIds: [CENTER_EMPTY] },
      })
    ),
    drawLabel("OFF", [156, 231], {
      visibilityCondition: { failedIds: [CENTER_EMPTY] },
    }),
  ];
}

function drawManifold(side: Side): ElementDefinition[] {
  const { manifold, centerPump, forwardPump, aftPump } = getSideIds(side);
  const oppositeManifold = getSideIds(getOppositeSide(side)).manifold;
  return [
    drawLine(manifold, "106,168 124,168"),
    drawLine(
      [
        ...listFeedPairs([centerPump, CROSSFEED_VALVE], [manifold]),
        ...listFeedPairs([forwardPump, aftPump], [oppositeManifold]),
      ],
      "124,168 156,168",
      {
        junctions: [
          [124, 168],
          [156, 168],
        ],
      }
    ),
    drawLine(listFeedPairs([CROSSFEED_VALVE], MANIFOLD_IDS), "156,168 180,168"),
  ];
}

/** The path from the tank pumps to one engine. */
export function drawFeed(side: Side): ElementDefinition[] {
  return mirrorForSide(side, [
    ...drawEngineFeed(side),
    ...drawManifold(side),
    ...drawMainTankFeed(side),
    ...drawCenterTankFeed(side),
  ]);
}
