import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo } from 'react';
import {
  Button,
  EmptyState,
  StackPage,
  VirtualList,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRefresh } from '../../hooks/useRefresh';
import { useSyncQueue } from '../../hooks/useSyncQueue';
import type { QueueItem } from '../../types/outbox';
import type { ScreenProps } from '../../types/routes';
import { formatCount } from '../../utils/formatText';
import { ConnectionCard } from './components/ConnectionCard';
import { QueueItemCard } from './components/QueueItemCard';

const getKey = (item: QueueItem) => item.id;
const renderItem = (item: QueueItem) => <QueueItemCard item={item} />;

function groupQueueIntoSections(items: readonly QueueItem[]) {
  return [
    {
      key: 'failed',
      title: 'Needs your attention',
      items: items.filter(item => item.state === 'failed'),
    },
    {
      key: 'pending',
      title: 'Waiting to sync',
      items: items.filter(item => item.state !== 'failed'),
    },
  ]
    .filter(section => section.items.length > 0)
    .map(section => ({
      ...section,
      detail: formatCount(section.items.length, 'change'),
    }));
}

export function SyncQueueScreen({ navigation }: ScreenProps<'SyncQueue'>) {
  const { items, syncNow } = useSyncQueue();
  const isHydrated = useAppSelector(state => state.syncStatus.isHydrated);
  const sync = useAsyncAction(syncNow);
  const refresh = useRefresh();
  const sections = useMemo(() => groupQueueIntoSections(items), [items]);
  return (
    <StackPage
      title="Sync queue"
      onBack={navigation.goBack}
      scroll={false}
      actions={
        <Button
          label="Sync now"
          icon={RefreshCw}
          loading={sync.isRunning}
          onPress={sync.run}
        />
      }
    >
      <VirtualList
        sections={sections}
        getKey={getKey}
        renderItem={renderItem}
        header={<ConnectionCard />}
        loading={!isHydrated}
        empty={
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title="Everything is sent"
            message="Work that you save without a connection waits here until it reaches the server."
          />
        }
        {...refresh}
      />
    </StackPage>
  );
}
