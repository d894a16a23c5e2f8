import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { formatRecordSite } from '../../components/fuel/formatFigures';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus';
import {
  Card,
  EmptyState,
  InlineStatus,
  ListRow,
  Notice,
  StackPage,
  VirtualList,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsLoading } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { useIsSupervisor } from '../../hooks/useSession';
import { selectValidationQueue } from '../../redux/fuel/selectors';
import { isFuelFill } from '../../rules/validation';
import type { ValidatedRecord } from '../../types/fuel';
import type { ScreenProps } from '../../types/routes';
import { formatCount, formatLitres } from '../../utils/formatText';
import { RecordByline } from './components/RecordOrigin';
import { RecordIcon } from './components/RecordRow';
import { SupervisorOnlyPage } from './components/SupervisorOnlyPage';
import { getDetailRoute } from './detailRoute';
import { listFlagMessages } from './flagMessages';
import { useCanDecide } from './useReview';

const TITLE = 'To validate';

const QueueCard = memo(function QueueCardContent({
  record,
}: {
  record: ValidatedRecord;
}) {
  const navigation = useNavigation();
  const canDecide = useCanDecide();
  const { name, params } = getDetailRoute(record);
  return (
    <Card
      gap="sm"
      onPress={() => navigation.dispatch(StackActions.push(name, params))}
    >
      <ListRow
        compact
        chevron
        leading={<RecordIcon record={record} />}
        title={
          isFuelFill(record)
            ? `Fuel fill, ${formatLitres(record.litres, 1)}`
            : 'Reading'
        }
        subtitle={formatRecordSite(record)}
      >
        <RecordByline record={record} />
      </ListRow>
      <Notice
        tone="major"
        icon={Flag}
        message={listFlagMessages(record).join(' ')}
      />
      {!canDecide(record) && (
        <InlineStatus icon={Users} message="Needs another supervisor" />
      )}
      <RecordSyncStatus recordId={record.id} />
    </Card>
  );
});

const getKey = (record: ValidatedRecord) => record.id;
const renderItem = (record: ValidatedRecord) => <QueueCard record={record} />;

function describeQueue(queue: readonly ValidatedRecord[]): string {
  const fillCount = queue.filter(isFuelFill).length;
  return `${formatCount(fillCount, 'fuel fill')} · ${formatCount(queue.length - fillCount, 'reading')}`;
}

export function ValidationQueueScreen({
  navigation,
}: ScreenProps<'ValidationQueue'>) {
  const queue = useAppSelector(selectValidationQueue);
  const isSupervisor = useIsSupervisor();
  const isLoading = useIsLoading();
  const refresh = useRefresh();
  if (!isSupervisor) {
    return <SupervisorOnlyPage title={TITLE} />;
  }
  return (
    <StackPage
      title={TITLE}
      subtitle={queue.length > 0 ? describeQueue(queue) : undefined}
      onBack={navigation.goBack}
      scroll={false}
    >
      <VirtualList
        {...refresh}
        items={queue}
        getKey={getKey}
        renderItem={renderItem}
        loading={isLoading}
        empty={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title="Nothing to validate"
            message="Fuel fills and readings that fail a check wait here for your decision."
          />
        }
      />
    </StackPage>
  );
}
