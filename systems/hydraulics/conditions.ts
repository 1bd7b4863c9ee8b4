import { HYDRAULIC_SYSTEM_IDS } from "@/systems/shared/conditions";
import type { ComponentId, Condition } from "@/types/condition";

/** The systems in `lostIds` have no pressure and the others do. */
export function matchOnlySystemsLost(...lostIds: ComponentId[]): Condition {
  return {
    all: lostIds,
    operatingIds: HYDRAULIC_SYSTEM_IDS.filter((id) => !lostIds.includes(id)),
  };
}
