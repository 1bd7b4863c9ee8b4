import { getCabinetId } from "@/systems/flight-controls/ids";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawArtwork,
  drawLabel,
  drawLine,
  drawSurface,
  drawSymbol,
  parsePoints,
} from "@/systems/shared/drawing";
import {
  drawLostDcBus,
  drawLostInstrumentBus,
  drawLostSupply,
} from "@/systems/shared/markers";
import { mapPathPoints } from "@/systems/shared/pathData";
import {
  CENTER,
  LEFT,
  POSITIONS,
  type Position,
  RIGHT,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import { createPair, listPairs } from "@/systems/shared/sources";
import type { ComponentId, SupplyPair } from "@/types/condition";
import type { Point } from "@/types/drawing";
import { drawStandbyDisplay } from "./displayDrawing";
import {
  AHRU_IDS,
  AOA_VANE_IDS,
  BACKUP_AIRSPEED,
  BACKUP_ALTITUDE,
  GPS_IDS,
  getPitotId,
  getSideIds,
  getStaticId,
  INERTIAL_DATA,
  INERTIAL_UNIT_IDS,
  ISFD,
  PITOT_IDS,
  STATIC_IDS,
  VOTED_AIRSPEED,
  VOTED_ALTITUDE,
} from "./ids";

// Air data is on the left, in three columns. Inertial units are on the right, above the GPS that feeds them.
export const OUTPUT_Y = 196;
export const OUTPUT_X = {
  backupAirspeed: 38,
  airspeed: 118,
  altitude: 196,
  inertial: 264,
  backupAltitude: 327,
} as const;

const AIR_DATA_X = { left: 28, center: 88, right: 148 } as const;
const TRUNK_OFFSET = 30;
const MANIFOLD_Y = 219;
const UPPER_ROW_Y = 240;
const LOWER_ROW_Y = 285;
const GPS_JUNCTION_Y = 319;
const BOTTOM_ROW_Y = 344;
const RECEIVER_Y = 348;
const RECEIVER_SIZE = { width: 31, height: 22 };
const INERTIAL_X = OUTPUT_X.inertial;

// A vane trailing from its round base plate, relative to the center of the plate.
const VANE_OUTLINE =
  "M8.5,-7 C2,-15 -11,-10 -11,0 C-11,13 9,15 10.8,2 L18,1 L18,-10 Z";
const VANE_TAP_OUTLINE = parsePoints("-11,-10 18,-10 18,1 8,11 -11,11");
const VANE_BLADE = "M8.5,-7 L-3,-2.5 Q-7,0.5 -3,3 L10.8,2";

function drawCaption(
  componentId: ComponentId,
  text: string,
  [x, y]: Point
): ElementDefinition {
  return drawLabel(text, [x, y + 21], { componentId });
}

function listVanePairs(position: Position): SupplyPair[] {
  return position.id === "center"
    ? []
    : [createPair(getSideIds(position).aoaVane, BACKUP_AIRSPEED)];
}

function drawAirDataColumn(position: Position): ElementDefinition[] {
  const x = AIR_DATA_X[position.id];
  const trunkX = x + TRUNK_OFFSET;
  const pitot = getPitotId(position);
  const staticSystem = getStaticId(position);
  const pitotPair = createPair(pitot, VOTED_AIRSPEED);
  const staticPair = createPair(staticSystem, VOTED_ALTITUDE);
  const lowerPairs = [staticPair, ...listVanePairs(position)];
  return [
    drawSymbol("probe", pitot, [x - 1, UPPER_ROW_Y + 1], {
      direction: "left",
      width: 36,
      height: 20,
    }),
    drawCaption(pitot, `${position.letter} PITOT`, [x, UPPER_ROW_Y]),
    drawLine(
      [pitotPair],
      `${trunkX},${UPPER_ROW_Y + 4} ${x + 12},${UPPER_ROW_Y + 4}`
    ),
    drawSymbol("sensor", staticSystem, [x, LOWER_ROW_Y], {
      width: 23,
      height: 23,
    }),
    drawCaption(staticSystem, `${position.letter} STATIC`, [x, LOWER_ROW_Y]),
    drawLine([staticPair], `${trunkX},${LOWER_ROW_Y} ${x},${LOWER_ROW_Y}`),
    drawLine(
      lowerPairs,
      `${trunkX},${UPPER_ROW_Y + 4} ${trunkX},${LOWER_ROW_Y}`,
      { junctions: [[trunkX, LOWER_ROW_Y]] }
    ),
    drawLine(
      [pitotPair, ...lowerPairs],
      `${trunkX},${MANIFOLD_Y} ${trunkX},${UPPER_ROW_Y + 4}`,
      {
        junctions: [
          [trunkX, MANIFOLD_Y],
          [trunkX, UPPER_ROW_Y + 4],
        ],
      }
    ),
  ];
}

function drawAoaVane(side: Side): ElementDefinition[] {
  const { aoaVane } = getSideIds(side);
  const x = AIR_DATA_X[side.id];
  const trunkX = x + TRUNK_OFFSET;
  const translatePoint = ([offsetX, offsetY]: Point): Point => [
    x - 2 + offsetX,
    BOTTOM_ROW_Y + offsetY,
  ];
  return [
    drawSurface(aoaVane, VANE_TAP_OUTLINE.map(translatePoint), {
      pathData: mapPathPoints(VANE_OUTLINE, translatePoint),
    }),
    drawArtwork("stroke", mapPathPoints(VANE_BLADE, translatePoint), {
      componentId: aoaVane,
      isForeground: true,
    }),
    drawCaption(aoaVane, `${side.letter} AOA`, [x, BOTTOM_ROW_Y]),
    drawLine(
      listVanePairs(side),
      `${trunkX},${LOWER_ROW_Y} ${trunkX},319 ${x - 2},${BOTTOM_ROW_Y}`
    ),
  ];
}

const ALTITUDE_PAIRS = listPairs(STATIC_IDS, [VOTED_ALTITUDE]);
const ISFD_ROUTE = `118,${LOWER_ROW_Y} 118,319 88,329`;
const VANE_PAIRS = listPairs(AOA_VANE_IDS, [BACKUP_AIRSPEED]);

const airData: ElementDefinition[] = [
  ...POSITIONS.flatMap(drawAirDataColumn),
  ...SIDES.flatMap(drawAoaVane),
  drawLine(
    VANE_PAIRS,
    `58,${MANIFOLD_Y} ${OUTPUT_X.backupAirspeed},${OUTPUT_Y}`
  ),
  drawLine(
    [...ALTITUDE_PAIRS, ...listVanePairs(RIGHT)],
    `58,${MANIFOLD_Y} 178,${MANIFOLD_Y}`
  ),
  drawLine(
    listPairs(PITOT_IDS, [VOTED_AIRSPEED]),
    `${OUTPUT_X.airspeed},${MANIFOLD_Y} ${OUTPUT_X.airspeed},${OUTPUT_Y}`
  ),
  drawLine(
    ALTITUDE_PAIRS,
    `178,${MANIFOLD_Y} ${OUTPUT_X.altitude},${OUTPUT_Y}`
  ),
  drawLine(getStaticId(CENTER), ISFD_ROUTE, {
    visibilityCondition: { operatingIds: [ISFD] },
  }),
  drawLine(ISFD, ISFD_ROUTE, { visibilityCondition: { all: [ISFD] } }),
  ...drawStandbyDisplay([88, 357]),
];

/** The x that lies `distance` from the inertial trunk, toward `side`. */
function getInertialX(side: Side, distance: number): number {
  return INERTIAL_X + (side === LEFT ? -distance : distance);
}

function drawGyro(
  id: ComponentId,
  caption: string,
  [x, y]: Point
): ElementDefinition[] {
  return [
    drawSymbol("gyro", id, [x, y]),
    drawCaption(id, caption, [x, y]),
    drawLine([createPair(id, INERTIAL_DATA)], `${INERTIAL_X},${y} ${x},${y}`, {
      junctions: [[INERTIAL_X, y]],
    }),
  ];
}

function drawInertialUnits(side: Side): ElementDefinition[] {
  const { iru, ahru } = getSideIds(side);
  const x = getInertialX(side, 28);
  return [
    ...drawGyro(iru, `${side.letter} IRU`, [x, UPPER_ROW_Y]),
    drawLostInstrumentBus(side, [getInertialX(side, 63), UPPER_ROW_Y]),
    ...drawGyro(ahru, `${side.letter} AHRU`, [x, LOWER_ROW_Y]),
    drawLostDcBus(side, [getInertialX(side, 63), LOWER_ROW_Y]),
  ];
}

/** The pair that is active while this side's GPS gives a position. */
function createGpsPair(side: Side): SupplyPair {
  const { inr, gps } = getSideIds(side);
  return createPair(inr, gps);
}

function drawReceiver(side: Side): ElementDefinition[] {
  const { inr, gps, ils } = getSideIds(side);
  const cabinetKey = side === LEFT ? "c1" : "c2";
  const x = getInertialX(side, 47.5);
  const gpsX = getInertialX(side, 28);
  const ilsX = getInertialX(side, 67);
  return [
    drawSymbol("unit", inr, [x, 356.5], {
      width: 85,
      height: 57,
      isContainer: true,
    }),
    drawLabel(`${side.letter} INR`, [x, 373], { componentId: inr }),
    drawLostSupply(
      getCabinetId(cabinetKey),
      cabinetKey.toUpperCase(),
      [x + 28, 373],
      20
    ),
    drawSymbol("unit", gps, [gpsX, RECEIVER_Y], {
      ...RECEIVER_SIZE,
      text: "GPS",
    }),
    drawSymbol("unit", ils, [ilsX, RECEIVER_Y], {
      ...RECEIVER_SIZE,
      text: "ILS",
    }),
    drawLine(
      [createGpsPair(side)],
      `${INERTIAL_X},${GPS_JUNCTION_Y} ${gpsX},${RECEIVER_Y}`,
      { junctions: [[INERTIAL_X, GPS_JUNCTION_Y]] }
    ),
  ];
}

const inertialData: ElementDefinition[] = [
  ...SIDES.flatMap(drawInertialUnits),
  ...SIDES.flatMap(drawReceiver),
  drawLine(
    SIDES.map(createGpsPair),
    `${INERTIAL_X},${LOWER_ROW_Y} ${INERTIAL_X},${GPS_JUNCTION_Y}`
  ),
  drawLine(
    listPairs(INERTIAL_UNIT_IDS, [INERTIAL_DATA]),
    `${INERTIAL_X},${OUTPUT_Y} ${INERTIAL_X},${UPPER_ROW_Y}`
  ),
  drawLine(
    [...listPairs(AHRU_IDS, [INERTIAL_DATA]), ...SIDES.map(createGpsPair)],
    `${INERTIAL_X},${UPPER_ROW_Y} ${INERTIAL_X},${LOWER_ROW_Y}`
  ),
  drawLine(
    listPairs(GPS_IDS, [BACKUP_ALTITUDE]),
    `${INERTIAL_X},${GPS_JUNCTION_Y} 349,${MANIFOLD_Y} ${OUTPUT_X.backupAltitude},${OUTPUT_Y}`,
    {
      junctions: [[getInertialX(RIGHT, 28), GPS_JUNCTION_Y]],
    }
  ),
];

export const sensorDrawing: ElementDefinition[] = [...airData, ...inertialData];
