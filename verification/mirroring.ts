import memoize from "lodash.memoize";
import type { ComponentId } from "@/types/condition";

const ID_TOKEN_PAIRS = [
  ["left", "right"],
  ["l1", "r1"],
  ["l2", "r2"],
  ["captain", "first-officer"],
  ["ace.c1", "ace.c2"],
  ["cabinet.c1", "cabinet.c2"],
  ["tru.c1", "tru.c2"],
  ["brake.1", "brake.4"],
  ["brake.2", "brake.3"],
  ["brake.5", "brake.8"],
  ["brake.6", "brake.7"],
  ...[1, 2, 3, 4, 5, 6, 7].map((panel) => [
    `spoiler.${panel}`,
    `spoiler.${15 - panel}`,
  ]),
];

const ALERT_TOKEN_PAIRS = [
  ["L+C+R", "L+C+R"],
  ["L+R", "L+R"],
  ["L", "R"],
  ["L1", "R1"],
  ["L2", "R2"],
];

/** Returns a function that swaps the two tokens of each pair. Where tokens overlap, the earlier pair applies. */
function createTokenSwap(pairs: readonly string[][]): (text: string) => string {
  const counterpartByToken: Record<string, string> = Object.fromEntries(
    pairs.flatMap(([first, second]) => [
      [first, second],
      [second, first],
    ])
  );
  const alternatives = Object.keys(counterpartByToken)
    .join("|")
    .replace(/[.+]/g, "\\$&");
  const pattern = new RegExp(`\\b(${alternatives})\\b`, "g");
  return memoize((text: string) =>
    text.replace(pattern, (token) => counterpartByToken[token])
  );
}

/** The same part on the other side. A part on the centerline is its own mirror. */
export const mirrorId: (id: ComponentId) => ComponentId =
  createTokenSwap(ID_TOKEN_PAIRS);

export const mirrorAlertText: (text: string) => string =
  createTokenSwap(ALERT_TOKEN_PAIRS);
