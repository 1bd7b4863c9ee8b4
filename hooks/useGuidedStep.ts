import { isSameFailureSet } from "@/simulation/failureSet";
import { type Guide, useAircraftStore } from "@/store/aircraftStore";
import type { ScenarioStep } from "@/types/content";

interface GuidedStep extends Guide {
  /** False once the user's own taps have led away from `step`. */
  isOnStep: boolean;
  nextStep: ScenarioStep | undefined;
  /** Such as "Step 3 of 4". */
  positionText: string;
  previousStep: ScenarioStep | undefined;
  step: ScenarioStep;
}

/** Null while no guided scenario is open. */
export function useGuidedStep(): GuidedStep | null {
  const guide = useAircraftStore((store) => store.guide);
  const failedIds = useAircraftStore((store) => store.state.failedIds);
  if (!guide) {
    return null;
  }
  const { steps, stepIndex } = guide;
  return {
    ...guide,
    step: steps[stepIndex],
    previousStep: steps[stepIndex - 1],
    nextStep: steps[stepIndex + 1],
    isOnStep: isSameFailureSet(steps[stepIndex].failedIds, failedIds),
    positionText: `Step ${stepIndex + 1} of ${steps.length}`,
  };
}
