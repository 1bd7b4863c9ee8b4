import { R2 } from "@/systems/electrical/channels";
import { MAIN_AC } from "@/systems/electrical/ids";
import { CENTER_FLIGHT_CONTROLS, RIGHT_SYSTEM } from "@/systems/hydraulics/ids";
import { INERTIAL_DATA, VOTED_AIRSPEED } from "@/systems/navigation/ids";
import { matchWithMainPower } from "@/systems/shared/conditions";
import type { OpenPointDefinition } from "@/systems/shared/defineSystem";
import {
  matchAnyFailed,
  matchAnyLost,
  matchExactlyOneLost,
  matchPartialLoss,
} from "@/systems/shared/groupConditions";
import {
  BACKUP_WIRED_SPOILER_IDS,
  HYDRAULIC_SOURCE_IDS,
  PRIMARY_SURFACE_IDS,
  SPOILER_IDS,
} from "./allocation";
import {
  ACE_IDS,
  BACKUP_WIRING,
  getAceId,
  getSpoilerId,
  LEFT_ELEVATOR,
  NORMAL_MODE,
  PFC_IDS,
  RUDDER,
  SECONDARY_MODE,
  STABILIZER,
  STABILIZER_CHANNEL_IDS,
} from "./ids";

export const openPoints: OpenPointDefinition[] = [
  {
    kind: "not-specified",
    componentId: NORMAL_MODE,
    condition: { all: HYDRAULIC_SOURCE_IDS, operatingIds: [NORMAL_MODE] },
    note: "The flight control mode with all hydraulic power lost. This card shows normal, which does not mean that the protections work, and assumes that the autopilot disconnects.",
  },
  {
    kind: "not-specified",
    componentId: SECONDARY_MODE,
    condition: {
      ...matchAnyLost(VOTED_AIRSPEED, INERTIAL_DATA),
      operatingIds: [SECONDARY_MODE],
    },
    note: "How much air or inertial data is too little for normal mode. This card keeps it until all three pitots, all three static sources or all inertial data are lost.",
  },
  {
    kind: "not-confirmed",
    componentId: STABILIZER,
    condition: {
      anyOf: [{ failedIds: [STABILIZER] }, { all: STABILIZER_CHANNEL_IDS }],
      operatingIds: [SECONDARY_MODE],
    },
    note: "Whether the STABILIZER warning shows in secondary mode. This card follows training material and leaves it out, although the stabilizer is lost.",
  },
  {
    kind: "not-confirmed",
    componentId: NORMAL_MODE,
    condition: { all: [MAIN_AC], operatingIds: [NORMAL_MODE] },
    note: "Which PFCs stay powered with every main bus dead. This card assumes normal mode, because the autopilot is listed as working on RAT power.",
  },
  {
    kind: "not-confirmed",
    componentId: LEFT_ELEVATOR,
    condition: matchPartialLoss(HYDRAULIC_SOURCE_IDS),
    note: "Which hydraulic system drives which surface, including center pressure to both elevators. This card follows training diagrams.",
  },
  {
    kind: "not-confirmed",
    componentId: getAceId("left"),
    condition: matchPartialLoss(ACE_IDS),
    note: "Which ACE commands which actuator. This card follows training diagrams.",
  },
  {
    kind: "not-confirmed",
    componentId: BACKUP_WIRING,
    condition: {
      all: [getAceId("c2")],
      operatingIds: [R2.bus],
      notFailedIds: BACKUP_WIRED_SPOILER_IDS,
      notOperatingIds: [BACKUP_WIRING],
    },
    note: "Whether backup wiring takes over spoilers 4 and 11 from ACE C2 while another ACE still works. This card assumes not.",
  },
  {
    kind: "not-confirmed",
    componentId: BACKUP_WIRING,
    note: "What EICAS shows with all four ACEs lost. This card assumes PRI FLIGHT COMPUTERS and FLIGHT CONTROLS, and calls the state backup wiring.",
  },
  {
    kind: "not-confirmed",
    componentId: getSpoilerId(1),
    condition: matchExactlyOneLost(SPOILER_IDS),
    note: "Whether one failed spoiler stops its partner on the other wing. This card assumes not. It shows SPOILERS for one panel, though the 2010 manual needs two in flight.",
  },
  {
    kind: "not-confirmed",
    componentId: NORMAL_MODE,
    condition: {
      anyOf: [matchPartialLoss(PFC_IDS), matchExactlyOneLost(ACE_IDS)],
    },
    note: "Whether losing one ACE, or one or two PFCs, has an alert of its own. This card shows only the lines for what stops with them.",
  },
  {
    kind: "not-confirmed",
    componentId: RUDDER,
    condition: {
      allOf: [
        matchAnyFailed(...PRIMARY_SURFACE_IDS),
        matchExactlyOneLost(PRIMARY_SURFACE_IDS),
      ],
    },
    note: "The alert for one aileron, flaperon or elevator, or for the rudder alone. This card raises none for it, but FLIGHT CONTROLS may show.",
  },
  {
    kind: "not-confirmed",
    componentId: getSpoilerId(1),
    condition: matchWithMainPower(
      matchAnyLost(CENTER_FLIGHT_CONTROLS, RIGHT_SYSTEM)
    ),
    note: "Which flight control lines follow a hydraulic loss. This card keeps SPOILER PAIRS beside the cautions. SPOILER DRAG and the pitch and roll authority cautions are possible too, but are not shown.",
  },
];
