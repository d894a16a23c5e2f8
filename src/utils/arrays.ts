export type Comparator<T> = (left: T, right: T) => number;

export function splitIntoChunks<T>(items: readonly T[], size: number): T[][] {
  const chunks: T[][] = [];
  for (let start = 0; start < items.length; start += size) {
    chunks.push(items.slice(start, start + size));
  }
  return chunks;
}

export function groupBy<T, K>(
  items: Iterable<T>,
  getKey: (item: T) => K,
): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group === undefined) {
      groups.set(key, [item]);
    } else {
      group.push(item);
    }
  }
  return groups;
}

export function sumBy<T>(
  items: readonly T[],
  getValue: (item: T) => number,
): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Orders by code unit. `localeCompare` is a native call on Hermes, too slow for long lists. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

export function compareIgnoringCase(left: string, right: string): number {
  return left === right
    ? 0
    : compareStrings(left.toLowerCase(), right.toLowerCase());
}

/** Orders ISO timestamps, oldest first, whatever their offset and precision. */
export function compareTimestamps(left: string, right: string): number {
  return Date.parse(left) - Date.parse(right);
}

/** Returns a sorted copy of `records`. */
export function sortNewestFirst<T extends { at: string }>(
  records: readonly T[],
): T[] {
  return [...records].sort((left, right) =>
    compareTimestamps(right.at, left.at),
  );
}

/** Returns the index of the first element of `sortedItems` that is not less than `item`. */
export function findSortedIndex<T>(
  sortedItems: readonly T[],
  item: T,
  compare: Comparator<T>,
): number {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(sortedItems[middle] as T, item) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
