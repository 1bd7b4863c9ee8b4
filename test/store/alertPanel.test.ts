import {
  EMPTY_PANEL,
  listLitLampIds,
  reduceAlertState,
  reduceLampCancellation,
} from "@/store/alertPanel";

const FIRE = { level: "warning", aural: "fire-bell", text: "FIRE ENG L" };
const SECOND_FIRE = { ...FIRE, text: "FIRE APU" };
const AUTOPILOT = { level: "warning", aural: "wailer", text: "AUTOPILOT DISC" };
const CABIN = { level: "warning", aural: "siren", text: "CABIN ALTITUDE" };
const CAUTION = { level: "caution", aural: "beeper", text: "ENG FAIL L" };
const SECOND_CAUTION = { ...CAUTION, text: "ENG FAIL R" };
const ADVISORY = { level: "advisory", aural: null, text: "SPOILERS" };
const MEMO = { level: "memo", aural: null, text: "APU RUNNING" };

/** Each event is the aircraft's new list of alerts, or the id of a tapped lamp. */
function reduceEvents(...events) {
  return events.reduce(
    (panel, event) =>
      Array.isArray(event)
        ? reduceAlertState(panel, event)
        : reduceLampCancellation(panel, event),
    EMPTY_PANEL
  );
}

it("orders lines by level, and newest first within a level", () => {
  const { lines } = reduceEvents(
    [CAUTION, FIRE],
    [MEMO, ADVISORY, CAUTION, SECOND_CAUTION, FIRE]
  );
  expect(lines).toEqual([FIRE, SECOND_CAUTION, CAUTION, ADVISORY, MEMO]);
});

describe.each([
  ["masterWarning", FIRE, SECOND_FIRE, CAUTION],
  ["masterCaution", CAUTION, SECOND_CAUTION, FIRE],
])("%s", (lampId, line, secondLine, otherLevelLine) => {
  it.each([
    ["lights for a new line", true, [[line]]],
    ["stays off for other levels", false, [[otherLevelLine, ADVISORY, MEMO]]],
    ["stays lit while one line remains", true, [[line, secondLine], [line]]],
    ["goes out with its last line", false, [[line], []]],
    [
      "stays canceled when a line of another level appears",
      false,
      [[line], lampId, [line, otherLevelLine]],
    ],
    [
      "stays canceled when one of its lines clears",
      false,
      [[line, secondLine], lampId, [line]],
    ],
    [
      "lights again for a second line",
      true,
      [[line], lampId, [line, secondLine]],
    ],
    [
      "lights again when the same line returns",
      true,
      [[line], lampId, [], [line]],
    ],
  ])("%s", (_, isLit, events) => {
    const { lines, canceledLampIds } = reduceEvents(...events);
    expect(listLitLampIds(lines, canceledLampIds).includes(lampId)).toBe(isLit);
  });
});

describe("the aural", () => {
  it.each([
    ["fire-bell", "over every other", [[CAUTION, CABIN, AUTOPILOT, FIRE]]],
    ["wailer", "over siren and beeper", [[CAUTION, CABIN, AUTOPILOT]]],
    ["siren", "over a later beeper", [[CABIN], [CABIN, CAUTION]]],
    ["siren", "once the bell’s line clears", [[FIRE, CABIN], [CABIN]]],
    [
      "siren",
      "after the bell was canceled",
      [[FIRE], "masterWarning", [FIRE, CABIN]],
    ],
    [
      "beeper",
      "after the bell was canceled",
      [[FIRE], "masterWarning", [FIRE, CAUTION]],
    ],
    [
      "fire-bell",
      "after MASTER CAUTION is canceled",
      [[FIRE, CAUTION], "masterCaution"],
    ],
  ])("is the %s %s", (auralId, _, events) => {
    expect(reduceEvents(...events).auralRequest).toEqual({ auralId });
  });

  it.each([
    ["for advisories and memos", [[ADVISORY, MEMO]]],
    [
      "when only a canceled warning remains",
      [[FIRE], "masterWarning", [FIRE, CABIN], [FIRE]],
    ],
  ])("is absent %s", (_, events) => {
    expect(reduceEvents(...events).auralRequest).toBeNull();
  });

  it.each([
    ["does not restart for a second fire", FIRE, SECOND_FIRE, false],
    ["does not repeat the beeper for an advisory", CAUTION, ADVISORY, false],
    ["repeats the beeper for a second caution", CAUTION, SECOND_CAUTION, true],
  ])("%s", (_, firstLine, secondLine, isNewRequest) => {
    const panel = reduceEvents([firstLine]);
    const { auralRequest } = reduceAlertState(panel, [firstLine, secondLine]);
    expect(auralRequest).toEqual({ auralId: firstLine.aural });
    expect(auralRequest !== panel.auralRequest).toBe(isNewRequest);
  });
});
