import type { ChecklistItem } from '../types/tasks';
import { formatDayCount, formatQuantity } from './formatText';

const MAX_FRACTION_DIGITS = 6;

/** "Once", "Every day" or "Every 30 days". */
export function formatRepeatDays(repeatDays: number): string {
  if (repeatDays === 0) {
    return 'Once';
  }
  return repeatDays === 1 ? 'Every day' : `Every ${formatDayCount(repeatDays)}`;
}

/** "53.4 V". */
export function formatItemValue(value: number, unit: string): string {
  return formatQuantity(value, unit, MAX_FRACTION_DIGITS).trim();
}

/** "40–60 V", "at least 40 V" or "at most 60 V"; null for an item without bounds. */
export function formatItemRange({
  min,
  max,
  unit,
}: Pick<ChecklistItem, 'min' | 'max' | 'unit'>): string | null {
  if (min === null) {
    return max === null ? null : `at most ${formatItemValue(max, unit)}`;
  }
  if (max === null) {
    return `at least ${formatItemValue(min, unit)}`;
  }
  // A dash beside a minus sign is hard to read.
  const separator = min < 0 ? ' to ' : '–';
  return `${formatItemValue(min, '')}${separator}${formatItemValue(max, unit)}`;
}
