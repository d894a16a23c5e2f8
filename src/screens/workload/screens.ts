import type { ScreenTable } from '../../types/routes';
import type { WorkloadRoutes } from '../../types/routes/workload';

export const workloadScreens = {} as ScreenTable<WorkloadRoutes>;
