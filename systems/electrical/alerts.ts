import { APU } from "@/systems/apu/ids";
import type { AlertDefinition } from "@/systems/shared/defineSystem";
import { SIDES, type Side } from "@/systems/shared/sides";
import { CHANNELS, type Channel } from "./channels";
import { BATTERY_DISCHARGING } from "./conditions";
import { APU_BATTERY, getSideIds, HOT_BATTERY_BUS, MAIN_BATTERY } from "./ids";

function defineChannelAlerts({
  name,
  engine,
  generator,
  driveFault,
  bus,
}: Channel): AlertDefinition[] {
  return [
    {
      text: `ELEC AC BUS ${name}`,
      level: "caution",
      condition: { all: [bus] },
      meaning: `Main bus ${name} has no power.`,
    },
    {
      text: `ELEC GEN DRIVE ${name}`,
      level: "advisory",
      condition: { failedIds: [driveFault], operatingIds: [engine] },
      meaning: `The drive of generator ${name} has a fault and is to be disconnected.`,
    },
    {
      text: `ELEC GEN OFF ${name}`,
      level: "advisory",
      condition: { all: [generator], operatingIds: [engine] },
      meaning: `Generator ${name} is offline although its engine is running.`,
    },
  ];
}

function defineApuGeneratorAlert(side: Side): AlertDefinition {
  return {
    text: `ELEC GEN OFF APU ${side.letter}`,
    level: "advisory",
    condition: {
      failedIds: [getSideIds(side).apuGenerator],
      operatingIds: [APU],
    },
    meaning: `The ${side.id} APU generator is offline although the APU is running.`,
  };
}

export const alerts: AlertDefinition[] = [
  ...CHANNELS.flatMap(defineChannelAlerts),
  ...SIDES.map(defineApuGeneratorAlert),
  {
    text: "MAIN BATTERY",
    level: "advisory",
    condition: { failedIds: [MAIN_BATTERY] },
    meaning: "The main battery has failed.",
  },
  {
    text: "MAIN BATTERY DISCH",
    level: "advisory",
    condition: { anyOf: [BATTERY_DISCHARGING, { all: [HOT_BATTERY_BUS] }] },
    meaning:
      "The main battery is discharging, or the hot battery bus has no power.",
  },
  {
    text: "APU BATTERY",
    level: "advisory",
    condition: { failedIds: [APU_BATTERY] },
    meaning: "The APU battery has failed, so the APU cannot run.",
  },
];
