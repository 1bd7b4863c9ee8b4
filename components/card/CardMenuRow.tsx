import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { getOutcomeIcon } from "@/components/ui/statusIcons";
import type { Outcome, SystemCard } from "@/types/content";
import type { AircraftState } from "@/types/simulation";
import { countAffectedParts, countFailures } from "@/utils/cardCounts";
import { switchToCard } from "@/utils/navigation";

interface CardMenuRowProps {
  card: SystemCard;
  isCurrent: boolean;
  state: AircraftState;
}

function summarizeCard(
  card: SystemCard,
  state: AircraftState
): { outcome: Outcome; detail: string } {
  const failureCount = countFailures(card, state);
  const affectedCount = countAffectedParts(card, state);
  if (failureCount > 0) {
    return {
      outcome: "lost",
      detail: `${failureCount} failed · ${affectedCount} affected`,
    };
  }
  return affectedCount > 0
    ? { outcome: "limited", detail: `${affectedCount} affected` }
    : { outcome: "kept", detail: "Normal" };
}

export function CardMenuRow({
  card,
  state,
  isCurrent,
}: CardMenuRowProps): ReactNode {
  const { outcome, detail } = summarizeCard(card, state);
  return (
    <ListRow
      detail={detail}
      icon={getOutcomeIcon(outcome)}
      isCompact
      isSelected={isCurrent}
      onPress={() => switchToCard(card.id)}
      title={card.title}
    />
  );
}
