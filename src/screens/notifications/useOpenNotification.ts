import { useNavigation } from '@react-navigation/native';
import { useToast } from '../../components/ui';
import { useRuntime } from '../../hooks/useRuntime';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useSubmitMutation } from '../../hooks/useSubmitMutation';
import { selectRecord } from '../../redux/replica/selectors';
import type { Notification } from '../../types/records';
import type { SiteDetailTab } from '../../types/routes/sites';

type SiteEntity = Exclude<Notification['targetEntity'], 'user'>;

const FALLBACKS: Record<SiteEntity, { noun: string; tab: SiteDetailTab }> = {
  alarm: { noun: 'alarm', tab: 'alarms' },
  ticket: { noun: 'ticket', tab: 'tickets' },
  scheduledTask: { noun: 'task', tab: 'tasks' },
  fuelFill: { noun: 'fuel fill', tab: 'fuel' },
  powerReading: { noun: 'reading', tab: 'fuel' },
};

/** Returns a function that marks a notification as read and opens its record, or else its site. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useNavigation();
  const showToast = useToast();
  const { store } = useRuntime();
  const { submit } = useSubmitMutation();

  const openRecord: Record<SiteEntity, (id: string) => void> = {
    alarm: alarmId => navigation.navigate('AlarmDetail', { alarmId }),
    ticket: ticketId => navigation.navigate('TicketDetail', { ticketId }),
    scheduledTask: taskId => navigation.navigate('TaskDetail', { taskId }),
    fuelFill: fillId => navigation.navigate('FuelFillDetail', { fillId }),
    powerReading: readingId =>
      navigation.navigate('ReadingDetail', { readingId }),
  };

  function openTarget({
    kind,
    targetEntity,
    targetId,
    siteId,
  }: Notification): void {
    const state = store.getState();
    if (kind === 'work_returned') {
      navigation.navigate('Workload');
    } else if (targetEntity === 'user') {
      // One notification for several tasks targets their assignee.
      navigation.navigate('Tabs', { screen: 'Tasks' });
    } else if (selectRecord(state, targetEntity, targetId)) {
      openRecord[targetEntity](targetId);
    } else {
      const { noun, tab } = FALLBACKS[targetEntity];
      const site = selectRecord(state, 'site', siteId);
      showToast(`This ${noun} is no longer available`, 'info');
      if (site) {
        navigation.navigate('SiteDetail', { siteId: site.id, tab });
      }
    }
  }

  return useStableCallback((notification: Notification) => {
    if (notification.readAt === null) {
      // If this cannot be stored, the notification stays unread; the record still opens.
      submit({ type: 'notification.read', payload: { id: notification.id } });
    }
    openTarget(notification);
  });
}
