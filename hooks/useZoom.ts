import { useState } from "react";
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { FIT_ZOOM, type Zoom } from "@/utils/schematic/zoom";

const FIT_DURATION_MS = 200;

export interface ZoomController {
  /** The zoom at the end of the last gesture, at which the drawing is rendered sharp. */
  committedZoom: Zoom;
  commitZoom: (zoom: Zoom) => void;
  fitDrawing: () => void;
  isZoomed: boolean;
  /** Follows the fingers on the UI thread, with no React render. */
  liveZoom: SharedValue<Zoom>;
}

export function useZoom(): ZoomController {
  const liveZoom = useSharedValue(FIT_ZOOM);
  const [committedZoom, commitZoom] = useState(FIT_ZOOM);

  function fitDrawing(): void {
    liveZoom.set(withTiming({ ...FIT_ZOOM }, { duration: FIT_DURATION_MS }));
    commitZoom(FIT_ZOOM);
  }

  return {
    liveZoom,
    committedZoom,
    commitZoom,
    fitDrawing,
    isZoomed: committedZoom.scale > FIT_ZOOM.scale,
  };
}
