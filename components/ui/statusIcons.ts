import { StatusTextColors } from "@/constants/colors";
import type { Outcome } from "@/types/content";
import type { Appearance } from "@/types/drawing";
import type { IconName, IconProps } from "./Icon";

const ICON_NAMES: Record<Appearance, IconName> = {
  normal: "checkmark-circle",
  degraded: "contrast",
  backup: "swap-horizontal",
  standby: "ellipse-outline",
  unavailable: "remove-circle-outline",
  failed: "close-circle",
  selected: "toggle",
  neutral: "help-circle-outline",
};

const OUTCOME_APPEARANCES: Record<Outcome, Appearance> = {
  kept: "normal",
  limited: "degraded",
  lost: "failed",
};

export function getStatusIcon(appearance: Appearance): IconProps {
  return { name: ICON_NAMES[appearance], color: StatusTextColors[appearance] };
}

export function getOutcomeIcon(outcome: Outcome): IconProps {
  return getStatusIcon(OUTCOME_APPEARANCES[outcome]);
}
