import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useCallback, useMemo, useState } from 'react';
import { EmptyState, StackPage, VirtualList } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSiteToday } from '../../hooks/useNow';
import { useIsLoading, useRecord } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { selectWorkload } from '../../redux/workload/selectors';
import type { Job } from '../../rules/workload';
import type { ScreenProps } from '../../types/routes';
import { formatCount } from '../../utils/formatText';
import { formatDay } from '../../utils/formatTime';
import { formatWorkload } from '../../utils/formatWorkload';
import { AssignJobSheet } from './components/AssignJobSheet';
import { JobRow } from './components/JobRow';
import { formatWeek } from './workloadText';

const getKey = (job: Job) => job.id;

/** The jobs of one technician, or the unassigned ones, by day. */
export function WorkloadJobsScreen({
  route,
  navigation,
}: ScreenProps<'WorkloadJobs'>) {
  const { assigneeId } = route.params;
  const technician = useRecord('user', assigneeId);
  const workload = useAppSelector(state => selectWorkload(state, assigneeId));
  const today = useSiteToday(null);
  const isLoading = useIsLoading();
  const refresh = useRefresh();
  const [jobToAssign, setJobToAssign] = useState<Job | null>(null);

  const sections = useMemo(
    () =>
      workload.days.map(({ date, jobs }) => ({
        key: date,
        title: formatDay(date, today),
        detail: formatCount(jobs.length, 'job'),
        items: jobs,
      })),
    [workload, today],
  );
  const renderItem = useCallback(
    (job: Job) => <JobRow job={job} onAssign={setJobToAssign} />,
    [],
  );

  return (
    <StackPage
      title={
        assigneeId === null
          ? 'Unassigned work'
          : (technician?.name ?? 'Technician')
      }
      subtitle={`${formatWeek(today)} · ${formatWorkload(workload)}`}
      onBack={navigation.goBack}
      scroll={false}
    >
      <VirtualList
        {...refresh}
        variant="rows"
        sections={sections}
        getKey={getKey}
        renderItem={renderItem}
        loading={isLoading}
        empty={
          <EmptyState
            icon={CalendarCheck}
            tone="success"
            title={
              assigneeId === null
                ? 'Everything has a technician'
                : 'Nothing due in the next 7 days'
            }
            action={{ label: 'Back to workload', onPress: navigation.goBack }}
          />
        }
      />
      <AssignJobSheet job={jobToAssign} onClose={() => setJobToAssign(null)} />
    </StackPage>
  );
}
