import { APU_FUEL_VALVE } from "@/systems/apu/ids";
import { getSideIds as getEngineIds } from "@/systems/engines/ids";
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
import { createBounds, fitUnitPath } from "@/systems/shared/pathData";
import { getOppositeSide, LEFT, type Side } from "@/systems/shared/sides";
import { createPair, listPairs } from "@/systems/shared/sources";
import { NACELLE_OUTLINE } from "@/systems/shared/symbols";
import type { ComponentId, Condition, SupplyPair } from "@/types/condition";
import type { Direction, Point } from "@/types/drawing";
import { matchAnyFeeding } from "./conditions";
import { CENTER_EMPTY, CROSSFEED_VALVE, getSideIds, MANIFOLD_IDS } from "./ids";
import { listCenterPumpChannels, listMainPumps, type MainPump } from "./pumps";

const PUMP_DIAMETER = 24;
const MAIN_PUMP_ROWS = {
  forward: { caption: "FWD", y: 205 },
  aft: { caption: "AFT", y: 241 },
};
// Reversed for the right side, so that the mirrored markers read R1, R2.
const CENTER_MARKER_X = { left: [139, 161], right: [161, 139] };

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
  y: number
): ElementDefinition {
  return drawSymbol("marker", actionId, [26, y], {
    text,
    width: 44,
    visibilityCondition: { failedIds: [actionId] },
  });
}

function drawEngine(side: Side): ElementDefinition[] {
  const { engine } = getSideIds(side);
  return [
    drawSurface(engine, parsePoints("52,32 116,32 110,105 84,122 58,105"), {
      isContainer: true,
      pathData: fitUnitPath(NACELLE_OUTLINE, createBounds([84, 77], 64, 90)),
      badgePoint: [112, 36],
    }),
    drawArtwork("stroke", "M53.5,47 Q84,55 114.5,47", {
      componentId: engine,
      isForeground: true,
    }),
    drawLabel(`${side.letter} ENG`, [84, 66], {
      appearance: "standby",
      fontSize: 12,
    }),
  ];
}

function drawEngineFeed(side: Side): ElementDefinition[] {
  const { engine, sparValve, manifold, suctionFeed } = getSideIds(side);
  const { fuelValve, fuelControl } = getEngineIds(side);
  const suctionOptions = {
    visibilityCondition: { operatingIds: [suctionFeed] },
  };
  return [
    drawLine(
      [createPair(sparValve, engine), createPair(fuelValve, engine)],
      "84,140 84,96"
    ),
    drawSymbol("valve", fuelValve, [84, 96]),
    drawLabel("ENG\nVALVE", [47, 96], {
      anchor: "end",
      componentId: fuelValve,
    }),
    drawSymbol("valve", sparValve, [84, 140]),
    drawLabel("SPAR\nVALVE", [47, 135], {
      anchor: "end",
      componentId: sparValve,
    }),
    drawShutoffMarker(fuelControl, "CUTOFF", 68),
    drawShutoffMarker(`fire.engine-switch.${side.id}`, "FIRE SW", 48),
    drawLine(manifold, "84,168 84,149"),
    drawLine(suctionFeed, "84,182 84,149", {
      ...suctionOptions,
      junctions: [[84, 168]],
    }),
    drawSymbol("checkValve", suctionFeed, [84, 182], suctionOptions),
    drawLabel("SUCTION", [52, 169], {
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
  const pairs = [...listPairs(pumpIds, MANIFOLD_IDS), ...additionalPairs];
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
    drawPump(id, [82, y], "right"),
    drawLabel(caption, [43, y], { anchor: "end", componentId: id }),
    drawSymbol("marker", channel.bus, [56, y], {
      text: channel.name,
      width: 17,
    }),
    ...drawMainPumpLine([id], `105,${y} 82,${y}`, [105, y]),
  ];
}

function drawMainTankFeed(side: Side): ElementDefinition[] {
  const { forwardPump, aftPump } = getSideIds(side);
  const apuPairs = side === LEFT ? [MANIFOLD_TO_APU] : [];
  return [
    ...listMainPumps(side).flatMap(drawMainPump),
    ...drawMainPumpLine(
      [forwardPump, aftPump],
      "105,168 105,205",
      [105, 168],
      apuPairs
    ),
    ...drawMainPumpLine([aftPump], "105,205 105,241", [105, 205], apuPairs),
  ];
}

function drawCenterTankFeed(side: Side): ElementDefinition[] {
  const { centerPump } = getSideIds(side);
  return [
    drawPump(centerPump, [150, 194], "up"),
    drawLabel(side.letter, [131, 194], { componentId: centerPump }),
    drawLine(listPairs([centerPump], MANIFOLD_IDS), "150,168 150,194", {
      junctions: [[150, 168]],
    }),
    ...listCenterPumpChannels(side).map(({ atru, name }, index) =>
      drawSymbol("marker", atru, [CENTER_MARKER_X[side.id][index], 218], {
        text: name,
        width: 17,
        visibilityCondition: { notFailedIds: [CENTER_EMPTY] },
      })
    ),
    drawLabel("OFF", [150, 218], {
      visibilityCondition: { failedIds: [CENTER_EMPTY] },
    }),
  ];
}

function drawManifold(side: Side): ElementDefinition[] {
  const { manifold, centerPump, forwardPump, aftPump } = getSideIds(side);
  const oppositeManifold = getSideIds(getOppositeSide(side)).manifold;
  return [
    drawLine(manifold, "84,168 105,168"),
    drawLine(
      [
        ...listPairs([centerPump, CROSSFEED_VALVE], [manifold]),
        ...listPairs([forwardPump, aftPump], [oppositeManifold]),
      ],
      "105,168 150,168",
      {
        junctions: [
          [105, 168],
          [150, 168],
        ],
      }
    ),
    drawLine(listPairs([CROSSFEED_VALVE], MANIFOLD_IDS), "150,168 180,168"),
  ];
}

/** The path from the tank pumps to one engine. */
export function drawFeed(side: Side): ElementDefinition[] {
  return mirrorForSide(side, [
    ...drawEngine(side),
    ...drawEngineFeed(side),
    ...drawManifold(side),
    ...drawMainTankFeed(side),
    ...drawCenterTankFeed(side),
  ]);
}
