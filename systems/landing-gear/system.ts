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
  glossary: {},
  components,
  alerts,
  effects,
  summaryRules,
  openPoints,
  drawing,
});
