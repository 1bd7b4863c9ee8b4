import {
  APU_POWER_ALERTS,
  MULTIPLE_SYSTEM_ADVISORIES,
  RAT_ONLY_ALERTS,
} from "./sharedAlerts";

/** One entry for each step, in step order. */
export const stepExpectationsByScenarioId = {
  "dual-engine-failure": [
    {
      expectedOperating: [
        "electrical.ac-bus.l1",
        "electrical.ac-bus.l2",
        "hydraulic.demand-pump.left",
        "hydraulic.system.left",
      ],
      expectedNotOperating: [
        "electrical.generator.l1",
        "electrical.generator.l2",
        "hydraulic.engine-pump.left",
        "apu.engine",
        "electrical.rat",
      ],
      expectedAlerts: { caution: ["ENG FAIL L"] },
      expectedSummary: /left engine/i,
    },
    {
      expectedOperating: [
        "apu.engine",
        "electrical.rat",
        "electrical.ac-bus.l1",
        "electrical.ac-bus.l2",
        "electrical.ac-bus.r1",
        "electrical.ac-bus.r2",
        "hydraulic.system.left",
        "hydraulic.system.center",
        "hydraulic.system.right",
      ],
      expectedNotOperating: [
        "electrical.generator.r1",
        "electrical.generator.r2",
        "air.pack.left",
        "air.pack.right",
      ],
      expectedAlerts: APU_POWER_ALERTS,
      expectedSummary: /both engines.*APU/i,
    },
    {
      expectedOperating: [
        "electrical.rat-generator",
        "electrical.backup-bus",
        "electrical.tru.c1",
        "electrical.tru.c2",
        "hydraulic.center-flight-controls",
        "autoflight.autopilot",
      ],
      expectedNotOperating: [
        "electrical.main-ac",
        "hydraulic.system.center",
        "flight-control.stabilizer",
        "high-lift.flap-drive",
      ],
      expectedAlerts: RAT_ONLY_ALERTS,
      expectedSummary: /\bRAT\b.*instruments/i,
    },
    {
      expectedOperating: [
        "electrical.battery.main",
        "electrical.instrument-bus.captain",
        "electrical.instrument-bus.first-officer",
        "hydraulic.center-flight-controls",
      ],
      expectedNotOperating: [
        "electrical.backup-bus",
        "electrical.tru.c1",
        "electrical.tru.c2",
        "ice.pitot-heat.center",
      ],
      expectedAlerts: {
        ...RAT_ONLY_ALERTS,
        advisory: [
          ...RAT_ONLY_ALERTS.advisory,
          "MAIN BATTERY DISCH",
          "HEAT PITOT L+C+R",
        ],
      },
      expectedSummary: /battery.*(ten|10) minutes/i,
    },
  ],
  "triple-hydraulic-loss": [
    {
      expectedOperating: [
        "flight-control.aileron.left",
        "flight-control.flaperon.left",
        "flight-control.elevator.left",
        "flight-control.rudder",
      ],
      expectedNotOperating: [
        "hydraulic.system.left",
        "flight-control.spoiler.3",
        "flight-control.spoiler.12",
        "engine.reverser.left",
      ],
      expectedAlerts: {
        caution: ["HYD PRESS SYS L"],
        advisory: ["SPOILERS", "NO LAND 3"],
      },
      expectedSummary: /left hydraulic/i,
    },
    {
      expectedOperating: [
        "flight-control.aileron.right",
        "flight-control.elevator.right",
        "flight-control.flaperon.left",
        "flight-control.rudder",
        "high-lift.flap-electric-motor",
      ],
      expectedNotOperating: [
        "flight-control.aileron.left",
        "flight-control.elevator.left",
        "flight-control.flaperon.right",
        "gear.normal-extension",
        "electrical.rat",
      ],
      expectedAlerts: {
        caution: ["HYD PRESS SYS L+C", "FLIGHT CONTROLS"],
        advisory: MULTIPLE_SYSTEM_ADVISORIES,
      },
      expectedSummary: /left and center hydraulic/i,
    },
    {
      expectedOperating: [
        "electrical.rat",
        "flight-control.stabilizer",
        "flight-control.spoiler.4",
        "flight-control.spoiler.5",
        "flight-control.spoiler.10",
        "flight-control.spoiler.11",
      ],
      expectedNotOperating: [
        "hydraulic.rat-pump",
        "flight-control.aileron.right",
        "flight-control.elevator.right",
        "flight-control.flaperon.left",
        "flight-control.rudder",
        "autoflight.autopilot",
      ],
      expectedAlerts: {
        warning: ["AUTOPILOT DISC"],
        caution: ["HYD PRESS SYS L+C+R", "FLIGHT CONTROLS"],
        advisory: [...MULTIPLE_SYSTEM_ADVISORIES, "RAT UNLOCKED"],
      },
      expectedSummary: /stabilizer.*spoiler/i,
    },
    {
      expectedOperating: [
        "hydraulic.rat-pump",
        "flight-control.aileron.left",
        "flight-control.aileron.right",
        "flight-control.elevator.left",
        "flight-control.elevator.right",
        "flight-control.rudder",
        "autoflight.autopilot",
      ],
      expectedNotOperating: [
        "hydraulic.system.center",
        "flight-control.flaperon.left",
        "high-lift.flap-hydraulic-motor",
        "gear.normal-extension",
        "gear.steering",
      ],
      expectedAlerts: {
        caution: ["HYD PRESS SYS L+C+R", "FLIGHT CONTROLS"],
        advisory: [...MULTIPLE_SYSTEM_ADVISORIES, "RAT UNLOCKED"],
      },
      expectedSummary: /\bRAT\b.*center flight controls/i,
    },
  ],
  "engine-fire-second-bottle": [
    {
      expectedOperating: [
        "engine.left",
        "electrical.generator.l1",
        "fire.engine-bottle.1",
        "fire.engine-bottle.2",
      ],
      expectedNotOperating: ["hydraulic.demand-pump.left"],
      expectedAlerts: { warning: ["FIRE ENG L"] },
      expectedSummary: /left engine.*fire/i,
    },
    {
      expectedOperating: [
        "hydraulic.shutoff-valve.left",
        "hydraulic.demand-pump.left",
        "electrical.ac-bus.l1",
        "electrical.ac-bus.l2",
      ],
      expectedNotOperating: [
        "engine.left",
        "fuel.spar-valve.left",
        "engine.fuel-valve.left",
      ],
      expectedAlerts: {
        warning: ["FIRE ENG L"],
        caution: ["ENG SHUTDOWN L"],
        advisory: ["AUTOTHROTTLE L"],
      },
      expectedSummary: /still burns.*fire switch/i,
    },
    {
      expectedOperating: [
        "hydraulic.system.left",
        "fire.engine-bottle.1",
        "fire.engine-bottle.2",
      ],
      expectedNotOperating: [
        "hydraulic.shutoff-valve.left",
        "electrical.generator.l1",
        "electrical.generator.l2",
        "ice.engine-valve.left",
        "engine.reverser.left",
      ],
      expectedAlerts: {
        warning: ["FIRE ENG L"],
        caution: ["ENG SHUTDOWN L"],
        advisory: ["AUTOTHROTTLE L"],
      },
      expectedSummary: /bottles.*armed/i,
    },
    {
      expectedOperating: ["fire.engine-bottle.2"],
      expectedNotOperating: ["fire.engine-bottle.1"],
      expectedAlerts: {
        warning: ["FIRE ENG L"],
        caution: ["ENG SHUTDOWN L"],
        advisory: ["BOTTLE 1 DISCH ENG", "AUTOTHROTTLE L"],
      },
      expectedSummary: /still burn.*bottle 2/i,
    },
    {
      expectedOperating: ["engine.right", "fire.apu-bottle"],
      expectedNotOperating: ["fire.engine-bottle.1", "fire.engine-bottle.2"],
      expectedAlerts: {
        caution: ["ENG SHUTDOWN L"],
        advisory: [
          "BOTTLE 2 DISCH ENG",
          "BOTTLE 1 DISCH ENG",
          "AUTOTHROTTLE L",
        ],
      },
      expectedSummary: /fire is out.*no bottle/i,
    },
  ],
};
