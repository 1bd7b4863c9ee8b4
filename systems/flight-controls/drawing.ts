import {
  CAPTAIN_BUS,
  FIRST_OFFICER_BUS,
  HOT_BATTERY_BUS,
} from "@/systems/electrical/ids";
import { CENTER_RESERVOIR, RAT_PUMP } from "@/systems/hydraulics/ids";
import { INERTIAL_DATA, VOTED_AIRSPEED } from "@/systems/navigation/ids";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawLabel,
  drawLine,
  drawSymbol,
  mirrorForSide,
} from "@/systems/shared/drawing";
import { drawLostSupply } from "@/systems/shared/markers";
import { CENTER, POSITIONS, SIDES, type Side } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import { POSITION_SENSORS } from "@/systems/slats-flaps/ids";
import type { ComponentId } from "@/types/condition";
import {
  BACKUP_WIRING,
  CABINET_LABELS,
  type CabinetKey,
  DIRECT_MODE,
  getAceId,
  getBatteryId,
  getCabinetId,
  getPfcId,
  NORMAL_MODE,
  PFC_DISCONNECT,
  SECONDARY_MODE,
  STABILIZER_CUTOUT,
} from "./ids";
import { surfaceDrawing } from "./surfaceDrawing";

const CABINET_Y = 31;
const CABINET_SUPPLY_Y = 70;
const MODE_X = 305;
const MODE_Y = 328;
const MODE_INPUT_Y = 357;
const SWITCH_Y = 386;

function drawComputer(
  id: ComponentId,
  text: string,
  x: number
): ElementDefinition {
  return drawSymbol("computer", id, [x, CABINET_Y + 8], {
    text,
    width: 27,
    height: 20,
  });
}

function drawCabinet(
  cabinetKey: CabinetKey,
  x: number,
  pfcId?: ComponentId
): ElementDefinition[] {
  const cabinet = getCabinetId(cabinetKey);
  const ace = getAceId(cabinetKey);
  return [
    drawSymbol("unit", cabinet, [x, CABINET_Y], {
      width: 74,
      height: 50,
      isContainer: true,
    }),
    drawLabel(`CABINET ${CABINET_LABELS[cabinetKey]}`, [x, CABINET_Y - 14], {
      componentId: cabinet,
    }),
    ...(pfcId
      ? [drawComputer(pfcId, "PFC", x - 18), drawComputer(ace, "ACE", x + 18)]
      : [drawComputer(ace, "ACE", x)]),
  ];
}

function drawNormalSupply(
  cabinetKey: CabinetKey,
  sourceId: ComponentId,
  text: string,
  x: number
): ElementDefinition[] {
  return [
    drawSymbol("marker", sourceId, [x, CABINET_SUPPLY_Y], { text, width: 27 }),
    drawLine(
      [createPair(sourceId, getCabinetId(cabinetKey))],
      `${x},${CABINET_SUPPLY_Y} ${x},56`
    ),
  ];
}

/** Drawn only while `sourceId` powers the cabinet. */
function drawFallbackSupply(
  cabinetKey: CabinetKey,
  sourceId: ComponentId,
  text: string,
  x: number
): ElementDefinition[] {
  const supplyPairs = [createPair(sourceId, getCabinetId(cabinetKey))];
  const visibilityCondition = { supplyPairs };
  return [
    drawLabel(text, [x, CABINET_SUPPLY_Y], {
      appearance: "backup",
      visibilityCondition,
    }),
    drawLine(supplyPairs, `${x},62 ${x},56`, { visibilityCondition }),
  ];
}

function drawSideCabinet(side: Side): ElementDefinition[] {
  const battery = getBatteryId(side);
  return mirrorForSide(side, [
    ...drawCabinet(side.id, 42, getPfcId(side)),
    ...drawNormalSupply(side.id, `electrical.pmg.${side.id}`, "PMG", 42),
    ...drawFallbackSupply(
      side.id,
      `electrical.dc-bus.${side.id}`,
      `${side.letter} DC`,
      70
    ),
    drawLine([createPair(battery, getCabinetId(side.id))], "22,97 22,56"),
    drawSymbol("battery", battery, [22, 97], {
      text: "BATT",
      width: 34,
      height: 20,
    }),
  ]);
}

const centerCabinets: ElementDefinition[] = [
  ...drawCabinet("c1", 123, getPfcId(CENTER)),
  ...drawNormalSupply("c1", "electrical.pmg.center", "PMG", 102),
  ...drawFallbackSupply("c1", CAPTAIN_BUS, "CAPT", 142),
  ...drawFallbackSupply("c1", HOT_BATTERY_BUS, "HOT BATT", 142),
  ...drawCabinet("c2", 237),
  ...drawNormalSupply("c2", FIRST_OFFICER_BUS, "F/O", 258),
  ...drawFallbackSupply("c2", HOT_BATTERY_BUS, "HOT BATT", 218),
];

const hydraulics: ElementDefinition[] = [
  drawLabel("HYD FLUID", [56, 301]),
  ...POSITIONS.map(({ id, letter }, index) =>
    drawSymbol(
      "reservoir",
      `hydraulic.reservoir.${id}`,
      [20 + 36 * index, 328],
      { text: letter, width: 30, height: 30 }
    )
  ),
  drawLine([createPair(CENTER_RESERVOIR, RAT_PUMP)], "56,328 56,357"),
  drawSymbol("marker", RAT_PUMP, [56, 357], {
    text: "RAT PUMP",
    width: 58,
  }),
];

function drawMode(id: ComponentId, text: string): ElementDefinition {
  return drawSymbol("unit", id, [MODE_X, MODE_Y], {
    text,
    width: 100,
    height: 30,
    visibilityCondition: { operatingIds: [id] },
  });
}

/** Drawn only while `id` is lost, as the reason for leaving normal mode. */
function drawModeInput(
  id: ComponentId,
  text: string,
  x: number
): ElementDefinition[] {
  return [
    drawLostSupply(id, text, [x, MODE_INPUT_Y], 30),
    drawLine([createPair(id, NORMAL_MODE)], `${x},${MODE_INPUT_Y} ${x},343`, {
      visibilityCondition: { all: [id] },
    }),
  ];
}

const modeAnnunciation: ElementDefinition[] = [
  drawLabel("FLT CTRL MODE", [MODE_X, 301]),
  drawMode(NORMAL_MODE, "NORMAL"),
  drawMode(SECONDARY_MODE, "SECONDARY"),
  drawMode(DIRECT_MODE, "DIRECT"),
  drawMode(BACKUP_WIRING, "BACKUP WIRING"),
  ...drawModeInput(VOTED_AIRSPEED, "SPD", MODE_X - 34),
  ...drawModeInput(INERTIAL_DATA, "IRS", MODE_X),
  ...drawModeInput(POSITION_SENSORS, "FLAP", MODE_X + 34),
];

export const drawing: ElementDefinition[] = [
  ...surfaceDrawing,
  ...SIDES.flatMap(drawSideCabinet),
  ...centerCabinets,
  ...hydraulics,
  ...modeAnnunciation,
  drawSymbol("switch", STABILIZER_CUTOUT, [46, SWITCH_Y], {
    text: "STAB CUTOUT",
    width: 82,
  }),
  drawSymbol("switch", PFC_DISCONNECT, [314, SWITCH_Y], {
    text: "PFC DISC",
    width: 82,
  }),
];
