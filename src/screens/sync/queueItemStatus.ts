import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { IconComponent } from '../../components/ui';
import type { Tone } from '../../theme';
import type { QueueItem, QueueItemState } from '../../types/outbox';

interface QueueItemStatus {
  label: string;
  icon: IconComponent;
  tone: Tone;
}

const STATUSES: Record<QueueItemState, QueueItemStatus> = {
  waiting: { label: 'Waiting', icon: Clock, tone: 'major' },
  uploading: { label: 'Uploading', icon: CloudUpload, tone: 'info' },
  blocked: { label: 'On hold', icon: CirclePause, tone: 'neutral' },
  failed: { label: 'Not sent', icon: CircleAlert, tone: 'critical' },
};

export function getQueueItemStatus(item: QueueItem): QueueItemStatus {
  return item.isPhotoFailure
    ? { ...STATUSES.failed, label: 'Photo not sent' }
    : STATUSES[item.state];
}
