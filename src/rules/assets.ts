import type { AssetCategory, AssetStatus } from '../types/assets';
import type { Asset } from '../types/records';
import { compareIgnoringCase, compareStrings } from '../utils/arrays';
import { normalizeSearchText } from '../utils/search';

export const ASSET_CATEGORY_LABELS: Record<AssetCategory, string> = {
  active: 'Active',
  passive: 'Passive',
};

export const ASSET_STATUS_LABELS: Record<AssetStatus, string> = {
  in_service: 'In service',
  faulty: 'Faulty',
  removed: 'Removed',
};

export interface CommonAssetType {
  type: string;
  category: AssetCategory;
}

const COMMON_ASSET_TYPES: readonly CommonAssetType[] = [
  { type: 'Rectifier', category: 'active' },
  { type: 'Radio', category: 'active' },
  { type: 'Base station', category: 'active' },
  { type: 'Microwave link', category: 'active' },
  { type: 'Antenna', category: 'active' },
  { type: 'Router', category: 'active' },
  { type: 'Generator', category: 'passive' },
  { type: 'Battery bank', category: 'passive' },
  { type: 'Tower', category: 'passive' },
  { type: 'Shelter', category: 'passive' },
  { type: 'Air conditioner', category: 'passive' },
  { type: 'Fuel tank', category: 'passive' },
  { type: 'Solar array', category: 'passive' },
  { type: 'Transfer switch', category: 'passive' },
];

/** The common types of `category`; once there is `text`, its completions in either category. */
export function suggestAssetTypes(
  text: string,
  category: AssetCategory,
): CommonAssetType[] {
  const query = normalizeSearchText(text.trim());
  return COMMON_ASSET_TYPES.filter(suggestion =>
    query === ''
      ? suggestion.category === category
      : suggestion.type !== text &&
        normalizeSearchText(suggestion.type).includes(query),
  );
}

/** Manufacturers number independently, so a serial is a duplicate unless both makes are known and differ. */
export function findDuplicateAsset<Match extends Pick<Asset, 'make'>>(
  serialMatches: readonly Match[],
  make: string,
): Match | undefined {
  const trimmedMake = make.trim();
  return serialMatches.find(
    match =>
      trimmedMake === '' ||
      match.make === '' ||
      compareIgnoringCase(match.make, trimmedMake) === 0,
  );
}

export function compareAssets(left: Asset, right: Asset): number {
  return (
    compareIgnoringCase(left.type, right.type) ||
    compareStrings(left.serial, right.serial)
  );
}
