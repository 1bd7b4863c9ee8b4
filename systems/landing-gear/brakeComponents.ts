import { HOT_BATTERY_BUS } from "@/systems/electrical/ids";
import { BOTH_CCRS_LOST } from "@/systems/navigation/conditions";
import { INERTIAL_DATA } from "@/systems/navigation/ids";
import { citeManual, TRAINING_MATERIAL } from "@/systems/shared/citations";
import type { ComponentDefinition } from "@/systems/shared/defineSystem";
import { SIDES, type Side } from "@/systems/shared/sides";
import { formatList } from "@/systems/shared/text";
import {
  ANTISKID,
  AUTOBRAKE,
  BRAKE_CHANNELS,
  BRAKE_CONTROLLER_IDS,
  BRAKE_OVERHEAT,
  type BrakeChannel,
  getBrakeId,
  getSideIds,
  listSideChannels,
  PARKING_BRAKE,
  TIRE_PRESSURE_LOSS,
} from "./ids";

const MANUAL = citeManual("14.20.3");

function defineControlUnit(side: Side): ComponentDefinition {
  return {
    id: getSideIds(side).brakeControlUnit,
    name: `${side.title} brake control unit`,
    description: `A brake system control unit (BSCU). It turns pedal, autobrake and antiskid demands into commands for all four brakes of the ${side.id} main gear.`,
    kind: "computer",
    sources: listSideChannels(side).map(({ powerSupply }) => powerSupply),
    sourceLogic: "any",
    statusLabels: { degraded: "On one power supply" },
    sourceCitation: TRAINING_MATERIAL,
  };
}

function defineBrakeChannel({
  side,
  position,
  tru,
  powerSupply,
  controller,
  wheelNumbers,
}: BrakeChannel): ComponentDefinition[] {
  const brakeNames = `brakes ${formatList(wheelNumbers)}`;
  return [
    {
      id: powerSupply,
      name: `${side.title} ${position} brake supply`,
      description: `An electric brake power supply unit (EBPSU) that steps 28 Vdc up for ${brakeNames}. If its transformer rectifier is lost, it draws on the hot battery bus.`,
      sources: [tru, HOT_BATTERY_BUS],
      sourceLogic: "priority",
      statusLabels: { degraded: "On hot battery bus" },
      sourceCitation: MANUAL,
    },
    {
      id: controller,
      name: `${side.title} ${position} brake controller`,
      description: `An electric brake actuator controller (EBAC). It works ${brakeNames}, one behind the other, and no other controller can take them over.`,
      kind: "computer",
      sources: [powerSupply, getSideIds(side).brakeControlUnit],
      statusLabelRules: [
        {
          condition: {
            all: [controller],
            notFailedIds: [controller],
            operatingIds: [powerSupply],
          },
          label: "No commands",
        },
      ],
      sourceCitation: MANUAL,
    },
    ...wheelNumbers.map((wheelNumber, rowIndex) => ({
      id: getBrakeId(wheelNumber),
      name: `Brake ${wheelNumber}`,
      description: `The carbon brake of the ${rowIndex === 0 ? "front" : "rear"} ${position} wheel on the ${side.id} main gear. Four electric actuators clamp it, so it needs no hydraulic pressure.`,
      sources: [controller],
      statusLabels: { unavailable: "No braking" },
      sourceCitation: MANUAL,
    })),
  ];
}

export const brakeComponents: ComponentDefinition[] = [
  ...SIDES.map(defineControlUnit),
  ...BRAKE_CHANNELS.flatMap(defineBrakeChannel),
  {
    id: ANTISKID,
    name: "Antiskid",
    description:
      "Eases the brake of any wheel that starts to skid. It also guards against locked wheels, hydroplaning and touching down with the brakes on.",
    kind: "computer",
    sources: BRAKE_CONTROLLER_IDS,
    sourceLogic: "any",
    statusLabels: {
      degraded: "On remaining brakes",
      unavailable: "Not available",
    },
    sourceCitation: MANUAL,
  },
  {
    id: AUTOBRAKE,
    name: "Autobrake",
    description:
      "Brakes at a chosen rate after touchdown, or fully in a rejected takeoff. It needs antiskid, inertial data and one of the two common computing cabinets.",
    kind: "computer",
    sources: [ANTISKID, INERTIAL_DATA],
    inhibitCondition: BOTH_CCRS_LOST,
    statusLabels: { normal: "Armed", unavailable: "Disarmed" },
    sourceCitation: citeManual("14.20.4"),
  },
  {
    id: PARKING_BRAKE,
    name: "Parking brake",
    description:
      "Locks the brake actuators in the clamped position. Once set, it holds without power.",
    failable: false,
    sources: BRAKE_CONTROLLER_IDS,
    sourceLogic: "any",
    statusLabels: {
      normal: "Ready",
      degraded: "On remaining brakes",
      unavailable: "Cannot be set",
    },
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    id: BRAKE_OVERHEAT,
    name: "Hot brake",
    description:
      "A brake reaches 5.0 on the temperature scale of 0.0 to 9.9. The alert stays until every brake has cooled below 3.0.",
    role: "event",
    statusLabels: { standby: "No overheat", failed: "Overheated" },
    actionLabels: { set: "Overheat a brake", clear: "Cool the brake" },
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    id: TIRE_PRESSURE_LOSS,
    name: "Tire pressure loss",
    description:
      "Two or more tires are outside their normal pressure range. On the ground, one tire is enough to raise the alert.",
    role: "event",
    statusLabels: { standby: "Pressure normal", failed: "Pressure low" },
    actionLabels: { set: "Deflate two tires", clear: "Inflate the tires" },
    sourceCitation: TRAINING_MATERIAL,
  },
];
