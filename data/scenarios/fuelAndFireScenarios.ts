import type { Scenario } from "@/types/content";
import { defineScenario } from "./defineScenario";

export const fuelAndFireScenarios: Scenario[] = [
  {
    id: "three-left-fuel-pumps",
    title: "Three left fuel pumps",
    description: "Left forward, aft and center pumps fail.",
    question:
      "Both left main tank pumps and the left center tank pump have failed.",
    prompt: "Does the left engine get fuel, and how?",
    failedIds: [
      "fuel.main-pump.left-forward",
      "fuel.main-pump.left-aft",
      "fuel.center-pump.left",
    ],
    cardIds: ["fuel"],
  },
  {
    id: "both-center-fuel-pumps",
    title: "Both center tank pumps",
    description: "Both fail with fuel in the center tank.",
    question:
      "Both center tank pumps have failed with fuel in the center tank.",
    prompt: "What feeds the engines, and can you use the center fuel?",
    failedIds: ["fuel.center-pump.left", "fuel.center-pump.right"],
    cardIds: ["fuel"],
  },
  {
    id: "left-spar-valve",
    title: "Left spar valve",
    description: "It fails closed, and you open the crossfeed.",
    question:
      "The left spar valve has failed closed, and you open the crossfeed.",
    prompt: "Does the left engine get fuel?",
    failedIds: ["fuel.spar-valve.left", "fuel.crossfeed-switch"],
    cardIds: ["fuel", "engines", "electrical", "hydraulics"],
  },
  {
    id: "apu-fire",
    title: "APU fire",
    description: "The running APU catches fire in flight.",
    question: "The crew has started the APU in flight, and it catches fire.",
    prompt: "What happens before you touch the fire switch?",
    failedIds: ["apu.selector", "fire.apu-fire"],
    cardIds: ["fire-protection", "apu"],
  },
  {
    id: "forward-cargo-fire",
    title: "Forward cargo fire",
    description: "A fire starts in the forward hold in flight.",
    question: "There is a fire in the forward cargo hold in flight.",
    prompt: "What happens without crew action?",
    failedIds: ["fire.cargo-fire.forward"],
    cardIds: ["fire-protection", "air-systems", "fuel"],
  },
  {
    id: "engine-fire-and-both-loops",
    title: "Engine fire, both loops failed",
    description: "Left loops A and B fail, then a fire starts.",
    question:
      "Both left engine fire loops have failed, and that engine catches fire.",
    prompt: "What warning do you get?",
    failedIds: [
      "fire.engine-loop.left-a",
      "fire.engine-loop.left-b",
      "fire.engine-fire.left",
    ],
    cardIds: ["fire-protection"],
  },
].map(defineScenario);
