import CloudOff from 'lucide-react-native/icons/cloud-off';
import {
  Button,
  Notice,
  RowGroup,
  SectionHeader,
  Text,
} from '../../../components/ui';
import { useAlarmHistory, type AlarmHistoryScope } from '../useAlarmHistory';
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
      {history.error !== null && (
        <Notice tone="major" icon={CloudOff} message={history.error} />
      )}
      {history.hasMore ? (
        <Button
          variant="link"
          label="Show older alarms"
          loading={history.isLoading}
          onPress={history.loadMore}
        />
      ) : (
        <Text variant="label" align="center">
          No older alarms
        </Text>
      )}
    </>
  );
}
