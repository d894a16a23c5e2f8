import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import { describeFailedItem } from '../../../components/tasks/answerText';
import { Button, Row } from '../../../components/ui';
import { useRelatedRecords } from '../../../hooks/useRecords';
import { useTaskName } from '../../../hooks/useTaskName';
import { isTicketOpen } from '../../../rules/tickets';
import type {
  ChecklistAnswerInput,
  ChecklistItem,
  ScheduledTask,
} from '../../../types/tasks';

interface RaiseTicketButtonProps {
  task: ScheduledTask;
  item: ChecklistItem;
  answer: ChecklistAnswerInput;
}

/** Prefills a ticket from a failed item, or links to the site's open ticket with that title. */
export function RaiseTicketButton({
  task,
  item,
  answer,
}: RaiseTicketButtonProps) {
  const navigation = useNavigation();
  const prefill = describeFailedItem(useTaskName(task), item, answer);
  const siteTickets = useRelatedRecords('ticket', 'siteId', task.siteId);
  const existingTicket = siteTickets.find(
    ticket => isTicketOpen(ticket) && ticket.title === prefill.title,
  );
  const label = existingTicket ? 'View open ticket' : 'Raise ticket';

  function openTicket(): void {
    if (existingTicket) {
      navigation.navigate('TicketDetail', { ticketId: existingTicket.id });
    } else {
      navigation.navigate('TicketCreate', { siteId: task.siteId, ...prefill });
    }
  }

  return (
    <Row>
      <Button
        variant="link"
        icon={Ticket}
        label={label}
        accessibilityLabel={`${label}: ${item.label}`}
        onPress={openTicket}
      />
    </Row>
  );
}
