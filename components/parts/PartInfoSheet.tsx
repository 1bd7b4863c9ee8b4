import { type ReactNode, useState } from "react";
import { OpenPointSection } from "@/components/consequences/OpenPointSection";
import { AppText } from "@/components/ui/AppText";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { Deferred } from "@/components/ui/Deferred";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { Sheet } from "@/components/ui/Sheet";
import { Colors } from "@/constants/colors";
import { aircraft } from "@/data/aircraft";
import { useSheetState } from "@/hooks/useSheetState";
import { getStatus, isOperating } from "@/simulation/componentStates";
import { getCard, getComponent } from "@/simulation/lookup";
import { getStatusLabel } from "@/simulation/statusLabels";
import type { ComponentId } from "@/types/condition";
import { ignoreDoubleTap } from "@/utils/ignoreDoubleTap";
import { CauseSection } from "./CauseSection";
import { CriticalSection } from "./CriticalSection";
import { PartAction } from "./PartAction";
import { getPartIcon } from "./partProps";
import { SourceSection } from "./SourceSection";

/** Links to other parts open in the same sheet, so one Close returns to the drawing. */
export function PartInfoSheet({
  initialId,
}: {
  initialId: ComponentId;
}): ReactNode {
  const { state, quiz } = useSheetState();
  const [history, setHistory] = useState([initialId]);
  const [id, ...earlierIds] = history;
  const component = getComponent(aircraft, id);
  const partProps = {
    component,
    state,
    onOpenPart: (linkedId: ComponentId) =>
      ignoreDoubleTap(() => setHistory([linkedId, ...history])),
  };
  return (
    <Sheet
      footer={
        component.failable &&
        !quiz && <PartAction component={component} state={state} />
      }
      onBack={
        earlierIds.length > 0
          ? () => ignoreDoubleTap(() => setHistory(earlierIds))
          : undefined
      }
      title={component.name}
    >
      <ChipRow>
        <Chip
          icon={getPartIcon(state, id)}
          label={getStatusLabel(aircraft, state, id)}
        />
        <Chip label={getCard(aircraft, component.cardId).shortTitle} />
      </ChipRow>
      <AppText variant="lead">{component.description}</AppText>
      <CauseSection {...partProps} />
      <SourceSection {...partProps} group={component} />
      {isOperating(getStatus(state, id)) && (
        <Deferred>
          <CriticalSection {...partProps} />
        </Deferred>
      )}
      <OpenPointSection
        openPoints={aircraft.content.openPoints.filter(
          ({ componentId }) => componentId === id
        )}
      />
      <ListSection title="Source">
        <ListRow
          icon={{ name: "book-outline", color: Colors.mutedText }}
          text={component.sourceCitation}
        />
      </ListSection>
    </Sheet>
  );
}
