export const avionicsExpectations = {
  "two-autoflight-computers": {
    expectedOperating: [
      "autoflight.autopilot",
      "autoflight.flight-director.captain",
    ],
    expectedNotOperating: ["autoflight.autoland"],
    expectedAlerts: { advisory: ["NO AUTOLAND", "SINGLE SOURCE F/D"] },
    expectedSummary: /autopilot.*autoland/i,
  },
  "both-radio-altimeters": {
    expectedOperating: ["autoflight.autopilot", "autoflight.mode.approach"],
    expectedNotOperating: ["autoflight.autoland"],
    expectedAlerts: {
      advisory: [
        "RADIO ALTIMETER L+R",
        "NO AUTOLAND",
        "GND PROX SYS",
        "WINDSHEAR SYS",
      ],
    },
    expectedSummary: /radio alti.*autoland/i,
  },
  "left-autothrottle-servo": {
    expectedOperating: [
      "autoflight.autothrottle",
      "autoflight.autothrottle-servo.right",
    ],
    expectedNotOperating: ["autoflight.autothrottle-servo.left"],
    expectedAlerts: { advisory: ["AUTOTHROTTLE L"] },
    expectedSummary: /left thrust lever/i,
  },
  "three-pitots": {
    expectedOperating: [
      "navigation.backup-airspeed",
      "navigation.voted-altitude",
      "flight-control.mode.secondary",
    ],
    expectedNotOperating: [
      "navigation.voted-airspeed",
      "autoflight.autopilot",
      "autoflight.autothrottle",
      "autoflight.flight-director.captain",
      "ice.detection",
    ],
    expectedAlerts: {
      warning: ["AUTOPILOT DISC"],
      caution: ["FLIGHT CONTROL MODE", "AUTOTHROTTLE DISC"],
      advisory: [
        "NAV AIRSPEED DATA",
        "THRUST ASYM PROT",
        "AUTO SPEEDBRAKE",
        "ICE DETECTORS",
        "NO AUTOLAND",
        "GND PROX SYS",
        "WINDSHEAR SYS",
      ],
    },
    expectedSummary: /AOA SPD.*secondary/i,
  },
  "both-irus": {
    expectedOperating: [
      "navigation.ahru.left",
      "navigation.ahru.right",
      "navigation.inertial-data",
      "autoflight.autopilot",
    ],
    expectedNotOperating: ["navigation.iru.left", "navigation.iru.right"],
    expectedAlerts: { advisory: ["NAV IRU"] },
    expectedSummary: /AHRUs.*GPS/i,
  },
  "three-fmcs": {
    expectedOperating: [
      "navigation.alternate-navigation",
      "autoflight.autopilot",
      "autoflight.autothrottle",
    ],
    expectedNotOperating: [
      "navigation.flight-management",
      "autoflight.mode.lnav",
      "autoflight.mode.vnav",
    ],
    expectedAlerts: {
      caution: ["AUTOPILOT"],
      advisory: ["FMC", "LANDING ALTITUDE"],
    },
    expectedSummary: /FMC.*TCP/i,
  },
  "both-ccrs": {
    expectedOperating: [
      "navigation.isfd",
      "autoflight.autopilot",
      "autoflight.mode.basic",
    ],
    expectedNotOperating: [
      "navigation.eicas",
      "navigation.displays.captain",
      "navigation.displays.first-officer",
      "autoflight.autothrottle",
      "gear.autobrake",
      "gear.normal-extension",
    ],
    expectedAlerts: {},
    expectedSummary: /CCRs.*standby display/i,
  },
};
