import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { formatCount } from '../../utils/formatText';
import { Notice } from '../ui';

/** Shown on every tab while the phone is offline or holds unsent work. */
export function SyncBanner() {
  const navigation = useNavigation();
  const { isOnline, pendingCount, failedCount } = useSyncStatus();
  const openQueue = () => navigation.navigate('SyncQueue');
  const pendingChanges = formatCount(pendingCount, 'change');

  if (failedCount > 0) {
    const message = `${formatCount(failedCount, 'change')} could not be sent`;
    return (
      <Notice
        tone="critical"
        icon={CircleAlert}
        message={message}
        onPress={openQueue}
      />
    );
  }
  if (!isOnline) {
    const message =
      pendingCount > 0
        ? `Offline · ${pendingChanges} saved on this phone`
        : 'Offline · you can keep working';
    return (
      <Notice
        tone="dark"
        icon={CloudOff}
        message={message}
        onPress={openQueue}
      />
    );
  }
  if (pendingCount > 0) {
    const message = `Sending ${pendingChanges}…`;
    return (
      <Notice
        tone="info"
        icon={CloudUpload}
        message={message}
        onPress={openQueue}
      />
    );
  }
  return null;
}
