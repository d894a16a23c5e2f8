import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, surfaces } from '../../../theme';
import { BaseTextInput } from '../base/BaseTextInput';
import { Row } from '../base/Flex';
import { Icon } from '../base/Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  placeholder: string;
  accessibilityLabel?: string;
  autoFocus?: boolean;
  /** A control beside the field, such as a sort button. */
  action?: ReactNode;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  accessibilityLabel = placeholder,
  autoFocus,
  action,
}: SearchFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row>
      <Row fill style={[styles.frame, isFocused && styles.focused]}>
        <Icon icon={Search} size={19} color="secondary" />
        <BaseTextInput
          role="searchbox"
          aria-label={accessibilityLabel}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={autoFocus}
          enterKeyHint="search"
          placeholder={placeholder}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            color="secondary"
            accessibilityLabel="Clear search"
            onPress={() => onChangeText('')}
          />
        )}
      </Row>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...surfaces.card,
    borderRadius: radii.control,
    minHeight: sizes.input,
    paddingLeft: 14,
  },
  focused: { borderColor: colors.primary },
  input: { fontSize: 15 },
});
