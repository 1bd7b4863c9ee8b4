/** "a", "a and b", "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  return [items.slice(0, -1).join(", "), ...items.slice(-1)]
    .filter(Boolean)
    .join(" and ");
}

/** "1 failure", "2 failures". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}
