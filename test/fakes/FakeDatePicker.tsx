import { TextInput } from 'react-native';
import type { DatePickerProps } from '../../src/services/types';

/** Choose a date with `fireEvent.changeText(picker, 'YYYY-MM-DD')`. */
export function FakeDatePicker({
  accessibilityLabel,
  value,
  onSelect,
}: DatePickerProps) {
  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      value={value}
      onChangeText={onSelect}
    />
  );
}
