import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { launchApp } from "@/test/support/appLifecycle";
import { pressBanner, pressButton } from "@/test/support/screenActions";
import { getButton } from "@/test/support/screenQueries";

const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];
const networkCalls = [];

// Replaced before the routes load, so that a call at import is recorded too.
for (const name of NETWORK_GLOBALS) {
  globalThis[name] = jest.fn((url) => {
    networkCalls.push([name, url]);
    throw new Error(`${name} is unavailable offline`);
  });
}

it("acceptance check 12: every screen works offline and makes no network call", async () => {
  await launchApp();
  const steps = [
    ["Scenarios", "/scenarios"],
    [/^Dual engine failure\./, "/card/electrical"],
    [/^Step 3 of 4:/, "/step"],
    ["Close", "/card/electrical"],
    [/^EICAS\. /, "/eicas"],
    ["Close", "/card/electrical"],
    ["Cards", "/cards"],
    [/^Hydraulics, /, "/card/hydraulics"],
    ["Parts list", "/parts/hydraulics"],
    [/^RAT pump, /, "/part/hydraulic.rat-pump"],
    ["Close", "/parts/hydraulics"],
    ["Close", "/card/hydraulics"],
    ["Back", "/scenarios"],
    ["Back", "/"],
    ["Test yourself", "/quiz"],
    ["Show what’s left", "/quiz"],
    ["Leave the round", "/"],
    ["Settings", "/settings"],
    [/^Font license/, "/font-license"],
    ["Close", "/settings"],
    [/^Reset progress/, "/reset-progress"],
    ["Reset", "/settings"],
    ["Back", "/"],
  ];
  for (const [buttonName, pathname] of steps) {
    await pressButton(buttonName);
    expect(screen).toHavePathname(pathname);
  }
  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  await pressBanner();
  expect(screen).toHavePathname("/consequences");
  expect(networkCalls).toEqual([]);
});

it("lets a screen reader user fail a part, read the consequences and finish a round, offline", async () => {
  await launchApp();
  await pressButton("Hydraulics");
  expect(
    screen.getByRole("image", { name: "Hydraulics schematic" })
  ).toBeOnTheScreen();
  await pressButton("Parts list");
  await pressButton("Left engine pump: Fail this part");
  expect(getButton("Left demand pump, Running as backup")).toBeOnTheScreen();
  await pressButton("Close");

  await pressButton(/demand pump/);
  expect(
    screen.getByLabelText("Flight control mode: Normal")
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^advisory: HYD PRESS PRI L\./)
  ).toBeOnTheScreen();
  await pressButton("Close");
  await pressButton("Back");

  await pressButton("Test yourself");
  for (let questionNumber = 1; questionNumber <= 8; questionNumber++) {
    expect(
      screen.getByLabelText(`Question ${questionNumber} of 8`)
    ).toBeOnTheScreen();
    await pressButton("Show what’s left");
    const [announcedAnswer] =
      AccessibilityInfo.announceForAccessibility.mock.lastCall;
    expect(getButton(announcedAnswer)).toBeOnTheScreen();
    await pressButton("Got it");
  }
  expect(screen.getByLabelText("8 out of 8")).toBeOnTheScreen();
  expect(networkCalls).toEqual([]);
});
