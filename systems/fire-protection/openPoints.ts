import { MAIN_AC } from "@/systems/electrical/ids";
import { APU_FIRE_DETECTED, matchHoldArmed } from "@/systems/shared/conditions";
import type { OpenPointDefinition } from "@/systems/shared/defineSystem";
import { matchAnyFailed } from "@/systems/shared/groupConditions";
import { SIDES, type Side } from "@/systems/shared/sides";
import {
  APU_DETECTION,
  APU_FIRE,
  APU_LOOP_A,
  APU_LOOP_B,
  BOTTLE_NUMBERS,
  CARGO_HOLDS,
  type CargoHold,
  getEngineBottleId,
  getSideIds,
  HIGH_RATE_BOTTLES,
  listDischargeIds,
  WHEEL_WELL_DETECTION,
} from "./ids";

function defineEngineOpenPoints(side: Side): OpenPointDefinition[] {
  const { fire, persistentFire, loopA, loopB, detection } = getSideIds(side);
  return [
    {
      kind: "not-specified",
      componentId: detection,
      condition: {
        allOf: [matchAnyFailed(loopA, loopB)],
        operatingIds: [detection],
      },
      note: `Whether one faulted loop on the ${side.id} engine raises an alert. This card shows no EICAS line for it.`,
    },
    {
      kind: "not-confirmed",
      componentId: fire,
      condition: {
        allOf: [
          matchAnyFailed(fire, persistentFire),
          matchAnyFailed(...listDischargeIds(side)),
        ],
      },
      note: `Whether a given bottle puts the ${side.id} engine fire out. This card assumes that one does, and that a persistent fire takes two.`,
    },
    {
      kind: "not-confirmed",
      componentId: detection,
      condition: {
        anyOf: [loopA, loopB].map((id) => ({ all: [id], notFailedIds: [id] })),
        operatingIds: [MAIN_AC],
      },
      note: `Which bus powers which ${side.id} engine loop. This card puts loop A on an instrument bus and loop B on the ${side.id} 28 Vdc bus.`,
    },
  ];
}

function defineHoldOpenPoints({
  id,
  abbreviation,
  fire,
}: CargoHold): OpenPointDefinition[] {
  return [
    {
      kind: "not-confirmed",
      componentId: fire,
      condition: matchHoldArmed(id),
      note: `Exactly when FIRE CARGO ${abbreviation} clears. This card keeps it until you remove the fire.`,
    },
    {
      kind: "not-confirmed",
      componentId: fire,
      condition: matchHoldArmed(id),
      note: `Whether the automatic discharge also cuts the airflow to the ${id} hold. This card assumes so, and lets the bottles fire even with no engine running.`,
    },
  ];
}

export const openPoints: OpenPointDefinition[] = [
  ...SIDES.flatMap(defineEngineOpenPoints),
  ...BOTTLE_NUMBERS.map(
    (bottleNumber): OpenPointDefinition => ({
      kind: "not-confirmed",
      componentId: getEngineBottleId(bottleNumber),
      condition: { failedIds: [getEngineBottleId(bottleNumber)] },
      note: `Whether EICAS shortens BOTTLE to BTL, as two sources do. This card shows BOTTLE ${bottleNumber} DISCH ENG.`,
    })
  ),
  {
    kind: "not-confirmed",
    componentId: APU_DETECTION,
    condition: {
      allOf: [matchAnyFailed(APU_LOOP_A, APU_LOOP_B)],
      operatingIds: [APU_DETECTION],
    },
    note: "Whether one faulted APU loop raises an alert. This card shows no EICAS line for it.",
  },
  {
    kind: "not-confirmed",
    componentId: APU_FIRE,
    condition: APU_FIRE_DETECTED,
    note: "Exactly when FIRE APU clears. This card keeps it until you remove the fire.",
  },
  ...CARGO_HOLDS.flatMap(defineHoldOpenPoints),
  {
    kind: "not-confirmed",
    componentId: HIGH_RATE_BOTTLES,
    condition: { allOf: CARGO_HOLDS.map(({ id }) => matchHoldArmed(id)) },
    note: "Where the agent goes with a fire in both holds. This card shows both warnings and does not choose a hold.",
  },
  {
    kind: "not-confirmed",
    componentId: WHEEL_WELL_DETECTION,
    condition: {
      all: [WHEEL_WELL_DETECTION],
      notFailedIds: [WHEEL_WELL_DETECTION],
    },
    note: "What powers cargo and wheel well detection. This card shows both lost with the 28 Vdc buses, without DET FIRE lines.",
  },
];
