export const DOUBLE_TAP_INTERVAL_MS = 300;

let lastActionTime = Number.NEGATIVE_INFINITY;

export function startDoubleTapInterval(): void {
  lastActionTime = Date.now();
}

/** Whether a tap now would fall within the interval. */
export function isDoubleTap(): boolean {
  // The absolute value keeps a clock that is set back from blocking taps.
  return Math.abs(Date.now() - lastActionTime) < DOUBLE_TAP_INTERVAL_MS;
}

/**
 * Runs `action` unless another one has just run. For actions that replace what is
 * under the finger, where the second tap would land on a different control.
 */
export function ignoreDoubleTap(action: () => void): void {
  if (!isDoubleTap()) {
    startDoubleTapInterval();
    action();
  }
}
