import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, IconTile, ListRow, Text } from '../../../components/ui';
import { colors, radii } from '../../../theme';
import type { Notification } from '../../../types/records';
import { formatTime } from '../../../utils/formatTime';
import { NOTIFICATION_ICONS } from '../notificationIcons';

interface NotificationRowProps {
  notification: Notification;
  onOpen(notification: Notification): void;
}

export const NotificationRow = memo(function NotificationRowContent({
  notification,
  onOpen,
}: NotificationRowProps) {
  const { kind, title, body, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  const time = formatTime(createdAt);
  return (
    <ListRow
      title={title}
      titleColor={isUnread ? 'default' : 'secondary'}
      subtitle={body}
      accessibilityLabel={`${isUnread ? 'Unread: ' : ''}${title}, ${body}, ${time}`}
      leading={<IconTile {...NOTIFICATION_ICONS[kind]} />}
      trailing={
        <Column gap="sm" align="flex-end">
          <Text variant="caption">{time}</Text>
          {isUnread && <View style={styles.unreadDot} />}
        </Column>
      }
      onPress={() => onOpen(notification)}
    />
  );
});

const styles = StyleSheet.create({
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
