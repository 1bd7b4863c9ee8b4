import type { Scenario } from "@/types/content";
import { guidedScenarios } from "./guidedScenarios";

export const scenarios: readonly Scenario[] = [...guidedScenarios];

export function findScenario(scenarioId: string): Scenario | undefined {
  return scenarios.find((scenario) => scenario.id === scenarioId);
}
