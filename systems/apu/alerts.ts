import { APU_FIRE, APU_FIRE_SWITCH } from "@/systems/fire-protection/ids";
import { APU_RUN_DEMAND } from "@/systems/shared/conditions";
import type { AlertDefinition } from "@/systems/shared/defineSystem";
import { matchAnyFailed } from "@/systems/shared/groupConditions";
import { APU, LIMIT_EVENT_IDS } from "./ids";

export const alerts: AlertDefinition[] = [
  {
    text: "APU LIMIT",
    level: "caution",
    condition: {
      operatingIds: [APU],
      allOf: [matchAnyFailed(...LIMIT_EVENT_IDS)],
    },
    meaning:
      "The APU is running outside a temperature or oil pressure limit. In flight that does not stop it.",
  },
  {
    text: "APU SHUTDOWN",
    level: "advisory",
    condition: {
      allOf: [APU_RUN_DEMAND],
      notOperatingIds: [APU],
      not: { failedIds: [APU_FIRE_SWITCH], notFailedIds: [APU_FIRE] },
    },
    meaning: "The APU has shut itself down or has failed to start.",
  },
  {
    text: "APU RUNNING",
    level: "memo",
    condition: { operatingIds: [APU] },
    meaning: "The auxiliary power unit is running.",
  },
];
