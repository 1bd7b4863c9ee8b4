import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Profiler } from "react";
import { AppState, Dimensions } from "react-native";
import { AppRoot } from "@/components/app/AppRoot";
import { createRecordingAlertSound } from "@/dev/recordingAlertSound";
import { createMemoryStorage } from "./memoryStorage";
import { resetStores } from "./resetStores";
import { createFailureItems } from "./storedItems";

export const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const VIEWPORT = { width: 390, height: 500 };

const appStateListeners = new Set();
const measuredDrawings = new WeakSet();

export function resizeDrawing(viewport) {
  fireEvent(screen.getByTestId("drawing"), "layout", {
    nativeEvent: { layout: viewport },
  });
}

/** Runs the timers due within `durationMs`, then lays out a drawing that has appeared. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  const drawing = screen.queryByTestId("drawing");
  if (drawing && !measuredDrawings.has(drawing)) {
    measuredDrawings.add(drawing);
    resizeDrawing(VIEWPORT);
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

export function setWindow(overrides) {
  act(() => Dimensions.set({ window: { ...PHONE, ...overrides } }));
}

export function setAppState(appState) {
  act(() => {
    for (const listener of appStateListeners) {
      listener(appState);
    }
  });
}

/** Starts the real routes as a new process would. `onCommit` is called for each React commit. */
export async function launchApp({
  url = "/",
  failedIds,
  storage = createMemoryStorage(failedIds && createFailureItems(failedIds)),
  window,
  onCommit = () => undefined,
} = {}) {
  resetStores();
  setWindow(window);
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const services = { storage, alertSound: createRecordingAlertSound() };
  renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onCommit}>
        <AppRoot services={services}>{children}</AppRoot>
      </Profiler>
    ),
  });
  // Long enough that the last tap before this launch is no part of a double tap.
  await advanceTime(1000);
  return { storage, soundCalls: services.alertSound.calls };
}

export function launchCard(cardId, options) {
  return launchApp({ url: `/card/${cardId}`, ...options });
}

export function relaunchApp(storage) {
  screen.unmount();
  return launchApp({ storage });
}
