import { useSiteOptions } from '../../hooks/useSiteOptions';
import { FilterChip } from '../ui';

interface SiteFilterChipProps {
  value: string | null;
  onChange(siteId: string | null): void;
}

export function SiteFilterChip(props: SiteFilterChipProps) {
  const siteOptions = useSiteOptions();
  return <FilterChip label="Site" options={siteOptions} {...props} />;
}
