import { compareTimestamps } from './arrays';

/** Returns a sorted copy of `records`. */
export function sortNewestFirst<T extends { at: string }>(
  records: readonly T[],
): T[] {
  return [...records].sort((left, right) =>
    compareTimestamps(right.at, left.at),
  );
}
