import type { ReactNode } from "react";
import { AlertList } from "@/components/alerts/AlertList";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { Section } from "@/components/ui/Section";
import { AlertColors, Colors } from "@/constants/colors";
import { LAMP_LEVELS, listAurals, listLitLampIds } from "@/store/alertPanel";
import type { AlertDef } from "@/types/content";
import { AURAL_NAMES, LAMP_NAMES } from "@/utils/alertText";
import { formatCount } from "@/utils/text";

interface FlightDeckSectionsProps {
  isAlertingAvailable: boolean;
  lines: readonly AlertDef[];
}

/** What the crew sees and hears. */
export function FlightDeckSections({
  lines,
  isAlertingAvailable,
}: FlightDeckSectionsProps): ReactNode {
  if (lines.length === 0) {
    return (
      <ListSection title="EICAS">
        <ListRow
          detail="No line, lamp or sound tells the crew."
          icon={{ name: "eye-off-outline", color: Colors.mutedText }}
          title={isAlertingAvailable ? "No alerts" : "EICAS unavailable"}
        />
      </ListSection>
    );
  }
  const lampIds = listLitLampIds(lines);
  return (
    <>
      <Section title="EICAS">
        <AlertList lines={lines} />
      </Section>
      <ListSection title="Lamps and sounds">
        {lampIds.length === 0 && (
          <ListRow
            icon={{ name: "volume-mute-outline", color: Colors.mutedText }}
            text="Advisories and memos light no lamp and make no sound."
          />
        )}
        {lampIds.map((lampId) => {
          const level = LAMP_LEVELS[lampId];
          const lineCount = lines.filter((line) => line.level === level).length;
          return (
            <ListRow
              icon={{ name: "warning", color: AlertColors[level] }}
              key={lampId}
              text={`lights for ${formatCount(lineCount, level)}`}
              title={LAMP_NAMES[lampId]}
            />
          );
        })}
        {listAurals(lines).map((auralId) => (
          <ListRow
            icon={{ name: "volume-medium-outline" }}
            key={auralId}
            text={
              auralId === "beeper" ? "sounds once" : "repeats until canceled"
            }
            title={AURAL_NAMES[auralId]}
          />
        ))}
      </ListSection>
    </>
  );
}
