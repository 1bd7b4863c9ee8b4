import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useAlertStore } from "@/store/alertStore";
import { describeLines } from "@/utils/alertText";

/** Reads new warnings and cautions to screen reader users. */
export function useAlertAnnouncements(): void {
  useEffect(
    () =>
      useAlertStore.subscribe(({ newLines }, previous) => {
        const urgentLines = newLines.filter(
          ({ level }) => level === "warning" || level === "caution"
        );
        if (newLines !== previous.newLines && urgentLines.length > 0) {
          AccessibilityInfo.announceForAccessibility(
            describeLines(urgentLines)
          );
        }
      }),
    []
  );
}
