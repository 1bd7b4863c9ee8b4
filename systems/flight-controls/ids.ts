import { POSITIONS, type Position, type Side } from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";

/** The id suffix of an electronics cabinet and of the ACE inside it. */
export type CabinetKey = "left" | "c1" | "c2" | "right";

/** A surface type with one surface on each side. */
export type PairedSurfaceType = "aileron" | "flaperon" | "elevator";

export const CABINET_KEYS: readonly CabinetKey[] = [
  "left",
  "c1",
  "c2",
  "right",
];

export const CABINET_LABELS: Readonly<Record<CabinetKey, string>> = {
  left: "L",
  c1: "C1",
  c2: "C2",
  right: "R",
};

export function getCabinetId(cabinetKey: CabinetKey): ComponentId {
  return `flight-control.cabinet.${cabinetKey}`;
}

export function getAceId(cabinetKey: CabinetKey): ComponentId {
  return `flight-control.ace.${cabinetKey}`;
}

export function getPfcId({ id }: Position): ComponentId {
  return `flight-control.pfc.${id}`;
}

export function getBatteryId({ id }: Side): ComponentId {
  return `flight-control.battery.${id}`;
}

export function getSurfaceId(
  type: PairedSurfaceType,
  { id }: Side
): ComponentId {
  return `flight-control.${type}.${id}`;
}

export function getSpoilerId(panelNumber: number): ComponentId {
  return `flight-control.spoiler.${panelNumber}`;
}

export const ACE_IDS = CABINET_KEYS.map(getAceId);
export const PFC_IDS = POSITIONS.map(getPfcId);
export const NORMAL_MODE = "flight-control.mode.normal";
export const SECONDARY_MODE = "flight-control.mode.secondary";
export const DIRECT_MODE = "flight-control.mode.direct";
export const BACKUP_WIRING = "flight-control.direct-wiring";
export const PFC_DISCONNECT = "flight-control.pfc-disconnect";
export const LEFT_AILERON = "flight-control.aileron.left";
export const RIGHT_AILERON = "flight-control.aileron.right";
export const LEFT_FLAPERON = "flight-control.flaperon.left";
export const RIGHT_FLAPERON = "flight-control.flaperon.right";
export const LEFT_ELEVATOR = "flight-control.elevator.left";
export const RIGHT_ELEVATOR = "flight-control.elevator.right";
export const ELEVATOR_IDS = [LEFT_ELEVATOR, RIGHT_ELEVATOR];
export const RUDDER = "flight-control.rudder";
export const STABILIZER = "flight-control.stabilizer";
export const STABILIZER_L2 = "flight-control.stabilizer-channel.l2";
export const STABILIZER_R2 = "flight-control.stabilizer-channel.r2";
export const STABILIZER_CHANNEL_IDS = [STABILIZER_L2, STABILIZER_R2];
export const STABILIZER_CUTOUT = "flight-control.stabilizer-cutout";
