import { Card, SectionHeader } from '../../../components/ui';
import type { Photo, Ticket, TicketUpdate } from '../../../types/records';
import { sortTimeline } from '../timeline';
import { TimelineEntry } from './TimelineEntry';

interface TicketTimelineProps {
  ticket: Ticket;
  updates: readonly TicketUpdate[];
  archivedPhotos?: Photo[];
}

export function TicketTimeline({
  updates,
  ...entryProps
}: TicketTimelineProps) {
  if (updates.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Timeline" />
      <Card>
        {sortTimeline(updates).map(update => (
          <TimelineEntry key={update.id} update={update} {...entryProps} />
        ))}
      </Card>
    </>
  );
}
