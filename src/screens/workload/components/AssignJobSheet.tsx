import { AssignTaskSheet } from '../../../components/tasks/AssignTaskSheet';
import { AssignTicketSheet } from '../../../components/tickets/AssignTicketSheet';
import type { Job } from '../../../rules/workload';

interface AssignJobSheetProps {
  /** Null hides the sheet. */
  job: Job | null;
  onClose(): void;
}

export function AssignJobSheet({ job, onClose }: AssignJobSheetProps) {
  return (
    <>
      <AssignTicketSheet
        ticket={job?.kind === 'ticket' ? job.ticket : null}
        onClose={onClose}
      />
      <AssignTaskSheet
        task={job?.kind === 'task' ? job.task : null}
        onClose={onClose}
      />
    </>
  );
}
