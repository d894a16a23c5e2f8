import { SEVERITY_OPTIONS } from '../../../components/SeverityPill';
import { SiteFilterChip } from '../../../components/sites/SiteFilterChip';
import {
  ChipRow,
  FilterChip,
  MultiFilterChip,
  SegmentedChips,
  ToggleChip,
} from '../../../components/ui';
import { TICKET_STATUS_LABELS } from '../../../rules/tickets';
import type { TicketStatus } from '../../../types/records';
import type { TicketList } from '../useTicketList';

const OPEN_STATUSES: TicketStatus[] = [
  'open',
  'assigned',
  'in_progress',
  'resolved',
];
const CLOSED_STATUSES: TicketStatus[] = ['closed', 'cancelled'];

export function TicketFilterBar({ list }: { list: TicketList }) {
  const { view, views, filters, setFilter } = list;
  const statuses = view === 'closed' ? CLOSED_STATUSES : OPEN_STATUSES;
  return (
    <>
      <SegmentedChips
        value={view}
        onChange={list.selectView}
        options={[
          { value: 'open', label: 'Open', count: views.open.length },
          { value: 'mine', label: 'Mine', count: views.mine.length },
          { value: 'closed', label: 'Closed', count: views.closed.length },
        ]}
      />
      <ChipRow>
        {view !== 'closed' && (
          <ToggleChip
            label="Overdue"
            checked={filters.isOverdue}
            onChange={value => setFilter('isOverdue', value)}
          />
        )}
        <FilterChip
          label="Status"
          options={statuses.map(value => ({
            value,
            label: TICKET_STATUS_LABELS[value],
          }))}
          value={filters.status}
          onChange={value => setFilter('status', value)}
        />
        <MultiFilterChip
          label="Severity"
          options={SEVERITY_OPTIONS}
          values={filters.severities}
          onChange={values => setFilter('severities', values)}
        />
        <SiteFilterChip
          value={filters.siteId}
          onChange={value => setFilter('siteId', value)}
        />
      </ChipRow>
    </>
  );
}
