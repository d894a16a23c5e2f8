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
  return `${formatNumber(litres, fractionDigits)} L`;
}

/** "35%". */
export function formatPercent(percent: number): string {
  return `${formatNumber(percent)}%`;
}

/** "420 m", "1.8 km", "344 km". */
export function formatDistance(distanceM: number): string {
  if (Math.round(distanceM) < 1000) {
    return `${formatNumber(distanceM)} m`;
  }
  return `${formatNumber(distanceM / 1000, distanceM < 100_000 ? 1 : 0)} km`;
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
