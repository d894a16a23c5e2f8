import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { IconTile, ListRow } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import type { SyncStatus } from '../../../redux/syncStatus/selectors';
import { formatCount } from '../../../utils/formatText';
import { formatRelativeTime } from '../../../utils/formatTime';

function summarizeQueue({ pendingCount, failedCount }: SyncStatus) {
  if (failedCount > 0) {
    const failed = `${formatCount(failedCount, 'change')} not sent`;
    const title =
      pendingCount > 0 ? `${failed}, ${pendingCount} waiting` : failed;
    return { icon: CircleAlert, tone: 'critical', title } as const;
  }
  if (pendingCount > 0) {
    const title = `${formatCount(pendingCount, 'change')} waiting to sync`;
    return { icon: CloudUpload, tone: 'major', title } as const;
  }
  const title = 'No changes waiting';
  return { icon: CloudCheck, tone: 'success', title } as const;
}

export function SyncStatusRow({ onPress }: { onPress(): void }) {
  const status = useSyncStatus();
  const now = useNow();
  const { icon, tone, title } = summarizeQueue(status);
  const lastSync = status.lastSyncedAt
    ? `last synced ${formatRelativeTime(status.lastSyncedAt, now)}`
    : 'not synced yet';
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={`${status.isOnline ? 'Online' : 'Offline'} · ${lastSync}`}
      onPress={onPress}
    />
  );
}
