import { useMemo, useState } from 'react';
import { CreateMenu } from '../../components/CreateMenu';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { TabPage, VirtualList } from '../../components/ui';
import { useListFilter } from '../../hooks/useListFilter';
import { useIsLoading } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { useSiteSummaries } from '../../hooks/useSites';
import type { SiteOrder } from '../../redux/sites/order';
import { sortSites } from '../../redux/sites/order';
import type { SiteSummary } from '../../redux/sites/selectors';
import type { TabScreenProps } from '../../types/routes';
import { SiteCard } from './components/SiteCard';
import { SiteListEmptyState } from './components/SiteListEmptyState';
import { SiteListToolbar } from './components/SiteListToolbar';
import { EMPTY_SITE_FILTERS, matchesSiteFilters, searchSites } from './filters';

const getKey = (summary: SiteSummary) => summary.id;
const renderItem = (summary: SiteSummary) => <SiteCard summary={summary} />;

export function SiteListScreen({ route }: TabScreenProps<'Sites'>) {
  const summaries = useSiteSummaries();
  const isLoading = useIsLoading();
  const refresh = useRefresh();
  const [order, setOrder] = useState<SiteOrder>('health');
  const list = useListFilter({
    items: useMemo(() => sortSites(summaries, order), [summaries, order]),
    search: searchSites,
    matches: matchesSiteFilters,
    emptyFilters: EMPTY_SITE_FILTERS,
    initialFilters: route.params,
  });
  const hasSites = summaries.length > 0;

  return (
    <TabPage
      title="Sites"
      scroll={false}
      floatingAction={<CreateMenu />}
      toolbar={
        <>
          <SyncBanner />
          {hasSites && (
            <SiteListToolbar
              list={list}
              order={order}
              onOrderChange={setOrder}
            />
          )}
        </>
      }
    >
      <VirtualList
        items={list.items}
        getKey={getKey}
        renderItem={renderItem}
        loading={isLoading}
        filtered={hasSites && list.isFiltered}
        onClearFilters={list.clear}
        scrollResetKey={JSON.stringify([list.query, list.filters, order])}
        empty={<SiteListEmptyState />}
        {...refresh}
      />
    </TabPage>
  );
}
