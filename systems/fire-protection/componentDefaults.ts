import { HOT_BATTERY_BUS } from "@/systems/electrical/ids";
import {
  citePreliminaryManual,
  TRAINING_MATERIAL,
} from "@/systems/shared/citations";

export const DETECTION_CITATION = citePreliminaryManual("8.20.1");

export const FIRE_EVENT = {
  role: "event",
  statusLabels: { standby: "No fire", failed: "Burning" },
  actionLabels: { set: "Start a fire", clear: "Remove the fire" },
  sourceCitation: TRAINING_MATERIAL,
} as const;

export const OVERHEAT_EVENT = {
  role: "event",
  statusLabels: { standby: "No overheat", failed: "Too hot" },
  actionLabels: { set: "Cause an overheat", clear: "Clear the overheat" },
  sourceCitation: DETECTION_CITATION,
} as const;

export const SMOKE_EVENT = {
  role: "event",
  statusLabels: { standby: "No smoke", failed: "Smoke present" },
  actionLabels: { set: "Cause smoke", clear: "Clear the smoke" },
  sourceCitation: TRAINING_MATERIAL,
} as const;

export const DUAL_LOOP_DETECTION = {
  failable: false,
  sourceLogic: "any",
  statusLabels: { degraded: "On one loop", unavailable: "No detection" },
} as const;

export const FIRE_SWITCH = {
  role: "action",
  statusLabels: { standby: "In", failed: "Pulled" },
  actionLabels: { set: "Pull fire switch", clear: "Push fire switch in" },
  sourceCitation: TRAINING_MATERIAL,
} as const;

export const BOTTLE = {
  kind: "bottle",
  sources: [HOT_BATTERY_BUS],
  statusLabels: { normal: "Charged", failed: "Pressure lost" },
  sourceCitation: TRAINING_MATERIAL,
} as const;
