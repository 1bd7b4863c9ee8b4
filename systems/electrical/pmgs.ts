import { getCabinetId } from "@/systems/flight-controls/ids";
import {
  CENTER,
  LEFT,
  type Position,
  RIGHT,
  type Side,
} from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";

/** A permanent magnet generator and the flight control cabinet that it powers. */
export interface Pmg {
  cabinet: ComponentId;
  cabinetName: string;
  engineSide: Side;
  id: ComponentId;
  position: Position;
}

export const PMGS: readonly Pmg[] = [
  {
    id: "electrical.pmg.left",
    position: LEFT,
    engineSide: LEFT,
    cabinet: getCabinetId("left"),
    cabinetName: "L",
  },
  {
    id: "electrical.pmg.center",
    position: CENTER,
    engineSide: LEFT,
    cabinet: getCabinetId("c1"),
    cabinetName: "C1",
  },
  {
    id: "electrical.pmg.right",
    position: RIGHT,
    engineSide: RIGHT,
    cabinet: getCabinetId("right"),
    cabinetName: "R",
  },
];
