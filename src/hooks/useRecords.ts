import {
  selectRecord,
  selectRecords,
  selectRelatedRecords,
  type ReferenceField,
} from '../redux/replica/selectors';
import { selectIsLoading } from '../redux/syncStatus/selectors';
import type { EntityName, EntityRecord } from '../types/records';
import { useAppSelector } from './useAppSelector';

export function useRecord<E extends EntityName>(
  entity: E,
  id: string | null | undefined,
): EntityRecord<E> | undefined {
  return useAppSelector(state => selectRecord(state, entity, id));
}

/** Every record of `entity`, in arbitrary order. */
export function useRecords<E extends EntityName>(
  entity: E,
): readonly EntityRecord<E>[] {
  return useAppSelector(state => selectRecords(state, entity));
}

/** The records of `entity` whose `field` equals `id`, in arbitrary order. */
export function useRelatedRecords<E extends EntityName>(
  entity: E,
  field: ReferenceField<E>,
  id: string | null | undefined,
): readonly EntityRecord<E>[] {
  return useAppSelector(state =>
    selectRelatedRecords(state, entity, field, id),
  );
}

export function useIsLoading(): boolean {
  return useAppSelector(selectIsLoading);
}
