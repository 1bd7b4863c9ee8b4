import { getStatus, isOperating } from "@/simulation/componentStates";

export function listAlertTexts(state) {
  return state.alerts.map(({ text }) => text);
}

export function listOperatingIds(state, ids) {
  return ids.filter((id) => isOperating(getStatus(state, id)));
}
