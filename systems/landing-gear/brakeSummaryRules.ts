import {
  matchAnyOperating,
  matchLostCount,
  matchOnlyLost,
} from "@/systems/shared/groupConditions";
import { Priority } from "@/systems/shared/priorities";
import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import { formatList } from "@/systems/shared/text";
import type { SummaryRule } from "@/types/content";
import { ANY_BRAKE_OPERATING } from "./conditions";
import {
  ANTISKID,
  AUTOBRAKE,
  BRAKE_CHANNELS,
  BRAKE_IDS,
  BRAKE_OVERHEAT,
  type BrakeChannel,
  getBrakeId,
  getSideIds,
  listSideBrakeIds,
  TIRE_PRESSURE_LOSS,
} from "./ids";

const brakeCountRules: SummaryRule[] = [
  {
    condition: { all: BRAKE_IDS },
    sentence:
      "All eight wheel brakes are lost, and no hydraulic brake stands behind them.",
    priority: Priority.severe + 63,
  },
  {
    condition: matchLostCount(BRAKE_IDS, 7),
    sentence:
      "Only one of the eight brakes still works, so there is almost no braking.",
    priority: Priority.severe + 3,
  },
  {
    condition: matchLostCount(BRAKE_IDS, 6),
    sentence:
      "Only two of the eight brakes still work, so stopping takes far more runway.",
    priority: Priority.severe + 2,
  },
  {
    condition: matchLostCount(BRAKE_IDS, 5),
    sentence:
      "Only three of the eight brakes still work, so stopping takes far more runway.",
    priority: Priority.major + 7,
  },
  {
    condition: matchLostCount(BRAKE_IDS, 4),
    sentence:
      "Half of the eight brakes are lost, so stopping takes much more runway.",
    priority: Priority.major + 4,
  },
  {
    condition: matchLostCount(BRAKE_IDS, 3),
    sentence:
      "Three brakes are lost. The five that are left need more runway to stop.",
    priority: Priority.moderate + 5,
  },
  {
    condition: matchLostCount(BRAKE_IDS, 2),
    sentence:
      "Two brakes are lost. The six that are left need more runway to stop.",
    priority: Priority.minor + 60,
  },
];

function defineTruckRules(side: Side): SummaryRule[] {
  const brakeIds = listSideBrakeIds(side);
  const oppositeSide = getOppositeSide(side);
  return [
    {
      condition: {
        ...matchOnlyLost(BRAKE_IDS, ...brakeIds),
        failedIds: [getSideIds(side).brakeControlUnit],
      },
      sentence: `No commands reach the four ${side.id} brakes. Only the four on the ${oppositeSide.id} still work.`,
      priority: Priority.major + 6,
    },
    {
      condition: {
        all: brakeIds,
        allOf: [matchAnyOperating(...listSideBrakeIds(oppositeSide))],
      },
      sentence: `The ${side.id} main gear has no brakes, so braking pulls the airplane to the ${oppositeSide.id}.`,
      priority: Priority.major + 5,
    },
  ];
}

function defineChannelRules({
  powerSupply,
  controller,
  wheelNumbers,
}: BrakeChannel): SummaryRule[] {
  const onlyPairLost = matchOnlyLost(
    BRAKE_IDS,
    ...wheelNumbers.map(getBrakeId)
  );
  const pairName = formatList(wheelNumbers);
  return [
    {
      condition: { ...onlyPairLost, failedIds: [powerSupply] },
      sentence: `Brakes ${pairName} have lost their only power supply. The other six still work.`,
      priority: Priority.minor + 62,
    },
    {
      condition: { ...onlyPairLost, failedIds: [controller] },
      sentence: `Brakes ${pairName} are lost with their controller. The other six still work.`,
      priority: Priority.minor + 61,
    },
    ...wheelNumbers.map((wheelNumber) => ({
      condition: matchOnlyLost(BRAKE_IDS, getBrakeId(wheelNumber)),
      sentence: `Wheel ${wheelNumber} has no brake, which leaves seven. No alert shows a single lost brake.`,
      priority: Priority.redundancy + 35,
    })),
  ];
}

export const brakeSummaryRules: SummaryRule[] = [
  ...brakeCountRules,
  ...SIDES.flatMap(defineTruckRules),
  ...BRAKE_CHANNELS.flatMap(defineChannelRules),
  {
    condition: { failedIds: [ANTISKID], allOf: [ANY_BRAKE_OPERATING] },
    sentence:
      "No antiskid, and so no autobrake. The pedals still brake, but can lock a wheel.",
    priority: Priority.minor + 70,
  },
  {
    condition: { failedIds: [BRAKE_OVERHEAT] },
    sentence:
      "A brake has heated to 5.0 or more. It counts as hot until it cools below 3.0.",
    priority: Priority.minor + 41,
  },
  {
    condition: { failedIds: [TIRE_PRESSURE_LOSS] },
    sentence:
      "Two tires have lost pressure, so the others will carry more load on landing.",
    priority: Priority.minor + 40,
  },
  {
    condition: {
      all: [AUTOBRAKE],
      operatingIds: [ANTISKID],
      allOf: [ANY_BRAKE_OPERATING],
    },
    sentence:
      "The autobrake is lost. The pilots brake with the pedals, and antiskid still works.",
    priority: Priority.minor + 5,
  },
];
