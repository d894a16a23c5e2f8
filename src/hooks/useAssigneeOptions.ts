import { useMemo } from 'react';
import {
  selectTechnicianWorkloads,
  type TechnicianWorkload,
} from '../redux/workload/selectors';
import type { Site, User } from '../types/records';
import { formatWorkload } from '../utils/formatWorkload';
import { useAppSelector } from './useAppSelector';
import { useRecord } from './useRecords';

interface RankedAssignee {
  value: string;
  label: string;
  subtitle: string;
}

function getSortRank({ id, regionIds }: User, site: Site | undefined): number {
  if (id === site?.technicianId) {
    return 0;
  }
  return site && regionIds.includes(site.regionId) ? 1 : 2;
}

function buildOption(
  { technician, workload }: TechnicianWorkload,
  site: Site | undefined,
): RankedAssignee {
  const details = [
    technician.id === site?.technicianId && "Site's technician",
    formatWorkload(workload),
    workload.isOverloaded && 'Overloaded',
    technician.isInvitationPending && 'Not signed in yet',
  ];
  return {
    value: technician.id,
    label: technician.name,
    subtitle: details.filter(Boolean).join(' · '),
  };
}

/** Active technicians with their load for 7 days: the site's own first, then those of its region. */
export function useAssigneeOptions(
  siteId: string | null | undefined,
): RankedAssignee[] {
  const site = useRecord('site', siteId);
  const workloads = useAppSelector(selectTechnicianWorkloads);
  return useMemo(
    () =>
      [...workloads]
        .sort(
          (left, right) =>
            getSortRank(left.technician, site) -
            getSortRank(right.technician, site),
        )
        .map(entry => buildOption(entry, site)),
    [workloads, site],
  );
}
