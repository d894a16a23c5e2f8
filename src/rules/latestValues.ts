import type { PowerReading, SiteConsumption } from '../types/fuel';
import { compareTimestamps, sortNewestFirst } from '../utils/arrays';

type PowerMeasure = 'gridKwh' | 'dgRunHours' | 'batteryV';

export function isNewer(
  value: { at: string },
  other: { at: string } | null | undefined,
): boolean {
  return !other || compareTimestamps(value.at, other.at) > 0;
}

/** Only the server knows which values of a flagged reading still count. */
export function isTrustedReading({
  source,
  validation,
}: PowerReading): boolean {
  return (
    source === 'manual' &&
    (validation === 'pending' || validation === 'approved')
  );
}

/** The server's latest value, unless one of the site's `readings` is newer. */
export function getLatestValue(
  measure: PowerMeasure,
  consumption: SiteConsumption | undefined,
  readings: readonly PowerReading[],
): SiteConsumption[PowerMeasure] {
  const analysedValue = consumption?.[measure] ?? null;
  const [recordedValue] = sortNewestFirst(
    readings
      .filter(isTrustedReading)
      .flatMap(({ at, [measure]: value }) =>
        value === null ? [] : [{ at, value }],
      ),
  );
  return recordedValue && isNewer(recordedValue, analysedValue)
    ? recordedValue
    : analysedValue;
}
