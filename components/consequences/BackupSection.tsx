import type { ReactNode } from "react";
import { ExpandableRows } from "@/components/ui/ExpandableRows";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { getStatusIcon } from "@/components/ui/statusIcons";
import { aircraft } from "@/data/aircraft";
import { selectActiveBackups } from "@/simulation/consequences";
import type { AircraftState } from "@/types/simulation";
import { openPartInfo, type QuizParameter } from "@/utils/navigation";

/** Few enough that "For landing" starts on the first screen. */
const VISIBLE_BACKUP_COUNT = 3;

export function BackupSection({
  state,
  quiz,
}: {
  state: AircraftState;
  quiz: QuizParameter;
}): ReactNode {
  const backups = selectActiveBackups(aircraft, state);
  return (
    <ListSection title="Backups that took over">
      {backups.length === 0 && (
        <ListRow icon={getStatusIcon("standby")} text="No backup is running." />
      )}
      <ExpandableRows
        leadingCount={VISIBLE_BACKUP_COUNT}
        rows={backups.map(({ id, name, takeoverText }) => (
          <ListRow
            detail={takeoverText}
            icon={getStatusIcon("backup")}
            key={id}
            onPress={() => openPartInfo(id, quiz)}
            title={name}
          />
        ))}
      />
    </ListSection>
  );
}
