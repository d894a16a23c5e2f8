import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '../../../theme';
import { Icon, type IconComponent } from '../base/Icon';
import { Text } from '../base/Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon icon={icon} size={13} color={tone} />}
      <Text variant="badge" color={tone} numberOfLines={2}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    borderRadius: radii.md,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
});
