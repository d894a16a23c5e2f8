import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { PhotoStrip } from '../../../components/photos/PhotoStrip';
import { formatAnswer } from '../../../components/tasks/answerText';
import { Column, Pill, Row, Text } from '../../../components/ui';
import { isAnswered, isFailedAnswer } from '../../../rules/checklistAnswers';
import { spacing } from '../../../theme';
import type {
  ChecklistAnswerInput,
  ChecklistItem,
  ScheduledTask,
} from '../../../types/tasks';
import { formatItemRange } from '../../../utils/formatTask';
import { RaiseTicketButton } from './RaiseTicketButton';

interface AnswerRowProps {
  task: ScheduledTask;
  item: ChecklistItem;
  index: number;
  answer: ChecklistAnswerInput | undefined;
}

export function AnswerRow({ task, item, index, answer = {} }: AnswerRowProps) {
  const { comment, photoIds = [] } = answer;
  const hasAnswer = isAnswered(item, answer);
  const isFailed = isFailedAnswer(item, answer);
  const answerText = formatAnswer(item, answer);
  const range = formatItemRange(item);
  return (
    <Column gap="sm" style={styles.row}>
      <Row align="flex-start">
        <Column gap="xxs" fill>
          <Text>{`${index + 1}. ${item.label}`}</Text>
          {range !== null && (
            <Text variant="caption">{`Expected ${range}`}</Text>
          )}
        </Column>
        {!hasAnswer && <Pill label="Skipped" tone="neutral" />}
        {hasAnswer && (item.kind === 'bool' || item.kind === 'number') && (
          <Pill
            label={answerText}
            tone={isFailed ? 'critical' : 'success'}
            icon={isFailed ? TriangleAlert : undefined}
          />
        )}
      </Row>
      {hasAnswer && item.kind === 'text' && (
        <Text variant="body">{answerText}</Text>
      )}
      {comment ? <Text variant="body">{comment}</Text> : null}
      {photoIds.length > 0 && <PhotoStrip photoIds={photoIds} />}
      {isFailed && (
        <RaiseTicketButton task={task} item={item} answer={answer} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
