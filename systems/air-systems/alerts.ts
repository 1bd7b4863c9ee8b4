import { FMC_IDS } from "@/systems/navigation/ids";
import { matchWithMainPower } from "@/systems/shared/conditions";
import type { AlertDefinition } from "@/systems/shared/defineSystem";
import { SIDES, type Side } from "@/systems/shared/sides";
import { matchStandbyCooling, PACK_ALTITUDE_LIMITED } from "./conditions";
import {
  ALTERNATE_VENTILATION,
  BULK_CARGO_HEAT,
  CABIN_LEAK,
  FORWARD_CARGO_HEAT,
  getSideIds,
  OUTFLOW_VALVE_IDS,
  PACK_IDS,
  PASSENGER_OXYGEN,
  SECTIONS,
  type Section,
} from "./ids";

const BOTH_PACKS_ALERT = "PACK L+R";
const BOTH_OUTFLOW_VALVES_ALERT = "CABIN ALTITUDE AUTO";

function defineSideAlerts(side: Side): AlertDefinition[] {
  const { liquidLoop, pack, trimAir } = getSideIds(side);
  return [
    {
      text: `LIQUID COOLING ${side.letter}`,
      level: "caution",
      condition: matchWithMainPower({ all: [liquidLoop] }),
      meaning: `The ${side.id} liquid cooling loop has stopped, so the large motors that it serves may be lost.`,
    },
    {
      text: `PACK ${side.letter}`,
      level: "advisory",
      condition: { all: [pack] },
      suppressedBy: [BOTH_PACKS_ALERT],
      meaning: `The ${side.id} air conditioning pack has stopped.`,
    },
    {
      text: `PACK MODE ${side.letter}`,
      level: "advisory",
      condition: matchStandbyCooling(side),
      meaning: `The ${side.id} pack is in standby cooling and cools less than usual.`,
    },
    {
      text: `TRIM AIR ${side.letter}`,
      level: "advisory",
      condition: { failedIds: [trimAir], operatingIds: [pack] },
      meaning: `The ${side.id} supply of hot air that fine-tunes zone temperatures is shut off.`,
    },
  ];
}

function defineSectionAlerts({
  id,
  abbreviation,
  outflowValve,
  overrideValve,
  equipmentCooling,
}: Section): AlertDefinition[] {
  return [
    {
      text: `OUTFLOW VALVE ${abbreviation}`,
      level: "advisory",
      condition: { all: [outflowValve] },
      suppressedBy: [BOTH_OUTFLOW_VALVES_ALERT],
      meaning: `The ${id} outflow valve has lost automatic control.`,
    },
    {
      text: `EQUIP CLG OVRD ${abbreviation}`,
      level: "advisory",
      condition: matchWithMainPower({ operatingIds: [overrideValve] }),
      meaning: `The ${id} equipment cooling is in override: its fans are off and it relies on cabin pressure.`,
    },
    {
      text: `EQUIP COOLING ${abbreviation}`,
      level: "advisory",
      condition: { all: [equipmentCooling] },
      meaning: `No cooling air reaches the ${id} electronics.`,
    },
  ];
}

export const alerts: AlertDefinition[] = [
  {
    text: "CABIN ALTITUDE",
    level: "warning",
    aural: "siren",
    condition: { failedIds: [CABIN_LEAK] },
    meaning: "The cabin altitude is too high to breathe safely without oxygen.",
  },
  {
    text: BOTH_OUTFLOW_VALVES_ALERT,
    level: "caution",
    condition: { all: OUTFLOW_VALVE_IDS },
    meaning:
      "Cabin pressure is no longer controlled automatically by either outflow valve.",
  },
  {
    text: BOTH_PACKS_ALERT,
    level: "caution",
    condition: { all: PACK_IDS },
    meaning:
      "Both air conditioning packs have stopped, so nothing pressurizes the cabin.",
  },
  {
    text: "PACK ALTITUDE LIMIT",
    level: "caution",
    condition: PACK_ALTITUDE_LIMITED,
    suppressedBy: [BOTH_PACKS_ALERT],
    meaning:
      "The compressors that are left cannot hold cabin pressure at high altitude.",
  },
  ...SIDES.flatMap(defineSideAlerts),
  ...SECTIONS.flatMap(defineSectionAlerts),
  {
    text: "VENTILATION ALTN",
    level: "advisory",
    condition: { operatingIds: [ALTERNATE_VENTILATION] },
    meaning:
      "Alternate ventilation is selected, for fresh air without the packs.",
  },
  {
    text: "CARGO HEAT FWD",
    level: "advisory",
    condition: { failedIds: [FORWARD_CARGO_HEAT] },
    meaning: "The heating of the forward cargo hold has failed.",
  },
  {
    text: "CARGO HEAT BULK",
    level: "advisory",
    condition: { failedIds: [BULK_CARGO_HEAT] },
    meaning: "The heating of the bulk cargo hold has failed.",
  },
  {
    text: "PASS OXYGEN ON",
    level: "advisory",
    condition: { operatingIds: [PASSENGER_OXYGEN] },
    meaning: "The passenger oxygen masks have dropped.",
  },
  {
    text: "LANDING ALTITUDE",
    level: "advisory",
    condition: { all: FMC_IDS },
    meaning:
      "No flight management computer gives the pressurization system the landing airport’s altitude.",
  },
];
