import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { aircraft } from "@/data/aircraft";
import { findScenario } from "@/data/scenarios/scenarios";
import { getComponent } from "@/simulation/lookup";
import { launchApp, launchCard } from "@/test/support/appLifecycle";
import { dragSheet, longPressPart } from "@/test/support/drawingGestures";
import {
  pressBanner,
  pressButton,
  pressElement,
  SECOND_TAP_DELAY_MS,
} from "@/test/support/screenActions";
import {
  getHeading,
  getSection,
  listAppearances,
  listLabels,
  queryButton,
} from "@/test/support/screenQueries";

const PUMP = "hydraulic.engine-pump.left";

describe("Part info", () => {
  it("shows the function, state, sources and citation of a part", async () => {
    await launchApp({ url: `/part/${PUMP}` });
    const { description, sourceCitation } = getComponent(aircraft, PUMP);
    expect(screen.getByText(description)).toBeOnTheScreen();
    expect(screen.getAllByText("Working")).not.toHaveLength(0);
    expect(
      getSection("Needs all of").getByLabelText(/shutoff valve, Open/)
    ).toBeOnTheScreen();
    expect(
      screen.getByText(sourceCitation, { exact: false })
    ).toBeOnTheScreen();
  });

  it("lists a source once when its group also names it to cut a loop", async () => {
    await launchApp({ url: "/part/engine.eec.left" });
    expect(
      screen.getAllByText(getComponent(aircraft, "engine.pma.left").name)
    ).toHaveLength(1);
  });

  it("fails and restores the part from its button, and returns to the drawing", async () => {
    await launchCard("hydraulics");
    await longPressPart(PUMP);
    await pressButton("Fail this part");
    expect(listAppearances(PUMP)).toEqual(["failed"]);
    await longPressPart(PUMP);
    await pressButton("Restore this part");
    expect(listAppearances(PUMP)).toEqual(["normal"]);
  });

  it("follows a Why link to the failed part and back", async () => {
    await launchApp({
      url: "/part/hydraulic.system.left",
      failedIds: ["hydraulic.reservoir.left"],
    });
    await pressElement(
      getSection("Why").getByLabelText("Left reservoir, Leaking")
    );
    expect(getHeading("Left reservoir")).toBeOnTheScreen();
    await pressButton("Back");
    expect(getHeading("Left hydraulic system")).toBeOnTheScreen();
    expect(queryButton("Fail this part")).not.toBeOnTheScreen();
  });

  it.each([
    [[], false],
    [[PUMP], true],
  ])("with %j failed, lists the demand pump as one more failure: %s", async (failedIds, isCritical) => {
    await launchApp({ url: "/part/hydraulic.system.left", failedIds });
    const partNames = listLabels(
      getSection(/^One more failure/).getAllByRole("button")
    );
    expect(partNames).toContain("Left reservoir");
    expect(partNames.includes("Left demand pump")).toBe(isCritical);
  });

  it.each([
    ["not-specified", "Not specified in the manual"],
    ["not-confirmed", "Not confirmed in the manual"],
  ])("marks a %s open point as “%s”", async (kind, title) => {
    const { componentId, note } = aircraft.content.openPoints.find(
      (openPoint) => openPoint.kind === kind
    );
    await launchApp({ url: `/part/${componentId}` });
    const section = getSection("Open points");
    expect(section.getByText(note)).toBeOnTheScreen();
    expect(section.getAllByText(title)).not.toHaveLength(0);
  });
});

describe("Consequence sheet", () => {
  it("acceptance check 7: the banner opens the flight control mode, backups, alerts, lamps and sounds", async () => {
    await launchCard("hydraulics", {
      failedIds: [PUMP, "flight-control.pfc-disconnect"],
    });
    await pressBanner();
    expect(
      screen.getByLabelText("Flight control mode: Direct")
    ).toBeOnTheScreen();
    expect(
      getSection(/^Backups/).getByLabelText(/^Left demand pump/)
    ).toBeOnTheScreen();
    expect(getSection("EICAS").getByText("HYD PRESS PRI L")).toBeOnTheScreen();
    expect(
      screen.getByText("MASTER WARNING lights for 1 warning")
    ).toBeOnTheScreen();
    expect(screen.getByText("Wailer repeats until canceled")).toBeOnTheScreen();
  });

  it("shows the open points of the failure", async () => {
    await launchApp({
      url: "/consequences",
      failedIds: findScenario("dual-engine-failure").failedIds,
    });
    expect(
      getSection("Open points").getAllByText("Not specified in the manual")
    ).not.toHaveLength(0);
  });

  it.each([
    "/",
    "/card/hydraulics",
  ])("opened from %s, links to an affected card, from which Back returns to the Gallery", async (url) => {
    await launchApp({ url, failedIds: ["hydraulic.reservoir.left"] });
    await pressBanner();
    await pressButton("Open the Flight controls card");
    expect(screen).toHavePathname("/card/flight-controls");
    expect(listAppearances("hydraulic.system.left")).toEqual(["unavailable"]);
    await pressButton("Back");
    expect(screen).toHavePathname("/");
  });
});

it.each([
  ["/consequences", "Everything works"],
  ["/eicas", "No alerts"],
  ["/step", "No scenario is open"],
])("%s says “%s” when no failure is set", async (url, title) => {
  await launchApp({ url });
  expect(getHeading(title)).toBeOnTheScreen();
});

describe("closing a sheet", () => {
  beforeEach(() => launchCard("apu"));

  function getSheetTransform() {
    return getAnimatedStyle(screen.getByTestId("sheet")).transform;
  }

  it("returns to the card after a long drag", async () => {
    await pressButton("Cards");
    await dragSheet(200);
    expect(screen).toHavePathname("/card/apu");
  });

  it("slides back after a short drag", async () => {
    await pressButton("Cards");
    await dragSheet(40);
    expect(getSheetTransform()).toEqual([{ translateY: 0 }]);
  });

  it("slides back after a long drag within the double tap interval", async () => {
    await pressButton("Cards", SECOND_TAP_DELAY_MS);
    await dragSheet(200);
    expect(getSheetTransform()).toEqual([{ translateY: 0 }]);
  });

  if (Platform.OS === "android") {
    it("returns to the card on the Android back button", async () => {
      await pressButton("Cards");
      act(() => DeviceEventEmitter.emit("hardwareBackPress"));
      expect(screen).toHavePathname("/card/apu");
    });
  }
});

it("the Consequence sheet links to an affected card that has no effect of its own", async () => {
  await launchApp({ url: "/consequences", failedIds: ["apu.engine"] });
  await pressElement(getSection("Related cards").getByLabelText("Electrical"));
  expect(screen).toHavePathname("/card/electrical");
});
