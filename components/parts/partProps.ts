import type { IconProps } from "@/components/ui/Icon";
import { getStatusIcon } from "@/components/ui/statusIcons";
import { aircraft } from "@/data/aircraft";
import { getComponentAppearance } from "@/simulation/statusLabels";
import type { Component } from "@/types/component";
import type { ComponentId } from "@/types/condition";
import type { AircraftState } from "@/types/simulation";

export interface PartProps {
  component: Component;
  state: AircraftState;
}

/** For a view of one part that links to other parts. */
export interface LinkedPartProps extends PartProps {
  onOpenPart: (id: ComponentId) => void;
}

export function getPartIcon(state: AircraftState, id: ComponentId): IconProps {
  return getStatusIcon(getComponentAppearance(aircraft, state, id));
}
