import { selectRoundScenarios } from "@/store/selectRoundScenarios";
import { createQuizRecord } from "@/test/support/storedState";

/** One scenario per character of `ids`. */
function createScenarios(ids, fields) {
  return [...ids].map((id) => ({
    id,
    primaryCardId: "fuel",
    quizzable: true,
    ...fields,
  }));
}

function selectIds(scenarios, records = []) {
  return selectRoundScenarios(scenarios, records)
    .map(({ id }) => id)
    .join("");
}

it("acceptance check 9: of 10 scenarios with 3 missed, a round has the 7 unseen, then 1 missed", () => {
  const records = [
    createQuizRecord("a", "missed", 2),
    createQuizRecord("b", "missed", 1),
    createQuizRecord("c", "missed", 3),
  ];
  expect(selectIds(createScenarios("abcdefghij"), records)).toBe("defghijb");
});

it("takes missed scenarios, then the least recently seen, once all have been seen", () => {
  const records = [
    createQuizRecord("a", "got", 2),
    createQuizRecord("b", "missed", 4),
    createQuizRecord("c", "got", 1),
    createQuizRecord("d", "missed", 3),
  ];
  expect(selectIds(createScenarios("abcd"), records)).toBe("dbca");
});

it("uses every quizzable scenario and no other when there are fewer than 8", () => {
  const scenarios = [
    ...createScenarios("xy", { quizzable: false }),
    ...createScenarios("abc"),
  ];
  expect(selectIds(scenarios, [createQuizRecord("x", "missed")])).toBe("abc");
});

it("mixes the systems among unseen scenarios", () => {
  const scenarios = [
    ...createScenarios("abc"),
    ...createScenarios("xy", { primaryCardId: "apu" }),
  ];
  expect(selectIds(scenarios)).toBe("axbyc");
});

it("counts a record with timesSeen 0 as unseen", () => {
  const records = [
    createQuizRecord("a", "missed"),
    { scenarioId: "b", timesSeen: 0, lastResult: null, lastSeenAt: null },
  ];
  expect(selectIds(createScenarios("ab"), records)).toBe("ba");
});
