import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { gradients } from '../../../theme';

interface GradientFillProps {
  variant: keyof typeof gradients;
  borderRadius?: number;
}

/** Fills its parent, behind the siblings that follow it. */
export function GradientFill({ variant, borderRadius }: GradientFillProps) {
  const gradientId = useId();
  const { direction, stops } = gradients[variant];
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.fill, { borderRadius }]}
    >
      <View
        style={[
          styles.canvas,
          direction === 'vertical' && styles.stretchedStrip,
        ]}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient
              id={gradientId}
              x1="0"
              y1="0"
              x2={direction === 'diagonal' ? '1' : '0'}
              y2="1"
            >
              {stops.map((stopColor, index) => (
                <Stop
                  key={stopColor}
                  offset={index / (stops.length - 1)}
                  stopColor={stopColor}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { overflow: 'hidden', pointerEvents: 'none' },
  canvas: { flex: 1 },
  // Android draws each SVG in software, into a bitmap of its layout size: 10 MB for a whole page.
  stretchedStrip: {
    alignSelf: 'center',
    width: 8,
    transform: [{ scaleX: 256 }],
  },
});
