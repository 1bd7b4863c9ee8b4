import { screen } from "@testing-library/react-native";
import { findScenario } from "@/data/scenarios/scenarios";
import { launchApp, relaunchApp } from "@/test/support/appLifecycle";
import { tapParts } from "@/test/support/drawingGestures";
import {
  pressButton,
  pressScenario,
  SECOND_TAP_DELAY_MS,
  switchToCard,
} from "@/test/support/screenActions";
import {
  getButton,
  listAppearances,
  listDrawnElements,
  listEicasTexts,
  listLitLamps,
} from "@/test/support/screenQueries";

const FIRE_SCENARIO = "engine-fire-second-bottle";

function getStepCaption() {
  return screen
    .queryByLabelText(/^(Step|You have left step) \d/)
    ?.props.accessibilityLabel.split(":")[0];
}

describe("Scenarios", () => {
  it("acceptance check 6: the dual engine failure replaces the failures and opens Electrical with only the RAT’s buses powered", async () => {
    await launchApp({
      url: "/scenarios",
      failedIds: ["electrical.battery.main"],
    });
    await pressScenario("dual-engine-failure");
    expect(screen).toHavePathname("/card/electrical");
    expect(listAppearances("electrical.battery.main")).not.toContain("failed");
    expect(listAppearances("electrical.rat-generator")).toEqual(["backup"]);
    const poweredBusIds = listDrawnElements()
      .filter(
        ({ element, appearance }) =>
          element.symbol === "bus" && appearance !== "unavailable"
      )
      .map(({ element }) => element.componentId);
    expect(poweredBusIds.sort()).toEqual([
      "electrical.backup-bus",
      "electrical.hot-battery-bus",
      "electrical.instrument-bus.captain",
      "electrical.instrument-bus.first-officer",
    ]);
  });

  it("stops the bell on return to the list", async () => {
    const { soundCalls } = await launchApp({ url: "/scenarios" });
    await pressScenario(FIRE_SCENARIO);
    await pressButton("Back");
    expect(soundCalls).toEqual(["fire-bell", "stop"]);
  });

  it("treats every line as new when the same scenario is applied again", async () => {
    const { soundCalls } = await launchApp({ url: "/scenarios" });
    await pressScenario(FIRE_SCENARIO);
    await pressButton("MASTER CAUTION, lit");
    await pressButton("Back");
    await pressScenario(FIRE_SCENARIO);
    expect(listLitLamps()).toEqual(["MASTER WARNING", "MASTER CAUTION"]);
    expect(soundCalls).toEqual(["fire-bell", "stop", "fire-bell"]);
  });
});

describe("stepper", () => {
  beforeEach(async () => {
    await launchApp({
      url: "/scenarios",
      failedIds: ["electrical.generator.r1"],
    });
    await pressScenario(FIRE_SCENARIO);
  });

  it("steps to both ends and no further", async () => {
    expect(getStepCaption()).toBe("Step 4 of 5");
    await pressButton("Next step");
    expect(listEicasTexts()).not.toContain("FIRE ENG L");
    expect(getButton("Next step")).toBeDisabled();
    for (const stepNumber of [4, 3, 2, 1]) {
      await pressButton("Previous step");
      expect(getStepCaption()).toBe(`Step ${stepNumber} of 5`);
    }
    expect(listEicasTexts()).toEqual(["FIRE ENG L"]);
    expect(getButton("Previous step")).toBeDisabled();
  });

  it("follows a tap on the drawing that matches a step", async () => {
    await tapParts("fire.engine-discharge.left-2");
    expect(getStepCaption()).toBe("Step 5 of 5");
  });

  it("offers the way back after a tap that matches no step", async () => {
    await tapParts("fire.lavatory-smoke");
    expect(getStepCaption()).toBe("You have left step 4");
    await pressButton("Return to step 4");
    expect(getStepCaption()).toBe("Step 4 of 5");
    expect(listAppearances("fire.lavatory-smoke")).toEqual(["standby"]);
  });

  it("ignores a second tap on the way back, which lands on Next step", async () => {
    await tapParts("fire.lavatory-smoke");
    await pressButton("Return to step 4", SECOND_TAP_DELAY_MS);
    await pressButton("Next step");
    expect(getStepCaption()).toBe("Step 4 of 5");
  });

  it("opens the step’s text from its title, and changes step from there", async () => {
    const { steps } = findScenario(FIRE_SCENARIO);
    await pressButton(/^Step 4 of 5:/);
    expect(screen.getByText(steps[3].text)).toBeOnTheScreen();
    await pressButton(/^2\./);
    expect(screen.getByText(steps[1].text)).toBeOnTheScreen();
    await pressButton("Close");
    expect(getStepCaption()).toBe("Step 2 of 5");
  });

  it("stays open on another card", async () => {
    await switchToCard("Hydraulics");
    expect(getStepCaption()).toBe("Step 4 of 5");
  });

  it.each([
    ["Close the scenario steps", ["FIRE ENG L"]],
    ["Reset all", []],
    ["Undo", ["ELEC GEN OFF R1"]],
  ])("closes on %s, with %j at the top of EICAS", async (buttonName, expectedLines) => {
    await pressButton(buttonName);
    expect(getStepCaption()).toBeUndefined();
    expect(listEicasTexts().slice(0, 1)).toEqual(expectedLines);
  });
});

describe("the stepper after a relaunch", () => {
  it.each([
    ["Previous step", "Step 3 of 5"],
    ["Close the scenario steps", undefined],
  ])("after %s shows %s", async (buttonName, expectedCaption) => {
    const { storage } = await launchApp({ url: "/scenarios" });
    await pressScenario(FIRE_SCENARIO);
    await pressButton(buttonName);
    await relaunchApp(storage);
    await pressButton(/^Fire protection/);
    expect(getStepCaption()).toBe(expectedCaption);
  });
});
