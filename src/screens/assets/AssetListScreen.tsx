import Boxes from 'lucide-react-native/icons/boxes';
import Plus from 'lucide-react-native/icons/plus';
import {
  CATEGORY_OPTIONS,
  STATUS_OPTIONS,
} from '../../components/assets/assetDisplay';
import { SiteFilterChip } from '../../components/sites/SiteFilterChip';
import {
  ChipRow,
  CreateButton,
  EmptyState,
  FilterChip,
  SearchField,
  StackPage,
  VirtualList,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useListFilter } from '../../hooks/useListFilter';
import { useIsLoading } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { useIsSupervisor } from '../../hooks/useSession';
import { useSiteOptions } from '../../hooks/useSiteOptions';
import { selectAssets } from '../../redux/assets/selectors';
import type { Asset } from '../../types/records';
import type { ScreenProps } from '../../types/routes';
import { formatCount, formatNumber } from '../../utils/formatText';
import { AssetRow } from './components/AssetRow';
import {
  EMPTY_ASSET_FILTERS,
  matchesAssetFilters,
  searchAssets,
} from './filters';

const getKey = (asset: Asset) => asset.id;
const renderItem = (asset: Asset) => <AssetRow asset={asset} showsSite />;

export function AssetListScreen({ navigation }: ScreenProps<'AssetList'>) {
  const assets = useAppSelector(selectAssets);
  const siteOptions = useSiteOptions();
  const isSupervisor = useIsSupervisor();
  const isLoading = useIsLoading();
  const refresh = useRefresh();
  const list = useListFilter({
    items: assets,
    search: searchAssets,
    matches: matchesAssetFilters,
    emptyFilters: EMPTY_ASSET_FILTERS,
  });
  const { filters, setFilter } = list;
  const total = formatCount(assets.length, 'asset');

  const addAsset = () =>
    navigation.navigate('AssetEditor', { siteId: filters.siteId ?? undefined });
  const emptyAction =
    siteOptions.length > 0
      ? { label: 'Add asset', icon: Plus, onPress: addAsset }
      : {
          label: 'Add a site first',
          icon: Plus,
          onPress: () => navigation.navigate('SiteEditor', {}),
        };

  return (
    <StackPage
      title="Assets"
      subtitle={
        list.isFiltered
          ? `${formatNumber(list.items.length)} of ${total}`
          : total
      }
      onBack={navigation.goBack}
      scroll={false}
      floatingAction={
        isSupervisor &&
        assets.length > 0 && (
          <CreateButton accessibilityLabel="Add asset" onPress={addAsset} />
        )
      }
      toolbar={
        assets.length > 0 && (
          <>
            <SearchField
              value={list.query}
              onChangeText={list.setQuery}
              placeholder="Search by serial, make or type"
            />
            <ChipRow>
              <FilterChip
                label="Category"
                options={CATEGORY_OPTIONS}
                value={filters.category}
                onChange={value => setFilter('category', value)}
              />
              <FilterChip
                label="Status"
                options={STATUS_OPTIONS}
                value={filters.status}
                onChange={value => setFilter('status', value)}
              />
              <SiteFilterChip
                value={filters.siteId}
                onChange={value => setFilter('siteId', value)}
              />
            </ChipRow>
          </>
        )
      }
    >
      <VirtualList
        {...refresh}
        variant="rows"
        items={list.items}
        getKey={getKey}
        renderItem={renderItem}
        loading={isLoading}
        filtered={list.isFiltered}
        onClearFilters={list.clear}
        scrollResetKey={JSON.stringify([list.query, filters])}
        empty={
          <EmptyState
            icon={Boxes}
            title="No assets yet"
            message={
              isSupervisor
                ? 'Add the equipment at your sites here, or import a list from a computer.'
                : 'The equipment at your sites appears here once a supervisor adds it.'
            }
            action={isSupervisor ? emptyAction : undefined}
          />
        }
      />
    </StackPage>
  );
}
