import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { Sheet } from "@/components/ui/Sheet";
import { Colors } from "@/constants/colors";
import { useGuidedStep } from "@/hooks/useGuidedStep";
import { applyStep } from "@/store/aircraftStore";
import { ignoreDoubleTap } from "@/utils/ignoreDoubleTap";

export default function ScenarioStepRoute(): ReactNode {
  const guidedStep = useGuidedStep();
  if (!guidedStep) {
    return (
      <Sheet title="Step by step">
        <EmptyState
          iconName="footsteps-outline"
          message="Pick one of the first three under Scenarios to walk through it."
          title="No scenario is open"
        />
      </Sheet>
    );
  }
  const {
    scenarioTitle,
    positionText,
    step: currentStep,
    steps,
    isOnStep,
  } = guidedStep;
  return (
    <Sheet title={currentStep.title}>
      <AppText variant="lead">{currentStep.text}</AppText>
      {!isOnStep && (
        <AppText color={Colors.mutedText}>
          You have changed the failures since this step. Pick a step to return
          to it.
        </AppText>
      )}
      <ListSection title={`${scenarioTitle} · ${positionText}`}>
        {steps.map((step, index) => (
          <ListRow
            isSelected={isOnStep && step === currentStep}
            key={step.title}
            onPress={() => ignoreDoubleTap(() => applyStep(step))}
            text={step.title}
            title={`${index + 1}.`}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
