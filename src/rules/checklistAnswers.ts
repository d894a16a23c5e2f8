import type { ChecklistAnswerInput, ChecklistItem } from '../types/tasks';

export interface UnmetItem {
  itemId: string;
  code: keyof typeof UNMET_ITEM_MESSAGES;
  message: string;
}

const VALUE_TYPES = { bool: 'boolean', number: 'number', text: 'string' };

const UNMET_ITEM_MESSAGES = {
  answer_required: (label: string) => `Answer "${label}"`,
  photo_required: (label: string) => `Add a photo for "${label}"`,
  comment_required: (label: string) =>
    `"${label}" is out of range. Add a comment to continue.`,
  invalid_answer: (label: string) => `Check the answer to "${label}"`,
};

/** `false` and 0 are answers; blank text is not. */
export function isAnswered(
  item: ChecklistItem,
  { value = null, photoIds = [] }: ChecklistAnswerInput,
): boolean {
  if (item.kind === 'photo') {
    return photoIds.length > 0;
  }
  return typeof value === 'string' ? value.trim() !== '' : value !== null;
}

/** `min` and `max` are inclusive. */
export function isOutOfRange(
  { min, max }: ChecklistItem,
  { value }: ChecklistAnswerInput,
): boolean {
  return (
    typeof value === 'number' &&
    (value < (min ?? -Infinity) || value > (max ?? Infinity))
  );
}

export function isFailedAnswer(
  item: ChecklistItem,
  answer: ChecklistAnswerInput,
): boolean {
  return answer.value === false || isOutOfRange(item, answer);
}

function getUnmetCode(
  item: ChecklistItem,
  answer: ChecklistAnswerInput,
): UnmetItem['code'] | null {
  if (!isAnswered(item, answer)) {
    const code = item.kind === 'photo' ? 'photo_required' : 'answer_required';
    return item.required ? code : null;
  }
  if (item.kind !== 'photo' && typeof answer.value !== VALUE_TYPES[item.kind]) {
    return 'invalid_answer';
  }
  return isOutOfRange(item, answer) && !answer.comment?.trim()
    ? 'comment_required'
    : null;
}

/** Returns null if `answer` satisfies `item`. */
export function checkAnswer(
  item: ChecklistItem,
  answer: ChecklistAnswerInput = {},
): UnmetItem | null {
  const code = getUnmetCode(item, answer);
  return (
    code && {
      itemId: item.id,
      code,
      message: UNMET_ITEM_MESSAGES[code](item.label),
    }
  );
}
