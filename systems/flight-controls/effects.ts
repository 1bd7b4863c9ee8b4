import { CAPTAIN_BUS } from "@/systems/electrical/ids";
import { ENGINE_IDS, HYDRAULIC_SYSTEM_IDS } from "@/systems/shared/conditions";
import type { EffectDefinition } from "@/systems/shared/defineSystem";
import {
  matchAnyLost,
  matchAnyOperating,
  matchExactlyOneLost,
  matchOnlyLost,
  matchOnlyOperating,
} from "@/systems/shared/groupConditions";
import {
  getOppositeSide,
  POSITIONS,
  type Position,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import { FLAP_DRIVE, SLAT_DRIVE } from "@/systems/slats-flaps/ids";
import {
  ELECTRIC_SPOILER_IDS,
  PRIMARY_SURFACE_IDS,
  SPOILER_IDS,
} from "./allocation";
import {
  AUTO_SPEEDBRAKE_LOST,
  PRIMARY_SURFACES_LOST,
  RAT_PRESSURE_ONLY,
} from "./conditions";
import {
  ACE_IDS,
  BACKUP_WIRING,
  CABINET_KEYS,
  CABINET_LABELS,
  type CabinetKey,
  DIRECT_MODE,
  ELEVATOR_IDS,
  getBatteryId,
  getCabinetId,
  getPfcId,
  NORMAL_MODE,
  PFC_IDS,
  RUDDER,
  SECONDARY_MODE,
  STABILIZER,
} from "./ids";
import { remainingControlEffects, surfaceEffects } from "./surfaceEffects";

const REVERTED_MODE = matchAnyOperating(SECONDARY_MODE, DIRECT_MODE);

const CABINET_CONTENTS: Record<CabinetKey, string> = {
  left: "the left PFC and ACE L",
  c1: "the center PFC and ACE C1",
  c2: "ACE C2. It holds no PFC",
  right: "the right PFC and ACE R",
};

const modeEffects: EffectDefinition[] = [
  {
    trigger: { operatingIds: [BACKUP_WIRING] },
    text: "With all four ACEs out there is no flight control mode, not even direct, and no envelope protection.",
    outcome: "lost",
    severity: "mode",
  },
  {
    trigger: { operatingIds: [DIRECT_MODE] },
    text: "Direct mode: the PFCs are out of the loop, and the ACEs take their commands straight from the pilots’ controls.",
    outcome: "limited",
    severity: "mode",
  },
  {
    trigger: { operatingIds: [SECONDARY_MODE] },
    text: "Secondary mode: the PFCs lack the data for normal mode and fall back on simpler control laws.",
    outcome: "limited",
    severity: "mode",
  },
  {
    trigger: REVERTED_MODE,
    text: "Stall, overspeed, bank angle and tail strike protection are gone, along with gust suppression and asymmetry compensation.",
    outcome: "lost",
  },
  {
    trigger: {
      allOf: [REVERTED_MODE, matchAnyOperating(...ELEVATOR_IDS)],
      operatingIds: [STABILIZER],
    },
    text: "The elevator follows the column in proportion, trim moves the stabilizer directly, and column feel depends on flap position.",
    outcome: "limited",
  },
  {
    trigger: { allOf: [REVERTED_MODE], operatingIds: [RUDDER] },
    text: "Yaw damping is degraded. A cross-tie adds some rudder when the wheel is turned.",
    outcome: "limited",
  },
];

const landingEffects: EffectDefinition[] = [
  {
    trigger: {
      anyOf: [{ operatingIds: [SECONDARY_MODE] }, { all: [STABILIZER] }],
      operatingIds: [FLAP_DRIVE.hydraulicMotor, FLAP_DRIVE.id, SLAT_DRIVE.id],
      not: PRIMARY_SURFACES_LOST,
    },
    text: "Expect a flaps 20 landing, faster and longer than usual.",
    outcome: "limited",
  },
  {
    trigger: {
      ...AUTO_SPEEDBRAKE_LOST,
      notOperatingIds: [BACKUP_WIRING],
      not: { all: SPOILER_IDS },
    },
    text: "The speedbrake will not extend by itself at touchdown. The crew raises it by hand.",
    outcome: "limited",
  },
];

function defineCabinetEffect(cabinetKey: CabinetKey): EffectDefinition {
  return {
    trigger: { all: [getCabinetId(cabinetKey)] },
    text: `Cabinet ${CABINET_LABELS[cabinetKey]} no longer powers ${CABINET_CONTENTS[cabinetKey]}.`,
    outcome: "lost",
  };
}

function definePfcEffects(position: Position): EffectDefinition[] {
  const pfc = getPfcId(position);
  return [
    {
      trigger: {
        operatingIds: [NORMAL_MODE],
        allOf: [matchOnlyOperating(PFC_IDS, pfc)],
      },
      text: `The ${position.id} PFC is the last one. It is enough for normal mode, but direct mode is one failure away.`,
      outcome: "limited",
    },
    {
      trigger: {
        operatingIds: [NORMAL_MODE],
        allOf: [matchOnlyLost(PFC_IDS, pfc)],
      },
      text: `Two PFCs hold normal mode without the ${position.id} one. By itself, a lost PFC stops no surface and has no alert of its own.`,
      outcome: "kept",
    },
  ];
}

function defineBatteryEffects(side: Side): EffectDefinition[] {
  const battery = getBatteryId(side);
  return [
    {
      trigger: {
        operatingIds: [battery],
        notOperatingIds: [getBatteryId(getOppositeSide(side))],
      },
      text: `Cabinet ${side.letter} is on its backup battery, which lasts only a short time.`,
      outcome: "limited",
      severity: "backup",
    },
    {
      trigger: { failedIds: [battery], operatingIds: [getCabinetId(side.id)] },
      text: `Cabinet ${side.letter} still has power, but it would drop out at once without both its PMG and the ${side.id} DC bus.`,
      outcome: "limited",
    },
  ];
}

const cabinetPowerEffects: EffectDefinition[] = [
  {
    trigger: { operatingIds: SIDES.map(getBatteryId) },
    text: "Cabinets L and R are on their backup batteries, which last only a short time.",
    outcome: "limited",
    severity: "backup",
  },
  ...SIDES.flatMap(defineBatteryEffects),
  {
    trigger: {
      all: ["engine.left"],
      supplyPairs: [
        createPair("electrical.dc-bus.left", getCabinetId("left")),
        createPair(CAPTAIN_BUS, getCabinetId("c1")),
      ],
    },
    text: "Cabinets L and C1 lost their PMGs with the left engine, and have changed to 28 Vdc power.",
    outcome: "kept",
    severity: "backup",
  },
  {
    trigger: {
      all: ["engine.right"],
      supplyPairs: [
        createPair("electrical.dc-bus.right", getCabinetId("right")),
      ],
    },
    text: "Cabinet R lost its PMG with the right engine, and has changed to 28 Vdc power.",
    outcome: "kept",
    severity: "backup",
  },
];

const retainedControlEffects: EffectDefinition[] = [
  {
    trigger: {
      allOf: [RAT_PRESSURE_ONLY],
      operatingIds: [NORMAL_MODE, STABILIZER, ...ELECTRIC_SPOILER_IDS],
    },
    text: "The mode stays normal. The stabilizer and spoilers 4, 5, 10 and 11 are electric, and still move.",
    outcome: "kept",
  },
  {
    trigger: {
      ...matchAnyLost(...HYDRAULIC_SYSTEM_IDS, ...ACE_IDS),
      operatingIds: PRIMARY_SURFACE_IDS,
    },
    text: "The ailerons, flaperons, elevators and rudder all still move, since one actuator is enough for each.",
    outcome: "kept",
  },
  {
    trigger: {
      ...matchAnyLost(...ENGINE_IDS, NORMAL_MODE),
      operatingIds: [...PRIMARY_SURFACE_IDS, ...SPOILER_IDS, STABILIZER],
    },
    text: "Every control surface still moves.",
    outcome: "kept",
  },
  {
    trigger: {
      ...matchExactlyOneLost(ENGINE_IDS),
      operatingIds: [NORMAL_MODE, RUDDER],
    },
    text: "Normal mode’s asymmetry compensation counters most of the yaw from the dead engine.",
    outcome: "kept",
    relatedCardIds: ["engines"],
  },
];

export const effects: EffectDefinition[] = [
  ...remainingControlEffects,
  ...modeEffects,
  ...surfaceEffects,
  ...landingEffects,
  ...CABINET_KEYS.map(defineCabinetEffect),
  ...retainedControlEffects,
  ...POSITIONS.flatMap(definePfcEffects),
  ...cabinetPowerEffects,
];
