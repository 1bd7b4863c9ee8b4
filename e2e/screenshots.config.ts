import { defineConfig } from "@playwright/test";
import { baseConfig, VIEWPORTS } from "./support/baseConfig";

const LARGE_TEXT = { fontScale: 2 };

export default defineConfig(baseConfig, {
  testDir: "screenshots",
  testMatch: "*.capture.ts",
  reporter: "dot",
  workers: "75%",
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
  projects: [
    ...Object.entries(VIEWPORTS).map(([name, viewport]) => ({
      name,
      use: { viewport },
      testIgnore:
        name === "phone" || name === "tablet" ? [] : "cards.capture.ts",
    })),
    ...["phone", "tablet"].map((name) => ({
      name: `${name}-large-text`,
      use: { viewport: VIEWPORTS[name], ...LARGE_TEXT },
      testIgnore: "cards.capture.ts",
    })),
  ],
});
