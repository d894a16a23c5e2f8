import { createId } from './ids';

/** The sources of non-determinism, which tests and simulations replace. */
export interface Environment {
  /** Device time in milliseconds since the epoch. It may be wrong, and may jump. */
  getTime(): number;
  /** Returns the function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
  /** Returns a number in [0, 1). */
  getRandom(): number;
  createId(): string;
}

export const systemEnvironment: Environment = {
  getTime: () => Date.now(),
  setTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
  getRandom: () => Math.random(),
  createId,
};
