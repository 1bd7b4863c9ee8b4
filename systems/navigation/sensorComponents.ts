import { HOT_BATTERY_BUS } from "@/systems/electrical/ids";
import { getCabinetId } from "@/systems/flight-controls/ids";
import {
  citeManual,
  citePreliminaryManual,
  TRAINING_MATERIAL,
} from "@/systems/shared/citations";
import type { ComponentDefinition } from "@/systems/shared/defineSystem";
import { matchAnyLost } from "@/systems/shared/groupConditions";
import {
  CENTER,
  POSITIONS,
  type Position,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import { requireAny } from "@/systems/shared/sources";
import {
  AHRU_IDS,
  AOA_VANE_IDS,
  BACKUP_AIRSPEED,
  BACKUP_ALTITUDE,
  GPS_IDS,
  getPitotId,
  getSideIds,
  getStaticId,
  INERTIAL_DATA,
  IRU_IDS,
  ISFD,
  PITOT_IDS,
  STATIC_IDS,
  VOTED_AIRSPEED,
  VOTED_ALTITUDE,
} from "./ids";

const AIR_DATA_CITATION = citeManual("11.20.3");

const INERTIAL_UNIT = {
  kind: "computer",
  sourceLogic: "priority",
  statusLabels: { degraded: "On backup power" },
} as const;

const VOTED_DATA = {
  failable: false,
  statusLabels: {
    normal: "Valid",
    degraded: "Fewer sources",
    unavailable: "No data",
  },
} as const;

const BACKUP_DATA = {
  failable: false,
  statusLabels: { backup: "In use", unavailable: "No data" },
  sourceCitation: AIR_DATA_CITATION,
} as const;

function defineInertialUnits(side: Side): ComponentDefinition[] {
  const { iru, ahru, instrumentBus, dcBus } = getSideIds(side);
  return [
    {
      ...INERTIAL_UNIT,
      id: iru,
      name: `${side.title} IRU`,
      description:
        "An inertial reference unit (IRU) senses the airplane’s motion to work out attitude, heading and position. It blends in satellite position, but can navigate without it.",
      sources: [instrumentBus, HOT_BATTERY_BUS],
      sourceCitation: citePreliminaryManual("11.20.3"),
    },
    {
      ...INERTIAL_UNIT,
      id: ahru,
      name: `${side.title} AHRU`,
      description:
        "An attitude and heading reference unit (AHRU) is a simpler inertial unit. It gives attitude and heading by itself, but position only with satellite data.",
      sources: [dcBus, HOT_BATTERY_BUS],
      sourceCitation: TRAINING_MATERIAL,
    },
  ];
}

function definePressureSensors(position: Position): ComponentDefinition[] {
  const standbyNote =
    position === CENTER ? " It also feeds the standby display." : "";
  return [
    {
      id: getPitotId(position),
      name: `${position.title} pitot system`,
      description: `One of three forward-facing probes that sense the pressure of the oncoming air, for airspeed. An air data module turns that pressure into a signal.${standbyNote}`,
      sourceCitation: AIR_DATA_CITATION,
    },
    {
      id: getStaticId(position),
      name: `${position.title} static system`,
      description: `Two flush ports and an air data module that sense the outside air pressure. Both altitude and airspeed need one of the three static systems.${standbyNote}`,
      sourceCitation: AIR_DATA_CITATION,
    },
  ];
}

function defineAoaVane(side: Side): ComponentDefinition {
  return {
    id: getSideIds(side).aoaVane,
    name: `${side.title} AOA vane`,
    description:
      "One of two vanes that swivel in the airflow to measure angle of attack (AOA), the angle at which the wing meets the air.",
    sourceCitation: AIR_DATA_CITATION,
  };
}

export const sensorComponents: ComponentDefinition[] = [
  ...SIDES.flatMap(defineInertialUnits),
  {
    ...VOTED_DATA,
    id: INERTIAL_DATA,
    name: "Inertial data",
    description:
      "The inertial reference system (IRS) compares its four units and gives the whole airplane one attitude and heading. The flight controls need it to stay in normal mode.",
    sources: [...IRU_IDS, ...AHRU_IDS],
    sourceLogic: "any",
    sourceCitation: citePreliminaryManual("11.20.4"),
  },
  ...POSITIONS.flatMap(definePressureSensors),
  ...SIDES.map(defineAoaVane),
  {
    ...VOTED_DATA,
    id: VOTED_AIRSPEED,
    name: "Voted airspeed",
    description:
      "The air data reference system (ADRS) compares the pitot and static systems and shows both pilots the same airspeed. The flight controls need it to stay in normal mode.",
    sources: [requireAny(...PITOT_IDS), requireAny(...STATIC_IDS)],
    sourceCitation: AIR_DATA_CITATION,
  },
  {
    ...VOTED_DATA,
    id: VOTED_ALTITUDE,
    name: "Voted altitude",
    description:
      "The air data reference system (ADRS) compares the three static systems and shows both pilots the same altitude.",
    sources: STATIC_IDS,
    sourceLogic: "any",
    sourceCitation: AIR_DATA_CITATION,
  },
  {
    ...BACKUP_DATA,
    id: BACKUP_AIRSPEED,
    name: "Backup airspeed (AOA SPD)",
    description:
      "An airspeed worked out from angle of attack (AOA) and inertial data, with no pitot probe. It replaces voted airspeed by itself, marked AOA SPD.",
    sources: [requireAny(...AOA_VANE_IDS), INERTIAL_DATA],
    activationCondition: { all: [VOTED_AIRSPEED] },
    takeoverText: "Took over from voted airspeed",
  },
  {
    ...BACKUP_DATA,
    id: BACKUP_ALTITUDE,
    name: "Backup altitude (GPS ALT)",
    description:
      "An altitude from the Global Positioning System (GPS) that replaces voted altitude by itself, marked GPS ALT. It is too coarse to hold an assigned flight level.",
    sources: GPS_IDS,
    sourceLogic: "any",
    activationCondition: { all: [VOTED_ALTITUDE] },
    takeoverText: "Took over from voted altitude",
  },
  {
    id: ISFD,
    name: "Standby display",
    description:
      "The integrated standby flight display (ISFD) works apart from the main displays. It has its own attitude sensors, reads the center pitot and static systems, and takes approach guidance from the left receiver.",
    sources: [getCabinetId("c1")],
    degradationCondition: matchAnyLost(getPitotId(CENTER), getStaticId(CENTER)),
    statusLabels: { degraded: "Air data unreliable" },
    sourceCitation: AIR_DATA_CITATION,
  },
];
