import { R2 } from "@/systems/electrical/channels";
import { matchGeneratorsLost } from "@/systems/electrical/conditions";
import {
  APU_GENERATOR_IDS,
  LEFT_APU_GENERATOR,
  RIGHT_APU_GENERATOR,
} from "@/systems/electrical/ids";
import { getSideIds as getFuelIds } from "@/systems/fuel/ids";
import {
  APU_RUN_DEMAND,
  ENGINE_GENERATOR_IDS,
  HYDRAULIC_SYSTEM_IDS,
} from "@/systems/shared/conditions";
import type { EffectDefinition } from "@/systems/shared/defineSystem";
import { matchAnyFailed } from "@/systems/shared/groupConditions";
import { LEFT } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import { APU_ON_STANDBY } from "./conditions";
import {
  APU,
  APU_FUEL_VALVE,
  AUTO_START,
  CONTROLLER,
  DC_FUEL_PUMP,
  FUEL_MODULE,
  IGNITION,
  INLET_DOOR,
  LIMIT_EVENT_IDS,
  OVERSPEED,
  SELECTOR,
  START_POWER_UNIT,
  START_SYSTEM,
} from "./ids";

const { manifold: LEFT_MANIFOLD, aftPump: LEFT_AFT_PUMP } = getFuelIds(LEFT);

const LIMIT_EXCEEDED = matchAnyFailed(...LIMIT_EVENT_IDS);
const BATTERY_START_LOST = matchAnyFailed(
  START_POWER_UNIT,
  RIGHT_APU_GENERATOR,
  R2.atru
);

const lossEffects: EffectDefinition[] = [
  {
    trigger: { allOf: [APU_RUN_DEMAND], notOperatingIds: [APU] },
    text: "The APU is called for but is not running, so neither of its generators can feed a bus.",
    outcome: "lost",
    relatedCardIds: ["electrical"],
  },
  {
    trigger: {
      all: [APU],
      allOf: [matchGeneratorsLost(1)],
      not: APU_RUN_DEMAND,
    },
    text: "The APU cannot run, so it cannot make up for the lost generator power.",
    outcome: "lost",
    relatedCardIds: ["electrical"],
  },
  {
    trigger: { all: [APU], none: ENGINE_GENERATOR_IDS, not: APU_RUN_DEMAND },
    text: "The APU is off in cruise, so no bus misses it. But it can no longer stand in for a lost generator.",
    outcome: "lost",
    relatedCardIds: ["electrical"],
  },
  {
    trigger: { failedIds: [CONTROLLER] },
    text: "Only the controller can start, govern and protect the APU.",
    outcome: "lost",
  },
  {
    trigger: { failedIds: [INLET_DOOR] },
    text: "The inlet door is stuck closed, and the APU does not crank until it is fully open.",
    outcome: "lost",
  },
  {
    trigger: { failedIds: [APU_FUEL_VALVE] },
    text: "The stuck valve blocks the APU’s only fuel line, whichever pump is running.",
    outcome: "lost",
    relatedCardIds: ["fuel"],
  },
  {
    trigger: { failedIds: [FUEL_MODULE] },
    text: "Without the fuel module, nothing pumps or meters fuel into the APU’s combustor.",
    outcome: "lost",
  },
  {
    trigger: { failedIds: [IGNITION] },
    text: "The APU has no spark to light its fuel during a start.",
    outcome: "lost",
  },
  {
    trigger: { failedIds: [OVERSPEED] },
    text: "An overspeed stops the APU even in flight, at once and with no cooldown.",
    outcome: "lost",
  },
  {
    trigger: { failedIds: APU_GENERATOR_IDS },
    text: "With both of its generators lost, nothing can crank the APU.",
    outcome: "lost",
  },
  {
    trigger: { all: ENGINE_GENERATOR_IDS, allOf: [BATTERY_START_LOST] },
    text: "Only the battery is left to crank the APU, and its one route is broken: through the start power unit and ATRU R2 to the right APU generator.",
    outcome: "lost",
  },
  {
    trigger: { failedIds: [DC_FUEL_PUMP], all: [LEFT_MANIFOLD] },
    text: "No pump feeds the APU. Without fuel pressure it cannot start above 14,000 ft.",
    outcome: "lost",
  },
];

const runningEffects: EffectDefinition[] = [
  {
    trigger: { operatingIds: [APU], allOf: [LIMIT_EXCEEDED] },
    text: "The APU is outside a limit but keeps running, so its power stays available. Unattended on the ground, it would shut itself down.",
    outcome: "limited",
  },
  {
    trigger: { operatingIds: [APU, AUTO_START] },
    text: "With three or more engine generators offline, the APU starts by itself, wherever its selector is. While that lasts, the crew can stop it only with the fire switch.",
    outcome: "kept",
    severity: "backup",
    relatedCardIds: ["electrical"],
  },
  {
    trigger: { operatingIds: [APU, START_POWER_UNIT] },
    text: "With no engine generator left, the APU battery cranked the APU through the start power unit and the right APU generator.",
    outcome: "kept",
    severity: "backup",
  },
  {
    trigger: { operatingIds: [APU], all: ENGINE_GENERATOR_IDS },
    text: "The APU’s output is small at altitude: about 100 kVA at 43,100 ft, against 450 kVA at sea level.",
    outcome: "limited",
  },
  {
    trigger: {
      failedIds: [SELECTOR],
      operatingIds: [APU],
      notOperatingIds: [AUTO_START],
    },
    text: "The crew has started the APU. It draws fuel from the left side and makes only electricity, no air.",
    outcome: "kept",
  },
  {
    trigger: {
      operatingIds: [APU],
      supplyPairs: [createPair(LEFT_APU_GENERATOR, START_SYSTEM)],
    },
    text: "The left APU generator cranked the APU in place of the right one, on engine generator power.",
    outcome: "kept",
    severity: "backup",
  },
  {
    trigger: { operatingIds: [APU, DC_FUEL_PUMP] },
    text: "The left manifold has no pressure, so the DC pump feeds the APU from the left main tank.",
    outcome: "kept",
    severity: "backup",
    relatedCardIds: ["fuel"],
  },
  {
    trigger: { operatingIds: [APU, LEFT_MANIFOLD], all: [LEFT_AFT_PUMP] },
    text: "Another pump feeds the APU through the left manifold, in place of the left aft pump.",
    outcome: "kept",
    severity: "backup",
  },
];

const standbyEffects: EffectDefinition[] = [
  {
    trigger: { allOf: [APU_ON_STANDBY, matchGeneratorsLost(1)] },
    text: "The APU starts by itself only when three engine generators are offline. It is ready for the crew to start.",
    outcome: "kept",
    relatedCardIds: ["electrical"],
  },
  {
    trigger: { allOf: [APU_ON_STANDBY], all: HYDRAULIC_SYSTEM_IDS },
    text: "The APU needs no hydraulics and stays available. Losing them does not start it.",
    outcome: "kept",
  },
  {
    trigger: { allOf: [APU_ON_STANDBY, LIMIT_EXCEEDED] },
    text: "APU LIMIT shows only once the APU runs. In flight a temperature or oil pressure limit would not stop it.",
    outcome: "limited",
  },
  {
    trigger: { none: [APU], allOf: [BATTERY_START_LOST] },
    text: "The battery can no longer crank the APU, so it could not be started after losing all four engine generators.",
    outcome: "limited",
  },
  {
    trigger: {
      none: [APU],
      failedIds: [DC_FUEL_PUMP],
      operatingIds: [LEFT_MANIFOLD],
    },
    text: "The AC pumps can still feed the APU. If they all stopped, as after a dual engine failure, it could not start above 14,000 ft.",
    outcome: "limited",
  },
];

export const effects: EffectDefinition[] = [
  ...lossEffects,
  ...runningEffects,
  ...standbyEffects,
];
