import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { getOutcomeIcon } from "@/components/ui/statusIcons";
import { Colors, StatusColors } from "@/constants/colors";
import { Radius, Spacing } from "@/constants/layout";
import { aircraft } from "@/data/aircraft";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import type { QuizRound } from "@/store/quizStore";
import { ignoreDoubleTap } from "@/utils/ignoreDoubleTap";
import { closeRoute, openConsequences } from "@/utils/navigation";
import { formatCount } from "@/utils/text";
import { RoundProgress } from "./RoundProgress";

export function ResultScreen({
  round,
  onStartRound,
}: {
  round: QuizRound;
  onStartRound: () => void;
}): ReactNode {
  const { questions, results } = round;
  const missedScenarios = questions.filter(
    (_, index) => results[index] === "missed"
  );
  const knownScenarios = questions.filter(
    (_, index) => results[index] === "got"
  );
  return (
    <ScrollScreen
      footer={
        <ButtonPair
          primary={{
            label: "Another round",
            onPress: () => ignoreDoubleTap(onStartRound),
          }}
          secondary={{ label: "Done", onPress: closeRoute }}
        />
      }
      header={
        <ScreenHeader
          backIconName="close"
          backLabel="Close"
          title="Round complete"
        />
      }
    >
      <View style={styles.scorePanel}>
        <AppText color={Colors.mutedText} variant="overline">
          Your score
        </AppText>
        <AppText
          accessibilityLabel={`${knownScenarios.length} out of ${questions.length}`}
          variant="score"
        >
          {knownScenarios.length} / {questions.length}
        </AppText>
        <RoundProgress round={round} />
        <AppText isCentered variant="lead">
          {missedScenarios.length === 0
            ? "A clean round. You knew every one."
            : `${formatCount(missedScenarios.length, "scenario")} will come back in a later round.`}
        </AppText>
      </View>
      <ListSection title="Missed">
        {missedScenarios.map(({ id, question, failedIds }) => (
          <ListRow
            detail={evaluateAircraft(aircraft, failedIds).summary ?? undefined}
            icon={{ name: "refresh-circle", color: StatusColors.degraded }}
            key={id}
            onPress={() => openConsequences(id)}
            title={question}
          />
        ))}
      </ListSection>
      <ListSection title="Got it">
        {knownScenarios.map(({ id, title }) => (
          <ListRow
            icon={getOutcomeIcon("kept")}
            key={id}
            onPress={() => openConsequences(id)}
            text={title}
          />
        ))}
      </ListSection>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  scorePanel: {
    alignItems: "center",
    gap: Spacing.sm,
    marginTop: Spacing.xs,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.xl,
    borderWidth: 1,
    borderColor: Colors.accentBorder,
    borderRadius: Radius.sheet,
    backgroundColor: Colors.accentSurface,
  },
});
