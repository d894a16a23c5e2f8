import { workStored } from '../redux/actions';
import type { RootState } from '../redux/rootReducer';
import type { QueuedPhoto, WorkChanges } from '../types/outbox';
import { createSerialQueue } from '../utils/serialQueue';
import type { WorkspaceContext } from './context';
import type { PhotoFiles } from './photoFiles';

export function indexById<T extends { id: string }>(
  items: readonly T[],
): Record<string, T> {
  return Object.fromEntries(items.map(item => [item.id, item]));
}

export function markRemoved(
  items: readonly { id: string }[],
): Record<string, null> {
  return Object.fromEntries(items.map(item => [item.id, null]));
}

/** The only writer of outbox entries, queued photos and drafts. */
export class WorkStore {
  private readonly context: WorkspaceContext;
  private readonly files: PhotoFiles;
  private readonly enqueue = createSerialQueue();

  constructor(context: WorkspaceContext, files: PhotoFiles) {
    this.context = context;
    this.files = files;
  }

  /** Computes changes from the latest state, stores them, and only then shows them. */
  commit(getChanges: (state: RootState) => WorkChanges): Promise<void> {
    const { getState, storage, dispatch } = this.context;
    return this.enqueue(async () => {
      const changes = getChanges(getState());
      if (Object.values(changes).some(items => Object.keys(items).length > 0)) {
        await storage.writeWork(changes);
        dispatch(workStored(changes));
      }
    });
  }

  /**
   * Removes the queued photos that match `isCandidate` and belong to no entry and no draft. The
   * file of an uploaded photo stays for offline viewing. Never rejects: the next start retries.
   */
  async removeUnusedPhotos(
    isCandidate: (photo: QueuedPhoto) => boolean,
  ): Promise<void> {
    let unusedPhotos: QueuedPhoto[] = [];
    try {
      await this.commit(({ outbox, drafts }) => {
        const candidates = outbox.photos.getValues().filter(isCandidate);
        if (candidates.length === 0) {
          return {};
        }
        const usedIds = new Set(outbox.entries.flatMap(item => item.photoIds));
        unusedPhotos = candidates.filter(
          ({ id, draftId }) =>
            !usedIds.has(id) && !(draftId && drafts.table.get(draftId)),
        );
        return { photos: markRemoved(unusedPhotos) };
      });
    } catch {
      return;
    }
    await this.files.deleteFiles(
      unusedPhotos
        .filter(photo => photo.status !== 'uploaded')
        .map(photo => photo.id),
    );
  }
}
