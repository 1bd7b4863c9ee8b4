import { LEFT, RIGHT, type Side } from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";
import { LEFT_APU_GENERATOR, RIGHT_APU_GENERATOR } from "./ids";

/** One engine generator with its main bus and ATRU. */
export interface Channel {
  atru: ComponentId;
  bus: ComponentId;
  driveFault: ComponentId;
  engine: ComponentId;
  generator: ComponentId;
  name: `${Side["letter"]}${1 | 2}`;
  side: Side;
}

function createChannel(side: Side, channelNumber: 1 | 2): Channel {
  const suffix = `${side.prefix}${channelNumber}`;
  return {
    side,
    name: `${side.letter}${channelNumber}`,
    engine: `engine.${side.id}`,
    generator: `electrical.generator.${suffix}`,
    driveFault: `electrical.drive-fault.${suffix}`,
    bus: `electrical.ac-bus.${suffix}`,
    atru: `electrical.atru.${suffix}`,
  };
}

export const L1 = createChannel(LEFT, 1);
export const L2 = createChannel(LEFT, 2);
export const R1 = createChannel(RIGHT, 1);
export const R2 = createChannel(RIGHT, 2);
export const CHANNELS: readonly Channel[] = [L1, L2, R1, R2];
export const MAIN_BUS_IDS = CHANNELS.map(({ bus }) => bus);

/** The in-flight source priority of each main bus. */
export const BUS_SOURCE_IDS: Record<Channel["name"], readonly ComponentId[]> = {
  L1: [
    L1.generator,
    RIGHT_APU_GENERATOR,
    L2.generator,
    R2.generator,
    LEFT_APU_GENERATOR,
    R1.generator,
  ],
  L2: [
    L2.generator,
    LEFT_APU_GENERATOR,
    L1.generator,
    R1.generator,
    R2.generator,
    RIGHT_APU_GENERATOR,
  ],
  R1: [
    R1.generator,
    LEFT_APU_GENERATOR,
    R2.generator,
    L2.generator,
    RIGHT_APU_GENERATOR,
    L1.generator,
  ],
  R2: [
    R2.generator,
    RIGHT_APU_GENERATOR,
    R1.generator,
    L1.generator,
    L2.generator,
    LEFT_APU_GENERATOR,
  ],
};

/** The other channel on the same engine. */
export const PARTNER_CHANNELS: Record<Channel["name"], Channel> = {
  L1: L2,
  L2: L1,
  R1: R2,
  R2: R1,
};
