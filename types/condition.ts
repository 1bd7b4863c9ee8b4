export type ComponentId = string;

/** One supply route: `sourceId` is a direct source of `targetId`. */
export interface SupplyPair {
  sourceId: ComponentId;
  targetId: ComponentId;
}

/**
 * A test on the aircraft state. Fields combine with AND, so `{}` always holds.
 * "Lost" means failed or unavailable. A standby unit is neither lost nor
 * operating. An event or action is failed while set and standby otherwise.
 */
export interface Condition {
  /** Every id is lost. */
  all?: readonly ComponentId[];
  /** Every nested condition holds. */
  allOf?: readonly Condition[];
  /** At least one nested condition holds. */
  anyOf?: readonly Condition[];
  /** At least `minimumCount` of `ids` are lost. */
  atLeast?: { minimumCount: number; ids: readonly ComponentId[] };
  /** Every id is in the failure set. */
  failedIds?: readonly ComponentId[];
  /** No id is lost. */
  none?: readonly ComponentId[];
  /** The nested condition does not hold. */
  not?: Condition;
  /** No id is in the failure set. */
  notFailedIds?: readonly ComponentId[];
  /** No id is operating. */
  notOperatingIds?: readonly ComponentId[];
  /** Every id is operating. */
  operatingIds?: readonly ComponentId[];
  /** Every pair carries supply. */
  supplyPairs?: readonly SupplyPair[];
}
