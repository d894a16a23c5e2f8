import { useState } from 'react';
import { MultiOptionSheet, OptionSheet } from '../overlays/OptionSheet';
import { DropdownChip } from './Chips';
import type { Option } from './types';

interface FilterChipProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  /** Null means that the filter is off. */
  value: Value | null;
  onChange(value: Value | null): void;
  clearLabel?: string;
}

export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
  clearLabel = 'All',
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <DropdownChip
        label={label}
        valueLabel={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value>
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        clearOption={{ label: clearLabel, onSelect: () => onChange(null) }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface MultiFilterChipProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange(values: Value[]): void;
}

export function MultiFilterChip<Value extends string>({
  label,
  options,
  values,
  onChange,
}: MultiFilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const firstLabel = options.find(option => option.value === values[0])?.label;
  const valueLabel =
    values.length > 1
      ? `${firstLabel ?? label} +${values.length - 1}`
      : firstLabel;
  return (
    <>
      <DropdownChip
        label={label}
        valueLabel={valueLabel}
        onPress={() => setIsOpen(true)}
      />
      <MultiOptionSheet
        visible={isOpen}
        title={label}
        options={options}
        values={values}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
