import { MAIN_AC } from "@/systems/electrical/ids";
import {
  LEFT_ELEVATOR,
  NORMAL_MODE,
  RIGHT_ELEVATOR,
} from "@/systems/flight-controls/ids";
import {
  CCR_IDS,
  FMC_IDS,
  INERTIAL_DATA,
  VOTED_AIRSPEED,
} from "@/systems/navigation/ids";
import {
  BOTH_ENGINES_LOST,
  ENGINE_IDS,
  HYDRAULIC_SYSTEM_IDS,
  matchEngineSecured,
} from "@/systems/shared/conditions";
import type { EffectDefinition } from "@/systems/shared/defineSystem";
import {
  matchAnyLost,
  matchAnyOperating,
  matchLostCount,
  matchOneRemaining,
} from "@/systems/shared/groupConditions";
import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import { autolandEffects } from "./autolandEffects";
import { ANY_DIRECTOR_OPERATING, GUIDANCE_IN_USE } from "./conditions";
import {
  AUTOPILOT,
  AUTOTHROTTLE,
  BASIC_MODES,
  CAPTAIN_FLIGHT_DIRECTOR,
  COMPUTER_IDS,
  DISENGAGE_BAR,
  FIRST_OFFICER_FLIGHT_DIRECTOR,
  FLCH_MODE,
  FLIGHT_DIRECTOR_IDS,
  getBackdriveId,
  getServoId,
  getThrustManagementId,
  LNAV_MODE,
  MCP,
  SERVO_IDS,
} from "./ids";

const autopilotLossEffects: EffectDefinition[] = [
  {
    trigger: { all: COMPUTER_IDS },
    text: "With no autoflight computer there is no autopilot and no flight director.",
    outcome: "lost",
  },
  {
    trigger: { all: [NORMAL_MODE], not: { all: COMPUTER_IDS } },
    text: "The autopilot works only in normal flight control mode, so it disconnects and will not engage again.",
    outcome: "lost",
    severity: "mode",
  },
  {
    trigger: { all: [MCP] },
    text: "Without the mode control panel no mode or target can be selected, and the autopilot disconnects.",
    outcome: "lost",
  },
  {
    trigger: {
      all: [LEFT_ELEVATOR, RIGHT_ELEVATOR],
      operatingIds: [NORMAL_MODE, MCP],
    },
    text: "Neither elevator moves, so the autopilot disconnects.",
    outcome: "lost",
    relatedCardIds: ["flight-controls"],
  },
  {
    trigger: { failedIds: [AUTOPILOT] },
    text: "The autopilot has disconnected and neither A/P switch brings it back, so the rest of the flight is flown by hand.",
    outcome: "lost",
  },
  {
    trigger: { failedIds: [DISENGAGE_BAR] },
    text: "The bar disconnects every autopilot at once, and neither A/P switch works while it is down.",
    outcome: "lost",
  },
];

const autothrottleLossEffects: EffectDefinition[] = [
  {
    trigger: { all: [VOTED_AIRSPEED] },
    text: "The autothrottle and both flight directors need voted airspeed, so they are lost with it.",
    outcome: "lost",
    relatedCardIds: ["navigation"],
  },
  {
    trigger: { all: ENGINE_IDS, operatingIds: [VOTED_AIRSPEED] },
    text: "The autothrottle disconnects when both engines stop, whatever electrical power is left.",
    outcome: "lost",
  },
  {
    trigger: {
      all: [AUTOTHROTTLE],
      operatingIds: [VOTED_AIRSPEED],
      not: BOTH_ENGINES_LOST,
    },
    text: "The autothrottle is off, so thrust is set by hand. It can no longer engage itself near the stall.",
    outcome: "lost",
    relatedCardIds: ["engines"],
  },
];

const modeEffects: EffectDefinition[] = [
  {
    trigger: { all: CCR_IDS, operatingIds: [AUTOPILOT] },
    text: "The autopilot needs no CCR for its basic modes: heading, track, vertical speed, flight path angle and altitude hold. All other modes are lost.",
    outcome: "limited",
    severity: "mode",
    relatedCardIds: ["navigation"],
  },
  {
    trigger: {
      all: [INERTIAL_DATA],
      operatingIds: [BASIC_MODES],
      allOf: [ANY_DIRECTOR_OPERATING],
    },
    text: "The flight directors lose LNAV, VNAV, TO/GA, LOC, G/S, FPA and TRK. HDG returns once a compass heading is entered.",
    outcome: "limited",
    severity: "mode",
    relatedCardIds: ["navigation"],
  },
  {
    trigger: { all: FMC_IDS, operatingIds: [AUTOPILOT, FLCH_MODE] },
    text: "LNAV and VNAV go with the FMCs. The autopilot holds attitude until another mode is selected; recent software disconnects it if nobody responds.",
    outcome: "limited",
    severity: "mode",
    relatedCardIds: ["navigation"],
  },
  {
    trigger: {
      all: [...FMC_IDS, AUTOPILOT],
      operatingIds: [BASIC_MODES, INERTIAL_DATA],
      allOf: [ANY_DIRECTOR_OPERATING],
    },
    text: "With no FMC, the flight directors cannot show LNAV or VNAV guidance.",
    outcome: "limited",
    severity: "mode",
  },
  {
    trigger: {
      operatingIds: [LNAV_MODE],
      allOf: [matchOneRemaining(FMC_IDS), GUIDANCE_IN_USE],
    },
    text: "LNAV and VNAV drop out as the last FMC takes over, but can be selected again.",
    outcome: "limited",
    severity: "mode",
    relatedCardIds: ["navigation"],
  },
];

function defineThrustChannelEffects(side: Side): EffectDefinition[] {
  const servo = getServoId(side);
  const oppositeSide = getOppositeSide(side);
  const oppositeEngine = `engine.${oppositeSide.id}`;
  return [
    {
      trigger: {
        operatingIds: [AUTOTHROTTLE],
        allOf: [matchEngineSecured(side)],
      },
      text: `The crew switches the ${side.id} autothrottle off with its engine. The ${oppositeSide.id} one carries on, and the mode reads ${oppositeSide.letter} SPD.`,
      outcome: "limited",
    },
    {
      trigger: { all: [servo, oppositeEngine], operatingIds: [AUTOTHROTTLE] },
      text: `The autothrottle can move only the dead engine’s lever, so thrust on the ${side.id} engine is set by hand.`,
      outcome: "lost",
    },
    {
      trigger: {
        all: [servo],
        operatingIds: [AUTOTHROTTLE, oppositeEngine],
        not: matchEngineSecured(side),
      },
      text: `The ${side.id} thrust lever stays where it is put. The autothrottle moves only the ${oppositeSide.id} one, and the mode reads ${oppositeSide.letter} SPD.`,
      outcome: "limited",
    },
    {
      trigger: {
        all: [getThrustManagementId(side)],
        operatingIds: [AUTOTHROTTLE],
      },
      text: `Thrust management in the ${oppositeSide.id} CCR runs the autothrottle alone.`,
      outcome: "kept",
      severity: "backup",
    },
  ];
}

const indicationEffects: EffectDefinition[] = [
  {
    trigger: { all: [getBackdriveId("column")], operatingIds: [AUTOPILOT] },
    text: "The control columns stay still while the autopilot pitches the airplane, so only the instruments show what it is doing.",
    outcome: "limited",
  },
  {
    trigger: { all: [getBackdriveId("wheel")], operatingIds: [AUTOPILOT] },
    text: "The control wheels stay still while the autopilot rolls the airplane, so a turn begins with no cue in your hands.",
    outcome: "limited",
  },
  {
    trigger: { all: [getBackdriveId("pedal")], operatingIds: [AUTOPILOT] },
    text: "The pedals no longer follow the autopilot. It uses the rudder only on approach and landing, so cruise is unchanged.",
    outcome: "limited",
  },
  {
    trigger: {
      all: [FIRST_OFFICER_FLIGHT_DIRECTOR],
      operatingIds: [CAPTAIN_FLIGHT_DIRECTOR, BASIC_MODES, MAIN_AC],
    },
    text: "Only the captain has a display to show the flight director.",
    outcome: "limited",
  },
  {
    trigger: {
      all: [CAPTAIN_FLIGHT_DIRECTOR],
      operatingIds: [FIRST_OFFICER_FLIGHT_DIRECTOR, BASIC_MODES],
    },
    text: "Only the first officer has a display to show the flight director.",
    outcome: "limited",
  },
  {
    trigger: {
      operatingIds: FLIGHT_DIRECTOR_IDS,
      allOf: [matchOneRemaining(COMPUTER_IDS)],
    },
    text: "Both flight directors come from the same computer, so one no longer checks the other.",
    outcome: "limited",
  },
];

const retainedFunctionEffects: EffectDefinition[] = [
  {
    trigger: { all: [MAIN_AC], operatingIds: [AUTOPILOT] },
    text: "The autopilot and its mode control panel run on standby power, so it stays engaged.",
    outcome: "kept",
  },
  {
    trigger: {
      operatingIds: [AUTOPILOT, MAIN_AC],
      allOf: [matchAnyLost(...HYDRAULIC_SYSTEM_IDS)],
    },
    text: "No autopilot belongs to a hydraulic system. It stays engaged, and flies with whichever surfaces still move.",
    outcome: "kept",
  },
  {
    trigger: {
      all: ENGINE_IDS,
      operatingIds: [AUTOPILOT, MAIN_AC, ...HYDRAULIC_SYSTEM_IDS],
    },
    text: "The autopilot stays engaged, and can fly the glide.",
    outcome: "kept",
  },
  {
    trigger: {
      operatingIds: [AUTOPILOT],
      allOf: [matchLostCount(COMPUTER_IDS, 1)],
    },
    text: "Two autoflight computers are left, and the autopilot needs only one.",
    outcome: "kept",
  },
  {
    trigger: {
      all: [AUTOPILOT],
      operatingIds: [...FLIGHT_DIRECTOR_IDS, LNAV_MODE],
    },
    text: "Both flight directors still give steering cues to follow by hand.",
    outcome: "kept",
  },
  {
    trigger: {
      operatingIds: [AUTOTHROTTLE, ...SERVO_IDS],
      allOf: [
        matchAnyLost(AUTOPILOT, ...HYDRAULIC_SYSTEM_IDS),
        matchAnyOperating(...FMC_IDS),
      ],
    },
    text: "The autothrottle stays engaged: it is electric, and works with or without the autopilot.",
    outcome: "kept",
  },
  {
    trigger: { all: FMC_IDS, operatingIds: [AUTOTHROTTLE] },
    text: "The autothrottle remains, because thrust management is separate from the FMCs.",
    outcome: "kept",
    relatedCardIds: ["navigation"],
  },
];

export const effects: EffectDefinition[] = [
  ...autopilotLossEffects,
  ...autothrottleLossEffects,
  ...modeEffects,
  ...SIDES.flatMap(defineThrustChannelEffects),
  ...indicationEffects,
  ...autolandEffects,
  ...retainedFunctionEffects,
];
