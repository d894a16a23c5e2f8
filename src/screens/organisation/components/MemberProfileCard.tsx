import {
  Avatar,
  Card,
  Divider,
  Grid,
  LabeledValue,
  ListRow,
  Row,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppSelector';
import {
  selectUnfinishedTasksByAssignee,
  selectUnresolvedTicketsByAssignee,
} from '../../../redux/workload/selectors';
import { getMemberStatus, getRoleLabel } from '../../../rules/team';
import type { User } from '../../../types/records';
import { formatNumber } from '../../../utils/formatText';
import { useRegionNames } from '../useRegionNames';
import { MemberStatusPill } from './MemberStatusPill';

function OpenWorkCounts({ userId }: { userId: string }) {
  const ticketCount = useAppSelector(
    state => selectUnresolvedTicketsByAssignee(state).get(userId)?.length ?? 0,
  );
  const taskCount = useAppSelector(
    state => selectUnfinishedTasksByAssignee(state).get(userId)?.length ?? 0,
  );
  return (
    <Grid>
      <LabeledValue label="Open tickets" value={formatNumber(ticketCount)} />
      <LabeledValue label="Open tasks" value={formatNumber(taskCount)} />
    </Grid>
  );
}

export function MemberProfileCard({ member }: { member: User }) {
  const regionNames = useRegionNames(member);
  return (
    <Card>
      <ListRow
        compact
        leading={<Avatar name={member.name} size="large" />}
        title={member.name}
        subtitle={member.email}
      >
        <Row>
          <MemberStatusPill status={getMemberStatus(member)} />
        </Row>
      </ListRow>
      <Divider />
      <Grid>
        <LabeledValue label="Role" value={getRoleLabel(member)} />
        <LabeledValue label="Regions" value={regionNames} />
      </Grid>
      {member.role === 'technician' && <OpenWorkCounts userId={member.id} />}
    </Card>
  );
}
