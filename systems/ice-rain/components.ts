import { BACKUP_BUS, MAIN_AC } from "@/systems/electrical/ids";
import { VOTED_AIRSPEED } from "@/systems/navigation/ids";
import { citeManual, TRAINING_MATERIAL } from "@/systems/shared/citations";
import { matchFireSwitchPulled } from "@/systems/shared/conditions";
import type { ComponentDefinition } from "@/systems/shared/defineSystem";
import {
  CENTER,
  getOppositeSide,
  LEFT,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import { requireAny, requireFirst } from "@/systems/shared/sources";
import {
  DETECTOR_IDS,
  getPitotHeatId,
  getSideIds,
  ICE_DETECTION,
  TAT_HEAT,
  WING_AUTO_CONTROL,
  WING_CONTROLLER,
} from "./ids";

const MANUAL = citeManual("3.20.1");

const HEATER = {
  statusLabels: { normal: "Heating", unavailable: "No heat" },
  sourceCitation: TRAINING_MATERIAL,
} as const;

function defineDetector(side: Side): ComponentDefinition {
  const { detector, ac115Bus } = getSideIds(side);
  return {
    id: detector,
    name: `${side.title} ice detector`,
    description:
      "A heated probe on the nose that measures liquid water in the air. There are two, and one is enough.",
    sources: [ac115Bus],
    sourceCitation: MANUAL,
  };
}

function defineEngineAntiIce(side: Side): ComponentDefinition[] {
  const { engine, engineValve, engineInlet, ductLeak, coreAntiIce } =
    getSideIds(side);
  return [
    {
      id: engineValve,
      name: `${side.title} engine anti-ice valve`,
      description: `Lets hot air from the ${side.id} engine’s compressor into that engine’s inlet lip. It closes by itself if the duct leaks or the fire switch is pulled.`,
      kind: "valve",
      sources: [engine],
      inhibitCondition: {
        anyOf: [matchFireSwitchPulled(side), { failedIds: [ductLeak] }],
      },
      degradationCondition: { all: [ICE_DETECTION] },
      statusLabels: {
        normal: "Open",
        degraded: "Manual only",
        unavailable: "Closed",
        failed: "Stuck shut",
      },
      sourceCitation: MANUAL,
    },
    {
      ...HEATER,
      id: engineInlet,
      name: `${side.title} engine inlet heat`,
      description: `Hot air keeps ice off the lip of the ${side.id} engine’s inlet. No duct joins the engines, so the other one cannot supply it.`,
      failable: false,
      sources: [engineValve],
      sourceCitation: MANUAL,
    },
    {
      id: ductLeak,
      name: `${side.title} anti-ice duct leak`,
      description: `Hot anti-ice air escapes inside the ${side.id} engine’s cowling. The leak is detected, and that engine’s anti-ice valve closes.`,
      role: "event",
      statusLabels: { standby: "No leak", failed: "Leaking" },
      actionLabels: { set: "Start a leak", clear: "Stop the leak" },
      sourceCitation: TRAINING_MATERIAL,
    },
    {
      ...HEATER,
      id: coreAntiIce,
      name: `${side.title} engine core anti-ice`,
      description: `Uses the ${side.id} engine’s own hot air to keep ice out of its core, behind the fan.`,
      sources: [engine],
    },
  ];
}

function defineWingMats(side: Side): ComponentDefinition {
  const oppositeSide = getOppositeSide(side);
  return {
    ...HEATER,
    id: getSideIds(side).wingMats,
    name: `${side.title} wing heater mats`,
    description: `Electric mats that heat four slats in the middle of the ${side.id} wing. If they fail, the matching mats on the ${oppositeSide.id} wing switch off, so that ice builds evenly on both.`,
    sources: [WING_CONTROLLER],
    inhibitCondition: { failedIds: [getSideIds(oppositeSide).wingMats] },
  };
}

function definePackInlet(side: Side): ComponentDefinition {
  return {
    ...HEATER,
    id: getSideIds(side).packInlet,
    name: `${side.title} pack inlet heater`,
    description: `Heats the lip of the inlet that feeds the ${side.id} cabin air compressors. It has no switch and follows the ice detectors.`,
    sources: [MAIN_AC, ICE_DETECTION],
  };
}

function defineWindowProtection(side: Side): ComponentDefinition[] {
  const {
    ac115Bus,
    forwardWindowHeat,
    backupWindowHeat,
    sideWindowHeat,
    wiper,
  } = getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  return [
    {
      ...HEATER,
      id: forwardWindowHeat,
      name: `${side.title} forward window heat`,
      description: `The primary heat of the ${side.id} windshield. It keeps ice off the outside and fog off the inside.`,
      sources: [ac115Bus],
    },
    {
      id: backupWindowHeat,
      name: `${side.title} backup window heat`,
      description: `Comes on by itself when the ${side.id} windshield loses its primary heat, on power from the ${oppositeSide.id} side. It clears fog but not ice.`,
      sources: [getSideIds(oppositeSide).ac115Bus],
      activationCondition: { all: [forwardWindowHeat] },
      takeoverText: "Came on by itself: clears fog, but not ice",
      statusLabels: { backup: "Anti-fog only", unavailable: "No heat" },
      sourceCitation: TRAINING_MATERIAL,
    },
    {
      ...HEATER,
      id: sideWindowHeat,
      name: `${side.title} side window heat`,
      description: `Keeps fog off the flight deck’s ${side.id} side window. It gives no ice protection and has no backup.`,
      sources: [MAIN_AC],
    },
    {
      id: wiper,
      name: `${side.title} wiper`,
      description: `The electric wiper and washer of the ${side.id} windshield. Each pilot’s wiper works on its own.`,
      sources: [MAIN_AC],
      statusLabels: { normal: "Ready" },
      sourceCitation: TRAINING_MATERIAL,
    },
  ];
}

function defineProbeHeat(side: Side): ComponentDefinition[] {
  const { ac115Bus, aoaHeat } = getSideIds(side);
  return [
    {
      ...HEATER,
      id: getPitotHeatId(side),
      name: `${side.title} pitot heat`,
      description: `Keeps ice out of the ${side.id} pitot probe, one of three that measure airspeed. It has no switch.`,
      sources: [ac115Bus],
    },
    {
      ...HEATER,
      id: aoaHeat,
      name: `${side.title} AOA vane heat`,
      description: `Keeps the ${side.id} angle of attack (AOA) vane free to turn with the airflow. It has no switch.`,
      failable: false,
      sources: [MAIN_AC],
    },
  ];
}

const detection: ComponentDefinition[] = [
  ...SIDES.map(defineDetector),
  {
    id: ICE_DETECTION,
    name: "Automatic ice detection",
    description:
      "Combines the ice detectors with air data, and switches on engine, wing and pack inlet anti-ice. This card assumes flight in icing with the selectors in AUTO, so all three normally run.",
    kind: "computer",
    failable: false,
    sources: [requireAny(...DETECTOR_IDS), VOTED_AIRSPEED],
    statusLabels: { degraded: "On one detector", unavailable: "Not detecting" },
    sourceCitation: MANUAL,
  },
];

const wingAntiIce: ComponentDefinition[] = [
  {
    id: WING_AUTO_CONTROL,
    name: "Automatic wing anti-ice",
    description:
      "Switches wing heat on when ice is detected. Without it the crew turns the wing selector to ON by hand.",
    kind: "computer",
    sources: [ICE_DETECTION],
    statusLabels: { unavailable: "No icing signal" },
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    id: WING_CONTROLLER,
    name: "Wing anti-ice controller",
    description:
      "Feeds 235 Vac to matching heater mats on both wings. It needs buses L2 and R2, and the auxiliary power unit (APU) can stand in for either one.",
    kind: "computer",
    sources: [
      MAIN_AC,
      ...SIDES.map(getSideIds).map(({ wingBus, apuGenerator }) =>
        requireFirst(wingBus, apuGenerator)
      ),
    ],
    degradationCondition: { all: [WING_AUTO_CONTROL] },
    statusLabels: { degraded: "On APU power" },
    statusLabelRules: [
      {
        condition: {
          all: [WING_AUTO_CONTROL],
          operatingIds: [WING_CONTROLLER],
        },
        label: "Manual only",
      },
    ],
    sourceCitation: citeManual("6.20.1"),
  },
  ...SIDES.map(defineWingMats),
];

const probeHeat: ComponentDefinition[] = [
  ...SIDES.flatMap(defineProbeHeat),
  {
    ...HEATER,
    id: getPitotHeatId(CENTER),
    name: "Center pitot heat",
    description:
      "Keeps ice out of the center pitot probe, which also gives the standby display its airspeed. It is the only heater that the ram air turbine powers. The battery does not.",
    sources: [BACKUP_BUS],
  },
  {
    ...HEATER,
    id: TAT_HEAT,
    name: "TAT probe heat",
    description:
      "Keeps ice off the single total air temperature (TAT) probe. It works only in flight.",
    failable: false,
    sources: [getSideIds(LEFT).ac115Bus],
  },
];

export const components: ComponentDefinition[] = [
  ...detection,
  ...SIDES.flatMap(defineEngineAntiIce),
  ...wingAntiIce,
  ...SIDES.map(definePackInlet),
  ...SIDES.flatMap(defineWindowProtection),
  ...probeHeat,
];
