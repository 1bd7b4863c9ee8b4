import { aircraft } from "@/data/aircraft";
import { getStatus, isLost } from "@/simulation/componentStates";
import { getComponent } from "@/simulation/lookup";
import { getStatusLabel } from "@/simulation/statusLabels";
import type { CauseStep } from "@/simulation/traceCause";
import type { ComponentId } from "@/types/condition";
import type { AircraftState } from "@/types/simulation";
import { formatList } from "./text";

const CAPITALIZED_WORD = /^[A-Z](?=[a-z])/;
const ENDS_WITH_DESIGNATOR = / ([A-Z]?\d+|[A-Z])$/;

/** "the left engine", "the APU", "bus R2". */
function getNameInSentence(id: ComponentId): string {
  const name = getComponent(aircraft, id).name.replace(
    CAPITALIZED_WORD,
    (letter) => letter.toLowerCase()
  );
  return ENDS_WITH_DESIGNATOR.test(name) ? name : `the ${name}`;
}

/** The status of the step's component and its reason, such as "No pressure without the left engine pump". */
export function describeCause(
  step: CauseStep,
  finalState: AircraftState
): string {
  const { componentId, causeIds, relation, state, causeState } = step;
  const isMomentary =
    getStatus(state, componentId) !== getStatus(finalState, componentId);
  const status = `${getStatusLabel(aircraft, state, componentId)}${isMomentary ? " at first," : ""}`;
  const causes = formatList(causeIds.map(getNameInSentence));
  switch (relation) {
    case "lostSupply":
      return `${status} without ${causes}`;
    case "gainedSupply":
      return `${status}, supplied by ${causes}`;
    case "condition": {
      const areLostParts = causeIds.every(
        (id) =>
          getComponent(aircraft, id).role === "part" &&
          isLost(getStatus(causeState, id))
      );
      return `${status} ${areLostParts ? "after the loss of" : "because of"} ${causes}`;
    }
    default:
      return status;
  }
}
