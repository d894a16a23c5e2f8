import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useMemo, useState } from 'react';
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
import type { ScheduledTask, TaskView } from '../../types/tasks';
import { TaskCard } from './components/TaskCard';
import { TaskFilterChips } from './components/TaskFilterChips';
import { TaskListEmptyState } from './components/TaskListEmptyState';
import {
  getDefaultView,
  matchesTaskFilters,
  EMPTY_TASK_FILTERS,
} from './filters';

const VIEW_OPTIONS = [
  { value: 'overdue', label: 'Overdue' },
  { value: 'today', label: 'Today' },
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'done', label: 'Done' },
] as const;

const getKey = (task: ScheduledTask) => task.id;
const renderItem = (task: ScheduledTask) => <TaskCard task={task} />;

export function TaskListScreen({ route, navigation }: TabScreenProps<'Tasks'>) {
  const views = useAppSelector(selectTaskViews);
  const isSupervisor = useIsSupervisor();
  const isLoading = useIsLoading();
  const refresh = useRefresh();
  // Pressing the tab clears its params, and the chosen view outlives that.
  const [chosenView, setChosenView] = useState<TaskView>();
  const view = route.params?.view ?? chosenView ?? getDefaultView(views);
  const list = useListFilter({
    items: views[view],
    matches: matchesTaskFilters,
    emptyFilters: EMPTY_TASK_FILTERS,
  });
  const sections = useMemo(() => {
    const missedTasks = views.missed.filter(task =>
      matchesTaskFilters(task, list.filters),
    );
    return view === 'overdue' && missedTasks.length > 0
      ? [
          { key: 'overdue', title: 'Overdue', items: list.items },
          { key: 'missed', title: 'Missed', items: missedTasks },
        ].filter(section => section.items.length > 0)
      : null;
  }, [view, views.missed, list.items, list.filters]);

  function selectView(nextView: TaskView): void {
    setChosenView(nextView);
    navigation.setParams({ view: nextView });
  }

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
            onChange={selectView}
            options={VIEW_OPTIONS.map(option => ({
              ...option,
              count: option.value === 'done' ? 0 : views[option.value].length,
            }))}
          />
          <TaskFilterChips filters={list.filters} onChange={list.setFilter} />
        </>
      }
    >
      <VirtualList
        {...(sections ? { sections } : { items: list.items })}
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
