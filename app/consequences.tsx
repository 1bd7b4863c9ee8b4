import type { ReactNode } from "react";
import { BackupSection } from "@/components/consequences/BackupSection";
import { EffectSections } from "@/components/consequences/EffectSections";
import { FlightDeckSections } from "@/components/consequences/FlightDeckSections";
import { FlightStatusPanel } from "@/components/consequences/FlightStatusPanel";
import { LandingSection } from "@/components/consequences/LandingSection";
import { OpenPointSection } from "@/components/consequences/OpenPointSection";
import { AppText } from "@/components/ui/AppText";
import { Deferred } from "@/components/ui/Deferred";
import { EmptyState } from "@/components/ui/EmptyState";
import { Sheet } from "@/components/ui/Sheet";
import { aircraft } from "@/data/aircraft";
import { useSheetState } from "@/hooks/useSheetState";
import { selectOpenPoints } from "@/simulation/consequences";

export default function ConsequencesRoute(): ReactNode {
  const { state, lines, quiz } = useSheetState();
  if (state.summary === null) {
    return (
      <Sheet title="What is left">
        <EmptyState
          iconName="airplane-outline"
          message="No failure is set. Tap a part on any card, or pick a scenario, and its consequences appear here."
          title="Everything works"
        />
      </Sheet>
    );
  }
  return (
    <Sheet isFullHeight title="What is left">
      <AppText variant="lead">{state.summary}</AppText>
      <FlightStatusPanel state={state} />
      <BackupSection quiz={quiz} state={state} />
      <LandingSection state={state} />
      <Deferred>
        <EffectSections hasCardLinks={!quiz} state={state} />
        <FlightDeckSections
          isAlertingAvailable={state.isAlertingAvailable}
          lines={lines}
        />
        <OpenPointSection openPoints={selectOpenPoints(aircraft, state)} />
      </Deferred>
    </Sheet>
  );
}
