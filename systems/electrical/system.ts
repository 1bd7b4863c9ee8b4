import { defineSystem } from "@/systems/shared/defineSystem";
import { alerts } from "./alerts";
import { components } from "./components";
import { drawing } from "./drawing";
import { effects } from "./effects";
import { openPoints } from "./openPoints";
import { summaryRules } from "./summaryRules";

export const electrical = defineSystem({
  id: "electrical",
  title: "Electrical",
  order: 3,
  glossary: {
    APU: "Auxiliary power unit",
    ATRU: "Auto-transformer rectifier unit, making ±270 Vdc",
    ATU: "Auto-transformer unit, making 115 Vac",
    BATT: "Battery",
    "CAPT, F/O INSTR": "Captain’s and first officer’s instrument buses",
    DRIVE: "A fault in that generator’s drive",
    GEN: "Generator",
    PMG: "Permanent magnet generator for the flight controls",
    RAT: "Ram air turbine",
    TRU: "Transformer rectifier unit, making 28 Vdc",
  },
  components,
  alerts,
  effects,
  summaryRules,
  openPoints,
  drawing,
});
