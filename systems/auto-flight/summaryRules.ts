import {
  matchAnyFailed,
  matchOneRemaining,
  matchOnlyFailed,
} from "@/systems/shared/groupConditions";
import { Priority } from "@/systems/shared/priorities";
import {
  getOppositeSide,
  POSITIONS,
  type Position,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import type { SummaryRule } from "@/types/content";
import {
  AUTOPILOT,
  AUTOTHROTTLE,
  BACKDRIVE_AXES,
  COMPUTER_IDS,
  DISENGAGE_BAR,
  FLIGHT_DIRECTOR_IDS,
  getBackdriveId,
  getComputerId,
  getServoId,
  getThrustManagementId,
  MCP,
  SERVO_IDS,
  THRUST_MANAGEMENT_IDS,
} from "./ids";

const autopilotRules: SummaryRule[] = [
  {
    // Excludes the loss of all three PFCs, which the flight controls card reports.
    condition: { all: COMPUTER_IDS, allOf: [matchAnyFailed(...COMPUTER_IDS)] },
    sentence:
      "No autoflight computer is left: no autopilot, flight directors or autoland.",
    priority: Priority.major + 9,
  },
  {
    condition: { failedIds: [MCP] },
    sentence: "Without the mode control panel, you fly and set thrust by hand.",
    priority: Priority.moderate + 49,
  },
  {
    condition: {
      all: [AUTOTHROTTLE],
      allOf: [matchAnyFailed(AUTOPILOT, DISENGAGE_BAR)],
    },
    sentence:
      "Autopilot and autothrottle are both off, so you fly and set thrust by hand.",
    priority: Priority.moderate + 47,
  },
  {
    condition: {
      failedIds: [AUTOPILOT],
      operatingIds: [...FLIGHT_DIRECTOR_IDS, AUTOTHROTTLE],
    },
    sentence:
      "The autopilot has dropped out. You hand fly, with flight directors and autothrottle.",
    priority: Priority.moderate + 42,
  },
  {
    condition: {
      failedIds: [AUTOPILOT],
      allOf: [matchOneRemaining(FLIGHT_DIRECTOR_IDS)],
    },
    sentence:
      "The autopilot has dropped out, and one pilot has no flight director to hand fly by.",
    priority: Priority.moderate + 42,
  },

  {
    condition: { failedIds: [DISENGAGE_BAR] },
    sentence:
      "The bar is down, so you hand fly. No autopilot can engage until it is back up.",
    priority: Priority.moderate + 41,
  },
  {
    condition: {
      operatingIds: [AUTOPILOT],
      allOf: [matchOneRemaining(COMPUTER_IDS), matchAnyFailed(...COMPUTER_IDS)],
    },
    sentence:
      "The last autoflight computer keeps the autopilot engaged, but it cannot autoland.",
    priority: Priority.moderate + 10,
  },
];

function defineComputerRule(position: Position): SummaryRule {
  return {
    condition: {
      allOf: [matchOnlyFailed(COMPUTER_IDS, getComputerId(position))],
      operatingIds: [AUTOPILOT],
    },
    sentence: `The autopilot stays engaged without the ${position.id} computer, but LAND 3 is lost.`,
    priority: Priority.minor + 20,
  };
}

const backdriveRules: SummaryRule[] = [
  {
    condition: {
      failedIds: BACKDRIVE_AXES.map(getBackdriveId),
      operatingIds: [AUTOPILOT],
    },
    sentence:
      "The autopilot still flies, but no control moves to show you what it is doing.",
    priority: Priority.moderate + 6,
  },
  {
    condition: {
      failedIds: [getBackdriveId("column")],
      operatingIds: [AUTOPILOT],
    },
    sentence:
      "The autopilot still controls pitch, but the columns no longer move to show it.",
    priority: Priority.moderate + 4,
  },
  {
    condition: {
      failedIds: [getBackdriveId("wheel")],
      operatingIds: [AUTOPILOT],
    },
    sentence:
      "The autopilot still controls roll, but the wheels no longer turn to show it.",
    priority: Priority.moderate + 3,
  },
  {
    condition: {
      failedIds: [getBackdriveId("pedal")],
      operatingIds: [AUTOPILOT],
    },
    sentence:
      "The pedals will not follow the autopilot’s rudder, which matters only in an autoland.",
    priority: Priority.moderate + 2,
  },
];

const autothrottleRules: SummaryRule[] = [
  {
    condition: {
      all: THRUST_MANAGEMENT_IDS,
      allOf: [matchAnyFailed(...THRUST_MANAGEMENT_IDS)],
    },
    sentence:
      "With no thrust management left, the autothrottle is off. You set thrust by hand.",
    priority: Priority.moderate + 26,
  },
  {
    condition: { all: SERVO_IDS, allOf: [matchAnyFailed(...SERVO_IDS)] },
    sentence:
      "Neither servo moves its lever, so the autothrottle is off. You set thrust by hand.",
    priority: Priority.moderate + 25,
  },
];

function defineThrustChannelRules(side: Side): SummaryRule[] {
  const oppositeSide = getOppositeSide(side);
  return [
    {
      condition: {
        failedIds: [getServoId(side)],
        operatingIds: [AUTOTHROTTLE],
      },
      sentence: `You set the ${side.id} thrust lever by hand. The autothrottle still moves the ${oppositeSide.id} one.`,
      priority: Priority.minor + 25,
    },
    {
      condition: {
        failedIds: [getThrustManagementId(side)],
        operatingIds: [AUTOTHROTTLE, ...SERVO_IDS],
      },
      sentence: `${oppositeSide.title} thrust management now drives both levers alone. No alert shows it.`,
      priority: Priority.redundancy + 30,
    },
  ];
}

export const summaryRules: SummaryRule[] = [
  ...autopilotRules,
  ...autothrottleRules,
  ...backdriveRules,
  ...SIDES.flatMap(defineThrustChannelRules),
  ...POSITIONS.map(defineComputerRule),
];
