import { defineSystem } from "@/systems/shared/defineSystem";
import { alerts } from "./alerts";
import { components } from "./components";
import { drawing } from "./drawing";
import { effects } from "./effects";
import { openPoints } from "./openPoints";
import { summaryRules } from "./summaryRules";

export const airSystems = defineSystem({
  id: "air-systems",
  title: "Air conditioning and pressurization",
  shortTitle: "Air systems",
  order: 1,
  glossary: {
    "A to D":
      "Cabin temperature zones. Oxygen masks appear in them once dropped",
    ACM: "Air cycle machine, the pack’s cooling turbine",
    "ALTN VENT": "Alternate ventilation: its switch, and above it its valve",
    ATRU: "Auto-transformer rectifier unit, a compressor’s liquid-cooled ±270 Vdc supply",
    CAC: "Cabin air compressor",
    "CAPT, F/O":
      "The captain’s and first officer’s instrument buses, shown when lost. Either powers the outflow and override valves",
    "FAN 1, FAN 2": "Primary and backup equipment cooling fans",
    "FLT DECK": "Flight deck",
    "FWD CARGO, AFT, BULK":
      "Forward, aft and bulk cargo holds. HEAT marks the two heated holds",
    "L, R": "Left, right",
    "L1 to R2":
      "A compressor and its ATRU. Beside a coolant pump: its name and the main AC bus that drives it",
    LOOP: "Liquid cooling loop for the large motor controllers",
    MANUAL: "Manual control of the outflow valves",
    OUTFLOW: "Outflow valve, forward (FWD) or aft",
    OVRD: "Equipment cooling override valve",
    PACK: "Air conditioning unit",
    RACKS: "Air-cooled electronics",
    RECIRC: "Recirculation fans",
    RELIEF: "Positive and negative pressure relief valves",
    SHED: "Switched off automatically because both engines are out",
    "TRIM HEAT": "Hot trim air that warms single zones",
  },
  components,
  alerts,
  effects,
  summaryRules,
  openPoints,
  drawing,
});
