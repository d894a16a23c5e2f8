import { isFuelFill } from '../../rules/validation';
import type { ValidatedRecord } from '../../types/fuel';

/** The screen that shows `record`, and on which a supervisor reviews it. */
export function getDetailRoute(record: ValidatedRecord) {
  return isFuelFill(record)
    ? ({ name: 'FuelFillDetail', params: { fillId: record.id } } as const)
    : ({ name: 'ReadingDetail', params: { readingId: record.id } } as const);
}
