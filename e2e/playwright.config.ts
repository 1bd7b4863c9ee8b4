import { defineConfig } from "@playwright/test";
import { baseConfig, VIEWPORTS } from "./support/baseConfig";

export default defineConfig(baseConfig, {
  testDir: "journeys",
  projects: ["phone", "tablet"].map((name) => ({
    name,
    use: { viewport: VIEWPORTS[name] },
  })),
});
