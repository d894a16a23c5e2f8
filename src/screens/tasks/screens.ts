import { restrictScreen } from '../../components/restrictScreen';
import type { ScreenTable } from '../../types/routes';
import type { TaskRoutes } from '../../types/routes/tasks';
import { ArchivedTaskScreen } from './ArchivedTaskScreen';
import { ChecklistRunScreen } from './ChecklistRunScreen';
import { TaskDetailScreen } from './TaskDetailScreen';
import { TaskRescheduleScreen } from './TaskRescheduleScreen';
import { TaskScheduleScreen } from './TaskScheduleScreen';

export const taskScreens: ScreenTable<TaskRoutes> = {
  TaskDetail: TaskDetailScreen,
  ArchivedTask: ArchivedTaskScreen,
  TaskSchedule: restrictScreen(TaskScheduleScreen, 'supervisors'),
  TaskReschedule: restrictScreen(TaskRescheduleScreen, 'supervisors'),
  ChecklistRun: ChecklistRunScreen,
};
