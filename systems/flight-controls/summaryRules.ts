import {
  matchOnlyLost,
  matchOnlyOperating,
} from "@/systems/shared/groupConditions";
import { Priority } from "@/systems/shared/priorities";
import {
  POSITIONS,
  type Position,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import { formatList } from "@/systems/shared/text";
import type { SummaryRule } from "@/types/content";
import {
  BACKUP_WIRED_SPOILER_IDS,
  ELECTRIC_SOURCE_IDS,
  HYDRAULIC_SOURCE_IDS,
  listSpoilerNumbers,
  PRIMARY_SURFACE_IDS,
} from "./allocation";
import {
  ALL_SURFACES_LOST,
  PITCH_CONTROL_LOST,
  ROLL_CONTROL_LOST,
} from "./conditions";
import {
  ACE_IDS,
  BACKUP_WIRING,
  CABINET_KEYS,
  CABINET_LABELS,
  type CabinetKey,
  DIRECT_MODE,
  ELEVATOR_IDS,
  getAceId,
  getBatteryId,
  getCabinetId,
  getPfcId,
  NORMAL_MODE,
  PFC_DISCONNECT,
  PFC_IDS,
  STABILIZER,
} from "./ids";
import { surfaceSummaryRules } from "./surfaceSummaryRules";

const CABINET_LOSSES: Record<CabinetKey, string> = {
  left: "its PFC, its ACE and two spoiler pairs",
  c1: "its PFC, its ACE, one spoiler pair and the standby display",
  c2: "its ACE, two spoiler pairs and the right navigation receiver",
  right: "its PFC, its ACE and two spoiler pairs",
};

const controlLossRules: SummaryRule[] = [
  {
    condition: { all: [...HYDRAULIC_SOURCE_IDS, ...ELECTRIC_SOURCE_IDS] },
    sentence:
      "No control surface has power: nothing is left for pitch, roll or yaw.",
    priority: Priority.catastrophic + 51,
  },
  {
    condition: ALL_SURFACES_LOST,
    sentence:
      "No control surface moves: nothing is left for pitch, roll or yaw.",
    priority: Priority.catastrophic + 50,
  },
  {
    condition: PITCH_CONTROL_LOST,
    sentence:
      "Both elevators and the stabilizer are lost. No surface is left to control pitch.",
    priority: Priority.emergency + 99,
  },
  {
    condition: ROLL_CONTROL_LOST,
    sentence:
      "No aileron, flaperon or spoiler moves, so the wheel cannot roll the airplane.",
    priority: Priority.emergency + 98,
  },
  {
    condition: { all: ELEVATOR_IDS, operatingIds: [STABILIZER] },
    sentence:
      "Neither elevator moves. Stabilizer trim is the only pitch control left.",
    priority: Priority.severe + 90,
  },
  {
    condition: { atLeast: { minimumCount: 2, ids: PRIMARY_SURFACE_IDS } },
    sentence:
      "More than one main control surface has stopped, so handling is degraded.",
    priority: Priority.major + 48,
  },
];

/** Secondary mode has no rule here: Navigation and Slats and flaps have one for each of its causes. */
const modeRules: SummaryRule[] = [
  {
    condition: {
      operatingIds: [BACKUP_WIRING, STABILIZER, ...BACKUP_WIRED_SPOILER_IDS],
    },
    sentence:
      "No ACE works. Backup wiring moves only the stabilizer and spoilers 4 and 11.",
    priority: Priority.emergency + 38,
  },
  {
    condition: { operatingIds: [BACKUP_WIRING] },
    sentence:
      "No ACE works, and even the backup wiring has lost some of its surfaces.",
    priority: Priority.emergency + 37,
  },
  {
    condition: { all: PFC_IDS, operatingIds: [DIRECT_MODE] },
    sentence:
      "All three PFCs are out: direct mode, with no autopilot or envelope protection.",
    priority: Priority.severe + 51,
  },
  {
    condition: { failedIds: [PFC_DISCONNECT], operatingIds: [DIRECT_MODE] },
    sentence:
      "The PFCs are disconnected: direct mode, with no autopilot or envelope protection.",
    priority: Priority.severe + 50,
  },
];

const doubleAceRules: SummaryRule[] = [
  {
    condition: { all: [getAceId("left"), getAceId("c1")] },
    sentence:
      "Without ACEs L and C1, the left aileron, left elevator and right flaperon stop.",
    priority: Priority.severe + 45,
  },
  {
    condition: { all: [getAceId("c2"), getAceId("right")] },
    sentence:
      "Without ACEs C2 and R, the right aileron, right elevator and left flaperon stop.",
    priority: Priority.severe + 45,
  },
  {
    condition: {
      atLeast: { minimumCount: 2, ids: ACE_IDS },
      operatingIds: PRIMARY_SURFACE_IDS,
    },
    sentence:
      "Two ACEs are out with their spoilers. The other two still move every main surface.",
    priority: Priority.major + 35,
  },
  {
    condition: {
      atLeast: { minimumCount: 2, ids: ACE_IDS },
      not: { operatingIds: PRIMARY_SURFACE_IDS },
    },
    sentence:
      "Two ACEs are out with their spoilers, and a main control surface has stopped too.",
    priority: Priority.major + 32,
  },
];

function defineCabinetRules(cabinetKey: CabinetKey): SummaryRule[] {
  const label = CABINET_LABELS[cabinetKey];
  const ace = getAceId(cabinetKey);
  const panelNumbers = listSpoilerNumbers(
    ({ aceKey }) => aceKey === cabinetKey
  );
  return [
    {
      condition: matchOnlyOperating(ACE_IDS, ace),
      sentence: `Three ACEs are out. Only the surfaces that ACE ${label} commands can still move.`,
      priority: Priority.severe + 80,
    },
    {
      condition: { all: [getCabinetId(cabinetKey)] },
      sentence: `Cabinet ${label} is dead, with ${CABINET_LOSSES[cabinetKey]}.`,
      priority: Priority.moderate + 45,
    },
    {
      condition: { failedIds: [ace], operatingIds: PRIMARY_SURFACE_IDS },
      sentence: `Without ACE ${label}, spoilers ${formatList(panelNumbers)} stop. Every main surface still moves.`,
      priority: Priority.minor + 65,
    },
  ];
}

function definePfcRules(position: Position): SummaryRule[] {
  const pfc = getPfcId(position);
  return [
    {
      condition: {
        operatingIds: [NORMAL_MODE],
        allOf: [matchOnlyOperating(PFC_IDS, pfc)],
      },
      sentence: `The ${position.id} PFC holds normal mode alone. Losing it too would mean direct mode.`,
      priority: Priority.moderate + 48,
    },
    {
      condition: {
        failedIds: [pfc],
        operatingIds: [NORMAL_MODE],
        allOf: [matchOnlyLost(PFC_IDS, pfc)],
      },
      sentence: `The ${position.id} PFC is out. The other two keep the flight controls in normal mode.`,
      priority: Priority.minor + 55,
    },
  ];
}

function defineBatteryRules(side: Side): SummaryRule[] {
  const battery = getBatteryId(side);
  const cabinet = getCabinetId(side.id);
  return [
    {
      condition: { operatingIds: [battery, cabinet] },
      sentence: `With no ${side.id} DC bus or PMG, cabinet ${side.letter} is running on its short-lived battery.`,
      priority: Priority.moderate + 35,
    },
    {
      condition: { failedIds: [battery], operatingIds: [cabinet] },
      sentence: `Flight control cabinet ${side.letter} has no battery to fall back on. No alert shows it.`,
      priority: Priority.redundancy + 15,
    },
  ];
}

export const summaryRules: SummaryRule[] = [
  ...controlLossRules,
  ...modeRules,
  ...doubleAceRules,
  ...CABINET_KEYS.flatMap(defineCabinetRules),
  ...POSITIONS.flatMap(definePfcRules),
  ...SIDES.flatMap(defineBatteryRules),
  ...surfaceSummaryRules,
];
