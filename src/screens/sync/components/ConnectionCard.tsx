import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Card, IconTile, ListRow, Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import type { SyncStatus } from '../../../redux/syncStatus/selectors';
import { formatRelativeTime } from '../../../utils/formatTime';

function describeConnection({ isOnline, pullError }: SyncStatus) {
  if (!isOnline) {
    const hint =
      'Your changes are safe on this phone, and will be sent when you are back online.';
    return { title: 'Offline', icon: CloudOff, tone: 'neutral', hint } as const;
  }
  if (pullError !== null) {
    return {
      title: 'Sync is delayed',
      icon: CloudAlert,
      tone: 'major',
      hint: pullError,
    } as const;
  }
  return { title: 'Online', icon: Cloud, tone: 'success', hint: null } as const;
}

export function ConnectionCard() {
  const status = useSyncStatus();
  const nowMs = useNow();
  const { title, icon, tone, hint } = describeConnection(status);
  const subtitle =
    status.lastSyncedAt === null
      ? 'Not synced yet'
      : `Last synced ${formatRelativeTime(status.lastSyncedAt, nowMs)}`;
  return (
    <Card gap="sm">
      <ListRow
        compact
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={icon} tone={tone} />}
      />
      {hint !== null && <Text variant="label">{hint}</Text>}
    </Card>
  );
}
