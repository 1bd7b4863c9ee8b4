import { MAIN_AC } from "@/systems/electrical/ids";
import {
  APU_FIRE_DETECTED,
  ENGINE_IDS,
  HYDRAULIC_SYSTEM_IDS,
  matchHoldArmed,
} from "@/systems/shared/conditions";
import type { EffectDefinition } from "@/systems/shared/defineSystem";
import { matchAnyLost } from "@/systems/shared/groupConditions";
import { SIDES } from "@/systems/shared/sides";
import type { Condition } from "@/types/condition";
import {
  APU_AGENT_DELIVERED,
  CARGO_AGENT_UNAVAILABLE,
  CARGO_BOTTLES_FIRED,
  matchEngineFireBurning,
} from "./conditions";
import { engineDetectionEffects, engineFireEffects } from "./engineEffects";
import {
  APU_BOTTLE,
  APU_DETECTION,
  APU_FIRE_SWITCH,
  APU_LOOP_A,
  APU_LOOP_B,
  CARGO_DETECTION_IDS,
  CARGO_FIRE_IDS,
  CARGO_HOLDS,
  CREW_RESTS,
  ENGINE_BOTTLE_IDS,
  getSideIds,
  HIGH_RATE_BOTTLES,
  LAVATORY_SMOKE,
  LOW_RATE_BOTTLES,
  listLoops,
  WHEEL_WELL_DETECTION,
  WHEEL_WELL_FIRE,
  WHEEL_WELL_OVERHEAT,
} from "./ids";

const CARGO_AND_WHEEL_WELL_DETECTION_LOST: Condition = {
  all: [...CARGO_DETECTION_IDS, WHEEL_WELL_DETECTION],
};

const cargoEffects: EffectDefinition[] = [
  {
    trigger: { failedIds: CARGO_FIRE_IDS, not: CARGO_AGENT_UNAVAILABLE },
    text: "The two holds share one set of bottles, with enough agent for a fire in only one of them.",
    outcome: "lost",
  },
  ...CARGO_HOLDS.map(
    ({ id }): EffectDefinition => ({
      trigger: matchHoldArmed(id),
      text: `Airflow to the burning ${id} hold is cut back. The warning clears once the fire is out, but the crew diverts either way.`,
      outcome: "limited",
      relatedCardIds: ["air-systems"],
    })
  ),
  {
    trigger: { failedIds: [HIGH_RATE_BOTTLES] },
    text: "The two rapid cargo bottles have no pressure, so nothing can flood a burning hold quickly.",
    outcome: "lost",
  },
  {
    trigger: { failedIds: [LOW_RATE_BOTTLES] },
    text: "The metered cargo bottles have no pressure, so nothing can keep a cargo fire down through a long diversion. They raise no alert.",
    outcome: "lost",
  },
  {
    trigger: {
      allOf: [CARGO_BOTTLES_FIRED],
      notFailedIds: [HIGH_RATE_BOTTLES],
    },
    text: "In flight the two rapid cargo bottles empty by themselves to knock the fire down. The crew still backs that up with the cargo fire switches.",
    outcome: "kept",
    severity: "backup",
  },
  {
    trigger: { allOf: [CARGO_BOTTLES_FIRED], operatingIds: [LOW_RATE_BOTTLES] },
    text: "The metered cargo bottles start after 15 minutes and release their agent slowly for the rest of the diversion.",
    outcome: "kept",
    severity: "backup",
  },
];

const apuEffects: EffectDefinition[] = [
  {
    trigger: APU_FIRE_DETECTED,
    text: "A detected fire stops the APU at once and keeps it from starting. FIRE APU clears once the fire is out.",
    outcome: "lost",
    relatedCardIds: ["apu"],
  },
  {
    trigger: APU_AGENT_DELIVERED,
    text: "The APU bottle fires by itself 15 seconds after the fire is detected, in flight too. There is no second bottle.",
    outcome: "limited",
    severity: "backup",
  },
  {
    trigger: { failedIds: [APU_BOTTLE] },
    text: "The APU has no extinguisher left. The engine and cargo bottles cannot reach it.",
    outcome: "lost",
  },
  {
    trigger: { failedIds: [APU_FIRE_SWITCH] },
    text: "The APU fire switch has isolated the APU: fuel valve and inlet door closed, and both generators tripped.",
    outcome: "lost",
    relatedCardIds: ["apu"],
  },
];

const wheelWellEffects: EffectDefinition[] = [
  {
    trigger: {
      failedIds: [WHEEL_WELL_FIRE],
      operatingIds: [WHEEL_WELL_DETECTION],
    },
    text: "The wheel wells have no extinguisher. All the crew can do about the fire is get the gear into the airstream and divert.",
    outcome: "limited",
    relatedCardIds: ["landing-gear"],
  },
  {
    trigger: {
      failedIds: [WHEEL_WELL_OVERHEAT],
      notFailedIds: [WHEEL_WELL_FIRE],
      operatingIds: [WHEEL_WELL_DETECTION],
    },
    text: "A main wheel well is overheating. The same sensors will raise a fire warning if it gets worse.",
    outcome: "limited",
  },
];

const cabinEffects: EffectDefinition[] = [
  ...CREW_RESTS.map(
    ({ doorNumber, smoke }): EffectDefinition => ({
      trigger: { failedIds: [smoke] },
      text: `The door ${doorNumber} crew rest has smoke detectors only, so the crew has to find the source and fight it by hand.`,
      outcome: "limited",
    })
  ),
  {
    trigger: { failedIds: [LAVATORY_SMOKE] },
    text: "If the lavatory’s waste bin is burning, a small bottle there fires by itself. The flight deck is not told of that discharge.",
    outcome: "limited",
  },
];

const detectionEffects: EffectDefinition[] = [
  {
    trigger: CARGO_AND_WHEEL_WELL_DETECTION_LOST,
    text: "The cargo holds and wheel wells have no fire detection, so no cargo bottle fires by itself either.",
    outcome: "lost",
  },
  ...CARGO_HOLDS.map(
    ({ id, detection }): EffectDefinition => ({
      trigger: { all: [detection], not: CARGO_AND_WHEEL_WELL_DETECTION_LOST },
      text: `Nothing senses smoke in the ${id} hold, so a fire there gets no warning, no cut in airflow and no automatic discharge.`,
      outcome: "lost",
    })
  ),
  {
    trigger: {
      all: [WHEEL_WELL_DETECTION],
      not: CARGO_AND_WHEEL_WELL_DETECTION_LOST,
    },
    text: "Nothing warns of a fire or overheat in the main wheel wells, so the crew has no cue to lower the gear.",
    outcome: "lost",
  },
  {
    trigger: { all: [APU_DETECTION] },
    text: "With both APU loops lost, a fire there rings no bell, does not stop the APU and does not set off its bottle.",
    outcome: "lost",
  },
  ...engineDetectionEffects,
  ...listLoops(APU_LOOP_A, APU_LOOP_B).map(
    ({ id, otherId, otherLetter }): EffectDefinition => ({
      trigger: { all: [id], operatingIds: [otherId] },
      text: `The APU’s two loops normally have to agree. Loop ${otherLetter} now decides alone, so a fire is still detected.`,
      outcome: "kept",
      severity: "backup",
    })
  ),
];

const retainedProtectionEffects: EffectDefinition[] = [
  {
    trigger: {
      anyOf: [
        matchAnyLost(...ENGINE_IDS),
        ...SIDES.map(matchEngineFireBurning),
      ],
      operatingIds: [
        MAIN_AC,
        ...ENGINE_BOTTLE_IDS,
        ...SIDES.map((side) => getSideIds(side).detection),
      ],
      notFailedIds: SIDES.map((side) => getSideIds(side).fireSwitch),
    },
    text: "Fire detection works on both engines, running or not, and both bottles are charged for use in either one.",
    outcome: "kept",
  },
  {
    trigger: {
      all: [MAIN_AC],
      operatingIds: [...ENGINE_BOTTLE_IDS, APU_BOTTLE, APU_DETECTION],
    },
    text: "The engine and APU bottles can still be fired, from the hot battery bus, and the APU keeps its fire detection.",
    outcome: "kept",
  },
  {
    trigger: { all: HYDRAULIC_SYSTEM_IDS, operatingIds: [MAIN_AC] },
    text: "Losing the hydraulics takes nothing from fire protection: no detector, fire switch or bottle needs them.",
    outcome: "kept",
  },
];

export const effects: EffectDefinition[] = [
  ...engineFireEffects,
  ...cargoEffects,
  ...apuEffects,
  ...wheelWellEffects,
  ...cabinEffects,
  ...detectionEffects,
  ...retainedProtectionEffects,
];
