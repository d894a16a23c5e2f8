import { StyleSheet, View } from 'react-native';
import { colors, radii, tones, type Tone } from '../../../theme';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  tone?: Tone;
  accessibilityLabel: string;
}

export function ProgressBar({
  fraction,
  tone = 'info',
  accessibilityLabel,
}: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, styles.track]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: tones[tone].accent },
        ]}
      />
    </View>
  );
}

interface SegmentedBarProps {
  segments: readonly { value: number; tone: Tone }[];
}

/** Decorative: show the values as text beside it. */
export function SegmentedBar({ segments }: SegmentedBarProps) {
  const visibleSegments = segments.filter(segment => segment.value > 0);
  return (
    <View
      aria-hidden
      style={[
        styles.bar,
        styles.segments,
        visibleSegments.length === 0 && styles.track,
      ]}
    >
      {visibleSegments.map(({ value, tone }, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            styles.segment,
            { flexGrow: value, backgroundColor: tones[tone].accent },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill },
  track: { backgroundColor: colors.track },
  segments: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 8 },
});
