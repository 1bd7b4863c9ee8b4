import { useAircraftStore } from "@/store/aircraftStore";
import { useAlertStore } from "@/store/alertStore";
import { useProgressStore } from "@/store/progressStore";
import { useSettingsStore } from "@/store/settingsStore";
import { useStorageStatusStore } from "@/store/storageStatusStore";

const STORES = [
  useAircraftStore,
  useAlertStore,
  useProgressStore,
  useSettingsStore,
  useStorageStatusStore,
];

/** Gives the stores, which are module singletons, the state of a new process. */
export function resetStores() {
  for (const store of STORES) {
    store.setState(store.getInitialState(), true);
  }
}
