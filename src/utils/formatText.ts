/** Shown for a user whose record is not in the replica. */
export const UNKNOWN_USER_NAME = 'A colleague';

const numberFormats = new Map<number, Intl.NumberFormat>();

/** "1,250" or "48.2". */
export function formatNumber(value: number, maximumFractionDigits = 0): string {
  let numberFormat = numberFormats.get(maximumFractionDigits);
  if (numberFormat === undefined) {
    numberFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits });
    numberFormats.set(maximumFractionDigits, numberFormat);
  }
  const text = numberFormat.format(value);
  return text === '-0' ? '0' : text;
}

/** "48.2 V", with a non-breaking space, so that a line never ends between the two. */
export function formatQuantity(
  value: number,
  unit: string,
  maximumFractionDigits = 0,
): string {
  return `${formatNumber(value, maximumFractionDigits)}\u00a0${unit}`;
}

/** "1 day", "3 days". */
export function formatDayCount(dayCount: number): string {
  return formatQuantity(dayCount, dayCount === 1 ? 'day' : 'days');
}

/** "1 site", "3 sites". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "1,250 L". */
export function formatLitres(litres: number, fractionDigits = 0): string {
  return formatQuantity(litres, 'L', fractionDigits);
}

/** "35%". */
export function formatPercent(percent: number): string {
  return `${formatNumber(percent)}%`;
}

/** "420 m", "1.8 km", "344 km". */
export function formatDistance(distanceM: number): string {
  if (Math.round(distanceM) < 1000) {
    return formatQuantity(distanceM, 'm');
  }
  return formatQuantity(distanceM / 1000, 'km', distanceM < 100_000 ? 1 : 0);
}

/** "48.85660, 2.35220". */
export function formatCoordinates(point: { lat: number; lng: number }): string {
  return `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`;
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? '';
}

/** "Amina Okafor" becomes "Amina O.". */
export function formatShortName(name: string): string {
  const [firstName = '', ...otherNames] = name.trim().split(/\s+/);
  const [lastInitial] = Array.from(otherNames.at(-1) ?? '');
  return lastInitial === undefined ? firstName : `${firstName} ${lastInitial}.`;
}
