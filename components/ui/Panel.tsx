import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Colors } from "@/constants/colors";
import { Radius } from "@/constants/layout";

/** A bordered group of `ListRow`s. */
export function Panel({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.panel}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: Colors.border,
    borderRadius: Radius.panel,
    backgroundColor: Colors.panel,
  },
  // Every row has a top divider. This clips the first one.
  rows: { marginTop: -1 },
});
