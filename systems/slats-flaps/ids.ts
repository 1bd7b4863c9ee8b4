import { L1, R1 } from "@/systems/electrical/channels";
import { getAceId } from "@/systems/flight-controls/ids";
import type { Side } from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";

export const LEVER = "high-lift.lever";
export const LEVER_EXTENDED = "high-lift.lever-extended";
export const ELECTRONICS = "high-lift.electronics";
export const LEVER_CONTROL = "high-lift.lever-control";
export const ALTERNATE_SWITCH = "high-lift.alternate-switch";
export const ALTERNATE_CONTROL = "high-lift.alternate-control";
export const POSITION_SENSORS = "high-lift.position-sensors";
export const AUTOGAP = "high-lift.autogap";
export const PREGAP = "high-lift.pregap";
export const FLAP_LOAD_RELIEF = "high-lift.flap-load-relief";
export const ASYMMETRY_PROTECTION = "high-lift.asymmetry-protection";
export const CRUISE_FLAPS = "high-lift.cruise-flaps";

/** Either one commands both hydraulic motors. */
export const HYDRAULIC_MOTOR_ACE_IDS = [getAceId("c1"), getAceId("right")];

/** The slat or flap drive with its two motors. */
export interface Drive {
  electricMotor: ComponentId;
  electricMotorAce: ComponentId;
  electricMotorBus: ComponentId;
  electricMotorBusName: string;
  hydraulicMotor: ComponentId;
  id: ComponentId;
  surface: "slat" | "flap";
  title: "Slat" | "Flap";
}

export const SLAT_DRIVE: Drive = {
  id: "high-lift.slat-drive",
  surface: "slat",
  title: "Slat",
  hydraulicMotor: "high-lift.slat-hydraulic-motor",
  electricMotor: "high-lift.slat-electric-motor",
  electricMotorAce: getAceId("left"),
  electricMotorBus: L1.bus,
  electricMotorBusName: "L1",
};

export const FLAP_DRIVE: Drive = {
  id: "high-lift.flap-drive",
  surface: "flap",
  title: "Flap",
  hydraulicMotor: "high-lift.flap-hydraulic-motor",
  electricMotor: "high-lift.flap-electric-motor",
  electricMotorAce: getAceId("c2"),
  electricMotorBus: R1.bus,
  electricMotorBusName: "R1",
};

export const DRIVES: readonly Drive[] = [SLAT_DRIVE, FLAP_DRIVE];
export const DRIVE_IDS = DRIVES.map(({ id }) => id);
export const ELECTRIC_MOTOR_ACE_IDS = DRIVES.map(
  ({ electricMotorAce }) => electricMotorAce
);

export function getOtherDrive(drive: Drive): Drive {
  return drive === SLAT_DRIVE ? FLAP_DRIVE : SLAT_DRIVE;
}

type SideIds = Record<
  | "inboardSlat"
  | "outboardSlats"
  | "kruegerFlap"
  | "inboardFlap"
  | "outboardFlap",
  ComponentId
>;

export function getSideIds({ id }: Side): SideIds {
  return {
    inboardSlat: `high-lift.inboard-slat.${id}`,
    outboardSlats: `high-lift.outboard-slats.${id}`,
    kruegerFlap: `high-lift.krueger-flap.${id}`,
    inboardFlap: `high-lift.inboard-flap.${id}`,
    outboardFlap: `high-lift.outboard-flap.${id}`,
  };
}
