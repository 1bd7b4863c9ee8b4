import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import type { IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Colors } from "@/constants/colors";
import { Spacing } from "@/constants/layout";
import { useGuidedStep } from "@/hooks/useGuidedStep";
import { useWindowLayout } from "@/hooks/useWindowLayout";
import { applyStep, closeGuide } from "@/store/aircraftStore";
import type { ScenarioStep } from "@/types/content";
import { ignoreDoubleTap } from "@/utils/ignoreDoubleTap";
import { openRoute } from "@/utils/navigation";

interface StepButtonProps {
  accessibilityLabel: string;
  iconName: IconName;
  step: ScenarioStep | undefined;
}

function StepButton({ step, ...buttonProps }: StepButtonProps): ReactNode {
  return (
    <IconButton
      {...buttonProps}
      isDisabled={!step}
      onPress={() => step && applyStep(step)}
      variant="filled"
    />
  );
}

export function ScenarioStepper(): ReactNode {
  const guidedStep = useGuidedStep();
  const { hasLargeText } = useWindowLayout();
  if (!guidedStep) {
    return null;
  }
  const { step, stepIndex, previousStep, nextStep, isOnStep, positionText } =
    guidedStep;
  const caption = isOnStep
    ? positionText
    : `You have left step ${stepIndex + 1}`;
  return (
    <View style={styles.stepper}>
      <SpringPressable
        accessibilityHint="Opens what changed and why"
        accessibilityLabel={`${caption}: ${step.title}`}
        onPress={() => openRoute("/step")}
        style={styles.title}
      >
        <AppText color={Colors.mutedText} variant="label">
          {caption}
          {isOnStep && !hasLargeText && (
            <AppText color={Colors.accent} variant="label">
              {"  ·  Read why"}
            </AppText>
          )}
        </AppText>
        <AppText
          color={isOnStep ? Colors.text : Colors.mutedText}
          variant="bodyStrong"
        >
          {step.title}
        </AppText>
      </SpringPressable>
      {isOnStep ? (
        <>
          <StepButton
            accessibilityLabel="Previous step"
            iconName="chevron-back"
            step={previousStep}
          />
          <StepButton
            accessibilityLabel="Next step"
            iconName="chevron-forward"
            step={nextStep}
          />
        </>
      ) : (
        <IconButton
          accessibilityLabel={`Return to step ${stepIndex + 1}`}
          iconName="arrow-undo"
          onPress={() => ignoreDoubleTap(() => applyStep(step))}
          variant="filled"
        />
      )}
      <IconButton
        accessibilityLabel="Close the scenario steps"
        iconName="close"
        onPress={() => ignoreDoubleTap(closeGuide)}
        variant="tonal"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1, justifyContent: "center", paddingLeft: Spacing.xs },
});
