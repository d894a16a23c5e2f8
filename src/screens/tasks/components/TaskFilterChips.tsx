import { SiteFilterChip } from '../../../components/sites/SiteFilterChip';
import { ChipRow, FilterChip } from '../../../components/ui';
import { useAssigneeOptions } from '../../../hooks/useAssigneeOptions';
import type { ListFilter } from '../../../hooks/useListFilter';
import { useIsSupervisor } from '../../../hooks/useSession';
import type { ScheduledTask } from '../../../types/tasks';
import { UNASSIGNED_FILTER, type TaskFilters } from '../filters';
import { TASK_TYPE_OPTIONS } from '../scheduleForm';

interface TaskFilterChipsProps {
  filters: TaskFilters;
  onChange: ListFilter<ScheduledTask, TaskFilters>['setFilter'];
}

export function TaskFilterChips({ filters, onChange }: TaskFilterChipsProps) {
  const isSupervisor = useIsSupervisor();
  const assigneeOptions = useAssigneeOptions(null);
  return (
    <ChipRow>
      <FilterChip
        label="Type"
        options={TASK_TYPE_OPTIONS}
        value={filters.type}
        onChange={type => onChange('type', type)}
      />
      <SiteFilterChip
        value={filters.siteId}
        onChange={siteId => onChange('siteId', siteId)}
      />
      {isSupervisor && (
        <FilterChip
          label="Technician"
          options={[
            { value: UNASSIGNED_FILTER, label: 'Unassigned' },
            ...assigneeOptions,
          ]}
          value={filters.assigneeId}
          onChange={assigneeId => onChange('assigneeId', assigneeId)}
        />
      )}
    </ChipRow>
  );
}
