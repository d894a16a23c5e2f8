import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../theme';
import { BaseTextInput, type BaseTextInputProps } from '../base/BaseTextInput';
import { Text } from '../base/Text';
import { IconButton } from '../controls/IconButton';
import { Field, type FieldProps } from './Field';
import { InputFrame } from './InputFrame';

export interface TextInputFieldProps
  extends FieldProps, Omit<BaseTextInputProps, 'style'> {
  /** A unit or short note inside the input's right edge. */
  suffix?: string;
  /** An icon button inside the input's right edge. */
  action?: ReactNode;
  disabled?: boolean;
}

export function TextInputField({
  label,
  labelVariant,
  required,
  hint,
  error,
  warning,
  suffix,
  action,
  disabled,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const state = { error, warning, focused: isFocused };
  return (
    <Field
      label={label}
      labelVariant={labelVariant}
      required={required}
      hint={hint}
      {...state}
    >
      <InputFrame disabled={disabled} {...state}>
        <BaseTextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? suffix}
          readOnly={disabled}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputProps.multiline ? styles.multiline : styles.singleLine}
        />
        {suffix ? (
          <Text variant="label" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {action ? <View style={styles.action}>{action}</View> : null}
      </InputFrame>
    </Field>
  );
}

export function PasswordField(props: TextInputFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextInputField
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      {...props}
      secureTextEntry={!isRevealed}
      action={
        <IconButton
          variant="plain"
          color="secondary"
          icon={isRevealed ? EyeOff : Eye}
          accessibilityLabel={`${isRevealed ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}

const KEYBOARD_TYPES = {
  integer: 'number-pad',
  decimal: 'decimal-pad',
  // The numeric keypads of iOS have no minus key.
  signed: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
} as const;

export interface NumberFieldProps extends TextInputFieldProps {
  format?: keyof typeof KEYBOARD_TYPES;
}

/** `value` stays text, exactly as typed: the form's schema parses it. */
export function NumberField({
  format = 'decimal',
  ...fieldProps
}: NumberFieldProps) {
  return (
    <TextInputField
      keyboardType={KEYBOARD_TYPES[format]}
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  singleLine: { minHeight: sizes.touchTarget },
  multiline: {
    minHeight: 88,
    maxHeight: 180,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  suffix: { maxWidth: '62%' },
  action: { marginRight: -spacing.md },
});
