import {
  POSITIONS,
  type Position,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";

export type BackdriveAxis = "column" | "wheel" | "pedal";

export const BACKDRIVE_AXES: readonly BackdriveAxis[] = [
  "column",
  "wheel",
  "pedal",
];

/** The controls that each backdrive moves, inside a sentence. */
export const CONTROL_NAMES: Readonly<Record<BackdriveAxis, string>> = {
  column: "control columns",
  wheel: "control wheels",
  pedal: "rudder pedals",
};

export function getBackdriveId(axis: BackdriveAxis): ComponentId {
  return `autoflight.backdrive.${axis}`;
}

export function getComputerId({ id }: Position): ComponentId {
  return `autoflight.computer.${id}`;
}

export function getThrustManagementId({ id }: Side): ComponentId {
  return `autoflight.thrust-management.${id}`;
}

export function getServoId({ id }: Side): ComponentId {
  return `autoflight.autothrottle-servo.${id}`;
}

export const COMPUTER_IDS = POSITIONS.map(getComputerId);
export const THRUST_MANAGEMENT_IDS = SIDES.map(getThrustManagementId);
export const SERVO_IDS = SIDES.map(getServoId);
export const MCP = "autoflight.mcp";
export const AUTOPILOT = "autoflight.autopilot";
export const DISENGAGE_BAR = "autoflight.disengage-bar";
export const CAPTAIN_FLIGHT_DIRECTOR = "autoflight.flight-director.captain";
export const FIRST_OFFICER_FLIGHT_DIRECTOR =
  "autoflight.flight-director.first-officer";
export const FLIGHT_DIRECTOR_IDS = [
  CAPTAIN_FLIGHT_DIRECTOR,
  FIRST_OFFICER_FLIGHT_DIRECTOR,
];
export const BASIC_MODES = "autoflight.mode.basic";
export const FLCH_MODE = "autoflight.mode.flch";
export const LNAV_MODE = "autoflight.mode.lnav";
export const VNAV_MODE = "autoflight.mode.vnav";
export const APPROACH_MODE = "autoflight.mode.approach";
export const AUTOTHROTTLE = "autoflight.autothrottle";
export const AUTOLAND = "autoflight.autoland";
export const LAND_3 = "autoflight.land-3";
