import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Spacing } from "@/constants/layout";
import { Button } from "./Button";

type ButtonProps = ComponentProps<typeof Button>;

interface ButtonPairProps {
  primary: ButtonProps;
  secondary: ButtonProps;
}

export function ButtonPair({ primary, secondary }: ButtonPairProps): ReactNode {
  return (
    <View style={styles.row}>
      <Button style={styles.button} variant="secondary" {...secondary} />
      <Button style={styles.button} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: Spacing.md },
  button: { flex: 1, paddingHorizontal: Spacing.sm },
});
