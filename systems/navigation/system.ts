import { defineSystem } from "@/systems/shared/defineSystem";
import { alerts } from "./alerts";
import { components } from "./components";
import { drawing } from "./drawing";
import { effects } from "./effects";
import { openPoints } from "./openPoints";
import { summaryRules } from "./summaryRules";

export const navigation = defineSystem({
  id: "navigation",
  title: "Navigation",
  order: 11,
  glossary: {
    AHRU: "Attitude and heading reference unit",
    "AIRSPEED, ALTITUDE": "The voted values that both pilots see",
    AOA: "Angle of attack vane",
    "AOA SPD": "Backup airspeed, from angle of attack",
    "C1, C2":
      "The flight control cabinet that powers a receiver, shown when lost",
    "CAPT, F/O":
      "Captain, first officer. On a small tag: that pilot’s instrument bus, shown when lost",
    CCR: "Common computing resource",
    DME: "Distance measuring equipment",
    EICAS: "Engine indication and crew alerting system",
    FMC: "Flight management computer",
    GPS: "Global Positioning System receiver",
    "GPS ALT": "Backup altitude, from GPS",
    GPWS: "Ground proximity warning system",
    ILS: "Approach receiver, for ILS and GLS",
    INR: "Integrated navigation receiver, which also holds a VOR",
    IRS: "Inertial reference system",
    IRU: "Inertial reference unit",
    ISFD: "Integrated standby flight display. On a main display: the source of its attitude",
    "ISFD SPD, ISFD ALT":
      "Airspeed and altitude taken from the standby display",
    ISS: "Integrated surveillance system unit",
    "L, C, R": "Left, center, right",
    "L 115, R 115":
      "The 115 Vac bus for that side’s DME and ISS, shown when lost",
    "L DC, R DC": "The 28 Vdc buses, shown when lost",
    RA: "Radio altimeter",
    TCAS: "Traffic alert and collision avoidance system",
    TCP: "Tuning and control panel, for alternate navigation",
    WXR: "Weather radar",
    XPDR: "Transponder",
  },
  components,
  alerts,
  effects,
  summaryRules,
  openPoints,
  drawing,
});
