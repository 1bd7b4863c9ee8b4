import type { Scenario } from "@/types/content";
import { avionicsScenarios } from "./avionicsScenarios";
import { environmentalScenarios } from "./environmentalScenarios";
import { flightControlScenarios } from "./flightControlScenarios";
import { fuelAndFireScenarios } from "./fuelAndFireScenarios";
import { guidedScenarios } from "./guidedScenarios";
import { hydraulicScenarios } from "./hydraulicScenarios";
import { powerScenarios } from "./powerScenarios";

export const scenarios: readonly Scenario[] = [
  ...guidedScenarios,
  ...powerScenarios,
  ...hydraulicScenarios,
  ...flightControlScenarios,
  ...avionicsScenarios,
  ...environmentalScenarios,
  ...fuelAndFireScenarios,
];

export function findScenario(scenarioId: string): Scenario | undefined {
  return scenarios.find((scenario) => scenario.id === scenarioId);
}
