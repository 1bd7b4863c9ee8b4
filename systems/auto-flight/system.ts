import { defineSystem } from "@/systems/shared/defineSystem";
import { alerts } from "./alerts";
import { components } from "./components";
import { drawing } from "./drawing";
import { effects } from "./effects";
import { openPoints } from "./openPoints";
import { summaryRules } from "./summaryRules";

export const autoFlight = defineSystem({
  id: "auto-flight",
  title: "Auto flight",
  order: 2,
  glossary: {
    "A/P, A/T": "Autopilot, autothrottle",
    AC: "Main AC power",
    APP: "Approach mode",
    "AUTO FLT": "Autoflight computer",
    BACKDRIVE: "Actuators that move the pilots’ controls with the autopilot",
    "BASIC MODES":
      "Heading, track, vertical speed, flight path angle and altitude hold",
    "CAPT, F/O":
      "Captain, first officer. On the MCP: that pilot’s instrument bus, shown when lost",
    CCR: "The common computing resource that runs this software, shown when lost",
    ENG: "That thrust lever’s engine, shown when lost",
    "F/D, FLT DIR": "Flight director",
    FLCH: "Flight level change",
    FMC: "Flight management computers, shown when lost",
    "HDG, V/S, ALT": "Heading, vertical speed, altitude",
    HYD: "Hydraulic systems",
    ILS: "Approach receivers",
    IRS: "Inertial reference system, shown when lost",
    "L, C, R": "Left, center, right",
    "L DC, R DC":
      "The 28 Vdc buses, shown when lost. Either one powers both servos",
    "LAND 2, LAND 3": "Autoland that is fail passive or fail operational",
    "LNAV, VNAV": "Lateral and vertical navigation",
    M: "Electric motor",
    MCP: "Mode control panel",
    "NORMAL MODE": "Normal flight control mode, shown when lost",
    PFC: "The primary flight computer in the same cabinet, shown when lost",
    RA: "Radio altimeters",
    RUD: "Rudder",
    SPD: "The autothrottle holds speed. L SPD or R SPD: with that lever only",
    "THRUST MGT": "Thrust management",
    "VNAV PTH": "VNAV holds the planned path",
  },
  components,
  alerts,
  effects,
  summaryRules,
  openPoints,
  drawing,
});
