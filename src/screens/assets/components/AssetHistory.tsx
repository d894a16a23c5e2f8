import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import { HistoryFooter } from '../../../components/HistoryFooter';
import {
  Card,
  Notice,
  SectionHeader,
  Text,
  TimelineItem,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';
import { useRecordQueueItems } from '../../../hooks/useSyncStatus';
import type { AssetEvent } from '../../../types/assets';
import { formatDateTime } from '../../../utils/formatTime';
import { getEventDisplay } from '../eventDisplay';
import { useAssetEvents } from '../useAssetEvents';

function EventItem({ event }: { event: AssetEvent }) {
  const author = useRecord('user', event.userId);
  const time = formatDateTime(event.at, useNow());
  return (
    <TimelineItem
      {...getEventDisplay(event)}
      detail={author ? `${author.name} · ${time}` : time}
    >
      {event.duplicateSiteCode && (
        <Notice
          tone="major"
          icon={Copy}
          message={`This serial was also registered at ${event.duplicateSiteCode}`}
        />
      )}
    </TimelineItem>
  );
}

export function AssetHistory({ assetId }: { assetId: string }) {
  const nowMs = useNow();
  const { events, ...history } = useAssetEvents(assetId);
  // The server writes the events, so a queued change has none yet.
  const queuedItems = useRecordQueueItems(assetId)
    .filter(item => item.state !== 'failed')
    .reverse();

  return (
    <>
      <SectionHeader title="History" />
      <Card>
        {queuedItems.map(({ id, title, mutation }) => (
          <TimelineItem
            key={id}
            icon={CloudOff}
            tone="major"
            title={title}
            detail={`Saved on this phone · ${formatDateTime(mutation.occurredAt, nowMs)}`}
          />
        ))}
        {events.map(event => (
          <EventItem key={event.id} event={event} />
        ))}
        {events.length + queuedItems.length === 0 && (
          <Text variant="label">
            Status changes, audits and moves appear here.
          </Text>
        )}
      </Card>
      {history.hasMore && <HistoryFooter subject="history" history={history} />}
    </>
  );
}
