import { getServoId } from "@/systems/auto-flight/ids";
import { BOTH_CCRS_LOST } from "@/systems/navigation/conditions";
import { LEFT, RIGHT, SIDES, type Side } from "@/systems/shared/sides";
import type { Condition } from "@/types/condition";
import type { Capability } from "@/types/content";

function matchAutothrottleOn(side: Side): Condition {
  return {
    operatingIds: [
      "autoflight.autothrottle",
      getServoId(side),
      `engine.${side.id}`,
    ],
  };
}

/** The three headline facts of the Consequence sheet. */
export const flightCapabilities: Capability[] = [
  {
    name: "Flight control mode",
    defaultVerdict: { text: "Backup wiring", outcome: "lost" },
    rules: [
      {
        condition: { operatingIds: ["flight-control.mode.normal"] },
        text: "Normal",
        outcome: "kept",
      },
      {
        condition: { operatingIds: ["flight-control.mode.secondary"] },
        text: "Secondary",
        outcome: "limited",
      },
      {
        condition: { operatingIds: ["flight-control.mode.direct"] },
        text: "Direct",
        outcome: "limited",
      },
    ],
  },
  {
    name: "Autopilot",
    defaultVerdict: { text: "Available", outcome: "kept" },
    rules: [
      {
        condition: { failedIds: ["autoflight.disengage-bar"] },
        text: "Disengaged",
        outcome: "lost",
      },
      {
        condition: { all: ["autoflight.autopilot"] },
        text: "Lost",
        outcome: "lost",
      },
      {
        condition: BOTH_CCRS_LOST,
        text: "Basic modes",
        outcome: "limited",
      },
    ],
  },
  {
    name: "Autothrottle",
    defaultVerdict: { text: "Lost", outcome: "lost" },
    rules: [
      {
        condition: { allOf: SIDES.map(matchAutothrottleOn) },
        text: "Available",
        outcome: "kept",
      },
      {
        condition: matchAutothrottleOn(LEFT),
        text: "Left only",
        outcome: "limited",
      },
      {
        condition: matchAutothrottleOn(RIGHT),
        text: "Right only",
        outcome: "limited",
      },
    ],
  },
];
