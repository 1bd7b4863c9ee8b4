import { defineSystem } from "@/systems/shared/defineSystem";
import { alerts } from "./alerts";
import { components } from "./components";
import { drawing } from "./drawing";
import { effects } from "./effects";
import { openPoints } from "./openPoints";
import { summaryRules } from "./summaryRules";

export const landingGear = defineSystem({
  id: "landing-gear",
  title: "Landing gear and brakes",
  shortTitle: "Gear and brakes",
  order: 10,
  glossary: {
    "1 to 8": "Wheel brakes: 1 to 4 in the front row, 5 to 8 in the rear",
    "1 BRACE": "The leg is down, but only one of its two braces is locked",
    ALTN: "Alternate",
    C: "Center hydraulic system",
    "CCR L, CCR R":
      "Common computing resource cabinets. Either one runs normal extension and the autobrake",
    "DN, NORM": "Down, normal",
    "DRAG BRACE, SIDE BRACE":
      "The two braces that lock a main leg down, drawn on opposite sides for clarity",
    CONTROL:
      "Brake system control unit (BSCU), which commands the four brakes of one leg",
    DRIVES:
      "Electric brake actuator controllers (EBAC), marked M. Each works two brakes",
    POWER: "Electric brake power supply unit (EBPSU)",
    "HOT BATT": "Hot battery bus",
    IRS: "Inertial reference system",
    ISLN: "Nose gear isolation valve",
    "L MAIN, R MAIN": "Left and right main gear",
    "NO LOCK": "The leg is down, but neither brace is locked",
    "STILL UP": "The gear is selected down, but this leg has not moved",
    "TIRE PRESS": "Tire pressure loss",
    TRU: "Transformer rectifier unit, the normal source of a brake power supply",
  },
  components,
  alerts,
  effects,
  summaryRules,
  openPoints,
  drawing,
});
