import { useLayoutEffect, useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, typography } from '../../../theme';

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  value: string;
  onChangeText(text: string): void;
}

export function BaseTextInput({
  value,
  onChangeText,
  style,
  ...inputProps
}: BaseTextInputProps) {
  // Inside an overlay, `value` arrives one commit late. Without `pendingText`, the native input
  // would revert to the previous text for that commit and lose its cursor position.
  const [pendingText, setPendingText] = useState<string | null>(null);
  useLayoutEffect(() => setPendingText(null), [pendingText]);

  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      underlineColorAndroid={colors.transparent}
      {...inputProps}
      value={pendingText ?? value}
      onChangeText={text => {
        setPendingText(text);
        onChangeText(text);
      }}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    color: colors.text,
    // The enclosing frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
