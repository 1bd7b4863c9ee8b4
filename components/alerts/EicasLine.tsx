import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { AlertColors } from "@/constants/colors";
import { FontFamily } from "@/constants/fonts";
import type { TextVariant } from "@/constants/typography";
import type { AlertDef } from "@/types/content";

/** As on the flight deck, an advisory is indented. */
export function EicasLine({
  line: { text, level },
  variant = "eicas",
}: {
  line: AlertDef;
  variant?: TextVariant;
}): ReactNode {
  return (
    <AppText
      color={AlertColors[level]}
      style={level === "advisory" && styles.advisory}
      variant={variant}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  advisory: { paddingLeft: 10, fontFamily: FontFamily.medium },
});
