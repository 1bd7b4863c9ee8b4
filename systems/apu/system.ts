import { defineSystem } from "@/systems/shared/defineSystem";
import { alerts } from "./alerts";
import { components } from "./components";
import { drawing } from "./drawing";
import { effects } from "./effects";
import { openPoints } from "./openPoints";
import { summaryRules } from "./summaryRules";

export const apu = defineSystem({
  id: "apu",
  title: "APU",
  order: 12,
  glossary: {
    APU: "Auxiliary power unit",
    "ATRU R2":
      "The auto-transformer rectifier unit that a battery start passes through",
    BATT: "Battery",
    CAPT: "The captain’s instrument bus, which powers the fuel valve and the DC pump. Shown when lost",
    "DC PUMP": "Direct current fuel pump",
    EGT: "Exhaust gas temperature",
    "ENG GENS L1 to R2": "The four engine generators",
    "FIRE SW": "APU fire switch",
    "HOT BATT": "The hot battery bus, which fires the bottle. Shown when lost",
    IGN: "Ignition",
    "L, R": "The left and right APU generators",
    "L MAIN": "Left main fuel tank",
    "L MANIFOLD": "Left fuel manifold, pressurized by the AC tank pumps",
    "OIL PRESS": "Low oil pressure",
    "OIL TEMP": "High oil temperature",
    SPU: "Start power unit",
  },
  components,
  alerts,
  effects,
  summaryRules,
  openPoints,
  drawing,
});
