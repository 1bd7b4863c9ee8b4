import { useFocusEffect } from "expo-router";
import type { ReactNode } from "react";
import { SummaryBanner } from "@/components/card/SummaryBanner";
import { EntryButton } from "@/components/gallery/EntryButton";
import { GalleryHeader } from "@/components/gallery/GalleryHeader";
import { StorageNotice } from "@/components/gallery/StorageNotice";
import { SystemsHeading } from "@/components/gallery/SystemsHeading";
import { SystemTile } from "@/components/gallery/SystemTile";
import { AppText } from "@/components/ui/AppText";
import { Grid } from "@/components/ui/Grid";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Colors } from "@/constants/colors";
import { aircraft } from "@/data/aircraft";
import { SHORT_DISCLAIMER } from "@/data/notices";
import { useColumnCount } from "@/hooks/useColumnCount";
import { useFocusedAircraftState } from "@/hooks/useFocusedAircraftState";
import { silenceAurals } from "@/store/alertStore";

const MINIMUM_TILE_WIDTH = 170;
const MAXIMUM_COLUMN_COUNT = 5;

export default function GalleryRoute(): ReactNode {
  const state = useFocusedAircraftState();
  const columnCount = Math.min(
    useColumnCount(MINIMUM_TILE_WIDTH),
    MAXIMUM_COLUMN_COUNT
  );
  useFocusEffect(silenceAurals);
  return (
    <ScrollScreen
      footer={
        state.summary !== null && <SummaryBanner summary={state.summary} />
      }
      isWide
    >
      <GalleryHeader />
      <StorageNotice />
      <Grid columnCount={Math.min(columnCount, 2)}>
        <EntryButton
          href="/scenarios"
          iconName="flash-outline"
          key="scenarios"
          subtitle="A failure in one tap"
          title="Scenarios"
        />
        <EntryButton
          href="/quiz"
          iconName="school-outline"
          key="quiz"
          subtitle="Eight questions"
          title="Test yourself"
        />
      </Grid>
      <SystemsHeading />
      <Grid columnCount={columnCount}>
        {aircraft.content.cards.map((card) => (
          <SystemTile card={card} key={card.id} state={state} />
        ))}
      </Grid>
      <AppText color={Colors.mutedText} isCentered variant="caption">
        {SHORT_DISCLAIMER}
      </AppText>
    </ScrollScreen>
  );
}
