import { fireEvent, screen } from "@testing-library/react-native";
import { CardToolbar } from "@/components/card/CardToolbar";
import { VERSION_1_ITEMS } from "@/test/fixtures/storageVersion1";
import {
  advanceTime,
  launchApp,
  launchCard,
  relaunchApp,
  setAppState,
} from "@/test/support/appLifecycle";
import {
  getPartPoint,
  tapParts,
  tapPoint,
} from "@/test/support/drawingGestures";
import { createMemoryStorage } from "@/test/support/memoryStorage";
import { pressButton } from "@/test/support/screenActions";
import {
  getButton,
  getHeading,
  listEicasTexts,
  listLitLamps,
  listTileLabels,
  queryButton,
} from "@/test/support/screenQueries";
import { createFailureItems } from "@/test/support/storedItems";
import { blockReads, readStoredState } from "@/test/support/storedState";

jest.mock("@/components/card/CardToolbar", () => ({
  CardToolbar: jest.fn(
    jest.requireActual("@/components/card/CardToolbar").CardToolbar
  ),
}));

/** The labels of the tiles that have a tick or a badge. */
function listMarkedTiles() {
  return listTileLabels().filter((label) => label.includes(","));
}

describe("launch", () => {
  it("acceptance check 1: a fresh install shows 13 tiles with no tick or badge", async () => {
    await launchApp();
    expect(listTileLabels()).toHaveLength(13);
    expect(listMarkedTiles()).toEqual([]);
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  it("shows the disclaimer in the Gallery", async () => {
    await launchApp();
    expect(screen.getByText(/not for operational use/)).toBeOnTheScreen();
  });

  it("acceptance check 8: two failures and their badges remain after a relaunch", async () => {
    const { storage } = await launchCard("electrical");
    await tapParts("electrical.generator.l1", "engine.right");
    await relaunchApp(storage);
    expect(listMarkedTiles()).toEqual([
      "Electrical, explored, 1 failure set",
      "Engines, 1 failure set",
    ]);
    await pressButton(/^Electrical/);
    expect(listEicasTexts()).toEqual(
      expect.arrayContaining(["ENG FAIL R", "ELEC GEN OFF L1"])
    );
  });

  it("shows the lines, canceled lamp and sound setting of version 1 data", async () => {
    await launchCard("apu", { storage: createMemoryStorage(VERSION_1_ITEMS) });
    expect(listEicasTexts()).toEqual(["FIRE ENG L", "ELEC GEN OFF L1"]);
    expect(listLitLamps()).toEqual([]);
    expect(getButton(/^Sound is off/)).toBeOnTheScreen();
  });
});

describe("storage", () => {
  it("shows the normal aircraft until a slow read returns", async () => {
    const storage = createMemoryStorage(createFailureItems(["engine.left"]));
    const unblockReads = blockReads(storage);
    await launchApp({ storage });
    expect(listMarkedTiles()).toEqual([]);
    expect(screen.getByText(/^Loading/)).toBeOnTheScreen();
    unblockReads();
    await advanceTime(0);
    expect(listMarkedTiles()).toEqual(["Engines, 1 failure set"]);
    expect(screen.queryByText(/^Loading/)).not.toBeOnTheScreen();
  });

  it("names each unreadable record in a notice, and keeps the rest", async () => {
    const storage = createMemoryStorage({
      ...VERSION_1_ITEMS,
      "crosstie.failure-set": '{"version":1,"sta',
      "crosstie.settings": '{"version":2}',
    });
    storage.unreadableKeys.add("crosstie.quiz-record");
    await launchApp({ storage });
    const notice = screen.getByRole("alert");
    expect(notice).toHaveTextContent(/reset your failures/);
    expect(notice).toHaveTextContent(/quiz history did not load/);
    expect(notice).toHaveTextContent(/newer Crosstie saved your settings/);
    expect(listMarkedTiles()).toEqual(["Electrical, explored"]);
  });

  it("removes the notice when it is dismissed", async () => {
    await launchApp({
      storage: createMemoryStorage({ "crosstie.settings": "{" }),
    });
    await pressButton("Dismiss the notice");
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  it.each([
    "inactive",
    "background",
  ])("completes a pending write when the app state becomes %s", async (appState) => {
    const { storage } = await launchCard("hydraulics");
    await tapPoint(getPartPoint("engine.left"), 0);
    expect(readStoredState(storage, "failure-set").failedIds).toEqual([]);
    setAppState(appState);
    expect(readStoredState(storage, "failure-set").failedIds).toEqual([
      "engine.left",
    ]);
  });

  it("keeps the failures in memory, without a notice, when writes fail", async () => {
    const { storage } = await launchCard("hydraulics");
    storage.rejectsWrites = true;
    await tapParts("hydraulic.rat-pump");
    await pressButton("Back");
    expect(listMarkedTiles()).toEqual(["Hydraulics, explored, 1 failure set"]);
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });
});

describe("Settings", () => {
  it("silences aurals but not lamps when Sound is switched off", async () => {
    const { soundCalls } = await launchApp({ url: "/settings" });
    fireEvent(screen.getByLabelText("Sound"), "valueChange", false);
    await pressButton("Back");
    await pressButton("APU");
    await tapParts("fire.apu-fire");
    expect(listLitLamps()).toEqual(["MASTER WARNING"]);
    expect(soundCalls).toEqual([]);
  });

  it("opens from a card’s mute button while Sound is off", async () => {
    await launchCard("apu", { storage: createMemoryStorage(VERSION_1_ITEMS) });
    await pressButton("Sound is off. Open Settings");
    expect(screen).toHavePathname("/settings");
  });

  it("resets ticks and quiz history only after confirmation, and keeps the failures", async () => {
    const storage = createMemoryStorage(VERSION_1_ITEMS);
    await launchApp({ url: "/settings", storage });
    await pressButton(/^Reset progress/);
    await pressButton("Cancel");
    await pressButton("Reset progress, 1 card explored, 1 scenario answered");
    await pressButton("Reset");
    expect(queryButton(/^Reset progress/)).not.toBeOnTheScreen();
    expect(readStoredState(storage, "quiz-record")).toEqual([]);
    await pressButton("Back");
    expect(listMarkedTiles()).toEqual([
      "Electrical, 1 failure set",
      "Fire protection, 1 failure set",
    ]);
  });

  it("shows every disclaimer", async () => {
    await launchApp({ url: "/settings" });
    for (const text of [
      /not for operational use/,
      /documentation takes precedence/,
      /drawings are schematic and simplified/,
      /not affiliated with or endorsed by/,
      /No type-rated pilot/,
      /no account and no tracking/,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});

describe("errors", () => {
  it.each([
    ["/card/galley", "No such card"],
    ["/parts/galley", "No such card"],
    ["/part/engine.third", "No such part"],
    ["/checklists", "No such page"],
  ])("%s says “%s” and leads to the Gallery", async (url, title) => {
    await launchApp({ url });
    expect(getHeading(title)).toBeOnTheScreen();
    await pressButton("Show all systems");
    expect(listTileLabels()).toHaveLength(13);
  });

  it("offers a retry after a render error, and keeps the failures", async () => {
    await launchApp({ failedIds: ["engine.left"] });
    await CardToolbar.withImplementation(
      () => {
        throw new Error("Toolbar render failed");
      },
      () => pressButton("APU")
    );
    expect(getHeading("Something went wrong")).toBeOnTheScreen();
    console.error.mockClear();
    await pressButton("Try again");
    expect(screen.getByTestId("summary-banner")).toHaveTextContent(
      /left engine/i
    );
  });
});
