import { AUTOLAND_STATUS_UNCERTAIN } from "@/systems/auto-flight/conditions";
import { AUTOLAND, LAND_3 } from "@/systems/auto-flight/ids";
import { SPOILER_IDS } from "@/systems/flight-controls/allocation";
import { AUTO_SPEEDBRAKE_LOST } from "@/systems/flight-controls/conditions";
import { BACKUP_WIRING } from "@/systems/flight-controls/ids";
import { GPS_IDS } from "@/systems/navigation/ids";
import { matchAnyLost } from "@/systems/shared/groupConditions";
import type { Capability } from "@/types/content";
import { brakes, gear, steering } from "./gearCapabilities";
import { DRIVES_USABLE, slatsAndFlaps } from "./highLiftCapabilities";

const SPOILER_LOST = matchAnyLost(...SPOILER_IDS);

const speedbrake: Capability = {
  name: "Speedbrake",
  defaultVerdict: { text: "deploys automatically", outcome: "kept" },
  rules: [
    {
      // The backup wiring connects spoilers 4 and 11 to the control wheel only.
      condition: {
        anyOf: [{ all: SPOILER_IDS }, { operatingIds: [BACKUP_WIRING] }],
      },
      text: "has no panel left",
      outcome: "lost",
    },
    {
      condition: { allOf: [AUTO_SPEEDBRAKE_LOST, SPOILER_LOST] },
      text: "by hand, with fewer panels",
      outcome: "limited",
    },
    {
      condition: AUTO_SPEEDBRAKE_LOST,
      text: "by hand only",
      outcome: "limited",
    },
    {
      condition: SPOILER_LOST,
      text: "deploys with fewer panels",
      outcome: "limited",
    },
  ],
};

const reversers: Capability = {
  name: "Reversers",
  defaultVerdict: { text: "both work", outcome: "kept" },
  rules: [
    {
      condition: { all: ["engine.reverser.left", "engine.reverser.right"] },
      text: "are both lost",
      outcome: "lost",
    },
    {
      condition: { all: ["engine.reverser.left"] },
      text: "on the right engine only",
      outcome: "limited",
    },
    {
      condition: { all: ["engine.reverser.right"] },
      text: "on the left engine only",
      outcome: "limited",
    },
  ],
};

const autoland: Capability = {
  name: "Autoland",
  defaultVerdict: { text: "is expected to show LAND 3", outcome: "kept" },
  rules: [
    {
      condition: { all: [AUTOLAND] },
      text: "is not available",
      outcome: "lost",
    },
    {
      condition: { not: { allOf: DRIVES_USABLE } },
      text: "is not to be used with a failed drive",
      outcome: "lost",
    },
    {
      condition: {
        all: [LAND_3],
        allOf: [AUTOLAND_STATUS_UNCERTAIN],
      },
      text: "is expected to show LAND 2 at best",
      outcome: "limited",
    },
    {
      condition: { all: [LAND_3] },
      text: "is expected to show LAND 2",
      outcome: "limited",
    },
    {
      condition: AUTOLAND_STATUS_UNCERTAIN,
      text: "may be downgraded from LAND 3",
      outcome: "limited",
    },
    {
      condition: { all: GPS_IDS },
      text: "on ILS only, not on GLS",
      outcome: "limited",
    },
  ],
};

/** Each verdict text completes a sentence that starts with the capability's name. */
export const landingCapabilities: Capability[] = [
  slatsAndFlaps,
  gear,
  brakes,
  steering,
  speedbrake,
  reversers,
  autoland,
];
