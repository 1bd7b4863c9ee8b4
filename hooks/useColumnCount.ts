import { useWindowLayout } from "./useWindowLayout";

/** How many columns of `minimumWidth` fit the window. Large text widens them. */
export function useColumnCount(minimumWidth: number): number {
  const { width, fontScale, hasLargeText } = useWindowLayout();
  return Math.max(
    1,
    Math.floor(width / (minimumWidth * (hasLargeText ? fontScale : 1)))
  );
}
