import { SECONDARY_MODE } from "@/systems/flight-controls/ids";
import {
  matchAnyFailed,
  matchAnyOperating,
  matchLostCount,
  matchOneRemaining,
} from "@/systems/shared/groupConditions";
import { Priority } from "@/systems/shared/priorities";
import type { SummaryRule } from "@/types/content";
import { POSITION_AVAILABLE } from "./conditions";
import {
  AHRU_IDS,
  ALTERNATE_NAVIGATION,
  AOA_VANE_IDS,
  BACKUP_AIRSPEED,
  BACKUP_ALTITUDE,
  CCR_IDS,
  DISPLAY_IDS,
  DME_IDS,
  FMC_IDS,
  GPS_IDS,
  ILS_IDS,
  INERTIAL_DATA,
  INERTIAL_UNIT_IDS,
  INR_IDS,
  IRU_IDS,
  ISFD,
  PITOT_IDS,
  RADIO_ALTIMETER_IDS,
  STATIC_IDS,
  SURVEILLANCE_IDS,
  VOTED_AIRSPEED,
} from "./ids";
import { singleFailureRules } from "./singleFailureRules";

const displayRules: SummaryRule[] = [
  {
    condition: {
      all: [ISFD],
      anyOf: [{ all: [INERTIAL_DATA] }, { all: DISPLAY_IDS }],
    },
    sentence:
      "Neither the main displays nor the standby display can show attitude.",
    priority: Priority.emergency + 10,
  },
  {
    condition: { all: CCR_IDS, operatingIds: [ISFD] },
    sentence:
      "Both CCRs are lost: no main displays and no alerts. The standby display remains.",
    priority: Priority.severe + 81,
  },
  {
    condition: { all: DISPLAY_IDS, operatingIds: [ISFD] },
    sentence:
      "Both pilots’ displays are blank, and EICAS with them. The standby display remains.",
    priority: Priority.severe + 80,
  },
];

/** These name the cause of secondary mode, so they outrank the general rule for that mode. */
const secondaryModeRules: SummaryRule[] = [
  {
    condition: {
      all: [INERTIAL_DATA, VOTED_AIRSPEED],
      operatingIds: [SECONDARY_MODE, ISFD],
    },
    sentence:
      "No inertial data and no reliable airspeed: secondary mode, on standby attitude.",
    priority: Priority.severe + 19,
  },
  {
    condition: {
      all: [...STATIC_IDS, BACKUP_ALTITUDE],
      operatingIds: [SECONDARY_MODE],
    },
    sentence:
      "No static pressure and no GPS: secondary mode, with no reliable altitude.",
    priority: Priority.severe + 18,
  },
  {
    condition: {
      all: [VOTED_AIRSPEED, BACKUP_AIRSPEED],
      operatingIds: [SECONDARY_MODE],
    },
    sentence:
      "No reliable airspeed is left, not even AOA SPD. The controls are in secondary mode.",
    priority: Priority.severe + 17,
  },
  {
    condition: { all: [INERTIAL_DATA], operatingIds: [SECONDARY_MODE, ISFD] },
    sentence:
      "No inertial unit is left: standby attitude, secondary mode and no autopilot.",
    priority: Priority.severe + 16,
  },
  {
    condition: {
      all: STATIC_IDS,
      operatingIds: [SECONDARY_MODE, BACKUP_AIRSPEED, BACKUP_ALTITUDE],
    },
    sentence:
      "No static pressure: you hand fly on AOA SPD and GPS ALT, in secondary mode.",
    priority: Priority.severe + 15,
  },
  {
    condition: {
      all: PITOT_IDS,
      operatingIds: [SECONDARY_MODE, BACKUP_AIRSPEED],
    },
    sentence:
      "All three pitots are lost: you hand fly on AOA SPD, in secondary mode.",
    priority: Priority.severe + 14,
  },
];

const positionRules: SummaryRule[] = [
  {
    condition: { all: [...IRU_IDS, ...GPS_IDS], operatingIds: [INERTIAL_DATA] },
    sentence:
      "With no IRU and no GPS, attitude remains but there is no inertial position.",
    priority: Priority.moderate + 48,
  },
  {
    condition: {
      all: FMC_IDS,
      operatingIds: [ALTERNATE_NAVIGATION],
      allOf: [POSITION_AVAILABLE],
    },
    sentence:
      "No FMC is left, so no LNAV or VNAV. You navigate on a TCP, one waypoint at a time.",
    priority: Priority.moderate + 46,
  },
  {
    condition: {
      all: INR_IDS,
      allOf: [matchAnyFailed(...INR_IDS), matchAnyOperating(...IRU_IDS)],
    },
    sentence:
      "Both receivers are lost: no GPS, ILS, GLS or VOR. Inertial position remains.",
    priority: Priority.moderate + 44,
  },
  {
    condition: { all: GPS_IDS, allOf: [matchAnyOperating(...IRU_IDS)] },
    sentence:
      "No GPS is left, so ADS-B and GLS are lost. Inertial position remains.",
    priority: Priority.moderate + 12,
  },
  {
    condition: {
      all: IRU_IDS,
      operatingIds: AHRU_IDS,
      allOf: [matchAnyOperating(...GPS_IDS)],
    },
    sentence:
      "Both IRUs are lost. The AHRUs give attitude and, with GPS, a position.",
    priority: Priority.minor + 60,
  },
];

const multipleLossRules: SummaryRule[] = [
  {
    condition: { all: ILS_IDS },
    sentence:
      "Neither approach receiver works: no ILS or GLS approach, and no autoland.",
    priority: Priority.moderate + 14,
  },
  {
    condition: { all: RADIO_ALTIMETER_IDS },
    sentence:
      "No radio altitude is left: no autoland, and ground proximity alerts are affected.",
    priority: Priority.moderate + 22,
  },
  {
    condition: { all: SURVEILLANCE_IDS },
    sentence:
      "Both surveillance units are out: no TCAS, transponder, radar or terrain alerts.",
    priority: Priority.minor + 75,
  },
  {
    condition: matchOneRemaining(INERTIAL_UNIT_IDS),
    sentence:
      "One inertial unit of four is left. Normal flight control mode cannot do without it.",
    priority: Priority.minor + 65,
  },
  {
    condition: matchOneRemaining(PITOT_IDS),
    sentence:
      "One pitot of three is left, with no other to check its reading against.",
    priority: Priority.minor + 50,
  },
  {
    condition: matchOneRemaining(STATIC_IDS),
    sentence:
      "One static system of three is left, with no other to check its reading against.",
    priority: Priority.minor + 51,
  },
  {
    condition: matchOneRemaining(FMC_IDS),
    sentence:
      "One FMC is left. It keeps the route, but LNAV and VNAV drop out until reselected.",
    priority: Priority.minor + 40,
  },
  {
    condition: { all: AOA_VANE_IDS, operatingIds: [VOTED_AIRSPEED] },
    sentence:
      "Airspeed is still valid, but with neither AOA vane there is no AOA SPD behind it.",
    priority: Priority.minor + 10,
  },
  {
    condition: { all: DME_IDS },
    sentence:
      "Neither DME gives distance, for an approach or for updating the position.",
    priority: Priority.minor + 5,
  },
  {
    condition: matchLostCount(INERTIAL_UNIT_IDS, 2),
    sentence:
      "Two of the four inertial units are lost. The other two give attitude and heading.",
    priority: Priority.minor,
  },
];

export const summaryRules: SummaryRule[] = [
  ...displayRules,
  ...secondaryModeRules,
  ...positionRules,
  ...multipleLossRules,
  ...singleFailureRules,
];
