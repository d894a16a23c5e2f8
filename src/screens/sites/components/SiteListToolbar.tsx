import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState } from 'react';
import { HEALTH_TITLES } from '../../../components/sites/healthDisplay';
import {
  ChipRow,
  FilterChip,
  IconButton,
  OptionSheet,
  Row,
  SearchField,
  Text,
  ToggleChip,
  type Option,
} from '../../../components/ui';
import type { ListFilter } from '../../../hooks/useListFilter';
import { useManagedRegionOptions } from '../../../hooks/useManagedRegionOptions';
import type { SiteOrder } from '../../../redux/sites/order';
import type { SiteSummary } from '../../../redux/sites/selectors';
import type { HealthBand } from '../../../rules/health';
import { formatCount, formatNumber } from '../../../utils/formatText';
import type { SiteFilters } from '../filters';

interface SiteListToolbarProps {
  list: ListFilter<SiteSummary, SiteFilters>;
  order: SiteOrder;
  onOrderChange(order: SiteOrder): void;
}

const HEALTH_BAND_OPTIONS: Option<HealthBand>[] = [
  { value: 'poor', label: 'Below 60', subtitle: HEALTH_TITLES.poor },
  { value: 'fair', label: '60–79', subtitle: HEALTH_TITLES.fair },
  { value: 'good', label: '80–100', subtitle: HEALTH_TITLES.good },
];

const ORDER_OPTIONS: Option<SiteOrder>[] = [
  { value: 'health', label: 'Lowest health first' },
  { value: 'tickets', label: 'Most tickets first' },
  { value: 'code', label: 'Site code, A to Z' },
];

export function SiteListToolbar({
  list,
  order,
  onOrderChange,
}: SiteListToolbarProps) {
  const regionOptions = useManagedRegionOptions();
  const [isOrderSheetOpen, setIsOrderSheetOpen] = useState(false);
  const { items, filters, setFilter } = list;
  const poorSiteCount = items.filter(
    ({ health }) => health.band === 'poor',
  ).length;

  return (
    <>
      <SearchField
        placeholder="Search by code or name"
        value={list.query}
        onChangeText={list.setQuery}
        action={
          <IconButton
            icon={ArrowDownUp}
            accessibilityLabel="Sort"
            onPress={() => setIsOrderSheetOpen(true)}
          />
        }
      />
      <ChipRow>
        <FilterChip
          label="Health"
          options={HEALTH_BAND_OPTIONS}
          value={filters.healthBand}
          onChange={value => setFilter('healthBand', value)}
        />
        <ToggleChip
          label="Has Critical alarm"
          checked={filters.hasCriticalAlarm}
          onChange={value => setFilter('hasCriticalAlarm', value)}
        />
        {regionOptions.length > 1 && (
          <FilterChip
            label="Region"
            options={regionOptions}
            value={filters.regionId}
            onChange={value => setFilter('regionId', value)}
          />
        )}
      </ChipRow>
      <Row justify="space-between" wrap>
        <Text variant="label">
          {formatCount(items.length, 'site')}
          {poorSiteCount > 0 && ` · ${formatNumber(poorSiteCount)} below 60`}
        </Text>
        <Text variant="label">
          {ORDER_OPTIONS.find(option => option.value === order)?.label}
        </Text>
      </Row>
      <OptionSheet
        visible={isOrderSheetOpen}
        title="Sort"
        options={ORDER_OPTIONS}
        value={order}
        onSelect={onOrderChange}
        onClose={() => setIsOrderSheetOpen(false)}
      />
    </>
  );
}
