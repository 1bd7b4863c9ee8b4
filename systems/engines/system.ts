import { defineSystem } from "@/systems/shared/defineSystem";
import { alerts } from "./alerts";
import { components } from "./components";
import { drawing } from "./drawing";
import { effects } from "./effects";
import { openPoints } from "./openPoints";
import { summaryRules } from "./summaryRules";

export const engines = defineSystem({
  id: "engines",
  title: "Engines",
  order: 13,
  glossary: {
    ALTN: "EEC alternate mode",
    "CAPT, F/O":
      "The captain’s or first officer’s instrument bus, which powers that igniter. Shown when lost",
    "EEC A, B": "The electronic engine control and its two channels",
    FEED: "Tank pump pressure in that side’s fuel manifold",
    "FIRE SW": "Engine fire switch",
    FMU: "Fuel metering unit",
    "FUEL RUN, CUTOFF": "Fuel control switch",
    "HYD L, R": "The hydraulic system that moves that reverser",
    IGN: "Igniter",
    "L 115, R 115": "The 115 Vac bus that backs up that EEC",
    "L ENG, R ENG": "Left and right engine",
    "L1 to R2":
      "The engine’s generators, which are also its starters. Shown when lost",
    PMA: "Permanent magnet alternator, the EEC’s own power",
    REV: "Thrust reverser sleeve",
    START: "Starter motors (M)",
    SUCTION: "The engine draws its fuel without tank pump pressure",
  },
  components,
  alerts,
  effects,
  summaryRules,
  openPoints,
  drawing,
});
