import type { AlertDef, AuralId } from "@/types/content";
import type { LampId } from "@/types/userData";

export const LAMP_NAMES: Record<LampId, string> = {
  masterWarning: "MASTER WARNING",
  masterCaution: "MASTER CAUTION",
};

export const AURAL_NAMES: Record<AuralId, string> = {
  "fire-bell": "Fire bell",
  wailer: "Wailer",
  siren: "Siren",
  beeper: "Caution beeper",
};

/** For screen readers, which get neither color nor indentation. */
export function describeLines(lines: readonly AlertDef[]): string {
  return lines.map(({ level, text }) => `${level}: ${text}`).join(". ");
}
