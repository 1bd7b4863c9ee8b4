import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { UnknownLink } from "@/components/app/UnknownLink";
import { CardScreen } from "@/components/card/CardScreen";
import { aircraft } from "@/data/aircraft";
import { findCard } from "@/simulation/lookup";

export default function CardRoute(): ReactNode {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  const card = findCard(aircraft, cardId);
  return card ? (
    <CardScreen card={card} key={card.id} />
  ) : (
    <UnknownLink subject="card" />
  );
}
