import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type AccessibilityProps,
} from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import { Icon, type IconComponent } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

interface ChipProps extends AccessibilityProps {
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

/** Scrolls horizontally to the edges of the page. */
export function ChipRow({
  children,
  ...accessibilityProps
}: AccessibilityProps & { children: ReactNode }) {
  return (
    <ScrollView
      {...accessibilityProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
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
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -5,
  },
  rowContent: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
