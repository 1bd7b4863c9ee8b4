import { VOTED_AIRSPEED } from "@/systems/navigation/ids";
import { matchEngineSecured } from "@/systems/shared/conditions";
import type { AlertDefinition } from "@/systems/shared/defineSystem";
import { matchAnyFailed } from "@/systems/shared/groupConditions";
import { SIDES, type Side } from "@/systems/shared/sides";
import type { ComponentId, Condition } from "@/types/condition";
import { matchEngineFailure } from "./conditions";
import { getSideIds } from "./ids";

const BOTH_SHUT_DOWN_TEXT = "ENG SHUTDOWN";
const BOTH_FUEL_FILTERS_TEXT = "ENG FUEL FILTER L+R";

/** A stopped engine reports no faults of its own parts. */
function matchRunningFault(side: Side, faultId: ComponentId): Condition {
  return { failedIds: [faultId], operatingIds: [getSideIds(side).engine] };
}

function defineCautions(side: Side): AlertDefinition[] {
  const { oilPump, surge } = getSideIds(side);
  return [
    {
      text: `ENG FAIL ${side.letter}`,
      level: "caution",
      condition: matchEngineFailure(side),
      meaning: `The ${side.id} engine has dropped below idle without being shut down.`,
    },
    {
      text: `ENG SHUTDOWN ${side.letter}`,
      level: "caution",
      aural: null,
      condition: matchEngineSecured(side),
      suppressedBy: [BOTH_SHUT_DOWN_TEXT],
      meaning: `The crew has shut the ${side.id} engine down with its fuel control switch or fire switch.`,
    },
    {
      text: `ENG OIL PRESS ${side.letter}`,
      level: "caution",
      condition: matchRunningFault(side, oilPump),
      meaning: `The ${side.id} engine’s oil pressure is low.`,
    },
    {
      text: `ENG SURGE ${side.letter}`,
      level: "caution",
      condition: matchRunningFault(side, surge),
      meaning: `The ${side.id} engine is surging or has stalled.`,
    },
  ];
}

function defineAdvisories(side: Side): AlertDefinition[] {
  const ids = getSideIds(side);
  return [
    {
      text: `ENG FUEL FILTER ${side.letter}`,
      level: "advisory",
      condition: matchRunningFault(side, ids.fuelFilter),
      suppressedBy: [BOTH_FUEL_FILTERS_TEXT],
      meaning: `The ${side.id} engine’s fuel filter is clogged, so fuel can bypass it.`,
    },
    {
      text: `ENG FUEL VALVE ${side.letter}`,
      level: "advisory",
      condition: {
        allOf: [matchAnyFailed(ids.fuelValve, ids.sparValve)],
        not: matchEngineSecured(side),
      },
      meaning: `The ${side.id} engine’s fuel valve or spar valve is not in its commanded position.`,
    },
    {
      text: `ENG EEC MODE ${side.letter}`,
      level: "advisory",
      condition: matchRunningFault(side, ids.eecAlternate),
      meaning: `The ${side.id} electronic engine control is in alternate mode.`,
    },
    {
      text: `ENG OIL FILTER ${side.letter}`,
      level: "advisory",
      condition: matchRunningFault(side, ids.oilFilter),
      meaning: `The ${side.id} engine’s oil filter is clogged, so oil bypasses it.`,
    },
    {
      text: `ENG OIL TEMP ${side.letter}`,
      level: "advisory",
      condition: matchRunningFault(side, ids.oilCooler),
      meaning: `The ${side.id} engine’s oil is too hot.`,
    },
    {
      text: `ENG REV LIMITED ${side.letter}`,
      level: "advisory",
      condition: matchRunningFault(side, ids.reverser),
      meaning: `The ${side.id} engine will give limited or no reverse thrust on landing.`,
    },
    {
      text: `ENG STARTERS ${side.letter}`,
      level: "advisory",
      condition: { failedIds: [ids.starter] },
      meaning: `Neither starter can turn the ${side.id} engine.`,
    },
  ];
}

export const alerts: AlertDefinition[] = [
  {
    text: BOTH_SHUT_DOWN_TEXT,
    level: "caution",
    aural: null,
    condition: { allOf: SIDES.map(matchEngineSecured) },
    meaning: "The crew has shut both engines down.",
  },
  ...SIDES.flatMap(defineCautions),
  {
    text: BOTH_FUEL_FILTERS_TEXT,
    level: "caution",
    condition: { failedIds: SIDES.map((side) => getSideIds(side).fuelFilter) },
    meaning:
      "Both engines’ fuel filters are clogged, which points to contaminated fuel.",
  },
  ...SIDES.flatMap(defineAdvisories),
  {
    text: "THRUST ASYM PROT",
    level: "advisory",
    condition: { all: [VOTED_AIRSPEED] },
    meaning:
      "Thrust asymmetry protection, which trims the good engine at low speed after an engine failure, is lost.",
  },
];
