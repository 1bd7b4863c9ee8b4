import { HYDRAULIC_SYSTEM_IDS } from "@/systems/shared/conditions";
import type { EffectDefinition } from "@/systems/shared/defineSystem";
import {
  matchAnyFailed,
  matchAnyOperating,
  matchOnlyLost,
} from "@/systems/shared/groupConditions";
import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import { formatList } from "@/systems/shared/text";
import type { ComponentId, Condition } from "@/types/condition";
import {
  BACKUP_WIRED_SPOILER_IDS,
  ELECTRIC_SOURCE_IDS,
  ELECTRIC_SPOILER_IDS,
  HYDRAULIC_SOURCE_IDS,
  HYDRAULIC_SOURCES,
  listSpoilerNumbers,
  PRIMARY_SURFACE_IDS,
  SPOILER_IDS,
  STABILIZER_CHANNELS,
} from "./allocation";
import {
  ALL_SURFACES_LOST,
  PITCH_CONTROL_LOST,
  PRIMARY_SURFACES_LOST,
  RAT_PRESSURE_ONLY,
  ROLL_CONTROL_LOST,
} from "./conditions";
import {
  BACKUP_WIRING,
  CABINET_KEYS,
  CABINET_LABELS,
  ELEVATOR_IDS,
  getAceId,
  getSpoilerId,
  getSurfaceId,
  LEFT_AILERON,
  LEFT_FLAPERON,
  NORMAL_MODE,
  type PairedSurfaceType,
  RIGHT_AILERON,
  RIGHT_FLAPERON,
  RUDDER,
  STABILIZER,
  STABILIZER_CHANNEL_IDS,
  STABILIZER_CUTOUT,
} from "./ids";

const ALL_RAT_SURFACES_OPERATING: Condition = {
  allOf: [RAT_PRESSURE_ONLY, matchOnlyLost(PRIMARY_SURFACE_IDS, LEFT_FLAPERON)],
  operatingIds: [1, 7, 8, 14].map(getSpoilerId),
};

/** While this holds, `remainingControlEffects` replace the sentences about each spoiler pair. */
const MOST_SPOILERS_LOST: Condition = {
  anyOf: [{ all: HYDRAULIC_SYSTEM_IDS }, { operatingIds: [BACKUP_WIRING] }],
};

export const remainingControlEffects: EffectDefinition[] = [
  {
    trigger: ALL_SURFACES_LOST,
    text: "No hydraulic or electric surface moves. The wheel, column, pedals and trim switches have no effect.",
    outcome: "lost",
  },
  {
    trigger: { ...PRIMARY_SURFACES_LOST, not: ALL_SURFACES_LOST },
    text: "No elevator, rudder, aileron or flaperon moves.",
    outcome: "lost",
  },
  {
    trigger: { ...PITCH_CONTROL_LOST, not: ALL_SURFACES_LOST },
    text: "With both elevators and the stabilizer lost, no surface controls pitch.",
    outcome: "lost",
  },
  {
    trigger: { ...ROLL_CONTROL_LOST, not: ALL_SURFACES_LOST },
    text: "The wheel has no surface left to roll the airplane with.",
    outcome: "lost",
  },
  {
    trigger: {
      all: ELEVATOR_IDS,
      operatingIds: [STABILIZER],
      notOperatingIds: [BACKUP_WIRING],
    },
    text: "Pitch comes from the electric stabilizer alone, flown with the primary or alternate trim switches.",
    outcome: "limited",
    severity: "backup",
  },
  {
    trigger: { operatingIds: [BACKUP_WIRING, STABILIZER] },
    text: "Pitch comes from the stabilizer alone, and only the alternate trim switches reach it.",
    outcome: "limited",
    severity: "backup",
  },
  {
    trigger: { all: HYDRAULIC_SOURCE_IDS, operatingIds: ELECTRIC_SPOILER_IDS },
    text: "The wheel still rolls the airplane, through electric spoilers 4, 5, 10 and 11. The other ten panels have stopped.",
    outcome: "limited",
    severity: "backup",
  },
  {
    trigger: {
      all: HYDRAULIC_SOURCE_IDS,
      notOperatingIds: [BACKUP_WIRING],
      allOf: [matchAnyOperating(...ELECTRIC_SPOILER_IDS)],
      not: { operatingIds: ELECTRIC_SPOILER_IDS },
    },
    text: "Only some of the four electric spoilers still answer the wheel, so very little roll control is left.",
    outcome: "limited",
  },
  {
    trigger: { operatingIds: [BACKUP_WIRING, ...BACKUP_WIRED_SPOILER_IDS] },
    text: "The wheel still rolls the airplane, through backup wiring to spoilers 4 and 11.",
    outcome: "limited",
    severity: "backup",
  },
  {
    trigger: ALL_RAT_SURFACES_OPERATING,
    text: "RAT pressure moves both elevators, both ailerons, the rudder, the right flaperon and spoilers 1, 7, 8 and 14. The other hydraulic surfaces have stopped.",
    outcome: "limited",
    severity: "backup",
  },
  {
    trigger: {
      ...RAT_PRESSURE_ONLY,
      not: { anyOf: [ALL_RAT_SURFACES_OPERATING, PRIMARY_SURFACES_LOST] },
    },
    text: "On RAT pressure, a hydraulic surface moves only if it has a working center actuator.",
    outcome: "limited",
    severity: "backup",
  },
];

function matchOneSideLost(type: PairedSurfaceType, side: Side): Condition {
  return {
    all: [getSurfaceId(type, side)],
    operatingIds: [getSurfaceId(type, getOppositeSide(side))],
  };
}

function definePairedSurfaceEffects(side: Side): EffectDefinition[] {
  const oppositeSide = getOppositeSide(side);
  return [
    {
      trigger: matchOneSideLost("elevator", side),
      text: `The ${side.id} elevator has stopped. The ${oppositeSide.id} one still answers the column, with less pitch authority.`,
      outcome: "limited",
    },
    {
      trigger: {
        ...matchOneSideLost("flaperon", side),
        not: ALL_RAT_SURFACES_OPERATING,
      },
      text: `The ${side.id} flaperon no longer helps with roll or droops with the flaps. The ${oppositeSide.id} one still moves.`,
      outcome: "limited",
    },
    {
      trigger: matchOneSideLost("aileron", side),
      text: `Only the ${oppositeSide.id} aileron moves. That shows at low speed, since the ailerons are locked out in cruise.`,
      outcome: "limited",
    },
  ];
}

const primarySurfaceEffects: EffectDefinition[] = [
  {
    trigger: { all: [RUDDER], not: PRIMARY_SURFACES_LOST },
    text: "Without the rudder there is no yaw damping, and the pedals cannot counter a crosswind or uneven thrust.",
    outcome: "lost",
  },
  {
    trigger: {
      all: [LEFT_FLAPERON, RIGHT_FLAPERON],
      not: PRIMARY_SURFACES_LOST,
    },
    text: "Neither flaperon moves, which costs roll control at every speed.",
    outcome: "lost",
  },
  {
    trigger: { all: [LEFT_AILERON, RIGHT_AILERON], not: PRIMARY_SURFACES_LOST },
    text: "Neither aileron moves, which costs roll control at low speed.",
    outcome: "lost",
  },
  ...SIDES.flatMap(definePairedSurfaceEffects),
];

const stabilizerEffects: EffectDefinition[] = [
  {
    trigger: { all: ELECTRIC_SOURCE_IDS, not: ALL_SURFACES_LOST },
    text: "Without buses L2 and R2, the stabilizer and electric spoilers 4, 5, 10 and 11 are unpowered.",
    outcome: "lost",
  },
  {
    trigger: {
      failedIds: [STABILIZER],
      notFailedIds: [STABILIZER_CUTOUT],
      not: { all: STABILIZER_CHANNEL_IDS },
    },
    text: "The stabilizer is stuck or running away. The cutout switches stop a runaway by shutting off both trim channels.",
    outcome: "lost",
  },
  {
    trigger: { failedIds: [STABILIZER_CUTOUT] },
    text: "With both switches at CUTOUT, neither the primary nor the alternate trim switches move the stabilizer.",
    outcome: "lost",
  },
  {
    trigger: { all: STABILIZER_CHANNEL_IDS, not: { all: ELECTRIC_SOURCE_IDS } },
    text: "Both trim channels are out, so the stabilizer stays where it is.",
    outcome: "lost",
  },
  {
    trigger: {
      all: [STABILIZER],
      operatingIds: [NORMAL_MODE],
      allOf: [matchAnyOperating(...ELEVATOR_IDS)],
    },
    text: "The flight controls stay in normal mode, and trim by elevator in place of the stabilizer.",
    outcome: "kept",
    severity: "backup",
  },
  {
    trigger: {
      all: [STABILIZER, NORMAL_MODE],
      allOf: [matchAnyOperating(...ELEVATOR_IDS)],
    },
    text: "Outside normal mode, trim works only through the stabilizer, so no pitch trim is left.",
    outcome: "lost",
  },
  ...STABILIZER_CHANNELS.map(
    ({ id, label }): EffectDefinition => ({
      trigger: { all: [id], operatingIds: [STABILIZER] },
      text: `Trim channel ${label} is out. The stabilizer still trims on its other motor.`,
      outcome: "kept",
      severity: "backup",
    })
  ),
];

interface SpoilerSupply {
  id: ComponentId;
  name: string;
  panelNumbers: number[];
}

const SPOILER_SUPPLIES: SpoilerSupply[] = [
  ...HYDRAULIC_SOURCES,
  ...STABILIZER_CHANNELS.map(({ power }) => power),
  ...CABINET_KEYS.map((cabinetKey) => ({
    id: getAceId(cabinetKey),
    name: `ACE ${CABINET_LABELS[cabinetKey]}`,
  })),
].map(({ id, name }) => ({
  id,
  name,
  panelNumbers: listSpoilerNumbers(
    ({ power, aceKey }) => power.id === id || getAceId(aceKey) === id
  ),
}));

/** Suppressed while the sentence of an earlier supply names all of `panelNumbers`. */
function defineSpoilerSupplyEffect(
  { id, name, panelNumbers }: SpoilerSupply,
  index: number
): EffectDefinition {
  const coveringIds = SPOILER_SUPPLIES.slice(0, index)
    .filter((supply) =>
      panelNumbers.every((panelNumber) =>
        supply.panelNumbers.includes(panelNumber)
      )
    )
    .map((supply) => supply.id);
  const supersedingConditions = ELECTRIC_SOURCE_IDS.includes(id)
    ? [MOST_SPOILERS_LOST, { all: ELECTRIC_SOURCE_IDS }]
    : [MOST_SPOILERS_LOST];
  return {
    trigger: {
      all: [id],
      none: coveringIds,
      not: { anyOf: supersedingConditions },
    },
    text: `Without ${name}, spoilers ${formatList(panelNumbers)} no longer rise for roll or as a speedbrake.`,
    outcome: "lost",
  };
}

const spoilerEffects: EffectDefinition[] = [
  {
    trigger: { all: SPOILER_IDS, not: ALL_SURFACES_LOST },
    text: "No spoiler rises, so there is no speedbrake in flight or after touchdown.",
    outcome: "lost",
  },
  ...SPOILER_SUPPLIES.map(defineSpoilerSupplyEffect),
  {
    trigger: {
      allOf: [
        matchAnyFailed(...SPOILER_IDS),
        matchAnyOperating(...SPOILER_IDS),
      ],
      not: MOST_SPOILERS_LOST,
    },
    text: "A spoiler has only one actuator, so nothing takes over a failed panel. Each one lost costs some roll rate and speedbrake drag.",
    outcome: "limited",
  },
];

export const surfaceEffects: EffectDefinition[] = [
  ...primarySurfaceEffects,
  ...stabilizerEffects,
  ...spoilerEffects,
];
