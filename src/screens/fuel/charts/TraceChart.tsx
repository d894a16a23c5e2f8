import { StyleSheet, View } from 'react-native';
import { Line, Polyline, Svg } from 'react-native-svg';
import { tones } from '../../../theme';
import type { FillTrace } from '../../../types/fuel';
import { HOUR_MS } from '../../../utils/durations';
import { formatLitres } from '../../../utils/formatText';
import { formatTime } from '../../../utils/formatTime';
import {
  AxisLabel,
  getAxisWidth,
  Legend,
  LEGEND_SYMBOL_SIZE,
  LegendItem,
  useChartWidth,
  ValueAxis,
} from './ChartParts';
import { chooseTicks, createScale } from './scale';

export const TRACE_CHART_HEIGHT = 140;
const PLOT_TOP = 8;
const PLOT_BOTTOM = 114;
const LABEL_Y = TRACE_CHART_HEIGHT - 4;
/** The server returns this much on either side of the fill. */
const TRACE_MARGIN_MS = 4 * HOUR_MS;

const LINE_STYLES = {
  sensor: {
    fill: 'none',
    stroke: tones.info.accent,
    strokeWidth: 2.5,
    strokeLinejoin: 'round',
  },
  recorded: {
    fill: 'none',
    stroke: tones.critical.accent,
    strokeWidth: 2,
    strokeDasharray: '5 3',
  },
} as const;
const LEGEND_LINE = {
  x1: 0,
  x2: 21,
  y1: LEGEND_SYMBOL_SIZE / 2,
  y2: LEGEND_SYMBOL_SIZE / 2,
};

function describeTrace(trace: FillTrace): string {
  const formatSample = (index: number) =>
    formatLitres(trace.points.at(index)?.litres ?? 0);
  return `The sensor went from ${formatSample(0)} to ${formatSample(-1)}. As recorded, the tank went from ${formatLitres(trace.recordedBeforeLitres)} to ${formatLitres(trace.recordedAfterLitres)}.`;
}

/** The sensor's samples around a fill, against the step that its author recorded. */
export function TraceChart({ trace }: { trace: FillTrace }) {
  const { width, onLayout } = useChartWidth();
  const { points, recordedBeforeLitres, recordedAfterLitres } = trace;
  const volumes = [
    recordedBeforeLitres,
    recordedAfterLitres,
    ...points.map(point => point.litres),
  ];
  const ticks = chooseTicks(Math.min(...volumes), Math.max(...volumes));
  const recordedMs = Date.parse(trace.recordedAt);
  const startMs = recordedMs - TRACE_MARGIN_MS;
  const endMs = recordedMs + TRACE_MARGIN_MS;
  const getX = createScale([startMs, endMs], [getAxisWidth(ticks), width]);
  const getY = createScale([ticks[0], ticks[2]], [PLOT_BOTTOM, PLOT_TOP]);
  const formatPoint = (timeMs: number, litres: number) =>
    `${getX(timeMs)},${getY(litres)}`;
  const timeLabels = [
    ['start', startMs],
    ['middle', recordedMs],
    ['end', endMs],
  ] as const;

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={describeTrace(trace)}
        onLayout={onLayout}
        style={styles.chart}
      >
        <Svg width={width} height={TRACE_CHART_HEIGHT} style={styles.drawing}>
          <ValueAxis ticks={ticks} width={width} getY={getY} />
          <Polyline
            {...LINE_STYLES.sensor}
            points={points
              .map(point => formatPoint(Date.parse(point.at), point.litres))
              .join(' ')}
          />
          <Polyline
            {...LINE_STYLES.recorded}
            points={[
              formatPoint(recordedMs, recordedBeforeLitres),
              formatPoint(recordedMs, recordedAfterLitres),
              formatPoint(endMs, recordedAfterLitres),
            ].join(' ')}
          />
          {timeLabels.map(([anchor, timeMs]) => (
            <AxisLabel
              key={anchor}
              x={getX(timeMs)}
              y={LABEL_Y}
              anchor={anchor}
              text={formatTime(new Date(timeMs).toISOString())}
            />
          ))}
        </Svg>
      </View>
      <Legend>
        <LegendItem label="Sensor (L)" symbolWidth={LEGEND_LINE.x2}>
          <Line {...LEGEND_LINE} {...LINE_STYLES.sensor} />
        </LegendItem>
        <LegendItem label="As recorded" symbolWidth={LEGEND_LINE.x2}>
          <Line {...LEGEND_LINE} {...LINE_STYLES.recorded} />
        </LegendItem>
      </Legend>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: TRACE_CHART_HEIGHT },
  drawing: { position: 'absolute' },
});
