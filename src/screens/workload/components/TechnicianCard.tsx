import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  Column,
  Divider,
  ListRow,
  Pill,
  Row,
  Text,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppSelector';
import {
  selectOverdueJobCount,
  type TechnicianWorkload,
} from '../../../redux/workload/selectors';
import type { Job } from '../../../rules/workload';
import { spacing } from '../../../theme';
import { formatWorkload } from '../../../utils/formatWorkload';
import { DayCell } from './DayCell';
import { JobRow } from './JobRow';

const MAX_VISIBLE_JOB_COUNT = 3;

export interface DaySelection {
  technicianId: string;
  dayIndex: number;
}

interface TechnicianCardProps extends TechnicianWorkload {
  selectedDayIndex: number | null;
  onSelectDay(selection: DaySelection | null): void;
  onAssign(job: Job): void;
}

export const TechnicianCard = memo(function TechnicianCardContent({
  technician,
  workload,
  selectedDayIndex,
  onSelectDay,
  onAssign,
}: TechnicianCardProps) {
  const navigation = useNavigation();
  const overdueCount = useAppSelector(state =>
    selectOverdueJobCount(state, workload),
  );
  const jobs =
    selectedDayIndex === null
      ? undefined
      : workload.days[selectedDayIndex]?.jobs;
  const openWeek = () =>
    navigation.navigate('WorkloadJobs', { assigneeId: technician.id });

  return (
    <Card gap="sm">
      <ListRow
        compact
        title={technician.name}
        leading={<Avatar name={technician.name} size="medium" />}
        trailing={
          workload.isOverloaded && <Pill label="Overloaded" tone="critical" />
        }
        onPress={openWeek}
      >
        <Text variant="label">
          {formatWorkload(workload)}
          {overdueCount > 0 && (
            <>
              {' · '}
              <Text
                variant="label"
                color="critical"
              >{`${overdueCount}\u00a0overdue`}</Text>
            </>
          )}
        </Text>
      </ListRow>
      <Row gap="none" style={styles.days}>
        {workload.days.map((day, dayIndex) => (
          <DayCell
            key={day.date}
            day={day}
            technicianName={technician.name}
            isSelected={dayIndex === selectedDayIndex}
            onPress={() =>
              onSelectDay(
                dayIndex === selectedDayIndex
                  ? null
                  : { technicianId: technician.id, dayIndex },
              )
            }
          />
        ))}
      </Row>
      {jobs && (
        <Column gap="none" style={styles.jobs}>
          <Divider />
          {jobs.slice(0, MAX_VISIBLE_JOB_COUNT).map(job => (
            <JobRow key={job.id} job={job} onAssign={onAssign} />
          ))}
          {jobs.length > MAX_VISIBLE_JOB_COUNT && (
            <Button
              variant="link"
              label={`View ${jobs.length - MAX_VISIBLE_JOB_COUNT} more`}
              onPress={openWeek}
            />
          )}
          {jobs.length === 0 && (
            <Text variant="label" align="center" style={styles.emptyDay}>
              Nothing due on this day
            </Text>
          )}
        </Column>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  days: { marginHorizontal: -spacing.xxs },
  jobs: { marginTop: spacing.xs, marginBottom: -spacing.sm },
  emptyDay: { paddingVertical: spacing.md },
});
