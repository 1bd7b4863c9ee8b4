import type { ReactNode } from "react";
import { AlertList } from "@/components/alerts/AlertList";
import { EmptyState } from "@/components/ui/EmptyState";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { useSheetState } from "@/hooks/useSheetState";
import type { AlertLevel } from "@/types/content";

const LEVEL_TITLES: Record<AlertLevel, string> = {
  warning: "Warnings · act now",
  caution: "Cautions · notice now",
  advisory: "Advisories · be aware",
  memo: "Memos · reminders",
};

export default function EicasRoute(): ReactNode {
  const { state, lines } = useSheetState();
  const levels = [...new Set(lines.map(({ level }) => level))];
  return (
    <Sheet title="EICAS">
      {!state.isAlertingAvailable && (
        <EmptyState
          iconName="eye-off-outline"
          message="The displays are dark, so no line, lamp or sound reaches the crew."
          title="EICAS unavailable"
        />
      )}
      {state.isAlertingAvailable && lines.length === 0 && (
        <EmptyState
          iconName="checkmark-circle-outline"
          message="Fail a part on any card, and the lines that the crew would see appear here."
          title="No alerts"
        />
      )}
      {levels.map((level) => (
        <Section key={level} title={LEVEL_TITLES[level]}>
          <AlertList lines={lines.filter((line) => line.level === level)} />
        </Section>
      ))}
    </Sheet>
  );
}
