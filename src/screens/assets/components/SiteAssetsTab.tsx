import Boxes from 'lucide-react-native/icons/boxes';
import { Fragment } from 'react';
import { EmptyState, RowGroup, SectionHeader } from '../../../components/ui';
import { useRelatedRecords } from '../../../hooks/useRecords';
import { useIsSupervisor } from '../../../hooks/useSession';
import {
  ASSET_CATEGORY_LABELS,
  ASSET_STATUS_LABELS,
  compareAssets,
} from '../../../rules/assets';
import type { Asset, Site } from '../../../types/records';
import { groupBy } from '../../../utils/arrays';
import { formatCount } from '../../../utils/formatText';
import { AssetRow } from './AssetRow';

const SECTION_TITLES = [
  ASSET_CATEGORY_LABELS.active,
  ASSET_CATEGORY_LABELS.passive,
  ASSET_STATUS_LABELS.removed,
];

function getSectionTitle({ status, category }: Asset): string {
  return status === 'removed'
    ? ASSET_STATUS_LABELS.removed
    : ASSET_CATEGORY_LABELS[category];
}

export function SiteAssetsTab({ site }: { site: Site }) {
  const isSupervisor = useIsSupervisor();
  const assets = useRelatedRecords('asset', 'siteId', site.id);
  if (assets.length === 0) {
    return (
      <EmptyState
        icon={Boxes}
        title="No assets yet"
        message={
          isSupervisor
            ? 'Add the equipment at this site, so that audits can check it.'
            : 'A supervisor adds them. You can also add what you find during an audit.'
        }
      />
    );
  }

  const assetsBySection = groupBy(
    [...assets].sort(compareAssets),
    getSectionTitle,
  );
  return (
    <>
      {SECTION_TITLES.map(title => {
        const sectionAssets = assetsBySection.get(title);
        return (
          sectionAssets && (
            <Fragment key={title}>
              <SectionHeader
                title={title}
                detail={formatCount(sectionAssets.length, 'asset')}
              />
              <RowGroup>
                {sectionAssets.map(asset => (
                  <AssetRow key={asset.id} asset={asset} />
                ))}
              </RowGroup>
            </Fragment>
          )
        );
      })}
    </>
  );
}
