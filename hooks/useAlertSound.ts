import { useEffect } from "react";
import { AppState } from "react-native";
import type { AlertSound } from "@/services/services";
import { silenceAurals, useAlertStore } from "@/store/alertStore";

/** Plays each aural that the alert store requests, and silences it when the app goes to the background. */
export function useAlertSound(alertSound: AlertSound): void {
  useEffect(
    () =>
      useAlertStore.subscribe(({ auralRequest }, previous) => {
        if (auralRequest === previous.auralRequest) {
          return;
        }
        if (auralRequest) {
          alertSound.play(auralRequest.auralId);
        } else {
          alertSound.stop();
        }
      }),
    [alertSound]
  );

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") {
        silenceAurals();
      }
    });
    return () => subscription.remove();
  }, []);
}
