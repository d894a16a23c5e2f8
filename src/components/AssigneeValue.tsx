import { StyleSheet } from 'react-native';
import { useRecord } from '../hooks/useRecords';
import { formatShortName, UNKNOWN_USER_NAME } from '../utils/formatText';
import { Avatar, LabeledValue, Row, Text } from './ui';

interface AssigneeValueProps {
  assigneeId: string | null;
  abbreviated?: boolean;
}

export function AssigneeValue({ assigneeId, abbreviated }: AssigneeValueProps) {
  const assignee = useRecord('user', assigneeId);
  if (assignee === undefined) {
    const value = assigneeId === null ? 'Nobody' : UNKNOWN_USER_NAME;
    return <LabeledValue label="Assigned to" value={value} color="secondary" />;
  }
  return (
    <LabeledValue label="Assigned to">
      <Row gap="xs" style={styles.assignee}>
        <Avatar size="small" name={assignee.name} />
        <Text numberOfLines={abbreviated ? 1 : 3}>
          {abbreviated ? formatShortName(assignee.name) : assignee.name}
        </Text>
      </Row>
    </LabeledValue>
  );
}

const styles = StyleSheet.create({
  assignee: { maxWidth: '100%' },
});
