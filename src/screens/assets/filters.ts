import type { AssetCategory, AssetStatus } from '../../types/assets';
import type { Asset } from '../../types/records';
import { createSearch } from '../../utils/search';

export interface AssetFilters {
  category: AssetCategory | null;
  status: AssetStatus | null;
  siteId: string | null;
}

export const EMPTY_ASSET_FILTERS: AssetFilters = {
  category: null,
  status: null,
  siteId: null,
};

/** The serial is also indexed without separators, which people leave out when they type it. */
export const searchAssets = createSearch<Asset>(
  ({ serial, make, type }) =>
    `${serial} ${serial.replace(/[\s\-/.]/g, '')} ${make} ${type}`,
);

export function matchesAssetFilters(
  asset: Asset,
  { category, status, siteId }: AssetFilters,
): boolean {
  return (
    (category === null || asset.category === category) &&
    (status === null || asset.status === status) &&
    (siteId === null || asset.siteId === siteId)
  );
}
