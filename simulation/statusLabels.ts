import type { ComponentRole, ComponentStatus } from "@/types/component";
import type { ComponentId } from "@/types/condition";
import type { Appearance } from "@/types/drawing";
import type { AircraftState, CompiledAircraft } from "@/types/simulation";
import { getStatus } from "./componentStates";
import { getComponent } from "./lookup";
import { matchesCondition } from "./matchesCondition";

export const PART_STATUS_LABELS: Record<ComponentStatus, string> = {
  normal: "Working",
  degraded: "Reduced supply",
  backup: "Running as backup",
  standby: "Standing by",
  unavailable: "Unpowered",
  failed: "Failed",
};

const STATUS_LABELS_BY_ROLE: Record<
  ComponentRole,
  Record<ComponentStatus, string>
> = {
  part: PART_STATUS_LABELS,
  event: { ...PART_STATUS_LABELS, standby: "Not present", failed: "Present" },
  action: {
    ...PART_STATUS_LABELS,
    standby: "Not selected",
    failed: "Selected",
  },
};

const PART_ACTION_LABELS = {
  set: "Fail this part",
  clear: "Restore this part",
};

/** The status of `id` in the user's words, such as "No pressure". */
export function getStatusLabel(
  aircraft: CompiledAircraft,
  state: AircraftState,
  id: ComponentId
): string {
  const { role, statusLabels, statusLabelRules } = getComponent(aircraft, id);
  const status = getStatus(state, id);
  const rule = statusLabelRules?.find(({ condition }) =>
    matchesCondition(aircraft, state, condition)
  );
  return (
    rule?.label ?? statusLabels?.[status] ?? STATUS_LABELS_BY_ROLE[role][status]
  );
}

/** What toggling the failable component `id` would do, such as "Pull fire switch". */
export function getActionLabel(
  aircraft: CompiledAircraft,
  state: AircraftState,
  id: ComponentId
): string {
  const { actionLabels = PART_ACTION_LABELS } = getComponent(aircraft, id);
  return getStatus(state, id) === "failed"
    ? actionLabels.clear
    : actionLabels.set;
}

/** The status of `id`, except that a set crew action is `selected` and not `failed`. */
export function getComponentAppearance(
  aircraft: CompiledAircraft,
  state: AircraftState,
  id: ComponentId
): Appearance {
  const status = getStatus(state, id);
  return status === "failed" && getComponent(aircraft, id).role === "action"
    ? "selected"
    : status;
}
