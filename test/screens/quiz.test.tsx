import { screen } from "@testing-library/react-native";
import { aircraft } from "@/data/aircraft";
import { scenarios } from "@/data/scenarios/scenarios";
import { getComponent } from "@/simulation/lookup";
import { launchApp, launchCard } from "@/test/support/appLifecycle";
import { tapParts } from "@/test/support/drawingGestures";
import { createMemoryStorage } from "@/test/support/memoryStorage";
import {
  answerQuestions,
  completeRound,
  pressBanner,
  pressButton,
  SECOND_TAP_DELAY_MS,
} from "@/test/support/screenActions";
import {
  getQuestionScenario,
  getSection,
  listAppearances,
  listEicasTexts,
  listLabels,
  listLitLamps,
  listTileLabels,
  queryButton,
} from "@/test/support/screenQueries";
import { createStoredItems } from "@/test/support/storedItems";
import { createQuizRecord, readStoredState } from "@/test/support/storedState";

const FIRE_SCENARIO = "engine-fire-second-bottle";
const QUIZZABLE_IDS = scenarios
  .filter(({ quizzable }) => quizzable)
  .map(({ id }) => id);

/** Storage in which every scenario but `unseenIds` has been answered. */
function createQuizStorage(unseenIds, missedIds = []) {
  const records = QUIZZABLE_IDS.filter((id) => !unseenIds.includes(id)).map(
    (id) => createQuizRecord(id, missedIds.includes(id) ? "missed" : "got")
  );
  return createMemoryStorage(createStoredItems({ "quiz-record": records }));
}

describe("a question", () => {
  let storage;
  let soundCalls;

  function readFireRecord() {
    return readStoredState(storage, "quiz-record").find(
      ({ scenarioId }) => scenarioId === FIRE_SCENARIO
    );
  }

  beforeEach(async () => {
    storage = createQuizStorage([FIRE_SCENARIO]);
    ({ soundCalls } = await launchApp({ storage }));
    await pressButton("Test yourself");
  });

  it("names the failure over the normal drawing", () => {
    expect(getQuestionScenario().id).toBe(FIRE_SCENARIO);
    expect(screen.getByText("1 / 8")).toBeOnTheScreen();
    expect(listAppearances("fire.engine-bottle.1")).toEqual(["normal"]);
    expect(screen.queryByTestId("summary-banner")).not.toBeOnTheScreen();
    expect(queryButton("Got it")).not.toBeOnTheScreen();
  });

  it("reveals the failed picture, lines and lamps without a sound", async () => {
    await pressButton("Show what’s left");
    expect(listAppearances("fire.engine-bottle.1")).toEqual(["unavailable"]);
    expect(listEicasTexts()).toContain("FIRE ENG L");
    expect(listLitLamps()).toContain("MASTER WARNING");
    expect(soundCalls).toEqual([]);
  });

  it("opens the answer’s consequences without links to the user’s cards", async () => {
    await pressButton("Show what’s left");
    await pressBanner();
    expect(getSection("EICAS").getByText("FIRE ENG L")).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/^Open the .* card$/)).toHaveLength(0);
  });

  it("explains a tapped part from the quiz’s state, and offers no way to fail it", async () => {
    await pressButton("Show what’s left");
    await tapParts("fire.engine-bottle.1");
    expect(
      getSection("Why").getByLabelText(/discharge, Fired/)
    ).toBeOnTheScreen();
    expect(listLabels(screen.getAllByRole("button"))).not.toContain(
      getComponent(aircraft, "fire.engine-bottle.1").actionLabels?.set ??
        "Fail this part"
    );
  });

  it("lists the parts in the quiz’s state, without their actions", async () => {
    await pressButton("Show what’s left");
    await pressButton("Parts list");
    expect(
      screen.getByLabelText("Left engine fire switch, Pulled")
    ).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/Fail this part$/)).toHaveLength(0);
  });

  it("saves the answer when it is given, and counts a double tap once", async () => {
    await pressButton("Show what’s left", SECOND_TAP_DELAY_MS);
    await pressButton("Got it");
    await pressButton("Missed", SECOND_TAP_DELAY_MS);
    await pressButton("Show what’s left");
    expect(screen.getByText("2 / 8")).toBeOnTheScreen();
    expect(queryButton("Got it")).not.toBeOnTheScreen();
    expect(readFireRecord()).toMatchObject({
      timesSeen: 1,
      lastResult: "missed",
    });
  });

  it("discards the round but not its answers when the user leaves", async () => {
    await answerQuestions(["Got it"]);
    await pressButton("Leave the round");
    await pressButton("Test yourself");
    expect(screen.getByText("1 / 8")).toBeOnTheScreen();
    expect(getQuestionScenario().id).not.toBe(FIRE_SCENARIO);
    expect(readFireRecord().lastResult).toBe("got");
  });
});

describe("a round", () => {
  it("acceptance check 9: asks the 7 unseen scenarios, then 1 of the 3 missed", async () => {
    const missedIds = QUIZZABLE_IDS.slice(0, 3);
    const unseenIds = QUIZZABLE_IDS.slice(3, 10);
    await launchApp({ storage: createQuizStorage(unseenIds, missedIds) });
    await pressButton("Test yourself");
    const askedIds = (await completeRound()).map(({ id }) => id);
    expect(new Set(askedIds.slice(0, 7))).toEqual(new Set(unseenIds));
    expect(missedIds).toContain(askedIds[7]);
    expect(screen.getByLabelText("8 out of 8")).toBeOnTheScreen();
  });

  it("follows the saved history when a link opens the quiz before storage is read", async () => {
    await launchApp({
      url: "/quiz",
      storage: createQuizStorage([FIRE_SCENARIO]),
    });
    expect(getQuestionScenario().id).toBe(FIRE_SCENARIO);
  });

  it("acceptance check 10: leaves the user’s failures, lamps and ticks unchanged", async () => {
    const { storage } = await launchCard("electrical");
    await tapParts("electrical.ac-bus.l1");
    await pressButton("MASTER CAUTION, lit");
    await pressButton("Back");
    const tileLabels = listTileLabels();
    const failureSet = readStoredState(storage, "failure-set");
    await pressButton("Test yourself");
    await completeRound();
    await pressButton("Done");
    expect(listTileLabels()).toEqual(tileLabels);
    expect(readStoredState(storage, "failure-set")).toEqual(failureSet);
    await pressButton("Electrical, explored, 1 failure set");
    expect(listEicasTexts()[0]).toBe("ELEC AC BUS L1");
    expect(listLitLamps()).toEqual([]);
  });

  it("ends with the score and the missed scenarios", async () => {
    await launchApp({ url: "/quiz" });
    const askedScenarios = await completeRound(2);
    expect(screen.getByText("6 / 8")).toBeOnTheScreen();
    expect(listLabels(getSection("Missed").getAllByRole("button"))).toEqual(
      askedScenarios
        .slice(0, 2)
        .map(({ question }) => expect.stringContaining(`${question}, `))
    );
  });

  it("is followed by a round of new scenarios", async () => {
    await launchApp({ url: "/quiz" });
    const askedScenarios = await completeRound(2);
    await pressButton("Another round");
    expect(screen.getByText("1 / 8")).toBeOnTheScreen();
    expect(askedScenarios.map(({ id }) => id)).not.toContain(
      getQuestionScenario().id
    );
  });
});
