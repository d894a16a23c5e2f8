import { selectRegions } from '../redux/team/selectors';
import { canManageRegion } from '../rules/team';
import { useAppSelector } from './useAppSelector';
import { useCurrentUser } from './useSession';

export function useManagedRegionOptions(): { value: string; label: string }[] {
  const manager = useCurrentUser();
  return useAppSelector(selectRegions)
    .filter(region => canManageRegion(manager, region.id))
    .map(region => ({ value: region.id, label: region.name }));
}
