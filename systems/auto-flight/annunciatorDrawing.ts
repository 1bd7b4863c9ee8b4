import { MAIN_AC } from "@/systems/electrical/ids";
import { RUDDER } from "@/systems/flight-controls/ids";
import { ANY_DISPLAY_OPERATING } from "@/systems/navigation/conditions";
import {
  CAPTAIN_DISPLAYS,
  DISPLAY_IDS,
  FIRST_OFFICER_DISPLAYS,
  ILS_IDS,
  INERTIAL_DATA,
  ISFD,
  RADIO_ALTIMETER_IDS,
} from "@/systems/navigation/ids";
import { drawAttitudeIndicator } from "@/systems/shared/attitudeIndicator";
import { HYDRAULIC_SYSTEM_IDS } from "@/systems/shared/conditions";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawArtwork,
  drawLabel,
  drawOverlay,
  drawSymbol,
  restrictVisibility,
} from "@/systems/shared/drawing";
import { createPanelPath } from "@/systems/shared/geometry";
import {
  matchAnyOperating,
  matchOnlyLost,
} from "@/systems/shared/groupConditions";
import {
  getOppositeSide,
  POSITIONS,
  type Position,
  SIDES,
} from "@/systems/shared/sides";
import type { ComponentId, Condition } from "@/types/condition";
import type { Point } from "@/types/drawing";
import { ANY_DIRECTOR_OPERATING, GUIDANCE_IN_USE } from "./conditions";
import {
  AUTOLAND,
  AUTOPILOT,
  AUTOTHROTTLE,
  CAPTAIN_FLIGHT_DIRECTOR,
  FIRST_OFFICER_FLIGHT_DIRECTOR,
  getServoId,
  LAND_3,
  LNAV_MODE,
  SERVO_IDS,
  VNAV_MODE,
} from "./ids";

const MODE_Y = 28;
const STATUS_Y = 50;
const AUTOLAND_STATUS_Y = 73;
const AUTOLAND_SUPPLY_Y = 99;
const THRUST_X = 108;
const ROLL_X = 180;
const PITCH_X = 252;

function drawFlightDirector(
  id: ComponentId,
  displayId: ComponentId,
  caption: string,
  x: number
): ElementDefinition[] {
  const center: Point = [x, 34];
  const commandBars = `${createPanelPath(center, 1, 32, 0.5)} ${createPanelPath(center, 32, 1, 0.5)}`;
  return [
    drawSymbol("unit", id, center, {
      width: 58,
      height: 58,
      isContainer: true,
    }),
    drawOverlay("panel", createPanelPath(center, 53, 53, 4)),
    ...restrictVisibility(
      {
        operatingIds: [displayId],
        allOf: [matchAnyOperating(INERTIAL_DATA, ISFD)],
      },
      drawAttitudeIndicator(center, 50, 50)
    ),
    ...restrictVisibility({ operatingIds: [id] }, [
      drawOverlay("stroke", commandBars, "selected"),
    ]),
    drawLabel(caption, [x, AUTOLAND_STATUS_Y], { componentId: id }),
  ];
}

function drawAnnunciation(
  text: string,
  point: Point,
  visibilityCondition: Condition,
  fontSize = 12
): ElementDefinition {
  return drawLabel(text, point, {
    appearance: "normal",
    fontSize,
    visibilityCondition,
  });
}

/** A failed mode stays in view with an amber line through it. */
function drawRouteMode(
  id: ComponentId,
  text: string,
  x: number
): ElementDefinition[] {
  return restrictVisibility(GUIDANCE_IN_USE, [
    drawLabel(text, [x, MODE_Y], { appearance: "normal", fontSize: 12 }),
    ...restrictVisibility({ all: [id] }, [
      drawOverlay(
        "stroke",
        createPanelPath([x, MODE_Y], 62, 1, 0.5),
        "degraded"
      ),
    ]),
  ]);
}

const modeAnnunciations: ElementDefinition[] = [
  ...restrictVisibility({ operatingIds: [AUTOTHROTTLE] }, [
    drawAnnunciation("SPD", [THRUST_X, MODE_Y], { operatingIds: SERVO_IDS }),
    ...SIDES.map((side) =>
      drawAnnunciation(
        `${side.letter} SPD`,
        [THRUST_X, MODE_Y],
        matchOnlyLost(SERVO_IDS, getServoId(getOppositeSide(side)))
      )
    ),
  ]),
  ...drawRouteMode(LNAV_MODE, "LNAV", ROLL_X),
  ...drawRouteMode(VNAV_MODE, "VNAV PTH", PITCH_X),
  drawAnnunciation(
    "A/P",
    [ROLL_X, STATUS_Y],
    { operatingIds: [AUTOPILOT] },
    16
  ),
  drawAnnunciation(
    "FLT DIR",
    [ROLL_X, STATUS_Y],
    { all: [AUTOPILOT], allOf: [ANY_DIRECTOR_OPERATING] },
    16
  ),
];

const AUTOLAND_STATUS_POINT: Point = [246, AUTOLAND_STATUS_Y];
const LAND_2_EXPECTED: Condition = { all: [LAND_3], operatingIds: [AUTOLAND] };

const autolandStatus: ElementDefinition[] = [
  drawLabel("Expected on approach", [80, AUTOLAND_STATUS_Y], {
    anchor: "start",
  }),
  drawAnnunciation("LAND 3", AUTOLAND_STATUS_POINT, { operatingIds: [LAND_3] }),
  drawAnnunciation("LAND 2", AUTOLAND_STATUS_POINT, LAND_2_EXPECTED),
  ...restrictVisibility(LAND_2_EXPECTED, [
    drawOverlay(
      "stroke",
      "M215,69.5 L221,73 L215,76.5 Z M277,69.5 L271,73 L277,76.5 Z"
    ),
  ]),
  drawLabel("NO AUTOLAND", [281, AUTOLAND_STATUS_Y], {
    anchor: "end",
    appearance: "degraded",
    fontSize: 12,
    visibilityCondition: { all: [AUTOLAND] },
  }),
];

/** `ids` are in the order of `positions`. `x` is the center of the first marker. */
function drawSupplyGroup(
  caption: string,
  ids: readonly ComponentId[],
  positions: readonly Position[],
  x: number
): ElementDefinition[] {
  return [
    drawLabel(caption, [x - 10, AUTOLAND_SUPPLY_Y], { anchor: "end" }),
    ...positions.map(({ letter }, index) =>
      drawSymbol("marker", ids[index], [x + 18 * index, AUTOLAND_SUPPLY_Y], {
        text: letter,
      })
    ),
  ];
}

const autolandSupplies: ElementDefinition[] = [
  drawArtwork(
    "airframe",
    createPanelPath([180, AUTOLAND_SUPPLY_Y], 350, 20, 6)
  ),
  drawSymbol("unit", AUTOLAND, [41, AUTOLAND_SUPPLY_Y], {
    text: "AUTOLAND",
    width: 72,
    height: 20,
  }),
  ...drawSupplyGroup("ILS", ILS_IDS, SIDES, 110),
  ...drawSupplyGroup("RA", RADIO_ALTIMETER_IDS, SIDES, 168),
  ...drawSupplyGroup("HYD", HYDRAULIC_SYSTEM_IDS, POSITIONS, 233),
  drawSymbol("marker", RUDDER, [302, AUTOLAND_SUPPLY_Y], {
    text: "RUD",
    width: 29,
  }),
  drawSymbol("marker", MAIN_AC, [337, AUTOLAND_SUPPLY_Y], {
    text: "AC",
    width: 22,
  }),
];

export const annunciatorDrawing: ElementDefinition[] = [
  ...drawFlightDirector(
    CAPTAIN_FLIGHT_DIRECTOR,
    CAPTAIN_DISPLAYS,
    "CAPT F/D",
    34
  ),
  ...drawFlightDirector(
    FIRST_OFFICER_FLIGHT_DIRECTOR,
    FIRST_OFFICER_DISPLAYS,
    "F/O F/D",
    326
  ),
  drawArtwork("panel", createPanelPath([180, 43.5], 218, 79, 6)),
  drawArtwork("stroke", "M144,10 L144,35 M216,10 L216,35 M80,63 L280,63"),
  drawLabel("A/T", [THRUST_X, 14]),
  drawLabel("ROLL", [ROLL_X, 14]),
  drawLabel("PITCH", [PITCH_X, 14]),
  ...restrictVisibility(ANY_DISPLAY_OPERATING, modeAnnunciations),
  drawLabel("DISPLAYS BLANK", [ROLL_X, STATUS_Y], {
    visibilityCondition: { all: DISPLAY_IDS },
  }),
  ...autolandStatus,
  ...autolandSupplies,
];
