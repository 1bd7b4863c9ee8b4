import { create } from "zustand";
import type { AlertDef } from "@/types/content";
import type { AlertState, LampId } from "@/types/userData";
import {
  type AlertPanelState,
  EMPTY_PANEL,
  reduceAlertState,
  reduceLampCancellation,
  SILENCE,
} from "./alertPanel";
import { useSettingsStore } from "./settingsStore";

export const useAlertStore = create<AlertPanelState & AlertState>(() => ({
  ...EMPTY_PANEL,
  muted: false,
}));

/** While sound is off, aurals are dropped and not deferred, so unmuting plays nothing. */
function setPanel(panel: AlertPanelState): void {
  const isAudible =
    !useAlertStore.getState().muted && useSettingsStore.getState().soundEnabled;
  useAlertStore.setState(isAudible ? panel : { ...panel, ...SILENCE });
}

/** Shows `alerts`. Those that were not shown before light their lamp and sound. */
export function updateLines(alerts: readonly AlertDef[]): void {
  setPanel(reduceAlertState(useAlertStore.getState(), alerts));
}

/** Shows `alerts` and treats all of them as new. */
export function replaceLines(alerts: readonly AlertDef[]): void {
  setPanel(reduceAlertState(EMPTY_PANEL, alerts));
}

/** Shows `alerts` and treats none of them as new. */
export function restoreLines(alerts: readonly AlertDef[]): void {
  useAlertStore.setState({ ...SILENCE, lines: alerts, newLines: [] });
}

export function cancelLamp(lampId: LampId): void {
  setPanel(reduceLampCancellation(useAlertStore.getState(), lampId));
}

export function silenceAurals(): void {
  useAlertStore.setState(SILENCE);
}

export function setMuted(muted: boolean): void {
  useAlertStore.setState({ ...SILENCE, muted });
}

export function restoreAlertState(alertState: AlertState): void {
  useAlertStore.setState({ ...SILENCE, ...alertState });
}
