import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CardMenuRow } from "@/components/card/CardMenuRow";
import { Panel } from "@/components/ui/Panel";
import { Sheet } from "@/components/ui/Sheet";
import { aircraft } from "@/data/aircraft";
import { useAircraftStore } from "@/store/aircraftStore";

export default function CardsMenuRoute(): ReactNode {
  const { currentCardId } = useLocalSearchParams<{ currentCardId?: string }>();
  const state = useAircraftStore((store) => store.state);
  return (
    <Sheet title="Cards">
      <Panel>
        {aircraft.content.cards.map((card) => (
          <CardMenuRow
            card={card}
            isCurrent={card.id === currentCardId}
            key={card.id}
            state={state}
          />
        ))}
      </Panel>
    </Sheet>
  );
}
