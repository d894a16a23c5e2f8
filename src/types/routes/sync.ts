export type SyncRoutes = {
  SyncQueue: undefined;
  SyncItem: { itemId: string };
  Drafts: undefined;
};
