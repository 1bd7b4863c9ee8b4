import { MAIN_AC } from "@/systems/electrical/ids";
import { citeManual, TRAINING_MATERIAL } from "@/systems/shared/citations";
import {
  matchEngineSecured,
  matchFireSwitchPulled,
} from "@/systems/shared/conditions";
import type { ComponentDefinition } from "@/systems/shared/defineSystem";
import { SIDES, type Side } from "@/systems/shared/sides";
import { defineControlComponents } from "./controlComponents";
import { getSideIds } from "./ids";

const FUEL_CITATION = citeManual("7.20.16");

const FILTER = {
  statusLabels: { normal: "Clear", failed: "Clogged" },
  actionLabels: { set: "Clog the filter", clear: "Clear the filter" },
  sourceCitation: TRAINING_MATERIAL,
} as const;

function defineCoreComponents(side: Side): ComponentDefinition[] {
  const ids = getSideIds(side);
  return [
    {
      id: ids.engine,
      name: `${side.title} engine`,
      description: `A GEnx-1B turbofan. Besides giving thrust, it turns two generators and the ${side.id} hydraulic system’s main pump. It supplies no air to the cabin.`,
      kind: "engine",
      sources: [
        ids.eec,
        ids.fuelValve,
        ids.fuelMeteringUnit,
        ids.sparValve,
        { notFailed: ids.fuelPump },
      ],
      statusLabels: { normal: "Running", unavailable: "Stopped" },
      statusLabelRules: [
        { condition: matchEngineSecured(side), label: "Shut down" },
      ],
      sourceCitation: FUEL_CITATION,
    },
    {
      id: ids.gearbox,
      name: `${side.title} engine gearbox`,
      description:
        "The engine’s high pressure shaft, N2, drives its accessories through this gearbox: two generators, the hydraulic pump and the alternator for the engine control.",
      failable: false,
      sources: [ids.engine],
      statusLabels: { normal: "Turning", unavailable: "Not driven" },
      sourceCitation: TRAINING_MATERIAL,
    },
    {
      id: ids.reverser,
      name: `${side.title} thrust reverser`,
      description: `Turns the fan air forward to slow the airplane, on the ground only. It needs its engine, the ${side.id} hydraulic system and main electrical power.`,
      sources: [ids.engine, `hydraulic.system.${side.id}`, MAIN_AC],
      inhibitCondition: matchFireSwitchPulled(side),
      statusLabels: { normal: "Available", unavailable: "Not available" },
      sourceCitation: citeManual("7.20.20"),
    },
    {
      id: ids.surge,
      name: `${side.title} engine surge`,
      description:
        "The airflow through the compressor breaks down, often with loud bangs. Nothing shuts the engine down automatically: the crew reduces thrust.",
      role: "event",
      statusLabels: { standby: "No surge", failed: "Surging" },
      statusLabelRules: [
        {
          condition: { failedIds: [ids.surge], all: [ids.engine] },
          label: "Engine stopped",
        },
      ],
      actionLabels: { set: "Start a surge", clear: "Clear the surge" },
      sourceCitation: TRAINING_MATERIAL,
    },
  ];
}

function defineFuelComponents(side: Side): ComponentDefinition[] {
  const ids = getSideIds(side);
  return [
    {
      id: ids.fuelControl,
      name: `${side.title} fuel control switch`,
      description: `The normal way to shut the ${side.id} engine down. CUTOFF closes the spar valve and the engine fuel valve, turns the igniters off and unlocks the fire switch.`,
      role: "action",
      statusLabels: { standby: "RUN", failed: "CUTOFF" },
      actionLabels: { set: "Move to CUTOFF", clear: "Move to RUN" },
      sourceCitation: FUEL_CITATION,
    },
    {
      id: ids.fuelPump,
      name: `${side.title} engine fuel pump`,
      description:
        "A two-stage pump that the engine turns itself and cannot run without. If the tank pumps stop, it draws fuel from its own main tank by suction.",
      kind: "pump",
      sources: [ids.engine],
      statusLabels: { unavailable: "Not pumping" },
      sourceCitation: FUEL_CITATION,
    },
    {
      ...FILTER,
      id: ids.fuelFilter,
      name: `${side.title} engine fuel filter`,
      description:
        "Cleans the fuel before it is metered. If it clogs, a bypass opens and the engine runs on unfiltered fuel.",
    },
    {
      id: ids.fuelMeteringUnit,
      name: `${side.title} fuel metering unit`,
      description: `Sets the fuel flow that the ${side.id} engine’s electronic control asks for. Here a failure means no flow, so the engine stops.`,
      kind: "valve",
      sourceCitation: FUEL_CITATION,
    },
    {
      id: ids.fuelValve,
      name: `${side.title} engine fuel valve`,
      description:
        "The second fuel shutoff, on the engine itself, after the spar valve in the wing. The fuel control switch or the fire switch closes both.",
      kind: "valve",
      inhibitCondition: matchEngineSecured(side),
      statusLabels: {
        normal: "Open",
        unavailable: "Closed",
        failed: "Stuck closed",
      },
      sourceCitation: FUEL_CITATION,
    },
  ];
}

function defineOilComponents(side: Side): ComponentDefinition[] {
  const { engine, oilPump, oilFilter, oilCooler } = getSideIds(side);
  return [
    {
      id: oilPump,
      name: `${side.title} engine oil pump`,
      description:
        "Sends oil to the bearings and the gearbox. With low oil pressure the engine keeps running until the crew shuts it down.",
      kind: "pump",
      sources: [engine],
      statusLabels: { unavailable: "Not pumping", failed: "Low pressure" },
      sourceCitation: TRAINING_MATERIAL,
    },
    {
      ...FILTER,
      id: oilFilter,
      name: `${side.title} engine oil filter`,
      description:
        "Cleans the oil on its way to the bearings. If it clogs, a bypass opens and unfiltered oil keeps flowing.",
    },
    {
      id: oilCooler,
      name: `${side.title} engine oil coolers`,
      description:
        "Heat exchangers that cool the oil with fuel and with air, warming the fuel as they do. Without them the oil runs hot.",
      sourceCitation: citeManual("7.20.20"),
    },
  ];
}

export const components: ComponentDefinition[] = SIDES.flatMap((side) => [
  ...defineCoreComponents(side),
  ...defineFuelComponents(side),
  ...defineControlComponents(side),
  ...defineOilComponents(side),
]);
