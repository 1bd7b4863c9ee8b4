import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Thumbnail } from "@/components/schematic/Thumbnail";
import { AppText } from "@/components/ui/AppText";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Tile } from "@/components/ui/Tile";
import { Colors } from "@/constants/colors";
import { Radius, Spacing } from "@/constants/layout";
import { aircraft } from "@/data/aircraft";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { getCard } from "@/simulation/lookup";
import { applyScenario } from "@/store/aircraftStore";
import type { Scenario } from "@/types/content";
import { ignoreDoubleTap } from "@/utils/ignoreDoubleTap";
import { getCardHref } from "@/utils/navigation";

function startScenario(scenario: Scenario): void {
  ignoreDoubleTap(() => {
    applyScenario(scenario);
    router.push(getCardHref(scenario.primaryCardId));
  });
}

export function ScenarioTile({
  scenario,
  hasThumbnail,
}: {
  scenario: Scenario;
  hasThumbnail: boolean;
}): ReactNode {
  const { title, description, cardIds, primaryCardId, failedIds } = scenario;

  return (
    <Tile
      accessibilityHint="Replaces the current failures"
      accessibilityLabel={`${title}. ${description}`}
      onPress={() => startScenario(scenario)}
      style={styles.tile}
    >
      {hasThumbnail && (
        <Thumbnail
          card={getCard(aircraft, primaryCardId)}
          state={evaluateAircraft(aircraft, failedIds)}
          style={styles.thumbnail}
        />
      )}
      <View style={styles.texts}>
        <AppText variant="subheading">{title}</AppText>
        <AppText
          color={Colors.mutedText}
          style={styles.description}
          variant="caption"
        >
          {description}
        </AppText>
        <ChipRow>
          {cardIds.map((cardId) => (
            <Chip key={cardId} label={getCard(aircraft, cardId).shortTitle} />
          ))}
        </ChipRow>
      </View>
      <Icon color={Colors.mutedText} name="chevron-forward" size={18} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: "row", alignItems: "center", gap: Spacing.xs },
  thumbnail: {
    width: 96,
    height: 120,
    margin: -Spacing.xs,
    marginRight: Spacing.sm,
    padding: Spacing.xs,
    borderRadius: Radius.panel - Spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
  description: { marginBottom: 6 },
});
