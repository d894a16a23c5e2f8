import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useMemo, useState } from 'react';
import {
  EmptyState,
  Notice,
  SearchField,
  StackPage,
  VirtualList,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useListFilter } from '../../hooks/useListFilter';
import { useSiteToday } from '../../hooks/useNow';
import { useIsLoading } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { useCurrentUser } from '../../hooks/useSession';
import {
  selectTechnicianWorkloads,
  selectWorkload,
  type TechnicianWorkload,
} from '../../redux/workload/selectors';
import type { Job } from '../../rules/workload';
import type { ScreenProps } from '../../types/routes';
import { formatCount } from '../../utils/formatText';
import { AssignJobSheet } from './components/AssignJobSheet';
import { TechnicianCard, type DaySelection } from './components/TechnicianCard';
import { listTeamWorkloads, searchWorkloads } from './filters';
import { formatUnassignedWork, formatWeek } from './workloadText';

const MIN_SEARCHABLE_TEAM_SIZE = 9;

const getKey = ({ technician }: TechnicianWorkload) => technician.id;

function getInitialSelection([
  busiest,
]: readonly TechnicianWorkload[]): DaySelection | null {
  const dayIndex =
    busiest?.workload.days.findIndex(day => day.jobs.length > 0) ?? -1;
  return busiest && dayIndex >= 0
    ? { technicianId: busiest.technician.id, dayIndex }
    : null;
}

export function WorkloadScreen({ navigation }: ScreenProps<'Workload'>) {
  const viewer = useCurrentUser();
  const today = useSiteToday(null);
  const isLoading = useIsLoading();
  const refresh = useRefresh();
  const workloads = useAppSelector(selectTechnicianWorkloads);
  const unassignedMessage = formatUnassignedWork(
    useAppSelector(state => selectWorkload(state, null)),
  );
  const team = useMemo(
    () => listTeamWorkloads(workloads, viewer),
    [workloads, viewer],
  );
  const list = useListFilter({
    items: team,
    search: searchWorkloads,
    emptyFilters: {},
  });
  const [selection, setSelection] = useState<DaySelection | null>();
  const [jobToAssign, setJobToAssign] = useState<Job | null>(null);

  // Chosen once, so that a later change of order does not expand another card.
  if (selection === undefined && !isLoading) {
    setSelection(getInitialSelection(team));
  }

  const renderItem = useCallback(
    (entry: TechnicianWorkload) => (
      <TechnicianCard
        {...entry}
        selectedDayIndex={
          selection?.technicianId === entry.technician.id
            ? selection.dayIndex
            : null
        }
        onSelectDay={setSelection}
        onAssign={setJobToAssign}
      />
    ),
    [selection],
  );

  return (
    <StackPage
      title="Workload"
      subtitle={`${formatWeek(today)} · ${formatCount(team.length, 'technician')}`}
      onBack={navigation.goBack}
      scroll={false}
      toolbar={
        team.length >= MIN_SEARCHABLE_TEAM_SIZE && (
          <SearchField
            value={list.query}
            onChangeText={list.setQuery}
            placeholder="Search technicians"
          />
        )
      }
    >
      <VirtualList
        {...refresh}
        items={list.items}
        getKey={getKey}
        renderItem={renderItem}
        loading={isLoading}
        filtered={list.isFiltered}
        onClearFilters={list.clear}
        scrollResetKey={list.query}
        header={
          unassignedMessage && (
            <Notice
              tone="critical"
              icon={UserX}
              message={unassignedMessage}
              onPress={() =>
                navigation.navigate('WorkloadJobs', { assigneeId: null })
              }
            />
          )
        }
        empty={
          <EmptyState
            icon={Users}
            title="No technicians yet"
            message="Each technician's tickets and tasks for the next 7 days appear here."
            action={{
              label: 'Invite a technician',
              icon: UserPlus,
              onPress: () => navigation.navigate('MemberInvite'),
            }}
          />
        }
      />
      <AssignJobSheet job={jobToAssign} onClose={() => setJobToAssign(null)} />
    </StackPage>
  );
}
