import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { Services } from "@/services/services";
import { AppRoot } from "./AppRoot";

const routes = require.context("../../app");

export function registerApp(services: Services): void {
  // The root layout hides the splash screen once the fonts have loaded.
  preventAutoHideAsync();
  registerRootComponent(() => (
    <AppRoot services={services}>
      <ExpoRoot context={routes} />
    </AppRoot>
  ));
}
