import type { Scenario } from "@/types/content";
import { defineScenario } from "./defineScenario";

export const hydraulicScenarios: Scenario[] = [
  {
    id: "right-engine-hydraulic-pump",
    title: "Right engine pump",
    description: "The right primary hydraulic pump fails.",
    question: "The right engine-driven hydraulic pump has failed.",
    prompt: "Does the right system keep its pressure?",
    failedIds: ["hydraulic.engine-pump.right"],
    cardIds: ["hydraulics"],
  },
  {
    id: "left-engine-and-bus-r2",
    title: "Left engine and bus R2",
    description: "An engine and an opposite main bus fail.",
    question: "The left engine has failed, and main AC bus R2 has a fault.",
    prompt: "Which hydraulic systems have pressure, and why?",
    failedIds: ["engine.left", "electrical.ac-bus.r2"],
    cardIds: ["hydraulics", "electrical", "flight-controls", "engines"],
  },
  {
    id: "center-hydraulics-on-approach",
    title: "Center hydraulics on approach",
    description: "Fluid lost, with flaps and gear selected.",
    question:
      "Center hydraulic fluid is lost. You select flaps and put the gear lever down.",
    prompt: "How do the flaps and gear extend, and does the RAT deploy?",
    failedIds: [
      "hydraulic.reservoir.center",
      "high-lift.lever-extended",
      "gear.lever-down",
    ],
    cardIds: ["hydraulics", "slats-flaps", "landing-gear", "flight-controls"],
  },
  {
    id: "left-and-right-hydraulics",
    title: "Left and right hydraulics",
    description: "Both side systems lose their fluid.",
    question: "The left and right hydraulic systems have lost their fluid.",
    prompt: "Does the RAT deploy, and can you autoland?",
    failedIds: ["hydraulic.reservoir.left", "hydraulic.reservoir.right"],
    cardIds: ["hydraulics", "flight-controls", "engines", "auto-flight"],
  },
  {
    id: "buses-l1-and-r1",
    title: "Buses L1 and R1",
    description: "Faults take out one main bus on each side.",
    question: "Main AC buses L1 and R1 both have a fault.",
    prompt: "Which hydraulic pumps and systems are left?",
    failedIds: ["electrical.ac-bus.l1", "electrical.ac-bus.r1"],
    cardIds: ["hydraulics", "electrical", "slats-flaps", "landing-gear"],
  },
  {
    id: "center-hydraulics-and-alternate-gear",
    title: "Center fluid and gear pump",
    description: "A center leak, and the alternate pump fails.",
    question:
      "Center hydraulic fluid is lost, and the alternate gear pump has failed.",
    prompt: "Can you lower the gear?",
    failedIds: ["hydraulic.reservoir.center", "gear.alternate-pump"],
    cardIds: ["landing-gear", "hydraulics", "slats-flaps", "flight-controls"],
  },
  {
    id: "brake-controller",
    title: "One brake controller",
    description: "The left outboard controller fails.",
    question: "The left outboard brake actuator controller has failed.",
    prompt: "Which wheels still brake?",
    failedIds: ["gear.brake-controller.left-outboard"],
    cardIds: ["landing-gear"],
  },
  {
    id: "antiskid-failure",
    title: "Antiskid failure",
    description: "Antiskid fails before landing.",
    question: "The antiskid system has failed.",
    prompt: "What braking do you have for landing?",
    failedIds: ["gear.antiskid"],
    cardIds: ["landing-gear"],
  },
].map(defineScenario);
