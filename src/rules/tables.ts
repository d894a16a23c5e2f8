import type { Mutation } from '../types/mutations';
import type { EntityName, EntityRecord, RecordChange } from '../types/records';
import { isDeepEqual } from '../utils/objects';
import { Table } from '../utils/table';
import type { RecordReader } from './mutations/definition';
import { getMutationDefinition } from './mutations/registry';

/** A table per entity. An entity without records may have none. */
export type Tables = Readonly<Partial<Record<EntityName, Table<EntityRecord>>>>;

type Overlay = Map<EntityName, Map<string, EntityRecord | null>>;

export function getTable<E extends EntityName>(
  tables: Tables,
  entity: E,
): Table<EntityRecord<E>> {
  return (tables[entity] ?? Table.EMPTY) as Table<EntityRecord<E>>;
}

function addToOverlay(
  overlay: Overlay,
  changes: readonly RecordChange[],
): void {
  for (const { entity, id, record } of changes) {
    let records = overlay.get(entity);
    if (records === undefined) {
      records = new Map();
      overlay.set(entity, records);
    }
    records.set(id, record);
  }
}

/** A record or table equal to its counterpart in `previous` keeps that identity. */
function commitOverlay(
  base: Tables,
  overlay: Overlay,
  previous: Tables,
): Tables {
  const tables = { ...base };
  overlay.forEach((records, entity) => {
    const previousTable = getTable(previous, entity);
    records.forEach((record, id) => {
      const previousRecord = previousTable.get(id);
      if (previousRecord && isDeepEqual(previousRecord, record)) {
        records.set(id, previousRecord);
      }
    });
    const table = getTable(base, entity).update(records);
    const isUnchanged =
      base !== previous && table.listDifferences(previousTable).length === 0;
    tables[entity] = isUnchanged ? previousTable : table;
  });
  return tables;
}

export function createRecordReader(
  tables: Tables,
  overlay: Overlay = new Map(),
): RecordReader {
  return {
    get<E extends EntityName>(entity: E, id: string | null | undefined) {
      if (id === null || id === undefined) {
        return undefined;
      }
      const record = overlay.get(entity)?.get(id);
      return record === undefined
        ? getTable(tables, entity).get(id)
        : ((record ?? undefined) as EntityRecord<E> | undefined);
    },
    list<E extends EntityName>(entity: E) {
      const records = overlay.get(entity) ?? new Map();
      return getTable(tables, entity).update(records).getValues();
    },
  };
}

export function applyChanges(
  tables: Tables,
  changes: readonly RecordChange[],
): Tables {
  const overlay: Overlay = new Map();
  addToOverlay(overlay, changes);
  return commitOverlay(tables, overlay, tables);
}

function reduceMutation(
  mutation: Mutation,
  records: RecordReader,
  userId: string,
): RecordChange[] {
  try {
    const at = new Date(
      Date.parse(mutation.occurredAt) + (mutation.clockOffsetMs ?? 0),
    ).toISOString();
    const { reduce } = getMutationDefinition(mutation.type);
    return reduce(mutation.payload, { mutation, records, userId, at });
  } catch (error) {
    // Replay runs at every start, so a throwing reducer would lock the user out of their outbox.
    console.error(`Reducer failed for mutation id=${mutation.id}`, error);
    return [];
  }
}

/** Applies `mutations` in order on top of `base`, reusing equal records of `previous`. */
export function replayMutations(
  base: Tables,
  mutations: readonly Mutation[],
  userId: string,
  previous: Tables = base,
): Tables {
  const overlay: Overlay = new Map();
  const records = createRecordReader(base, overlay);
  for (const mutation of mutations) {
    addToOverlay(overlay, reduceMutation(mutation, records, userId));
  }
  return commitOverlay(base, overlay, previous);
}
