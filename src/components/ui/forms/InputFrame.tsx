import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../../../theme';
import { Icon, type IconComponent } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import type { FieldProps } from './Field';

interface FrameState extends Pick<FieldProps, 'error' | 'warning'> {
  focused?: boolean;
  disabled?: boolean;
}

function getHighlightColor({
  error,
  warning,
  focused,
}: FrameState): string | null {
  if (error) {
    return tones.critical.accent;
  }
  if (warning) {
    return tones.major.accent;
  }
  return focused ? colors.primary : null;
}

export function InputFrame({
  children,
  ...state
}: FrameState & { children: ReactNode }) {
  const highlightColor = getHighlightColor(state);
  return (
    <View
      style={[
        styles.frame,
        highlightColor !== null && [
          styles.highlighted,
          { borderColor: highlightColor },
        ],
        state.disabled && styles.disabled,
      ]}
    >
      {children}
    </View>
  );
}

interface ValueFrameProps extends FrameState {
  valueLabel: string | undefined;
  placeholder: string;
  icon: IconComponent;
}

/** Displays a value that is chosen rather than typed. */
export function ValueFrame({
  valueLabel,
  placeholder,
  icon,
  ...state
}: ValueFrameProps) {
  return (
    <InputFrame {...state}>
      <Text
        variant="input"
        color={valueLabel === undefined ? 'secondary' : 'default'}
        numberOfLines={2}
        style={styles.value}
      >
        {valueLabel ?? placeholder}
      </Text>
      <Icon icon={icon} size={19} color="secondary" />
    </InputFrame>
  );
}

export function ValueButton({
  label,
  onPress,
  ...frameProps
}: ValueFrameProps & { label: string; onPress(): void }) {
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={frameProps.valueLabel ?? frameProps.placeholder}
      disabled={frameProps.disabled}
      onPress={onPress}
    >
      <ValueFrame {...frameProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input + 2,
    paddingHorizontal: 14,
    paddingVertical: 1,
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  // The padding shrinks as the border grows, so that the content does not move.
  highlighted: { borderWidth: 2, paddingHorizontal: 13, paddingVertical: 0 },
  disabled: { backgroundColor: colors.inputDisabled },
  value: { flex: 1, paddingVertical: spacing.sm },
});
