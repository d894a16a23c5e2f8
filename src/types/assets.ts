import type { Asset, EntityRecord } from './records';

export type AssetCategory = Asset['category'];
export type AssetStatus = Asset['status'];
export type AssetEvent = EntityRecord<'assetEvent'>;
