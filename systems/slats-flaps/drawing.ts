import { getAceId } from "@/systems/flight-controls/ids";
import { CENTER_SYSTEM, NOSE_GEAR_VALVE } from "@/systems/hydraulics/ids";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawArtwork,
  drawLabel,
  drawLine,
  drawSurface,
  drawSymbol,
} from "@/systems/shared/drawing";
import {
  createRoundedRectanglePath,
  listGearVertices,
} from "@/systems/shared/geometry";
import { drawLostSupply } from "@/systems/shared/markers";
import { createPair } from "@/systems/shared/sources";
import type { ComponentId, Condition } from "@/types/condition";
import type { Appearance, Bounds } from "@/types/drawing";
import {
  matchAlternateMode,
  matchPrimaryMode,
  matchSecondaryMode,
} from "./conditions";
import {
  ALTERNATE_CONTROL,
  ALTERNATE_SWITCH,
  ASYMMETRY_PROTECTION,
  AUTOGAP,
  CRUISE_FLAPS,
  type Drive,
  ELECTRONICS,
  FLAP_DRIVE,
  FLAP_LOAD_RELIEF,
  LEVER,
  LEVER_CONTROL,
  LEVER_EXTENDED,
  POSITION_SENSORS,
  PREGAP,
  SLAT_DRIVE,
} from "./ids";
import { DRIVE_Y, wingDrawing } from "./wingDrawing";

const ALTERNATE_ARMED: Condition = { failedIds: [ALTERNATE_SWITCH] };
const FLAPS_SELECTED: Condition = { failedIds: [LEVER_EXTENDED] };

const GEAR_TOOTH_COUNT = 14;
const GEAR_TOOTH_RADII = [20.5, 23.5, 23.5, 20.5];

const DETENTS = ["UP", "1", "5", "10", "15", "17", "18", "20", "25", "30"];

const ACE_MARKERS = [
  { id: getAceId("left"), text: "ACE L", center: [158, 377] },
  { id: getAceId("right"), text: "ACE R", center: [202, 377] },
  { id: getAceId("c1"), text: "ACE C1", center: [158, 396] },
  { id: getAceId("c2"), text: "ACE C2", center: [202, 396] },
] as const;

function drawBackplate(bounds: Bounds): ElementDefinition {
  return drawArtwork("panel", createRoundedRectanglePath(bounds, 8));
}

/** The gearbox between its two motors, each with its supply. */
function drawDrive(drive: Drive, captionY: number): ElementDefinition[] {
  const {
    id,
    surface,
    hydraulicMotor,
    electricMotor,
    electricMotorBus,
    electricMotorBusName,
  } = drive;
  const y = DRIVE_Y[surface];
  const valveStuck = { failedIds: [NOSE_GEAR_VALVE] };
  return [
    drawSurface(
      id,
      listGearVertices([180, y], GEAR_TOOTH_COUNT, GEAR_TOOTH_RADII, -1.5),
      {
        text: `${surface.toUpperCase()}\nDRIVE`,
      }
    ),
    drawSymbol("motor", hydraulicMotor, [133, y]),
    drawLabel("HYD", [133, captionY], { componentId: hydraulicMotor }),
    drawSymbol("marker", CENTER_SYSTEM, [101, y], { text: "C", width: 20 }),
    drawSymbol("marker", NOSE_GEAR_VALVE, [101, y + 16], {
      text: "ISLN",
      width: 28,
      visibilityCondition: valveStuck,
    }),
    drawLine([createPair(CENTER_SYSTEM, hydraulicMotor)], `101,${y} 133,${y}`),
    drawLine([createPair(hydraulicMotor, id)], `133,${y} 180,${y}`),
    drawSymbol("motor", electricMotor, [227, y]),
    drawLabel("ELEC", [227, captionY], { componentId: electricMotor }),
    drawSymbol("marker", electricMotorBus, [259, y], {
      text: electricMotorBusName,
      width: 20,
    }),
    drawLine(
      [createPair(electricMotorBus, electricMotor)],
      `259,${y} 227,${y}`
    ),
    drawLine([createPair(electricMotor, id)], `227,${y} 180,${y}`),
  ];
}

/** The control path in command. It is repeated at each drive, so that no line crosses the wing. */
function drawControlPath(
  { hydraulicMotor, electricMotor, surface }: Drive,
  y: number
): ElementDefinition[] {
  const motorY = DRIVE_Y[surface];
  return [
    drawSymbol("unit", LEVER_CONTROL, [180, y], {
      text: "LEVER\nCONTROL",
      width: 58,
      visibilityCondition: { not: ALTERNATE_ARMED },
    }),
    drawSymbol("unit", ALTERNATE_CONTROL, [180, y], {
      text: "ALTN\nCONTROL",
      width: 58,
      visibilityCondition: ALTERNATE_ARMED,
    }),
    drawLine(
      [createPair(LEVER_CONTROL, hydraulicMotor)],
      `151,${y} 133,${motorY}`
    ),
    drawLine(
      [
        createPair(LEVER_CONTROL, electricMotor),
        createPair(ALTERNATE_CONTROL, electricMotor),
      ],
      `209,${y} 227,${motorY}`
    ),
  ];
}

function drawModeAnnunciation(drive: Drive, y: number): ElementDefinition[] {
  const modes: [string, Appearance, Condition][] = [
    ["PRIMARY", "normal", matchPrimaryMode(drive)],
    ["SECONDARY", "degraded", matchSecondaryMode(drive)],
    ["ALTERNATE", "backup", matchAlternateMode(drive)],
    ["NOT MOVING", "failed", { all: [drive.id] }],
  ];
  return [
    drawLabel(`${drive.surface.toUpperCase()} MODE`, [47, y]),
    ...modes.map(([text, appearance, visibilityCondition]) =>
      drawLabel(text, [47, y + 14], {
        appearance,
        visibilityCondition,
        fontSize: 12,
      })
    ),
  ];
}

function drawProtection(
  id: ComponentId,
  text: string,
  y: number,
  visibilityCondition?: Condition
): ElementDefinition {
  return drawSymbol("unit", id, [317, y], {
    text,
    width: 76,
    height: 19,
    visibilityCondition,
  });
}

function getDetentY(detent: string): number {
  return 302 + DETENTS.indexOf(detent) * 11.5;
}

function drawLeverHandle(
  detent: string,
  visibilityCondition: Condition
): ElementDefinition[] {
  const y = getDetentY(detent);
  return [
    drawSymbol("unit", LEVER, [62, y], {
      text: "LEVER",
      width: 38,
      height: 20,
      visibilityCondition,
    }),
    drawLine(LEVER, `35,${y} 108,351 139,351`, {
      junctions: [[35, y]],
      visibilityCondition,
    }),
  ];
}

const annunciations: ElementDefinition[] = [
  drawBackplate({ left: 4, top: 4, right: 90, bottom: 76 }),
  ...drawModeAnnunciation(SLAT_DRIVE, 16),
  ...drawModeAnnunciation(FLAP_DRIVE, 49),
  drawLabel("PROTECTIONS", [317, 12]),
  drawProtection(ASYMMETRY_PROTECTION, "ASYMMETRY", 31),
  drawProtection(FLAP_LOAD_RELIEF, "LOAD RELIEF", 56),
  drawProtection(AUTOGAP, "AUTOGAP", 81),
  // Outside secondary mode, an unavailable pregap would read as a lost protection.
  drawProtection(PREGAP, "PREGAP", 106, matchSecondaryMode(SLAT_DRIVE)),
];

const leverQuadrant: ElementDefinition[] = [
  drawBackplate({ left: 4, top: 286, right: 86, bottom: 446 }),
  drawArtwork("airframe", "M32,298 Q35,294 38,298 L38,409 Q35,413 32,409 Z"),
  drawArtwork(
    "stroke",
    DETENTS.map(getDetentY)
      .map((y) => `M27,${y} L32,${y}`)
      .join(" ")
  ),
  ...DETENTS.map((detent) =>
    drawLabel(detent, [23, getDetentY(detent)], { anchor: "end" })
  ),
  ...drawLeverHandle("UP", { not: FLAPS_SELECTED }),
  ...drawLeverHandle("20", FLAPS_SELECTED),
  drawSymbol("switch", LEVER_EXTENDED, [45, 429], {
    text: "SET FLAPS",
    width: 70,
  }),
];

const electronics: ElementDefinition[] = [
  drawSymbol("computer", ELECTRONICS, [180, 351], {
    text: "ELECTRONICS",
    width: 82,
  }),
  drawLine([createPair(ELECTRONICS, LEVER_CONTROL)], "180,351 180,326"),
  ...ACE_MARKERS.map(({ id, text, center }) =>
    drawLostSupply(id, text, center, 40)
  ),
];

const alternatePanel: ElementDefinition[] = [
  drawBackplate({ left: 274, top: 352, right: 356, bottom: 446 }),
  drawLabel("RET", [291, 378]),
  drawLabel("OFF", [315, 367]),
  drawLabel("EXT", [339, 378]),
  drawArtwork(
    "airframe",
    "M302,396 C302,378.7 328,378.7 328,396 C328,413.3 302,413.3 302,396 Z"
  ),
  drawArtwork("stroke", "M315,381 L318,387 L318,407 L312,407 L312,387 Z", {
    appearance: "standby",
    visibilityCondition: { not: ALTERNATE_ARMED },
  }),
  drawArtwork(
    "stroke",
    "M325.6,385.4 L323.5,391.8 L309.3,405.9 L305.1,401.7 L319.2,387.5 Z",
    { appearance: "selected", visibilityCondition: ALTERNATE_ARMED }
  ),
  drawSymbol("switch", ALTERNATE_SWITCH, [315, 429], {
    text: "ALTN FLAPS",
    width: 70,
  }),
  drawLine(ALTERNATE_CONTROL, "274,385 252,320 209,320"),
];

export const drawing: ElementDefinition[] = [
  ...wingDrawing,
  ...annunciations,
  ...drawControlPath(SLAT_DRIVE, 46),
  ...drawDrive(SLAT_DRIVE, 111),
  drawSymbol("sensor", POSITION_SENSORS, [180, 159]),
  drawLabel("POSITION\nSENSORS", [180, 182], { componentId: POSITION_SENSORS }),
  ...drawDrive(FLAP_DRIVE, 246),
  ...drawControlPath(FLAP_DRIVE, 312),
  drawSymbol("unit", CRUISE_FLAPS, [315, 306], {
    text: "CRUISE FLAPS",
    width: 82,
  }),
  drawLine(
    [createPair(FLAP_DRIVE.electricMotorBus, CRUISE_FLAPS)],
    `259,${DRIVE_Y.flap} 315,304`
  ),
  ...electronics,
  ...leverQuadrant,
  ...alternatePanel,
];
