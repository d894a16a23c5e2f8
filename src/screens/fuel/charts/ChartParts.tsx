import { Fragment, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { Line, Svg, Text as SvgText } from 'react-native-svg';
import { Row, Text } from '../../../components/ui';
import { colors, fonts, spacing } from '../../../theme';
import { formatNumber } from '../../../utils/formatText';
import type { Ticks } from './scale';

export const LEGEND_SYMBOL_SIZE = 12;
const LABEL_FONT_SIZE = 12;
const LABEL_CHARACTER_WIDTH = 7;

/** The measured width; until the first layout, that of a card's content. */
export function useChartWidth(): {
  width: number;
  onLayout(event: LayoutChangeEvent): void;
} {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return {
    width: measuredWidth || windowWidth - 4 * spacing.lg,
    onLayout: event => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}

/** The width of the value axis, which fits its longest label. */
export function getAxisWidth(ticks: Ticks): number {
  return formatNumber(ticks[2]).length * LABEL_CHARACTER_WIDTH + spacing.sm;
}

interface AxisLabelProps {
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
  text: string;
}

export function AxisLabel({ x, y, anchor, text }: AxisLabelProps) {
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fill={colors.textSecondary}
      fontFamily={fonts.bold}
      fontSize={LABEL_FONT_SIZE}
    >
      {text}
    </SvgText>
  );
}

interface ValueAxisProps {
  ticks: Ticks;
  width: number;
  getY(value: number): number;
}

export function ValueAxis({ ticks, width, getY }: ValueAxisProps) {
  return ticks.map(tick => (
    <Fragment key={tick}>
      <Line
        x1={getAxisWidth(ticks)}
        x2={width}
        y1={getY(tick)}
        y2={getY(tick)}
        stroke={colors.divider}
      />
      <AxisLabel
        x={0}
        y={getY(tick) + LABEL_FONT_SIZE / 3}
        anchor="start"
        text={formatNumber(tick)}
      />
    </Fragment>
  ));
}

interface LegendItemProps {
  label: string;
  symbolWidth?: number;
  /** SVG shapes. */
  children: ReactNode;
}

export function LegendItem({
  label,
  symbolWidth = LEGEND_SYMBOL_SIZE,
  children,
}: LegendItemProps) {
  return (
    <Row gap="xs">
      <Svg width={symbolWidth} height={LEGEND_SYMBOL_SIZE}>
        {children}
      </Svg>
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

export function Legend({ children }: { children: ReactNode }) {
  return (
    <View aria-hidden style={styles.legend}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
});
