import { StyleSheet, View } from 'react-native';
import { Circle, Polygon, Rect, Svg } from 'react-native-svg';
import { formatDayAndMonth } from '../../../components/fuel/formatFigures';
import { Touchable } from '../../../components/ui';
import type { ConsumptionDay } from '../../../rules/consumption';
import { tones } from '../../../theme';
import {
  AxisLabel,
  getAxisWidth,
  Legend,
  LegendItem,
  useChartWidth,
  ValueAxis,
} from './ChartParts';
import { chooseTicks, createScale } from './scale';

const HEIGHT = 152;
const PLOT_TOP = 10;
const PLOT_BOTTOM = 118;
const MARKER_HEIGHT = 8;
const BAR_WIDTH_FRACTION = 0.7;
const MIN_BAR_HEIGHT = 2;
// Separates a loss from the day's use by shape as well as by colour.
const LOSS_GAP = 2;

const BAR_STYLES = {
  used: { rx: 2, fill: tones.info.accent },
  estimated: { rx: 2, fill: tones.info.tint, stroke: tones.info.accent },
  lost: { rx: 2, fill: tones.critical.accent },
};
const LEGEND_BAR = { x: 1, y: 1, width: 10, height: 10 };

function FillMarker({ x, y }: { x: number; y: number }) {
  const bottom = y + MARKER_HEIGHT;
  return (
    <Polygon
      points={`${x},${y} ${x + 5},${bottom} ${x - 5},${bottom}`}
      fill={tones.success.accent}
    />
  );
}

function GapMarker({ x, y }: { x: number; y: number }) {
  return <Circle cx={x} cy={y} r={2} fill={tones.neutral.text} />;
}

interface DayBarProps {
  day: ConsumptionDay;
  centreX: number;
  width: number;
  getY(litres: number): number;
}

function DayBar({ day, centreX, width, getY }: DayBarProps) {
  const getHeight = (litres: number) =>
    Math.max(MIN_BAR_HEIGHT, PLOT_BOTTOM - getY(litres));
  const usedHeight = getHeight(day.usedLitres ?? 0);
  const lostHeight = getHeight(day.lostLitres);
  const column = { x: centreX - width / 2, width };
  return (
    <>
      {day.usedLitres === null ? (
        <GapMarker x={centreX} y={PLOT_BOTTOM - 4} />
      ) : (
        <Rect
          {...column}
          {...BAR_STYLES[day.isEstimated ? 'estimated' : 'used']}
          y={PLOT_BOTTOM - usedHeight}
          height={usedHeight}
        />
      )}
      {day.lostLitres > 0 && (
        <Rect
          {...column}
          {...BAR_STYLES.lost}
          y={PLOT_BOTTOM - usedHeight - LOSS_GAP - lostHeight}
          height={lostHeight}
        />
      )}
      {day.filledLitres > 0 && <FillMarker x={centreX} y={PLOT_BOTTOM + 4} />}
    </>
  );
}

interface ConsumptionChartProps {
  /** Oldest first, ending with today. */
  days: readonly ConsumptionDay[];
  selectedIndex: number;
  onSelect(index: number): void;
  getDayLabel(day: ConsumptionDay): string;
}

export function ConsumptionChart({
  days,
  selectedIndex,
  onSelect,
  getDayLabel,
}: ConsumptionChartProps) {
  const { width, onLayout } = useChartWidth();
  const ticks = chooseTicks(
    0,
    Math.max(...days.map(day => (day.usedLitres ?? 0) + day.lostLitres)),
  );
  const axisWidth = getAxisWidth(ticks);
  const columnWidth = (width - axisWidth) / days.length;
  const getCentreX = (index: number) => axisWidth + (index + 0.5) * columnWidth;
  const getY = createScale([0, ticks[2]], [PLOT_BOTTOM, PLOT_TOP]);
  const middleIndex = Math.floor(days.length / 2);
  const getDateLabel = (index: number) => {
    const day = days[index];
    return day ? formatDayAndMonth(day.date) : '';
  };

  return (
    <View onLayout={onLayout} style={styles.chart}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={width} height={HEIGHT}>
          <Rect
            x={axisWidth + selectedIndex * columnWidth}
            width={columnWidth}
            height={PLOT_BOTTOM + 2 * MARKER_HEIGHT}
            rx={3}
            fill={tones.neutral.tint}
          />
          <ValueAxis ticks={ticks} width={width} getY={getY} />
          {days.map((day, index) => (
            <DayBar
              key={day.date}
              day={day}
              centreX={getCentreX(index)}
              width={columnWidth * BAR_WIDTH_FRACTION}
              getY={getY}
            />
          ))}
          <AxisLabel
            x={axisWidth}
            y={HEIGHT - 4}
            anchor="start"
            text={getDateLabel(0)}
          />
          <AxisLabel
            x={getCentreX(middleIndex)}
            y={HEIGHT - 4}
            anchor="middle"
            text={getDateLabel(middleIndex)}
          />
          <AxisLabel x={width} y={HEIGHT - 4} anchor="end" text="Today" />
        </Svg>
      </View>
      <View style={[styles.columns, { marginLeft: axisWidth }]}>
        {days.map((day, index) => (
          <Touchable
            key={day.date}
            aria-label={getDayLabel(day)}
            onPress={() => onSelect(index)}
            style={styles.column}
          />
        ))}
      </View>
    </View>
  );
}

/** Lists only the marks that `days` contain. */
export function ConsumptionLegend({
  days,
}: {
  days: readonly ConsumptionDay[];
}) {
  return (
    <Legend>
      {days.some(day => day.usedLitres !== null && !day.isEstimated) && (
        <LegendItem label="Used (L)">
          <Rect {...LEGEND_BAR} {...BAR_STYLES.used} />
        </LegendItem>
      )}
      {days.some(day => day.isEstimated) && (
        <LegendItem label="Estimated">
          <Rect {...LEGEND_BAR} {...BAR_STYLES.estimated} />
        </LegendItem>
      )}
      {days.some(day => day.lostLitres > 0) && (
        <LegendItem label="Unexplained">
          <Rect {...LEGEND_BAR} {...BAR_STYLES.lost} />
        </LegendItem>
      )}
      {days.some(day => day.filledLitres > 0) && (
        <LegendItem label="Fill">
          <FillMarker x={6} y={2} />
        </LegendItem>
      )}
      {days.some(day => day.usedLitres === null) && (
        <LegendItem label="No data">
          <GapMarker x={6} y={6} />
        </LegendItem>
      )}
    </Legend>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
});
