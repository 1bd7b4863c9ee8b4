import type { Side } from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";

export const APU_FIRE = "fire.apu-fire";
export const APU_LOOP_A = "fire.apu-loop.a";
export const APU_LOOP_B = "fire.apu-loop.b";
export const APU_DETECTION = "fire.apu-detection";
export const APU_FIRE_SWITCH = "fire.apu-switch";
export const APU_BOTTLE = "fire.apu-bottle";
export const HIGH_RATE_BOTTLES = "fire.cargo-bottle.high-rate";
export const LOW_RATE_BOTTLES = "fire.cargo-bottle.low-rate";
export const CARGO_BOTTLE_IDS = [HIGH_RATE_BOTTLES, LOW_RATE_BOTTLES];
export const WHEEL_WELL_FIRE = "fire.wheel-well-fire";
export const WHEEL_WELL_OVERHEAT = "fire.wheel-well-overheat";
export const WHEEL_WELL_DETECTION = "fire.wheel-well-detection";
export const LAVATORY_SMOKE = "fire.lavatory-smoke";

export const BOTTLE_NUMBERS = [1, 2] as const;
export type BottleNumber = (typeof BOTTLE_NUMBERS)[number];

export const CARGO_HOLDS = [
  {
    id: "forward",
    title: "Forward",
    abbreviation: "FWD",
    fire: "fire.cargo-fire.forward",
    detection: "fire.cargo-detection.forward",
  },
  {
    id: "aft",
    title: "Aft",
    abbreviation: "AFT",
    fire: "fire.cargo-fire.aft",
    detection: "fire.cargo-detection.aft",
  },
] as const;
export type CargoHold = (typeof CARGO_HOLDS)[number];

export const CARGO_FIRE_IDS = CARGO_HOLDS.map(({ fire }) => fire);
export const CARGO_DETECTION_IDS = CARGO_HOLDS.map(
  ({ detection }) => detection
);

export const CREW_RESTS = [
  { doorNumber: 1, smoke: "fire.crew-rest-smoke.door-1" },
  { doorNumber: 4, smoke: "fire.crew-rest-smoke.door-4" },
] as const;
export type CrewRest = (typeof CREW_RESTS)[number];

type SideIds = Record<
  | "fire"
  | "persistentFire"
  | "overheat"
  | "loopA"
  | "loopB"
  | "detection"
  | "fireSwitch",
  ComponentId
>;

export function getSideIds({ id }: Side): SideIds {
  return {
    fire: `fire.engine-fire.${id}`,
    persistentFire: `fire.persistent-fire.${id}`,
    overheat: `fire.engine-overheat.${id}`,
    loopA: `fire.engine-loop.${id}-a`,
    loopB: `fire.engine-loop.${id}-b`,
    detection: `fire.engine-detection.${id}`,
    fireSwitch: `fire.engine-switch.${id}`,
  };
}

export function getEngineBottleId(bottleNumber: BottleNumber): ComponentId {
  return `fire.engine-bottle.${bottleNumber}`;
}

export const ENGINE_BOTTLE_IDS = BOTTLE_NUMBERS.map(getEngineBottleId);

export function getOtherBottleNumber(bottleNumber: BottleNumber): BottleNumber {
  return bottleNumber === 1 ? 2 : 1;
}

export function getDischargeId(
  side: Side,
  bottleNumber: BottleNumber
): ComponentId {
  return `fire.engine-discharge.${side.id}-${bottleNumber}`;
}

export function listDischargeIds(side: Side): ComponentId[] {
  return BOTTLE_NUMBERS.map((bottleNumber) =>
    getDischargeId(side, bottleNumber)
  );
}

interface Loop {
  id: ComponentId;
  letter: "A" | "B";
  otherId: ComponentId;
  otherLetter: "A" | "B";
}

export function listLoops(loopA: ComponentId, loopB: ComponentId): Loop[] {
  return [
    { id: loopA, letter: "A", otherId: loopB, otherLetter: "B" },
    { id: loopB, letter: "B", otherId: loopA, otherLetter: "A" },
  ];
}
