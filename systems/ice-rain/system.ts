import { defineSystem } from "@/systems/shared/defineSystem";
import { alerts } from "./alerts";
import { components } from "./components";
import { drawing } from "./drawing";
import { effects } from "./effects";
import { openPoints } from "./openPoints";
import { summaryRules } from "./summaryRules";

export const iceRain = defineSystem({
  id: "ice-rain",
  title: "Ice and rain protection",
  shortTitle: "Ice and rain",
  order: 9,
  glossary: {
    AC: "Main AC power, from any main bus. It also feeds the side windows and pack inlets",
    "AIR DATA": "The voted airspeed that ice detection needs",
    AOA: "Angle of attack vane",
    BACKUP: "Backup anti-fog heat of each windshield",
    BKUP: "The backup bus, which the ram air turbine can feed",
    CORE: "Engine core anti-ice",
    SIDE: "Side window heat",
    "ICE DET": "Ice detector",
    "L, C, R": "Left, center, right",
    "L ENG, R ENG": "The engine that supplies the hot air",
    "L 115, R 115": "The left and right 115 Vac buses",
    "L2, R2": "The 235 Vac buses that heat the wings",
    APU: "An auxiliary power unit generator, shown while it stands in for L2 or R2",
    MANUAL: "Works only with its selector turned to ON",
    "SLAT MATS": "Electric heater mats in four slats of each wing",
    "PACK INLET": "Heated inlet of the cabin air compressors",
    TAT: "Total air temperature probe",
    VALVE: "Engine anti-ice valve",
    "WING AUTO": "Automatic switching of wing anti-ice",
  },
  components,
  alerts,
  effects,
  summaryRules,
  openPoints,
  drawing,
});
