import { matchWithMainPower } from "@/systems/shared/conditions";
import type { AlertDefinition } from "@/systems/shared/defineSystem";
import { matchAnyLost } from "@/systems/shared/groupConditions";
import {
  CENTER,
  POSITIONS,
  type Position,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import {
  getPitotHeatId,
  getSideIds,
  ICE_DETECTION,
  PACK_INLET_IDS,
  PITOT_HEAT_IDS,
  WINDOW_HEAT_IDS,
  WING_AUTO_CONTROL,
  WING_MAT_IDS,
} from "./ids";

const DETECTORS_ALERT = "ICE DETECTORS";
const ALL_PITOTS_ALERT = "HEAT PITOT L+C+R";
const WINDOWS_ALERT = "WINDOW HEAT";

function defineEngineAlerts(side: Side): AlertDefinition[] {
  const { engine, engineValve, ductLeak, coreAntiIce } = getSideIds(side);
  const leakAlert = `ANTI-ICE LEAK ENG ${side.letter}`;
  return [
    {
      text: leakAlert,
      level: "caution",
      condition: { failedIds: [ductLeak], operatingIds: [engine] },
      meaning: `A hot air leak is detected in the ${side.id} engine’s anti-ice duct.`,
    },
    {
      text: `ANTI-ICE ENG ${side.letter}`,
      level: "advisory",
      condition: { failedIds: [engineValve], operatingIds: [engine] },
      suppressedBy: [leakAlert],
      meaning: `The ${side.id} engine’s anti-ice valve stays closed although it is commanded open.`,
    },
    {
      text: `ENG CORE ANTI-ICE ${side.letter}`,
      level: "advisory",
      condition: { failedIds: [coreAntiIce], operatingIds: [engine] },
      meaning: `Ice protection for the ${side.id} engine’s core has failed.`,
    },
  ];
}

function definePitotAlert(position: Position): AlertDefinition {
  const heatLost = { all: [getPitotHeatId(position)] };
  return {
    text: `HEAT PITOT ${position.letter}`,
    level: "advisory",
    // The RAT heats the center probe, so the main power rule does not apply to it.
    condition: position === CENTER ? heatLost : matchWithMainPower(heatLost),
    suppressedBy: [ALL_PITOTS_ALERT],
    meaning: `The ${position.id} airspeed probe is not heated and may ice up.`,
  };
}

function defineWindowAlerts(side: Side): AlertDefinition[] {
  const { forwardWindowHeat, sideWindowHeat } = getSideIds(side);
  return [
    {
      text: `WINDOW HEAT ${side.letter} FWD`,
      level: "advisory",
      condition: matchWithMainPower({ all: [forwardWindowHeat] }),
      suppressedBy: [WINDOWS_ALERT],
      meaning: `The ${side.id} windshield has lost its primary heat.`,
    },
    {
      text: `WINDOW HEAT ${side.letter} SIDE`,
      level: "advisory",
      condition: matchWithMainPower({ all: [sideWindowHeat] }),
      suppressedBy: [WINDOWS_ALERT],
      meaning: `The ${side.id} side window is not heated and may fog up.`,
    },
  ];
}

export const alerts: AlertDefinition[] = [
  ...SIDES.flatMap(defineEngineAlerts),
  {
    text: "ANTI-ICE WING",
    level: "caution",
    condition: matchWithMainPower(matchAnyLost(...WING_MAT_IDS)),
    meaning: "Neither wing is heated against ice.",
  },
  {
    text: DETECTORS_ALERT,
    level: "advisory",
    condition: matchWithMainPower({ all: [ICE_DETECTION] }),
    meaning:
      "Ice is no longer detected, so the crew must switch engine and wing anti-ice by hand.",
  },
  {
    text: "ANTI-ICE DET WING",
    level: "advisory",
    condition: { failedIds: [WING_AUTO_CONTROL] },
    suppressedBy: [DETECTORS_ALERT],
    meaning: "Wing anti-ice no longer comes on by itself.",
  },
  {
    text: "ANTI-ICE PACKS",
    level: "advisory",
    condition: { failedIds: PACK_INLET_IDS },
    meaning: "The heaters of both cabin air compressor inlets have failed.",
  },
  {
    text: ALL_PITOTS_ALERT,
    level: "advisory",
    condition: { all: PITOT_HEAT_IDS },
    meaning:
      "None of the three airspeed probes is heated, so airspeed may become unreliable in icing.",
  },
  ...POSITIONS.map(definePitotAlert),
  {
    text: WINDOWS_ALERT,
    level: "advisory",
    condition: matchWithMainPower({
      atLeast: { minimumCount: 2, ids: WINDOW_HEAT_IDS },
    }),
    meaning: "Two or more flight deck windows have lost their primary heat.",
  },
  ...SIDES.flatMap(defineWindowAlerts),
];
