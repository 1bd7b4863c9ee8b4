import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { getOutcomeIcon } from "@/components/ui/statusIcons";
import { TextButton } from "@/components/ui/TextButton";
import { aircraft } from "@/data/aircraft";
import { selectEffects } from "@/simulation/consequences";
import { getCard, getComponent } from "@/simulation/lookup";
import type { AircraftState } from "@/types/simulation";
import { countAffectedParts } from "@/utils/cardCounts";
import { switchToCard } from "@/utils/navigation";

/** One section per affected system, those with a failure first. */
export function EffectSections({
  state,
  hasCardLinks,
}: {
  state: AircraftState;
  hasCardLinks: boolean;
}): ReactNode {
  const effects = selectEffects(aircraft, state);
  const failedCardIds = state.failedIds.map(
    (id) => getComponent(aircraft, id).cardId
  );
  const effectCardIds = effects.map(({ cardIds }) => cardIds[0]);
  const orderedCardIds = new Set([
    ...effectCardIds.filter((cardId) => failedCardIds.includes(cardId)),
    ...effectCardIds,
  ]);
  const sections = [...orderedCardIds].map((cardId) => {
    const { shortTitle } = getCard(aircraft, cardId);
    return (
      <ListSection
        action={
          hasCardLinks && (
            <TextButton
              accessibilityLabel={`Open the ${shortTitle} card`}
              label="Open card"
              onPress={() => switchToCard(cardId)}
            />
          )
        }
        key={cardId}
        title={shortTitle}
      >
        {effects
          .filter(({ cardIds }) => cardIds[0] === cardId)
          .map(({ id, text, outcome }) => (
            <ListRow icon={getOutcomeIcon(outcome)} key={id} text={text} />
          ))}
      </ListSection>
    );
  });
  const relatedCardIds = effects.flatMap(({ cardIds }) => cardIds);
  const otherCards = aircraft.content.cards.filter(
    (card) =>
      !orderedCardIds.has(card.id) &&
      (relatedCardIds.includes(card.id) || countAffectedParts(card, state) > 0)
  );
  return (
    <>
      {sections}
      {hasCardLinks && (
        <ListSection title="Related cards">
          {otherCards.map(({ id, title }) => (
            <ListRow key={id} onPress={() => switchToCard(id)} text={title} />
          ))}
        </ListSection>
      )}
    </>
  );
}
