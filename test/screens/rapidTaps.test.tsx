import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { findScenario } from "@/data/scenarios/scenarios";
import { applyScenario } from "@/store/aircraftStore";
import { markCardExplored } from "@/store/progressStore";
import {
  advanceTime,
  launchApp,
  launchCard,
} from "@/test/support/appLifecycle";
import {
  getPartPoint,
  longPressPart,
  tapParts,
  tapPoint,
} from "@/test/support/drawingGestures";
import {
  pressButton,
  pressElement,
  pressScenario,
  SECOND_TAP_DELAY_MS,
} from "@/test/support/screenActions";
import {
  listAppearances,
  listEicasTexts,
  listLitLamps,
} from "@/test/support/screenQueries";
import { readStoredState } from "@/test/support/storedState";
import { playLightHaptic } from "@/utils/haptics";

jest.mock("@/utils/haptics");

const PUMP = "hydraulic.engine-pump.left";

describe("both taps on the same button", () => {
  // The screen stays in place, as it does on a device until the transition starts.
  const navigate = jest.fn();
  let routerSpies;

  beforeEach(() => {
    routerSpies = ["push", "back", "dismissTo"].map((method) =>
      jest.spyOn(router, method).mockImplementation(navigate)
    );
  });

  afterEach(() => {
    for (const spy of routerSpies) {
      spy.mockRestore();
    }
  });

  it.each([
    "/",
    "/card/apu",
    "/cards",
    "/consequences",
    "/eicas",
    "/font-license",
    "/part/hydraulic.demand-pump.left",
    "/parts/apu",
    "/quiz",
    "/reset-progress",
    "/scenarios",
    "/settings",
    "/step",
    "/unknown-page",
  ])("navigate at most once, for every button of %s", async (url) => {
    await launchApp({ url });
    act(() => {
      applyScenario(findScenario("engine-fire-second-bottle"));
      markCardExplored("apu");
    });
    const navigationCounts = [];
    for (const button of screen.getAllByRole("button")) {
      navigate.mockClear();
      await pressElement(button, SECOND_TAP_DELAY_MS);
      await pressElement(button);
      navigationCounts.push(navigate.mock.calls.length);
    }
    expect(Math.max(...navigationCounts)).toBe(1);
  });
});

describe("the second tap on what appears under the finger", () => {
  it.each([
    "Undo",
    "Reset card",
    "Reset all",
  ])("does not trigger %s after Fail this part", async (buttonName) => {
    await launchCard("hydraulics");
    await longPressPart(PUMP);
    await pressButton("Fail this part", SECOND_TAP_DELAY_MS);
    await pressButton(buttonName);
    expect(listAppearances(PUMP)).toEqual(["failed"]);
  });

  it("does not cancel the warning that a scenario has just raised", async () => {
    await launchApp({ url: "/scenarios" });
    await pressScenario("engine-fire-second-bottle", SECOND_TAP_DELAY_MS);
    await pressButton("MASTER WARNING, lit");
    expect(listLitLamps()).toContain("MASTER WARNING");
  });

  it("plays no haptic for a part after a tap on a tile", async () => {
    await launchApp();
    await pressButton("Hydraulics", SECOND_TAP_DELAY_MS);
    playLightHaptic.mockClear();
    await tapParts(PUMP);
    expect(playLightHaptic).not.toHaveBeenCalled();
  });

  it("does not fail a part after a tap on a tile", async () => {
    await launchApp();
    await pressButton("Hydraulics", SECOND_TAP_DELAY_MS);
    await tapParts(PUMP);
    expect(listAppearances(PUMP)).toEqual(["normal"]);
  });
});

it("counts each of 200 fast taps and saves the result", async () => {
  const { storage } = await launchCard("hydraulics");
  const points = [
    "hydraulic.electric-pump.c1",
    PUMP,
    "hydraulic.engine-pump.right",
  ].map(getPartPoint);
  for (let tapIndex = 0; tapIndex < 200; tapIndex++) {
    await tapPoint(points[tapIndex % points.length], 20);
  }
  await advanceTime(1000);
  // The first two pumps took 67 taps each, and the third 66.
  expect(listEicasTexts()).toEqual(["HYD PRESS PRI L", "HYD PRESS C1"]);
  expect(readStoredState(storage, "failure-set").failedIds).toEqual([
    "hydraulic.electric-pump.c1",
    PUMP,
  ]);
});
