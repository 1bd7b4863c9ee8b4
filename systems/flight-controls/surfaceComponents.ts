import { citeManual, TRAINING_MATERIAL } from "@/systems/shared/citations";
import type { ComponentDefinition } from "@/systems/shared/defineSystem";
import { requireAll, requireAny, requireFirst } from "@/systems/shared/sources";
import type { SourceGroup } from "@/types/component";
import {
  type Actuator,
  STABILIZER_CHANNELS,
  type StabilizerChannel,
  SURFACES,
  type Surface,
  type SurfaceType,
} from "./allocation";
import {
  BACKUP_WIRING,
  CABINET_LABELS,
  getAceId,
  STABILIZER,
  STABILIZER_CHANNEL_IDS,
  STABILIZER_CUTOUT,
} from "./ids";

const STABILIZER_CITATION = citeManual("9.20.12");

const PURPOSE_BY_TYPE: Record<SurfaceType, string> = {
  aileron: "Rolls the airplane at low speed and is locked out at high speed.",
  flaperon:
    "Rolls the airplane at all speeds, and droops with the flaps for more lift.",
  elevator: "Pitches the nose up and down.",
  rudder: "Yaws the nose left and right.",
  spoiler:
    "A panel on top of the wing that rises to roll the airplane or to act as a speedbrake.",
};

function formatActuator({ power, aceKey }: Actuator): string {
  return `${power.name} with ACE ${CABINET_LABELS[aceKey]}`;
}

function describeSurface({ type, actuators }: Surface): string {
  const hasOneActuator = actuators.length === 1;
  const sentences = [
    PURPOSE_BY_TYPE[type],
    `${hasOneActuator ? "Its" : "Each"} actuator needs power and an ACE (actuator control electronics): ${actuators.map(formatActuator).join(", or ")}.`,
  ];
  if (!hasOneActuator) {
    sentences.push("One actuator is enough to move it.");
  }
  if (actuators.some(({ hasBackupWiring }) => hasBackupWiring)) {
    sentences.push(
      "With every ACE lost, backup wiring still links it to the control wheel."
    );
  }
  return sentences.join(" ");
}

function createActuatorSupply({
  power,
  aceKey,
  hasBackupWiring,
}: Actuator): SourceGroup {
  const aceId = getAceId(aceKey);
  return requireAll(
    power.id,
    hasBackupWiring ? requireFirst(aceId, BACKUP_WIRING) : aceId
  );
}

function defineSurface(surface: Surface): ComponentDefinition {
  const { id, name, actuators } = surface;
  const isWiredToWheel = actuators.some(
    ({ hasBackupWiring }) => hasBackupWiring
  );
  return {
    id,
    name,
    description: describeSurface(surface),
    kind: "surface",
    sources: actuators.map(createActuatorSupply),
    sourceLogic: "any",
    statusLabels: {
      degraded: isWiredToWheel ? "On backup wiring" : "On fewer actuators",
      unavailable: "Not moving",
    },
    sourceCitation: TRAINING_MATERIAL,
  };
}

function defineStabilizerChannel({
  id,
  label,
  power,
  aceKeys,
}: StabilizerChannel): ComponentDefinition {
  const aceLabels = aceKeys.map((aceKey) => CABINET_LABELS[aceKey]);
  return {
    id,
    name: `Stabilizer channel ${label}`,
    description: `One of the stabilizer’s two electric trim motors, with its controller. It runs on ${power.name} and takes commands from ACE (actuator control electronics) ${aceLabels.join(" or ")}. If it moves without a command, it shuts itself down.`,
    sources: [power.id, requireAny(...aceKeys.map(getAceId), BACKUP_WIRING)],
    statusLabels: { degraded: "On one ACE" },
    statusLabelRules: [
      {
        condition: { operatingIds: [id, BACKUP_WIRING] },
        label: "On backup wiring",
      },
      {
        condition: { all: [id], notFailedIds: [id], operatingIds: [power.id] },
        label: "No commands",
      },
    ],
    sourceCitation: STABILIZER_CITATION,
  };
}

export const surfaceComponents: ComponentDefinition[] = [
  ...SURFACES.map(defineSurface),
  ...STABILIZER_CHANNELS.map(defineStabilizerChannel),
  {
    id: STABILIZER,
    name: "Stabilizer",
    description:
      "The whole horizontal tail, which tilts to trim the airplane in pitch. Either of two electric channels moves it, so it needs no hydraulics.",
    kind: "surface",
    sources: STABILIZER_CHANNEL_IDS,
    sourceLogic: "any",
    inhibitCondition: { failedIds: [STABILIZER_CUTOUT] },
    statusLabels: { degraded: "On one channel", unavailable: "Not moving" },
    statusLabelRules: [
      {
        condition: {
          failedIds: [STABILIZER_CUTOUT],
          notFailedIds: [STABILIZER],
        },
        label: "Cut out",
      },
    ],
    sourceCitation: STABILIZER_CITATION,
  },
  {
    id: STABILIZER_CUTOUT,
    name: "Stabilizer cutout switches",
    description:
      "Two switches, one for each trim channel. With both at CUTOUT the stabilizer stays where it is, which is how the crew stops a runaway.",
    role: "action",
    statusLabels: { standby: "At NORM", failed: "At CUTOUT" },
    actionLabels: { set: "Select CUTOUT", clear: "Select NORM" },
    sourceCitation: TRAINING_MATERIAL,
  },
];
