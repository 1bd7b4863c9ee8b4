import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  performAndroidHapticsAsync,
} from "expo-haptics";
import { Platform } from "react-native";

export function playLightHaptic(): void {
  // On Android, `impactAsync` needs the VIBRATE permission.
  if (Platform.OS === "android") {
    performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
  } else {
    impactAsync(ImpactFeedbackStyle.Light);
  }
}
