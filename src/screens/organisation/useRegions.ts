import type { Option } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCurrentUser } from '../../hooks/useSession';
import { selectRegions } from '../../redux/team/selectors';
import { canManageRegion } from '../../rules/team';
import type { User } from '../../types/records';

export function useManagedRegionOptions(): Option[] {
  const manager = useCurrentUser();
  return useAppSelector(selectRegions)
    .filter(region => canManageRegion(manager, region.id))
    .map(region => ({ value: region.id, label: region.name }));
}

export function useRegionNames(member: User): string {
  const names = useAppSelector(selectRegions)
    .filter(region => member.regionIds.includes(region.id))
    .map(region => region.name);
  return member.isAdmin ? 'All regions' : names.join(', ') || 'No region';
}
