import { defineSystem } from "@/systems/shared/defineSystem";
import { alerts } from "./alerts";
import { components } from "./components";
import { drawing } from "./drawing";
import { effects } from "./effects";
import { openPoints } from "./openPoints";
import { summaryRules } from "./summaryRules";

export const fuel = defineSystem({
  id: "fuel",
  title: "Fuel",
  order: 7,
  glossary: {
    APU: "Auxiliary power unit",
    "CUTOFF, FIRE SW":
      "The fuel control switch or fire switch that has closed the valves",
    DC: "The APU’s direct current fuel pump",
    ENG: "Engine",
    "FWD, AFT": "The forward and aft pumps of a main tank",
    "L, R": "Left, right",
    "L1 to R2":
      "Beside a main pump: its AC bus. Under a center pump: its ±270 Vdc supplies",
    "MAIN JETT": "Main tank jettison valve",
    NITROGEN: "Nitrogen generation system",
    NOZZLE: "Jettison nozzle valve",
    SCAVENGE: "Moves leftover center fuel to the main tanks",
    "SPAR VALVE": "The engine’s fuel shutoff at the wing",
    SUCTION: "The engine draws from its main tank without pump pressure",
  },
  components,
  alerts,
  effects,
  summaryRules,
  openPoints,
  drawing,
});
