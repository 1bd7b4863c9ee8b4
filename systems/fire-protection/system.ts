import { defineSystem } from "@/systems/shared/defineSystem";
import { alerts } from "./alerts";
import { components } from "./components";
import { drawing } from "./drawing";
import { effects } from "./effects";
import { openPoints } from "./openPoints";
import { summaryRules } from "./summaryRules";

export const fireProtection = defineSystem({
  id: "fire-protection",
  title: "Fire protection",
  order: 4,
  glossary: {
    "2-BOTTLE FIRE":
      "A persistent engine fire, which outlasts the first bottle",
    APU: "Auxiliary power unit, in the tail with its own bottle",
    BTL: "The APU’s extinguisher bottle",
    "CAPT, F/O":
      "The captain’s and first officer’s instrument buses. They power left and right loop A; the captain’s also powers the APU loops",
    DET: "Detectors",
    "DISCH 1, 2": "Turns the pulled fire switch to discharge that bottle",
    ENG: "Engine",
    FIRE: "An engine fire that one bottle puts out",
    "FUEL, HYD": "The fuel spar valve and the hydraulic shutoff valve",
    "FUEL CTRL": "Fuel control switch",
    FWD: "Forward",
    "HOT BATT": "Hot battery bus, which fires every bottle",
    "L, R": "Left, right",
    "L DC, R DC":
      "The 28 Vdc buses. Each powers its engine’s loop B; either powers the cargo and wheel well detectors",
    LAV: "Lavatory",
    "LOOP A, B": "The two chains of heat sensors on each engine and on the APU",
    OVHT: "Overheat",
    "RAPID, METERED":
      "The cargo bottles that empty at once, and those that follow slowly",
    "REST 1, 4": "The overhead crew rests near doors 1 and 4",
  },
  components,
  alerts,
  effects,
  summaryRules,
  openPoints,
  drawing,
});
