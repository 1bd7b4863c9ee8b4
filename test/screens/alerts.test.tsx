import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import {
  advanceTime,
  launchCard,
  setAppState,
} from "@/test/support/appLifecycle";
import { tapParts } from "@/test/support/drawingGestures";
import { pressButton, switchToCard } from "@/test/support/screenActions";
import {
  listAppearances,
  listEicasTexts,
  listLitLamps,
} from "@/test/support/screenQueries";

const FIRE = "fire.engine-fire.left";
const OVERHEAT = "fire.engine-overheat.left";
const SECOND_OVERHEAT = "fire.engine-overheat.right";
const ADVISORY_SMOKE = "fire.lavatory-smoke";

describe("lamps and aurals", () => {
  let soundCalls;

  beforeEach(async () => {
    ({ soundCalls } = await launchCard("fire-protection"));
  });

  it("acceptance check 3: a tap on MASTER WARNING puts out the lamp and the bell, and the line remains", async () => {
    await tapParts(FIRE);
    await pressButton("MASTER WARNING, lit");
    expect(listLitLamps()).toEqual([]);
    expect(listEicasTexts()).toEqual(["FIRE ENG L"]);
    expect(soundCalls).toEqual(["fire-bell", "stop"]);
  });

  it("acceptance check 4: while muted, a new caution lights the lamp and plays nothing", async () => {
    await tapParts(OVERHEAT);
    await pressButton("MASTER CAUTION, lit");
    await pressButton("Mute");
    await tapParts(SECOND_OVERHEAT);
    expect(listLitLamps()).toEqual(["MASTER CAUTION"]);
    expect(soundCalls).toEqual(["beeper", "stop"]);
  });

  it.each([
    ["MASTER WARNING", "fire-bell", FIRE],
    ["MASTER CAUTION", "beeper", OVERHEAT],
  ])("lights %s and plays the %s again when a restored failure is set again", async (lampName, auralId, id) => {
    await tapParts(id);
    await pressButton(`${lampName}, lit`);
    await tapParts(id, id);
    expect(listLitLamps()).toEqual([lampName]);
    expect(soundCalls).toEqual([auralId, "stop", auralId]);
  });

  it("puts each lamp out, and stops the bell, when its line clears", async () => {
    await tapParts(FIRE, SECOND_OVERHEAT);
    expect(listLitLamps()).toEqual(["MASTER WARNING", "MASTER CAUTION"]);
    await tapParts(FIRE);
    expect(listLitLamps()).toEqual(["MASTER CAUTION"]);
    expect(soundCalls).toEqual(["fire-bell", "stop"]);
    await tapParts(SECOND_OVERHEAT);
    expect(listLitLamps()).toEqual([]);
  });

  it("does not repeat the caution tone over time, for an advisory or on another card", async () => {
    await tapParts(OVERHEAT, ADVISORY_SMOKE);
    await advanceTime(10_000);
    await switchToCard("APU");
    expect(listLitLamps()).toEqual(["MASTER CAUTION"]);
    expect(soundCalls).toEqual(["beeper"]);
  });

  it("stops the bell on Mute and plays nothing on Unmute", async () => {
    await tapParts(FIRE);
    await pressButton("Mute");
    await tapParts("fire.engine-fire.right");
    await pressButton("Unmute");
    await tapParts(ADVISORY_SMOKE);
    expect(listLitLamps()).toEqual(["MASTER WARNING"]);
    expect(soundCalls).toEqual(["fire-bell", "stop"]);
  });

  it("stops the bell in the background and does not resume it", async () => {
    await tapParts(FIRE);
    setAppState("background");
    setAppState("active");
    await tapParts(ADVISORY_SMOKE);
    expect(listLitLamps()).toEqual(["MASTER WARNING"]);
    expect(soundCalls).toEqual(["fire-bell", "stop"]);
  });

  it("keeps the bell on across sheets and cards, and stops it in the Gallery", async () => {
    await tapParts(FIRE);
    await switchToCard("APU");
    expect(soundCalls).toEqual(["fire-bell"]);
    await pressButton("Back");
    expect(soundCalls).toEqual(["fire-bell", "stop"]);
  });

  it("holds the siren back under the bell, and plays it once the fire is out", async () => {
    await tapParts(FIRE);
    await switchToCard("Flight controls");
    await tapParts("flight-control.stabilizer");
    expect(soundCalls).toEqual(["fire-bell"]);
    await switchToCard("Fire protection");
    await tapParts(FIRE);
    expect(soundCalls).toEqual(["fire-bell", "siren"]);
  });

  it("announces each new warning and caution once, and no advisory", async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();
    await tapParts(FIRE, ADVISORY_SMOKE, SECOND_OVERHEAT);
    await pressButton("MASTER WARNING, lit");
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ["warning: FIRE ENG L"],
      ["caution: OVERHEAT ENG R"],
    ]);
  });
});

it("lights the lamp but plays nothing on a launch with a saved warning", async () => {
  const { soundCalls } = await launchCard("fire-protection", {
    failedIds: [FIRE],
  });
  await tapParts(ADVISORY_SMOKE);
  expect(listLitLamps()).toEqual(["MASTER WARNING"]);
  expect(soundCalls).toEqual([]);
});

describe("EICAS field", () => {
  it("counts the lines past its height and lists all of them on a tap", async () => {
    const lineById = {
      [FIRE]: "FIRE ENG L",
      [SECOND_OVERHEAT]: "OVERHEAT ENG R",
      [ADVISORY_SMOKE]: "SMOKE LAVATORY",
      "electrical.generator.l1": "ELEC GEN OFF L1",
      "electrical.generator.r1": "ELEC GEN OFF R1",
      "hydraulic.engine-pump.left": "HYD PRESS PRI L",
      "hydraulic.electric-pump.c1": "HYD PRESS C1",
    };
    await launchCard("apu", { failedIds: Object.keys(lineById) });
    expect(listEicasTexts().slice(5)).toEqual(["+2 more"]);
    await pressButton(/^EICAS\. /);
    expect(screen).toHavePathname("/eicas");
    for (const text of Object.values(lineById)) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it("says that EICAS is unavailable, and an engine failure lights and plays nothing", async () => {
    const { soundCalls } = await launchCard("fire-protection", {
      failedIds: ["navigation.ccr.left", "navigation.ccr.right"],
    });
    await tapParts("engine.left");
    expect(screen.getByText("EICAS unavailable")).toBeOnTheScreen();
    expect(listAppearances("engine.left")).toEqual(["failed"]);
    expect(listLitLamps()).toEqual([]);
    expect(soundCalls).toEqual([]);
  });
});
