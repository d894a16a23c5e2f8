import { MAX_NAME_LENGTH } from '../../rules/limits';
import type { ChecklistAnswerInput, ChecklistItem } from '../../types/tasks';
import { formatItemRange, formatItemValue } from '../../utils/formatTask';

/** "Yes", "75 V" or the typed text; empty without a value. */
export function formatAnswer(
  item: Pick<ChecklistItem, 'unit'>,
  { value }: ChecklistAnswerInput,
): string {
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return typeof value === 'number'
    ? formatItemValue(value, item.unit)
    : (value ?? '');
}

export function describeFailedItem(
  taskName: string,
  item: ChecklistItem,
  answer: ChecklistAnswerInput,
): { title: string; description: string } {
  const range = formatItemRange(item);
  const lines = [
    `Found during ${taskName}.`,
    `Answer: ${formatAnswer(item, answer)}${range ? ` (expected ${range})` : ''}`,
    answer.comment ?? '',
  ];
  return {
    title: `Failed check: ${item.label}`.slice(0, MAX_NAME_LENGTH),
    description: lines.join('\n').trim(),
  };
}
