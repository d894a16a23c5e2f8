import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type Foreground } from '../../../theme';
import { Column, Row } from '../base/Flex';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { useIsTextLarge } from '../base/useIsTextLarge';

interface ListRowProps {
  title: string;
  titleColor?: Foreground;
  subtitle?: string;
  leading?: ReactNode;
  /** Static content, such as a pill. Large text moves it below the subtitle. */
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
  const isTextLarge = useIsTextLarge();
  const rowStyle = [
    styles.row,
    !compact && styles.padded,
    isTextLarge && styles.wideRow,
  ];
  const content = (
    <>
      {leading}
      <Column gap="xxs" fill>
        <Text
          variant="rowTitle"
          color={titleColor}
          numberOfLines={isTextLarge ? undefined : 3}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" numberOfLines={isTextLarge ? undefined : 4}>
            {subtitle}
          </Text>
        ) : null}
        {children}
        {trailing && isTextLarge ? (
          <Column align="flex-start">{trailing}</Column>
        ) : null}
      </Column>
      {trailing && !isTextLarge ? (
        <View style={styles.trailing}>{trailing}</View>
      ) : null}
      {chevron && <Icon icon={ChevronRight} size={18} color="secondary" />}
    </>
  );
  return (
    <Row wrap={isTextLarge} justify="flex-end">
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
      {action ? (
        <View style={!isTextLarge && styles.trailing}>{action}</View>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  // Leaves room for an icon button; a wider action wraps onto its own line.
  // Yoga would ignore the basis of an only flexible child that both grows and shrinks.
  wideRow: { flexBasis: '75%', flexShrink: 0 },
  padded: { paddingVertical: 10, minHeight: 60 },
  trailing: { maxWidth: '42%', alignItems: 'flex-end' },
});
