import { CAPTAIN_BUS } from "@/systems/electrical/ids";
import { getCabinetId } from "@/systems/flight-controls/ids";
import {
  citeManual,
  citePreliminaryManual,
  TRAINING_MATERIAL,
} from "@/systems/shared/citations";
import { INSTRUMENT_BUS_IDS } from "@/systems/shared/conditions";
import type { ComponentDefinition } from "@/systems/shared/defineSystem";
import { matchAnyLost } from "@/systems/shared/groupConditions";
import { LEFT, RIGHT, SIDES, type Side } from "@/systems/shared/sides";
import { requireAny } from "@/systems/shared/sources";
import {
  ALTERNATE_NAVIGATION,
  CAPTAIN_DISPLAYS,
  CCR_IDS,
  DC_BUS_IDS,
  EICAS,
  FIRST_OFFICER_DISPLAYS,
  FLIGHT_MANAGEMENT,
  FMC_IDS,
  GPWS,
  getFmcId,
  getSideIds,
  INR_IDS,
  SURVEILLANCE_IDS,
  TCAS,
  TRANSPONDER,
  VOR,
  WEATHER_RADAR,
} from "./ids";
import { sensorComponents } from "./sensorComponents";

const FUNCTION_LABELS = { unavailable: "Unavailable" };

const DISPLAYS = {
  failable: false,
  statusLabels: { degraded: "On one CCR", unavailable: "Blank" },
  sourceCitation: TRAINING_MATERIAL,
} as const;

const SURVEILLANCE_FUNCTION = {
  failable: false,
  sources: SURVEILLANCE_IDS,
  sourceLogic: "any",
  statusLabels: { ...FUNCTION_LABELS, degraded: "On one unit" },
  sourceCitation: TRAINING_MATERIAL,
} as const;

function defineRadios(side: Side): ComponentDefinition[] {
  const { inr, gps, ils, dme, radioAltimeter, ac115Bus, instrumentBus } =
    getSideIds(side);
  const cabinetKey = side === LEFT ? "c1" : "c2";
  return [
    {
      id: inr,
      name: `${side.title} navigation receiver`,
      description: `An integrated navigation receiver (INR) holds one side’s satellite, approach and radio beacon receivers in a single box, so they are lost together. Flight control cabinet ${cabinetKey.toUpperCase()} powers it.`,
      kind: "computer",
      sources: [getCabinetId(cabinetKey)],
      sourceCitation: TRAINING_MATERIAL,
    },
    {
      id: gps,
      name: `${side.title} GPS`,
      description:
        "One of two Global Positioning System (GPS) receivers. Either one keeps the inertial position accurate and can supply a backup altitude.",
      sources: [inr],
      statusLabels: FUNCTION_LABELS,
      sourceCitation: citePreliminaryManual("11.20.2"),
    },
    {
      id: ils,
      name: `${side.title} ILS/GLS`,
      description:
        "Gives guidance down to the runway, from the radio beams of an instrument landing system (ILS) or from a satellite-based landing system (GLS).",
      sources: [inr],
      statusLabels: FUNCTION_LABELS,
      sourceCitation: TRAINING_MATERIAL,
    },
    {
      id: dme,
      name: `${side.title} DME`,
      description:
        "Distance measuring equipment (DME) gives the range to a ground station. Flight management uses it to update position when satellite data is lost.",
      sources: [ac115Bus],
      sourceCitation: TRAINING_MATERIAL,
    },
    {
      id: radioAltimeter,
      name: `${side.title} radio altimeter`,
      description:
        "Measures height above the ground, shown below 2,500 ft. Autoland, the flight controls and the terrain and traffic alerts use it.",
      sources: [instrumentBus],
      sourceCitation: TRAINING_MATERIAL,
    },
  ];
}

function defineCcr(side: Side): ComponentDefinition {
  const isLeft = side === LEFT;
  const powerNote = isLeft
    ? "Either instrument bus feeds this one, so it keeps running on standby power."
    : "Either main DC bus feeds this one, so it stops on standby power.";
  return {
    id: getSideIds(side).ccr,
    name: `${side.title} CCR`,
    description: `One of two common computing resources (CCRs), the cabinets that run the software for the displays, crew alerting, flight management and thrust management. ${powerNote}`,
    kind: "computer",
    sources: isLeft ? INSTRUMENT_BUS_IDS : DC_BUS_IDS,
    sourceLogic: "any",
    sourceCitation: TRAINING_MATERIAL,
  };
}

function defineFmc(fmcNumber: number, hostSide: Side): ComponentDefinition {
  return {
    id: getFmcId(fmcNumber),
    name: `FMC ${fmcNumber}`,
    description: `One of three flight management computers (FMCs): one leads and the others stand ready to replace it. This one is software in the ${hostSide.id} common computing resource.`,
    kind: "computer",
    sources: [getSideIds(hostSide).ccr],
    statusLabels: { unavailable: "Not running" },
    sourceCitation: citeManual("11.32.7"),
  };
}

function defineSurveillanceUnit(side: Side): ComponentDefinition {
  const { surveillance, ac115Bus } = getSideIds(side);
  return {
    id: surveillance,
    name: `${side.title} surveillance unit`,
    description:
      "One of two boxes that each hold a transponder, traffic alerting, weather radar and terrain alerting. Either one can serve all four.",
    kind: "computer",
    sources: [ac115Bus],
    sourceCitation: TRAINING_MATERIAL,
  };
}

const flightManagement: ComponentDefinition[] = [
  defineFmc(1, LEFT),
  defineFmc(2, LEFT),
  defineFmc(3, RIGHT),
  {
    id: FLIGHT_MANAGEMENT,
    name: "Flight management",
    description:
      "Holds the route, predicts performance and tunes the navigation radios. Any one of the three flight management computers (FMCs) can do all of it.",
    failable: false,
    sources: FMC_IDS,
    sourceLogic: "priority",
    degradationCondition: matchAnyLost(...FMC_IDS),
    statusLabels: { ...FUNCTION_LABELS, degraded: "On fewer FMCs" },
    sourceCitation: citeManual("11.30.1"),
  },
  {
    id: ALTERNATE_NAVIGATION,
    name: "Alternate navigation",
    description:
      "With no flight management computer left, the crew can navigate on a tuning and control panel (TCP). It takes one waypoint, as latitude and longitude, and tunes the left approach receiver.",
    failable: false,
    sources: [CAPTAIN_BUS, ...DC_BUS_IDS],
    sourceLogic: "any",
    activationCondition: { all: [FLIGHT_MANAGEMENT] },
    takeoverText: "Available on a tuning and control panel",
    sourceCitation: TRAINING_MATERIAL,
  },
];

const displays: ComponentDefinition[] = [
  {
    ...DISPLAYS,
    id: CAPTAIN_DISPLAYS,
    name: "Captain’s displays",
    description:
      "The captain’s primary flight display, the map, the engine and alert display, and the lower screen. Either common computing resource (CCR) can draw them, and they stay lit on standby power.",
    sources: [CAPTAIN_BUS, requireAny(...CCR_IDS)],
  },
  {
    ...DISPLAYS,
    id: FIRST_OFFICER_DISPLAYS,
    name: "First officer’s displays",
    description:
      "The first officer’s primary flight display and map. Either common computing resource (CCR) can draw them, but they need the right DC bus and go blank on standby power.",
    sources: [getSideIds(RIGHT).dcBus, requireAny(...CCR_IDS)],
  },
  {
    id: EICAS,
    name: "Crew alerting (EICAS)",
    description:
      "The engine indication and crew alerting system (EICAS) tells the crew what has failed. Without it there is no message, master light or alert sound.",
    failable: false,
    sources: [CAPTAIN_DISPLAYS, FIRST_OFFICER_DISPLAYS],
    sourceLogic: "priority",
    statusLabels: { degraded: "On first officer’s side", unavailable: "Blank" },
    sourceCitation: TRAINING_MATERIAL,
  },
];

const surveillanceFunctions: ComponentDefinition[] = [
  {
    ...SURVEILLANCE_FUNCTION,
    id: TRANSPONDER,
    name: "Transponder",
    description:
      "Answers air traffic control radar and other airplanes with this airplane’s identity and altitude.",
  },
  {
    ...SURVEILLANCE_FUNCTION,
    id: TCAS,
    name: "Traffic alerting (TCAS)",
    description:
      "The traffic alert and collision avoidance system (TCAS) tracks nearby airplanes and tells the crew to climb or descend to miss them.",
  },
  {
    ...SURVEILLANCE_FUNCTION,
    id: WEATHER_RADAR,
    name: "Weather radar",
    description:
      "Shows rain and storms ahead on the map, out to 320 nautical miles.",
  },
  {
    ...SURVEILLANCE_FUNCTION,
    id: GPWS,
    name: "Terrain alerting (GPWS)",
    description:
      "The ground proximity warning system (GPWS) alerts the crew to terrain, to an unsafe descent and to windshear.",
  },
];

export const components: ComponentDefinition[] = [
  ...sensorComponents,
  ...SIDES.flatMap(defineRadios),
  {
    id: VOR,
    name: "VOR receivers",
    description:
      "Give the bearing to a VOR (very high frequency omnidirectional range) ground beacon. There is one in each navigation receiver.",
    failable: false,
    sources: INR_IDS,
    sourceLogic: "any",
    statusLabels: { ...FUNCTION_LABELS, degraded: "One of two working" },
    sourceCitation: TRAINING_MATERIAL,
  },
  ...SIDES.map(defineCcr),
  ...flightManagement,
  ...displays,
  ...SIDES.map(defineSurveillanceUnit),
  ...surveillanceFunctions,
];
