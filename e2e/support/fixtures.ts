import { test as baseTest, expect } from "@playwright/test";
import { AppDriver } from "./AppDriver";

/** Provides `app`, and fails any test during which the page throws. */
export const test = baseTest.extend({
  app: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error.message));
    await runTest(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});
