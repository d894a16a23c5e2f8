import Ban from 'lucide-react-native/icons/ban';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import History from 'lucide-react-native/icons/history';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TicketIcon from 'lucide-react-native/icons/ticket';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { PhotoStrip } from '../../../components/photos/PhotoStrip';
import {
  InlineStatus,
  Text,
  TimelineItem,
  type IconComponent,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';
import { useRecordSyncState } from '../../../hooks/useSyncStatus';
import { getDistanceM, MAX_SITE_DISTANCE_M } from '../../../rules/distance';
import type { Tone } from '../../../theme';
import type { Photo, Ticket, TicketUpdate } from '../../../types/records';
import {
  formatDistance,
  getFirstName,
  UNKNOWN_USER_NAME,
} from '../../../utils/formatText';
import { formatDateTime } from '../../../utils/formatTime';
import { formatUpdateTitle } from '../timeline';

const APPEARANCES: Record<
  TicketUpdate['kind'],
  { icon: IconComponent; tone: Tone }
> = {
  created: { icon: TicketIcon, tone: 'major' },
  commented: { icon: MessageSquare, tone: 'info' },
  assigned: { icon: UserCheck, tone: 'info' },
  unassigned: { icon: UserX, tone: 'major' },
  started: { icon: Play, tone: 'minor' },
  resolved: { icon: Check, tone: 'success' },
  closed: { icon: CheckCheck, tone: 'success' },
  reopened: { icon: RotateCcw, tone: 'major' },
  cancelled: { icon: Ban, tone: 'neutral' },
  alarm_cleared: { icon: BellOff, tone: 'success' },
  alarm_raised: { icon: BellRing, tone: 'critical' },
  severity_raised: { icon: ChevronsUp, tone: 'critical' },
};

interface TimelineEntryProps {
  ticket: Ticket;
  update: TicketUpdate;
  archivedPhotos?: Photo[];
}

export function TimelineEntry({
  ticket,
  update,
  archivedPhotos,
}: TimelineEntryProps) {
  const { kind, authorId, text, photoIds, lat, lng, isSuperseded } = update;
  const site = useRecord('site', ticket.siteId);
  const author = useRecord('user', authorId);
  const assignee = useRecord('user', update.assigneeId);
  const syncState = useRecordSyncState(update.id);
  const now = useNow();

  const distanceM =
    site && lat !== null && lng !== null
      ? getDistanceM({ lat, lng }, site)
      : null;
  const authorName = author ? getFirstName(author.name) : UNKNOWN_USER_NAME;
  const detail = [
    authorId === null ? 'Automatic' : authorName,
    formatDateTime(update.at, now),
    distanceM !== null && `${formatDistance(distanceM)} from site`,
  ];
  const { icon, tone } = APPEARANCES[kind];

  return (
    <TimelineItem
      icon={icon}
      tone={isSuperseded ? 'neutral' : tone}
      title={formatUpdateTitle(update, ticket, assignee?.name)}
      detail={detail.filter(Boolean).join(' · ')}
    >
      {kind !== 'commented' && text !== '' && (
        <Text variant="body">{text}</Text>
      )}
      {photoIds.length > 0 && (
        <PhotoStrip photoIds={photoIds} archivedPhotos={archivedPhotos} />
      )}
      {distanceM !== null && distanceM > MAX_SITE_DISTANCE_M && (
        <InlineStatus
          tone="major"
          icon={MapPinX}
          message="Recorded away from the site"
        />
      )}
      {isSuperseded && (
        <InlineStatus icon={History} message="Superseded by a later change" />
      )}
      {/* The creation entry shares the ticket's id, and so the sync state of all its changes. */}
      {kind !== 'created' && syncState === 'pending' && (
        <InlineStatus tone="major" icon={CloudOff} message="Waiting to sync" />
      )}
      {kind !== 'created' && syncState === 'failed' && (
        <InlineStatus tone="critical" icon={CircleAlert} message="Not sent" />
      )}
    </TimelineItem>
  );
}
