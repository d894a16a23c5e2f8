import type { TechnicianWorkload } from '../../redux/workload/selectors';
import type { User } from '../../types/records';
import { createSearch } from '../../utils/search';

export const searchWorkloads = createSearch<TechnicianWorkload>(
  ({ technician }) => technician.name,
);

function countJobs({ workload }: TechnicianWorkload): number {
  return workload.ticketCount + workload.taskCount;
}

/** The technicians who belong to, or have work in, the regions of `viewer`. Overloaded first, then by job count. */
export function listTeamWorkloads(
  workloads: readonly TechnicianWorkload[],
  viewer: User,
): TechnicianWorkload[] {
  return workloads
    .filter(
      entry =>
        viewer.isAdmin ||
        countJobs(entry) > 0 ||
        entry.technician.regionIds.some(id => viewer.regionIds.includes(id)),
    )
    .sort(
      (left, right) =>
        Number(right.workload.isOverloaded) -
          Number(left.workload.isOverloaded) ||
        countJobs(right) - countJobs(left),
    );
}
