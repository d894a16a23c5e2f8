import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo } from 'react';
import { AlarmRow } from '../../components/alarms/AlarmRow';
import { SEVERITY_OPTIONS } from '../../components/SeverityPill';
import { SiteFilterChip } from '../../components/sites/SiteFilterChip';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  ChipRow,
  EmptyState,
  FilterChip,
  IconButton,
  StackPage,
  ToggleChip,
  VirtualList,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useListFilter } from '../../hooks/useListFilter';
import { useIsLoading } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { selectOpenAlarms } from '../../redux/alarms/selectors';
import { selectTable } from '../../redux/replica/selectors';
import type { Alarm } from '../../types/records';
import type { ScreenProps } from '../../types/routes';
import { groupBy } from '../../utils/arrays';
import { formatSiteLabel } from '../../utils/formatSite';
import { formatCount } from '../../utils/formatText';
import { EMPTY_ALARM_FILTERS, matchesAlarmFilters } from './filters';

const getKey = (alarm: Alarm) => alarm.id;
const renderItem = (alarm: Alarm) => <AlarmRow alarm={alarm} />;

export function AlarmListScreen({
  route,
  navigation,
}: ScreenProps<'AlarmList'>) {
  const alarms = useAppSelector(selectOpenAlarms);
  const sites = useAppSelector(state => selectTable(state, 'site'));
  const isLoading = useIsLoading();
  const refresh = useRefresh();
  const { items, filters, setFilter, isFiltered, clear } = useListFilter({
    items: alarms,
    matches: matchesAlarmFilters,
    emptyFilters: EMPTY_ALARM_FILTERS,
    initialFilters: route.params,
  });

  // Grouping keeps the order of `items`, so each site ranks by its most severe, newest alarm.
  const sections = useMemo(
    () =>
      Array.from(
        groupBy(items, alarm => alarm.siteId),
        ([siteId, siteAlarms]) => ({
          key: siteId,
          title: formatSiteLabel(sites.get(siteId)),
          link: {
            label: 'View site',
            onPress: () => navigation.navigate('SiteDetail', { siteId }),
          },
          items: siteAlarms,
        }),
      ),
    [items, sites, navigation],
  );

  return (
    <StackPage
      title="Alarms"
      subtitle={
        items.length > 0
          ? `${formatCount(items.length, 'open alarm')} at ${formatCount(sections.length, 'site')}`
          : undefined
      }
      onBack={navigation.goBack}
      scroll={false}
      trailing={
        <IconButton
          icon={Plus}
          accessibilityLabel="Raise alarm"
          onPress={() => navigation.navigate('AlarmCreate', {})}
        />
      }
      toolbar={
        <>
          <SyncBanner />
          <ChipRow>
            <FilterChip
              label="Severity"
              options={SEVERITY_OPTIONS}
              value={filters.severity}
              onChange={value => setFilter('severity', value)}
            />
            <ToggleChip
              label="Not acknowledged"
              checked={filters.isUnacknowledged}
              onChange={value => setFilter('isUnacknowledged', value)}
            />
            <SiteFilterChip
              value={filters.siteId}
              onChange={value => setFilter('siteId', value)}
            />
          </ChipRow>
        </>
      }
    >
      <VirtualList
        variant="rows"
        sections={sections}
        getKey={getKey}
        renderItem={renderItem}
        loading={isLoading}
        filtered={isFiltered && alarms.length > 0}
        onClearFilters={clear}
        scrollResetKey={JSON.stringify(filters)}
        empty={
          <EmptyState
            icon={ShieldCheck}
            tone="success"
            title="No open alarms"
            message="Alarms from your sites appear here as they happen."
          />
        }
        {...refresh}
      />
    </StackPage>
  );
}
