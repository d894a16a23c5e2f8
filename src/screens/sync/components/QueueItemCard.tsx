import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Card, IconTile, ListRow, Notice, Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import type { QueueItem } from '../../../types/outbox';
import { formatCount } from '../../../utils/formatText';
import { formatDateTime } from '../../../utils/formatTime';
import { getQueueItemStatus } from '../queueItemStatus';
import { FailedItemActions } from './FailedItemActions';

export const QueueItemCard = memo(function QueueItemCardContent({
  item,
}: {
  item: QueueItem;
}) {
  const navigation = useNavigation();
  const nowMs = useNow();
  const { label, icon, tone } = getQueueItemStatus(item);
  const details = [formatDateTime(item.mutation.occurredAt, nowMs)];
  if (item.unsentPhotoCount > 0) {
    details.push(formatCount(item.unsentPhotoCount, 'photo'));
  }
  return (
    <Card
      onPress={() => navigation.navigate('SyncItem', { itemId: item.id })}
      footer={item.state === 'failed' && <FailedItemActions item={item} />}
    >
      <ListRow
        compact
        chevron
        title={item.title}
        subtitle={item.subtitle}
        leading={<IconTile icon={icon} tone={tone} />}
      >
        <Text variant="label">
          <Text variant="label" color={tone}>
            {label}
          </Text>
          {` · ${details.join(' · ')}`}
        </Text>
      </ListRow>
      {item.reason !== null && <Notice tone={tone} message={item.reason} />}
    </Card>
  );
});
