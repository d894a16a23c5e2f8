import { restrictScreen } from '../../components/restrictScreen';
import type { ScreenTable } from '../../types/routes';
import type { WorkloadRoutes } from '../../types/routes/workload';
import { WorkloadJobsScreen } from './WorkloadJobsScreen';
import { WorkloadScreen } from './WorkloadScreen';

export const workloadScreens: ScreenTable<WorkloadRoutes> = {
  Workload: restrictScreen(WorkloadScreen, 'supervisors'),
  WorkloadJobs: restrictScreen(WorkloadJobsScreen, 'supervisors'),
};
