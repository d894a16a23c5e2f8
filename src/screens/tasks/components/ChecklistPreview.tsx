import { Card, Column, Row, SectionHeader, Text } from '../../../components/ui';
import { useRecord } from '../../../hooks/useRecords';
import type { ChecklistItem, ScheduledTask } from '../../../types/tasks';
import { formatItemRange } from '../../../utils/formatTask';
import { formatCount } from '../../../utils/formatText';

const MAX_PREVIEW_ITEM_COUNT = 30;

function describeItem(item: ChecklistItem): string | null {
  return item.kind === 'photo' ? 'Photo' : formatItemRange(item);
}

/** What an unsubmitted task will ask for. */
export function ChecklistPreview({ task }: { task: ScheduledTask }) {
  const version = useRecord('checklistVersion', task.templateVersionId);
  const template = useRecord('checklistTemplate', task.templateId);
  const items = (version ?? template)?.items;
  if (items === undefined) {
    return null;
  }
  const hiddenCount = items.length - MAX_PREVIEW_ITEM_COUNT;
  return (
    <>
      <SectionHeader
        title="Checklist"
        detail={formatCount(items.length, 'item')}
      />
      <Card>
        {task.type === 'audit' && (
          <Text variant="label">
            The audit also checks each of the site's assets.
          </Text>
        )}
        {items.slice(0, MAX_PREVIEW_ITEM_COUNT).map((item, index) => (
          <Row key={item.id} align="flex-start">
            <Column fill>
              <Text>{`${index + 1}. ${item.label}`}</Text>
            </Column>
            <Text variant="label">{describeItem(item)}</Text>
          </Row>
        ))}
        {hiddenCount > 0 && (
          <Text variant="label">{`and ${hiddenCount} more`}</Text>
        )}
      </Card>
    </>
  );
}
