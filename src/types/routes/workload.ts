export type WorkloadRoutes = {
  Workload: undefined;
};
