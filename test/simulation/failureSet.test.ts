import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import {
  findUnmetPrecondition,
  isSameFailureSet,
  toggleFailure,
} from "@/simulation/failureSet";
import { createAircraft } from "@/test/support/syntheticAircraft";

const PRECONDITION = {
  condition: { failedIds: ["switch"], operatingIds: ["bottle"] },
  requirement: "Pull the switch first.",
};
const aircraft = createAircraft({
  bottle: { inhibitCondition: { failedIds: ["discharge"] } },
  switch: { role: "action" },
  discharge: {
    role: "action",
    parentActionId: "switch",
    precondition: PRECONDITION,
  },
});

it.each([
  ["sets a cleared part", ["switch"], "bottle", ["switch", "bottle"]],
  ["clears a set part", ["switch", "bottle"], "bottle", ["switch"]],
  [
    "clears an action together with its parentActionId",
    ["switch", "discharge", "bottle"],
    "switch",
    ["bottle"],
  ],
  [
    "keeps the parent of a cleared action",
    ["switch", "discharge"],
    "discharge",
    ["switch"],
  ],
])("toggleFailure %s", (_title, failedIds, id, expected) => {
  expect(toggleFailure(aircraft, failedIds, id)).toEqual(expected);
});

it.each([
  ["blocks a discharge before the switch is pulled", [], PRECONDITION],
  [
    "blocks the discharge of a failed bottle",
    ["switch", "bottle"],
    PRECONDITION,
  ],
  ["allows the action while it holds", ["switch"], undefined],
  [
    "is not checked when the action is cleared",
    ["switch", "discharge"],
    undefined,
  ],
])("a precondition %s", (_title, failedIds, expected) => {
  expect(
    findUnmetPrecondition(
      aircraft,
      evaluateAircraft(aircraft, failedIds),
      "discharge"
    )
  ).toBe(expected);
});

it.each([
  [["a", "b"], ["b", "a"], true],
  [["a"], ["a", "b"], false],
  [["a", "b"], ["a", "c"], false],
])("isSameFailureSet(%j, %j) is %s", (firstIds, secondIds, expected) => {
  expect(isSameFailureSet(firstIds, secondIds)).toBe(expected);
});
