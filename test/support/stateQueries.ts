import { isComponentOperating } from "@/verification/invariant";

export function listAlertTexts(state) {
  return state.alerts.map(({ text }) => text);
}

export function listOperatingIds(state, ids) {
  return ids.filter((id) => isComponentOperating(state, id));
}
