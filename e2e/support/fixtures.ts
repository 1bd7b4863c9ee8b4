import { test as baseTest, expect } from "@playwright/test";
import { AppDriver } from "./AppDriver";

/** The web build of expo-audio leaves this rejection unhandled when a sound is stopped while it loads. */
const INTERRUPTED_PLAYBACK = "play() request was interrupted";

/** Provides `app`, and fails any test during which the page throws. */
export const test = baseTest.extend({
  app: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error.message));
    await runTest(new AppDriver(page));
    expect(
      pageErrors.filter((message) => !message.includes(INTERRUPTED_PLAYBACK))
    ).toEqual([]);
  },
});
