export type AssetRoutes = {
  AssetList: undefined;
  AssetDetail: { assetId: string };
  AssetEditor: { assetId?: string; siteId?: string };
};
