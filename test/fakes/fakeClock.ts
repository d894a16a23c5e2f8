import { setImmediate } from 'node:timers/promises';
import type { Environment } from '../../src/utils/environment';
import { createId } from '../../src/utils/ids';

/** Enough turns of the event loop for several in-memory requests in a row. */
const FLUSH_TURN_COUNT = 20;

interface Timer {
  dueMs: number;
  callback(): void;
}

async function flushEventLoop(): Promise<void> {
  for (let turn = 0; turn < FLUSH_TURN_COUNT; turn++) {
    await setImmediate();
  }
}

/** An environment whose time moves only through `advance`. */
export class FakeClock implements Environment {
  /** How far the device's clock is ahead of the true time. */
  skewMs = 0;
  private timeMs: number;
  private readonly timers = new Set<Timer>();

  constructor(startMs: number) {
    this.timeMs = startMs;
  }

  getTrueTime = (): number => this.timeMs;
  getTime = (): number => this.timeMs + this.skewMs;
  getRandom = (): number => 0.5;
  createId = createId;

  setTimer = (callback: () => void, delayMs: number): (() => void) => {
    const timer = { dueMs: this.timeMs + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  };

  /** Fires the timers that come due, in order, letting the work of each run before the next. */
  async advance(durationMs: number): Promise<void> {
    const endMs = this.timeMs + durationMs;
    for (;;) {
      await flushEventLoop();
      const [timer] = [...this.timers].sort((a, b) => a.dueMs - b.dueMs);
      if (timer === undefined || timer.dueMs > endMs) {
        break;
      }
      this.timers.delete(timer);
      this.timeMs = timer.dueMs;
      timer.callback();
    }
    this.timeMs = endMs;
  }
}
