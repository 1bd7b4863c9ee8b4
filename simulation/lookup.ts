import type { Component } from "@/types/component";
import type { ComponentId } from "@/types/condition";
import type { SystemCard } from "@/types/content";
import type { CompiledAircraft, CompiledComponent } from "@/types/simulation";
import { getComponentIndex } from "./references";

/** Throws on an unknown id. */
export function getNode(
  { graph }: CompiledAircraft,
  id: ComponentId
): CompiledComponent {
  return graph.nodes[getComponentIndex(graph.indexById, id)];
}

/** For ids from the content. Throws on an unknown id. */
export function getComponent(
  aircraft: CompiledAircraft,
  id: ComponentId
): Component {
  return getNode(aircraft, id).component;
}

/** For ids from a link or from storage. */
export function findComponent(
  aircraft: CompiledAircraft,
  id: string
): Component | undefined {
  return aircraft.graph.indexById.has(id)
    ? getComponent(aircraft, id)
    : undefined;
}

/** For ids from a link or from storage. */
export function findCard(
  aircraft: CompiledAircraft,
  cardId: string
): SystemCard | undefined {
  return aircraft.content.cards.find((card) => card.id === cardId);
}

/** For ids from the content. Throws on an unknown id. */
export function getCard(
  aircraft: CompiledAircraft,
  cardId: string
): SystemCard {
  const card = findCard(aircraft, cardId);
  if (!card) {
    throw new Error(`Unknown card id "${cardId}"`);
  }
  return card;
}
