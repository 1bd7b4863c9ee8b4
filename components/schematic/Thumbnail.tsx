import { type ReactNode, useDeferredValue } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Deferred } from "@/components/ui/Deferred";
import { Colors } from "@/constants/colors";
import type { SystemCard } from "@/types/content";
import type { AircraftState } from "@/types/simulation";
import { Schematic } from "./Schematic";

interface ThumbnailProps {
  card: SystemCard;
  state: AircraftState;
  /** Gives the thumbnail its size. */
  style: StyleProp<ViewStyle>;
}

/** Draws and redraws in the background, so that a screen full of thumbnails opens at once. */
export function Thumbnail({ card, state, style }: ThumbnailProps): ReactNode {
  const deferredState = useDeferredValue(state);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Deferred>
        <Schematic card={card} isThumbnail state={deferredState} />
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: "none", backgroundColor: Colors.background },
});
