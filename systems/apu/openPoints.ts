import { R2 } from "@/systems/electrical/channels";
import {
  APU_BATTERY,
  MAIN_BATTERY,
  RIGHT_APU_GENERATOR,
} from "@/systems/electrical/ids";
import { APU_AGENT_DELIVERED } from "@/systems/fire-protection/conditions";
import { APU_BOTTLE, APU_FIRE_SWITCH } from "@/systems/fire-protection/ids";
import {
  APU_FIRE_DETECTED,
  APU_RUN_DEMAND,
  matchFireSwitchPulled,
} from "@/systems/shared/conditions";
import type { OpenPointDefinition } from "@/systems/shared/defineSystem";
import {
  matchAnyFailed,
  matchAnyOperating,
} from "@/systems/shared/groupConditions";
import { LEFT } from "@/systems/shared/sides";
import {
  APU,
  APU_FUEL_VALVE,
  AUTO_START,
  CONTROLLER,
  DC_FUEL_PUMP,
  IGNITION,
  INLET_DOOR,
  SELECTOR,
  START_POWER_UNIT,
} from "./ids";

export const openPoints: OpenPointDefinition[] = [
  {
    kind: "not-confirmed",
    componentId: APU_FUEL_VALVE,
    condition: {
      allOf: [APU_FIRE_DETECTED, matchAnyOperating(APU_FUEL_VALVE, INLET_DOOR)],
      notFailedIds: [APU_FIRE_SWITCH],
    },
    note: "Whether an automatic fire shutdown closes the APU fuel valve and inlet door. This card shows them open until the fire switch is pulled.",
  },
  {
    kind: "not-confirmed",
    componentId: APU_BOTTLE,
    condition: APU_AGENT_DELIVERED,
    note: "Whether the APU bottle fires by itself in flight, as it does on the ground. This card assumes so.",
  },
  {
    kind: "not-confirmed",
    componentId: APU,
    condition: {
      all: [APU],
      allOf: [
        APU_RUN_DEMAND,
        matchAnyFailed(
          IGNITION,
          START_POWER_UNIT,
          DC_FUEL_PUMP,
          RIGHT_APU_GENERATOR
        ),
      ],
    },
    note: "The order of events. A running APU should survive losing a part that only starts it, but this card treats every failure as present before the start.",
  },
  {
    kind: "not-confirmed",
    componentId: AUTO_START,
    condition: { operatingIds: [APU], notFailedIds: [SELECTOR] },
    note: "Whether APU RUNNING shows after an automatic start with the selector still OFF. This card shows it.",
  },
  {
    kind: "not-confirmed",
    componentId: CONTROLLER,
    condition: { all: [APU_BATTERY], allOf: [APU_RUN_DEMAND] },
    note: "Whether APU SHUTDOWN shows when the controller has no power. This card shows it.",
  },
  {
    kind: "not-confirmed",
    componentId: APU,
    condition: { failedIds: [MAIN_BATTERY], operatingIds: [APU] },
    note: "Whether the APU starts in flight with the main battery failed. This card lets it, if the captain’s instrument bus has power.",
  },
  {
    kind: "not-confirmed",
    componentId: START_POWER_UNIT,
    condition: { failedIds: [R2.atru] },
    note: "Which electrical faults block an APU start. This card assumes that a failed ATRU R2 blocks the battery start, and that no other ATRU matters.",
  },
  {
    kind: "not-confirmed",
    componentId: APU_FUEL_VALVE,
    condition: { operatingIds: [APU], allOf: [matchFireSwitchPulled(LEFT)] },
    note: "Whether the left engine fire switch affects the APU’s fuel. This card assumes not, as the APU’s line branches off before the spar valve.",
  },
];
