import {
  matchAnyOperating,
  matchOnlyLost,
} from "@/systems/shared/groupConditions";
import { Priority } from "@/systems/shared/priorities";
import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import type { SummaryRule } from "@/types/content";
import {
  SPOILER_COUNT,
  SPOILER_IDS,
  SPOILER_NUMBERS,
  STABILIZER_CHANNELS,
} from "./allocation";
import {
  ELEVATOR_IDS,
  getSpoilerId,
  getSurfaceId,
  RUDDER,
  STABILIZER,
  STABILIZER_CHANNEL_IDS,
  STABILIZER_CUTOUT,
} from "./ids";

function defineSideSurfaceRules(side: Side): SummaryRule[] {
  const oppositeSide = getOppositeSide(side);
  const aileron = getSurfaceId("aileron", side);
  const flaperon = getSurfaceId("flaperon", side);
  const oppositeFlaperon = getSurfaceId("flaperon", oppositeSide);
  return [
    {
      condition: {
        all: [getSurfaceId("elevator", side)],
        operatingIds: [getSurfaceId("elevator", oppositeSide)],
      },
      sentence: `Only the ${oppositeSide.id} elevator answers the column, so there is less pitch authority.`,
      priority: Priority.major + 33,
    },
    {
      condition: {
        all: [flaperon],
        operatingIds: [oppositeFlaperon],
        allOf: [matchAnyOperating(...SPOILER_IDS)],
      },
      sentence: `The ${side.id} flaperon has stopped. The ${oppositeSide.id} one and the spoilers give roll in cruise.`,
      priority: Priority.minor + 75,
    },
    {
      condition: {
        all: [aileron],
        operatingIds: [
          flaperon,
          oppositeFlaperon,
          getSurfaceId("aileron", oppositeSide),
        ],
      },
      sentence: `Roll is weaker at low speed, but the ${oppositeSide.id} aileron and both flaperons still move.`,
      priority: Priority.minor + 70,
    },
  ];
}

const stabilizerRules: SummaryRule[] = [
  {
    condition: { failedIds: [STABILIZER, STABILIZER_CUTOUT] },
    sentence:
      "The faulty stabilizer is cut out and cannot run away. Pitch rests on the elevators.",
    priority: Priority.major + 38,
  },
  {
    condition: { failedIds: [STABILIZER] },
    sentence:
      "The stabilizer no longer follows trim commands. Pitch rests on the elevators.",
    priority: Priority.major + 37,
  },
  {
    condition: { all: STABILIZER_CHANNEL_IDS },
    sentence:
      "Neither trim channel can move the stabilizer. Pitch rests on the elevators.",
    priority: Priority.major + 36,
  },
  {
    condition: { failedIds: [STABILIZER_CUTOUT] },
    sentence:
      "The stabilizer is cut out and stays where it is. Pitch rests on the elevators.",
    priority: Priority.major,
  },
].map((rule) => ({
  ...rule,
  condition: { allOf: [rule.condition, matchAnyOperating(...ELEVATOR_IDS)] },
}));

const spoilerRules: SummaryRule[] = [
  {
    condition: { all: SPOILER_IDS },
    sentence:
      "No spoiler panel moves, so there is no speedbrake and roll is slower.",
    priority: Priority.moderate + 10,
  },
  {
    condition: { atLeast: { minimumCount: 2, ids: SPOILER_IDS } },
    sentence:
      "With more than one spoiler panel out, roll is slower and the speedbrake is weaker.",
    priority: Priority.minor + 15,
  },
  ...SPOILER_NUMBERS.map((panelNumber) => ({
    condition: matchOnlyLost(SPOILER_IDS, getSpoilerId(panelNumber)),
    sentence: `Spoiler ${panelNumber} on the ${panelNumber <= SPOILER_COUNT / 2 ? "left" : "right"} wing no longer rises. The other 13 panels still work.`,
    priority: Priority.minor + 10,
  })),
];

export const surfaceSummaryRules: SummaryRule[] = [
  ...SIDES.flatMap(defineSideSurfaceRules),
  {
    condition: { all: [RUDDER] },
    sentence:
      "The rudder does not move: no yaw control for a crosswind or an engine failure.",
    priority: Priority.major + 34,
  },
  ...stabilizerRules,
  ...STABILIZER_CHANNELS.map(({ id, label }) => ({
    condition: { failedIds: [id], operatingIds: [STABILIZER] },
    sentence: `Trim channel ${label} has shut down. The other channel moves the stabilizer alone.`,
    priority: Priority.redundancy + 60,
  })),
  ...spoilerRules,
];
