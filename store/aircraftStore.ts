import { create } from "zustand";
import { aircraft } from "@/data/aircraft";
import { findScenario } from "@/data/scenarios/scenarios";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import {
  isSameFailureSet,
  removeFailures,
  toggleFailure,
} from "@/simulation/failureSet";
import { findComponent } from "@/simulation/lookup";
import type { ComponentId } from "@/types/condition";
import type { Scenario, ScenarioStep, SystemCard } from "@/types/content";
import type { AircraftState } from "@/types/simulation";
import type { FailureSet } from "@/types/userData";
import { replaceLines, restoreLines, updateLines } from "./alertStore";

/** The guided scenario that the stepper shows. */
export interface Guide {
  scenarioId: string;
  scenarioTitle: string;
  /** The step that the aircraft matched last. */
  stepIndex: number;
  steps: readonly ScenarioStep[];
}

interface Snapshot {
  failedIds: readonly ComponentId[];
  guide: Guide | null;
}

interface AircraftStore {
  guide: Guide | null;
  state: AircraftState;
  /** Most recent first. */
  undoStack: readonly Snapshot[];
  updatedAt: string;
}

const UNDO_LIMIT = 100;

export const useAircraftStore = create<AircraftStore>(() => ({
  state: aircraft.normalState,
  updatedAt: new Date().toISOString(),
  guide: null,
  undoStack: [],
}));

/** Moves `guide` to the step that has exactly `failedIds`, if there is one. */
function followFailures(
  guide: Guide,
  failedIds: readonly ComponentId[]
): Guide {
  const stepIndex = guide.steps.findIndex((step) =>
    isSameFailureSet(step.failedIds, failedIds)
  );
  return stepIndex === -1 ? guide : { ...guide, stepIndex };
}

function applySnapshot(
  { failedIds, guide }: Snapshot,
  undoStack: readonly Snapshot[]
): AircraftState {
  const state = evaluateAircraft(aircraft, failedIds);
  useAircraftStore.setState({
    state,
    undoStack,
    guide: guide && followFailures(guide, failedIds),
    updatedAt: new Date().toISOString(),
  });
  return state;
}

function applyUndoably(snapshot: Snapshot): AircraftState {
  const { state, guide, undoStack } = useAircraftStore.getState();
  if (isSameFailureSet(state.failedIds, snapshot.failedIds)) {
    return applySnapshot(snapshot, undoStack);
  }
  return applySnapshot(
    snapshot,
    [{ failedIds: state.failedIds, guide }, ...undoStack].slice(0, UNDO_LIMIT)
  );
}

export function toggleComponent(id: ComponentId): void {
  const { state, guide } = useAircraftStore.getState();
  updateLines(
    applyUndoably({
      failedIds: toggleFailure(aircraft, state.failedIds, id),
      guide,
    }).alerts
  );
}

export function resetCard(card: SystemCard): void {
  const { state, guide } = useAircraftStore.getState();
  const failedIds = removeFailures(
    aircraft,
    state.failedIds,
    card.componentIds
  );
  updateLines(
    applyUndoably({ failedIds, guide: failedIds.length > 0 ? guide : null })
      .alerts
  );
}

export function resetAircraft(): void {
  updateLines(applyUndoably({ failedIds: [], guide: null }).alerts);
}

export function undoLastChange(): void {
  const [snapshot, ...olderSnapshots] = useAircraftStore.getState().undoStack;
  if (snapshot) {
    updateLines(applySnapshot(snapshot, olderSnapshots).alerts);
  }
}

/** Null unless `scenario` has a step at `stepIndex`. */
function createGuide(
  scenario: Scenario | undefined,
  stepIndex: number
): Guide | null {
  if (!scenario?.steps?.[stepIndex]) {
    return null;
  }
  return {
    scenarioId: scenario.id,
    scenarioTitle: scenario.title,
    steps: scenario.steps,
    stepIndex,
  };
}

export function applyScenario(scenario: Scenario): void {
  const guide = createGuide(scenario, 0);
  replaceLines(applyUndoably({ failedIds: scenario.failedIds, guide }).alerts);
}

export function applyStep({ failedIds }: ScenarioStep): void {
  updateLines(
    applyUndoably({ failedIds, guide: useAircraftStore.getState().guide })
      .alerts
  );
}

export function closeGuide(): void {
  useAircraftStore.setState(({ undoStack }) => ({
    guide: null,
    undoStack: undoStack.map(({ failedIds }) => ({ failedIds, guide: null })),
  }));
}

/** Applies the saved failures. Undo brings back any that the user set while storage was still reading. */
export function restoreFailureSet({
  failedIds: savedIds,
  guide: savedGuide,
  updatedAt,
}: FailureSet): void {
  const failedIds = savedIds.filter(
    (id) => findComponent(aircraft, id)?.failable
  );
  if (failedIds.length === 0) {
    return;
  }
  const { state, guide } = useAircraftStore.getState();
  const undoStack =
    state.failedIds.length > 0 ? [{ failedIds: state.failedIds, guide }] : [];
  const restoredGuide = savedGuide
    ? createGuide(findScenario(savedGuide.scenarioId), savedGuide.stepIndex)
    : null;
  restoreLines(
    applySnapshot({ failedIds, guide: restoredGuide }, undoStack).alerts
  );
  useAircraftStore.setState({ updatedAt });
}
