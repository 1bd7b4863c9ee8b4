import type { EffectDefinition } from "@/systems/shared/defineSystem";
import {
  matchAnyLost,
  matchAnyOperating,
  matchLostCount,
  matchOneRemaining,
  matchOnlyLost,
} from "@/systems/shared/groupConditions";
import {
  CENTER,
  getOppositeSide,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import {
  ANY_DISPLAY_OPERATING,
  ISFD_AIRSPEED_IN_USE,
  ISFD_ALTITUDE_IN_USE,
} from "./conditions";
import {
  AOA_VANE_IDS,
  BACKUP_AIRSPEED,
  BACKUP_ALTITUDE,
  FLIGHT_MANAGEMENT,
  GPS_IDS,
  getPitotId,
  getSideIds,
  getStaticId,
  INERTIAL_DATA,
  INERTIAL_UNIT_IDS,
  IRU_IDS,
  ISFD,
  PITOT_IDS,
  STATIC_IDS,
  VOTED_AIRSPEED,
  VOTED_ALTITUDE,
} from "./ids";

/** Loss of a whole data source. */
export const dataLossEffects: EffectDefinition[] = [
  {
    trigger: { all: [INERTIAL_DATA, ISFD] },
    text: "With all four inertial units and the standby display lost, nothing senses attitude.",
    outcome: "lost",
  },
  {
    trigger: { all: [INERTIAL_DATA], operatingIds: [ISFD] },
    text: "All four inertial units are lost. Both pilots depend on the standby display’s sensors for attitude, and on the magnetic compass for heading.",
    outcome: "limited",
    severity: "backup",
    relatedCardIds: ["flight-controls", "auto-flight"],
  },
  {
    trigger: { all: [VOTED_AIRSPEED, BACKUP_AIRSPEED, ISFD] },
    text: "Voted airspeed, AOA SPD and the standby display are all lost, so no airspeed is shown.",
    outcome: "lost",
  },
  {
    trigger: { all: [VOTED_ALTITUDE, BACKUP_ALTITUDE, ISFD] },
    text: "Voted altitude, GPS ALT and the standby display are all lost, so no altitude is shown.",
    outcome: "lost",
  },
  {
    trigger: ISFD_AIRSPEED_IN_USE,
    text: "With AOA SPD lost too, only ISFD SPD is left. It reads a failed center sensor, so it cannot be trusted.",
    outcome: "lost",
    severity: "backup",
  },
  {
    trigger: ISFD_ALTITUDE_IN_USE,
    text: "With GPS ALT lost too, only ISFD ALT is left. It reads the failed center static system, so it cannot be trusted.",
    outcome: "lost",
    severity: "backup",
  },
  {
    trigger: {
      operatingIds: [BACKUP_AIRSPEED],
      allOf: [ANY_DISPLAY_OPERATING],
    },
    text: "AOA SPD replaces voted airspeed by itself. It comes from angle of attack and inertial data, and has a lower maximum speed.",
    outcome: "limited",
    severity: "backup",
    relatedCardIds: ["flight-controls", "auto-flight"],
  },
  {
    trigger: {
      operatingIds: [BACKUP_ALTITUDE],
      allOf: [ANY_DISPLAY_OPERATING],
    },
    text: "GPS ALT replaces voted altitude by itself. It is too coarse to hold an assigned flight level.",
    outcome: "limited",
    severity: "backup",
  },
  {
    trigger: { all: PITOT_IDS, operatingIds: [VOTED_ALTITUDE] },
    text: "Altitude needs only static pressure, so it stays valid without the pitots.",
    outcome: "kept",
  },
  {
    trigger: { all: [INERTIAL_DATA, ...GPS_IDS] },
    text: "With neither inertial data nor GPS, the map, direct-to and automatic radio tuning are lost.",
    outcome: "lost",
  },
  {
    trigger: {
      all: [INERTIAL_DATA],
      operatingIds: [FLIGHT_MANAGEMENT],
      allOf: [matchAnyOperating(...GPS_IDS), ANY_DISPLAY_OPERATING],
    },
    text: "The map stays, on GPS position alone. Heading has to be typed in.",
    outcome: "limited",
    severity: "backup",
  },
  {
    trigger: { all: [...IRU_IDS, ...GPS_IDS], operatingIds: [INERTIAL_DATA] },
    text: "An AHRU still gives attitude and heading, but it needs GPS for a position. With both IRUs lost there is no inertial position.",
    outcome: "lost",
  },
  {
    trigger: {
      all: IRU_IDS,
      operatingIds: [INERTIAL_DATA],
      allOf: [matchAnyOperating(...GPS_IDS)],
    },
    text: "Both IRUs are lost. An AHRU gives attitude and heading, and a position for as long as GPS lasts.",
    outcome: "limited",
    severity: "backup",
  },
];

function defineVaneEffect(side: Side): EffectDefinition {
  return {
    trigger: {
      allOf: [matchOnlyLost(AOA_VANE_IDS, getSideIds(side).aoaVane)],
      none: [BACKUP_AIRSPEED],
    },
    text: `The backup airspeed, AOA SPD, now depends on the ${getOppositeSide(side).id} vane alone.`,
    outcome: "limited",
  };
}

export const sensorRedundancyEffects: EffectDefinition[] = [
  {
    trigger: matchOneRemaining(INERTIAL_UNIT_IDS),
    text: "One inertial unit is left. Normal flight control mode and the autopilot cannot work without it.",
    outcome: "limited",
  },
  {
    trigger: {
      allOf: [matchOneRemaining(PITOT_IDS)],
      operatingIds: [VOTED_AIRSPEED],
    },
    text: "Airspeed rests on one pitot, so a false reading can no longer be voted out.",
    outcome: "limited",
  },
  {
    trigger: matchOneRemaining(STATIC_IDS),
    text: "Air data rests on one static system, so a false reading can no longer be voted out.",
    outcome: "limited",
  },
  {
    trigger: {
      all: [ISFD],
      operatingIds: [INERTIAL_DATA],
      allOf: [ANY_DISPLAY_OPERATING],
    },
    text: "The standby display is blank. It was the last fallback for attitude, airspeed and altitude.",
    outcome: "lost",
  },
  {
    trigger: {
      all: [getStaticId(CENTER)],
      operatingIds: [ISFD],
      not: ISFD_ALTITUDE_IN_USE,
    },
    text: "The standby display reads the center static system, so its altitude and airspeed are suspect. Its attitude is still good.",
    outcome: "limited",
  },
  {
    trigger: {
      all: [getPitotId(CENTER)],
      operatingIds: [ISFD, getStaticId(CENTER)],
      not: ISFD_AIRSPEED_IN_USE,
    },
    text: "The standby display reads the center pitot, so its airspeed is suspect. Its attitude and altitude are still good.",
    outcome: "limited",
  },
  {
    trigger: { all: AOA_VANE_IDS, operatingIds: [VOTED_AIRSPEED] },
    text: "With neither vane, AOA SPD could not take over from the pitots.",
    outcome: "lost",
  },
  ...SIDES.map(defineVaneEffect),
  {
    trigger: {
      allOf: [
        matchAnyLost(...INERTIAL_UNIT_IDS),
        matchAnyOperating(...IRU_IDS),
      ],
      not: matchOneRemaining(INERTIAL_UNIT_IDS),
    },
    text: "The remaining inertial units give attitude, heading and position, with nothing for the crew to switch.",
    outcome: "kept",
  },
  {
    trigger: {
      allOf: [matchLostCount(PITOT_IDS, 1)],
      operatingIds: [VOTED_AIRSPEED],
    },
    text: "The failed pitot is voted out. The other two give one airspeed for both pilots.",
    outcome: "kept",
  },
  {
    trigger: matchLostCount(STATIC_IDS, 1),
    text: "The failed static system is voted out. The other two give one altitude for both pilots.",
    outcome: "kept",
  },
];
