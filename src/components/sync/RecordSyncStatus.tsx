import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useRecordQueueItems } from '../../hooks/useSyncStatus';
import { formatCount } from '../../utils/formatText';
import { InlineStatus, Notice } from '../ui';

interface RecordSyncProps {
  recordId: string;
}

function useRecordSyncSummary(recordId: string) {
  const items = useRecordQueueItems(recordId);
  const failedItem = items.find(item => item.state === 'failed');
  if (failedItem) {
    const message = `Not sent: ${failedItem.reason}`;
    return { tone: 'critical', icon: CircleAlert, message } as const;
  }
  if (items.length > 0) {
    const message = `${formatCount(items.length, 'change')} waiting to sync`;
    return { tone: 'major', icon: CloudOff, message } as const;
  }
  return null;
}

/** A line for a list card. */
export function RecordSyncStatus({ recordId }: RecordSyncProps) {
  const summary = useRecordSyncSummary(recordId);
  return summary && <InlineStatus {...summary} />;
}

/** A banner for a detail page; it opens the sync queue. */
export function RecordSyncNotice({ recordId }: RecordSyncProps) {
  const navigation = useNavigation();
  const summary = useRecordSyncSummary(recordId);
  return (
    summary && (
      <Notice {...summary} onPress={() => navigation.navigate('SyncQueue')} />
    )
  );
}
