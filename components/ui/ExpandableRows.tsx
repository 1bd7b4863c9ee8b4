import { type ReactNode, useState } from "react";
import { Colors } from "@/constants/colors";
import { ignoreDoubleTap } from "@/utils/ignoreDoubleTap";
import { ListRow } from "./ListRow";

interface ExpandableRowsProps {
  /** Rows shown before the hidden ones. */
  leadingCount: number;
  rows: readonly ReactNode[];
  /** Rows shown after the hidden ones. */
  trailingCount?: number;
}

export function ExpandableRows({
  rows,
  leadingCount,
  trailingCount = 0,
}: ExpandableRowsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = rows.length - leadingCount - trailingCount;
  if (isExpanded || hiddenCount <= 1) {
    return rows;
  }
  return [
    ...rows.slice(0, leadingCount),
    <ListRow
      icon={{ name: "ellipsis-horizontal", color: Colors.accent }}
      key="expander"
      onPress={() => ignoreDoubleTap(() => setIsExpanded(true))}
      text={`Show ${hiddenCount} more`}
    />,
    ...rows.slice(leadingCount + hiddenCount),
  ];
}
