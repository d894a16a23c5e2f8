import { useAppSelector } from '../../hooks/useAppSelector';
import { selectRegions } from '../../redux/team/selectors';
import type { User } from '../../types/records';

export function useRegionNames(member: User): string {
  const names = useAppSelector(selectRegions)
    .filter(region => member.regionIds.includes(region.id))
    .map(region => region.name);
  return member.isAdmin ? 'All regions' : names.join(', ') || 'No region';
}
