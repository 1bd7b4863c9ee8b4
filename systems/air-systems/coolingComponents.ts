import { TRAINING_MATERIAL } from "@/systems/shared/citations";
import { matchHoldArmed } from "@/systems/shared/conditions";
import type { ComponentDefinition } from "@/systems/shared/defineSystem";
import {
  getOppositeSide,
  LEFT,
  RIGHT,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import { FORWARD, getSideIds, SECTIONS, type Section } from "./ids";
import { INSTRUMENT_POWER, requireSideAcPower } from "./supplies";

const FAN_LABELS = { unavailable: "Stopped" };

function defineEquipmentCooling(section: Section): ComponentDefinition[] {
  const { id, title, primaryFan, backupFan, overrideValve, equipmentCooling } =
    section;
  const cooledAreas =
    section === FORWARD
      ? "the flight deck and the forward equipment bay"
      : "the aft equipment bay";
  return [
    {
      id: equipmentCooling,
      name: `${title} equipment cooling`,
      description: `The airflow that cools the electronics in ${cooledAreas}. It has three sources in turn: a primary fan, a backup fan and the override valve.`,
      failable: false,
      sources: [primaryFan, backupFan, overrideValve],
      sourceLogic: "priority",
      statusLabels: { degraded: "On backup fan", unavailable: "No airflow" },
      statusLabelRules: [
        { condition: { operatingIds: [overrideValve] }, label: "In override" },
      ],
      sourceCitation: TRAINING_MATERIAL,
    },
    {
      id: primaryFan,
      name: `${title} primary cooling fan`,
      description: `Blows cabin air through the ${id} electronics racks. It stops when the ${id} cargo fire switch is armed.`,
      sources: [requireSideAcPower(LEFT)],
      inhibitCondition: matchHoldArmed(id),
      statusLabels: FAN_LABELS,
      sourceCitation: TRAINING_MATERIAL,
    },
    {
      id: backupFan,
      name: `${title} backup cooling fan`,
      description: `Starts by itself when the ${id} primary fan stops, on power from the other side of the airplane. It stays off while the ${id} cargo fire switch is armed.`,
      sources: [requireSideAcPower(RIGHT)],
      activationCondition: { all: [primaryFan] },
      inhibitCondition: matchHoldArmed(id),
      takeoverText: "Started when the primary fan stopped",
      statusLabels: FAN_LABELS,
      sourceCitation: TRAINING_MATERIAL,
    },
    {
      id: overrideValve,
      name: `${title} override valve`,
      description: `Opens when neither ${id} cooling fan runs. Cabin pressure then pushes air backward through the electronics racks and overboard, so the cooling fades as that pressure falls.`,
      kind: "valve",
      sources: [INSTRUMENT_POWER],
      activationCondition: { all: [primaryFan, backupFan] },
      takeoverText: "Opened when both cooling fans stopped",
      statusLabels: { standby: "Closed", backup: "Open", failed: "Stuck shut" },
      sourceCitation: TRAINING_MATERIAL,
    },
  ];
}

function defineLiquidCooling(side: Side): ComponentDefinition[] {
  const { liquidLoop, liquidPump1, liquidPump2 } = getSideIds(side);
  const centerPumpName = side === LEFT ? "C1" : "C2";
  return [
    {
      id: liquidLoop,
      name: `${side.title} cooling loop`,
      description: `One of two liquid loops in the power electronics cooling system (PECS). It cools the motor controllers of the ${side.id} cabin air compressors, the ${side.id} center fuel pump, center hydraulic pump ${centerPumpName} and the ${getOppositeSide(side).id} demand pump.`,
      sources: [liquidPump1, liquidPump2],
      sourceLogic: "priority",
      statusLabels: {
        degraded: "On second pump",
        unavailable: "No flow",
        failed: "Leaking",
      },
      actionLabels: { set: "Start a leak", clear: "Stop the leak" },
      sourceCitation: TRAINING_MATERIAL,
    },
    {
      id: liquidPump1,
      name: `Coolant pump ${side.letter}1`,
      description: `Moves coolant around the ${side.id} cooling loop. The loop has two pumps, and one is enough.`,
      kind: "pump",
      sources: [`electrical.ac-bus.${side.prefix}1`],
      sourceCitation: TRAINING_MATERIAL,
    },
    {
      id: liquidPump2,
      name: `Coolant pump ${side.letter}2`,
      description: `The second pump of the ${side.id} cooling loop. Here it stands by until pump ${side.letter}1 stops.`,
      kind: "pump",
      sources: [`electrical.ac-bus.${side.prefix}2`],
      activationCondition: { all: [liquidPump1] },
      takeoverText: `Started when pump ${side.letter}1 stopped`,
      sourceCitation: TRAINING_MATERIAL,
    },
  ];
}

export const coolingComponents: ComponentDefinition[] = [
  ...SECTIONS.flatMap(defineEquipmentCooling),
  ...SIDES.flatMap(defineLiquidCooling),
];
