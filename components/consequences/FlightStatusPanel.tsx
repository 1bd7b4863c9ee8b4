import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { getOutcomeIcon } from "@/components/ui/statusIcons";
import { Colors } from "@/constants/colors";
import { Spacing } from "@/constants/layout";
import { aircraft } from "@/data/aircraft";
import { flightCapabilities } from "@/data/capabilities/flightCapabilities";
import { assessCapability } from "@/simulation/consequences";
import type { AircraftState } from "@/types/simulation";

export function FlightStatusPanel({
  state,
}: {
  state: AircraftState;
}): ReactNode {
  return (
    <Panel>
      <View style={styles.row}>
        {flightCapabilities.map((capability) => {
          const { text, outcome } = assessCapability(
            aircraft,
            state,
            capability
          );
          return (
            <View
              accessibilityLabel={`${capability.name}: ${text}`}
              accessible
              key={capability.name}
              style={styles.cell}
            >
              <AppText
                color={getOutcomeIcon(outcome).color}
                variant="subheading"
              >
                {text}
              </AppText>
              <AppText color={Colors.mutedText} variant="label">
                {capability.name}
              </AppText>
            </View>
          );
        })}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: Spacing.sm,
    padding: Spacing.md,
  },
  cell: { flexGrow: 1, alignItems: "center" },
});
