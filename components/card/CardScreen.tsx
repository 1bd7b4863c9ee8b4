import { type ReactNode, useEffect } from "react";
import { EicasPanel } from "@/components/alerts/EicasPanel";
import { LandingSection } from "@/components/consequences/LandingSection";
import { ScenarioStepper } from "@/components/scenarios/ScenarioStepper";
import { DrawingScreen } from "@/components/schematic/DrawingScreen";
import { ZoomableSchematic } from "@/components/schematic/ZoomableSchematic";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { aircraft } from "@/data/aircraft";
import { useWindowLayout } from "@/hooks/useWindowLayout";
import { useZoom } from "@/hooks/useZoom";
import { findUnmetPrecondition } from "@/simulation/failureSet";
import { getComponent } from "@/simulation/lookup";
import { toggleComponent, useAircraftStore } from "@/store/aircraftStore";
import { cancelLamp, useAlertStore } from "@/store/alertStore";
import { markCardExplored } from "@/store/progressStore";
import type { ComponentId } from "@/types/condition";
import type { SystemCard } from "@/types/content";
import { openPartInfo, openPartsList } from "@/utils/navigation";
import { CardToolbar } from "./CardToolbar";
import { MuteButton } from "./MuteButton";
import { SummaryBanner } from "./SummaryBanner";

function handleComponentTap(id: ComponentId): void {
  const { state } = useAircraftStore.getState();
  if (
    getComponent(aircraft, id).failable &&
    !findUnmetPrecondition(aircraft, state, id)
  ) {
    toggleComponent(id);
  } else {
    openPartInfo(id);
  }
}

export function CardScreen({ card }: { card: SystemCard }): ReactNode {
  const state = useAircraftStore((store) => store.state);
  const lines = useAlertStore((store) => store.lines);
  const canceledLampIds = useAlertStore((store) => store.canceledLampIds);
  const zoom = useZoom();
  const { isTablet, isTabletLandscape } = useWindowLayout();

  useEffect(() => markCardExplored(card.id), [card.id]);

  return (
    <DrawingScreen
      controls={<CardToolbar card={card} zoom={zoom} />}
      details={
        <>
          <ScenarioStepper />
          <EicasPanel
            canceledLampIds={canceledLampIds}
            isAlertingAvailable={state.isAlertingAvailable}
            lines={lines}
            onCancelLamp={cancelLamp}
          />
          {isTabletLandscape && <LandingSection state={state} />}
        </>
      }
      drawing={
        <ZoomableSchematic
          card={card}
          onLongPressComponent={openPartInfo}
          onTapComponent={handleComponentTap}
          state={state}
          zoom={zoom}
        />
      }
      header={
        <ScreenHeader title={isTablet ? card.title : card.shortTitle}>
          <IconButton
            accessibilityLabel="Parts list"
            iconName="list-outline"
            onPress={() => openPartsList(card.id)}
          />
          <MuteButton />
        </ScreenHeader>
      }
      intro={<SummaryBanner summary={state.summary} />}
    />
  );
}
