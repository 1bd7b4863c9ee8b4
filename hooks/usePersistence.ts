import { useEffect } from "react";
import { AppState } from "react-native";
import type { KeyValueStorage } from "@/services/services";
import { startPersistence } from "@/store/persistence/startPersistence";

/** Keeps the stores saved in `storage`, and flushes when the app leaves the foreground. */
export function usePersistence(storage: KeyValueStorage): void {
  useEffect(() => {
    const persistence = startPersistence(storage);
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") {
        persistence.flushWrites();
      }
    });
    return () => {
      subscription.remove();
      persistence.stopWriting();
    };
  }, [storage]);
}
