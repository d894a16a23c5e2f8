import { hash } from 'node:crypto';

/** Returns a number in [min, max) that depends only on `key`, whatever the order of the calls. */
export function getRandomNumber(key: string, min: number, max: number): number {
  const fraction = hash('sha256', key, 'buffer').readUInt32BE() / 2 ** 32;
  return min + fraction * (max - min);
}

export function pickRandomItem<Item>(
  key: string,
  items: readonly Item[],
): Item {
  return items[Math.floor(getRandomNumber(key, 0, items.length))] as Item;
}

export function roundNumber(value: number, decimalCount = 0): number {
  return Number(value.toFixed(decimalCount));
}
