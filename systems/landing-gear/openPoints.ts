import { MAIN_AC, MAIN_BATTERY } from "@/systems/electrical/ids";
import { EICAS, IRU_IDS } from "@/systems/navigation/ids";
import type { OpenPointDefinition } from "@/systems/shared/defineSystem";
import { matchAnyFailed, matchAnyLost } from "@/systems/shared/groupConditions";
import { formatList } from "@/systems/shared/text";
import { ANY_BRAKE_OPERATING } from "./conditions";
import {
  ANTISKID,
  AUTOBRAKE,
  BRAKE_CHANNELS,
  BRAKE_CONTROLLER_IDS,
  BRAKE_IDS,
  type BrakeChannel,
  NORMAL_EXTENSION,
  STEERING,
  TILLER_IDS,
} from "./ids";

function defineChannelOpenPoints({
  tru,
  powerSupply,
  wheelNumbers,
}: BrakeChannel): OpenPointDefinition[] {
  const brakeNames = `brakes ${formatList(wheelNumbers)}`;
  return [
    {
      kind: "not-specified",
      componentId: powerSupply,
      condition: { failedIds: [powerSupply] },
      note: `Which power supply feeds which brake controller. This card pairs them one to one, so this supply serves only ${brakeNames}.`,
    },
    {
      kind: "not-confirmed",
      componentId: powerSupply,
      condition: { all: [tru], operatingIds: [MAIN_AC] },
      note: `Which TRU feeds ${brakeNames}. This card assumes C2, L, C1 and R for the wheel pairs from left to right.`,
    },
  ];
}

export const openPoints: OpenPointDefinition[] = [
  ...BRAKE_CHANNELS.flatMap(defineChannelOpenPoints),
  {
    kind: "not-confirmed",
    componentId: MAIN_BATTERY,
    condition: { all: [MAIN_AC, MAIN_BATTERY], allOf: [ANY_BRAKE_OPERATING] },
    note: "How long the RAT can feed the brakes without the main battery. This card shows them powered, as they may be until speed decays.",
  },
  {
    kind: "not-confirmed",
    componentId: ANTISKID,
    condition: { all: [MAIN_AC], operatingIds: [ANTISKID] },
    note: "Whether antiskid and the autobrake work without the main buses. This card assumes they can, but promises only pedal braking.",
  },
  {
    kind: "not-confirmed",
    componentId: ANTISKID,
    condition: {
      ...matchAnyLost(...BRAKE_CONTROLLER_IDS),
      operatingIds: [AUTOBRAKE],
    },
    note: "Whether a lost brake controller also raises ANTISKID or disarms the autobrake. This card shows only BRAKES.",
  },
  {
    kind: "not-confirmed",
    componentId: AUTOBRAKE,
    condition: {
      all: IRU_IDS,
      operatingIds: [AUTOBRAKE],
    },
    note: "Whether the AHRUs alone keep the autobrake once both IRUs are lost. This card assumes they do.",
  },
  {
    kind: "not-confirmed",
    componentId: AUTOBRAKE,
    condition: { all: [AUTOBRAKE], operatingIds: [EICAS] },
    note: "Whether AUTOBRAKE shows with the selector OFF. This card treats the autobrake as armed for landing.",
  },
  {
    kind: "not-confirmed",
    componentId: NORMAL_EXTENSION,
    condition: {
      anyOf: [
        matchAnyFailed(NORMAL_EXTENSION, STEERING, ...TILLER_IDS),
        { atLeast: { minimumCount: 2, ids: BRAKE_IDS } },
      ],
      operatingIds: [EICAS],
    },
    note: "The levels of four messages. This card shows TILLER as a caution, and GEAR CONTROL, NOSE WHEEL STEERING and BRAKES as advisories, with no line hiding another.",
  },
];
