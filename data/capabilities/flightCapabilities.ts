import {
  AUTOPILOT,
  AUTOTHROTTLE,
  DISENGAGE_BAR,
  getServoId,
} from "@/systems/auto-flight/ids";
import {
  DIRECT_MODE,
  NORMAL_MODE,
  SECONDARY_MODE,
} from "@/systems/flight-controls/ids";
import { BOTH_CCRS_LOST } from "@/systems/navigation/conditions";
import { LEFT, RIGHT, SIDES, type Side } from "@/systems/shared/sides";
import type { Condition } from "@/types/condition";
import type { Capability } from "@/types/content";

function matchAutothrottleOn(side: Side): Condition {
  return {
    operatingIds: [AUTOTHROTTLE, getServoId(side), `engine.${side.id}`],
  };
}

/** The three headline facts of the Consequence sheet. */
export const flightCapabilities: Capability[] = [
  {
    name: "Flight control mode",
    defaultVerdict: { text: "Backup wiring", outcome: "lost" },
    rules: [
      {
        condition: { operatingIds: [NORMAL_MODE] },
        text: "Normal",
        outcome: "kept",
      },
      {
        condition: { operatingIds: [SECONDARY_MODE] },
        text: "Secondary",
        outcome: "limited",
      },
      {
        condition: { operatingIds: [DIRECT_MODE] },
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
        condition: { failedIds: [DISENGAGE_BAR] },
        text: "Disengaged",
        outcome: "lost",
      },
      {
        condition: { all: [AUTOPILOT] },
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
