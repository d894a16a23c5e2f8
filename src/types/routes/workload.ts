export type WorkloadRoutes = {
  Workload: undefined;
  /** A null `assigneeId` lists the unassigned jobs. */
  WorkloadJobs: { assigneeId: string | null };
};
