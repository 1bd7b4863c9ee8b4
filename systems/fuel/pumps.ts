import {
  CHANNELS,
  type Channel,
  L1,
  L2,
  R1,
  R2,
} from "@/systems/electrical/channels";
import type { Side } from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";
import { getSideIds } from "./ids";

type PumpPosition = "forward" | "aft";

export interface MainPump {
  channel: Channel;
  id: ComponentId;
  /** The other pump in the same tank. */
  partner: { id: ComponentId; position: PumpPosition };
  position: PumpPosition;
  side: Side;
}

const MAIN_PUMP_CHANNELS = {
  left: { forward: R2, aft: L1 },
  right: { forward: R1, aft: L2 },
};

export function listMainPumps(side: Side): MainPump[] {
  const { forwardPump, aftPump } = getSideIds(side);
  const channels = MAIN_PUMP_CHANNELS[side.id];
  const forward = { id: forwardPump, position: "forward" } as const;
  const aft = { id: aftPump, position: "aft" } as const;
  return [
    { ...forward, side, channel: channels.forward, partner: aft },
    { ...aft, side, channel: channels.aft, partner: forward },
  ];
}

/** The ATRU of any of these channels can supply the center pump of `side`. */
export function listCenterPumpChannels(side: Side): Channel[] {
  return CHANNELS.filter((channel) => channel.side === side);
}
