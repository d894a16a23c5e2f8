import { useMemo } from 'react';
import {
  selectActiveTechnicians,
  selectUnfinishedTasksByAssignee,
  selectUnresolvedTicketsByAssignee,
} from '../redux/workload/selectors';
import { formatCount } from '../utils/formatText';
import { useAppSelector } from './useAppSelector';
import { useRecord } from './useRecords';

interface AssigneeOption {
  value: string;
  label: string;
  subtitle: string;
}

/** Active technicians with their load: the site's own first, then those of its region. */
export function useAssigneeOptions(
  siteId: string | null | undefined,
): AssigneeOption[] {
  const site = useRecord('site', siteId);
  const technicians = useAppSelector(selectActiveTechnicians);
  const tickets = useAppSelector(selectUnresolvedTicketsByAssignee);
  const tasks = useAppSelector(selectUnfinishedTasksByAssignee);
  const siteTechnicianId = site?.technicianId;
  const regionId = site?.regionId;

  return useMemo(() => {
    const rankedOptions = technicians.map(({ id, name, regionIds }) => {
      const ticketCount = formatCount(tickets.get(id)?.length ?? 0, 'ticket');
      const load = `${ticketCount} · ${formatCount(tasks.get(id)?.length ?? 0, 'task')}`;
      if (id === siteTechnicianId) {
        return {
          rank: 0,
          value: id,
          label: name,
          subtitle: `Site's technician · ${load}`,
        };
      }
      const isInRegion = regionId !== undefined && regionIds.includes(regionId);
      return {
        rank: isInRegion ? 1 : 2,
        value: id,
        label: name,
        subtitle: load,
      };
    });
    return rankedOptions.sort((a, b) => a.rank - b.rank);
  }, [technicians, tickets, tasks, siteTechnicianId, regionId]);
}
