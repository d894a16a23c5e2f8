import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import { useSiteToday } from '../../../hooks/useNow';
import { isDayOverloaded, type WorkloadDay } from '../../../rules/workload';
import {
  colors,
  radii,
  sizes,
  spacing,
  tones,
  type Tone,
} from '../../../theme';
import { formatCount } from '../../../utils/formatText';
import { formatDay } from '../../../utils/formatTime';
import { formatWeekdayInitial } from '../workloadText';

/** Seven cells share one row, which limits how far their text can scale. */
const MAX_FONT_SCALE = 1.3;

interface DayCellProps {
  day: WorkloadDay;
  technicianName: string;
  isSelected: boolean;
  onPress(): void;
}

function getDayTone(day: WorkloadDay): Tone {
  if (day.jobs.length === 0) {
    return 'neutral';
  }
  return isDayOverloaded(day) ? 'critical' : 'info';
}

export function DayCell({
  day,
  technicianName,
  isSelected,
  onPress,
}: DayCellProps) {
  const today = useSiteToday(null);
  const tone = getDayTone(day);
  const jobCount = day.jobs.length;
  return (
    <Touchable
      aria-label={`${technicianName}, ${formatDay(day.date, today)}: ${formatCount(jobCount, 'job')}`}
      aria-expanded={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      <Text
        variant="caption"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatWeekdayInitial(day.date)}
      </Text>
      <View
        style={[
          styles.count,
          { backgroundColor: tones[tone].tint },
          isSelected && { borderColor: tones[tone].text },
        ]}
      >
        <Text
          variant="rowTitle"
          color={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {jobCount === 0 ? '–' : jobCount}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xxs,
  },
  count: {
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
});
