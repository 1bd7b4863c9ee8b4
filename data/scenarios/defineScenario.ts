import type { Scenario } from "@/types/content";

/** A quizzable scenario whose primary card is the first of `cardIds`. */
export function defineScenario(
  definition: Omit<Scenario, "primaryCardId" | "quizzable">
): Scenario {
  return {
    ...definition,
    primaryCardId: definition.cardIds[0],
    quizzable: true,
  };
}
