import { matchOnlyFailed } from "@/systems/shared/groupConditions";
import { Priority } from "@/systems/shared/priorities";
import {
  CENTER,
  getOppositeSide,
  LEFT,
  POSITIONS,
  type Position,
  RIGHT,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import type { SummaryRule } from "@/types/content";
import { ANY_DISPLAY_OPERATING } from "./conditions";
import {
  AOA_VANE_IDS,
  DME_IDS,
  FMC_IDS,
  GPS_IDS,
  getFmcId,
  getPitotId,
  getSideIds,
  getStaticId,
  ILS_IDS,
  INERTIAL_UNIT_IDS,
  ISFD,
  PITOT_IDS,
  RADIO_ALTIMETER_IDS,
  STATIC_IDS,
  SURVEILLANCE_IDS,
  VOTED_AIRSPEED,
} from "./ids";

function definePressureSensorRules(position: Position): SummaryRule[] {
  const isCenter = position === CENTER;
  return [
    {
      condition: {
        allOf: [matchOnlyFailed(PITOT_IDS, getPitotId(position))],
        operatingIds: [VOTED_AIRSPEED],
      },
      sentence: isCenter
        ? "The standby display has lost its pitot. The other two still give the main airspeed."
        : `The ${position.id} pitot is voted out, and the other two give airspeed. No alert shows it.`,
      priority: Priority.redundancy + 30,
    },
    {
      condition: matchOnlyFailed(STATIC_IDS, getStaticId(position)),
      sentence: isCenter
        ? "The standby display has lost its static source. Two others give the main altitude."
        : `The ${position.id} static system is voted out, and two still give altitude. No alert shows it.`,
      priority: Priority.redundancy + 30,
    },
  ];
}

function defineSideRules(side: Side): SummaryRule[] {
  const ids = getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  const oppositeIds = getSideIds(oppositeSide);
  return [
    {
      condition: {
        failedIds: [ids.inr],
        operatingIds: [oppositeIds.gps, oppositeIds.ils],
      },
      sentence: `The ${side.id} GPS, ILS and VOR go together. The ${oppositeSide.id} receiver serves both pilots.`,
      priority: Priority.minor + 49,
    },
    {
      condition: matchOnlyFailed(ILS_IDS, ids.ils),
      sentence: `Both pilots now share the ${oppositeSide.id} approach receiver, which rules out LAND 3.`,
      priority: Priority.minor + 48,
    },
    {
      condition: matchOnlyFailed(RADIO_ALTIMETER_IDS, ids.radioAltimeter),
      sentence: `Both pilots now share the ${oppositeSide.id} radio altimeter, which rules out LAND 3.`,
      priority: Priority.minor + 20,
    },
    {
      condition: matchOnlyFailed(GPS_IDS, ids.gps),
      sentence: `The ${oppositeSide.id} GPS alone keeps the position accurate, with no second one behind it.`,
      priority: Priority.redundancy + 57,
    },
    {
      condition: matchOnlyFailed(SURVEILLANCE_IDS, ids.surveillance),
      sentence: `The ${oppositeSide.id} unit alone runs radar, TCAS, GPWS and transponder. No alert shows it.`,
      priority: Priority.redundancy + 35,
    },
    {
      condition: matchOnlyFailed(INERTIAL_UNIT_IDS, ids.iru),
      sentence: `The ${oppositeSide.id} IRU and both AHRUs still give attitude and position. No alert shows it.`,
      priority: Priority.redundancy + 32,
    },
    {
      condition: matchOnlyFailed(INERTIAL_UNIT_IDS, ids.ahru),
      sentence: `Both IRUs and the ${oppositeSide.id} AHRU still give attitude and heading. No alert shows it.`,
      priority: Priority.redundancy + 25,
    },
    {
      condition: matchOnlyFailed(AOA_VANE_IDS, ids.aoaVane),
      sentence: `Only the ${oppositeSide.id} vane senses angle of attack for AOA SPD. No alert shows it.`,
      priority: Priority.redundancy + 20,
    },
    {
      condition: matchOnlyFailed(DME_IDS, ids.dme),
      sentence: `Only the ${oppositeSide.id} DME gives distance to a station. No alert shows it.`,
      priority: Priority.redundancy + 10,
    },
  ];
}

const computerRules: SummaryRule[] = [
  {
    condition: {
      failedIds: [getSideIds(LEFT).ccr],
      operatingIds: [getFmcId(3)],
      allOf: [ANY_DISPLAY_OPERATING],
    },
    sentence:
      "The right CCR now runs the displays, and holds the only FMC that is left.",
    priority: Priority.minor + 46,
  },
  {
    condition: {
      failedIds: [getSideIds(RIGHT).ccr],
      operatingIds: [getFmcId(1), getFmcId(2)],
      allOf: [ANY_DISPLAY_OPERATING],
    },
    sentence:
      "The left CCR now runs the displays, and holds both of the remaining FMCs.",
    priority: Priority.minor + 30,
  },
  ...FMC_IDS.map((id, index) => ({
    condition: matchOnlyFailed(FMC_IDS, id),
    sentence: `Without FMC ${index + 1}, the other two still hold the route. No alert shows it.`,
    priority: Priority.redundancy + 28,
  })),
];

export const singleFailureRules: SummaryRule[] = [
  ...computerRules,
  {
    condition: { failedIds: [ISFD] },
    sentence:
      "No standby instrument backs up the main displays. No alert shows it.",
    priority: Priority.redundancy + 56,
  },
  ...SIDES.flatMap(defineSideRules),
  ...POSITIONS.flatMap(definePressureSensorRules),
];
