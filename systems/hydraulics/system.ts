import { defineSystem } from "@/systems/shared/defineSystem";
import { alerts } from "./alerts";
import { components } from "./components";
import { drawing } from "./drawing";
import { effects } from "./effects";
import { openPoints } from "./openPoints";
import { summaryRules } from "./summaryRules";

export const hydraulics = defineSystem({
  id: "hydraulics",
  title: "Hydraulics",
  order: 8,
  glossary: {
    "ALTN GEAR": "Alternate gear extension",
    "C1, C2": "The center system’s electric pumps",
    ELEC: "Electric demand pump",
    ENG: "Engine-driven pump",
    "FLT CTRL": "Flight controls",
    ISLN: "Isolation valve. The one between C1 and C2 saves fluid for steering",
    "L, C, R SYSTEM": "Left, center and right hydraulic system",
    "L, R, L1 to R2":
      "Under a pump: the engine or the ±270 Vdc supply that drives it",
    RAT: "Ram air turbine. The pump above it feeds only the center flight controls",
    REV: "Thrust reverser",
    SOV: "Shutoff valve",
  },
  components,
  alerts,
  effects,
  summaryRules,
  openPoints,
  drawing,
});
