import { defineSystem } from "@/systems/shared/defineSystem";
import { alerts } from "./alerts";
import { components } from "./components";
import { drawing } from "./drawing";
import { effects } from "./effects";
import { openPoints } from "./openPoints";
import { summaryRules } from "./summaryRules";

export const slatsFlaps = defineSystem({
  id: "slats-flaps",
  title: "Slats and flaps",
  order: 6,
  glossary: {
    "ACE L, C1, C2, R":
      "Actuator control electronics, shown when lost. C1 or R commands the hydraulic motors, L the slat electric motor and C2 the flap electric motor",
    ALTN: "Alternate",
    ASYMMETRY: "Stops a drive whose panels move unevenly or without a command",
    AUTOGAP: "Extends the slats fully near the stall, in primary mode",
    C: "Beside a motor: the center hydraulic system",
    ELEC: "Electric motor (M)",
    HYD: "Hydraulic motor (M)",
    ISLN: "The nose gear isolation valve, shown while it is stuck shut",
    KRUEGER: "The small flap between the inboard slat and the engine",
    "L1, R1": "Beside a motor: the 235 Vac bus that powers it",
    "LOAD RELIEF": "Retracts overspeeding flaps, in primary mode",
    PREGAP: "Replaces autogap while the slats are in secondary mode",
    "RET, EXT": "Retract, extend",
  },
  components,
  alerts,
  effects,
  summaryRules,
  openPoints,
  drawing,
});
