import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { AlarmHistory } from '../../../components/alarms/AlarmHistory';
import { AlarmRow } from '../../../components/alarms/AlarmRow';
import { EmptyState, RowGroup } from '../../../components/ui';
import { useRelatedRecords } from '../../../hooks/useRecords';
import { compareAlarms, isAlarmOpen } from '../../../rules/alarms';
import type { Site } from '../../../types/records';

export function SiteAlarmsTab({ site }: { site: Site }) {
  const alarms = useRelatedRecords('alarm', 'siteId', site.id);
  const openAlarms = alarms.filter(isAlarmOpen).sort(compareAlarms);
  return (
    <>
      {openAlarms.length === 0 ? (
        <EmptyState
          icon={ShieldCheck}
          tone="success"
          title="No open alarms"
          message="Alarms from monitoring appear here as they happen."
        />
      ) : (
        <RowGroup>
          {openAlarms.map(alarm => (
            <AlarmRow key={alarm.id} alarm={alarm} />
          ))}
        </RowGroup>
      )}
      <AlarmHistory siteId={site.id} />
    </>
  );
}
