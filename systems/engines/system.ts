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
    "115 V": "The 115 Vac bus that backs up the EEC",
    ALTN: "EEC alternate mode",
    "CAPT, F/O":
      "The captain’s or first officer’s instrument bus, which powers that igniter",
    "EEC A, EEC B": "The two channels of the electronic engine control",
    ENG: "Engine",
    "FIRE SW": "Engine fire switch",
    FMU: "Fuel metering unit",
    "HYD L, R": "The hydraulic system that moves that reverser",
    IGN: "Igniter",
    "L1 to R2": "The engine’s generators, which are also its starters",
    PMA: "Permanent magnet alternator, the EEC’s own power",
    REV: "Thrust reverser sleeve",
    START: "Starters",
    "TANK PUMPS L, R": "Pump pressure in that side’s fuel manifold",
  },
  components,
  alerts,
  effects,
  summaryRules,
  openPoints,
  drawing,
});
