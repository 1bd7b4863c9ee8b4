import { INSTRUMENT_BUS_IDS } from "@/systems/shared/conditions";
import type { Side } from "@/systems/shared/sides";
import { requireFirst } from "@/systems/shared/sources";
import type { SourceGroup } from "@/types/component";

export const INSTRUMENT_POWER = requireFirst(...INSTRUMENT_BUS_IDS);

/** Either main AC bus of one side. */
export function requireSideAcPower({ prefix }: Side): SourceGroup {
  return requireFirst(
    `electrical.ac-bus.${prefix}1`,
    `electrical.ac-bus.${prefix}2`
  );
}
