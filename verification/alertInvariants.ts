import {
  type Invariant,
  isAlertShown,
  isComponentOperating,
} from "./invariant";

const EICAS = "navigation.eicas";

/** In the order of the EICAS text. Only the line for all three differs from it. */
const HYDRAULIC_SYSTEMS = [
  { id: "hydraulic.system.left", letter: "L" },
  { id: "hydraulic.system.right", letter: "R" },
  { id: "hydraulic.system.center", letter: "C" },
];

const REPLACED_TEXTS_BY_COMBINED_TEXT: Partial<Record<string, string[]>> = {
  "ENG SHUTDOWN": ["ENG SHUTDOWN L", "ENG SHUTDOWN R"],
  "ENG FUEL FILTER L+R": ["ENG FUEL FILTER L", "ENG FUEL FILTER R"],
  "FUEL PUMP CTR L+R": ["FUEL PUMP CENTER L", "FUEL PUMP CENTER R"],
  "PACK L+R": ["PACK L", "PACK R"],
  "HEAT PITOT L+C+R": ["HEAT PITOT L", "HEAT PITOT C", "HEAT PITOT R"],
  "WINDOW HEAT": [
    "WINDOW HEAT L FWD",
    "WINDOW HEAT L SIDE",
    "WINDOW HEAT R FWD",
    "WINDOW HEAT R SIDE",
  ],
  "CABIN ALTITUDE AUTO": ["OUTFLOW VALVE FWD", "OUTFLOW VALVE AFT"],
  "SPOILER PAIRS": ["SPOILERS"],
  STABILIZER: ["STABILIZER L2", "STABILIZER R2"],
};

export const hydraulicAlertInvariant: Invariant = {
  name: "HYD PRESS SYS names exactly the lost systems",
  findViolation(state) {
    const suffix = HYDRAULIC_SYSTEMS.filter(
      ({ id }) => !isComponentOperating(state, id)
    )
      .map(({ letter }) => letter)
      .join("+")
      .replace("L+R+C", "L+C+R");
    const expectedText =
      suffix && isComponentOperating(state, EICAS)
        ? `HYD PRESS SYS ${suffix}`
        : "";
    const actualText = state.alerts
      .map(({ text }) => text)
      .filter((text) => text.startsWith("HYD PRESS SYS"))
      .join(", ");
    return actualText === expectedText
      ? undefined
      : `expected [${expectedText}], shown [${actualText}]`;
  },
};

export const ratAlertInvariant: Invariant = {
  name: "RAT UNLOCKED shows exactly when the RAT is out and EICAS works",
  findViolation(state) {
    const isExpected =
      isComponentOperating(state, "electrical.rat") &&
      isComponentOperating(state, EICAS);
    if (isAlertShown(state, "RAT UNLOCKED") === isExpected) {
      return;
    }
    return `RAT UNLOCKED is ${isExpected ? "missing" : "unexpected"}`;
  },
};

export const combinedAlertInvariant: Invariant = {
  name: "no combined line beside its parts",
  findViolation(state) {
    const replacedText = state.alerts
      .flatMap(({ text }) => REPLACED_TEXTS_BY_COMBINED_TEXT[text] ?? [])
      .find((text) => isAlertShown(state, text));
    return replacedText && `${replacedText} shows beside its combined line`;
  },
};
