import { ApiError } from '../api/errors';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/durations';
import type { Environment } from '../utils/environment';

const INITIAL_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = MINUTE_MS;
const MAX_RETRY_AFTER_MS = HOUR_MS;

/** Exponential backoff, between half and all of the interval for `failureCount`. */
export function getBackoffMs(failureCount: number, random: number): number {
  const intervalMs = Math.min(
    MAX_BACKOFF_MS,
    INITIAL_BACKOFF_MS * 2 ** (failureCount - 1),
  );
  return Math.round((intervalMs * (1 + random)) / 2);
}

/** Runs an operation on request, one run at a time, and again with backoff while it rejects. */
export class RetryingTask {
  private readonly operation: () => Promise<void>;
  private readonly environment: Environment;
  private currentRun: Promise<void> | null = null;
  private isRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private cancelRetry = () => {};

  constructor(operation: () => Promise<void>, environment: Environment) {
    this.operation = operation;
    this.environment = environment;
  }

  get isRunning(): boolean {
    return this.currentRun !== null;
  }

  /** Runs now, or once more after the current run. Resolves when idle, and never rejects. */
  run(): Promise<void> {
    this.isRequested = true;
    // Starting in a microtask lets `operation` call `run` without starting a second loop.
    this.currentRun ??= Promise.resolve().then(() => this.runWhileRequested());
    return this.currentRun;
  }

  async waitUntilIdle(): Promise<void> {
    await this.currentRun;
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetry();
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRequested && !this.isStopped) {
      this.isRequested = false;
      this.cancelRetry();
      try {
        await this.operation();
        this.failureCount = 0;
      } catch (error) {
        this.scheduleRetry(error);
      }
    }
    this.currentRun = null;
  }

  private scheduleRetry(error: unknown): void {
    if (this.isStopped) {
      return;
    }
    this.failureCount += 1;
    const delayMs = Math.max(
      getBackoffMs(this.failureCount, this.environment.getRandom()),
      error instanceof ApiError
        ? Math.min(error.retryAfterMs, MAX_RETRY_AFTER_MS)
        : 0,
    );
    this.cancelRetry = this.environment.setTimer(() => this.run(), delayMs);
  }
}
