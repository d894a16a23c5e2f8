import { useNavigation } from '@react-navigation/native';
import { TaskRow } from '../../../components/tasks/TaskRow';
import { TicketRow } from '../../../components/tickets/TicketRow';
import { ListRow, RowGroup, SectionHeader } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectAgenda } from '../../../redux/home/selectors';
import { formatCount } from '../../../utils/formatText';

const MAX_ROWS_PER_KIND = 4;

/** The technician's work besides "Up next". */
export function TodaySection() {
  const navigation = useNavigation();
  const { upNext, tickets, tasks } = useAppSelector(selectAgenda);
  const otherTickets = tickets.filter(ticket => ticket !== upNext?.record);
  const otherTasks = tasks.filter(task => task !== upNext?.record);
  if (otherTickets.length + otherTasks.length === 0) {
    return null;
  }
  const hiddenTicketCount = otherTickets.length - MAX_ROWS_PER_KIND;
  const hiddenTaskCount = otherTasks.length - MAX_ROWS_PER_KIND;

  return (
    <>
      <SectionHeader
        title="Today"
        detail={`${formatCount(tickets.length, 'ticket')} · ${formatCount(tasks.length, 'task')}`}
      />
      <RowGroup>
        {otherTasks.slice(0, MAX_ROWS_PER_KIND).map(task => (
          <TaskRow key={task.id} task={task} />
        ))}
        {hiddenTaskCount > 0 && (
          <ListRow
            title={formatCount(hiddenTaskCount, 'more task')}
            titleColor="primary"
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Tasks', params: {} })
            }
          />
        )}
        {otherTickets.slice(0, MAX_ROWS_PER_KIND).map(ticket => (
          <TicketRow key={ticket.id} ticket={ticket} />
        ))}
        {hiddenTicketCount > 0 && (
          <ListRow
            title={formatCount(hiddenTicketCount, 'more ticket')}
            titleColor="primary"
            onPress={() =>
              navigation.navigate('Tabs', {
                screen: 'Tickets',
                params: { view: 'mine' },
              })
            }
          />
        )}
      </RowGroup>
    </>
  );
}
