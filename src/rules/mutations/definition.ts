import type { Mutation, MutationType, PayloadOf } from '../../types/mutations';
import type { MutationDescription } from '../../types/outbox';
import type {
  EntityName,
  EntityRecord,
  RecordChange,
} from '../../types/records';
import { pickFields } from '../../utils/objects';

export interface RecordReader {
  get<E extends EntityName>(
    entity: E,
    id: string | null | undefined,
  ): EntityRecord<E> | undefined;
  /** Scans the whole table: for rare mutations only. */
  list<E extends EntityName>(entity: E): readonly EntityRecord<E>[];
}

export interface ReducerContext {
  mutation: Omit<Mutation, 'payload'>;
  records: RecordReader;
  userId: string;
  /** `occurredAt` corrected by `clockOffsetMs`. */
  at: string;
}

/** A mutation's target is always the entity in its `type` and the record `payload.id`. */
export interface MutationDefinition<T extends MutationType> {
  /**
   * Returns the mutation's local effect. It is pure, changes nothing if the target is gone, and
   * is idempotent, because the replica may already contain the effect.
   */
  reduce(payload: PayloadOf<T>, context: ReducerContext): RecordChange[];
  /** Adds what the device derives from its records. Called once, before the mutation is stored. */
  completePayload?(payload: PayloadOf<T>, records: RecordReader): PayloadOf<T>;
  /** Words for the sync queue. Called once, before the effect is applied. */
  describe(payload: PayloadOf<T>, records: RecordReader): MutationDescription;
  /** Records other than the target that must exist on the server first. */
  getDependencyIds?(payload: PayloadOf<T>): (string | null | undefined)[];
  /** Records that the mutation creates besides the target of a `create`. */
  getCreatedIds?(payload: PayloadOf<T>, mutationId: string): string[];
  getPhotoIds?(payload: PayloadOf<T>): string[];
  /** True if it is sent only after the earlier photos of its target have arrived. */
  awaitsPhotos?: boolean;
  /** True if it is not counted or listed as the user's work, and is dropped if refused. */
  isBackground?: boolean;
}

export type MutationDefinitions<T extends MutationType = MutationType> = {
  [Type in T]: MutationDefinition<Type>;
};

/** The definitions of every mutation type of `Entity`. */
export type EntityMutationDefinitions<Entity extends string> =
  MutationDefinitions<Extract<MutationType, `${Entity}.${string}`>>;

export function putRecord<E extends EntityName>(
  entity: E,
  record: EntityRecord<E>,
): RecordChange[] {
  return [{ entity, id: record.id, record }];
}

/** Adds `record` unless a record with its id exists. */
export function putRecordIfAbsent<E extends EntityName>(
  records: RecordReader,
  entity: E,
  record: EntityRecord<E>,
): RecordChange[] {
  return records.get(entity, record.id) ? [] : putRecord(entity, record);
}

/** Sets the defined `fields` of a record, if it exists. */
export function patchRecord<E extends EntityName>(
  records: RecordReader,
  entity: E,
  id: string,
  fields: { [K in keyof EntityRecord<E>]?: EntityRecord<E>[K] | null },
): RecordChange[] {
  const record = records.get(entity, id);
  if (record === undefined) {
    return [];
  }
  const definedFields = pickFields(
    fields,
    (_key, value) => value !== undefined,
  );
  return putRecord(entity, { ...record, ...definedFields });
}

export function deleteRecord(entity: EntityName, id: string): RecordChange[] {
  return [{ entity, id, record: null }];
}

/** "TWR-0142 · Mill Road", or undefined if the site is gone. */
export function describeSite(
  records: RecordReader,
  siteId: string | undefined,
): string | undefined {
  const site = records.get('site', siteId);
  return site && `${site.code} · ${site.name}`;
}
