import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { EicasPanel } from "@/components/alerts/EicasPanel";
import { SummaryBanner } from "@/components/card/SummaryBanner";
import { LandingSection } from "@/components/consequences/LandingSection";
import { DrawingScreen } from "@/components/schematic/DrawingScreen";
import { ZoomableSchematic } from "@/components/schematic/ZoomableSchematic";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Colors } from "@/constants/colors";
import { Spacing } from "@/constants/layout";
import { aircraft } from "@/data/aircraft";
import { useWindowLayout } from "@/hooks/useWindowLayout";
import { useZoom } from "@/hooks/useZoom";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { getCard } from "@/simulation/lookup";
import type { QuizRound } from "@/store/quizStore";
import type { ComponentId } from "@/types/condition";
import type { Scenario } from "@/types/content";
import type { LampId } from "@/types/userData";
import { ignoreDoubleTap } from "@/utils/ignoreDoubleTap";
import {
  openPartInfo,
  openPartsList,
  UNREVEALED_QUESTION,
} from "@/utils/navigation";
import { RoundProgress } from "./RoundProgress";

function QuestionControls({
  round: { isRevealed, revealAnswer, answerQuestion },
}: {
  round: QuizRound;
}): ReactNode {
  return (
    <View style={styles.controls}>
      {isRevealed ? (
        <ButtonPair
          primary={{
            label: "Got it",
            variant: "success",
            onPress: () => ignoreDoubleTap(() => answerQuestion("got")),
          }}
          secondary={{
            label: "Missed",
            onPress: () => ignoreDoubleTap(() => answerQuestion("missed")),
          }}
        />
      ) : (
        <Button
          label="Show what’s left"
          onPress={() => ignoreDoubleTap(revealAnswer)}
        />
      )}
    </View>
  );
}

export function QuestionScreen({
  round,
  scenario,
}: {
  round: QuizRound;
  scenario: Scenario;
}): ReactNode {
  const { isRevealed, results, questions } = round;
  const zoom = useZoom();
  const { isTabletLandscape } = useWindowLayout();
  const [canceledLampIds, setCanceledLampIds] = useState<LampId[]>([]);
  const card = getCard(aircraft, scenario.primaryCardId);
  const state = isRevealed
    ? evaluateAircraft(aircraft, scenario.failedIds)
    : aircraft.normalState;
  const quiz = isRevealed ? scenario.id : UNREVEALED_QUESTION;
  const announcement =
    state.summary ?? `${scenario.question} ${scenario.prompt}`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  function explainPart(id: ComponentId): void {
    openPartInfo(id, quiz);
  }

  return (
    <DrawingScreen
      controls={<QuestionControls round={round} />}
      details={
        isRevealed && (
          <>
            <EicasPanel
              canceledLampIds={canceledLampIds}
              isAlertingAvailable={state.isAlertingAvailable}
              lines={state.alerts}
              onCancelLamp={(lampId) =>
                setCanceledLampIds([...canceledLampIds, lampId])
              }
              quiz={quiz}
            />
            {isTabletLandscape && <LandingSection state={state} />}
          </>
        )
      }
      drawing={
        <>
          <ZoomableSchematic
            card={card}
            onLongPressComponent={explainPart}
            onTapComponent={explainPart}
            state={state}
            zoom={zoom}
          />
          {zoom.isZoomed && (
            <Button
              label="Fit"
              onPress={() => ignoreDoubleTap(zoom.fitDrawing)}
              style={styles.fitButton}
              variant="secondary"
            />
          )}
        </>
      }
      header={
        <>
          <ScreenHeader
            backIconName="close"
            backLabel="Leave the round"
            title="Test yourself"
          >
            <AppText
              accessibilityLabel={`Question ${results.length + 1} of ${questions.length}`}
              variant="subheading"
            >
              {results.length + 1} / {questions.length}
            </AppText>
            <IconButton
              accessibilityLabel="Parts list"
              iconName="list-outline"
              onPress={() => openPartsList(card.id, quiz)}
            />
          </ScreenHeader>
          <RoundProgress round={round} />
        </>
      }
      intro={
        <>
          <View style={styles.question}>
            {!isRevealed && (
              <AppText color={Colors.mutedText} variant="overline">
                {card.shortTitle}
              </AppText>
            )}
            <AppText variant={isRevealed ? "bodyStrong" : "heading"}>
              {scenario.question}
            </AppText>
            <AppText
              color={Colors.mutedText}
              variant={isRevealed ? "caption" : "lead"}
            >
              {scenario.prompt}
            </AppText>
          </View>
          {isRevealed && <SummaryBanner quiz={quiz} summary={state.summary} />}
        </>
      }
      prefersSideIntro
    />
  );
}

const styles = StyleSheet.create({
  question: {
    gap: Spacing.xs,
    paddingHorizontal: Spacing.xs,
    paddingBottom: Spacing.sm,
  },
  controls: { paddingVertical: Spacing.md },
  fitButton: { position: "absolute", right: Spacing.xs, bottom: Spacing.xs },
});
