import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { RecordSyncStatus } from '../../../components/sync/RecordSyncStatus';
import {
  Button,
  Card,
  Column,
  Divider,
  IconButton,
  IconTile,
  ListRow,
  Row,
  useConfirm,
  useToast,
} from '../../../components/ui';
import { useRelatedRecords } from '../../../hooks/useRecords';
import { useSubmitMutation } from '../../../hooks/useSubmitMutation';
import { spacing } from '../../../theme';
import type { ChecklistTemplate } from '../../../types/tasks';
import { formatCount } from '../../../utils/formatText';

export const TemplateCard = memo(function TemplateCardContent({
  template,
}: {
  template: ChecklistTemplate;
}) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { submit } = useSubmitMutation();
  const { id, name, items } = template;
  const isArchived = template.archivedAt !== null;
  const plannedCount = useRelatedRecords(
    'scheduledTask',
    'templateId',
    id,
  ).filter(task => task.endedAt === null).length;
  const usage =
    plannedCount === 0
      ? 'not scheduled'
      : `${formatCount(plannedCount, 'task')} planned`;

  const openEditor = () =>
    navigation.navigate('TemplateEditor', { templateId: id });
  const copyTemplate = () =>
    navigation.navigate('TemplateEditor', { sourceTemplateId: id });

  async function archiveTemplate(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Archive "${name}"?`,
      message:
        'It can no longer be edited or scheduled. Tasks that already use it still run and repeat.',
      confirmLabel: 'Archive',
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const result = await submit({
      type: 'checklistTemplate.archive',
      payload: { id },
    });
    if (result.isSuccess) {
      showToast('Checklist archived');
    } else {
      showToast(result.message, 'critical');
    }
  }

  return (
    <Card gap="sm">
      <ListRow
        compact
        title={name}
        subtitle={`${formatCount(items.length, 'item')} · ${usage}`}
        leading={
          <IconTile
            icon={isArchived ? Archive : ListChecks}
            tone={isArchived ? 'neutral' : 'success'}
          />
        }
        onPress={isArchived ? undefined : openEditor}
        action={
          isArchived && (
            <Button
              variant="link"
              label="Copy"
              accessibilityLabel={`Copy ${name}`}
              onPress={copyTemplate}
            />
          )
        }
      >
        <RecordSyncStatus recordId={id} />
      </ListRow>
      {!isArchived && (
        <Column gap="none">
          <Divider />
          <Row gap="none" style={styles.actions}>
            <Column fill align="flex-start">
              <Button
                variant="link"
                icon={CalendarPlus}
                label="Schedule"
                accessibilityLabel={`Schedule ${name}`}
                onPress={() =>
                  navigation.navigate('TaskSchedule', { templateId: id })
                }
              />
            </Column>
            <IconButton
              variant="plain"
              icon={Copy}
              color="secondary"
              accessibilityLabel={`Copy ${name}`}
              onPress={copyTemplate}
            />
            <IconButton
              variant="plain"
              icon={Archive}
              color="secondary"
              accessibilityLabel={`Archive ${name}`}
              onPress={archiveTemplate}
            />
          </Row>
        </Column>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  actions: { marginBottom: -spacing.md, marginRight: -spacing.md },
});
