import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type ViewProps,
} from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import { Icon, type IconComponent } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { ScrollRow, type ScrollRowProps } from './ScrollRow';

interface ChipProps extends AccessibilityProps, Pick<ViewProps, 'onLayout'> {
  label: string;
  active: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  onPress(): void;
}

export function Chip({
  label,
  active,
  icon,
  trailingIcon,
  ...touchableProps
}: ChipProps) {
  const color = active ? 'inverse' : 'default';
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, active && styles.active]}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

interface ToggleChipProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function ToggleChip({ label, checked, onChange }: ToggleChipProps) {
  return (
    <Chip
      role="checkbox"
      aria-checked={checked}
      label={label}
      active={checked}
      icon={checked ? Check : undefined}
      onPress={() => onChange(!checked)}
    />
  );
}

interface DropdownChipProps {
  label: string;
  /** Describes the active filter; replaces `label` on screen. */
  valueLabel?: string;
  onPress(): void;
}

export function DropdownChip({
  label,
  valueLabel,
  onPress,
}: DropdownChipProps) {
  return (
    <Chip
      aria-label={valueLabel ? `${label}: ${valueLabel}` : label}
      label={valueLabel ?? label}
      active={valueLabel !== undefined}
      trailingIcon={ChevronDown}
      onPress={onPress}
    />
  );
}

export function ChipRow(
  props: Pick<ScrollRowProps, 'role' | 'centerX' | 'children'>,
) {
  return (
    <ScrollRow {...props} style={styles.row} contentStyle={styles.rowContent} />
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: 5,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    minWidth: sizes.touchTarget,
    maxWidth: 260,
    paddingHorizontal: 14,
    backgroundColor: colors.card,
    borderRadius: radii.pill,
    boxShadow: shadows.chip,
  },
  active: { backgroundColor: colors.primary },
  row: { marginVertical: -5 },
  rowContent: { alignItems: 'center', gap: spacing.sm },
});
