import { aircraft } from "@/data/aircraft";
import { getStatus, isLost } from "@/simulation/componentStates";
import { getComponent } from "@/simulation/lookup";
import { getStatusLabel } from "@/simulation/statusLabels";
import type { CauseStep } from "@/simulation/traceCause";
import { formatList } from "@/systems/shared/text";
import type { ComponentId } from "@/types/condition";
import type { AircraftState } from "@/types/simulation";

const CAPITALIZED_WORD = /^[A-Z](?=[a-z])/;
const ENDS_WITH_DESIGNATOR = / ([A-Z]?\d+|[A-Z])$/;
const ENDS_WITH_MASS_NOUN =
  /(airspeed|altitude|anti-ice|antiskid|control|data|detection|extension|heat|management|mode|power|steering|ventilation)$/;
const ENDS_WITH_PLURAL = /es$/;

function lowercaseFirstWord(text: string): string {
  return text.replace(CAPITALIZED_WORD, (letter) => letter.toLowerCase());
}

/** "the left engine", "the APU", "bus R2", "main AC power". */
function formatName(id: ComponentId): string {
  const name = lowercaseFirstWord(getComponent(aircraft, id).name);
  return ENDS_WITH_DESIGNATOR.test(name) || ENDS_WITH_MASS_NOUN.test(name)
    ? name
    : `the ${name}`;
}

/** "the left engine fire switch is pulled". */
function describePosition(state: AircraftState, id: ComponentId): string {
  const name = formatName(id);
  const verb = ENDS_WITH_PLURAL.test(name) ? "are" : "is";
  return `${name} ${verb} ${lowercaseFirstWord(getStatusLabel(aircraft, state, id))}`;
}

/** A crew switch or a valve that closed on command acts by its position: it is not a loss. */
function classifyCause(
  state: AircraftState,
  id: ComponentId
): "position" | "loss" | "presence" {
  const { role } = getComponent(aircraft, id);
  if (role === "action" || getStatusLabel(aircraft, state, id) === "Closed") {
    return "position";
  }
  return role === "part" && isLost(getStatus(state, id)) ? "loss" : "presence";
}

function describeReason({
  componentId,
  causeIds,
  relation,
  state,
  causeState,
}: CauseStep): string {
  const isUnsupplied =
    relation === "lostSupply" && isLost(getStatus(state, componentId));
  const connectiveByCategory = {
    position: "because",
    presence: "because of",
    loss: isUnsupplied ? "without" : "after the loss of",
  };
  const orderedIds = aircraft.content.components
    .map(({ id }) => id)
    .filter((id) => causeIds.includes(id));
  return Object.entries(connectiveByCategory)
    .flatMap(([category, connective]) => {
      const phrases = orderedIds
        .filter((id) => classifyCause(causeState, id) === category)
        .map((id) =>
          category === "position"
            ? describePosition(causeState, id)
            : formatName(id)
        );
      return phrases.length > 0 ? `${connective} ${formatList(phrases)}` : [];
    })
    .join(", ");
}

/** The status of the step's component and its reason, such as "Not pumping without the left engine". */
export function describeCause(
  step: CauseStep,
  finalState: AircraftState
): string {
  const { componentId, causeIds, relation, state } = step;
  const isMomentary =
    getStatus(state, componentId) !== getStatus(finalState, componentId);
  const label = getStatusLabel(aircraft, state, componentId);
  const status = isMomentary ? `At first ${lowercaseFirstWord(label)}` : label;
  switch (relation) {
    case "set":
      return status;
    case "gainedSupply":
      return `${status}, powered by ${formatList(causeIds.map(formatName))}`;
    default:
      return `${status} ${describeReason(step)}`;
  }
}
