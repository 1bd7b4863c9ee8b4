export const fuelAndFireExpectations = {
  "three-left-fuel-pumps": {
    expectedOperating: ["fuel.suction-feed.left", "engine.left"],
    expectedNotOperating: ["fuel.manifold.left", "fuel.suction-feed.right"],
    expectedAlerts: {
      caution: ["FUEL PRESS ENG L"],
      advisory: ["FUEL PUMP CENTER L"],
    },
    expectedSummary: /left engine.*suction/i,
  },
  "both-center-fuel-pumps": {
    expectedOperating: [
      "fuel.scavenge",
      "fuel.manifold.left",
      "fuel.manifold.right",
    ],
    expectedNotOperating: ["fuel.suction-feed.left", "fuel.suction-feed.right"],
    expectedAlerts: { advisory: ["FUEL PUMP CTR L+R"] },
    expectedSummary: /main tanks.*scavenge/i,
  },
  "left-spar-valve": {
    expectedOperating: [
      "fuel.crossfeed-valve",
      "fuel.manifold.left",
      "engine.right",
    ],
    expectedNotOperating: ["engine.left"],
    expectedAlerts: {
      caution: ["ENG FAIL L"],
      advisory: ["ENG FUEL VALVE L"],
      memo: ["FUEL CROSSFEED ON"],
    },
    expectedSummary: /spar valve.*crossfeed/i,
  },
  "apu-fire": {
    expectedOperating: [
      "fire.apu-detection",
      "fire.engine-bottle.1",
      "fire.engine-bottle.2",
    ],
    expectedNotOperating: ["apu.engine", "fire.apu-bottle"],
    expectedAlerts: {
      warning: ["FIRE APU"],
      advisory: ["APU SHUTDOWN", "BOTTLE DISCH APU"],
    },
    expectedSummary: /APU.*bottle/i,
  },
  "forward-cargo-fire": {
    expectedOperating: [
      "fire.cargo-bottle.low-rate",
      "air.override-valve.forward",
      "air.recirculation-fan.upper",
    ],
    expectedNotOperating: [
      "fire.cargo-bottle.high-rate",
      "air.recirculation-fan.lower-left",
      "air.cargo-heat.forward",
      "fuel.nitrogen-generation",
    ],
    expectedAlerts: {
      warning: ["FIRE CARGO FWD"],
      advisory: ["BOTTLE DISCH CARGO", "EQUIP CLG OVRD FWD"],
    },
    expectedSummary: /forward.*bottles/i,
  },
  "engine-fire-and-both-loops": {
    expectedOperating: ["engine.left", "fire.engine-detection.right"],
    expectedNotOperating: ["fire.engine-detection.left"],
    expectedAlerts: { advisory: ["DET FIRE ENG L"] },
    expectedSummary: /left engine.*no warning/i,
  },
};
