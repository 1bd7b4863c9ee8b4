import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Section } from "@/components/ui/Section";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Colors } from "@/constants/colors";
import { Radius, Spacing } from "@/constants/layout";
import { aircraft } from "@/data/aircraft";
import { findCriticalComponents } from "@/simulation/findCriticalComponents";
import type { LinkedPartProps } from "./partProps";

export function CriticalSection({
  component,
  state,
  onOpenPart,
}: LinkedPartProps): ReactNode {
  const criticalComponents = findCriticalComponents(
    aircraft,
    state,
    component.id
  );
  if (criticalComponents.length === 0) {
    return (
      <Section title="One more failure">
        <AppText>No single failure of another part would stop it.</AppText>
      </Section>
    );
  }
  return (
    <Section title="One more failure would stop it">
      <View style={styles.links}>
        {criticalComponents.map(({ id, name }) => (
          <SpringPressable
            accessibilityLabel={name}
            key={id}
            onPress={() => onOpenPart(id)}
            style={styles.link}
          >
            <View style={styles.pill}>
              <AppText variant="bodyMedium">{name}</AppText>
            </View>
          </SpringPressable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", columnGap: Spacing.sm },
  link: { maxWidth: "100%", paddingVertical: Spacing.xs },
  pill: {
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.sheet,
    backgroundColor: Colors.elevated,
  },
});
