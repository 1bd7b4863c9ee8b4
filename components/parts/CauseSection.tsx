import type { ReactNode } from "react";
import { ExpandableRows } from "@/components/ui/ExpandableRows";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { aircraft } from "@/data/aircraft";
import { getComponent } from "@/simulation/lookup";
import { traceCause } from "@/simulation/traceCause";
import { describeCause } from "@/utils/describeCause";
import { getPartIcon, type LinkedPartProps } from "./partProps";

/** A longer chain first shows only the failures and the direct causes. */
const LONGEST_UNFOLDED_CHAIN = 8;

/** The chain from the user's failures down to this part. A part that is failed itself needs none. */
export function CauseSection({
  component,
  state,
  onOpenPart,
}: LinkedPartProps): ReactNode {
  const steps = traceCause(aircraft, state, component.id);
  const derivedSteps = steps.filter(({ relation }) => relation !== "set");
  if (derivedSteps.length === 0) {
    return null;
  }
  const rootSteps = steps.filter(({ relation }) => relation === "set");
  const directIds = steps
    .filter(({ componentId }) => componentId === component.id)
    .flatMap(({ causeIds }) => [...causeIds, component.id]);
  const directSteps = derivedSteps.filter(({ componentId }) =>
    directIds.includes(componentId)
  );
  const isLong = steps.length > LONGEST_UNFOLDED_CHAIN;
  const trailingSteps = isLong ? directSteps : derivedSteps;
  const foldedSteps = derivedSteps.filter(
    (step) => !trailingSteps.includes(step)
  );
  const rows = [...rootSteps, ...foldedSteps, ...trailingSteps].map((step) => (
    <ListRow
      detail={describeCause(step, state)}
      icon={getPartIcon(step.state, step.componentId)}
      key={step.componentId}
      onPress={
        step.componentId === component.id
          ? undefined
          : () => onOpenPart(step.componentId)
      }
      title={getComponent(aircraft, step.componentId).name}
    />
  ));
  return (
    <ListSection title="Why">
      <ExpandableRows
        leadingCount={rootSteps.length}
        rows={rows}
        trailingCount={trailingSteps.length}
      />
    </ListSection>
  );
}
