import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Avatar, ListRow } from '../../../components/ui';
import { getMemberStatus, getRoleLabel } from '../../../rules/team';
import type { User } from '../../../types/records';
import { useRegionNames } from '../useRegionNames';
import { MemberStatusPill } from './MemberStatusPill';

export const MemberRow = memo(function MemberRowContent({
  member,
}: {
  member: User;
}) {
  const navigation = useNavigation();
  const regionNames = useRegionNames(member);
  const status = getMemberStatus(member);
  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={`${getRoleLabel(member)} · ${regionNames}`}
      trailing={status !== 'active' && <MemberStatusPill status={status} />}
      onPress={() => navigation.navigate('MemberDetail', { userId: member.id })}
    />
  );
});
