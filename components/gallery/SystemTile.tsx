import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Thumbnail } from "@/components/schematic/Thumbnail";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { getStatusIcon } from "@/components/ui/statusIcons";
import { Tile } from "@/components/ui/Tile";
import { Colors, StatusColors } from "@/constants/colors";
import { Radius, Spacing } from "@/constants/layout";
import { isCardExplored, useProgressStore } from "@/store/progressStore";
import type { SystemCard } from "@/types/content";
import type { AircraftState } from "@/types/simulation";
import { countFailures } from "@/utils/cardCounts";
import { getCardHref, openRoute } from "@/utils/navigation";
import { formatCount } from "@/utils/text";

export function SystemTile({
  card,
  state,
}: {
  card: SystemCard;
  state: AircraftState;
}): ReactNode {
  const isExplored = useProgressStore((store) =>
    isCardExplored(store, card.id)
  );
  const failureCount = countFailures(card, state);
  const labelParts = [
    card.title,
    isExplored && "explored",
    failureCount > 0 && `${formatCount(failureCount, "failure")} set`,
  ];
  return (
    <Tile
      accessibilityLabel={labelParts.filter(Boolean).join(", ")}
      onPress={() => openRoute(getCardHref(card.id))}
      style={styles.tile}
      testID="system-tile"
    >
      <Thumbnail card={card} state={state} style={styles.thumbnail} />
      <View style={styles.caption}>
        <AppText style={styles.title} variant="bodyStrong">
          {card.shortTitle}
        </AppText>
        {isExplored && <Icon size={18} {...getStatusIcon("normal")} />}
      </View>
      {failureCount > 0 && (
        <View style={styles.badge}>
          <AppText color={Colors.onAccent} isCentered variant="bodyStrong">
            {failureCount}
          </AppText>
        </View>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { padding: Spacing.xs },
  thumbnail: {
    width: "100%",
    aspectRatio: 0.95,
    padding: Spacing.sm,
    borderRadius: Radius.panel - Spacing.xs,
  },
  caption: {
    flexDirection: "row",
    alignItems: "center",
    padding: Spacing.sm,
    paddingBottom: Spacing.xs,
  },
  title: { flex: 1 },
  badge: {
    position: "absolute",
    top: Spacing.sm,
    right: Spacing.sm,
    minWidth: 24,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: Radius.chip,
    backgroundColor: StatusColors.failed,
  },
});
