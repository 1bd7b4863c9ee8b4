import type { ReactNode } from "react";
import { ExpandableRows } from "@/components/ui/ExpandableRows";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { getStatusIcon } from "@/components/ui/statusIcons";
import type { OpenPoint, OpenPointKind } from "@/types/content";

const TITLES: Record<OpenPointKind, string> = {
  "not-specified": "Not specified in the manual",
  "not-confirmed": "Not confirmed in the manual",
};

const VISIBLE_ASSUMPTION_COUNT = 3;

/** Every point that the manual leaves open, then the first few assumptions. */
export function OpenPointSection({
  openPoints,
}: {
  openPoints: readonly OpenPoint[];
}): ReactNode {
  if (openPoints.length === 0) {
    return null;
  }
  const unspecifiedPoints = openPoints.filter(
    ({ kind }) => kind === "not-specified"
  );
  const assumptions = openPoints.filter(({ kind }) => kind === "not-confirmed");
  const rows = [...unspecifiedPoints, ...assumptions].map(
    ({ id, kind, note }) => (
      <ListRow
        detail={note}
        icon={getStatusIcon("neutral")}
        key={id}
        title={TITLES[kind]}
      />
    )
  );
  return (
    <ListSection title="Open points">
      <ExpandableRows
        leadingCount={unspecifiedPoints.length + VISIBLE_ASSUMPTION_COUNT}
        rows={rows}
      />
    </ListSection>
  );
}
