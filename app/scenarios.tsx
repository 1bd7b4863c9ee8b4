import { useFocusEffect } from "expo-router";
import type { ReactNode } from "react";
import { ScenarioGroup } from "@/components/scenarios/ScenarioGroup";
import { Deferred } from "@/components/ui/Deferred";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { aircraft } from "@/data/aircraft";
import { scenarios } from "@/data/scenarios/scenarios";
import { silenceAurals } from "@/store/alertStore";

export default function ScenariosRoute(): ReactNode {
  useFocusEffect(silenceAurals);
  return (
    <ScrollScreen header={<ScreenHeader title="Scenarios" />} isWide>
      <ScenarioGroup
        scenarios={scenarios.filter(({ steps }) => steps)}
        title="Step by step"
      />
      <Deferred>
        {aircraft.content.cards.map((card) => (
          <ScenarioGroup
            key={card.id}
            scenarios={scenarios.filter(
              ({ steps, primaryCardId }) => !steps && primaryCardId === card.id
            )}
            title={card.title}
          />
        ))}
      </Deferred>
    </ScrollScreen>
  );
}
