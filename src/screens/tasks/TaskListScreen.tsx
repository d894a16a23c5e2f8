import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { CreateMenu } from '../../components/CreateMenu';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Button,
  SegmentedChips,
  TabPage,
  VirtualList,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useListFilter } from '../../hooks/useListFilter';
import { useIsLoading } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { useIsSupervisor } from '../../hooks/useSession';
import { selectTaskViews } from '../../redux/tasks/selectors';
import type { TabScreenProps } from '../../types/routes';
import type { ScheduledTask } from '../../types/tasks';
import { TaskCard } from './components/TaskCard';
import { TaskFilterChips } from './components/TaskFilterChips';
import { TaskListEmptyState } from './components/TaskListEmptyState';
import { getDefaultView, matchesTaskFilters, NO_TASK_FILTERS } from './filters';

const VIEW_OPTIONS = [
  { value: 'overdue', label: 'Overdue' },
  { value: 'today', label: 'Today' },
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'missed', label: 'Missed' },
  { value: 'done', label: 'Done' },
] as const;

const getKey = (task: ScheduledTask) => task.id;
const renderItem = (task: ScheduledTask) => <TaskCard task={task} />;

export function TaskListScreen({ route, navigation }: TabScreenProps<'Tasks'>) {
  const views = useAppSelector(selectTaskViews);
  const isSupervisor = useIsSupervisor();
  const isLoading = useIsLoading();
  const refresh = useRefresh();
  const view = route.params?.view ?? getDefaultView(views);
  const viewOptions = VIEW_OPTIONS.filter(
    ({ value }) =>
      value !== 'missed' || value === view || views.missed.length > 0,
  );
  const list = useListFilter({
    items: views[view],
    matches: matchesTaskFilters,
    emptyFilters: NO_TASK_FILTERS,
  });

  return (
    <TabPage
      title="Tasks"
      scroll={false}
      floatingAction={<CreateMenu />}
      trailing={
        isSupervisor && (
          <Button
            variant="secondary"
            label="Schedule"
            icon={CalendarPlus}
            onPress={() => navigation.navigate('TaskSchedule', {})}
          />
        )
      }
      toolbar={
        <>
          <SyncBanner />
          <SegmentedChips
            value={view}
            onChange={nextView => navigation.setParams({ view: nextView })}
            options={viewOptions.map(option => ({
              ...option,
              count: option.value === 'done' ? 0 : views[option.value].length,
            }))}
          />
          <TaskFilterChips filters={list.filters} onChange={list.setFilter} />
        </>
      }
    >
      <VirtualList
        items={list.items}
        getKey={getKey}
        renderItem={renderItem}
        loading={isLoading && list.items.length === 0}
        filtered={list.isFiltered}
        onClearFilters={list.clear}
        scrollResetKey={view}
        empty={<TaskListEmptyState view={view} />}
        {...refresh}
      />
    </TabPage>
  );
}
