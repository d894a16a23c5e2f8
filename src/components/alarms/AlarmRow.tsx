import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { useNow } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { getAlarmKey, isAlarmOpen } from '../../rules/alarms';
import { SEVERITY_LABELS } from '../../rules/severity';
import type { Alarm } from '../../types/records';
import { formatShortName } from '../../utils/formatText';
import { SEVERITY_ICONS } from '../SeverityPill';
import { RecordSyncStatus } from '../sync/RecordSyncStatus';
import { IconButton, IconTile, InlineStatus, ListRow } from '../ui';
import { formatAlarmTiming, getAlarmTitle } from './alarmText';
import { useAlarmActions } from './useAlarmActions';

function AcknowledgeButton({ alarm }: { alarm: Alarm }) {
  const { acknowledgeAlarm } = useAlarmActions(alarm.id);
  return (
    <IconButton
      icon={Check}
      color="primary"
      accessibilityLabel={`Acknowledge ${getAlarmTitle(alarm)}`}
      onPress={acknowledgeAlarm}
    />
  );
}

export const AlarmRow = memo(function AlarmRowContent({
  alarm,
}: {
  alarm: Alarm;
}) {
  const navigation = useNavigation();
  const nowMs = useNow();
  const acknowledger = useRecord('user', alarm.acknowledgedBy);
  const { id, severity } = alarm;
  const isOpen = isAlarmOpen(alarm);
  const isAcknowledged = alarm.acknowledgedBy !== null;

  function openAlarm(): void {
    navigation.navigate('AlarmDetail', {
      alarmId: id,
      alarmKey: alarm.source === 'manual' ? getAlarmKey(alarm) : undefined,
      clearedAlarm: isOpen ? undefined : alarm,
    });
  }

  return (
    <ListRow
      title={getAlarmTitle(alarm)}
      subtitle={`${SEVERITY_LABELS[severity]} · ${formatAlarmTiming(alarm, nowMs)}`}
      leading={
        <IconTile
          icon={SEVERITY_ICONS[severity]}
          tone={isOpen ? severity : 'neutral'}
        />
      }
      action={
        isOpen &&
        !isAcknowledged && <AcknowledgeButton key={id} alarm={alarm} />
      }
      onPress={openAlarm}
    >
      {isOpen && isAcknowledged && (
        <InlineStatus
          icon={Check}
          tone="success"
          message={
            acknowledger
              ? `Acknowledged by ${formatShortName(acknowledger.name)}`
              : 'Acknowledged'
          }
        />
      )}
      <RecordSyncStatus recordId={id} />
    </ListRow>
  );
});
