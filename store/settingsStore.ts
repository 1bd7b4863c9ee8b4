import { create } from "zustand";
import type { Settings } from "@/types/userData";

export const useSettingsStore = create<Settings>(() => ({
  soundEnabled: true,
}));

export function setSoundEnabled(soundEnabled: boolean): void {
  useSettingsStore.setState({ soundEnabled });
}
