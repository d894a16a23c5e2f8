export function sumBy<T>(
  items: readonly T[],
  getValue: (item: T) => number,
): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}
