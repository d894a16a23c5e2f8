export type SyncRoutes = {
  SyncQueue: undefined;
  Drafts: undefined;
};
