import { type Invariant, isComponentOperating } from "./invariant";

const NORMAL_MODE = "flight-control.mode.normal";
const MODE_IDS = [
  NORMAL_MODE,
  "flight-control.mode.secondary",
  "flight-control.mode.direct",
  "flight-control.direct-wiring",
];

export const modeInvariant: Invariant = {
  name: "exactly one flight control mode",
  findViolation(state) {
    const modeIds = MODE_IDS.filter((id) => isComponentOperating(state, id));
    return modeIds.length === 1
      ? undefined
      : `operating modes are [${modeIds.join(", ")}]`;
  },
};

export const autopilotInvariant: Invariant = {
  name: "no autopilot outside normal mode",
  findViolation(state) {
    return isComponentOperating(state, "autoflight.autopilot") &&
      !isComponentOperating(state, NORMAL_MODE)
      ? `autoflight.autopilot operates without ${NORMAL_MODE}`
      : undefined;
  },
};
