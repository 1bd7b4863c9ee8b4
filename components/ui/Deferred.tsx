import { type ReactNode, useDeferredValue } from "react";

/** Renders `children` in the background after the first paint, so that they do not delay a screen's opening. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
