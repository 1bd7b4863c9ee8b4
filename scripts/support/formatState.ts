import { aircraft } from "@/data/aircraft";
import { getFlightControlMode } from "@/data/flightControlMode";
import { differsFromNormal, getStatus } from "@/simulation/componentStates";
import { selectEffects, selectOpenPoints } from "@/simulation/consequences";
import type { AircraftState } from "@/types/simulation";

function formatSection(title: string, lines: readonly string[]): string {
  return [title, ...(lines.length > 0 ? lines : ["None"])].join("\n  ");
}

function formatRow(tag: string, text: string): string {
  return `${tag.padEnd(14)}${text}`;
}

/** The readable form of `npm run evaluate`. */
export function formatState(state: AircraftState): string {
  const changedComponents = aircraft.content.components.filter(({ id }) =>
    differsFromNormal(aircraft, state, id)
  );
  const alertLines = state.alerts.map(({ level, text }) =>
    formatRow(level, text)
  );
  return [
    formatSection("Summary", [state.summary ?? "No failure is set."]),
    formatSection("Flight control mode", [getFlightControlMode(state)]),
    formatSection(
      "EICAS",
      state.isAlertingAvailable ? alertLines : ["Unavailable"]
    ),
    formatSection(
      "Changed statuses",
      changedComponents.map(({ id }) => formatRow(getStatus(state, id), id))
    ),
    formatSection(
      "Effects",
      selectEffects(aircraft, state).map(({ outcome, cardIds, text }) =>
        formatRow(outcome, `[${cardIds[0]}] ${text}`)
      )
    ),
    formatSection(
      "Open points",
      selectOpenPoints(aircraft, state).map(({ kind, note }) =>
        formatRow(kind, note)
      )
    ),
  ].join("\n\n");
}
