import {
  CAPTAIN_BUS,
  getSideIds as getElectricalIds,
  MAIN_BATTERY,
} from "@/systems/electrical/ids";
import { TRAINING_MATERIAL } from "@/systems/shared/citations";
import type { ComponentDefinition } from "@/systems/shared/defineSystem";
import { SIDES } from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";
import {
  BOTTLE,
  DETECTION_CITATION,
  DUAL_LOOP_DETECTION,
  FIRE_EVENT,
  FIRE_SWITCH,
  OVERHEAT_EVENT,
  SMOKE_EVENT,
} from "./componentDefaults";
import { APU_BOTTLE_FIRED, CARGO_BOTTLES_FIRED } from "./conditions";
import { engineComponents } from "./engineComponents";
import {
  APU_BOTTLE,
  APU_DETECTION,
  APU_FIRE,
  APU_FIRE_SWITCH,
  APU_LOOP_A,
  APU_LOOP_B,
  CARGO_HOLDS,
  type CargoHold,
  CREW_RESTS,
  type CrewRest,
  HIGH_RATE_BOTTLES,
  LAVATORY_SMOKE,
  LOW_RATE_BOTTLES,
  WHEEL_WELL_DETECTION,
  WHEEL_WELL_FIRE,
  WHEEL_WELL_OVERHEAT,
} from "./ids";

const DC_POWERED_DETECTION = {
  sources: SIDES.map((side) => getElectricalIds(side).dcBus),
  sourceLogic: "any",
  sourceCitation: TRAINING_MATERIAL,
} as const;

function defineApuLoop(
  id: ComponentId,
  loopLetter: "A" | "B"
): ComponentDefinition {
  return {
    id,
    name: `APU fire loop ${loopLetter}`,
    description:
      "One of two chains of heat sensors around the auxiliary power unit (APU). They sense fire only: the APU has no overheat alert.",
    sources: [CAPTAIN_BUS, MAIN_BATTERY],
    sourceLogic: "priority",
    sourceCitation: TRAINING_MATERIAL,
  };
}

const apuComponents: ComponentDefinition[] = [
  {
    ...FIRE_EVENT,
    id: APU_FIRE,
    name: "APU fire",
    description:
      "A fire in the tail cone, around the auxiliary power unit (APU). Once it is detected, the APU stops and its bottle fires by itself 15 seconds later.",
  },
  {
    ...DUAL_LOOP_DETECTION,
    id: APU_DETECTION,
    name: "APU fire detection",
    description:
      "Two sensor loops watch the auxiliary power unit (APU), and one is enough. With both lost, a fire brings no warning, no shutdown and no discharge.",
    sources: [APU_LOOP_A, APU_LOOP_B],
    sourceCitation: TRAINING_MATERIAL,
  },
  defineApuLoop(APU_LOOP_A, "A"),
  defineApuLoop(APU_LOOP_B, "B"),
  {
    ...FIRE_SWITCH,
    id: APU_FIRE_SWITCH,
    name: "APU fire switch",
    description:
      "Pulling it stops the auxiliary power unit (APU), closes its fuel valve and air inlet door, trips its generators and arms its bottle.",
  },
  {
    ...BOTTLE,
    id: APU_BOTTLE,
    name: "APU fire bottle",
    description:
      "The single extinguisher for the auxiliary power unit (APU). It fires by itself when a fire is detected there, and cannot serve an engine.",
    inhibitCondition: APU_BOTTLE_FIRED,
    statusLabelRules: [{ condition: APU_BOTTLE_FIRED, label: "Empty" }],
  },
];

function defineCargoHold({
  id,
  title,
  fire,
  detection,
}: CargoHold): ComponentDefinition[] {
  const location = id === "aft" ? "aft or bulk hold" : "forward hold";
  return [
    {
      ...FIRE_EVENT,
      id: fire,
      name: `${title} cargo fire`,
      description: `A fire in the ${location}. Once it is detected in flight, the bottles discharge by themselves and airflow is cut back to keep the agent in the hold.`,
    },
    {
      ...DC_POWERED_DETECTION,
      id: detection,
      name: `${title} cargo smoke detectors`,
      description: `They sense smoke in the ${location}. Two must normally agree; after a fault, one is enough. Here a failure means that all are lost.`,
    },
  ];
}

const cargoBottles: ComponentDefinition[] = [
  {
    ...BOTTLE,
    id: HIGH_RATE_BOTTLES,
    name: "Rapid cargo fire bottles",
    description:
      "Two bottles that empty at once into the burning hold to knock the fire down. They can reach either hold, but carry enough for only one.",
    inhibitCondition: CARGO_BOTTLES_FIRED,
    statusLabelRules: [{ condition: CARGO_BOTTLES_FIRED, label: "Empty" }],
  },
  {
    ...BOTTLE,
    id: LOW_RATE_BOTTLES,
    name: "Metered cargo fire bottles",
    description:
      "They start 15 minutes after the rapid bottles and release their agent slowly, to hold a cargo fire down for the rest of the diversion.",
    statusLabelRules: [
      {
        condition: {
          allOf: [CARGO_BOTTLES_FIRED],
          operatingIds: [LOW_RATE_BOTTLES],
        },
        label: "Discharging slowly",
      },
    ],
  },
];

const wheelWellComponents: ComponentDefinition[] = [
  {
    ...FIRE_EVENT,
    id: WHEEL_WELL_FIRE,
    name: "Wheel well fire",
    description:
      "A fire in a main landing gear bay. There is no extinguisher there, so the crew lowers the gear into the airstream.",
    sourceCitation: DETECTION_CITATION,
  },
  {
    ...OVERHEAT_EVENT,
    id: WHEEL_WELL_OVERHEAT,
    name: "Wheel well overheat",
    description:
      "A main landing gear bay is too hot, but short of a fire. The same sensors report both.",
  },
  {
    ...DC_POWERED_DETECTION,
    id: WHEEL_WELL_DETECTION,
    name: "Wheel well fire detection",
    description:
      "Two channels of sensors watch the main landing gear bays for fire and overheat. The nose gear bay has none.",
  },
];

function defineCrewRestSmoke({
  doorNumber,
  smoke,
}: CrewRest): ComponentDefinition {
  return {
    ...SMOKE_EVENT,
    id: smoke,
    name: `Door ${doorNumber} crew rest smoke`,
    description: `Smoke in the overhead crew rest near door ${doorNumber}. It has detectors, but no built-in extinguisher.`,
  };
}

export const components: ComponentDefinition[] = [
  ...engineComponents,
  ...apuComponents,
  ...CARGO_HOLDS.flatMap(defineCargoHold),
  ...cargoBottles,
  ...wheelWellComponents,
  {
    ...SMOKE_EVENT,
    id: LAVATORY_SMOKE,
    name: "Lavatory smoke",
    description:
      "Smoke in a lavatory. A fire in the waste bin sets off a small extinguisher there, and the flight deck is not told of that discharge.",
  },
  ...CREW_RESTS.map(defineCrewRestSmoke),
];
