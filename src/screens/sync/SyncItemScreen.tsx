import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import {
  Card,
  Column,
  Divider,
  EmptyState,
  Grid,
  LabeledValue,
  Notice,
  Pill,
  Row,
  SectionHeader,
  StackPage,
  Text,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useNow } from '../../hooks/useNow';
import { selectQueueItems } from '../../redux/outbox/selectors';
import { createRecordReader } from '../../rules/tables';
import type { QueueItem } from '../../types/outbox';
import type { ScreenProps } from '../../types/routes';
import { formatCoordinates } from '../../utils/formatText';
import { formatDateTime } from '../../utils/formatTime';
import { FailedItemActions } from './components/FailedItemActions';
import { listMutationFields } from './mutationFields';
import { getQueueItemStatus } from './queueItemStatus';

function SummaryCard({ item }: { item: QueueItem }) {
  const nowMs = useNow();
  const status = getQueueItemStatus(item);
  const { occurredAt, location } = item.mutation;
  return (
    <Card>
      <Row>
        <Pill {...status} />
      </Row>
      <Column gap="xxs">
        <Text variant="heading">{item.title}</Text>
        {item.subtitle ? <Text color="secondary">{item.subtitle}</Text> : null}
      </Column>
      {item.reason !== null && (
        <Notice tone={status.tone} message={item.reason} />
      )}
      <Divider />
      <Grid>
        <LabeledValue
          label="Recorded"
          value={formatDateTime(occurredAt, nowMs)}
        />
        {location && (
          <LabeledValue label="Position" value={formatCoordinates(location)} />
        )}
      </Grid>
    </Card>
  );
}

function EnteredContent({ item }: { item: QueueItem }) {
  const tables = useAppSelector(state => state.replica.local);
  const fields = listMutationFields(item.mutation, createRecordReader(tables));
  if (fields.length === 0 && item.photoIds.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="What you entered" />
      <Card>
        {fields.map(({ label, value }, index) => (
          <LabeledValue key={index} label={label}>
            <Text selectable>{value}</Text>
          </LabeledValue>
        ))}
        {item.photoIds.length > 0 && <PhotoStrip photoIds={item.photoIds} />}
      </Card>
    </>
  );
}

export function SyncItemScreen({ route, navigation }: ScreenProps<'SyncItem'>) {
  const item = useAppSelector(state =>
    selectQueueItems(state).find(({ id }) => id === route.params.itemId),
  );
  return (
    <StackPage
      title="Unsent change"
      onBack={navigation.goBack}
      actions={
        item?.state === 'failed' && (
          <FailedItemActions item={item} onHandled={navigation.goBack} />
        )
      }
    >
      {item ? (
        <>
          <SummaryCard item={item} />
          <EnteredContent item={item} />
        </>
      ) : (
        <EmptyState
          icon={CloudCheck}
          tone="success"
          title="No longer waiting"
          message="This change has left the sync queue."
          action={{ label: 'Back to the queue', onPress: navigation.goBack }}
        />
      )}
    </StackPage>
  );
}
