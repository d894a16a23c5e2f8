import { ApiError } from '../api/errors';
import type { components } from '../api/schema';
import { entryStatusChanged } from '../redux/outbox/slice';
import { changesStored, replicaCleared } from '../redux/replica/slice';
import { syncStatusChanged } from '../redux/syncStatus/slice';
import { getTable } from '../rules/tables';
import type { OutboxStatus } from '../types/outbox';
import type { Notification } from '../types/records';
import { MINUTE_MS, SECOND_MS } from '../utils/durations';
import type { WorkspaceContext } from './context';
import type { PhotoFiles } from './photoFiles';
import type { Checkpoint } from './userStorage';

type Page = components['schemas']['ChangesResponse'];

const PAGE_TIMEOUT_MS = MINUTE_MS;
/** An offset is exact to half of the round trip, so a slow one does not replace a known offset. */
const MAX_PRECISE_ROUND_TRIP_MS = 10 * SECOND_MS;

export interface PullListeners {
  /** Called for each new unread notification, except in the first download. */
  onNotification(notification: Notification): void;
  /** Called once the acknowledged entries are pending again. A rejection repeats the reset. */
  onReset(): Promise<void>;
}

/** Keeps the replica current with `GET /changes`. */
export class Puller {
  private readonly context: WorkspaceContext;
  private readonly files: PhotoFiles;
  private readonly listeners: PullListeners;
  private checkpoint: Checkpoint | null;

  constructor(
    context: WorkspaceContext,
    files: PhotoFiles,
    checkpoint: Checkpoint | null,
    listeners: PullListeners,
  ) {
    this.context = context;
    this.files = files;
    this.checkpoint = checkpoint;
    this.listeners = listeners;
  }

  /** Stores every page, then confirms the entries that were acknowledged before the first. */
  async pullChanges(): Promise<void> {
    const acknowledgedIds = this.listEntryIds('acknowledged');
    let page: Page;
    do {
      page = await this.fetchPage();
      if (page.resetRequired && this.checkpoint !== null) {
        await this.resetReplica();
        return this.pullChanges();
      }
      await this.storePage(page);
    } while (page.hasMore);
    this.context.dispatch(
      entryStatusChanged({ ids: acknowledgedIds, status: 'confirmed' }),
    );
  }

  private listEntryIds(status: OutboxStatus): string[] {
    return this.context
      .getState()
      .outbox.entries.filter(entry => entry.status === status)
      .map(entry => entry.id);
  }

  private async fetchPage(): Promise<Page> {
    const { api, dispatch, environment, getState } = this.context;
    const query = { since: this.checkpoint?.cursor };
    const startMs = environment.getTime();
    const page = await api.request(
      http => http.GET('/changes', { params: { query } }),
      PAGE_TIMEOUT_MS,
    );
    const endMs = environment.getTime();
    const serverTimeMs = Date.parse(page?.serverTime);
    if (Number.isNaN(serverTimeMs) || !Array.isArray(page.changes)) {
      throw new ApiError('unreachable', 'GET /changes returned no page');
    }
    const previousOffsetMs = getState().syncStatus.clockOffsetMs;
    if (
      previousOffsetMs === null ||
      Math.abs(endMs - startMs) <= MAX_PRECISE_ROUND_TRIP_MS
    ) {
      const clockOffsetMs = Math.round(serverTimeMs - (startMs + endMs) / 2);
      dispatch(syncStatusChanged({ clockOffsetMs, deviceTimeMs: endMs }));
    }
    return page;
  }

  /** A restored database may have lost acknowledged mutations, so they are sent again. */
  private async resetReplica(): Promise<void> {
    const { dispatch, storage } = this.context;
    const ids = [
      ...this.listEntryIds('acknowledged'),
      ...this.listEntryIds('confirmed'),
    ];
    dispatch(entryStatusChanged({ ids, status: 'pending' }));
    await this.listeners.onReset();
    this.checkpoint = null;
    dispatch(syncStatusChanged({ hasDownloaded: false }));
    dispatch(replicaCleared());
    await storage.deleteCheckpoint();
  }

  private async storePage(page: Page): Promise<void> {
    const { dispatch, getState, storage } = this.context;
    const previous = this.checkpoint;
    if (previous === null) {
      await storage.deleteReplica();
    }
    const status = {
      hasDownloaded: (previous?.hasDownloaded ?? false) || !page.hasMore,
      lastSyncedAt: page.hasMore
        ? (previous?.lastSyncedAt ?? null)
        : page.serverTime,
    };
    const { clockOffsetMs } = getState().syncStatus;
    const checkpoint = { ...status, clockOffsetMs, cursor: page.cursor };
    await storage.writePage(page.changes, checkpoint);
    this.checkpoint = checkpoint;

    const notifications = previous?.hasDownloaded
      ? this.listNewNotifications(page)
      : [];
    dispatch(changesStored(page.changes));
    dispatch(syncStatusChanged(status));
    notifications.forEach(this.listeners.onNotification);
    await this.deleteRemovedPhotos(page);
  }

  private listNewNotifications({ changes }: Page): Notification[] {
    const { server } = this.context.getState().replica;
    const knownNotifications = getTable(server, 'notification');
    return changes.flatMap(({ entity, id, record }) =>
      entity === 'notification' &&
      record?.readAt === null &&
      !knownNotifications.get(id)
        ? [record]
        : [],
    );
  }

  private deleteRemovedPhotos({ changes }: Page): Promise<void> {
    const queuedPhotos = this.context.getState().outbox.photos;
    return this.files.deleteFiles(
      changes
        .filter(({ entity, record }) => entity === 'photo' && record === null)
        .map(change => change.id)
        .filter(id => !queuedPhotos.get(id)),
    );
  }
}
