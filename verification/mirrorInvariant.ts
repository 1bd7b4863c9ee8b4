import { getStatus } from "@/simulation/componentStates";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { getComponent } from "@/simulation/lookup";
import { listConditionIds, listSourceIds } from "@/simulation/references";
import type { Component } from "@/types/component";
import type { ComponentId } from "@/types/condition";
import type { AircraftState, CompiledAircraft } from "@/types/simulation";
import { ASYMMETRIC_ALERT_TEXTS, ASYMMETRIC_IDS } from "./asymmetries";
import { type Invariant, isAlertShown, listChangedIds } from "./invariant";
import { mirrorAlertText, mirrorId } from "./mirroring";

function listComponentInputIds(component: Component): ComponentId[] {
  return [
    ...listSourceIds(component.sources),
    ...listConditionIds(component.activationCondition),
    ...listConditionIds(component.inhibitCondition),
    ...listConditionIds(component.degradationCondition),
  ];
}

/** The components that raise or suppress the line `text`. */
function listAlertInputIds(
  { content }: CompiledAircraft,
  text: string
): ComponentId[] {
  const suppressorIds = content.alerts.find(
    (alert) => alert.text === text
  )?.suppressedBy;
  return content.alerts
    .filter((alert) => alert.text === text || suppressorIds?.includes(alert.id))
    .flatMap(({ condition }) => listConditionIds(condition));
}

/** A mismatch is expected at a listed asymmetry, and downstream of an expected mismatch. */
function findUnexpectedMismatch(
  aircraft: CompiledAircraft,
  mismatchedIds: readonly ComponentId[]
): ComponentId | undefined {
  function isExpected(id: ComponentId, visitedIds: Set<ComponentId>): boolean {
    if (visitedIds.has(id) || !mismatchedIds.includes(id)) {
      return false;
    }
    visitedIds.add(id);
    return (
      ASYMMETRIC_IDS.includes(id) ||
      listComponentInputIds(getComponent(aircraft, id)).some((inputId) =>
        isExpected(inputId, visitedIds)
      )
    );
  }
  return mismatchedIds.find((id) => !isExpected(id, new Set()));
}

/** The components whose status in `state` is not that of their counterpart in `mirroredState`. */
function listMismatchedIds(
  aircraft: CompiledAircraft,
  state: AircraftState,
  mirroredState: AircraftState
): ComponentId[] {
  const changedIds = new Set([
    ...listChangedIds(aircraft, state),
    ...listChangedIds(aircraft, mirroredState).map(mirrorId),
  ]);
  return [...changedIds].filter(
    (id) => getStatus(state, id) !== getStatus(mirroredState, mirrorId(id))
  );
}

/** The lines that `state` shows or lacks unlike `mirroredState`. A blank EICAS has none to compare. */
function listMismatchedTexts(
  state: AircraftState,
  mirroredState: AircraftState
): string[] {
  if (!(state.isAlertingAvailable && mirroredState.isAlertingAvailable)) {
    return [];
  }
  return [
    ...state.alerts.map(({ text }) => text),
    ...mirroredState.alerts.map(({ text }) => mirrorAlertText(text)),
  ].filter(
    (text) =>
      isAlertShown(state, text) !==
      isAlertShown(mirroredState, mirrorAlertText(text))
  );
}

export const mirrorInvariant: Invariant = {
  name: "symmetric failures give mirrored results",
  findViolation(state, aircraft) {
    const mirroredState = evaluateAircraft(
      aircraft,
      state.failedIds.map(mirrorId)
    );
    const mismatchedIds = listMismatchedIds(aircraft, state, mirroredState);
    const subject =
      findUnexpectedMismatch(aircraft, mismatchedIds) ??
      listMismatchedTexts(state, mirroredState)
        .filter((text) => !ASYMMETRIC_ALERT_TEXTS.includes(text))
        .find(
          (text) =>
            !listAlertInputIds(aircraft, text).some((id) =>
              mismatchedIds.includes(id)
            )
        );
    return subject && `${subject} differs from its mirror`;
  },
};
