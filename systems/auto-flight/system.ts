import { defineSystem } from "@/systems/shared/defineSystem";
import { alerts } from "./alerts";
import { components } from "./components";
import { drawing } from "./drawing";
import { effects } from "./effects";
import { openPoints } from "./openPoints";
import { summaryRules } from "./summaryRules";

export const autoFlight = defineSystem({
  id: "auto-flight",
  title: "Auto flight",
  order: 2,
  glossary: {},
  components,
  alerts,
  effects,
  summaryRules,
  openPoints,
  drawing,
});
