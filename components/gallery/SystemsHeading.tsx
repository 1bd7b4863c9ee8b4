import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Colors } from "@/constants/colors";
import { Spacing } from "@/constants/layout";
import { aircraft } from "@/data/aircraft";
import { countExploredCards, useProgressStore } from "@/store/progressStore";
import { useStorageStatusStore } from "@/store/storageStatusStore";

export function SystemsHeading(): ReactNode {
  const isLoading = useStorageStatusStore((store) => store.isLoading);
  const exploredCount = useProgressStore(countExploredCards);
  const progressText =
    exploredCount === 0
      ? "Open one and fail a part"
      : `${exploredCount} of ${aircraft.content.cards.length} explored`;
  return (
    <View style={styles.heading}>
      <AppText accessibilityRole="header" variant="heading">
        Systems
      </AppText>
      <AppText color={Colors.mutedText} variant="caption">
        {isLoading ? "Loading your saved state…" : progressText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: Spacing.sm,
    marginTop: Spacing.sm,
  },
});
