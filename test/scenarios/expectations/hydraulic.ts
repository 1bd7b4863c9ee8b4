import { CENTER_LOSS_ADVISORIES } from "./sharedAlerts";

export const hydraulicExpectations = {
  "right-engine-hydraulic-pump": {
    expectedOperating: [
      "hydraulic.demand-pump.right",
      "hydraulic.system.right",
      "engine.reverser.right",
    ],
    expectedNotOperating: [
      "hydraulic.engine-pump.right",
      "hydraulic.demand-pump.left",
    ],
    expectedAlerts: { advisory: ["HYD PRESS PRI R"] },
    expectedSummary: /right demand pump/i,
  },
  "left-engine-and-bus-r2": {
    expectedOperating: [
      "hydraulic.system.center",
      "hydraulic.system.right",
      "electrical.ac-bus.l1",
      "electrical.ac-bus.l2",
    ],
    expectedNotOperating: [
      "hydraulic.demand-pump.left",
      "hydraulic.system.left",
      "flight-control.spoiler.3",
      "flight-control.spoiler.4",
      "apu.engine",
      "electrical.rat",
    ],
    expectedAlerts: {
      caution: [
        "ENG FAIL L",
        "ELEC AC BUS R2",
        "HYD PRESS SYS L",
        "ANTI-ICE WING",
      ],
      advisory: [
        "FUEL PUMP L FWD",
        "STABILIZER R2",
        "SPOILER PAIRS",
        "NO LAND 3",
      ],
    },
    expectedSummary: /left hydraulic/i,
  },
  "center-hydraulics-on-approach": {
    expectedOperating: [
      "high-lift.slat-electric-motor",
      "high-lift.flap-electric-motor",
      "high-lift.slat-drive",
      "high-lift.flap-drive",
      "high-lift.pregap",
      "gear.autobrake",
    ],
    expectedNotOperating: [
      "hydraulic.system.center",
      "gear.leg.nose",
      "gear.leg.left",
      "gear.leg.right",
      "gear.steering",
      "high-lift.autogap",
      "electrical.rat",
    ],
    expectedAlerts: {
      caution: [
        "HYD PRESS SYS C",
        "FLAPS PRIMARY FAIL",
        "SLATS PRIMARY FAIL",
        "GEAR DISAGREE",
      ],
      advisory: [...CENTER_LOSS_ADVISORIES, "NOSE WHEEL STEERING"],
    },
    expectedSummary: /center hydraulic.*(alternate|ALTN) gear/i,
  },
  "left-and-right-hydraulics": {
    expectedOperating: [
      "flight-control.elevator.left",
      "flight-control.elevator.right",
      "flight-control.flaperon.right",
      "gear.normal-extension",
      "autoflight.autopilot",
    ],
    expectedNotOperating: [
      "flight-control.flaperon.left",
      "engine.reverser.left",
      "engine.reverser.right",
      "electrical.rat",
    ],
    expectedAlerts: {
      caution: ["HYD PRESS SYS L+R", "FLIGHT CONTROLS"],
      advisory: ["SPOILER PAIRS", "NO AUTOLAND"],
    },
    expectedSummary: /left and right hydraulic/i,
  },
  "buses-l1-and-r1": {
    expectedOperating: [
      "hydraulic.system.left",
      "hydraulic.system.right",
      "electrical.instrument-bus.captain",
    ],
    expectedNotOperating: [
      "hydraulic.electric-pump.c1",
      "hydraulic.electric-pump.c2",
      "hydraulic.system.center",
      "high-lift.slat-drive",
      "high-lift.flap-drive",
      "electrical.dc-bus.left",
      "electrical.dc-bus.right",
      "electrical.rat",
    ],
    expectedAlerts: {
      caution: [
        "ELEC AC BUS L1",
        "ELEC AC BUS R1",
        "HYD PRESS SYS C",
        "AUTOTHROTTLE DISC",
      ],
      advisory: [
        ...CENTER_LOSS_ADVISORIES,
        "FUEL PUMP L AFT",
        "FUEL PUMP R FWD",
        "AUTOTHROTTLE L",
        "AUTOTHROTTLE R",
        "ICE DETECTORS",
        "HEAT PITOT L",
        "HEAT PITOT R",
        "WINDOW HEAT",
        "TRANSPONDER",
        "TCAS",
        "WEATHER RADAR SYS",
        "GND PROX SYS",
        "WINDSHEAR SYS",
      ],
    },
    expectedSummary: /L1 and R1.*center hydraulic/i,
  },
  "center-hydraulics-and-alternate-gear": {
    expectedOperating: ["gear.antiskid", "high-lift.flap-drive"],
    expectedNotOperating: [
      "gear.normal-extension",
      "gear.leg.nose",
      "gear.leg.left",
      "gear.leg.right",
    ],
    expectedAlerts: {
      caution: ["HYD PRESS SYS C"],
      advisory: CENTER_LOSS_ADVISORIES,
    },
    expectedSummary: /(nothing|no way).*lower the gear/i,
  },
  "brake-controller": {
    expectedOperating: [
      "gear.brake.2",
      "gear.brake.4",
      "gear.brake.6",
      "gear.brake.8",
      "gear.autobrake",
    ],
    expectedNotOperating: ["gear.brake.1", "gear.brake.5"],
    expectedAlerts: { advisory: ["BRAKES"] },
    expectedSummary: /1 and 5/i,
  },
  "antiskid-failure": {
    expectedOperating: ["gear.brake.1", "gear.brake.8"],
    expectedNotOperating: ["gear.autobrake"],
    expectedAlerts: { advisory: ["ANTISKID", "AUTOBRAKE"] },
    expectedSummary: /antiskid.*autobrake/i,
  },
};
