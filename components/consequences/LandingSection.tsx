import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { getOutcomeIcon } from "@/components/ui/statusIcons";
import { aircraft } from "@/data/aircraft";
import { landingCapabilities } from "@/data/capabilities/landingCapabilities";
import { assessCapability } from "@/simulation/consequences";
import type { AircraftState } from "@/types/simulation";

export function LandingSection({ state }: { state: AircraftState }): ReactNode {
  return (
    <ListSection title="For landing">
      {landingCapabilities.map((capability) => {
        const { text, outcome } = assessCapability(aircraft, state, capability);
        return (
          <ListRow
            icon={getOutcomeIcon(outcome)}
            key={capability.name}
            text={text}
            title={capability.name}
          />
        );
      })}
    </ListSection>
  );
}
