import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, IconTile, ListRow, Text } from '../../../components/ui';
import { usePushMessages } from '../../../hooks/usePushMessages';
import { useRuntime } from '../../../hooks/useRuntime';
import { useCurrentUser } from '../../../hooks/useSession';
import { colors, shadows, spacing, surfaces } from '../../../theme';
import type { Notification } from '../../../types/records';
import { SECOND_MS } from '../../../utils/durations';
import { formatCount } from '../../../utils/formatText';
import { NOTIFICATION_ICONS } from '../notificationIcons';
import { useOpenNotification } from '../useOpenNotification';

const DISPLAY_DURATION_MS = 6 * SECOND_MS;

interface BannerContent {
  notification: Notification;
  /** The other notifications that arrived while the banner was visible. */
  otherCount: number;
}

/** A burst shares one banner, which shows its first critical alarm, or else its first message. */
function addToBanner(
  content: BannerContent | null,
  notification: Notification,
): BannerContent {
  if (content === null) {
    return { notification, otherCount: 0 };
  }
  const isMoreUrgent =
    notification.kind === 'critical_alarm' &&
    content.notification.kind !== 'critical_alarm';
  return {
    notification: isMoreUrgent ? notification : content.notification,
    otherCount: content.otherCount + 1,
  };
}

export function NotificationBanner() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { environment } = useRuntime();
  const { mutedNotificationKinds } = useCurrentUser();
  const openNotification = useOpenNotification();
  const [content, setContent] = useState<BannerContent | null>(null);
  const displayed = content?.notification;

  usePushMessages(notification => {
    if (!mutedNotificationKinds.includes(notification.kind)) {
      setContent(previous => addToBanner(previous, notification));
    }
  });

  useEffect(() => {
    if (displayed === undefined) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(
      `${displayed.title}. ${displayed.body}`,
    );
    return environment.setTimer(() => setContent(null), DISPLAY_DURATION_MS);
  }, [displayed, environment]);

  if (content === null) {
    return null;
  }
  const { notification, otherCount } = content;

  function openBanner(): void {
    setContent(null);
    if (otherCount > 0) {
      navigation.navigate('Notifications');
    } else {
      openNotification(notification);
    }
  }

  return (
    <View
      role="alert"
      style={[
        styles.banner,
        {
          top: insets.top + spacing.xs,
          left: insets.left + spacing.sm,
          right: insets.right + spacing.sm,
        },
      ]}
    >
      <ListRow
        title={notification.title}
        subtitle={notification.body}
        leading={<IconTile {...NOTIFICATION_ICONS[notification.kind]} />}
        action={
          <IconButton
            variant="plain"
            color="secondary"
            icon={X}
            accessibilityLabel="Dismiss"
            onPress={() => setContent(null)}
          />
        }
        onPress={openBanner}
      >
        {otherCount > 0 && (
          <Text
            variant="label"
            color="primary"
          >{`and ${formatCount(otherCount, 'more notification')}`}</Text>
        )}
      </ListRow>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...surfaces.card,
    position: 'absolute',
    paddingLeft: spacing.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
});
