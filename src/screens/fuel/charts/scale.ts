const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const MIN_STEP = 10;

/** Three evenly spaced round values that span `min` to `max`. */
export type Ticks = readonly [number, number, number];

export function chooseTicks(min: number, max: number): Ticks {
  const halfSpan = Math.max(MIN_STEP, (max - min) / 2);
  const magnitude = 10 ** Math.floor(Math.log10(halfSpan));
  const start = Math.floor(min / magnitude) * magnitude;
  const minStep = Math.max(MIN_STEP, (max - start) / 2);
  const step =
    STEP_MULTIPLIERS.map(multiplier => multiplier * magnitude).find(
      candidate => candidate >= minStep,
    ) ?? 15 * magnitude;
  return [start, start + step, start + 2 * step];
}

/** Maps `domain` linearly onto `range`. */
export function createScale(
  [domainStart, domainEnd]: readonly [number, number],
  [rangeStart, rangeEnd]: readonly [number, number],
): (value: number) => number {
  const domainSpan = domainEnd - domainStart || 1;
  return value =>
    rangeStart + ((value - domainStart) / domainSpan) * (rangeEnd - rangeStart);
}
