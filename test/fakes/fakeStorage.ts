import type { KeyValueStore } from '../../src/services/types';

const MAX_KEY_COUNT = 998;

/** AsyncStorage in memory. Each call is atomic, as it is on a phone. */
export class FakeStorage implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** Makes writes that add data fail. */
  isFull = false;
  isUnreadable = false;
  /** Every write after this many more fails, as if the app had been killed. */
  remainingWriteCount = Infinity;

  async getItem(key: string): Promise<string | null> {
    return (await this.getMany([key]))[key] ?? null;
  }

  setItem(key: string, value: string): Promise<void> {
    return this.setMany({ [key]: value });
  }

  removeItem(key: string): Promise<void> {
    return this.removeMany([key]);
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    this.assertReadable();
    this.assertKeyCount(keys.length);
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.countWrite(Object.keys(entries).length);
    if (this.isFull) {
      throw new Error('database or disk is full');
    }
    Object.entries(entries).forEach(([key, value]) =>
      this.values.set(key, value),
    );
  }

  async removeMany(keys: string[]): Promise<void> {
    this.countWrite(keys.length);
    keys.forEach(key => this.values.delete(key));
  }

  async getAllKeys(): Promise<string[]> {
    this.assertReadable();
    return [...this.values.keys()];
  }

  private assertReadable(): void {
    if (this.isUnreadable) {
      throw new Error('disk I/O error');
    }
  }

  private assertKeyCount(keyCount: number): void {
    if (keyCount > MAX_KEY_COUNT) {
      throw new Error(`too many SQL variables: keyCount=${keyCount}`);
    }
  }

  private countWrite(keyCount: number): void {
    this.assertKeyCount(keyCount);
    if (this.remainingWriteCount <= 0) {
      throw new Error('remainingWriteCount is exhausted');
    }
    this.remainingWriteCount -= 1;
  }
}
