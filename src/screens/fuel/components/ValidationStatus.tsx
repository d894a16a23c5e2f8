import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { Notice, Pill } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useIsSupervisor } from '../../../hooks/useSession';
import { isFlagged, isFuelFill } from '../../../rules/validation';
import type { ValidatedRecord, Validation } from '../../../types/fuel';
import { formatDateTime } from '../../../utils/formatTime';
import { listFlagMessages } from '../flagMessages';
import { useAuthorName } from '../useAuthorName';

const VALIDATION_STYLES = {
  pending: { label: 'Pending', tone: 'neutral', icon: Hourglass },
  flagged: { label: 'Flagged', tone: 'major', icon: Flag },
  approved: { label: 'Approved', tone: 'success', icon: CircleCheck },
  rejected: { label: 'Rejected', tone: 'critical', icon: CircleX },
} as const;

export function ValidationPill({ validation }: { validation: Validation }) {
  return <Pill {...VALIDATION_STYLES[validation]} />;
}

function DecisionNotice({ record }: { record: ValidatedRecord }) {
  const nowMs = useNow();
  const isSupervisor = useIsSupervisor();
  const reviewerName = useAuthorName(record.decidedBy);
  const { label, ...style } = VALIDATION_STYLES[record.validation];

  if (record.decidedBy !== null && record.decidedAt !== null) {
    const decision = `${label} by ${reviewerName} · ${formatDateTime(record.decidedAt, nowMs)}`;
    return record.rejectReason === null ? (
      <Notice {...style} message={decision} />
    ) : (
      <Notice {...style} title={decision} message={record.rejectReason} />
    );
  }
  if (isFlagged(record)) {
    return isSupervisor ? null : (
      <Notice
        tone="major"
        icon={Hourglass}
        message="Flagged. A supervisor will review it."
      />
    );
  }
  const pendingMessage = isFuelFill(record)
    ? 'Pending until the receipt has been uploaded.'
    : 'Pending until it has been sent.';
  return (
    <Notice
      {...style}
      message={
        record.validation === 'pending'
          ? pendingMessage
          : 'Approved automatically: no check failed.'
      }
    />
  );
}

/** The record's validation state, and what its checks found. */
export function ValidationNotices({ record }: { record: ValidatedRecord }) {
  return (
    <>
      <DecisionNotice record={record} />
      {listFlagMessages(record).map(message => (
        <Notice
          key={message}
          tone={isFlagged(record) ? 'critical' : 'neutral'}
          icon={Flag}
          message={message}
        />
      ))}
    </>
  );
}
