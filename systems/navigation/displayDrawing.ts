import { drawAttitudeIndicator } from "@/systems/shared/attitudeIndicator";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawLabel,
  drawLine,
  drawOverlay,
  drawSymbol,
  mirrorForSide,
  restrictVisibility,
} from "@/systems/shared/drawing";
import {
  createArcPath,
  createPanelPath,
  createRadialTicksPath,
  listAngles,
} from "@/systems/shared/geometry";
import { matchAnyOperating } from "@/systems/shared/groupConditions";
import {
  createBounds,
  fitUnitPath,
  mapPathPoints,
} from "@/systems/shared/pathData";
import { CENTER, LEFT, SIDES, type Side } from "@/systems/shared/sides";
import { createPair, listPairs } from "@/systems/shared/sources";
import type { Condition } from "@/types/condition";
import type { Direction, Point } from "@/types/drawing";
import {
  ISFD_AIRSPEED_IN_USE,
  ISFD_ALTITUDE_IN_USE,
  POSITION_AVAILABLE,
} from "./conditions";
import {
  BACKUP_AIRSPEED,
  BACKUP_ALTITUDE,
  CAPTAIN_DISPLAYS,
  CCR_IDS,
  EICAS,
  FIRST_OFFICER_DISPLAYS,
  FLIGHT_MANAGEMENT,
  GPS_IDS,
  getPitotId,
  getStaticId,
  INERTIAL_DATA,
  ISFD,
  TCAS,
  VOTED_AIRSPEED,
  VOTED_ALTITUDE,
  WEATHER_RADAR,
} from "./ids";

const DISPLAY_Y = 54;
const HORIZON_Y = 44;

/** Graduations and a readout box that points up, in the square from -1 to 1. */
const TAPE_SCALE = [
  ...[-0.84, -0.62, -0.4, 0.4, 0.62, 0.84].map((x) => `M${x},-1 L${x},-0.4`),
  "M-0.18,0.9 L-0.18,-0.5 L-0.08,-0.5 L0,-0.9 L0.08,-0.5 L0.18,-0.5 L0.18,0.9 Z",
].join(" ");

// Map features, relative to the center of the compass arc.
const OWN_AIRPLANE = "M0,-22 L3.5,-14 L-3.5,-14 Z";
const ROUTE = "M0,-22 L0,-29 L10,-35 M0,-31 L2,-29 L0,-27 L-2,-29 Z";
const WEATHER_CELL =
  "M-27,-18 C-29,-24 -23,-24 -21,-27 C-17,-32 -11,-28 -13,-23 C-11,-17 -17,-18 -19,-16 C-22,-13 -26,-15 -27,-18 Z";
const TRAFFIC = "M20,-26 L23,-22 L20,-18 L17,-22 Z";

function drawTape(
  center: Point,
  width: number,
  height: number,
  direction: Direction
): ElementDefinition[] {
  return [
    drawOverlay("fill", createPanelPath(center, width, height, 1)),
    drawOverlay(
      "stroke",
      fitUnitPath(TAPE_SCALE, createBounds(center, width, height), direction)
    ),
  ];
}

function drawMap(center: Point): ElementDefinition[] {
  const translatePath = (pathData: string): string =>
    mapPathPoints(pathData, ([x, y]) => [center[0] + x, center[1] + y]);
  return [
    ...restrictVisibility(matchAnyOperating(INERTIAL_DATA, ...GPS_IDS), [
      drawOverlay(
        "stroke",
        [
          createArcPath(center, 42, listAngles(-72, 72, 4)),
          createRadialTicksPath(center, [39, 42], listAngles(-60, 60, 15)),
          translatePath(OWN_AIRPLANE),
        ].join(" ")
      ),
      ...restrictVisibility({ operatingIds: [WEATHER_RADAR] }, [
        drawOverlay("fill", translatePath(WEATHER_CELL), "normal"),
        drawOverlay("stroke", translatePath(WEATHER_CELL), "normal"),
      ]),
      ...restrictVisibility({ operatingIds: [TCAS] }, [
        drawOverlay("stroke", translatePath(TRAFFIC)),
      ]),
    ]),
    ...restrictVisibility(
      { operatingIds: [FLIGHT_MANAGEMENT], allOf: [POSITION_AVAILABLE] },
      [drawOverlay("stroke", translatePath(ROUTE), "selected")]
    ),
  ];
}

function drawSourceFlag(
  text: string,
  x: number,
  visibilityCondition: Condition
): ElementDefinition {
  return drawLabel(text, [x, 15], {
    appearance: "backup",
    visibilityCondition,
  });
}

/** Not mirrored: airspeed is on the left for both pilots. */
function drawFlightInstruments(x: number): ElementDefinition[] {
  return [
    ...restrictVisibility(
      matchAnyOperating(INERTIAL_DATA, ISFD),
      drawAttitudeIndicator([x, HORIZON_Y], 72, 44)
    ),
    ...restrictVisibility(
      matchAnyOperating(VOTED_AIRSPEED, BACKUP_AIRSPEED, ISFD),
      drawTape([x - 52, HORIZON_Y], 20, 44, "right")
    ),
    ...restrictVisibility(
      matchAnyOperating(VOTED_ALTITUDE, BACKUP_ALTITUDE, ISFD),
      drawTape([x + 52, HORIZON_Y], 20, 44, "left")
    ),
    drawSourceFlag("AOA SPD", x - 42, { operatingIds: [BACKUP_AIRSPEED] }),
    drawSourceFlag("ISFD SPD", x - 42, ISFD_AIRSPEED_IN_USE),
    drawSourceFlag("GPS ALT", x + 42, { operatingIds: [BACKUP_ALTITUDE] }),
    drawSourceFlag("ISFD ALT", x + 42, ISFD_ALTITUDE_IN_USE),
    drawLabel("ISFD", [x - 23, 28], {
      appearance: "backup",
      visibilityCondition: { all: [INERTIAL_DATA], operatingIds: [ISFD] },
    }),
    ...drawMap([x, 112]),
  ];
}

function drawPilotDisplay(side: Side): ElementDefinition[] {
  const { id, caption, x } =
    side === LEFT
      ? { id: CAPTAIN_DISPLAYS, caption: "CAPT", x: 75 }
      : { id: FIRST_OFFICER_DISPLAYS, caption: "F/O", x: 285 };
  return [
    drawSymbol("unit", id, [x, DISPLAY_Y], {
      width: 140,
      height: 99,
      isContainer: true,
    }),
    drawOverlay("panel", createPanelPath([x, DISPLAY_Y], 135, 94, 4)),
    drawLabel(caption, [x, 15]),
    ...restrictVisibility({ operatingIds: [id] }, drawFlightInstruments(x)),
    drawLabel("BLANK", [x, DISPLAY_Y], {
      componentId: id,
      visibilityCondition: { all: [id] },
    }),
    drawLine(listPairs(CCR_IDS, [id]), `${x},114 ${x},104`, {
      junctions: [[x, 114]],
    }),
    ...mirrorForSide(side, [
      drawLine([createPair(id, EICAS)], `146,${DISPLAY_Y} 154,${DISPLAY_Y}`),
    ]),
  ];
}

function drawEngineDial(center: Point): ElementDefinition {
  return drawOverlay(
    "stroke",
    `${createArcPath(center, 7.5, listAngles(90, 320, 10))} ${createRadialTicksPath(center, [0, 7.5], [285])}`
  );
}

const eicasDisplay: ElementDefinition[] = [
  drawSymbol("unit", EICAS, [180, DISPLAY_Y], {
    width: 50,
    height: 68,
    isContainer: true,
  }),
  drawOverlay("panel", createPanelPath([180, DISPLAY_Y], 45, 63, 4)),
  drawLabel("EICAS", [180, 32]),
  ...restrictVisibility(
    { operatingIds: [EICAS] },
    [170, 190].flatMap((x) => [
      drawEngineDial([x, 49]),
      drawEngineDial([x, 70]),
    ])
  ),
];

export function drawStandbyDisplay([x, y]: Point): ElementDefinition[] {
  const horizonY = y - 6;
  const centerStatic = getStaticId(CENTER);
  return [
    drawSymbol("unit", ISFD, [x, y], {
      width: 56,
      height: 56,
      isContainer: true,
    }),
    drawOverlay("panel", createPanelPath([x, horizonY], 51, 39, 4)),
    drawLabel("ISFD", [x, y + 20.5], { componentId: ISFD }),
    ...restrictVisibility({ operatingIds: [ISFD] }, [
      ...drawAttitudeIndicator([x, horizonY], 28, 32),
      ...restrictVisibility(
        { operatingIds: [getPitotId(CENTER), centerStatic] },
        drawTape([x - 19.5, horizonY], 7, 32, "right")
      ),
      ...restrictVisibility(
        { operatingIds: [centerStatic] },
        drawTape([x + 19.5, horizonY], 7, 32, "left")
      ),
    ]),
  ];
}

export const displayDrawing: ElementDefinition[] = [
  ...SIDES.flatMap(drawPilotDisplay),
  ...eicasDisplay,
];
