import { R1 } from "@/systems/electrical/channels";
import { MAIN_AC } from "@/systems/electrical/ids";
import {
  citeManual,
  NOT_CONFIRMED,
  TRAINING_MATERIAL,
} from "@/systems/shared/citations";
import { BOTH_ENGINES_LOST, matchHoldArmed } from "@/systems/shared/conditions";
import type { ComponentDefinition } from "@/systems/shared/defineSystem";
import { LEFT, SIDES, type Side } from "@/systems/shared/sides";
import { requireAny, requireFirst } from "@/systems/shared/sources";
import { ANY_HOLD_ARMED, matchStandbyCooling } from "./conditions";
import { coolingComponents } from "./coolingComponents";
import {
  ALTERNATE_VENTILATION,
  BULK_CARGO_HEAT,
  CABIN_LEAK,
  CABIN_ZONE,
  FLIGHT_DECK_ZONE,
  FORWARD,
  FORWARD_CARGO_HEAT,
  getSideIds,
  MANUAL_PRESSURE_CONTROL,
  NEGATIVE_RELIEF_VALVE,
  OUTFLOW_VALVE_IDS,
  PACK_IDS,
  PASSENGER_OXYGEN,
  POSITIVE_RELIEF_VALVE,
  PRESSURIZATION,
  SECTIONS,
  type Section,
  TRIM_ZONE_NAMES,
  UPPER_RECIRCULATION_FAN,
  VENTILATION_SWITCH,
} from "./ids";
import { INSTRUMENT_POWER, requireSideAcPower } from "./supplies";

const PACK_CITATION = citeManual("2.20.1");
const PRESSURIZATION_CITATION = citeManual("2.30.1");

const ZONE = {
  failable: false,
  sources: [...PACK_IDS, ALTERNATE_VENTILATION],
  sourceLogic: "any",
  statusLabels: { degraded: "On one pack", unavailable: "No fresh air" },
  statusLabelRules: [
    {
      condition: { all: PACK_IDS, operatingIds: [ALTERNATE_VENTILATION] },
      label: "On alternate ventilation",
    },
  ],
  sourceCitation: TRAINING_MATERIAL,
} as const;

const RELIEF_VALVE = {
  kind: "valve",
  failable: false,
  statusLabels: { normal: "Ready" },
  sourceCitation: PRESSURIZATION_CITATION,
} as const;

function defineCompressor(
  side: Side,
  channelNumber: 1 | 2
): ComponentDefinition {
  return {
    id: getSideIds(side)[`compressor${channelNumber}`],
    name: `Cabin air compressor ${side.letter}${channelNumber}`,
    description: `An electric cabin air compressor (CAC) that feeds outside air to the ${side.id} pack, in place of engine bleed air. Either of the pack’s two compressors can run it. All four are switched off if both engines fail.`,
    sources: [`electrical.atru.${side.prefix}${channelNumber}`],
    inhibitCondition: BOTH_ENGINES_LOST,
    sourceCitation: PACK_CITATION,
  };
}

function definePackSide(side: Side): ComponentDefinition[] {
  const { compressor1, compressor2, pack, airCycleMachine, trimAir } =
    getSideIds(side);
  return [
    defineCompressor(side, 1),
    defineCompressor(side, 2),
    {
      id: pack,
      name: `${side.title} pack`,
      description: `An air conditioning unit that cools the air from the two ${side.id} compressors and sends it to the flight deck and cabin. One pack is enough to pressurize the airplane.`,
      sources: [compressor1, compressor2],
      sourceLogic: "any",
      degradationCondition: { failedIds: [airCycleMachine] },
      statusLabels: {
        degraded: "On one compressor",
        unavailable: "No airflow",
      },
      statusLabelRules: [
        { condition: matchStandbyCooling(side), label: "Standby cooling" },
      ],
      sourceCitation: PACK_CITATION,
    },
    {
      id: airCycleMachine,
      name: `${side.title} air cycle machine`,
      description: `The turbine that chills the air inside the ${side.id} pack. Without it the pack runs in standby cooling, which may not cope at low altitude on a warm day.`,
      sources: [pack],
      statusLabels: { unavailable: "No airflow" },
      sourceCitation: TRAINING_MATERIAL,
    },
    {
      id: trimAir,
      name: `${side.title} trim air`,
      description: `The packs cool for whichever zone needs the coldest air. This valve adds hot compressor air to warm the flight deck and cabin zones ${TRIM_ZONE_NAMES[side.id]} to their own settings.`,
      kind: "valve",
      sources: [pack],
      statusLabels: { unavailable: "No airflow" },
      sourceCitation: TRAINING_MATERIAL,
    },
  ];
}

function defineLowerRecirculationFan(side: Side): ComponentDefinition {
  return {
    id: getSideIds(side).lowerRecirculationFan,
    name: `Lower ${side.id} recirculation fan`,
    description:
      "One of two fans that add filtered cabin air to the air from the packs. Both stop when either cargo fire switch is armed.",
    sources: [requireSideAcPower(side)],
    inhibitCondition: ANY_HOLD_ARMED,
    statusLabels: { unavailable: "Stopped" },
    sourceCitation: TRAINING_MATERIAL,
  };
}

function defineOutflowValve({
  title,
  outflowValve,
}: Section): ComponentDefinition {
  return {
    id: outflowValve,
    name: `${title} outflow valve`,
    description:
      "Sets cabin pressure by metering air overboard. The two outflow valves share the flow, and either one alone holds cabin altitude and full ventilation.",
    kind: "valve",
    sources: [INSTRUMENT_POWER],
    statusLabels: { failed: "No automatic control" },
    sourceCitation: PRESSURIZATION_CITATION,
  };
}

const distribution: ComponentDefinition[] = [
  {
    id: UPPER_RECIRCULATION_FAN,
    name: "Upper recirculation fan",
    description:
      "Filters cabin air and returns it to the cabin, which eases the load on the packs.",
    sources: [requireSideAcPower(LEFT)],
    sourceCitation: TRAINING_MATERIAL,
  },
  ...SIDES.map(defineLowerRecirculationFan),
  {
    ...ZONE,
    id: FLIGHT_DECK_ZONE,
    name: "Flight deck air",
    description:
      "The flight deck normally gets only outside air from the packs, with no recirculated air mixed in. Either pack can supply it.",
  },
  {
    ...ZONE,
    id: CABIN_ZONE,
    name: "Passenger cabin air",
    description:
      "The cabin gets a mix of outside air from the packs and filtered air from the recirculation fans. Either pack can supply it.",
  },
  {
    id: VENTILATION_SWITCH,
    name: "Ventilation switch",
    description:
      "The crew sets this switch to ALTN (alternate) after losing both packs, to let fresh air into the unpressurized airplane.",
    role: "action",
    statusLabels: { standby: "At NORM", failed: "At ALTN" },
    actionLabels: {
      set: "Select alternate ventilation",
      clear: "Select normal ventilation",
    },
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    id: ALTERNATE_VENTILATION,
    name: "Alternate ventilation",
    description:
      "Lets outside air flow through the airplane at low altitude without the packs. It gives fresh air but no cabin pressure.",
    kind: "valve",
    failable: false,
    activationCondition: { failedIds: [VENTILATION_SWITCH] },
    takeoverText: "Selected by the crew: gives fresh air, but no pressure",
    statusLabels: { standby: "Closed", backup: "Open" },
    sourceCitation: TRAINING_MATERIAL,
  },
];

const pressurization: ComponentDefinition[] = [
  {
    id: PRESSURIZATION,
    name: "Cabin pressure",
    description:
      "The packs push air in and the outflow valves meter it out, on a schedule built from the flight plan. In cruise the cabin normally stays at or below 6,000 ft.",
    failable: false,
    sources: [
      requireAny(...PACK_IDS),
      requireAny(...OUTFLOW_VALVE_IDS, MANUAL_PRESSURE_CONTROL),
    ],
    inhibitCondition: { failedIds: [CABIN_LEAK] },
    statusLabels: {
      normal: "Holding",
      degraded: "Holding, less margin",
      unavailable: "Not controlled",
    },
    statusLabelRules: [
      { condition: { failedIds: [CABIN_LEAK] }, label: "Pressure lost" },
      { condition: { all: PACK_IDS }, label: "Leaking away" },
      {
        condition: { operatingIds: [MANUAL_PRESSURE_CONTROL] },
        label: "On manual control",
      },
    ],
    sourceCitation: PRESSURIZATION_CITATION,
  },
  ...SECTIONS.map(defineOutflowValve),
  {
    id: MANUAL_PRESSURE_CONTROL,
    name: "Manual pressure control",
    description:
      "When both outflow valves lose automatic control, the crew opens and closes them with switches. Full travel takes about 30 seconds.",
    failable: false,
    sources: [INSTRUMENT_POWER],
    activationCondition: { all: OUTFLOW_VALVE_IDS },
    takeoverText: "The crew moves the outflow valves by switch",
    statusLabels: { backup: "In use" },
    sourceCitation: citeManual("2.30.2"),
  },
  {
    ...RELIEF_VALVE,
    id: POSITIVE_RELIEF_VALVE,
    name: "Positive pressure relief",
    description:
      "Opens if cabin pressure rises too far above the pressure outside. It is mechanical and needs no power.",
  },
  {
    ...RELIEF_VALVE,
    id: NEGATIVE_RELIEF_VALVE,
    name: "Negative pressure relief",
    description:
      "Opens if the pressure outside rises above cabin pressure. It is mechanical and needs no power.",
  },
  {
    id: CABIN_LEAK,
    name: "Decompression",
    description:
      "Air escapes from the fuselage faster than the packs can replace it, and the cabin altitude climbs.",
    role: "event",
    statusLabels: { standby: "No leak", failed: "Leaking" },
    actionLabels: {
      set: "Start a decompression",
      clear: "Stop the decompression",
    },
    sourceCitation: NOT_CONFIRMED,
  },
  {
    id: PASSENGER_OXYGEN,
    name: "Passenger oxygen",
    description:
      "Masks that drop by themselves at high cabin altitude, to supply the passengers during the descent.",
    failable: false,
    activationCondition: { failedIds: [CABIN_LEAK] },
    takeoverText: "Masks dropped at high cabin altitude",
    statusLabels: { standby: "Masks stowed", backup: "Masks dropped" },
    sourceCitation: TRAINING_MATERIAL,
  },
];

const cargoHeat: ComponentDefinition[] = [
  {
    id: FORWARD_CARGO_HEAT,
    name: "Forward cargo heat",
    description:
      "Warms the forward hold with air that has cooled the electronics, helped by an electric heater. It needs one of the forward cooling fans.",
    sources: [R1.bus, requireFirst(FORWARD.primaryFan, FORWARD.backupFan)],
    statusLabels: { degraded: "On backup fan", unavailable: "No heat" },
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    id: BULK_CARGO_HEAT,
    name: "Bulk cargo heat",
    description:
      "A fan and an electric heater that warm the bulk hold at the rear. They stop with alternate ventilation selected or the aft cargo fire switch armed.",
    sources: [MAIN_AC],
    inhibitCondition: {
      anyOf: [{ failedIds: [VENTILATION_SWITCH] }, matchHoldArmed("aft")],
    },
    statusLabels: { unavailable: "No heat" },
    sourceCitation: TRAINING_MATERIAL,
  },
];

export const components: ComponentDefinition[] = [
  ...SIDES.flatMap(definePackSide),
  ...distribution,
  ...pressurization,
  ...coolingComponents,
  ...cargoHeat,
];
