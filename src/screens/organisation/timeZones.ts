// Hermes has no `Intl.supportedValuesOf`, so the zones come from a bundled list.
import { rawTimeZones } from '@vvo/tzdb';
import type { Option } from '../../components/ui';
import { compareIgnoringCase } from '../../utils/arrays';

export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/_/g, ' ');
}

/** Includes `currentZone`, which may be an alias that the list lacks, such as `UTC`. */
export function listTimeZoneOptions(currentZone: string | null): Option[] {
  const options: Option[] = rawTimeZones.map(zone => ({
    value: zone.name,
    label: formatTimeZone(zone.name),
    subtitle: `${zone.countryName} · ${zone.alternativeName} · ${zone.mainCities.join(', ')}`,
  }));
  if (currentZone && !options.some(option => option.value === currentZone)) {
    options.push({ value: currentZone, label: formatTimeZone(currentZone) });
  }
  return options.sort((a, b) => compareIgnoringCase(a.label, b.label));
}
