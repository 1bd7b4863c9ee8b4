import { MAIN_AC } from "@/systems/electrical/ids";
import { PFC_IDS } from "@/systems/flight-controls/ids";
import type { OpenPointDefinition } from "@/systems/shared/defineSystem";
import {
  matchAnyFailed,
  matchOneRemaining,
  matchOnlyLost,
} from "@/systems/shared/groupConditions";
import { SIDES, type Side } from "@/systems/shared/sides";
import { BOTH_CCRS_LOST } from "./conditions";
import {
  CCR_IDS,
  EICAS,
  FLIGHT_MANAGEMENT,
  getFmcId,
  getSideIds,
  ILS_IDS,
  INERTIAL_DATA,
  INERTIAL_UNIT_IDS,
  PITOT_IDS,
  RADIO_ALTIMETER_IDS,
  STATIC_IDS,
  SURVEILLANCE_IDS,
  TRANSPONDER,
  VOTED_AIRSPEED,
  VOTED_ALTITUDE,
} from "./ids";

function defineSideOpenPoints(side: Side): OpenPointDefinition[] {
  const { ils, surveillance } = getSideIds(side);
  return [
    {
      kind: "not-confirmed",
      componentId: ils,
      condition: {
        allOf: [matchOnlyLost(ILS_IDS, ils)],
        operatingIds: [EICAS],
      },
      note: `Whether SGL SOURCE APPROACH needs a tuned approach. This card shows it in cruise, as soon as the ${side.id} receiver is lost.`,
    },
    {
      kind: "not-confirmed",
      componentId: surveillance,
      condition: matchOnlyLost(SURVEILLANCE_IDS, surveillance),
      note: `What the crew sees when the ${side.id} surveillance unit is lost. This card lets the other serve, with no EICAS line.`,
    },
  ];
}

export const openPoints: OpenPointDefinition[] = [
  {
    kind: "not-specified",
    componentId: VOTED_AIRSPEED,
    condition: {
      operatingIds: [VOTED_AIRSPEED],
      anyOf: [matchOneRemaining(PITOT_IDS), matchOneRemaining(STATIC_IDS)],
    },
    note: "How many sensors voted air data and normal mode need. This card assumes one pitot and one static system. Two iced pitots that give false readings are a different case.",
  },
  {
    kind: "not-specified",
    componentId: INERTIAL_DATA,
    condition: matchOneRemaining(INERTIAL_UNIT_IDS),
    note: "How many inertial units normal mode needs. This card assumes that one is enough.",
  },
  {
    kind: "not-confirmed",
    componentId: VOTED_ALTITUDE,
    condition: { all: [VOTED_ALTITUDE], operatingIds: [EICAS] },
    note: "The level of NAV AIR DATA SYS. It was an advisory in 2015; this card shows the caution of later material.",
  },
  {
    kind: "not-confirmed",
    componentId: VOTED_AIRSPEED,
    condition: { all: PFC_IDS, operatingIds: [VOTED_AIRSPEED] },
    note: "Whether air data, which is computed in the flight control cabinets, survives the loss of all three PFCs. This card keeps it.",
  },
  {
    kind: "not-confirmed",
    componentId: FLIGHT_MANAGEMENT,
    condition: {
      allOf: [matchAnyFailed(...CCR_IDS), matchOneRemaining(CCR_IDS)],
    },
    note: "Which CCR holds which FMC. This card puts two in the left CCR and one in the right.",
  },
  {
    kind: "not-confirmed",
    componentId: FLIGHT_MANAGEMENT,
    condition: {
      all: [MAIN_AC],
      operatingIds: [getFmcId(1), getFmcId(2), ...RADIO_ALTIMETER_IDS],
    },
    note: "Which bus feeds each navigation unit. On standby power this card keeps both radio altimeters and two FMCs, so SINGLE FMC does not show.",
  },
  {
    kind: "not-confirmed",
    componentId: TRANSPONDER,
    condition: { all: [MAIN_AC, TRANSPONDER], operatingIds: [EICAS] },
    note: "Whether EICAS lists the lost transponder, TCAS, radar and terrain alerts on standby power. This card hides those lines.",
  },
  {
    kind: "not-confirmed",
    componentId: EICAS,
    condition: BOTH_CCRS_LOST,
    note: "Exactly what goes with both CCRs. This card treats it as the loss of all displays.",
  },
  ...SIDES.flatMap(defineSideOpenPoints),
];
