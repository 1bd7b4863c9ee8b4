import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";
import { aircraft } from "@/data/aircraft";
import { getStatus } from "@/simulation/componentStates";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { findUnmetPrecondition } from "@/simulation/failureSet";
import { getComponent } from "@/simulation/lookup";
import { matchesCondition } from "@/simulation/matchesCondition";
import { listConditionIds, listSourceIds } from "@/simulation/references";
import type { Source } from "@/types/component";
import type { ComponentId, Condition } from "@/types/condition";
import type { AircraftState } from "@/types/simulation";
import { listFailableIds } from "@/verification/failureSets";

// The draw functions only propose failure sets. `evaluateAircraft` decides what each set shows.

const SEED = 7879;
const ATTEMPTS_PER_ENTRY = 20_000;
const MAXIMUM_UPSTREAM_DEPTH = 6;

interface SearchEntry {
  /** Directs the search. */
  condition: Condition;
  isShown: (state: AircraftState) => boolean;
}

interface DrawContext {
  /** The number of components between the entry's condition and the current one. */
  depth: number;
  random: () => number;
}

const failableIds = listFailableIds(aircraft);

/** One random element of `items` in an array, which is empty if `items` is. */
function drawOne<Item>(
  { random }: DrawContext,
  items: readonly Item[]
): Item[] {
  const index = Math.floor(random() * items.length);
  return items.slice(index, index + 1);
}

/** Small subsets are drawn more often than large ones. */
function drawSubset(
  { random }: DrawContext,
  ids: readonly ComponentId[]
): ComponentId[] {
  const density = random() ** 2;
  return [...new Set(ids)].filter(() => random() < density);
}

function isNormallyStandby(id: ComponentId): boolean {
  return getStatus(aircraft.normalState, id) === "standby";
}

/** Failures that take `source` out: its own, or those of enough of its sources. */
function drawLossCause(context: DrawContext, source: Source): ComponentId[] {
  if (context.depth > MAXIMUM_UPSTREAM_DEPTH) {
    return [];
  }
  if (typeof source === "string") {
    const component = getComponent(aircraft, source);
    return component.failable &&
      (component.sources.length === 0 || context.random() < 0.8)
      ? [source]
      : drawLossCause({ ...context, depth: context.depth + 1 }, component);
  }
  if ("notFailed" in source) {
    return [source.notFailed];
  }
  const lostSources =
    source.sourceLogic === "all"
      ? drawOne(context, source.sources)
      : source.sources;
  return lostSources.flatMap((lostSource) =>
    drawLossCause(context, lostSource)
  );
}

/** Failures that start the standby unit `id`, by its activation condition or through one of its sources. */
function drawStartCause(context: DrawContext, id: ComponentId): ComponentId[] {
  if (context.depth > MAXIMUM_UPSTREAM_DEPTH || !isNormallyStandby(id)) {
    return [];
  }
  const { activationCondition, sources } = getComponent(aircraft, id);
  const upstreamContext = { ...context, depth: context.depth + 1 };
  return activationCondition
    ? drawConditionCause(upstreamContext, activationCondition)
    : drawOne(
        context,
        listSourceIds(sources).filter(isNormallyStandby)
      ).flatMap((sourceId) => drawStartCause(upstreamContext, sourceId));
}

/** Failures that start or take out a random subset of `ids`. */
function drawChangeCause(
  context: DrawContext,
  ids: ComponentId[]
): ComponentId[] {
  return drawSubset(context, ids).flatMap((id) =>
    isNormallyStandby(id) && context.random() < 0.5
      ? drawStartCause(context, id)
      : drawLossCause(context, id)
  );
}

/** Failures that may satisfy `condition`. */
function drawConditionCause(
  context: DrawContext,
  condition: Condition
): ComponentId[] {
  const {
    all = [],
    allOf = [],
    anyOf = [],
    atLeast,
    failedIds = [],
    not,
    notOperatingIds = [],
    operatingIds = [],
    supplyPairs = [],
  } = condition;
  const lostIds = [
    ...all,
    ...notOperatingIds.filter((id) => !isNormallyStandby(id)),
    ...drawSubset(context, atLeast?.ids ?? []),
  ];
  // The other failures may start a standby unit already, so its own cause is optional.
  const startedIds = operatingIds.filter(() => context.random() < 0.75);
  const competingSourceIds = supplyPairs.flatMap(({ targetId }) =>
    listSourceIds(getComponent(aircraft, targetId).sources)
  );
  return [
    ...failedIds,
    ...lostIds.flatMap((id) => drawLossCause(context, id)),
    ...startedIds.flatMap((id) => drawStartCause(context, id)),
    ...[...allOf, ...drawOne(context, anyOf)].flatMap((nestedCondition) =>
      drawConditionCause(context, nestedCondition)
    ),
    ...drawChangeCause(context, [
      ...listConditionIds(not),
      ...competingSourceIds,
    ]),
  ];
}

/** Half of the sets get one unrelated failure, which can withdraw a summary rule of higher priority. */
function drawFailureSet(
  context: DrawContext,
  condition: Condition
): ComponentId[] {
  const unrelatedIds =
    context.random() < 0.5 ? drawOne(context, failableIds) : [];
  return [...drawConditionCause(context, condition), ...unrelatedIds].filter(
    (id) => getComponent(aircraft, id).failable
  );
}

/** The failure set that a user gets by tapping `ids`: parent actions are added, and refused actions dropped. */
function applyPreconditions(ids: ComponentId[]): ComponentId[] {
  const guardedIds = ids.filter(
    (id) => getComponent(aircraft, id).precondition
  );
  const failedIds = guardedIds.flatMap(
    (id) => getComponent(aircraft, id).parentActionId ?? []
  );
  for (const id of guardedIds) {
    if (
      !findUnmetPrecondition(
        aircraft,
        evaluateAircraft(aircraft, failedIds),
        id
      )
    ) {
      failedIds.push(id);
    }
  }
  return [...failedIds, ...ids.filter((id) => !guardedIds.includes(id))];
}

const singleFailureStates = failableIds.map((id) =>
  evaluateAircraft(aircraft, applyPreconditions([id]))
);

/** Whether a single failure shows the entry, or else a seeded failure set drawn upstream of its `condition`. */
export function isEntryReachable({ condition, isShown }: SearchEntry): boolean {
  // `condition` is far cheaper to test than `isShown`.
  function isMatch(state: AircraftState): boolean {
    return matchesCondition(aircraft, state, condition) && isShown(state);
  }

  if (singleFailureStates.some(isMatch)) {
    return true;
  }
  const generator = xoroshiro128plus(SEED);
  const context = { depth: 0, random: () => uniformFloat64(generator) };
  const triedSets = new Set<string>();
  for (
    let attemptCount = 0;
    attemptCount < ATTEMPTS_PER_ENTRY;
    attemptCount += 1
  ) {
    const ids = [...new Set(drawFailureSet(context, condition))].sort();
    if (triedSets.has(ids.join())) {
      continue;
    }
    triedSets.add(ids.join());
    if (isMatch(evaluateAircraft(aircraft, applyPreconditions(ids)))) {
      return true;
    }
  }
  return false;
}
