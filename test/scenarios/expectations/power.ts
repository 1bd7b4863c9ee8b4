import {
  APU_POWER_ALERTS,
  MAIN_BUS_CAUTIONS,
  RAT_ONLY_ALERTS,
} from "./sharedAlerts";

export const powerExpectations = {
  "bus-l2-fault": {
    expectedOperating: [
      "electrical.ac-bus.l1",
      "electrical.ac-bus.r1",
      "electrical.ac-bus.r2",
      "hydraulic.system.right",
      "flight-control.stabilizer",
      "air.pack.left",
    ],
    expectedNotOperating: [
      "electrical.ac-bus.l2",
      "fuel.main-pump.right-aft",
      "flight-control.spoiler.5",
      "flight-control.spoiler.10",
      "air.compressor.l2",
      "ice.wing-controller",
    ],
    expectedAlerts: {
      caution: ["ELEC AC BUS L2", "ANTI-ICE WING"],
      advisory: ["FUEL PUMP R AFT", "STABILIZER L2", "SPOILERS"],
    },
    expectedSummary: /L2.*right demand pump/i,
  },
  "both-left-generators": {
    expectedOperating: [
      "electrical.ac-bus.l1",
      "electrical.ac-bus.l2",
      "engine.left",
    ],
    expectedNotOperating: ["apu.engine", "electrical.rat"],
    expectedAlerts: { advisory: ["ELEC GEN OFF L1", "ELEC GEN OFF L2"] },
    expectedSummary: /generators.*(all four|every) main bus/i,
  },
  "three-generators": {
    expectedOperating: [
      "apu.engine",
      "electrical.ac-bus.l1",
      "electrical.ac-bus.l2",
      "electrical.ac-bus.r1",
      "electrical.ac-bus.r2",
    ],
    expectedNotOperating: ["electrical.rat"],
    expectedAlerts: {
      advisory: ["ELEC GEN OFF L1", "ELEC GEN OFF L2", "ELEC GEN OFF R1"],
      memo: ["APU RUNNING"],
    },
    expectedSummary: /three generators.*APU/i,
  },
  "four-generators-and-apu": {
    expectedOperating: [
      "electrical.rat-generator",
      "electrical.instrument-bus.captain",
      "engine.left",
      "engine.right",
      "hydraulic.system.left",
      "hydraulic.system.right",
      "hydraulic.center-flight-controls",
    ],
    expectedNotOperating: [
      "electrical.main-ac",
      "hydraulic.system.center",
      "flight-control.stabilizer",
      "engine.reverser.left",
    ],
    expectedAlerts: {
      warning: ["STABILIZER"],
      caution: [
        ...MAIN_BUS_CAUTIONS,
        "HYD PRESS SYS C",
        "PACK L+R",
        "AUTOTHROTTLE DISC",
        "FUEL PRESS ENG L",
        "FUEL PRESS ENG R",
      ],
      advisory: [
        "ELEC GEN OFF L1",
        "ELEC GEN OFF L2",
        "ELEC GEN OFF R1",
        "ELEC GEN OFF R2",
        ...RAT_ONLY_ALERTS.advisory,
      ],
    },
    expectedSummary: /\bRAT\b.*instruments/i,
  },
  "buses-l1-and-r2": {
    expectedOperating: [
      "electrical.rat-generator",
      "electrical.instrument-bus.captain",
      "electrical.instrument-bus.first-officer",
      "hydraulic.system.center",
      "fuel.manifold.left",
    ],
    expectedNotOperating: [
      "fuel.main-pump.left-forward",
      "fuel.main-pump.left-aft",
      "hydraulic.electric-pump.c1",
      "apu.engine",
    ],
    expectedAlerts: {
      caution: ["ELEC AC BUS L1", "ELEC AC BUS R2", "ANTI-ICE WING"],
      advisory: [
        "RAT UNLOCKED",
        "FUEL PUMP L FWD",
        "FUEL PUMP L AFT",
        "HYD PRESS C1",
        "STABILIZER R2",
        "SPOILERS",
      ],
    },
    expectedSummary: /L1 and R2.*\bRAT\b/i,
  },
  "right-engine-failure": {
    expectedOperating: [
      "hydraulic.demand-pump.right",
      "hydraulic.system.right",
      "electrical.ac-bus.r1",
      "electrical.ac-bus.r2",
    ],
    expectedNotOperating: [
      "electrical.generator.r1",
      "electrical.generator.r2",
      "hydraulic.engine-pump.right",
      "engine.reverser.right",
      "apu.engine",
      "electrical.rat",
    ],
    expectedAlerts: { caution: ["ENG FAIL R"] },
    expectedSummary: /right engine/i,
  },
  "both-left-eec-channels": {
    expectedOperating: ["engine.right", "hydraulic.system.left"],
    expectedNotOperating: ["engine.eec.left", "engine.left"],
    expectedAlerts: { caution: ["ENG FAIL L"] },
    expectedSummary: /EEC.*stops/i,
  },
  "both-engine-alternators": {
    expectedOperating: [
      "engine.left",
      "engine.right",
      "engine.eec.left",
      "engine.eec.right",
    ],
    expectedNotOperating: ["engine.pma.left", "engine.pma.right"],
    expectedAlerts: {},
    expectedSummary: /EECs.*airplane power/i,
  },
  "left-engine-and-generator-r1": {
    expectedOperating: [
      "apu.auto-start",
      "apu.engine",
      "electrical.ac-bus.l1",
      "electrical.ac-bus.l2",
      "electrical.ac-bus.r1",
      "electrical.ac-bus.r2",
    ],
    expectedNotOperating: [
      "electrical.generator.l1",
      "electrical.generator.l2",
      "electrical.rat",
    ],
    expectedAlerts: {
      caution: ["ENG FAIL L"],
      advisory: ["ELEC GEN OFF R1"],
      memo: ["APU RUNNING"],
    },
    expectedSummary: /APU.*main bus/i,
  },
  "both-engines-and-apu-battery": {
    expectedOperating: ["electrical.rat-generator", "hydraulic.rat-pump"],
    expectedNotOperating: [
      "apu.controller",
      "apu.engine",
      "electrical.main-ac",
    ],
    expectedAlerts: {
      ...RAT_ONLY_ALERTS,
      advisory: [...RAT_ONLY_ALERTS.advisory, "APU BATTERY"],
    },
    expectedSummary: /\bRAT\b/i,
  },
  "both-engines-and-left-apu-generator": {
    expectedOperating: [
      "apu.engine",
      "electrical.apu-generator.right",
      "electrical.rat",
      "electrical.ac-bus.l1",
      "electrical.ac-bus.l2",
      "electrical.ac-bus.r1",
      "electrical.ac-bus.r2",
    ],
    expectedNotOperating: ["air.pack.left", "air.pack.right"],
    expectedAlerts: {
      ...APU_POWER_ALERTS,
      advisory: [...APU_POWER_ALERTS.advisory, "ELEC GEN OFF APU L"],
    },
    expectedSummary: /right APU generator/i,
  },
  "apu-low-oil-pressure": {
    expectedOperating: [
      "apu.engine",
      "electrical.apu-generator.left",
      "electrical.apu-generator.right",
    ],
    expectedNotOperating: ["apu.auto-start"],
    expectedAlerts: { caution: ["APU LIMIT"], memo: ["APU RUNNING"] },
    expectedSummary: /APU runs.*oil pressure/i,
  },
};
