import { matchWithMainPower } from "@/systems/shared/conditions";
import type { AlertDefinition } from "@/systems/shared/defineSystem";
import {
  matchAnyLost,
  matchOneRemaining,
} from "@/systems/shared/groupConditions";
import type { Condition } from "@/types/condition";
import {
  FMC_IDS,
  GPS_IDS,
  GPWS,
  ILS_IDS,
  INERTIAL_DATA,
  IRU_IDS,
  RADIO_ALTIMETER_IDS,
  TCAS,
  TRANSPONDER,
  VOTED_AIRSPEED,
  VOTED_ALTITUDE,
  WEATHER_RADAR,
} from "./ids";

const GROUND_PROXIMITY_LOST: Condition = matchWithMainPower({
  anyOf: [matchAnyLost(GPWS, VOTED_AIRSPEED), { all: RADIO_ALTIMETER_IDS }],
});

export const alerts: AlertDefinition[] = [
  {
    text: "NAV INERTIAL SYS",
    level: "caution",
    condition: { all: [INERTIAL_DATA] },
    meaning:
      "None of the four inertial units gives attitude, heading or position.",
  },
  {
    text: "NAV AIR DATA SYS",
    level: "caution",
    condition: { all: [VOTED_ALTITUDE] },
    meaning: "The air data system gives neither altitude nor airspeed.",
  },
  {
    text: "SGL SOURCE APPROACH",
    level: "caution",
    condition: matchOneRemaining(ILS_IDS),
    meaning: "Both pilots’ approach guidance comes from the same receiver.",
  },
  {
    text: "NAV IRU",
    level: "advisory",
    condition: { all: IRU_IDS },
    suppressedBy: ["NAV INERTIAL SYS"],
    meaning: "Both inertial reference units are lost.",
  },
  {
    text: "SGL SOURCE ATTITUDE",
    level: "advisory",
    condition: { all: [INERTIAL_DATA] },
    meaning:
      "Both pilots depend on the standby display’s sensors for attitude.",
  },
  {
    text: "NAV AIRSPEED DATA",
    level: "advisory",
    condition: { all: [VOTED_AIRSPEED] },
    suppressedBy: ["NAV AIR DATA SYS"],
    meaning: "The air data system gives no airspeed.",
  },
  {
    text: "GPS",
    level: "advisory",
    condition: { all: GPS_IDS },
    meaning: "Both satellite position receivers are lost.",
  },
  {
    text: "NAV SINGLE GPS",
    level: "advisory",
    condition: matchOneRemaining(GPS_IDS),
    meaning: "Only one satellite position receiver is working.",
  },
  {
    text: "NAV APPROACH ILS",
    level: "advisory",
    condition: { all: ILS_IDS },
    meaning: "Instrument landing system guidance is not available.",
  },
  {
    text: "NAV APPROACH GLS",
    level: "advisory",
    condition: { anyOf: [{ all: ILS_IDS }, { all: GPS_IDS }] },
    meaning: "Satellite-based landing system guidance is not available.",
  },
  {
    text: "RADIO ALTIMETER L+R",
    level: "advisory",
    condition: { all: RADIO_ALTIMETER_IDS },
    meaning: "Both radio altimeters are lost.",
  },
  {
    text: "SGL SOURCE RAD ALT",
    level: "advisory",
    condition: matchOneRemaining(RADIO_ALTIMETER_IDS),
    meaning:
      "Both pilots’ height above the ground comes from the same radio altimeter.",
  },
  {
    text: "FMC",
    level: "advisory",
    condition: { all: FMC_IDS },
    meaning: "All three flight management computers are lost.",
  },
  {
    text: "SINGLE FMC",
    level: "advisory",
    condition: matchOneRemaining(FMC_IDS),
    meaning: "Only one flight management computer is working.",
  },
  {
    text: "TRANSPONDER",
    level: "advisory",
    condition: matchWithMainPower({ all: [TRANSPONDER] }),
    meaning: "Neither transponder answers air traffic control radar.",
  },
  {
    text: "TCAS",
    level: "advisory",
    condition: matchWithMainPower({ all: [TCAS] }),
    meaning: "Traffic alerts and collision avoidance are lost.",
  },
  {
    text: "WEATHER RADAR SYS",
    level: "advisory",
    condition: matchWithMainPower({ all: [WEATHER_RADAR] }),
    meaning: "The weather radar is lost.",
  },
  {
    text: "GND PROX SYS",
    level: "advisory",
    condition: GROUND_PROXIMITY_LOST,
    meaning: "Some or all ground proximity alerts are lost.",
  },
  {
    text: "WINDSHEAR SYS",
    level: "advisory",
    condition: GROUND_PROXIMITY_LOST,
    meaning: "Some or all windshear alerts are lost.",
  },
  {
    text: "ADS-B OUT",
    level: "advisory",
    condition: { all: GPS_IDS },
    meaning:
      "The airplane no longer broadcasts its position to air traffic control.",
  },
  {
    text: "TERR POS",
    level: "advisory",
    condition: { all: GPS_IDS },
    meaning:
      "The terrain map and look-ahead alerts have lost their satellite position.",
  },
];
