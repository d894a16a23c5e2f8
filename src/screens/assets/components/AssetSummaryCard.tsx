import { useNavigation } from '@react-navigation/native';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { CATEGORY_ICONS } from '../../../components/assets/assetDisplay';
import {
  Card,
  Divider,
  Grid,
  IconTile,
  LabeledValue,
  ListRow,
  Pill,
  Row,
  Text,
} from '../../../components/ui';
import { useRecord } from '../../../hooks/useRecords';
import { ASSET_CATEGORY_LABELS } from '../../../rules/assets';
import type { Asset } from '../../../types/records';
import { formatSiteLabel } from '../../../utils/formatSite';
import { formatDate } from '../../../utils/formatTime';
import { AssetStatusPill } from './AssetStatusPill';

function OptionalValue({
  label,
  value,
  fallback = 'Not recorded',
}: {
  label: string;
  value: string | null;
  fallback?: string;
}) {
  return (
    <LabeledValue
      label={label}
      value={value || fallback}
      color={value ? 'default' : 'secondary'}
    />
  );
}

export function AssetSummaryCard({ asset }: { asset: Asset }) {
  const navigation = useNavigation();
  const site = useRecord('site', asset.siteId);
  const { category, installedOn, lastAuditedAt } = asset;
  return (
    <Card>
      <Row wrap>
        <AssetStatusPill status={asset.status} />
        <Pill
          label={ASSET_CATEGORY_LABELS[category]}
          tone="info"
          icon={CATEGORY_ICONS[category]}
        />
      </Row>
      <Text variant="heading">{asset.type}</Text>
      <Grid gap="md">
        <OptionalValue label="Serial" value={asset.serial} />
        <OptionalValue label="Make" value={asset.make} />
        <OptionalValue
          label="Installed"
          value={installedOn && formatDate(installedOn)}
        />
        <OptionalValue
          label="Last audited"
          value={lastAuditedAt && formatDate(lastAuditedAt)}
          fallback="Never"
        />
      </Grid>
      <Divider />
      <ListRow
        compact
        title={formatSiteLabel(site)}
        leading={<IconTile icon={RadioTower} tone="neutral" />}
        onPress={() =>
          navigation.navigate('SiteDetail', {
            siteId: asset.siteId,
            tab: 'assets',
          })
        }
      />
    </Card>
  );
}
