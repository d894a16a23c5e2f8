const BUCKET_COUNT = 256;

type Bucket<T> = ReadonlyMap<string, T>;

export interface TableDifference<T> {
  previous: T | undefined;
  next: T | undefined;
}

/** Keys are UUIDs, so their last characters are uniformly distributed. */
function getBucketIndex(key: string): number {
  const last = key.charCodeAt(key.length - 1) || 0;
  const second = key.charCodeAt(key.length - 2) || 0;
  const third = key.charCodeAt(key.length - 3) || 0;
  return (last + second * 31 + third * 961) % BUCKET_COUNT;
}

/**
 * An immutable map from id to value. A write copies one of 256 buckets and shares the rest, so
 * updating or comparing a table of 100,000 records costs a few hundred steps.
 */
export class Table<T> {
  static readonly EMPTY = new Table<never>(
    new Array(BUCKET_COUNT).fill(new Map()),
  );

  private readonly buckets: readonly Bucket<T>[];
  private cachedValues: readonly T[] | undefined;

  private constructor(buckets: readonly Bucket<T>[]) {
    this.buckets = buckets;
  }

  get(key: string): T | undefined {
    return this.buckets[getBucketIndex(key)]?.get(key);
  }

  /** Returns the same array on each call. Its order is arbitrary. */
  getValues(): readonly T[] {
    this.cachedValues ??= ([] as T[]).concat(
      ...this.buckets.map(bucket => Array.from(bucket.values())),
    );
    return this.cachedValues;
  }

  /** Applies `changes`, in which null removes a key. Returns `this` if nothing differs. */
  update(changes: ReadonlyMap<string, T | null>): Table<T> {
    const buckets = [...this.buckets];
    let hasChanged = false;
    changes.forEach((value, key) => {
      const index = getBucketIndex(key);
      if ((buckets[index]?.get(key) ?? null) === value) {
        return;
      }
      if (buckets[index] === this.buckets[index]) {
        buckets[index] = new Map(buckets[index]);
      }
      const copiedBucket = buckets[index] as Map<string, T>;
      if (value === null) {
        copiedBucket.delete(key);
      } else {
        copiedBucket.set(key, value);
      }
      hasChanged = true;
    });
    return hasChanged ? new Table(buckets) : this;
  }

  set(key: string, value: T | null): Table<T> {
    return this.update(new Map([[key, value]]));
  }

  /** Lists the values that were added, replaced or removed since `previousTable`. */
  listDifferences(previousTable: Table<T>): TableDifference<T>[] {
    const differences: TableDifference<T>[] = [];
    this.buckets.forEach((bucket, index) => {
      const previousBucket = previousTable.buckets[index] as Bucket<T>;
      if (bucket === previousBucket) {
        return;
      }
      bucket.forEach((next, key) => {
        const previous = previousBucket.get(key);
        if (previous !== next) {
          differences.push({ previous, next });
        }
      });
      previousBucket.forEach((previous, key) => {
        if (!bucket.has(key)) {
          differences.push({ previous, next: undefined });
        }
      });
    });
    return differences;
  }
}
