import { defineConfig } from "@playwright/test";
import { sync as findExecutable } from "which";

const BASE_URL = `http://127.0.0.1:${process.env.E2E_PORT ?? 8099}`;

// npm runs scripts in the project root.
export const PROJECT_ROOT = process.cwd();

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  "small-phone": { width: 360, height: 640 },
  "phone-landscape": { width: 844, height: 390 },
  "tablet-landscape": { width: 1180, height: 820 },
};

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? findExecutable("chromium", { nothrow: true });
  if (!executablePath) {
    throw new Error(
      "No chromium on PATH. Install Chromium or set CHROMIUM_PATH to its executable."
    );
  }
  return executablePath;
}

/** Serves the production web export from `build/web` to a touch-enabled Chromium. */
export const baseConfig = defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  outputDir: `${PROJECT_ROOT}/test-results`,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: BASE_URL,
    hasTouch: true,
    isMobile: true,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `serve build/web --single --no-clipboard --listen ${BASE_URL.replace("http", "tcp")}`,
    cwd: PROJECT_ROOT,
    env: { NO_UPDATE_CHECK: "1" },
    url: BASE_URL,
  },
});
