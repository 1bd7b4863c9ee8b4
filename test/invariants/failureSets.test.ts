import { aircraft } from "@/data/aircraft";
import { listPairs } from "@/simulation/listPairs";
import { isReachable } from "@/verification/failureSets";
import { verifyFailureSets } from "@/verification/verifyFailureSets";

const LEFT_SWITCH = "fire.engine-switch.left";
const RIGHT_SWITCH = "fire.engine-switch.right";
const LEFT_DISCHARGE = "fire.engine-discharge.left-1";

it("lists each unordered pair once", () => {
  expect(listPairs(["a", "b", "c"])).toEqual([
    ["a", "b"],
    ["a", "c"],
    ["b", "c"],
  ]);
});

it.each([
  [
    "a discharge with the other side's switch",
    [LEFT_DISCHARGE, RIGHT_SWITCH],
    false,
  ],
  ["a discharge with its switch", [LEFT_DISCHARGE, LEFT_SWITCH], true],
  [
    "a bottle that fails after its discharge",
    ["fire.engine-bottle.1", LEFT_DISCHARGE, LEFT_SWITCH],
    true,
  ],
  [
    "one bottle discharged into both engines",
    [
      LEFT_SWITCH,
      RIGHT_SWITCH,
      LEFT_DISCHARGE,
      "fire.engine-discharge.right-1",
    ],
    false,
  ],
])("decides whether taps can reach %s", (_title, failedIds, expected) => {
  expect(isReachable(aircraft, failedIds)).toBe(expected);
});

it("counts a violation for a reachable set and skips an unreachable set", () => {
  const failingInvariant = { name: "rule", findViolation: () => "violated" };
  expect(
    verifyFailureSets(
      aircraft,
      [[LEFT_SWITCH], [LEFT_DISCHARGE]],
      [failingInvariant]
    )
  ).toEqual({
    checkedCount: 1,
    skippedCount: 1,
    violationCount: 1,
    messages: [`[${LEFT_SWITCH}] rule: violated`],
  });
});
