import {
  useAlarmHistory,
  type AlarmHistoryScope,
} from '../../hooks/useAlarmHistory';
import { HistoryFooter } from '../HistoryFooter';
import { RowGroup, SectionHeader } from '../ui';
import { AlarmRow } from './AlarmRow';

export function AlarmHistory(scope: AlarmHistoryScope) {
  const history = useAlarmHistory(scope);
  return (
    <>
      {history.alarms.length > 0 && (
        <>
          <SectionHeader title="Cleared alarms" />
          <RowGroup>
            {history.alarms.map(alarm => (
              <AlarmRow key={alarm.id} alarm={alarm} />
            ))}
          </RowGroup>
        </>
      )}
      <HistoryFooter subject="alarms" history={history} />
    </>
  );
}
