import { L2, R2 } from "@/systems/electrical/channels";
import {
  CENTER_FLIGHT_CONTROLS,
  LEFT_SYSTEM,
  RIGHT_SYSTEM,
} from "@/systems/hydraulics/ids";
import type { ComponentId } from "@/types/condition";
import {
  type CabinetKey,
  getSpoilerId,
  LEFT_AILERON,
  LEFT_ELEVATOR,
  LEFT_FLAPERON,
  type PairedSurfaceType,
  RIGHT_AILERON,
  RIGHT_ELEVATOR,
  RIGHT_FLAPERON,
  RUDDER,
  STABILIZER_L2,
  STABILIZER_R2,
} from "./ids";

interface PowerSource {
  id: ComponentId;
  /** As on the manual's diagram: the hydraulic system, or E for electric. */
  letter: "L" | "C" | "R" | "E";
  /** Inside a sentence. */
  name: string;
}

/** An actuator needs both its power source and its ACE. */
export interface Actuator {
  aceKey: CabinetKey;
  /** The backup wiring signals it while no ACE operates. */
  hasBackupWiring?: boolean;
  power: PowerSource;
}

export type SurfaceType = PairedSurfaceType | "rudder" | "spoiler";

export interface Surface {
  actuators: readonly Actuator[];
  id: ComponentId;
  name: string;
  type: SurfaceType;
}

export interface StabilizerChannel {
  /** Either ACE is enough. */
  aceKeys: readonly CabinetKey[];
  id: ComponentId;
  label: "L2" | "R2";
  power: PowerSource;
}

const HYDRAULIC_L: PowerSource = {
  id: LEFT_SYSTEM,
  letter: "L",
  name: "left hydraulics",
};
const HYDRAULIC_C: PowerSource = {
  id: CENTER_FLIGHT_CONTROLS,
  letter: "C",
  name: "center hydraulics",
};
const HYDRAULIC_R: PowerSource = {
  id: RIGHT_SYSTEM,
  letter: "R",
  name: "right hydraulics",
};
const BUS_L2: PowerSource = {
  id: L2.bus,
  letter: "E",
  name: "electrical bus L2",
};
const BUS_R2: PowerSource = {
  id: R2.bus,
  letter: "E",
  name: "electrical bus R2",
};

export const HYDRAULIC_SOURCES = [HYDRAULIC_L, HYDRAULIC_C, HYDRAULIC_R];
export const HYDRAULIC_SOURCE_IDS = HYDRAULIC_SOURCES.map(({ id }) => id);
export const ELECTRIC_SOURCE_IDS = [BUS_L2.id, BUS_R2.id];

export const SPOILER_COUNT = 14;

function createActuator(power: PowerSource, aceKey: CabinetKey): Actuator {
  return { power, aceKey };
}

/** Panels are numbered from the left wing tip. Mirrored panels share a power source and an ACE. */
function createSpoilerPair(
  leftPanelNumber: number,
  actuator: Actuator
): Surface[] {
  return [leftPanelNumber, SPOILER_COUNT + 1 - leftPanelNumber].map(
    (panelNumber) => ({
      id: getSpoilerId(panelNumber),
      name: `Spoiler ${panelNumber}`,
      type: "spoiler",
      actuators: [actuator],
    })
  );
}

/** The power source and the ACE of every actuator. */
export const SURFACES: readonly Surface[] = [
  {
    id: LEFT_AILERON,
    name: "Left aileron",
    type: "aileron",
    actuators: [
      createActuator(HYDRAULIC_L, "left"),
      createActuator(HYDRAULIC_C, "c1"),
    ],
  },
  {
    id: RIGHT_AILERON,
    name: "Right aileron",
    type: "aileron",
    actuators: [
      createActuator(HYDRAULIC_C, "c2"),
      createActuator(HYDRAULIC_R, "right"),
    ],
  },
  {
    id: LEFT_FLAPERON,
    name: "Left flaperon",
    type: "flaperon",
    actuators: [
      createActuator(HYDRAULIC_L, "c2"),
      createActuator(HYDRAULIC_R, "right"),
    ],
  },
  {
    id: RIGHT_FLAPERON,
    name: "Right flaperon",
    type: "flaperon",
    actuators: [
      createActuator(HYDRAULIC_L, "left"),
      createActuator(HYDRAULIC_C, "c1"),
    ],
  },
  {
    id: LEFT_ELEVATOR,
    name: "Left elevator",
    type: "elevator",
    actuators: [
      createActuator(HYDRAULIC_L, "left"),
      createActuator(HYDRAULIC_C, "c1"),
    ],
  },
  {
    id: RIGHT_ELEVATOR,
    name: "Right elevator",
    type: "elevator",
    actuators: [
      createActuator(HYDRAULIC_C, "c2"),
      createActuator(HYDRAULIC_R, "right"),
    ],
  },
  {
    id: RUDDER,
    name: "Rudder",
    type: "rudder",
    actuators: [
      createActuator(HYDRAULIC_L, "left"),
      createActuator(HYDRAULIC_C, "c1"),
      createActuator(HYDRAULIC_R, "right"),
    ],
  },
  ...createSpoilerPair(1, createActuator(HYDRAULIC_C, "c1")),
  ...createSpoilerPair(2, createActuator(HYDRAULIC_R, "right")),
  ...createSpoilerPair(3, createActuator(HYDRAULIC_L, "left")),
  ...createSpoilerPair(4, {
    ...createActuator(BUS_R2, "c2"),
    hasBackupWiring: true,
  }),
  ...createSpoilerPair(5, createActuator(BUS_L2, "left")),
  ...createSpoilerPair(6, createActuator(HYDRAULIC_R, "right")),
  ...createSpoilerPair(7, createActuator(HYDRAULIC_C, "c2")),
];

export const STABILIZER_CHANNELS: readonly StabilizerChannel[] = [
  { id: STABILIZER_L2, label: "L2", power: BUS_L2, aceKeys: ["left", "c1"] },
  { id: STABILIZER_R2, label: "R2", power: BUS_R2, aceKeys: ["c2", "right"] },
];

export const SPOILER_IDS = SURFACES.filter(
  ({ type }) => type === "spoiler"
).map(({ id }) => id);

/** The ailerons, flaperons, elevators and rudder. */
export const PRIMARY_SURFACE_IDS = SURFACES.filter(
  ({ type }) => type !== "spoiler"
).map(({ id }) => id);

export const SPOILER_NUMBERS = Array.from(
  { length: SPOILER_COUNT },
  (_, index) => index + 1
);

export function listActuators(surfaceId: ComponentId): Actuator[] {
  return SURFACES.filter(({ id }) => id === surfaceId).flatMap(
    ({ actuators }) => actuators
  );
}

export function listSpoilerNumbers(
  isMatch: (actuator: Actuator) => boolean
): number[] {
  return SPOILER_NUMBERS.filter((panelNumber) =>
    listActuators(getSpoilerId(panelNumber)).some(isMatch)
  );
}

export const ELECTRIC_SPOILER_IDS = listSpoilerNumbers(
  ({ power }) => power.letter === "E"
).map(getSpoilerId);

export const BACKUP_WIRED_SPOILER_IDS = listSpoilerNumbers(
  ({ hasBackupWiring = false }) => hasBackupWiring
).map(getSpoilerId);
