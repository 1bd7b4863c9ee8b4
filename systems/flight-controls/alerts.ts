import { HYDRAULIC_SYSTEM_IDS } from "@/systems/shared/conditions";
import type { AlertDefinition } from "@/systems/shared/defineSystem";
import {
  matchAnyLost,
  matchAnyOperating,
} from "@/systems/shared/groupConditions";
import {
  PRIMARY_SURFACE_IDS,
  SPOILER_IDS,
  STABILIZER_CHANNELS,
  type StabilizerChannel,
} from "./allocation";
import { AUTO_SPEEDBRAKE_LOST } from "./conditions";
import {
  ACE_IDS,
  BACKUP_WIRING,
  DIRECT_MODE,
  SECONDARY_MODE,
  STABILIZER,
  STABILIZER_CHANNEL_IDS,
  STABILIZER_CUTOUT,
} from "./ids";

function defineChannelAlert({ id, label }: StabilizerChannel): AlertDefinition {
  return {
    text: `STABILIZER ${label}`,
    level: "advisory",
    condition: { all: [id] },
    suppressedBy: ["STABILIZER", "STABILIZER CUTOUT"],
    meaning: `Stabilizer trim channel ${label} is not working.`,
  };
}

export const alerts: AlertDefinition[] = [
  {
    text: "STABILIZER",
    level: "warning",
    aural: "siren",
    condition: {
      anyOf: [{ failedIds: [STABILIZER] }, { all: STABILIZER_CHANNEL_IDS }],
      notOperatingIds: [SECONDARY_MODE],
    },
    meaning:
      "The stabilizer cannot be trimmed, or is moving without a command.",
  },
  {
    text: "PRI FLIGHT COMPUTERS",
    level: "caution",
    condition: matchAnyOperating(DIRECT_MODE, BACKUP_WIRING),
    meaning:
      "The primary flight computers no longer command the control surfaces.",
  },
  {
    text: "FLIGHT CONTROL MODE",
    level: "caution",
    condition: { operatingIds: [SECONDARY_MODE] },
    meaning: "The flight controls are in secondary mode.",
  },
  {
    text: "FLIGHT CONTROLS",
    level: "caution",
    condition: {
      anyOf: [HYDRAULIC_SYSTEM_IDS, PRIMARY_SURFACE_IDS, ACE_IDS].map(
        (ids) => ({ atLeast: { minimumCount: 2, ids } })
      ),
    },
    meaning:
      "Several control surfaces are not working, so handling is degraded.",
  },
  {
    text: "SPOILER PAIRS",
    level: "advisory",
    condition: { atLeast: { minimumCount: 3, ids: SPOILER_IDS } },
    meaning: "Three or more spoiler panels are not working.",
  },
  {
    text: "SPOILERS",
    level: "advisory",
    condition: matchAnyLost(...SPOILER_IDS),
    suppressedBy: ["SPOILER PAIRS"],
    meaning: "One or two spoiler panels are not working.",
  },
  {
    text: "AUTO SPEEDBRAKE",
    level: "advisory",
    condition: AUTO_SPEEDBRAKE_LOST,
    meaning: "The automatic speedbrake is not available for landing.",
  },
  ...STABILIZER_CHANNELS.map(defineChannelAlert),
  {
    text: "STABILIZER CUTOUT",
    level: "advisory",
    condition: { failedIds: [STABILIZER_CUTOUT] },
    suppressedBy: ["STABILIZER"],
    meaning: "Both stabilizer switches are at CUTOUT.",
  },
];
