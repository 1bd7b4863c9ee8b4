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
  glossary: {},
  components,
  alerts,
  effects,
  summaryRules,
  openPoints,
  drawing,
});
