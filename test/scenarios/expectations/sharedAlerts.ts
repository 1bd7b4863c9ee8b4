export const MAIN_BUS_CAUTIONS = [
  "ELEC AC BUS L1",
  "ELEC AC BUS L2",
  "ELEC AC BUS R1",
  "ELEC AC BUS R2",
];

/** The center hydraulic system is the only low system. */
export const CENTER_LOSS_ADVISORIES = [
  "SPOILER PAIRS",
  "AUTO SPEEDBRAKE",
  "NO LAND 3",
];

/** The center hydraulic system and at least one other are low. */
export const MULTIPLE_SYSTEM_ADVISORIES = [
  "SPOILER PAIRS",
  "AUTO SPEEDBRAKE",
  "NO AUTOLAND",
];

/** Both engines have failed and the APU runs. */
export const APU_POWER_ALERTS = {
  caution: ["ENG FAIL L", "ENG FAIL R", "PACK L+R", "AUTOTHROTTLE DISC"],
  advisory: ["RAT UNLOCKED", "NO AUTOLAND"],
  memo: ["APU RUNNING"],
};

/** Both engines have failed and the APU does not start. */
export const RAT_ONLY_ALERTS = {
  warning: ["STABILIZER"],
  caution: [
    "ENG FAIL L",
    "ENG FAIL R",
    ...MAIN_BUS_CAUTIONS,
    "HYD PRESS SYS L+C+R",
    "FLIGHT CONTROLS",
    "PACK L+R",
    "AUTOTHROTTLE DISC",
  ],
  advisory: ["APU SHUTDOWN", "RAT UNLOCKED", ...MULTIPLE_SYSTEM_ADVISORIES],
};
