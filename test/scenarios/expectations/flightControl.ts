import {
  CENTER_LOSS_ADVISORIES,
  MULTIPLE_SYSTEM_ADVISORIES,
} from "./sharedAlerts";

export const flightControlExpectations = {
  "three-primary-flight-computers": {
    expectedOperating: [
      "flight-control.mode.direct",
      "flight-control.elevator.left",
      "autoflight.autothrottle",
    ],
    expectedNotOperating: [
      "flight-control.mode.normal",
      "flight-control.mode.secondary",
      "autoflight.autopilot",
      "autoflight.flight-director.captain",
    ],
    expectedAlerts: {
      warning: ["AUTOPILOT DISC"],
      caution: ["PRI FLIGHT COMPUTERS"],
      advisory: ["AUTO SPEEDBRAKE", "NO AUTOLAND"],
    },
    expectedSummary: /direct mode/i,
  },
  "buses-l2-and-r2": {
    expectedOperating: [
      "hydraulic.system.left",
      "hydraulic.system.center",
      "hydraulic.system.right",
      "flight-control.elevator.left",
      "flight-control.mode.normal",
    ],
    expectedNotOperating: [
      "flight-control.stabilizer",
      "flight-control.spoiler.4",
      "flight-control.spoiler.5",
      "flight-control.spoiler.10",
      "flight-control.spoiler.11",
      "electrical.rat",
    ],
    expectedAlerts: {
      warning: ["STABILIZER"],
      caution: ["ELEC AC BUS L2", "ELEC AC BUS R2", "ANTI-ICE WING"],
      advisory: ["SPOILER PAIRS", "FUEL PUMP L FWD", "FUEL PUMP R AFT"],
    },
    expectedSummary: /L2 and R2.*stabilizer/i,
  },
  "right-and-center-hydraulics": {
    expectedOperating: [
      "flight-control.aileron.left",
      "flight-control.elevator.left",
      "flight-control.flaperon.left",
      "flight-control.flaperon.right",
      "flight-control.rudder",
    ],
    expectedNotOperating: [
      "flight-control.aileron.right",
      "flight-control.elevator.right",
      "electrical.rat",
    ],
    expectedAlerts: {
      caution: ["HYD PRESS SYS R+C", "FLIGHT CONTROLS"],
      advisory: MULTIPLE_SYSTEM_ADVISORIES,
    },
    expectedSummary: /right and center hydraulic/i,
  },
  "stabilizer-failure": {
    expectedOperating: [
      "flight-control.mode.normal",
      "flight-control.elevator.left",
      "flight-control.elevator.right",
    ],
    expectedNotOperating: ["flight-control.stabilizer"],
    expectedAlerts: { warning: ["STABILIZER"] },
    expectedSummary: /stabilizer.*elevator/i,
  },
  "flap-hydraulic-motor": {
    expectedOperating: [
      "high-lift.flap-electric-motor",
      "high-lift.flap-drive",
      "high-lift.slat-hydraulic-motor",
    ],
    expectedNotOperating: [
      "high-lift.slat-electric-motor",
      "high-lift.flap-load-relief",
    ],
    expectedAlerts: { caution: ["FLAPS PRIMARY FAIL"] },
    expectedSummary: /flaps.*electric/i,
  },
  "flap-slat-electronics": {
    expectedOperating: [
      "hydraulic.system.center",
      "flight-control.mode.normal",
    ],
    expectedNotOperating: [
      "high-lift.lever-control",
      "high-lift.slat-drive",
      "high-lift.flap-drive",
    ],
    expectedAlerts: { caution: ["FLAP/SLAT CONTROL"] },
    expectedSummary: /ALTN FLAPS/i,
  },
  "center-hydraulics-and-bus-r1": {
    expectedOperating: [
      "high-lift.slat-electric-motor",
      "high-lift.slat-drive",
    ],
    expectedNotOperating: [
      "high-lift.flap-electric-motor",
      "high-lift.flap-drive",
    ],
    expectedAlerts: {
      caution: [
        "HYD PRESS SYS C",
        "ELEC AC BUS R1",
        "FLAPS DRIVE",
        "SLATS PRIMARY FAIL",
      ],
      advisory: [...CENTER_LOSS_ADVISORIES, "FUEL PUMP R FWD"],
    },
    expectedSummary: /only the slats/i,
  },
};
