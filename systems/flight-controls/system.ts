import { defineSystem } from "@/systems/shared/defineSystem";
import { alerts } from "./alerts";
import { components } from "./components";
import { drawing } from "./drawing";
import { effects } from "./effects";
import { openPoints } from "./openPoints";
import { summaryRules } from "./summaryRules";

export const flightControls = defineSystem({
  id: "flight-controls",
  title: "Flight controls",
  order: 5,
  glossary: {
    "1 to 14": "Spoiler panels, numbered from the left wing tip",
    ACE: "Actuator control electronics. In red under a surface: an ACE that commands it is lost",
    BATT: "Flight control backup battery",
    "CABINET L, C1, C2, R": "The four flight control electronics cabinets",
    "CAPT, F/O": "The captain’s and first officer’s instrument buses",
    E: "Electric actuator, powered from bus L2 or R2",
    "FLT CTRL": "Flight control",
    "HOT BATT": "Hot battery bus",
    "HYD FLUID":
      "The left, center and right hydraulic reservoirs. A leak in one stops every actuator with that letter",
    "L, C, R":
      "On a reservoir or power marker: the left, center or right hydraulic system",
    "L DC, R DC": "The 28 Vdc buses, shown while they power a cabinet",
    "L2, R2": "The stabilizer’s two channels, each with a motor (M)",
    PFC: "Primary flight computer",
    "PFC DISC": "The switch that disconnects the primary flight computers",
    PMG: "Permanent magnet generator",
    "RAT PUMP": "The ram air turbine’s pump, which needs center fluid",
    "SPD, IRS, FLAP":
      "Shown when lost: the airspeed, inertial data and slat and flap position that normal mode needs",
    STAB: "Horizontal stabilizer",
  },
  components,
  alerts,
  effects,
  summaryRules,
  openPoints,
  drawing,
});
