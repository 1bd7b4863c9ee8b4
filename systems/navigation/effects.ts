import { MAIN_AC } from "@/systems/electrical/ids";
import { ENGINE_IDS, HYDRAULIC_SYSTEM_IDS } from "@/systems/shared/conditions";
import type { EffectDefinition } from "@/systems/shared/defineSystem";
import {
  matchAnyOperating,
  matchLostCount,
  matchOneRemaining,
  matchOnlyLost,
} from "@/systems/shared/groupConditions";
import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import { ANY_DISPLAY_OPERATING, POSITION_AVAILABLE } from "./conditions";
import {
  ALTERNATE_NAVIGATION,
  CAPTAIN_DISPLAYS,
  CCR_IDS,
  DISPLAY_IDS,
  DME_IDS,
  FIRST_OFFICER_DISPLAYS,
  FLIGHT_MANAGEMENT,
  FMC_IDS,
  GPS_IDS,
  GPWS,
  getSideIds,
  ILS_IDS,
  INERTIAL_DATA,
  INERTIAL_UNIT_IDS,
  INR_IDS,
  IRU_IDS,
  ISFD,
  RADIO_ALTIMETER_IDS,
  SURVEILLANCE_IDS,
  TCAS,
  VOR,
  VOTED_AIRSPEED,
} from "./ids";
import { dataLossEffects, sensorRedundancyEffects } from "./sensorEffects";

const ANY_IRU_OPERATING = matchAnyOperating(...IRU_IDS);

const displayEffects: EffectDefinition[] = [
  {
    trigger: { all: DISPLAY_IDS },
    text: "Every main display is blank. There is no EICAS message, master light or alert sound, whatever fails next.",
    outcome: "lost",
    relatedCardIds: ["auto-flight"],
  },
  {
    trigger: { all: CCR_IDS, operatingIds: [ISFD] },
    text: "The head-up displays go with the CCRs. The standby display needs neither, and is the one to fly by.",
    outcome: "limited",
    severity: "backup",
  },
  {
    trigger: {
      all: [CAPTAIN_DISPLAYS],
      operatingIds: [FIRST_OFFICER_DISPLAYS],
    },
    text: "The first officer has the only flight display and map, and EICAS shows on that side.",
    outcome: "limited",
    severity: "backup",
  },
  {
    trigger: {
      all: [FIRST_OFFICER_DISPLAYS],
      operatingIds: [CAPTAIN_DISPLAYS, MAIN_AC],
    },
    text: "The captain has the only flight display, map and EICAS.",
    outcome: "limited",
  },
  {
    trigger: {
      all: [FIRST_OFFICER_DISPLAYS, MAIN_AC],
      operatingIds: [CAPTAIN_DISPLAYS],
    },
    text: "The left CCR runs the captain’s displays and EICAS. The right CCR, the first officer’s displays and both head-up displays are off.",
    outcome: "limited",
  },
];

const flightManagementEffects: EffectDefinition[] = [
  {
    trigger: { all: FMC_IDS },
    text: "With no FMC, the route, performance predictions and automatic radio tuning are lost.",
    outcome: "lost",
    relatedCardIds: ["auto-flight"],
  },
  {
    trigger: {
      operatingIds: [ALTERNATE_NAVIGATION],
      allOf: [POSITION_AVAILABLE],
    },
    text: "A tuning and control panel can still navigate to one waypoint, entered as latitude and longitude.",
    outcome: "limited",
    severity: "backup",
  },
  {
    trigger: matchOneRemaining(FMC_IDS),
    text: "The last FMC keeps the flight plan, but the route has to be activated again.",
    outcome: "limited",
    severity: "backup",
  },
  ...SIDES.map(
    (side): EffectDefinition => ({
      trigger: {
        operatingIds: [MAIN_AC],
        allOf: [
          matchOnlyLost(CCR_IDS, getSideIds(side).ccr),
          ANY_DISPLAY_OPERATING,
        ],
      },
      text: `The ${getOppositeSide(side).id} CCR runs the displays and crew alerting alone. Losing it would blank them all.`,
      outcome: "limited",
      severity: "backup",
    })
  ),
  {
    trigger: { allOf: [matchLostCount(FMC_IDS, 1)], operatingIds: [MAIN_AC] },
    text: "Two FMCs remain, and one of them holds the route without a break.",
    outcome: "kept",
    severity: "backup",
  },
];

const radioLossEffects: EffectDefinition[] = [
  {
    trigger: { all: SURVEILLANCE_IDS },
    text: "Both surveillance units are out, so there is no transponder, TCAS, weather radar or terrain alerting.",
    outcome: "lost",
  },
  {
    trigger: { all: INR_IDS },
    text: "Both navigation receivers are lost, and with them GPS, ILS, GLS, VOR and the ADS-B position broadcast.",
    outcome: "lost",
    relatedCardIds: ["auto-flight"],
  },
  {
    trigger: { all: ILS_IDS, not: { all: INR_IDS } },
    text: "Neither receiver gives ILS or GLS guidance, so another kind of approach is needed.",
    outcome: "lost",
    relatedCardIds: ["auto-flight"],
  },
  {
    trigger: { all: GPS_IDS, not: { all: INR_IDS } },
    text: "Without GPS there is no ADS-B position broadcast, no GLS approach and no backup altitude.",
    outcome: "lost",
  },
  {
    trigger: {
      all: GPS_IDS,
      operatingIds: [FLIGHT_MANAGEMENT],
      allOf: [ANY_IRU_OPERATING, matchAnyOperating(...DME_IDS)],
    },
    text: "The FMC uses inertial position, which ground stations can update while they are in range.",
    outcome: "limited",
    severity: "backup",
  },
  {
    trigger: { all: [...GPS_IDS, ...DME_IDS], allOf: [ANY_IRU_OPERATING] },
    text: "With no GPS or DME to update it, the inertial position slowly drifts.",
    outcome: "limited",
    severity: "backup",
  },
  {
    trigger: { all: RADIO_ALTIMETER_IDS },
    text: "Neither radio altimeter gives height above the ground.",
    outcome: "lost",
    relatedCardIds: ["auto-flight"],
  },
  {
    trigger: {
      operatingIds: [GPWS],
      anyOf: [{ all: RADIO_ALTIMETER_IDS }, { all: [VOTED_AIRSPEED] }],
    },
    text: "Ground proximity and windshear alerts need both airspeed and radio altitude, so some or all of them are lost.",
    outcome: "lost",
  },
  {
    trigger: { all: DME_IDS },
    text: "Neither DME gives the distance to a ground station.",
    outcome: "lost",
  },
];

function defineSingleRadioEffects(side: Side): EffectDefinition[] {
  const ids = getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  return [
    {
      trigger: { all: [ids.inr], operatingIds: [VOR] },
      text: `The ${side.id} GPS, ILS and VOR share one box, so they are lost together. The ${oppositeSide.id} VOR still gives bearings.`,
      outcome: "lost",
    },
    {
      trigger: matchOnlyLost(ILS_IDS, ids.ils),
      text: `All approach guidance comes from the ${oppositeSide.id} receiver, with no second one to check it against.`,
      outcome: "limited",
      relatedCardIds: ["auto-flight"],
    },
    {
      trigger: matchOnlyLost(RADIO_ALTIMETER_IDS, ids.radioAltimeter),
      text: `Height above the ground comes from the ${oppositeSide.id} radio altimeter alone.`,
      outcome: "limited",
      relatedCardIds: ["auto-flight"],
    },
    {
      trigger: matchOnlyLost(GPS_IDS, ids.gps),
      text: `The ${oppositeSide.id} GPS is enough to keep the position accurate.`,
      outcome: "kept",
    },
    {
      trigger: matchOnlyLost(SURVEILLANCE_IDS, ids.surveillance),
      text: `The ${oppositeSide.id} surveillance unit has its own transponder, TCAS, weather radar and GPWS, and serves alone.`,
      outcome: "kept",
      severity: "backup",
    },
    {
      trigger: matchOnlyLost(DME_IDS, ids.dme),
      text: `The ${side.id} DME is out. The ${oppositeSide.id} one still gives the distance to a ground station.`,
      outcome: "kept",
    },
  ];
}

/** Functions that remain available when the failure is on another card. */
const unaffectedEffects: EffectDefinition[] = [
  {
    trigger: {
      all: [MAIN_AC],
      operatingIds: [...INERTIAL_UNIT_IDS, ...INR_IDS, ISFD, FLIGHT_MANAGEMENT],
    },
    text: "Standby power keeps all four inertial units, both navigation receivers, flight management and the standby display.",
    outcome: "kept",
  },
  {
    trigger: {
      all: HYDRAULIC_SYSTEM_IDS,
      operatingIds: [...DISPLAY_IDS, INERTIAL_DATA, VOTED_AIRSPEED],
    },
    text: "The displays, sensors and radios need no hydraulic pressure, so both pilots keep their instruments.",
    outcome: "kept",
  },
  {
    trigger: {
      all: ENGINE_IDS,
      operatingIds: [MAIN_AC, ...DISPLAY_IDS, ...SURVEILLANCE_IDS],
    },
    text: "On APU power, both pilots have their main displays, and the transponder, TCAS and radar work.",
    outcome: "kept",
  },
  {
    trigger: {
      allOf: [matchOneRemaining(ENGINE_IDS)],
      operatingIds: [...DISPLAY_IDS, TCAS],
    },
    text: "Both pilots keep their main displays on one engine. TCAS works too, though the crew limits it to traffic advisories (TA ONLY).",
    outcome: "kept",
  },
];

export const effects: EffectDefinition[] = [
  ...displayEffects,
  ...dataLossEffects,
  ...radioLossEffects,
  ...flightManagementEffects,
  ...sensorRedundancyEffects,
  ...SIDES.flatMap(defineSingleRadioEffects),
  ...unaffectedEffects,
];
