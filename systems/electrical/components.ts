import { APU } from "@/systems/apu/ids";
import {
  citeManual,
  citePreliminaryManual,
  TRAINING_MATERIAL,
} from "@/systems/shared/citations";
import {
  BOTH_ENGINES_LOST,
  HYDRAULIC_SYSTEM_IDS,
  INSTRUMENT_BUS_IDS,
} from "@/systems/shared/conditions";
import type { ComponentDefinition } from "@/systems/shared/defineSystem";
import { matchAnyFailed } from "@/systems/shared/groupConditions";
import { LEFT, SIDES, type Side } from "@/systems/shared/sides";
import { CHANNELS, type Channel } from "./channels";
import { BATTERY_DISCHARGING } from "./conditions";
import { distributionComponents } from "./distributionComponents";
import {
  APU_BATTERY,
  getSideIds,
  MAIN_BATTERY,
  RAT,
  RAT_GENERATOR,
  TRU_C1,
  TRU_C2,
} from "./ids";
import { PMGS, type Pmg } from "./pmgs";

const GENERATOR_LABELS = { unavailable: "Offline" };

function defineGenerator({
  name,
  side,
  engine,
  generator,
  driveFault,
}: Channel): ComponentDefinition {
  return {
    id: generator,
    name: `Generator ${name}`,
    description: `One of two 250 kVA generators on the ${side.id} engine. It feeds main bus ${name} with 235 Vac at a frequency that follows engine speed, and doubles as the engine’s starter.`,
    kind: "generator",
    sources: [engine],
    inhibitCondition: matchAnyFailed(
      driveFault,
      `fire.engine-switch.${side.id}`
    ),
    takeoverText: "Feeding more than its own bus, through the ties",
    statusLabels: GENERATOR_LABELS,
    sourceCitation: citeManual("6.20.1"),
  };
}

function defineDriveFault({ name, driveFault }: Channel): ComponentDefinition {
  return {
    id: driveFault,
    name: `Generator ${name} drive fault`,
    description: `A fault in the shaft drive between the engine and generator ${name}. The crew disconnects the drive, and it cannot be reconnected in flight.`,
    role: "event",
    statusLabels: { failed: "Disconnected" },
    actionLabels: { set: "Fault the drive", clear: "Clear the fault" },
    sourceCitation: TRAINING_MATERIAL,
  };
}

function defineApuGenerator(side: Side): ComponentDefinition {
  const roleDescription =
    side === LEFT
      ? "It is the first backup for buses L2 and R1."
      : "It is the first backup for buses L1 and R2, and the only one that can start the APU on its battery.";
  return {
    id: getSideIds(side).apuGenerator,
    name: `${side.title} APU generator`,
    description: `One of two 225 kVA generators on the APU. ${roleDescription}`,
    kind: "generator",
    sources: [APU],
    statusLabels: GENERATOR_LABELS,
    sourceCitation: citeManual("6.20.1"),
  };
}

function definePmg({
  id,
  position,
  engineSide,
  cabinetName,
}: Pmg): ComponentDefinition {
  return {
    id,
    name: `${position.title} flight control PMG`,
    description: `A small permanent magnet generator on the ${engineSide.id} engine. It powers flight control cabinet ${cabinetName} directly, whatever happens to the buses.`,
    kind: "generator",
    sources: [`engine.${engineSide.id}`],
    statusLabels: GENERATOR_LABELS,
    sourceCitation: citeManual("6.20.1"),
  };
}

const standbySources: ComponentDefinition[] = [
  {
    id: RAT,
    name: "Ram air turbine",
    description:
      "The RAT is a propeller that drops into the airstream to turn a generator and a hydraulic pump. In cruise it deploys by itself if both engines fail, all three hydraulic systems lose pressure, or both pilots’ instruments lose their normal power. Near the ground, it also deploys if all four electric hydraulic pumps are lost together with an engine failure or a flight control fault.",
    activationCondition: {
      anyOf: [
        BOTH_ENGINES_LOST,
        { all: HYDRAULIC_SYSTEM_IDS },
        { all: [TRU_C1, TRU_C2] },
        { all: INSTRUMENT_BUS_IDS },
      ],
    },
    isLatched: true,
    takeoverText: "Deployed by itself, and stays out until after landing",
    statusLabels: { standby: "Stowed", backup: "Deployed" },
    sourceCitation: citeManual("6.20.3"),
  },
  {
    id: RAT_GENERATOR,
    name: "RAT generator",
    description:
      "The 10 kVA generator on the ram air turbine. It feeds only the backup bus: enough for the captain’s instruments, never for the main buses.",
    kind: "generator",
    sources: [RAT],
    statusLabels: GENERATOR_LABELS,
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    id: MAIN_BATTERY,
    name: "Main battery",
    description:
      "A lithium-ion battery that carries the instrument buses for the seconds until the RAT is up to speed. It also backs up the brakes and flight controls.",
    takeoverText: "Feeding the instruments, for about ten minutes",
    statusLabels: { normal: "Charged" },
    statusLabelRules: [
      { condition: BATTERY_DISCHARGING, label: "Discharging" },
    ],
    sourceCitation: citePreliminaryManual("6.20"),
  },
  {
    id: APU_BATTERY,
    name: "APU battery",
    description:
      "Powers the APU’s controller and inlet door, and starts the APU when no generator is left. It takes no part in standby power.",
    statusLabels: { normal: "Charged" },
    sourceCitation: citePreliminaryManual("6.20"),
  },
];

export const components: ComponentDefinition[] = [
  ...CHANNELS.map(defineGenerator),
  ...CHANNELS.map(defineDriveFault),
  ...SIDES.map(defineApuGenerator),
  ...standbySources,
  ...PMGS.map(definePmg),
  ...distributionComponents,
];
