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
  glossary: {},
  components,
  alerts,
  effects,
  summaryRules,
  openPoints,
  drawing,
});
