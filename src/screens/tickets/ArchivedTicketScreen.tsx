import { StackPage } from '../../components/ui';
import { formatTicketHeading } from '../../rules/tickets';
import type { ScreenProps } from '../../types/routes';
import { TicketSummary } from './components/TicketSummary';
import { TicketTimeline } from './components/TicketTimeline';
import { formatTicketOrigin } from './timeline';

export function ArchivedTicketScreen({
  route,
  navigation,
}: ScreenProps<'ArchivedTicket'>) {
  const { ticket, updates, photos } = route.params;
  return (
    <StackPage
      title={formatTicketHeading(ticket)}
      subtitle={formatTicketOrigin(ticket)}
      onBack={navigation.goBack}
    >
      <TicketSummary ticket={ticket} />
      <TicketTimeline
        ticket={ticket}
        updates={updates}
        archivedPhotos={photos}
      />
    </StackPage>
  );
}
