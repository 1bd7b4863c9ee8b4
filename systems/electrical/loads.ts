import type { Channel } from "./channels";

/** What each main bus feeds directly, as a phrase for descriptions and effects. */
export const BUS_LOADS: Record<Channel["name"], string> = {
  L1: "ATRU L1, the left ATU and TRU, the left aft fuel pump and the slat electric motor",
  L2: "ATRU L2, the right aft fuel pump, stabilizer channel L2 and spoilers 5 and 10",
  R1: "ATRU R1, the right ATU and TRU, the right forward fuel pump and the flap electric motor",
  R2: "ATRU R2, the left forward fuel pump, stabilizer channel R2 and spoilers 4 and 11",
};

/** The large motors on each ATRU. */
export const MOTOR_LOADS: Record<Channel["name"], string> = {
  L1: "center hydraulic pump C1 and cabin air compressor L1",
  L2: "the right demand pump and cabin air compressor L2",
  R1: "center hydraulic pump C2 and cabin air compressor R1",
  R2: "the left demand pump and cabin air compressor R2",
};
