import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type Foreground } from '../../../theme';
import { Column, Row } from '../base/Flex';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

interface ListRowProps {
  title: string;
  titleColor?: Foreground;
  subtitle?: string;
  leading?: ReactNode;
  /** Static content, such as a pill. */
  trailing?: ReactNode;
  /** A control, rendered outside the row's pressable area. */
  action?: ReactNode;
  /** Defaults to true for a pressable row without `trailing` or `action`. */
  chevron?: boolean;
  /** Removes the vertical padding, for a row inside a `Card`. */
  compact?: boolean;
  onPress?(): void;
  accessibilityLabel?: string;
  /** Further lines below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  action,
  onPress,
  chevron = Boolean(onPress) && !trailing && !action,
  compact,
  accessibilityLabel,
  children,
}: ListRowProps) {
  const rowStyle = [styles.row, !compact && styles.padded];
  const content = (
    <>
      {leading}
      <Column gap="xxs" fill>
        <Text variant="rowTitle" color={titleColor} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" numberOfLines={4}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {chevron && <Icon icon={ChevronRight} size={18} color="secondary" />}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={onPress}
          style={rowStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {action ? <View style={styles.trailing}>{action}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  padded: { paddingVertical: 10, minHeight: 60 },
  trailing: { maxWidth: '42%', alignItems: 'flex-end' },
});
