import { useMemo } from 'react';
import type { Option } from '../../components/ui';
import { useRecords } from '../../hooks/useRecords';
import { useCurrentUser } from '../../hooks/useSession';
import { compareIgnoringCase } from '../../utils/arrays';

/** The regions of the signed-in user, by name. An administrator has all of them. */
export function useRegionOptions(): Option<string>[] {
  const regions = useRecords('region');
  const { isAdmin, regionIds } = useCurrentUser();
  return useMemo(
    () =>
      regions
        .filter(region => isAdmin || regionIds.includes(region.id))
        .map(region => ({ value: region.id, label: region.name }))
        .sort((left, right) => compareIgnoringCase(left.label, right.label)),
    [regions, isAdmin, regionIds],
  );
}
