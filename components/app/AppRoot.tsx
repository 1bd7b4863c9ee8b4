import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Colors } from "@/constants/colors";
import { useAlertAnnouncements } from "@/hooks/useAlertAnnouncements";
import { useAlertSound } from "@/hooks/useAlertSound";
import { usePersistence } from "@/hooks/usePersistence";
import type { Services } from "@/services/services";

interface AppRootProps {
  children: ReactNode;
  services: Services;
}

/** Connects the stores to `services`. It sits above the router, so a render error interrupts no saving. */
export function AppRoot({ services, children }: AppRootProps): ReactNode {
  usePersistence(services.storage);
  useAlertSound(services.alertSound);
  useAlertAnnouncements();
  return (
    <GestureHandlerRootView style={styles.root}>
      {children}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: Colors.background },
});
