import { ApiError, isApiError, isRetryableStatus } from '../api/errors';
import type { components } from '../api/schema';
import { entryStatusChanged } from '../redux/outbox/slice';
import {
  dependsOnAny,
  isBackgroundEntry,
  listSendableEntries,
} from '../rules/outbox';
import type { OutboxEntry } from '../types/outbox';
import type { WorkspaceContext } from './context';
import { Deferrals } from './deferrals';
import type { WorkStore } from './workStore';

type MutationResult = components['schemas']['MutationResult'];

const MAX_BATCH_SIZE = 100;
const DEFAULT_REFUSAL = 'The server refused this change.';

interface BatchOutcome {
  acknowledgedIds: string[];
  refusedEntries: OutboxEntry[];
  deferredResult: MutationResult | null;
}

function sortResults(
  batch: readonly OutboxEntry[],
  results: readonly MutationResult[],
): BatchOutcome {
  const resultsById = new Map(results.map(result => [result.id, result]));
  const missingRecordIds = new Set<string>();
  const outcome: BatchOutcome = {
    acknowledgedIds: [],
    refusedEntries: [],
    deferredResult: null,
  };
  for (const entry of batch) {
    const result = resultsById.get(entry.id);
    if (result === undefined) {
      break;
    }
    if (isRetryableStatus(result.statusCode)) {
      outcome.deferredResult = result;
      break;
    }
    if (result.statusCode < 300) {
      outcome.acknowledgedIds.push(entry.id);
      continue;
    }
    // An entry that depends on a refused `create` waits with that `create`.
    if (!dependsOnAny(entry, missingRecordIds)) {
      const failureReason = result.error?.message ?? DEFAULT_REFUSAL;
      outcome.refusedEntries.push({
        ...entry,
        status: 'failed',
        failureReason,
      });
    }
    entry.createdIds.forEach(id => missingRecordIds.add(id));
  }
  return outcome;
}

/** Sends pending mutations to `POST /sync`. */
export class OutboxRunner {
  private readonly context: WorkspaceContext;
  private readonly work: WorkStore;
  private readonly onProgress: () => void;
  private readonly deferrals = new Deferrals();
  private batchSize = MAX_BATCH_SIZE;

  constructor(
    context: WorkspaceContext,
    work: WorkStore,
    onProgress: () => void,
  ) {
    this.context = context;
    this.work = work;
    this.onProgress = onProgress;
  }

  /** Rejects if something is left that needs a retry. */
  async sendPendingEntries(): Promise<void> {
    await this.deferrals.drainQueue(async deferredIds => {
      const { entries, photos } = this.context.getState().outbox;
      const sendable = listSendableEntries(entries, photos, deferredIds);
      if (sendable.length > 0) {
        await this.sendBatch(sendable.slice(0, this.batchSize));
      }
      return sendable.length > 0;
    });
    this.batchSize = MAX_BATCH_SIZE;
  }

  private async sendBatch(batch: readonly OutboxEntry[]): Promise<void> {
    let results: MutationResult[];
    try {
      results = await this.postBatch(batch);
    } catch (error) {
      if (!isApiError(error, 'tooLarge')) {
        throw error;
      }
      if (batch.length > 1) {
        this.batchSize = Math.ceil(batch.length / 2);
        return;
      }
      // A mutation that is too large on its own would otherwise stop the queue for good.
      const body = { code: 'too_large', message: error.userMessage };
      results = batch.map(({ id }) => ({ id, statusCode: 413, error: body }));
    }
    await this.recordOutcome(sortResults(batch, results));
  }

  private async postBatch(
    batch: readonly OutboxEntry[],
  ): Promise<MutationResult[]> {
    const { api, services } = this.context;
    const body = {
      deviceId: await services.deviceInfo.getDeviceId(),
      appVersion: services.deviceInfo.appVersion,
      mutations: batch.map(entry => entry.mutation),
    };
    const response = await api.request(http => http.POST('/sync', { body }));
    if (response?.results?.[0]?.id !== batch[0]?.id) {
      throw new ApiError('unreachable', 'POST /sync returned no first result');
    }
    return response.results;
  }

  private async recordOutcome(outcome: BatchOutcome): Promise<void> {
    const { acknowledgedIds, refusedEntries, deferredResult } = outcome;
    if (acknowledgedIds.length > 0) {
      this.context.dispatch(
        entryStatusChanged({ ids: acknowledgedIds, status: 'acknowledged' }),
      );
      this.deferrals.recordSuccess();
      this.onProgress();
    }
    if (refusedEntries.length > 0) {
      await this.work.commit(() => ({
        entries: Object.fromEntries(
          refusedEntries.map(entry => [
            entry.id,
            isBackgroundEntry(entry) ? null : entry,
          ]),
        ),
      }));
      // A refusal usually means that the replica is behind.
      this.onProgress();
    }
    if (deferredResult !== null) {
      const { id, statusCode } = deferredResult;
      this.deferrals.defer(
        id,
        new Error(`Mutation id=${id} failed with statusCode=${statusCode}`),
      );
    }
  }
}
