import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import { Button, Row } from '../../../components/ui';
import { useTaskName } from '../../../hooks/useTaskName';
import type {
  ChecklistAnswerInput,
  ChecklistItem,
  ScheduledTask,
} from '../../../types/tasks';
import { describeFailedItem } from '../answerText';

interface RaiseTicketButtonProps {
  task: ScheduledTask;
  item: ChecklistItem;
  answer: ChecklistAnswerInput;
}

/** Opens a ticket that is prefilled from a failed item. */
export function RaiseTicketButton({
  task,
  item,
  answer,
}: RaiseTicketButtonProps) {
  const navigation = useNavigation();
  const taskName = useTaskName(task);
  return (
    <Row>
      <Button
        variant="link"
        icon={Ticket}
        label="Raise a ticket"
        accessibilityLabel={`Raise a ticket: ${item.label}`}
        onPress={() =>
          navigation.navigate('TicketCreate', {
            siteId: task.siteId,
            ...describeFailedItem(taskName, item, answer),
          })
        }
      />
    </Row>
  );
}
