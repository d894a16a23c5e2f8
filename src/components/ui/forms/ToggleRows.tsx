import Check from 'lucide-react-native/icons/check';
import { StyleSheet, Switch, View } from 'react-native';
import { colors, spacing, tones } from '../../../theme';
import { Column } from '../base/Flex';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

export interface ToggleRowProps {
  label: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

function ToggleRow({
  role,
  label,
  subtitle,
  value,
  onChange,
  disabled,
}: ToggleRowProps & { role: 'switch' | 'checkbox' }) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={subtitle}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      {role === 'checkbox' && (
        <View style={[styles.box, value && styles.checkedBox]}>
          {value && <Icon icon={Check} size={16} color="inverse" />}
        </View>
      )}
      <Column gap="xxs" fill>
        <Text variant="rowTitle">{label}</Text>
        {subtitle ? <Text variant="label">{subtitle}</Text> : null}
      </Column>
      {role === 'switch' && (
        // The whole row is the control; the switch only displays its state.
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={colors.surface}
            trackColor={{ true: colors.primary, false: tones.neutral.accent }}
          />
        </View>
      )}
    </Touchable>
  );
}

export function SwitchRow(props: ToggleRowProps) {
  return <ToggleRow role="switch" {...props} />;
}

export function CheckboxRow(props: ToggleRowProps) {
  return <ToggleRow role="checkbox" {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
  disabled: { opacity: 0.5 },
  indicator: { pointerEvents: 'none' },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.textSecondary,
    borderRadius: 7,
    borderWidth: 2,
  },
  checkedBox: { backgroundColor: colors.primary, borderColor: colors.primary },
});
