import type { ReactNode } from "react";
import { IconButton } from "@/components/ui/IconButton";
import { setMuted, useAlertStore } from "@/store/alertStore";
import { useSettingsStore } from "@/store/settingsStore";
import { openRoute } from "@/utils/navigation";

export function MuteButton(): ReactNode {
  const muted = useAlertStore((store) => store.muted);
  const soundEnabled = useSettingsStore((store) => store.soundEnabled);
  if (!soundEnabled) {
    return (
      <IconButton
        accessibilityLabel="Sound is off. Open Settings"
        iconName="volume-mute-outline"
        onPress={() => openRoute("/settings")}
      />
    );
  }
  return (
    <IconButton
      accessibilityLabel={muted ? "Unmute" : "Mute"}
      iconName={muted ? "volume-mute-outline" : "volume-medium-outline"}
      onPress={() => setMuted(!muted)}
    />
  );
}
