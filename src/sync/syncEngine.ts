import { selectValidToken } from '../redux/session/selectors';
import { syncStatusChanged } from '../redux/syncStatus/slice';
import { getUserMessage } from '../utils/errors';
import type { WorkspaceContext } from './context';
import { RetryingTask } from './retryingTask';

export interface SyncOperations {
  sendPendingEntries(): Promise<void>;
  uploadPendingPhotos(): Promise<void>;
  pullChanges(): Promise<void>;
  removeFinishedEntries(): Promise<void>;
}

/** Schedules sending, uploading and pulling. They run independently, each with its own backoff. */
export class SyncEngine {
  private readonly context: WorkspaceContext;
  private readonly operations: SyncOperations;
  private readonly sendTask: RetryingTask;
  private readonly uploadTask: RetryingTask;
  private readonly pullTask: RetryingTask;
  private readonly tasks: RetryingTask[];

  constructor(context: WorkspaceContext, operations: SyncOperations) {
    this.context = context;
    this.operations = operations;
    this.sendTask = this.createTask(() => this.send());
    this.uploadTask = this.createTask(operations.uploadPendingPhotos);
    this.pullTask = this.createTask(() => this.pull());
    this.tasks = [this.sendTask, this.uploadTask, this.pullTask];
  }

  requestSend(): void {
    this.sendTask.run();
  }

  requestUpload(): void {
    this.uploadTask.run();
  }

  /** Resolves after a pull that started after this call, whether or not it succeeded. */
  requestPull(): Promise<void> {
    return this.pullTask.run();
  }

  /** Tries everything now, whatever its backoff. */
  syncNow(): void {
    this.tasks.forEach(task => task.run());
  }

  /** Resolves when nothing is running. Retries may still be scheduled. */
  async waitUntilIdle(): Promise<void> {
    while (this.tasks.some(task => task.isRunning)) {
      await Promise.all(this.tasks.map(task => task.waitUntilIdle()));
    }
  }

  stop(): void {
    this.tasks.forEach(task => task.stop());
  }

  /** A task is paused until the stored data is loaded, and while the session is expired. */
  private createTask(operation: () => Promise<void>): RetryingTask {
    return new RetryingTask(async () => {
      const state = this.context.getState();
      if (state.syncStatus.isHydrated && selectValidToken(state) !== null) {
        await operation();
      }
    }, this.context.environment);
  }

  private async send(): Promise<void> {
    const { dispatch, getState } = this.context;
    const { entries } = getState().outbox;
    const isSending = entries.some(entry => entry.status === 'pending');
    dispatch(syncStatusChanged({ isSending }));
    try {
      await this.operations.sendPendingEntries();
    } finally {
      dispatch(syncStatusChanged({ isSending: false }));
    }
  }

  private async pull(): Promise<void> {
    const { dispatch, getState } = this.context;
    const wasOnline = getState().syncStatus.isOnline;
    try {
      await this.operations.pullChanges();
      await this.operations.removeFinishedEntries();
    } catch (error) {
      dispatch(syncStatusChanged({ pullError: getUserMessage(error) }));
      throw error;
    }
    dispatch(syncStatusChanged({ pullError: null }));
    if (!wasOnline) {
      this.requestSend();
      this.requestUpload();
    }
  }
}
