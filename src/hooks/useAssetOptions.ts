import { compareIgnoringCase } from '../utils/arrays';
import { formatAssetLabel } from '../utils/formatAsset';
import { useRelatedRecords } from './useRecords';

/** A site's assets by label. A removed asset is included only if it is `selectedAssetId`. */
export function useAssetOptions(
  siteId: string | null,
  selectedAssetId?: string | null,
): { value: string; label: string; subtitle: string }[] {
  return useRelatedRecords('asset', 'siteId', siteId)
    .filter(asset => asset.status !== 'removed' || asset.id === selectedAssetId)
    .map(asset => ({
      value: asset.id,
      label: formatAssetLabel(asset),
      subtitle: asset.make,
    }))
    .sort((left, right) => compareIgnoringCase(left.label, right.label));
}
