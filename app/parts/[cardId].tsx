import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { UnknownLink } from "@/components/app/UnknownLink";
import { Legend } from "@/components/parts/Legend";
import { PartRow } from "@/components/parts/PartRow";
import { Deferred } from "@/components/ui/Deferred";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { Sheet } from "@/components/ui/Sheet";
import { aircraft } from "@/data/aircraft";
import { useSheetState } from "@/hooks/useSheetState";
import { findCard, getComponent } from "@/simulation/lookup";
import type { ComponentRole } from "@/types/component";
import type { ComponentId } from "@/types/condition";
import type { SystemCard } from "@/types/content";

function groupComponentIds({
  componentIds,
  drawingPaths,
}: SystemCard): Record<string, ComponentId[]> {
  const drawnIds = new Set(
    drawingPaths.flatMap((element) =>
      element.kind === "shape" ? element.componentId : []
    )
  );
  function listIdsByRole(role: ComponentRole): ComponentId[] {
    return componentIds.filter(
      (id) => getComponent(aircraft, id).role === role
    );
  }
  return {
    "Crew actions": listIdsByRole("action"),
    Parts: listIdsByRole("part"),
    Events: listIdsByRole("event"),
    "From other cards": [...drawnIds].filter(
      (id) => !componentIds.includes(id)
    ),
  };
}

export default function PartsListRoute(): ReactNode {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  const { state, quiz } = useSheetState();
  const card = findCard(aircraft, cardId);
  if (!card) {
    return <UnknownLink subject="card" />;
  }
  return (
    <Sheet isFullHeight title={card.title}>
      <Legend />
      <Deferred>
        {Object.entries(groupComponentIds(card)).map(([title, ids]) => (
          <ListSection key={title} title={title}>
            {ids.map((id) => (
              <PartRow
                component={getComponent(aircraft, id)}
                key={id}
                quiz={quiz}
                state={state}
              />
            ))}
          </ListSection>
        ))}
        <ListSection title="Abbreviations">
          {Object.entries(card.glossary).map(([term, meaning]) => (
            <ListRow detail={meaning} key={term} title={term} />
          ))}
        </ListSection>
      </Deferred>
    </Sheet>
  );
}
