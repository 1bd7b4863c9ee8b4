import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { array, parse, string } from "valibot";
import { aircraft } from "@/data/aircraft";
import { getFlightControlMode } from "@/data/flightControlMode";
import { scenarios } from "@/data/scenarios/scenarios";
import { getStatus } from "@/simulation/componentStates";
import { selectEffects } from "@/simulation/consequences";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { findComponent } from "@/simulation/lookup";
import type { AircraftState } from "@/types/simulation";
import { formatState } from "./support/formatState";
import { runCommand } from "./support/runCommand";

const INPUT_FORMAT =
  'Standard input must be a JSON array of failure sets, such as [["engine.left"], []]';
const FailureSetsSchema = array(
  array(string(INPUT_FORMAT), INPUT_FORMAT),
  INPUT_FORMAT
);
const STANDARD_INPUT = 0;

function evaluateFailureSets(failureSets: string[][]): AircraftState[] {
  const unknownIds = new Set(
    failureSets.flat().filter((id) => !findComponent(aircraft, id))
  );
  if (unknownIds.size > 0) {
    throw new Error(`Unknown component id: ${[...unknownIds].join(", ")}`);
  }
  return failureSets.map((failedIds) => evaluateAircraft(aircraft, failedIds));
}

function serializeState(state: AircraftState): object {
  return {
    statusById: Object.fromEntries(
      aircraft.content.components.map(({ id }) => [id, getStatus(state, id)])
    ),
    flightControlMode: getFlightControlMode(state),
    alerts: state.alerts.map(({ text, level, aural }) => ({
      text,
      level,
      aural,
    })),
    summary: state.summary,
    effects: selectEffects(aircraft, state).map(
      ({ text, severity, cardIds }) => ({ text, severity, cardIds })
    ),
  };
}

function createOutput(): string {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { json: { type: "boolean" }, content: { type: "boolean" } },
  });
  if (values.content) {
    const { cards, components, alerts } = aircraft.content;
    return JSON.stringify({ cards, components, alerts, scenarios });
  }
  if (values.json) {
    const failureSets = parse(
      FailureSetsSchema,
      JSON.parse(readFileSync(STANDARD_INPUT, "utf8"))
    );
    return JSON.stringify(evaluateFailureSets(failureSets).map(serializeState));
  }
  const [state] = evaluateFailureSets([positionals]);
  return formatState(state);
}

runCommand(createOutput);
