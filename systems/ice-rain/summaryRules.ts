import { ENGINE_IDS } from "@/systems/shared/conditions";
import {
  matchOnlyLost,
  matchOnlyOperating,
} from "@/systems/shared/groupConditions";
import { Priority } from "@/systems/shared/priorities";
import {
  getOppositeSide,
  POSITIONS,
  type Position,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import type { SummaryRule } from "@/types/content";
import {
  BACKUP_WINDOW_HEAT_IDS,
  CORE_ANTI_ICE_IDS,
  DETECTOR_IDS,
  ENGINE_INLET_IDS,
  FORWARD_WINDOW_HEAT_IDS,
  getPitotHeatId,
  getSideIds,
  ICE_DETECTION,
  PACK_INLET_IDS,
  PITOT_HEAT_IDS,
  WINDOW_HEAT_IDS,
  WING_AUTO_CONTROL,
  WING_CONTROLLER,
  WING_MAT_IDS,
  WIPER_IDS,
} from "./ids";

const lostFunctionRules: SummaryRule[] = [
  {
    condition: { all: PITOT_HEAT_IDS },
    sentence:
      "No pitot probe is heated. In icing, airspeed may become unreliable.",
    priority: Priority.major + 5,
  },
  {
    condition: {
      all: [...ENGINE_INLET_IDS, ...WING_MAT_IDS],
      operatingIds: ENGINE_IDS,
    },
    sentence:
      "Neither the engine inlets nor the wings are heated, so ice can build on all of them.",
    priority: Priority.major + 4,
  },
  {
    condition: {
      all: ENGINE_INLET_IDS,
      operatingIds: [...ENGINE_IDS, ...WING_MAT_IDS],
    },
    sentence:
      "Ice can build on both engine inlets. The wings keep their electric heat.",
    priority: Priority.major + 3,
  },
  {
    condition: { failedIds: WING_MAT_IDS },
    sentence:
      "The heater mats of both wings are out, so ice can build on the slats.",
    priority: Priority.moderate + 13,
  },
  {
    condition: { failedIds: CORE_ANTI_ICE_IDS },
    sentence:
      "Neither engine’s core is protected, so ice can form behind both fans.",
    priority: Priority.minor + 68,
  },
  {
    condition: { all: [...FORWARD_WINDOW_HEAT_IDS, ...BACKUP_WINDOW_HEAT_IDS] },
    sentence:
      "Neither windshield has any heat left, so both can ice over and fog up.",
    priority: Priority.minor + 67,
  },
  {
    condition: {
      all: DETECTOR_IDS,
      operatingIds: [...ENGINE_INLET_IDS, ...WING_MAT_IDS],
    },
    sentence:
      "Ice is no longer detected. The crew selects engine and wing anti-ice by hand.",
    priority: Priority.minor + 45,
  },
  {
    condition: {
      all: FORWARD_WINDOW_HEAT_IDS,
      operatingIds: BACKUP_WINDOW_HEAT_IDS,
    },
    sentence:
      "Both windshields are on backup heat, which clears fog but not ice.",
    priority: Priority.minor + 34,
  },
  {
    condition: { failedIds: PACK_INLET_IDS },
    sentence:
      "Neither pack inlet is heated, so ice can form where the cabin air comes in.",
    priority: Priority.minor + 25,
  },
  {
    condition: { atLeast: { minimumCount: 2, ids: WINDOW_HEAT_IDS } },
    sentence: "More than one flight deck window is without its primary heat.",
    priority: Priority.minor + 15,
  },
  {
    condition: { failedIds: WIPER_IDS },
    sentence:
      "Neither pilot has a wiper for a landing in rain. No alert shows it.",
    priority: Priority.redundancy + 46,
  },
];

function defineEngineRules(side: Side): SummaryRule[] {
  const { engine, engineValve, engineInlet, ductLeak, coreAntiIce } =
    getSideIds(side);
  return [
    {
      condition: { failedIds: [ductLeak], operatingIds: [engine] },
      sentence: `A hot air leak has shut the ${side.id} anti-ice valve, so that engine’s inlet is unheated.`,
      priority: Priority.moderate + 14,
    },
    {
      condition: { failedIds: [engineValve], operatingIds: [engine] },
      sentence: `The ${side.id} engine’s inlet gets no hot air, and the ${getOppositeSide(side).id} engine cannot supply it.`,
      priority: Priority.minor + 65,
    },
    {
      condition: { failedIds: [coreAntiIce], operatingIds: [engineInlet] },
      sentence: `Ice can form in the ${side.id} engine’s core. Its inlet is still heated.`,
      priority: Priority.minor + 40,
    },
  ];
}

function defineAirframeRules(side: Side): SummaryRule[] {
  const { wingMats, packInlet, detector } = getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  const oppositeIds = getSideIds(oppositeSide);
  return [
    {
      condition: {
        failedIds: [wingMats],
        notFailedIds: [oppositeIds.wingMats],
      },
      sentence: `${side.title} wing heat is lost. The ${oppositeSide.id} mats switch off too, so that ice builds evenly.`,
      priority: Priority.moderate + 11,
    },
    {
      condition: {
        failedIds: [packInlet],
        operatingIds: [oppositeIds.packInlet],
      },
      sentence: `The ${side.id} pack inlet can ice up, but the ${oppositeSide.id} is still heated. No alert shows it.`,
      priority: Priority.redundancy + 30,
    },
    {
      condition: { failedIds: [detector], operatingIds: [ICE_DETECTION] },
      sentence: `The ${oppositeSide.id} ice detector works alone, which is enough. No alert shows it.`,
      priority: Priority.redundancy + 20,
    },
  ];
}

function defineWindowRules(side: Side): SummaryRule[] {
  const { forwardWindowHeat, backupWindowHeat, sideWindowHeat, wiper } =
    getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  return [
    {
      condition: { all: [forwardWindowHeat, backupWindowHeat] },
      sentence: `The ${side.id} windshield has no heat left, so it can ice over and fog up.`,
      priority: Priority.minor + 35,
    },
    {
      condition: {
        failedIds: [forwardWindowHeat],
        operatingIds: [backupWindowHeat],
      },
      sentence: `Backup heat keeps fog off the ${side.id} windshield, but not ice.`,
      priority: Priority.minor + 12,
    },
    {
      condition: { failedIds: [sideWindowHeat] },
      sentence: `The ${side.id} side window may fog up. Unlike the windshields, it has no backup heat.`,
      priority: Priority.minor,
    },
    {
      condition: {
        failedIds: [wiper],
        operatingIds: [getSideIds(oppositeSide).wiper],
      },
      sentence: `Only the ${oppositeSide.id} windshield can be wiped in rain. No alert shows it.`,
      priority: Priority.redundancy + 15,
    },
    {
      condition: {
        failedIds: [backupWindowHeat],
        operatingIds: [forwardWindowHeat],
      },
      sentence: `The ${side.id} windshield is heated, but its anti-fog backup is gone. No alert shows it.`,
      priority: Priority.redundancy + 10,
    },
  ];
}

function definePitotRules(position: Position): SummaryRule[] {
  const pitotHeat = getPitotHeatId(position);
  return [
    {
      condition: matchOnlyOperating(PITOT_HEAT_IDS, pitotHeat),
      sentence: `Only the ${position.id} pitot probe is still heated. The other two may ice up.`,
      priority: Priority.minor + 85,
    },
    {
      condition: {
        failedIds: [pitotHeat],
        allOf: [matchOnlyLost(PITOT_HEAT_IDS, pitotHeat)],
      },
      sentence: `The ${position.id} pitot probe may ice up. The other two are still heated.`,
      priority: Priority.minor + 30,
    },
  ];
}

const wingControlRules: SummaryRule[] = [
  {
    condition: { failedIds: [WING_CONTROLLER] },
    sentence:
      "One controller feeds all the heater mats, so ice can now build on both wings.",
    priority: Priority.moderate + 12,
  },
  {
    condition: { failedIds: [WING_AUTO_CONTROL], operatingIds: WING_MAT_IDS },
    sentence:
      "Wing anti-ice no longer starts by itself. It still works when selected ON.",
    priority: Priority.minor + 20,
  },
];

export const summaryRules: SummaryRule[] = [
  ...lostFunctionRules,
  ...SIDES.flatMap(defineEngineRules),
  ...wingControlRules,
  ...SIDES.flatMap(defineAirframeRules),
  ...POSITIONS.flatMap(definePitotRules),
  ...SIDES.flatMap(defineWindowRules),
];
