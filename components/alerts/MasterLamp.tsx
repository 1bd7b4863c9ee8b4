import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { AlertColors, Colors } from "@/constants/colors";
import { Radius, Spacing } from "@/constants/layout";
import { LAMP_LEVELS } from "@/store/alertPanel";
import type { LampId } from "@/types/userData";
import { LAMP_NAMES } from "@/utils/alertText";

interface MasterLampProps {
  isLit: boolean;
  lampId: LampId;
  onCancel: (lampId: LampId) => void;
}

export function MasterLamp({
  lampId,
  isLit,
  onCancel,
}: MasterLampProps): ReactNode {
  const color = AlertColors[LAMP_LEVELS[lampId]];
  return (
    <SpringPressable
      accessibilityHint={isLit ? "Cancels the lamp and its sound" : undefined}
      accessibilityLabel={`${LAMP_NAMES[lampId]}, ${isLit ? "lit" : "off"}`}
      isDisabled={!isLit}
      onPress={() => onCancel(lampId)}
      style={[
        styles.lamp,
        isLit && {
          backgroundColor: color,
          borderColor: color,
          boxShadow: `0 0 12px ${color}66`,
        },
      ]}
    >
      <AppText
        color={isLit ? Colors.onAccent : Colors.dimText}
        isCentered
        variant="overline"
      >
        {LAMP_NAMES[lampId].replace(" ", "\n")}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  lamp: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 10,
    paddingVertical: Spacing.xs,
    borderWidth: 1,
    borderColor: Colors.border,
    borderRadius: Radius.lamp,
  },
});
