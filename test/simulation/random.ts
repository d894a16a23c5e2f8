import { createHash } from 'node:crypto';
import { v4 } from 'uuid';

/** A reproducible random sequence: SHA-256 of the seed and a counter. */
export class Random {
  private counter = 0;

  constructor(private readonly seed: string) {}

  getFraction = (): number => this.getBytes().readUInt32BE() / 2 ** 32;

  createId = (): string => v4({ random: this.getBytes() });

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  getBoolean(probability = 0.5): boolean {
    return this.getFraction() < probability;
  }

  pickItem<T>(items: readonly [T, ...T[]]): T;
  pickItem<T>(items: readonly T[]): T | undefined;
  pickItem<T>(items: readonly T[]): T | undefined {
    return items[this.getInteger(0, items.length - 1)];
  }

  /** `weights` are non-negative integers. */
  pickKey<Key extends string>(weights: Record<Key, number>): Key {
    const keys = (Object.keys(weights) as Key[]).flatMap(key =>
      Array<Key>(weights[key]).fill(key),
    );
    return this.pickItem(keys) as Key;
  }

  private getBytes(): Buffer {
    this.counter += 1;
    return createHash('sha256').update(`${this.seed}/${this.counter}`).digest();
  }
}
