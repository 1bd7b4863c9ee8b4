import { screen } from "@testing-library/react-native";
import { aircraft } from "@/data/aircraft";
import { getComponent } from "@/simulation/lookup";
import { launchApp, launchCard } from "@/test/support/appLifecycle";
import { longPressPart, tapParts } from "@/test/support/drawingGestures";
import { pressButton, switchToCard } from "@/test/support/screenActions";
import {
  getButton,
  getHeading,
  listAppearances,
  listDrawnElements,
  listEicasTexts,
  listLabels,
  listLitLamps,
} from "@/test/support/screenQueries";

const GENERATOR = "electrical.generator.l1";
const PUMP = "hydraulic.engine-pump.left";

function listReroutedSources(targetId) {
  return listDrawnElements()
    .filter(
      ({ element, appearance }) =>
        element.kind === "line" && appearance === "backup"
    )
    .flatMap(({ element }) => element.supplyPairs)
    .filter((pair) => pair.targetId === targetId)
    .map(({ sourceId }) => sourceId);
}

function readCard() {
  return {
    drawing: listDrawnElements(),
    lines: listEicasTexts().sort(),
    lamps: listLitLamps(),
    summaries: listLabels(screen.queryAllByTestId("summary-banner")),
  };
}

describe("tapping the drawing", () => {
  it("opens with no banner, no alert and only the Cards button enabled", async () => {
    await launchCard("electrical");
    expect(screen.queryByTestId("summary-banner")).not.toBeOnTheScreen();
    expect(screen.getByText("No alerts")).toBeOnTheScreen();
    expect(getButton("Cards")).toBeEnabled();
    for (const name of [
      "Undo",
      "Reset card",
      "Reset all",
      "Fit",
      "MASTER WARNING, off",
      "MASTER CAUTION, off",
    ]) {
      expect(getButton(name)).toBeDisabled();
    }
  });

  it("acceptance check 2: a tapped generator fails, its bus is rerouted, and a line and the banner appear", async () => {
    await launchCard("electrical");
    await tapParts(GENERATOR);
    expect(listAppearances(GENERATOR)).toEqual(["failed"]);
    expect(listReroutedSources("electrical.ac-bus.l1")).toContain(
      "electrical.generator.l2"
    );
    expect(listEicasTexts()).toEqual(["ELEC GEN OFF L1"]);
    expect(screen.getByTestId("summary-banner")).toHaveTextContent(/L1/);
  });

  it("restores the normal picture when a failed part is tapped again", async () => {
    await launchCard("electrical");
    const normalCard = readCard();
    // Both engines, because the RAT that they deploy is latched.
    await tapParts("engine.left", "engine.right");
    expect(listAppearances("electrical.rat")).toEqual(["backup"]);
    await tapParts("engine.left", "engine.right");
    expect(readCard()).toEqual(normalCard);
  });

  it("shows the same result whatever the tap order", async () => {
    const ids = [
      PUMP,
      "hydraulic.demand-pump.left",
      "hydraulic.electric-pump.c1",
    ];
    await launchCard("hydraulics");
    await tapParts(...ids);
    const firstResult = readCard();
    await pressButton("Reset all");
    await tapParts(...ids.toReversed());
    expect(firstResult.lines).toContain("HYD PRESS SYS L");
    expect(readCard()).toEqual(firstResult);
  });

  it.each([
    ["a long press on a failable part", longPressPart, PUMP],
    ["a tap on a part that cannot fail", tapParts, "hydraulic.system.left"],
  ])("opens Part info and fails nothing after %s", async (_, pressPart, id) => {
    await launchCard("hydraulics");
    await pressPart(id);
    expect(getHeading(getComponent(aircraft, id).name)).toBeOnTheScreen();
    await pressButton("Close");
    expect(getButton("Reset all")).toBeDisabled();
  });
});

describe("toolbar", () => {
  it("undoes taps one at a time, newest first", async () => {
    await launchCard("hydraulics");
    await tapParts(PUMP, "hydraulic.electric-pump.c1");
    await pressButton("Undo");
    expect(listEicasTexts()).toEqual(["HYD PRESS PRI L"]);
    await pressButton("Undo");
    expect(listEicasTexts()).toEqual([]);
    expect(getButton("Undo")).toBeDisabled();
  });

  it.each([
    ["Reset card", ["ELEC GEN OFF L1"]],
    ["Reset all", []],
  ])("%s leaves the lines %j, and Undo reverts it", async (buttonName, expectedLines) => {
    await launchCard("hydraulics", { failedIds: [GENERATOR, PUMP] });
    await pressButton(buttonName);
    expect(listEicasTexts()).toEqual(expectedLines);
    expect(getButton(buttonName)).toBeDisabled();
    await pressButton("Undo");
    expect(listEicasTexts().sort()).toEqual([
      "ELEC GEN OFF L1",
      "HYD PRESS PRI L",
    ]);
  });
});

describe("Cards menu", () => {
  it("lists all 13 cards with their failed and affected parts", async () => {
    await launchCard("hydraulics", { failedIds: ["hydraulic.reservoir.left"] });
    await pressButton("Cards");
    expect(screen.getAllByLabelText(/(, Normal| affected)$/)).toHaveLength(13);
    expect(getButton(/^Hydraulics, 1 failed/)).toBeSelected();
    expect(getButton(/^Flight controls, \d+ affected/)).not.toBeSelected();
  });

  it("returns to the Gallery on Back after two card changes", async () => {
    await launchApp();
    await pressButton("Hydraulics");
    await switchToCard("Electrical");
    await switchToCard("APU");
    expect(getHeading("APU")).toBeOnTheScreen();
    await pressButton("Back");
    expect(screen).toHavePathname("/");
  });

  it.each([
    [PUMP, "hydraulic.system.left"],
    ["hydraulic.demand-pump.left", "hydraulic.system.left"],
    ["hydraulic.engine-pump.right", "hydraulic.system.right"],
    ["hydraulic.demand-pump.right", "hydraulic.system.right"],
    ["hydraulic.electric-pump.c1", "hydraulic.center-flight-controls"],
    ["hydraulic.electric-pump.c2", "hydraulic.center-flight-controls"],
    ["hydraulic.rat-pump", "hydraulic.center-flight-controls"],
  ])("acceptance check 5: with %s failed, both cards show %s as reduced", async (pumpId, supplyId) => {
    await launchCard("hydraulics");
    await tapParts(pumpId);
    expect(listAppearances(supplyId)).toEqual(["degraded"]);
    await switchToCard("Flight controls");
    expect(screen).toHavePathname("/card/flight-controls");
    expect(listAppearances(supplyId)).toEqual(["degraded"]);
  });
});

describe("engine fire drill", () => {
  it("says what is needed first when a bottle is fired before the switch is pulled", async () => {
    await launchCard("fire-protection");
    await tapParts("fire.engine-discharge.left-1");
    const { actionLabels, precondition } = getComponent(
      aircraft,
      "fire.engine-discharge.left-1"
    );
    expect(screen.getByText(precondition.requirement)).toBeOnTheScreen();
    expect(getButton(actionLabels.set)).toBeDisabled();
    await pressButton("Close");
    expect(listAppearances("fire.engine-bottle.1")).toEqual(["normal"]);
  });

  it("puts a persistent fire out with the second bottle, by taps on the drawing", async () => {
    const { soundCalls } = await launchCard("fire-protection");
    await tapParts("fire.engine-fire.left", "fire.persistent-fire.left");
    expect(listEicasTexts()).toEqual(["FIRE ENG L"]);

    await tapParts("engine.fuel-control.left", "fire.engine-switch.left");
    expect(listEicasTexts()).toContain("ENG SHUTDOWN L");
    expect(listAppearances("fire.engine-switch.left")).toEqual(["selected"]);
    expect(listAppearances("hydraulic.shutoff-valve.left")).toEqual([
      "unavailable",
    ]);

    await tapParts("fire.engine-discharge.left-1");
    expect(listEicasTexts()).toEqual(
      expect.arrayContaining(["FIRE ENG L", "BOTTLE 1 DISCH ENG"])
    );
    expect(listAppearances("fire.engine-bottle.1")).toEqual(["unavailable"]);
    expect(listAppearances("fire.engine-bottle.2")).toEqual(["normal"]);
    expect(soundCalls).toEqual(["fire-bell"]);

    await tapParts("fire.engine-discharge.left-2");
    expect(listEicasTexts()).not.toContain("FIRE ENG L");
    expect(listAppearances("fire.engine-bottle.2")).toEqual(["unavailable"]);
    expect(listLitLamps()).toEqual(["MASTER CAUTION"]);
    expect(soundCalls).toEqual(["fire-bell", "stop"]);
  });
});
