import { HOT_BATTERY_BUS } from "@/systems/electrical/ids";
import { CENTER_SYSTEM, NOSE_GEAR_VALVE } from "@/systems/hydraulics/ids";
import { BOTH_CCRS_LOST } from "@/systems/navigation/conditions";
import { citeManual, TRAINING_MATERIAL } from "@/systems/shared/citations";
import type { ComponentDefinition } from "@/systems/shared/defineSystem";
import { matchAnyFailed } from "@/systems/shared/groupConditions";
import { LEFT, SIDES, type Side } from "@/systems/shared/sides";
import { requireAll } from "@/systems/shared/sources";
import type { StatusLabelRule } from "@/types/component";
import type { ComponentId } from "@/types/condition";
import { brakeComponents } from "./brakeComponents";
import { matchAlternateExtensionNeeded, matchLegDown } from "./conditions";
import {
  AIR_GROUND_SENSING,
  ALTERNATE_PUMP,
  ALTERNATE_SWITCH,
  BRACES,
  type Brace,
  DOORS,
  getSideIds,
  LEVER_DOWN,
  NORMAL_EXTENSION,
  NOSE_LEG,
  RETRACTION,
  STEERING,
} from "./ids";

const NOSE_GEAR_VALVE_OPEN = { notFailed: NOSE_GEAR_VALVE };
const GEAR_CITATION = citeManual("14.20.1");
const EXTENSION_CITATION = citeManual("14.20.2");
const STEERING_CITATION = citeManual("14.20.3");

// Each leg lists the alternate pump first: while it runs, it releases the leg at any lever position.
const LEG = {
  sourceLogic: "priority",
  statusLabels: {
    normal: "Up, ready to lower",
    unavailable: "Cannot be lowered",
    failed: "Jammed up",
  },
  actionLabels: { set: "Jam this gear", clear: "Free this gear" },
  sourceCitation: GEAR_CITATION,
} as const;

function createLegLabelRules(legId: ComponentId): StatusLabelRule[] {
  return [
    { condition: matchLegDown(legId), label: "Down and locked" },
    {
      condition: matchAlternateExtensionNeeded(legId),
      label: "Needs ALTN GEAR",
    },
  ];
}

function defineBrace({ id, side, leg, braceType }: Brace): ComponentDefinition {
  const loadDirection = braceType === "drag" ? "fore-and-aft" : "sideways";
  return {
    id,
    name: `${side.title} gear ${braceType} brace`,
    description: `One of two folding braces that lock the ${side.id} main gear down. This one takes the ${loadDirection} loads. A fault shows only once the gear is lowered.`,
    sources: [leg],
    statusLabels: {
      normal: "Ready to lock",
      unavailable: "Gear not down",
      failed: "Will not lock",
    },
    statusLabelRules: [
      {
        condition: { operatingIds: [id], allOf: [matchLegDown(leg)] },
        label: "Locked",
      },
    ],
    sourceCitation: EXTENSION_CITATION,
  };
}

function defineMainGear(side: Side): ComponentDefinition[] {
  const { leg, dragBrace, sideBrace } = getSideIds(side);
  const legDown = matchLegDown(leg);
  const braceUnlocked = {
    allOf: [legDown, matchAnyFailed(dragBrace, sideBrace)],
  };
  return [
    {
      ...LEG,
      id: leg,
      name: `${side.title} main gear`,
      description:
        "A leg with four braked wheels. It hangs on a mechanical uplock, so losing hydraulic pressure does not drop it. Once released, it falls under its own weight and two braces lock it.",
      sources: [ALTERNATE_PUMP, NORMAL_EXTENSION],
      degradationCondition: braceUnlocked,
      statusLabelRules: [
        {
          condition: { allOf: [legDown], failedIds: [dragBrace, sideBrace] },
          label: "Down, not locked",
        },
        {
          condition: braceUnlocked,
          label: "Down, one brace unlocked",
        },
        ...createLegLabelRules(leg),
      ],
    },
    ...BRACES.filter((brace) => brace.side === side).map(defineBrace),
  ];
}

function defineTiller(side: Side): ComponentDefinition {
  const pilotName = side === LEFT ? "captain" : "first officer";
  return {
    id: getSideIds(side).tiller,
    name: `${side.title} tiller`,
    description: `The ${pilotName}’s hand wheel for steering on the ground. The two tillers are not linked, so each works without the other.`,
    sources: [STEERING],
    statusLabels: { unavailable: "No steering" },
    sourceCitation: STEERING_CITATION,
  };
}

const gearOperation: ComponentDefinition[] = [
  {
    id: LEVER_DOWN,
    name: "Gear lever",
    description:
      "Selects the landing gear up or down. Several gear faults stay hidden in cruise and show only when the lever is moved to DN (down).",
    role: "action",
    statusLabels: { standby: "Up", failed: "Down" },
    actionLabels: { set: "Select gear down", clear: "Select gear up" },
    sourceCitation: EXTENSION_CITATION,
  },
  {
    id: ALTERNATE_SWITCH,
    name: "Alternate gear switch",
    description:
      "The ALTN GEAR (alternate gear) switch starts an electric pump that releases the landing gear. It works at any position of the gear lever.",
    role: "action",
    statusLabels: { standby: "Normal", failed: "Down" },
    actionLabels: { set: "Select ALTN GEAR down", clear: "Reset ALTN GEAR" },
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    id: NORMAL_EXTENSION,
    name: "Normal gear extension",
    description:
      "Center hydraulic pressure opens the doors and releases the uplocks, and the legs fall under their own weight. It needs one of the two common computing cabinets. The ram air turbine cannot power it.",
    sources: [CENTER_SYSTEM],
    inhibitCondition: BOTH_CCRS_LOST,
    statusLabels: { unavailable: "No pressure" },
    statusLabelRules: [
      {
        condition: {
          allOf: [BOTH_CCRS_LOST],
          operatingIds: [CENTER_SYSTEM],
          notFailedIds: [NORMAL_EXTENSION],
        },
        label: "No commands",
      },
    ],
    sourceCitation: GEAR_CITATION,
  },
  {
    id: RETRACTION,
    name: "Gear retraction",
    description:
      "Center hydraulic pressure raises the gear. There is no backup, so without that pressure a lowered gear stays down, even in a go-around.",
    failable: false,
    sources: [CENTER_SYSTEM],
    statusLabels: { unavailable: "No pressure" },
    sourceCitation: GEAR_CITATION,
  },
  {
    id: ALTERNATE_PUMP,
    name: "Alternate gear pump",
    description:
      "An electric pump on the hot battery bus that releases the door and gear uplocks. It uses trapped center system fluid, so it still works after a center leak.",
    kind: "pump",
    sources: [HOT_BATTERY_BUS],
    activationCondition: { failedIds: [ALTERNATE_SWITCH] },
    takeoverText: "Started by the crew to release the gear uplocks",
    sourceCitation: citeManual("13.20.2"),
  },
  {
    id: DOORS,
    name: "Gear doors",
    description:
      "Center hydraulic pressure closes the doors once the gear has moved. After an alternate extension they stay open.",
    sources: [CENTER_SYSTEM],
    degradationCondition: { operatingIds: [ALTERNATE_PUMP] },
    statusLabels: {
      normal: "Closed",
      unavailable: "No pressure",
      failed: "Not closed",
    },
    statusLabelRules: [
      {
        condition: { operatingIds: [ALTERNATE_PUMP], notFailedIds: [DOORS] },
        label: "Open",
      },
    ],
    sourceCitation: EXTENSION_CITATION,
  },
  {
    id: AIR_GROUND_SENSING,
    name: "Air/ground sensing",
    description:
      "Sensors on the main gear beams tell the other systems whether the airplane is flying. In flight they free the lock on the gear lever.",
    failable: false,
    sourceCitation: GEAR_CITATION,
  },
];

const noseGear: ComponentDefinition[] = [
  {
    ...LEG,
    id: NOSE_LEG,
    name: "Nose gear",
    description:
      "A leg with two steerable wheels and no brakes. Its pressure comes through the nose gear isolation valve, so with that valve stuck shut only alternate extension lowers it.",
    sources: [
      ALTERNATE_PUMP,
      requireAll(NORMAL_EXTENSION, NOSE_GEAR_VALVE_OPEN),
    ],
    statusLabelRules: createLegLabelRules(NOSE_LEG),
  },
  {
    id: STEERING,
    name: "Nose wheel steering",
    description:
      "Center hydraulic pressure turns the nose wheels, up to 70° by tiller and 8° by rudder pedals. Without it the crew steers with the rudder and by braking one side.",
    sources: [CENTER_SYSTEM, NOSE_GEAR_VALVE_OPEN],
    statusLabels: { unavailable: "No pressure" },
    sourceCitation: STEERING_CITATION,
  },
  ...SIDES.map(defineTiller),
];

export const components: ComponentDefinition[] = [
  ...gearOperation,
  ...noseGear,
  ...SIDES.flatMap(defineMainGear),
  ...brakeComponents,
];
