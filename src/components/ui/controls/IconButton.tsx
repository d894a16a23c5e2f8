import { StyleSheet } from 'react-native';
import { radii, sizes, surfaces, type Foreground } from '../../../theme';
import { Icon, type IconComponent } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { CountBadge } from '../content/CountBadge';

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress(): void;
  variant?: 'raised' | 'plain';
  color?: Foreground;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'raised',
  color,
  badgeCount = 0,
  disabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'raised' && styles.raised,
        disabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={color} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { ...surfaces.card, borderRadius: radii.control },
  disabled: { opacity: 0.35 },
});
