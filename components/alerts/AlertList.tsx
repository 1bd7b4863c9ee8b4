import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { Colors } from "@/constants/colors";
import { Spacing } from "@/constants/layout";
import type { AlertDef } from "@/types/content";
import { describeLines } from "@/utils/alertText";
import { EicasLine } from "./EicasLine";

/** Each line with what it means. */
export function AlertList({
  lines,
}: {
  lines: readonly AlertDef[];
}): ReactNode {
  return (
    <Panel>
      {lines.map((line) => (
        <View
          accessibilityLabel={`${describeLines([line])}. ${line.meaning}`}
          accessible
          key={line.id}
          style={styles.row}
        >
          <EicasLine line={line} />
          <AppText color={Colors.mutedText} variant="caption">
            {line.meaning}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm,
    borderTopWidth: 1,
    borderColor: Colors.border,
    backgroundColor: Colors.eicasField,
  },
});
