import { getStatus, isOperating } from "@/simulation/componentStates";
import type { AircraftState } from "@/types/simulation";

const COMPUTED_MODES = ["normal", "secondary", "direct"] as const;

export type FlightControlMode =
  | (typeof COMPUTED_MODES)[number]
  | "backup-wiring";

export function getFlightControlMode(state: AircraftState): FlightControlMode {
  const operatingMode = COMPUTED_MODES.find((mode) =>
    isOperating(getStatus(state, `flight-control.mode.${mode}`))
  );
  return operatingMode ?? "backup-wiring";
}
