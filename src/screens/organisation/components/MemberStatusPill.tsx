import { Pill } from '../../../components/ui';
import type { MemberStatus } from '../../../rules/team';

const STATUS_PILLS = {
  active: { label: 'Active', tone: 'success' },
  invited: { label: 'Invited', tone: 'minor' },
  deactivated: { label: 'Deactivated', tone: 'neutral' },
} as const;

export function MemberStatusPill({ status }: { status: MemberStatus }) {
  return <Pill {...STATUS_PILLS[status]} />;
}
