import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  colors,
  radii,
  sizes,
  spacing,
  tones,
  type Tone,
} from '../../../theme';
import { Column } from '../base/Flex';
import { Icon, type IconComponent } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone | 'dark';
  icon?: IconComponent;
  onPress?(): void;
  /** Controls below the message. Not for use with `onPress`. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  onPress,
  children,
}: NoticeProps) {
  const color = tone === 'dark' ? 'inverse' : tone;
  const noticeStyle = [
    styles.notice,
    { backgroundColor: tone === 'dark' ? colors.dark : tones[tone].tint },
  ];
  const content = (
    <>
      {icon && <Icon icon={icon} size={18} color={color} />}
      <Column gap="xxs" fill>
        {title ? (
          <Text variant="link" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="label" color={color} aria-live="polite">
          {message}
        </Text>
        {children}
      </Column>
    </>
  );
  if (!onPress) {
    return <View style={noticeStyle}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} style={[noticeStyle, styles.pressable]}>
      {content}
      <Icon icon={ChevronRight} size={18} color={color} />
    </Touchable>
  );
}

interface InlineStatusProps {
  message: string;
  icon: IconComponent;
  tone?: Tone;
}

/** An icon and a short line of text without a background. */
export function InlineStatus({
  message,
  icon,
  tone = 'neutral',
}: InlineStatusProps) {
  return (
    <View style={styles.inlineStatus}>
      <Icon icon={icon} size={15} color={tone} />
      <Text variant="label" color={tone}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  pressable: { minHeight: sizes.touchTarget },
  inlineStatus: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
