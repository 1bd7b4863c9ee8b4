import type { Channel } from "./channels";

/** What each main bus feeds directly, as a phrase for descriptions and effects. */
export const BUS_LOADS: Record<Channel["name"], string> = {
  L1: "ATRU L1, the left ATU and TRU, the left aft fuel pump and the slat electric motor",
  L2: "ATRU L2, the right aft fuel pump, stabilizer channel L2 and spoilers 5 and 10",
  R1: "ATRU R1, the right ATU and TRU, the right forward fuel pump and the flap electric motor",
  R2: "ATRU R2, the left forward fuel pump, stabilizer channel R2 and spoilers 4 and 11",
};

/** The hydraulic pump on each ATRU. Each also drives the cabin air compressor of its own name. */
export const ATRU_PUMPS: Record<Channel["name"], string> = {
  L1: "center pump C1",
  L2: "the right demand pump",
  R1: "center pump C2",
  R2: "the left demand pump",
};
