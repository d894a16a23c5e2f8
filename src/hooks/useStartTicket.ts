import type { Ticket } from '../types/records';
import { useAsyncAction, type ActionResult } from './useAsyncAction';
import { useFieldLocation, type FieldLocation } from './useFieldLocation';
import { useRuntime } from './useRuntime';

export interface TicketStarter {
  isStarting: boolean;
  location: FieldLocation;
  /** Gets a GPS fix, then stores the start. Never rejects. */
  start(): Promise<ActionResult<void>>;
}

export function useStartTicket(ticket: Ticket): TicketStarter {
  const { getWorkspace } = useRuntime();
  const location = useFieldLocation({ startsOnMount: false });
  const { run, isRunning } = useAsyncAction(async () => {
    await getWorkspace().outbox.submit({
      type: 'ticket.start',
      payload: { id: ticket.id, baseUpdateId: ticket.statusUpdateId },
      location: await location.requirePosition(),
    });
  });
  return { isStarting: isRunning, location, start: run };
}
