import type { Scenario } from "@/types/content";
import { defineScenario } from "./defineScenario";

export const flightControlScenarios: Scenario[] = [
  {
    id: "three-primary-flight-computers",
    title: "Three flight computers",
    description: "The left, center and right PFCs fail.",
    question: "All three primary flight computers have failed.",
    prompt: "Which mode are you in, and what have you lost?",
    failedIds: [
      "flight-control.pfc.left",
      "flight-control.pfc.center",
      "flight-control.pfc.right",
    ],
    cardIds: ["flight-controls", "auto-flight"],
  },
  {
    id: "buses-l2-and-r2",
    title: "Buses L2 and R2",
    description: "Faults take out both number 2 main buses.",
    question: "Main AC buses L2 and R2 both have a fault.",
    prompt: "Which control surfaces stop?",
    failedIds: ["electrical.ac-bus.l2", "electrical.ac-bus.r2"],
    cardIds: ["flight-controls", "electrical", "hydraulics", "ice-rain"],
  },
  {
    id: "right-and-center-hydraulics",
    title: "Right and center hydraulics",
    description: "Both systems lose their fluid.",
    question: "The right and center hydraulic systems have lost their fluid.",
    prompt: "Which control surfaces still move?",
    failedIds: ["hydraulic.reservoir.right", "hydraulic.reservoir.center"],
    cardIds: ["flight-controls", "hydraulics", "slats-flaps", "landing-gear"],
  },
  {
    id: "stabilizer-failure",
    title: "Stabilizer failure",
    description: "It fails, and both switches go to CUTOUT.",
    question:
      "The stabilizer has failed, and both STAB switches are at CUTOUT.",
    prompt: "Which mode are you in, and what controls pitch?",
    failedIds: [
      "flight-control.stabilizer",
      "flight-control.stabilizer-cutout",
    ],
    cardIds: ["flight-controls"],
  },
  {
    id: "flap-hydraulic-motor",
    title: "Flap hydraulic motor",
    description: "The motor fails as flaps are selected.",
    question: "The flap hydraulic motor has failed, and you select flaps.",
    prompt: "What drives the flaps, and what drives the slats?",
    failedIds: ["high-lift.flap-hydraulic-motor", "high-lift.lever-extended"],
    cardIds: ["slats-flaps"],
  },
  {
    id: "flap-slat-electronics",
    title: "Flap/slat electronics",
    description: "The electronics fail before the approach.",
    question: "The flap/slat electronics have failed.",
    prompt: "Can you extend the slats and flaps, and how?",
    failedIds: ["high-lift.electronics"],
    cardIds: ["slats-flaps"],
  },
  {
    id: "center-hydraulics-and-bus-r1",
    title: "Center hydraulics and bus R1",
    description: "A leak and a bus fault, with flaps selected.",
    question:
      "Center hydraulic fluid is lost, main AC bus R1 has a fault, and you select flaps.",
    prompt: "Do the slats move? Do the flaps?",
    failedIds: [
      "hydraulic.reservoir.center",
      "electrical.ac-bus.r1",
      "high-lift.lever-extended",
    ],
    cardIds: ["slats-flaps", "hydraulics", "electrical", "landing-gear"],
  },
].map(defineScenario);
