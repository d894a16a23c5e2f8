import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, fonts } from '../../../theme';
import { Button } from '../controls/Button';
import type { Option } from '../controls/types';
import { Sheet } from '../overlays/Sheet';
import { Field, type FieldProps } from './Field';
import { ValueButton, ValueFrame } from './InputFrame';

const NO_VALUE = '';

export interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  placeholder?: string;
  /** An option that stands for a null `value`, such as "Unassigned". */
  clearOption?: { label: string; onSelect(): void };
  disabled?: boolean;
}

/** A short choice on the platform's picker: a dialog on Android, a wheel in a sheet on iOS. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  clearOption,
  disabled,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const { label, error, warning } = fieldProps;
  const selectedOption = options.find(option => option.value === value);
  const emptyLabel = clearOption?.label ?? placeholder;
  const frameProps = {
    valueLabel: selectedOption?.label,
    placeholder: emptyLabel,
    icon: ChevronDown,
    error,
    warning,
    disabled,
  };
  // Without an item for the empty state, the picker would show its first option as selected.
  const hasEmptyItem =
    clearOption !== undefined || selectedOption === undefined;
  const items: readonly Option[] = hasEmptyItem
    ? [{ value: NO_VALUE, label: emptyLabel }, ...options]
    : options;

  function selectValue(pickedValue: string): void {
    const pickedOption = options.find(option => option.value === pickedValue);
    if (pickedOption) {
      onChange(pickedOption.value);
    } else {
      clearOption?.onSelect();
    }
  }

  const picker = (
    <Picker<string>
      accessibilityLabel={label}
      prompt={label}
      enabled={!disabled}
      selectedValue={selectedOption?.value ?? NO_VALUE}
      onValueChange={selectValue}
      itemStyle={styles.wheelItem}
      style={Platform.OS === 'ios' ? undefined : styles.transparentPicker}
    >
      {items.map(item => (
        <Picker.Item key={item.value} value={item.value} label={item.label} />
      ))}
    </Picker>
  );

  if (Platform.OS === 'ios') {
    const closeWheel = () => setIsWheelOpen(false);
    return (
      <Field {...fieldProps}>
        <ValueButton
          label={label}
          onPress={() => setIsWheelOpen(true)}
          {...frameProps}
        />
        <Sheet
          visible={isWheelOpen}
          title={label}
          onClose={closeWheel}
          actions={<Button label="Done" onPress={closeWheel} />}
        >
          {picker}
        </Sheet>
      </Field>
    );
  }
  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden>
          <ValueFrame {...frameProps} />
        </View>
        {picker}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Covers the frame and takes its touches. TalkBack skips a view whose opacity is 0.
  transparentPicker: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.011,
    color: colors.transparent,
  },
  wheelItem: { color: colors.text, fontFamily: fonts.bold },
});
