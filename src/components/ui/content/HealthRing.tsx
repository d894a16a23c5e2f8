import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, tones, type Tone } from '../../../theme';
import { Text } from '../base/Text';

const DIMENSIONS = {
  small: { side: 44, strokeWidth: 5, textVariant: 'rowTitle' },
  medium: { side: 52, strokeWidth: 5.5, textVariant: 'cardTitle' },
  large: { side: 70, strokeWidth: 6, textVariant: 'metric' },
} as const;

interface HealthRingProps {
  /** From 0 to 100. */
  score: number;
  tone: Tone;
  size?: keyof typeof DIMENSIONS;
}

export function HealthRing({ score, tone, size = 'medium' }: HealthRingProps) {
  const { side, strokeWidth, textVariant } = DIMENSIONS[size];
  const center = side / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - strokeWidth / 2,
    fill: 'none',
    strokeWidth,
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="img"
      aria-label={`Health ${score}`}
      style={{ width: side, height: side }}
    >
      <Svg width={side} height={side}>
        <Circle {...circle} stroke={colors.track} />
        {score > 0 && (
          <Circle
            {...circle}
            stroke={tones[tone].accent}
            strokeLinecap="round"
            strokeDasharray={[(circumference * score) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.score]}>
        <Text variant={textVariant} allowFontScaling={false}>
          {score}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'center', justifyContent: 'center' },
});
