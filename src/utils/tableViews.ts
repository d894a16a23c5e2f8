import {
  compareStrings,
  findSortedIndex,
  groupBy,
  type Comparator,
} from './arrays';
import { Table } from './table';

/** Above this many differences, sorting again is cheaper than splicing each one. */
const MAX_SPLICED_DIFFERENCES = 200;

/** Returns a function that keeps a sorted array of a table's records, updated incrementally. */
export function createSortedView<T extends { id: string }>(
  compare: Comparator<T>,
): (table: Table<T>) => readonly T[] {
  const compareTotally: Comparator<T> = (left, right) =>
    compare(left, right) || compareStrings(left.id, right.id);
  let lastTable: Table<T> = Table.EMPTY;
  let sortedRecords: T[] = [];

  return table => {
    if (table === lastTable) {
      return sortedRecords;
    }
    const differences = table.listDifferences(lastTable);
    lastTable = table;
    if (differences.length > MAX_SPLICED_DIFFERENCES) {
      sortedRecords = [...table.getValues()].sort(compareTotally);
      return sortedRecords;
    }
    const records = sortedRecords.slice();
    for (const { previous, next } of differences) {
      if (previous !== undefined) {
        records.splice(findSortedIndex(records, previous, compareTotally), 1);
      }
      if (next !== undefined) {
        records.splice(findSortedIndex(records, next, compareTotally), 0, next);
      }
    }
    sortedRecords = records;
    return sortedRecords;
  };
}

/**
 * Returns a function that keeps a table's records grouped by `getKey`, updated incrementally.
 * A group keeps its identity until one of its records changes. A null key omits the record.
 */
export function createGroupedView<T>(
  getKey: (record: T) => string | null,
): (table: Table<T>) => Table<readonly T[]> {
  let lastTable: Table<T> = Table.EMPTY;
  let groups: Table<readonly T[]> = Table.EMPTY;

  return table => {
    if (table === lastTable) {
      return groups;
    }
    const removedRecords = new Set<T>();
    const addedRecords: T[] = [];
    for (const { previous, next } of table.listDifferences(lastTable)) {
      if (previous !== undefined) {
        removedRecords.add(previous);
      }
      if (next !== undefined) {
        addedRecords.push(next);
      }
    }
    const addedByKey = groupBy(addedRecords, getKey);
    const changedKeys = new Set([
      ...addedByKey.keys(),
      ...Array.from(removedRecords, getKey),
    ]);
    const changes = new Map<string, readonly T[] | null>();
    changedKeys.forEach(key => {
      if (key !== null) {
        const group = (groups.get(key) ?? [])
          .filter(record => !removedRecords.has(record))
          .concat(addedByKey.get(key) ?? []);
        changes.set(key, group.length > 0 ? group : null);
      }
    });
    lastTable = table;
    groups = groups.update(changes);
    return groups;
  };
}
