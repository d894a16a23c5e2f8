import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useCallback, useMemo } from 'react';
import {
  Button,
  EmptyState,
  StackPage,
  useToast,
  VirtualList,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNow } from '../../hooks/useNow';
import { useIsLoading } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { useRuntime } from '../../hooks/useRuntime';
import {
  selectNotifications,
  selectUnreadNotifications,
} from '../../redux/notifications/selectors';
import { MAX_MUTATIONS_PER_SUBMIT } from '../../rules/limits';
import type { Notification } from '../../types/records';
import type { ScreenProps } from '../../types/routes';
import { splitIntoChunks } from '../../utils/arrays';
import { NotificationRow } from './components/NotificationRow';
import { getDeviceDate, groupByDay } from './sections';
import { useOpenNotification } from './useOpenNotification';

const getKey = (notification: Notification) => notification.id;

function MarkAllReadButton({
  notifications,
}: {
  notifications: readonly Notification[];
}) {
  const { getWorkspace } = useRuntime();
  const showToast = useToast();
  const { run, isRunning } = useAsyncAction(async () => {
    const inputs = notifications.map(
      ({ id }) => ({ type: 'notification.read', payload: { id } }) as const,
    );
    for (const chunk of splitIntoChunks(inputs, MAX_MUTATIONS_PER_SUBMIT)) {
      await getWorkspace().outbox.submit(chunk);
    }
  });

  async function markAllRead(): Promise<void> {
    const result = await run();
    if (!result.isSuccess) {
      showToast(result.message, 'critical');
    }
  }

  return (
    <Button
      variant="secondary"
      icon={CheckCheck}
      label="Mark all read"
      loading={isRunning}
      onPress={markAllRead}
    />
  );
}

export function NotificationListScreen({
  navigation,
}: ScreenProps<'Notifications'>) {
  const notifications = useAppSelector(selectNotifications);
  const unreadNotifications = useAppSelector(selectUnreadNotifications);
  const today = getDeviceDate(useNow());
  const isLoading = useIsLoading();
  const refresh = useRefresh();
  const openNotification = useOpenNotification();
  const sections = useMemo(
    () => groupByDay(notifications, today),
    [notifications, today],
  );
  const renderItem = useCallback(
    (notification: Notification) => (
      <NotificationRow notification={notification} onOpen={openNotification} />
    ),
    [openNotification],
  );
  const unreadCount = unreadNotifications.length;

  return (
    <StackPage
      title="Notifications"
      subtitle={unreadCount > 0 ? `${unreadCount} unread` : 'Nothing unread'}
      onBack={navigation.goBack}
      scroll={false}
      actions={
        unreadCount > 0 && (
          <MarkAllReadButton notifications={unreadNotifications} />
        )
      }
    >
      <VirtualList
        variant="rows"
        sections={sections}
        getKey={getKey}
        renderItem={renderItem}
        loading={isLoading}
        empty={
          <EmptyState
            icon={Bell}
            title="No notifications yet"
            message="Assignments, reminders and critical alarms on your sites will appear here."
          />
        }
        {...refresh}
      />
    </StackPage>
  );
}
