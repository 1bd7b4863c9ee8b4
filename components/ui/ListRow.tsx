import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Colors } from "@/constants/colors";
import { Size, Spacing } from "@/constants/layout";
import { AppText } from "./AppText";
import { Icon, type IconProps } from "./Icon";

interface ListRowProps {
  /** A control at the end of the row. It replaces the chevron. */
  accessory?: ReactNode;
  detail?: string;
  icon?: IconProps;
  /** Puts `detail` at the end of the first line. */
  isCompact?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
  /** Regular text. It continues `title` on the same line. */
  text?: string;
  /** Bold text. */
  title?: string;
}

export function ListRow({
  icon,
  title,
  text,
  detail,
  onPress,
  accessory,
  isSelected,
  isCompact,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon size={18} {...icon} />}
      <View style={[styles.texts, isCompact && styles.compactTexts]}>
        <AppText>
          {title && (
            <AppText variant="bodyStrong">{text ? `${title} ` : title}</AppText>
          )}
          {text}
        </AppText>
        {detail ? (
          <AppText color={Colors.mutedText} variant="caption">
            {detail}
          </AppText>
        ) : null}
      </View>
    </>
  );
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {onPress ? (
        <Pressable
          accessibilityLabel={[title, text, detail].filter(Boolean).join(", ")}
          accessibilityRole="button"
          accessibilityState={{ selected: isSelected }}
          onPress={onPress}
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}
        >
          {content}
          {!accessory && (
            <Icon color={Colors.dimText} name="chevron-forward" size={16} />
          )}
        </Pressable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", borderTopWidth: 1, borderColor: Colors.border },
  selected: { backgroundColor: Colors.accentSurface },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.md,
    minHeight: Size.touchTarget,
    paddingHorizontal: Spacing.md,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: Colors.elevated },
  texts: { flex: 1 },
  compactTexts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: Spacing.sm,
  },
  accessory: {
    justifyContent: "center",
    maxWidth: "45%",
    paddingRight: Spacing.md,
  },
});
