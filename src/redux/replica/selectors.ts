import { getTable } from '../../rules/tables';
import type { EntityName, EntityRecord } from '../../types/records';
import type { Comparator } from '../../utils/arrays';
import type { Table } from '../../utils/table';
import { createGroupedView, createSortedView } from '../../utils/tableViews';
import type { RootState } from '../rootReducer';

/** The fields of an entity's record that hold an id. */
export type ReferenceField<E extends EntityName> = Extract<
  keyof EntityRecord<E>,
  `${string}Id`
>;

export const NO_RECORDS: readonly never[] = [];

export function selectTable<E extends EntityName>(
  state: RootState,
  entity: E,
): Table<EntityRecord<E>> {
  return getTable(state.replica.local, entity);
}

export function selectRecord<E extends EntityName>(
  state: RootState,
  entity: E,
  id: string | null | undefined,
): EntityRecord<E> | undefined {
  return id ? selectTable(state, entity).get(id) : undefined;
}

/** Every record of `entity`, in arbitrary order. */
export function selectRecords<E extends EntityName>(
  state: RootState,
  entity: E,
): readonly EntityRecord<E>[] {
  return selectTable(state, entity).getValues();
}

/** Call at module level. A changed record costs a binary search, not a sort. */
export function createSortedSelector<E extends EntityName>(
  entity: E,
  compare: Comparator<EntityRecord<E>>,
): (state: RootState) => readonly EntityRecord<E>[] {
  const getSortedRecords = createSortedView(compare);
  return state => getSortedRecords(selectTable(state, entity));
}

/** Call at module level. A record whose key is null is left out. */
export function createGroupedSelector<E extends EntityName>(
  entity: E,
  getKey: (record: EntityRecord<E>) => string | null,
): (state: RootState) => Table<readonly EntityRecord<E>[]> {
  const getGroups = createGroupedView(getKey);
  return state => getGroups(selectTable(state, entity));
}

const referenceIndexes = new Map<
  string,
  (state: RootState) => Table<readonly unknown[]>
>();

/** The records of `entity` whose `field` equals `id`, in arbitrary order. */
export function selectRelatedRecords<E extends EntityName>(
  state: RootState,
  entity: E,
  field: ReferenceField<E>,
  id: string | null | undefined,
): readonly EntityRecord<E>[] {
  const indexName = `${entity}.${field}`;
  let selectIndex = referenceIndexes.get(indexName);
  if (selectIndex === undefined) {
    selectIndex = createGroupedSelector(
      entity,
      record => (record[field] ?? null) as string | null,
    );
    referenceIndexes.set(indexName, selectIndex);
  }
  const records = id ? selectIndex(state).get(id) : undefined;
  return (records ?? NO_RECORDS) as readonly EntityRecord<E>[];
}
