import type { ReactNode } from "react";
import Svg, { G, Path } from "react-native-svg";
import { VIEW_BOX } from "@/systems/shared/defineSystem";
import type { PathPrimitive } from "@/utils/schematic/primitives";

const WHOLE_DRAWING = `0 0 ${VIEW_BOX.w} ${VIEW_BOX.h}`;

interface CanvasProps {
  children: ReactNode;
  viewBox?: string;
}

/** An `Svg` that fills its parent, with the defaults that every `PathPrimitive` assumes. */
export function Canvas({
  viewBox = WHOLE_DRAWING,
  children,
}: CanvasProps): ReactNode {
  return (
    <Svg height="100%" viewBox={viewBox} width="100%">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}

/** The key includes `strokeDasharray`, because on iOS a mounted `Path` stays dashed when that prop is removed. */
export function renderPaths(paths: readonly PathPrimitive[]): ReactNode {
  return [...paths.entries()].map(([paintIndex, path]) => (
    <Path key={`${paintIndex} ${path.strokeDasharray}`} {...path} />
  ));
}
