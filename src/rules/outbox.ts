import type { Mutation } from '../types/mutations';
import type { FormContent, OutboxEntry, QueuedPhoto } from '../types/outbox';
import type { EntityName } from '../types/records';
import type { Table } from '../utils/table';
import type { RecordReader } from './mutations/definition';
import { getMutationDefinition } from './mutations/registry';

export function createOutboxEntry(
  mutation: Mutation,
  sequence: number,
  records: RecordReader,
  form: FormContent | null,
): OutboxEntry {
  const { type } = mutation;
  const definition = getMutationDefinition(type);
  const payload =
    definition.completePayload?.(mutation.payload, records) ?? mutation.payload;
  const [entity, verb] = type.split('.');
  return {
    id: mutation.id,
    sequence,
    mutation: { ...mutation, payload } as Mutation,
    status: 'pending',
    failureReason: null,
    target: { entity: entity as EntityName, id: payload.id },
    createdIds: [
      ...(verb === 'create' ? [payload.id] : []),
      ...(definition.getCreatedIds?.(payload, mutation.id) ?? []),
    ],
    dependencyIds: (definition.getDependencyIds?.(payload) ?? []).filter(
      id => typeof id === 'string',
    ),
    photoIds: definition.getPhotoIds?.(payload) ?? [],
    description: definition.describe(payload, records),
    form,
  };
}

export function isBackgroundEntry(entry: OutboxEntry): boolean {
  return getMutationDefinition(entry.mutation.type).isBackground === true;
}

function isUnsent(entry: OutboxEntry): boolean {
  return entry.status === 'pending' || entry.status === 'failed';
}

export function dependsOnAny(
  entry: OutboxEntry,
  recordIds: ReadonlySet<string>,
): boolean {
  return (
    recordIds.has(entry.target.id) ||
    entry.dependencyIds.some(id => recordIds.has(id))
  );
}

export function listUnsentPhotos(
  entry: OutboxEntry,
  photos: Table<QueuedPhoto>,
): QueuedPhoto[] {
  return entry.photoIds.flatMap(id => {
    const photo = photos.get(id);
    return photo && photo.status !== 'uploaded' ? [photo] : [];
  });
}

/** The ids of the records that exist only on this device. */
function listLocalOnlyIds(entries: readonly OutboxEntry[]): Set<string> {
  return new Set(entries.filter(isUnsent).flatMap(entry => entry.createdIds));
}

/**
 * Returns the ids of the pending entries that cannot be sent now: those in `deferredIds`, those
 * that await a photo for which `isAwaited` is true, and those that need a failed or held entry.
 */
export function findHeldEntryIds(
  entries: readonly OutboxEntry[],
  photos: Table<QueuedPhoto>,
  isAwaited: (photo: QueuedPhoto) => boolean,
  deferredIds: ReadonlySet<string> = new Set(),
): Set<string> {
  const heldIds = new Set<string>();
  const missingRecordIds = listLocalOnlyIds(entries);
  const heldTargetIds = new Set<string>();
  const awaitedPhotoOwnerIds = new Set<string>();

  for (const entry of entries) {
    if (entry.status === 'pending') {
      entry.createdIds.forEach(id => missingRecordIds.delete(id));
      if (
        deferredIds.has(entry.id) ||
        dependsOnAny(entry, heldTargetIds) ||
        dependsOnAny(entry, missingRecordIds) ||
        (awaitedPhotoOwnerIds.has(entry.target.id) &&
          getMutationDefinition(entry.mutation.type).awaitsPhotos)
      ) {
        heldIds.add(entry.id);
        heldTargetIds.add(entry.target.id);
        entry.createdIds.forEach(id => missingRecordIds.add(id));
      }
    }
    if (entry.status !== 'failed' && entry.photoIds.length > 0) {
      listUnsentPhotos(entry, photos)
        .filter(isAwaited)
        .forEach(photo => awaitedPhotoOwnerIds.add(photo.ownerId));
    }
  }
  return heldIds;
}

export function listSendableEntries(
  entries: readonly OutboxEntry[],
  photos: Table<QueuedPhoto>,
  deferredIds: ReadonlySet<string>,
): OutboxEntry[] {
  const heldIds = findHeldEntryIds(entries, photos, () => true, deferredIds);
  return entries.filter(
    entry => entry.status === 'pending' && !heldIds.has(entry.id),
  );
}

/** Submitted photos in outbox order, then those of unfinished checklist runs. */
export function listUploadablePhotos(
  entries: readonly OutboxEntry[],
  photos: Table<QueuedPhoto>,
): QueuedPhoto[] {
  const localOnlyIds = listLocalOnlyIds(entries);
  const candidates = new Set([
    ...entries
      .filter(entry => entry.status !== 'failed')
      .flatMap(entry => listUnsentPhotos(entry, photos)),
    ...photos.getValues().filter(photo => photo.uploadsImmediately),
  ]);
  return [...candidates].filter(
    photo => photo.status === 'pending' && !localOnlyIds.has(photo.ownerId),
  );
}
