import { GPS_IDS } from "@/systems/navigation/ids";
import { matchWithMainPower } from "@/systems/shared/conditions";
import type { AlertDefinition } from "@/systems/shared/defineSystem";
import { matchOneRemaining } from "@/systems/shared/groupConditions";
import { SIDES, type Side } from "@/systems/shared/sides";
import {
  AUTOLAND,
  AUTOPILOT,
  AUTOTHROTTLE,
  BACKDRIVE_AXES,
  type BackdriveAxis,
  COMPUTER_IDS,
  CONTROL_NAMES,
  getBackdriveId,
  getServoId,
  LAND_3,
  LNAV_MODE,
} from "./ids";

function defineBackdriveAlert(axis: BackdriveAxis): AlertDefinition {
  return {
    text: `A/P BACKDRIVE ${axis.toUpperCase()}`,
    level: "caution",
    condition: { failedIds: [getBackdriveId(axis)] },
    suppressedBy: ["AUTOPILOT DISC"],
    meaning: `The ${CONTROL_NAMES[axis]} no longer move with the autopilot’s commands.`,
  };
}

function defineServoAlert(side: Side): AlertDefinition {
  return {
    text: `AUTOTHROTTLE ${side.letter}`,
    level: "advisory",
    condition: matchWithMainPower({ all: [getServoId(side)] }),
    meaning: `The autothrottle no longer moves the ${side.id} thrust lever.`,
  };
}

export const alerts: AlertDefinition[] = [
  {
    text: "AUTOPILOT DISC",
    level: "warning",
    aural: "wailer",
    condition: { all: [AUTOPILOT] },
    meaning:
      "The autopilot has disconnected, so a pilot must fly by hand. On the airplane, a push of the disconnect switch silences the wailer.",
  },
  {
    text: "AUTOPILOT",
    level: "caution",
    condition: { all: [LNAV_MODE], operatingIds: [AUTOPILOT] },
    suppressedBy: ["AUTOPILOT DISC"],
    meaning:
      "The autopilot is still engaged, but the mode that it was flying has failed.",
  },
  {
    text: "AUTOTHROTTLE DISC",
    level: "caution",
    condition: { all: [AUTOTHROTTLE] },
    meaning: "The autothrottle has disconnected from both thrust levers.",
  },
  ...BACKDRIVE_AXES.map(defineBackdriveAlert),
  ...SIDES.map(defineServoAlert),
  {
    text: "NO AUTOLAND",
    level: "advisory",
    condition: { all: [AUTOLAND] },
    meaning: "The airplane cannot land automatically.",
  },
  {
    text: "NO LAND 3",
    level: "advisory",
    condition: { all: [LAND_3] },
    suppressedBy: ["NO AUTOLAND"],
    meaning: "Autoland has lost redundancy and is limited to LAND 2.",
  },
  {
    text: "NO AUTOLAND GLS",
    level: "advisory",
    condition: { all: GPS_IDS },
    suppressedBy: ["NO AUTOLAND"],
    meaning:
      "The airplane cannot land automatically on satellite-based guidance.",
  },
  {
    text: "SINGLE SOURCE F/D",
    level: "advisory",
    condition: matchOneRemaining(COMPUTER_IDS),
    meaning: "Both pilots’ flight directors depend on the same computer.",
  },
];
