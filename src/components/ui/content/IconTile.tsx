import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../../../theme';
import { GradientFill } from '../base/GradientFill';
import { Icon, type IconComponent } from '../base/Icon';

const DIMENSIONS = {
  small: { side: 32, borderRadius: 16, iconSize: 16 },
  medium: { side: 40, borderRadius: 12, iconSize: 20 },
  large: { side: 80, borderRadius: 24, iconSize: 40 },
} as const;

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone | 'brand';
  size?: keyof typeof DIMENSIONS;
}

export function IconTile({
  icon,
  tone = 'info',
  size = 'medium',
}: IconTileProps) {
  const { side, borderRadius, iconSize } = DIMENSIONS[size];
  const isBrand = tone === 'brand';
  return (
    <View
      style={[
        styles.tile,
        { width: side, height: side, borderRadius },
        !isBrand && { backgroundColor: tones[tone].tint },
      ]}
    >
      {isBrand && <GradientFill variant="hero" borderRadius={borderRadius} />}
      <Icon icon={icon} size={iconSize} color={isBrand ? 'inverse' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
