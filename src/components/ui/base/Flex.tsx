import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { colors, spacing, type Spacing } from '../../../theme';
import { flattenElements } from './flattenElements';

interface FlexProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  fill,
  style,
  ...viewProps
}: FlexProps) {
  return (
    <View
      {...viewProps}
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({
  wrap,
  style,
  ...flexProps
}: FlexProps & { wrap?: boolean }) {
  return (
    <Column
      gap="sm"
      align="center"
      {...flexProps}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

interface GridProps {
  columns?: number;
  /** At normal text size. The grid drops columns that would be narrower. */
  minColumnWidth?: number;
  gap?: Spacing;
  children: ReactNode;
}

const PAGE_AND_CARD_PADDING = spacing.lg * 4;

export function Grid({
  columns = 2,
  minColumnWidth = 80,
  gap = 'sm',
  children,
}: GridProps) {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(
    (width - PAGE_AND_CARD_PADDING) / (minColumnWidth * fontScale),
  );
  const columnCount = Math.max(1, Math.min(columns, fittingCount));
  const cellStyle: ViewStyle = {
    // Rounded down, so that rounding errors cannot wrap a row's last cell.
    width: `${Math.floor(9999 / columnCount) / 100}%`,
    paddingHorizontal: spacing[gap] / 2,
  };
  return (
    <View
      style={[
        styles.row,
        styles.wrap,
        { rowGap: spacing[gap], marginHorizontal: -spacing[gap] / 2 },
      ]}
    >
      {flattenElements(children).map(({ key, element }) => (
        <View key={key} style={cellStyle}>
          {element}
        </View>
      ))}
    </View>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.divider },
});
