import {
  CAPTAIN_BUS,
  FIRST_OFFICER_BUS,
  getSideIds as getElectricalIds,
} from "@/systems/electrical/ids";
import { NOT_CONFIRMED, TRAINING_MATERIAL } from "@/systems/shared/citations";
import type { ComponentDefinition } from "@/systems/shared/defineSystem";
import {
  getOppositeSide,
  LEFT,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import {
  BOTTLE,
  DETECTION_CITATION,
  DUAL_LOOP_DETECTION,
  FIRE_EVENT,
  FIRE_SWITCH,
  OVERHEAT_EVENT,
} from "./componentDefaults";
import {
  matchEngineBottleFired,
  matchEngineFireBurning,
  matchEngineFireOut,
} from "./conditions";
import {
  BOTTLE_NUMBERS,
  type BottleNumber,
  getDischargeId,
  getEngineBottleId,
  getSideIds,
} from "./ids";

function defineEvents(side: Side): ComponentDefinition[] {
  const { fire, persistentFire, overheat } = getSideIds(side);
  const fireOut = matchEngineFireOut(side);
  return [
    {
      ...FIRE_EVENT,
      id: fire,
      name: `${side.title} engine fire`,
      description:
        "A fire under the engine’s cowling. The engine keeps running and nothing discharges by itself: the crew shuts it down, pulls the fire switch and fires a bottle.",
      // A persistent fire is an engine fire even when this event is not set.
      statusLabelRules: [
        { condition: fireOut, label: "Out" },
        { condition: matchEngineFireBurning(side), label: "Burning" },
      ],
    },
    {
      ...FIRE_EVENT,
      id: persistentFire,
      name: `${side.title} engine persistent fire`,
      description:
        "An engine fire that outlasts the first bottle. Here the second bottle puts it out, which leaves none for the other engine.",
      statusLabelRules: [
        {
          condition: { failedIds: [persistentFire], allOf: [fireOut] },
          label: "Out",
        },
      ],
      statusLabels: { standby: "Not present", failed: "Burning" },
      actionLabels: {
        set: "Start a two-bottle fire",
        clear: "Remove the two-bottle fire",
      },
      sourceCitation: NOT_CONFIRMED,
    },
    {
      ...OVERHEAT_EVENT,
      id: overheat,
      name: `${side.title} engine overheat`,
      description:
        "The space under the cowling is too hot, but short of a fire. The crew reduces thrust, and shuts the engine down if the heat stays. No bottle is used.",
    },
  ];
}

function defineDetection(side: Side): ComponentDefinition[] {
  const { loopA, loopB, detection } = getSideIds(side);
  const loopDescription = `One of two chains of heat sensors that watch the ${side.id} engine for fire and overheat.`;
  return [
    {
      ...DUAL_LOOP_DETECTION,
      id: detection,
      name: `${side.title} engine fire detection`,
      description:
        "Two sensor loops must normally agree before the crew is warned. With one lost, the other decides alone; with both lost, a fire goes unannounced.",
      sources: [loopA, loopB],
      sourceCitation: DETECTION_CITATION,
    },
    {
      id: loopA,
      name: `${side.title} engine fire loop A`,
      description: `${loopDescription} This one keeps working on standby power.`,
      sources: [side === LEFT ? CAPTAIN_BUS : FIRST_OFFICER_BUS],
      sourceCitation: DETECTION_CITATION,
    },
    {
      id: loopB,
      name: `${side.title} engine fire loop B`,
      description: `${loopDescription} This one needs main electrical power.`,
      sources: [getElectricalIds(side).dcBus],
      sourceCitation: DETECTION_CITATION,
    },
  ];
}

function defineFireSwitch(side: Side): ComponentDefinition {
  return {
    ...FIRE_SWITCH,
    id: getSideIds(side).fireSwitch,
    name: `${side.title} engine fire switch`,
    description: `Pulling it isolates the ${side.id} engine: fuel, hydraulic fluid, generators, anti-ice and reverser. It also arms both extinguisher bottles, but fires neither until it is turned.`,
  };
}

function defineDischarge(
  side: Side,
  bottleNumber: BottleNumber
): ComponentDefinition {
  const { fireSwitch } = getSideIds(side);
  return {
    id: getDischargeId(side, bottleNumber),
    name: `${side.title} engine bottle ${bottleNumber} discharge`,
    description: `Turning the pulled fire switch to ${bottleNumber} empties bottle ${bottleNumber} into the ${side.id} engine. That bottle is then gone for the ${getOppositeSide(side).id} engine too.`,
    role: "action",
    parentActionId: fireSwitch,
    precondition: {
      condition: {
        failedIds: [fireSwitch],
        operatingIds: [getEngineBottleId(bottleNumber)],
      },
      requirement: `The ${side.id} engine fire switch must be pulled first, and bottle ${bottleNumber} must be charged and powered.`,
    },
    statusLabels: { standby: "Not fired", failed: "Fired" },
    actionLabels: {
      set: `Discharge bottle ${bottleNumber}`,
      clear: "Undo the discharge",
    },
    sourceCitation: TRAINING_MATERIAL,
  };
}

function defineBottle(bottleNumber: BottleNumber): ComponentDefinition {
  const bottleFired = matchEngineBottleFired(bottleNumber);
  return {
    ...BOTTLE,
    id: getEngineBottleId(bottleNumber),
    name: `Engine fire bottle ${bottleNumber}`,
    description:
      "One of two Halon extinguisher bottles that the engines share. It can be fired once, into either engine, and needs only battery power.",
    inhibitCondition: bottleFired,
    statusLabelRules: [{ condition: bottleFired, label: "Empty" }],
  };
}

export const engineComponents: ComponentDefinition[] = [
  ...SIDES.flatMap((side) => [
    ...defineEvents(side),
    ...defineDetection(side),
    defineFireSwitch(side),
    ...BOTTLE_NUMBERS.map((bottleNumber) =>
      defineDischarge(side, bottleNumber)
    ),
  ]),
  ...BOTTLE_NUMBERS.map(defineBottle),
];
