import type { ReactNode } from "react";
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

export function Thumbnail({ card, state, style }: ThumbnailProps): ReactNode {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Deferred>
        <Schematic card={card} isThumbnail state={state} />
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: "none", backgroundColor: Colors.background },
});
