import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { EmptyState, RowGroup } from '../../../components/ui';
import { useRelatedRecords } from '../../../hooks/useRecords';
import { compareAlarms, isAlarmOpen } from '../../../rules/alarms';
import type { Site } from '../../../types/records';
import { AlarmHistory } from './AlarmHistory';
import { AlarmRow } from './AlarmRow';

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
