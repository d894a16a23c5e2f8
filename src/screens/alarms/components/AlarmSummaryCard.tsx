import { getAlarmTitle } from '../../../components/alarms/alarmText';
import { SeverityPill } from '../../../components/SeverityPill';
import {
  Card,
  Divider,
  Grid,
  LabeledValue,
  Pill,
  Row,
  Text,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';
import { isAlarmOpen } from '../../../rules/alarms';
import type { Alarm } from '../../../types/records';
import { formatCount, UNKNOWN_USER_NAME } from '../../../utils/formatText';
import { formatDateTime } from '../../../utils/formatTime';

const SOURCE_LABELS: Record<Alarm['source'], string> = {
  integration: 'Monitoring',
  manual: 'Raised by hand',
};

function AlarmStatusBadge({ alarm }: { alarm: Alarm }) {
  if (!isAlarmOpen(alarm)) {
    return <Pill tone="success" label="Cleared" />;
  }
  return alarm.acknowledgedBy === null ? (
    <Pill tone="neutral" label="Not acknowledged" />
  ) : (
    <Pill tone="info" label="Acknowledged" />
  );
}

export function AlarmSummaryCard({ alarm }: { alarm: Alarm }) {
  const nowMs = useNow();
  const acknowledger = useRecord('user', alarm.acknowledgedBy);
  const { acknowledgedAt, clearedAt, occurrenceCount } = alarm;

  return (
    <Card>
      <Row wrap>
        <SeverityPill severity={alarm.severity} />
        <AlarmStatusBadge alarm={alarm} />
      </Row>
      <Text variant="heading">{getAlarmTitle(alarm)}</Text>
      <Divider />
      <Grid gap="md">
        <LabeledValue
          label="First raised"
          value={formatDateTime(alarm.raisedAt, nowMs)}
        />
        <LabeledValue
          label="Occurrences"
          value={
            occurrenceCount === 1
              ? 'Once'
              : formatCount(occurrenceCount, 'time')
          }
        />
        {occurrenceCount > 1 && (
          <LabeledValue
            label="Last raised"
            value={formatDateTime(alarm.lastRaisedAt, nowMs)}
          />
        )}
        <LabeledValue label="Source" value={SOURCE_LABELS[alarm.source]} />
        {acknowledgedAt !== null && (
          <LabeledValue
            label="Acknowledged by"
            value={acknowledger?.name ?? UNKNOWN_USER_NAME}
          >
            <Text variant="caption">
              {formatDateTime(acknowledgedAt, nowMs)}
            </Text>
          </LabeledValue>
        )}
        {clearedAt !== null && (
          <LabeledValue
            label="Cleared at"
            value={formatDateTime(clearedAt, nowMs)}
          />
        )}
      </Grid>
    </Card>
  );
}
