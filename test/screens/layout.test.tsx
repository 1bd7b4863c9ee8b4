import { screen, within } from "@testing-library/react-native";
import { launchCard } from "@/test/support/appLifecycle";

const WINDOWS = {
  "a phone": {},
  "a phone with 200% text": { fontScale: 2 },
  "a phone in landscape": { width: 844, height: 390 },
  "a tablet in landscape": { width: 1180, height: 820 },
};

function launchInWindow(windowName) {
  return launchCard("apu", {
    window: WINDOWS[windowName],
    failedIds: ["engine.left"],
  });
}

function getDetailsPanel() {
  return within(screen.getByTestId("details-panel"));
}

it.each([
  "a phone in landscape",
  "a tablet in landscape",
])("puts EICAS and the toolbar beside the drawing on %s", async (windowName) => {
  await launchInWindow(windowName);
  expect(screen.getByTestId("drawing-and-details")).toHaveStyle({
    flexDirection: "row",
  });
  expect(getDetailsPanel().getByText("ENG FAIL L")).toBeOnTheScreen();
  expect(getDetailsPanel().getByLabelText("Cards")).toBeOnTheScreen();
});

it("puts the panel below the drawing in portrait", async () => {
  await launchInWindow("a phone");
  expect(screen.getByTestId("drawing-and-details")).not.toHaveStyle({
    flexDirection: "row",
  });
});

it.each([
  "a phone with 200% text",
  "a phone in landscape",
])("moves the banner into the scrolling panel on %s", async (windowName) => {
  await launchInWindow(windowName);
  expect(getDetailsPanel().getByTestId("summary-banner")).toBeOnTheScreen();
});
