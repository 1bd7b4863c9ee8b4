import { type Href, router } from "expo-router";
import type { ComponentId } from "@/types/condition";
import { ignoreDoubleTap } from "./ignoreDoubleTap";

/**
 * The `quiz` route parameter of a sheet. Without it the sheet shows the user's
 * aircraft. With it the sheet is read-only and shows the scenario of that id,
 * or the normal aircraft for `UNREVEALED_QUESTION`.
 */
export type QuizParameter = string | undefined;

export const UNREVEALED_QUESTION = "unrevealed";

export function openRoute(href: Href): void {
  ignoreDoubleTap(() => router.push(href));
}

export function closeRoute(): void {
  ignoreDoubleTap(() => router.back());
}

export function returnToGallery(): void {
  ignoreDoubleTap(() => router.dismissTo("/"));
}

export function getCardHref(cardId: string): Href {
  return { pathname: "/card/[cardId]", params: { cardId } };
}

/** From a sheet: closes it and shows `cardId` in place of the current card. */
export function switchToCard(cardId: string): void {
  ignoreDoubleTap(() => router.dismissTo(getCardHref(cardId)));
}

export function openPartInfo(
  componentId: ComponentId,
  quiz?: QuizParameter
): void {
  openRoute({ pathname: "/part/[componentId]", params: { componentId, quiz } });
}

export function openPartsList(cardId: string, quiz?: QuizParameter): void {
  openRoute({ pathname: "/parts/[cardId]", params: { cardId, quiz } });
}

export function openConsequences(quiz: QuizParameter): void {
  openRoute({ pathname: "/consequences", params: { quiz } });
}
