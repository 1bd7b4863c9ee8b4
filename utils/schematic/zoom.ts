import { VIEW_BOX } from "@/systems/shared/defineSystem";
import type { Point } from "@/types/drawing";

// Every function here is a worklet, because gestures call them on the UI thread.
// A worklet captures what it calls when it is defined, so callees come first.

/** Independent of the viewport's size, so it survives rotation. */
export interface Zoom {
  /** The drawing point at the center of the viewport. */
  centerX: number;
  centerY: number;
  scale: number;
}

export interface Viewport {
  height: number;
  width: number;
}

const MAXIMUM_SCALE = 4;

export const FIT_ZOOM: Zoom = {
  scale: 1,
  centerX: VIEW_BOX.w / 2,
  centerY: VIEW_BOX.h / 2,
};

function clampValue(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.min(maximum, Math.max(minimum, value));
}

/** Screen points per viewBox unit. */
export function getUnitSize(scale: number, viewport: Viewport): number {
  "worklet";
  return (
    scale * Math.min(viewport.width / VIEW_BOX.w, viewport.height / VIEW_BOX.h)
  );
}

function clampCenter(
  center: number,
  visibleLength: number,
  drawingLength: number
): number {
  "worklet";
  const margin = Math.min(visibleLength, drawingLength) / 2;
  return clampValue(center, margin, drawingLength - margin);
}

/** Keeps the viewport on the drawing, and centers an axis on which the whole drawing fits. */
export function clampZoom(
  { scale, centerX, centerY }: Zoom,
  viewport: Viewport
): Zoom {
  "worklet";
  const unitSize = getUnitSize(scale, viewport);
  return {
    scale,
    centerX: clampCenter(centerX, viewport.width / unitSize, VIEW_BOX.w),
    centerY: clampCenter(centerY, viewport.height / unitSize, VIEW_BOX.h),
  };
}

/** The drawing point under the viewport point `x`, `y`. */
export function getDrawingPoint(
  zoom: Zoom,
  viewport: Viewport,
  x: number,
  y: number
): Point {
  "worklet";
  const unitSize = getUnitSize(zoom.scale, viewport);
  return [
    zoom.centerX + (x - viewport.width / 2) / unitSize,
    zoom.centerY + (y - viewport.height / 2) / unitSize,
  ];
}

export function applyPan(
  zoom: Zoom,
  viewport: Viewport,
  pan: { changeX: number; changeY: number }
): Zoom {
  "worklet";
  const unitSize = getUnitSize(zoom.scale, viewport);
  return clampZoom(
    {
      scale: zoom.scale,
      centerX: zoom.centerX - pan.changeX / unitSize,
      centerY: zoom.centerY - pan.changeY / unitSize,
    },
    viewport
  );
}

/** The drawing point under the focal point stays under it. */
export function applyPinch(
  zoom: Zoom,
  viewport: Viewport,
  pinch: { scaleChange: number; focalX: number; focalY: number }
): Zoom {
  "worklet";
  const scale = clampValue(
    zoom.scale * pinch.scaleChange,
    FIT_ZOOM.scale,
    MAXIMUM_SCALE
  );
  const [focusX, focusY] = getDrawingPoint(
    zoom,
    viewport,
    pinch.focalX,
    pinch.focalY
  );
  const ratio = zoom.scale / scale;
  return clampZoom(
    {
      scale,
      centerX: focusX + (zoom.centerX - focusX) * ratio,
      centerY: focusY + (zoom.centerY - focusY) * ratio,
    },
    viewport
  );
}

/** The translation that, after scaling about the viewport's center, turns the Fit picture into `zoom`. */
export function getTranslation(
  zoom: Zoom,
  viewport: Viewport
): { x: number; y: number } {
  "worklet";
  const unitSize = getUnitSize(zoom.scale, viewport);
  return {
    x: (FIT_ZOOM.centerX - zoom.centerX) * unitSize,
    y: (FIT_ZOOM.centerY - zoom.centerY) * unitSize,
  };
}

/** The SVG `viewBox` of the area that `zoom` shows. */
export function getViewBox(zoom: Zoom, viewport: Viewport): string {
  "worklet";
  const unitSize = getUnitSize(zoom.scale, viewport);
  const [left, top] = getDrawingPoint(zoom, viewport, 0, 0);
  return `${left} ${top} ${viewport.width / unitSize} ${viewport.height / unitSize}`;
}
