import type { ReactNode } from "react";
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { Size } from "@/constants/layout";
import { playLightHaptic } from "@/utils/haptics";
import { isDoubleTap } from "@/utils/ignoreDoubleTap";

const PRESSED_SCALE = 0.96;
const PRESSED_OPACITY = 0.75;
const SPRING_CONFIG = { duration: 160, dampingRatio: 0.8 };

const ReanimatedPressable = Animated.createAnimatedComponent(Pressable);

interface SpringPressableProps {
  accessibilityHint?: string;
  accessibilityLabel: string;
  children: ReactNode;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The base of every button: at least 44 points, with a spring and a light haptic. */
export function SpringPressable({
  onPress,
  isDisabled,
  style,
  ...pressableProps
}: SpringPressableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - PRESSED_SCALE) }],
  }));
  return (
    <ReanimatedPressable
      {...pressableProps}
      accessibilityRole="button"
      disabled={isDisabled}
      onPress={() => {
        // The second tap of a double tap must not press the button that the first one uncovered.
        if (!isDoubleTap()) {
          playLightHaptic();
          onPress();
        }
      }}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING_CONFIG))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING_CONFIG))}
      style={[styles.target, style, pressStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: Size.touchTarget, minHeight: Size.touchTarget },
});
