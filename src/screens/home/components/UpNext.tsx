import { useNavigation } from '@react-navigation/native';
import { SeverityPill } from '../../../components/SeverityPill';
import { TaskStatePill } from '../../../components/tasks/TaskBadges';
import { getTicketTiming } from '../../../components/tickets/ticketTiming';
import { Card, Text, useToast } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useNow } from '../../../hooks/useNow';
import { useStartTask } from '../../../hooks/useStartTask';
import { useStartTicket } from '../../../hooks/useStartTicket';
import { useTaskName } from '../../../hooks/useTaskName';
import { selectAgenda } from '../../../redux/home/selectors';
import { TASK_TYPE_LABELS } from '../../../rules/tasks';
import type { Ticket } from '../../../types/records';
import type { ScheduledTask } from '../../../types/tasks';
import { UpNextCard } from './UpNextCard';

function UpNextTicket({ ticket }: { ticket: Ticket }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const nowMs = useNow();
  const { start, isStarting, location } = useStartTicket(ticket);
  const isStarted = ticket.status === 'in_progress';
  const openTicket = () =>
    navigation.navigate('TicketDetail', { ticketId: ticket.id });

  async function startTicket(): Promise<void> {
    const result = await start();
    if (result.isSuccess) {
      showToast('Work started');
      openTicket();
    } else {
      showToast(result.message, 'critical');
    }
  }

  return (
    <UpNextCard
      title={ticket.title}
      siteId={ticket.siteId}
      timing={getTicketTiming(ticket, nowMs).summary}
      badge={<SeverityPill severity={ticket.severity} />}
      location={location}
      isStarted={isStarted}
      isStarting={isStarting}
      onStart={isStarted ? openTicket : startTicket}
      onOpen={openTicket}
    />
  );
}

function UpNextTask({ task }: { task: ScheduledTask }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const title = useTaskName(task);
  const { start, isAvailable, isStarted, isStarting, location } =
    useStartTask(task);
  const openTask = () => navigation.navigate('TaskDetail', { taskId: task.id });

  async function startTask(): Promise<void> {
    const result = await start();
    if (!result.isSuccess) {
      showToast(result.message, 'critical');
    }
  }

  return (
    <UpNextCard
      title={title}
      siteId={task.siteId}
      timing={TASK_TYPE_LABELS[task.type].toLowerCase()}
      badge={<TaskStatePill task={task} />}
      location={location}
      isStarted={isStarted}
      isStarting={isStarting}
      onStart={isAvailable ? startTask : openTask}
      onOpen={openTask}
    />
  );
}

export function UpNext() {
  const { upNext } = useAppSelector(selectAgenda);
  if (upNext === null) {
    return (
      <Card variant="hero" gap="xs">
        <Text role="heading" variant="heading" color="inverse">
          You’re all caught up
        </Text>
        <Text color="inverse">
          Your next ticket or task will appear here as soon as it is assigned.
        </Text>
      </Card>
    );
  }
  return upNext.kind === 'ticket' ? (
    <UpNextTicket key={upNext.record.id} ticket={upNext.record} />
  ) : (
    <UpNextTask key={upNext.record.id} task={upNext.record} />
  );
}
