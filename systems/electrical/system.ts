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
    APU: "Auxiliary power unit. L and R under it are its two generators. Start it on the APU card",
    ATRU: "Auto-transformer rectifier unit, making ±270 Vdc",
    ATU: "Auto-transformer unit, making 115 Vac",
    BATT: "Battery",
    "CAPT, F/O INSTR": "Captain’s and first officer’s instrument buses",
    DRIVE: "A fault in that generator’s drive",
    GEN: "The ram air turbine’s generator",
    "HOT BATT BUS": "The bus wired straight to the main battery",
    "L ENG, R ENG": "Left and right engine",
    "L1 to R2": "The four engine generators, and the main bus and ATRU of each",
    PMG: "Permanent magnet generator for flight control cabinet L, C1 or R",
    RAT: "Ram air turbine. Its generator feeds only the backup bus",
    TRU: "Transformer rectifier unit, making 28 Vdc. C1 and C2 feed the instrument buses",
    "VAC, VDC": "Volts of alternating current, volts of direct current",
  },
  components,
  alerts,
  effects,
  summaryRules,
  openPoints,
  drawing,
});
