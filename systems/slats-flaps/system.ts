import { defineSystem } from "@/systems/shared/defineSystem";
import { alerts } from "./alerts";
import { components } from "./components";
import { drawing } from "./drawing";
import { effects } from "./effects";
import { openPoints } from "./openPoints";
import { summaryRules } from "./summaryRules";

export const slatsFlaps = defineSystem({
  id: "slats-flaps",
  title: "Slats and flaps",
  order: 6,
  glossary: {},
  components,
  alerts,
  effects,
  summaryRules,
  openPoints,
  drawing,
});
