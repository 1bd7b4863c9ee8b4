import { MAIN_AC } from "@/systems/electrical/ids";
import { DIRECT_MODE } from "@/systems/flight-controls/ids";
import { CENTER_FLIGHT_CONTROLS } from "@/systems/hydraulics/ids";
import { DC_BUS_IDS, EICAS } from "@/systems/navigation/ids";
import { HYDRAULIC_SYSTEM_IDS } from "@/systems/shared/conditions";
import type { OpenPointDefinition } from "@/systems/shared/defineSystem";
import { matchOneRemaining } from "@/systems/shared/groupConditions";
import { AUTOLAND_STATUS_UNCERTAIN } from "./conditions";
import {
  AUTOLAND,
  AUTOPILOT,
  AUTOTHROTTLE,
  BACKDRIVE_AXES,
  type BackdriveAxis,
  CAPTAIN_FLIGHT_DIRECTOR,
  getBackdriveId,
  LAND_3,
  LNAV_MODE,
  MCP,
} from "./ids";

function defineBackdriveOpenPoint(axis: BackdriveAxis): OpenPointDefinition {
  const id = getBackdriveId(axis);
  return {
    kind: "not-confirmed",
    componentId: id,
    condition: { failedIds: [id], operatingIds: [AUTOPILOT, EICAS] },
    note: `What a failed ${axis} backdrive does to the autopilot. This card keeps it engaged, and shows a caution.`,
  };
}

export const openPoints: OpenPointDefinition[] = [
  {
    kind: "not-specified",
    componentId: AUTOLAND,
    condition: { all: [LAND_3], operatingIds: [AUTOPILOT] },
    note: "Which faults give LAND 2 or NO AUTOLAND. The manual defines them by redundancy and names no equipment, so the status on this card is an assumption.",
  },
  {
    kind: "not-specified",
    componentId: AUTOPILOT,
    condition: {
      all: [...HYDRAULIC_SYSTEM_IDS, CENTER_FLIGHT_CONTROLS],
    },
    note: "What the autopilot does with no hydraulic pressure. This card assumes that it disconnects.",
  },
  {
    kind: "not-confirmed",
    componentId: AUTOPILOT,
    condition: { all: [MAIN_AC], operatingIds: [AUTOPILOT] },
    note: "Whether the autopilot stays engaged through the change to standby power, with the stabilizer dead. This card keeps it engaged, in normal mode.",
  },
  {
    kind: "not-confirmed",
    componentId: LAND_3,
    condition: { all: [LAND_3], operatingIds: [AUTOPILOT, MAIN_AC, EICAS] },
    note: "The level of NO LAND 3 and NO AUTOLAND in cruise. This card shows advisories; on approach they are cautions.",
  },
  {
    kind: "not-confirmed",
    componentId: AUTOLAND,
    condition: AUTOLAND_STATUS_UNCERTAIN,
    note: "Whether losing an engine, a servo, a CCR, both IRUs, a backdrive, steering or the stabilizer downgrades autoland. This card adds no line for them.",
  },
  {
    kind: "not-confirmed",
    componentId: AUTOPILOT,
    condition: { all: [LNAV_MODE], operatingIds: [AUTOPILOT, EICAS] },
    note: "How the autopilot reports a lost LNAV mode. This card shows AUTOPILOT as a caution and keeps it engaged, as if the crew chose another mode.",
  },
  ...BACKDRIVE_AXES.map(defineBackdriveOpenPoint),
  {
    kind: "not-confirmed",
    componentId: MCP,
    note: "What a total loss of the mode control panel does. This card assumes that the autopilot and autothrottle are lost.",
  },
  {
    kind: "not-confirmed",
    componentId: CAPTAIN_FLIGHT_DIRECTOR,
    condition: { operatingIds: [DIRECT_MODE] },
    note: "Whether the flight directors work in direct mode. This card assumes that they can, unless all three PFCs are lost.",
  },
  {
    kind: "not-confirmed",
    componentId: AUTOTHROTTLE,
    condition: {
      operatingIds: [AUTOTHROTTLE],
      allOf: [matchOneRemaining(DC_BUS_IDS)],
    },
    note: "Which bus powers each autothrottle servo. This card lets either 28 Vdc bus power both.",
  },
];
