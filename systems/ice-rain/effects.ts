import { MAIN_AC } from "@/systems/electrical/ids";
import {
  BACKUP_AIRSPEED,
  getPitotId,
  VOTED_AIRSPEED,
} from "@/systems/navigation/ids";
import {
  BOTH_ENGINES_LOST,
  HYDRAULIC_SYSTEM_IDS,
  matchWithMainPower,
} from "@/systems/shared/conditions";
import type { EffectDefinition } from "@/systems/shared/defineSystem";
import {
  matchAnyLost,
  matchAnyOperating,
  matchOnlyLost,
  matchOnlyOperating,
} from "@/systems/shared/groupConditions";
import {
  CENTER,
  getOppositeSide,
  POSITIONS,
  type Position,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import { FLAP_DRIVE } from "@/systems/slats-flaps/ids";
import { WING_HEAT_UNPOWERED } from "./conditions";
import {
  DETECTOR_IDS,
  ENGINE_INLET_IDS,
  getPitotHeatId,
  getSideIds,
  ICE_DETECTION,
  PACK_INLET_IDS,
  PITOT_HEAT_IDS,
  TAT_HEAT,
  WING_AUTO_CONTROL,
  WING_BUS_IDS,
  WING_MAT_IDS,
  WIPER_IDS,
} from "./ids";

const CENTER_PITOT_HEAT = getPitotHeatId(CENTER);

const totalLossEffects: EffectDefinition[] = [
  {
    trigger: { all: PITOT_HEAT_IDS, operatingIds: [VOTED_AIRSPEED] },
    text: "No pitot probe is heated. If they ice up, airspeed becomes invalid: NAV AIRSPEED DATA, simpler control laws, and no autopilot or autothrottle.",
    outcome: "lost",
    relatedCardIds: ["navigation"],
  },
  {
    trigger: { all: [MAIN_AC] },
    text: "Without main power, the wings, pack inlets and windows are unheated, and the ice detectors and wipers stop.",
    outcome: "lost",
  },
  {
    trigger: BOTH_ENGINES_LOST,
    text: "With both engines stopped, there is no hot air for their inlets and cores.",
    outcome: "lost",
  },
  {
    trigger: { all: ENGINE_INLET_IDS, not: BOTH_ENGINES_LOST },
    text: "Neither engine inlet is heated, so icing must be avoided.",
    outcome: "lost",
  },
  {
    trigger: { all: [MAIN_AC], operatingIds: [CENTER_PITOT_HEAT] },
    text: "The RAT heats one probe only: the center pitot. The battery alone would not.",
    outcome: "kept",
    severity: "backup",
  },
];

function defineEngineEffects(side: Side): EffectDefinition[] {
  const { engine, engineInlet, ductLeak, coreAntiIce } = getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  const oppositeInlet = getSideIds(oppositeSide).engineInlet;

  return [
    {
      trigger: { all: [engineInlet], operatingIds: [engine, oppositeInlet] },
      text: `Ice can build on the ${side.id} engine’s inlet, so icing should be avoided. The ${oppositeSide.id} engine heats only its own.`,
      outcome: "lost",
    },
    {
      trigger: { failedIds: [ductLeak], operatingIds: [engine] },
      text: `The ${side.id} anti-ice valve has closed by itself to stop the leak. ANTI-ICE LOSS ENG ${side.letter} may follow.`,
      outcome: "limited",
    },

    {
      trigger: {
        all: [engine],
        operatingIds: [oppositeInlet],
      },
      text: `The stopped ${side.id} engine has no hot air for its inlet and core. The ${oppositeSide.id} engine still heats its own inlet.`,
      outcome: "lost",
    },
    {
      trigger: { all: [coreAntiIce], operatingIds: [engine] },
      text: `Nothing keeps ice out of the ${side.id} engine’s core. Inlet heat is separate and does not replace it.`,
      outcome: "lost",
    },
  ];
}

const wingEffects: EffectDefinition[] = [
  {
    trigger: { all: WING_MAT_IDS },
    text: "Neither wing is heated. That alone does not prevent safe flight and landing in icing.",
    outcome: "lost",
  },
  {
    trigger: WING_HEAT_UNPOWERED,
    text: "Wing heat needs both bus L2 and bus R2. Only the APU’s generators can stand in for them.",
    outcome: "limited",
  },
  {
    trigger: { all: WING_MAT_IDS, operatingIds: ENGINE_INLET_IDS },
    text: "Both engine inlets are still heated, each by its own engine’s air.",
    outcome: "kept",
  },
  {
    trigger: {
      allOf: [matchAnyLost(...WING_BUS_IDS)],
      operatingIds: WING_MAT_IDS,
    },
    text: "The APU powers wing heat in place of a dead main bus.",
    outcome: "kept",
    severity: "backup",
  },
  {
    trigger: {
      allOf: [matchAnyLost(...ENGINE_INLET_IDS)],
      operatingIds: WING_MAT_IDS,
    },
    text: "Both wings are still heated, since their mats are electric. That heat may be shed when electrical load is high.",
    outcome: "kept",
  },
];

function definePitotEffects(position: Position): EffectDefinition[] {
  const pitotHeat = getPitotHeatId(position);
  const otherProbeIds = POSITIONS.filter((other) => other !== position).map(
    getPitotId
  );
  const standbyRisk =
    position === CENTER ? ", which would affect standby airspeed" : "";
  return [
    {
      trigger: matchOnlyOperating(PITOT_HEAT_IDS, pitotHeat),
      text: `Two pitot probes are unheated and may ice up. Only the ${position.id} one is protected.`,
      outcome: "lost",
    },
    {
      trigger: matchOnlyLost(PITOT_HEAT_IDS, pitotHeat),
      text: `The ${position.id} pitot probe is unheated and may ice up${standbyRisk}.`,
      outcome: "lost",
    },
    {
      trigger: {
        allOf: [matchOnlyLost(PITOT_HEAT_IDS, pitotHeat)],
        operatingIds: [VOTED_AIRSPEED, ...otherProbeIds],
      },
      text: `If the ${position.id} pitot ices up, the other two still give a voted airspeed.`,
      outcome: "kept",
    },
  ];
}

const probeEffects: EffectDefinition[] = [
  {
    trigger: {
      all: PITOT_HEAT_IDS,
      none: [BACKUP_AIRSPEED],
      operatingIds: [FLAP_DRIVE.id],
    },
    text: "With the pitots iced, AOA SPD from the heated vanes would stand in for airspeed, for a flaps 20 landing.",
    outcome: "kept",
  },
  ...POSITIONS.flatMap(definePitotEffects),
  {
    trigger: { all: [TAT_HEAT] },
    text: "The only total air temperature probe is unheated. No alert shows it.",
    outcome: "lost",
  },
];

const detectionEffects: EffectDefinition[] = [
  {
    trigger: { all: DETECTOR_IDS },
    text: "With both ice detectors out, AUTO starts nothing. Engine and wing anti-ice can run only when selected ON.",
    outcome: "limited",
    severity: "mode",
  },
  {
    trigger: {
      all: [VOTED_AIRSPEED],
      allOf: [matchAnyOperating(...DETECTOR_IDS)],
    },
    text: "Ice detection needs air data, so AUTO starts nothing. Engine and wing anti-ice can run only when selected ON.",
    outcome: "limited",
    severity: "mode",
  },
  {
    trigger: {
      all: [WING_AUTO_CONTROL],
      operatingIds: [ICE_DETECTION, ...WING_MAT_IDS],
    },
    text: "Ice is still detected, but the wings are heated only with the WING selector turned to ON.",
    outcome: "limited",
    severity: "mode",
  },
  {
    trigger: {
      allOf: [matchAnyLost(...DETECTOR_IDS)],
      operatingIds: [ICE_DETECTION],
    },
    text: "One ice detector is enough for automatic detection. Losing it too would leave the switching to the crew.",
    outcome: "kept",
  },
];

function defineWindowEffects(side: Side): EffectDefinition[] {
  const { forwardWindowHeat, backupWindowHeat, sideWindowHeat } =
    getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  return [
    {
      trigger: { all: [forwardWindowHeat, backupWindowHeat] },
      text: `The ${side.id} windshield has neither primary nor backup heat: ice can form outside and fog inside.`,
      outcome: "lost",
    },
    {
      trigger: { operatingIds: [backupWindowHeat] },
      text: `The ${side.id} windshield’s backup heat has come on by itself. It clears fog inside, but ice can form outside.`,
      outcome: "limited",
      severity: "backup",
    },
    {
      trigger: {
        all: [forwardWindowHeat],
        operatingIds: [getSideIds(oppositeSide).forwardWindowHeat],
        none: [getSideIds(oppositeSide).backupWindowHeat],
      },
      text: `The ${oppositeSide.id} windshield stays clear of both ice and fog.`,
      outcome: "kept",
    },
    {
      trigger: { all: [backupWindowHeat], operatingIds: [forwardWindowHeat] },
      text: `The ${side.id} windshield stays clear on its primary heat, but has no anti-fog backup.`,
      outcome: "limited",
    },
    {
      trigger: { all: [sideWindowHeat] },
      text: `The ${side.id} side window can fog up. Its heat is for fog only, so no ice protection is lost there.`,
      outcome: "lost",
    },
  ];
}

function definePackInletEffect(side: Side): EffectDefinition {
  return {
    trigger: {
      all: [getSideIds(side).packInlet],
      not: { all: PACK_INLET_IDS },
    },
    text: `Ice can form on the lip of the ${side.id} pack inlet. The lost heat does not stop the pack.`,
    outcome: "limited",
  };
}

function defineWiperEffect(side: Side): EffectDefinition {
  return {
    trigger: { all: [getSideIds(side).wiper], not: { all: WIPER_IDS } },
    text: `The ${side.id} windshield has no wiper or washer. The ${getOppositeSide(side).id} wiper is independent and still works.`,
    outcome: "limited",
  };
}

/** Without main power, `totalLossEffects` replace all of these. */
const mainPowerEffects: EffectDefinition[] = [
  ...wingEffects,
  ...probeEffects,
  ...detectionEffects,
  ...SIDES.flatMap(defineWindowEffects),
  {
    trigger: { all: PACK_INLET_IDS },
    text: "Neither pack inlet is heated, and the crew has no switch for that heat. Its loss does not stop the packs.",
    outcome: "lost",
  },
  ...SIDES.map(definePackInletEffect),
  {
    trigger: { all: WIPER_IDS },
    text: "Neither windshield can be wiped or washed.",
    outcome: "lost",
  },
  ...SIDES.map(defineWiperEffect),
  {
    trigger: { all: HYDRAULIC_SYSTEM_IDS },
    text: "No heater or wiper uses hydraulics, so losing all three systems takes no ice or rain protection with it.",
    outcome: "kept",
  },
];

export const effects: EffectDefinition[] = [
  ...totalLossEffects,
  ...SIDES.flatMap(defineEngineEffects),
  ...mainPowerEffects.map((effect) => ({
    ...effect,
    trigger: matchWithMainPower(effect.trigger),
  })),
];
