export interface Side {
  /** As in component ids and inside a sentence. */
  id: "left" | "right";
  /** As in EICAS lines. */
  letter: "L" | "R";
  /** As in numbered ids, such as `electrical.ac-bus.l1`. */
  prefix: "l" | "r";
  /** At the start of a sentence or name. */
  title: "Left" | "Right";
}

export const LEFT: Side = {
  id: "left",
  letter: "L",
  prefix: "l",
  title: "Left",
};
export const RIGHT: Side = {
  id: "right",
  letter: "R",
  prefix: "r",
  title: "Right",
};
export const CENTER = {
  id: "center",
  letter: "C",
  prefix: "c",
  title: "Center",
} as const;

export type Position = Side | typeof CENTER;

export const SIDES: readonly Side[] = [LEFT, RIGHT];
export const POSITIONS: readonly Position[] = [LEFT, CENTER, RIGHT];

export function getOppositeSide(side: Side): Side {
  return side === LEFT ? RIGHT : LEFT;
}
