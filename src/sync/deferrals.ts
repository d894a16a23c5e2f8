const MAX_CONSECUTIVE_FAILURES = 3;

/**
 * Works through a queue whose items can fail temporarily. A failed item is skipped until the rest
 * have been tried, even across runs, so it cannot hold them up.
 */
export class Deferrals {
  private readonly ids = new Set<string>();
  private consecutiveFailureCount = 0;
  private failure: { error: unknown } | null = null;

  /**
   * Calls `processNext` until it returns false. Rejects, so that the caller backs off, if an item
   * was deferred in this run.
   */
  async drainQueue(
    processNext: (deferredIds: ReadonlySet<string>) => Promise<boolean>,
  ): Promise<void> {
    this.consecutiveFailureCount = 0;
    this.failure = null;
    for (;;) {
      if (await processNext(this.ids)) {
        continue;
      }
      if (this.ids.size === 0) {
        return;
      }
      this.ids.clear();
      this.throwIfFailed();
    }
  }

  recordSuccess(): void {
    this.consecutiveFailureCount = 0;
  }

  /** Throws `error` after several failures in a row, which suggest that the server is down. */
  defer(id: string, error: unknown): void {
    this.ids.add(id);
    this.failure = { error };
    this.consecutiveFailureCount += 1;
    if (this.consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) {
      throw error;
    }
  }

  private throwIfFailed(): void {
    if (this.failure !== null) {
      throw this.failure.error;
    }
  }
}
