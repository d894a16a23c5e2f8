import validationVectors from '../../server/tests/vectors/checklist_validation.json';
import recurrenceVectors from '../../server/tests/vectors/recurrence.json';
import statusVectors from '../../server/tests/vectors/task_status.json';
import type {
  ChecklistAnswerInput,
  ChecklistItem,
  ScheduledTask,
} from '../types/tasks';
import { getDateInZone } from './calendar';
import { checkAnswer } from './checklistAnswers';
import { getNextOccurrence, getTaskState } from './tasks';

test.each(validationVectors)('checklist: $name', vector => {
  const answers = vector.answers as Record<
    string,
    ChecklistAnswerInput | undefined
  >;

  const firstUnmetItem = (vector.items as ChecklistItem[])
    .map(item => checkAnswer(item, answers[item.id]))
    .find(unmetItem => unmetItem !== null);

  expect(firstUnmetItem ?? null).toEqual(vector.expected);
});

test.each(recurrenceVectors)('recurrence: $name', vector => {
  expect(getNextOccurrence(vector)).toEqual(vector.expected);
});

test.each(statusVectors)('task state: $name', vector => {
  const task = vector as Pick<ScheduledTask, 'status' | 'dueOn'>;
  const today = getDateInZone(Date.parse(vector.now), vector.timeZone);

  expect(getTaskState(task, today)).toBe(vector.expectedState);
});
