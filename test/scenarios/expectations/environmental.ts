import { CENTER_LOSS_ADVISORIES } from "./sharedAlerts";

export const environmentalExpectations = {
  "both-liquid-cooling-loops": {
    expectedOperating: [
      "hydraulic.system.left",
      "hydraulic.system.right",
      "electrical.main-ac",
    ],
    expectedNotOperating: [
      "air.pack.left",
      "air.pack.right",
      "air.pressurization",
      "hydraulic.system.center",
      "fuel.center-pump.left",
      "fuel.center-pump.right",
      "electrical.rat",
    ],
    expectedAlerts: {
      caution: [
        "LIQUID COOLING L",
        "LIQUID COOLING R",
        "PACK L+R",
        "HYD PRESS SYS C",
      ],
      advisory: [...CENTER_LOSS_ADVISORIES, "FUEL PUMP CTR L+R"],
    },
    expectedSummary: /packs.*center hydraulic/i,
  },
  "three-cabin-air-compressors": {
    expectedOperating: ["air.pack.right", "air.pressurization"],
    expectedNotOperating: ["air.pack.left"],
    expectedAlerts: { caution: ["PACK ALTITUDE LIMIT"], advisory: ["PACK L"] },
    expectedSummary: /one pack.*one compressor/i,
  },
  "both-outflow-valves": {
    expectedOperating: ["air.manual-pressure-control", "air.pressurization"],
    expectedNotOperating: ["air.passenger-oxygen"],
    expectedAlerts: { caution: ["CABIN ALTITUDE AUTO"] },
    expectedSummary: /outflow valve.*(by hand|manual)/i,
  },
  decompression: {
    expectedOperating: [
      "air.passenger-oxygen",
      "air.pack.left",
      "air.pack.right",
    ],
    expectedNotOperating: ["air.pressurization"],
    expectedAlerts: {
      warning: ["CABIN ALTITUDE"],
      advisory: ["PASS OXYGEN ON"],
    },
    expectedSummary: /pressure.*oxygen/i,
  },
  "both-ice-detectors": {
    expectedOperating: [
      "ice.engine-valve.left",
      "ice.engine-valve.right",
      "ice.wing-mats.left",
      "ice.wing-mats.right",
    ],
    expectedNotOperating: [
      "ice.detection",
      "ice.wing-auto-control",
      "ice.pack-inlet.left",
    ],
    expectedAlerts: { advisory: ["ICE DETECTORS"] },
    expectedSummary: /anti-ice.*(by hand|manual)/i,
  },
  "left-wing-heater-mats": {
    expectedOperating: ["ice.engine-inlet.left", "ice.engine-inlet.right"],
    expectedNotOperating: ["ice.wing-mats.right"],
    expectedAlerts: { caution: ["ANTI-ICE WING"] },
    expectedSummary: /right mats.*off/i,
  },
  "three-pitot-heaters": {
    expectedOperating: [
      "navigation.voted-airspeed",
      "flight-control.mode.normal",
      "autoflight.autopilot",
    ],
    expectedNotOperating: ["navigation.backup-airspeed"],
    expectedAlerts: { advisory: ["HEAT PITOT L+C+R"] },
    expectedSummary: /pitot.*airspeed may/i,
  },
};
