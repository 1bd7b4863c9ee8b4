import type { Scenario } from "@/types/content";
import { defineScenario } from "./defineScenario";

const RAT_ONLY = ["engine.left", "engine.right", "apu.engine"];

const dualEngineFailure = defineScenario({
  id: "dual-engine-failure",
  title: "Dual engine failure",
  description: "Both engines stop, and the APU will not start.",
  question: "Both engines have failed, and the APU will not start.",
  prompt: "What still has power, and what still moves?",
  failedIds: RAT_ONLY,
  cardIds: ["electrical", "engines"],
  steps: [
    {
      title: "The left engine fails",
      text: "Generators L1 and L2 stop with their engine, and the bus ties hand their buses to R2 and R1. The left demand pump replaces the engine pump, so all three hydraulic systems keep pressure. Two generators are enough: neither the APU nor the RAT starts by itself.",
      failedIds: ["engine.left"],
    },
    {
      title: "The right engine fails too",
      text: "With all four generators gone, the main battery holds the instruments for the seconds that the RAT needs to deploy. The APU then starts itself on its own battery and repowers the four main buses, which brings back the electric hydraulic pumps. The RAT stays out, and the packs stay off.",
      failedIds: ["engine.left", "engine.right"],
    },
    {
      title: "The APU is lost too",
      text: "The main buses are dead, and with them every electric pump, the stabilizer and the flap motors. The RAT generator feeds the backup bus and both instrument buses, while the RAT pump feeds the center flight controls. The captain flies, and the autopilot still works.",
      failedIds: RAT_ONLY,
    },
    {
      title: "The RAT generator fails",
      text: "The backup bus and both instrument TRUs go dark, so the main battery carries the instrument buses alone, for about ten minutes. The turbine still turns its hydraulic pump, so the center flight controls keep moving. The center pitot has lost its heat.",
      failedIds: [...RAT_ONLY, "electrical.rat-generator"],
    },
  ],
});

const ALL_FLUID_LOST = [
  "hydraulic.reservoir.left",
  "hydraulic.reservoir.center",
  "hydraulic.reservoir.right",
];

const tripleHydraulicLoss = defineScenario({
  id: "triple-hydraulic-loss",
  title: "Triple hydraulic loss",
  description: "All three systems run dry.",
  question: "All three hydraulic systems have lost their fluid.",
  prompt: "What still moves, and how do you fly it?",
  failedIds: ALL_FLUID_LOST,
  cardIds: ["flight-controls", "hydraulics"],
  steps: [
    {
      title: "The left system leaks",
      text: "Neither left pump has anything to pump, so spoilers 3 and 12 stop and the left reverser is lost. Every other surface on the left system has a second actuator on another system, and keeps moving.",
      failedIds: ["hydraulic.reservoir.left"],
    },
    {
      title: "The center system leaks too",
      text: "The left aileron, right flaperon and left elevator had one actuator on each of these systems, so they stop. The right system still moves a surface in every axis. Flaps and slats fall back on their electric motors, and the gear will need alternate extension.",
      failedIds: ["hydraulic.reservoir.left", "hydraulic.reservoir.center"],
    },
    {
      title: "The right system leaks too",
      text: "The RAT deploys, but the center reservoir is empty, so it has nothing to pump. Only the electric surfaces move: the stabilizer gives pitch, and spoilers 4, 5, 10 and 11 give roll. The autopilot is assumed to disconnect. The electric brakes are unaffected.",
      failedIds: ALL_FLUID_LOST,
    },
    {
      title: "What if center fluid is kept?",
      text: "Here the center system has lost both pumps but not its fluid. EICAS still reads HYD PRESS SYS L+C+R, yet now the RAT has something to pump. It brings back both ailerons, both elevators and the rudder, though never the flaps, gear or steering.",
      failedIds: [
        "hydraulic.reservoir.left",
        "hydraulic.reservoir.right",
        "hydraulic.electric-pump.c1",
        "hydraulic.electric-pump.c2",
      ],
    },
  ],
});

const FIRE = ["fire.engine-fire.left", "fire.persistent-fire.left"];
const CUTOFF = [...FIRE, "engine.fuel-control.left"];
const SWITCH_PULLED = [...CUTOFF, "fire.engine-switch.left"];
const FIRST_BOTTLE = [...SWITCH_PULLED, "fire.engine-discharge.left-1"];

const engineFireSecondBottle = defineScenario({
  id: "engine-fire-second-bottle",
  title: "Engine fire, second bottle",
  description: "One bottle is not enough.",
  question: "The left engine is still on fire after the first bottle.",
  prompt: "What is left for this fire, and for the right engine?",
  failedIds: FIRST_BOTTLE,
  cardIds: ["fire-protection", "engines"],
  steps: [
    {
      title: "The left engine catches fire",
      text: "Both detector loops agree, so the bell rings and FIRE ENG L shows. Nothing else happens by itself: the engine keeps running until the crew acts.",
      failedIds: FIRE,
    },
    {
      title: "Fuel control to CUTOFF",
      text: "The spar valve and the engine fuel valve close, and the engine runs down. The right generators take the left buses, and the left demand pump holds the left hydraulic system. The crew chose this, so EICAS reads ENG SHUTDOWN L, not ENG FAIL L.",
      failedIds: CUTOFF,
    },
    {
      title: "The fire switch is pulled",
      text: "One pull isolates the engine: it trips both generators, shuts off fuel and hydraulic fluid, closes the anti-ice valve and disables the reverser. It also arms both bottles, but fires neither.",
      failedIds: SWITCH_PULLED,
    },
    {
      title: "Bottle 1 is not enough",
      text: "Turning the switch empties bottle 1 into the left engine, and BOTTLE 1 DISCH ENG confirms it. FIRE ENG L stays on, so the fire is still burning. Bottle 2 is the last one for either engine.",
      failedIds: FIRST_BOTTLE,
    },
    {
      title: "Bottle 2 puts it out",
      text: "Turning the switch the other way empties bottle 2, and the fire warning clears. The two engines share these two bottles, so nothing is left for a fire in the right engine.",
      failedIds: [...FIRST_BOTTLE, "fire.engine-discharge.left-2"],
    },
  ],
});

export const guidedScenarios: Scenario[] = [
  dualEngineFailure,
  tripleHydraulicLoss,
  engineFireSecondBottle,
];
