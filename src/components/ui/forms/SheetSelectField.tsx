import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import type { Option } from '../controls/types';
import { MultiOptionSheet, OptionSheet } from '../overlays/OptionSheet';
import { Field, type FieldProps } from './Field';
import { ValueButton } from './InputFrame';
import type { SelectFieldProps } from './SelectField';

interface SheetTexts {
  searchPlaceholder?: string;
  emptyMessage?: string;
}

interface SheetFieldProps extends FieldProps {
  valueLabel: string | undefined;
  placeholder?: string;
  disabled?: boolean;
  renderSheet(props: {
    visible: boolean;
    title: string;
    onClose(): void;
  }): ReactNode;
}

function SheetField({
  valueLabel,
  placeholder = 'Choose',
  disabled,
  renderSheet,
  ...fieldProps
}: SheetFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { label, error, warning } = fieldProps;
  return (
    <Field {...fieldProps}>
      <ValueButton
        label={label}
        valueLabel={valueLabel}
        placeholder={placeholder}
        icon={ChevronDown}
        error={error}
        warning={warning}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {renderSheet({
        visible: isOpen,
        title: label,
        onClose: () => setIsOpen(false),
      })}
    </Field>
  );
}

export type SheetSelectFieldProps<Value extends string> =
  SelectFieldProps<Value> & SheetTexts;

/** A long choice in a searchable sheet. */
export function SheetSelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  clearOption,
  searchPlaceholder,
  emptyMessage,
  ...fieldProps
}: SheetSelectFieldProps<Value>) {
  return (
    <SheetField
      {...fieldProps}
      valueLabel={options.find(option => option.value === value)?.label}
      placeholder={clearOption?.label ?? placeholder}
      renderSheet={sheetProps => (
        <OptionSheet
          {...sheetProps}
          options={options}
          value={value}
          onSelect={onChange}
          clearOption={clearOption}
          searchPlaceholder={searchPlaceholder}
          emptyMessage={emptyMessage}
        />
      )}
    />
  );
}

export interface MultiSelectFieldProps<Value extends string>
  extends FieldProps, SheetTexts {
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange(values: Value[]): void;
  placeholder?: string;
  disabled?: boolean;
}

const MAX_LISTED_LABELS = 3;

function describeSelection(
  options: readonly Option[],
  values: readonly string[],
): string | undefined {
  if (values.length > MAX_LISTED_LABELS) {
    return `${values.length} selected`;
  }
  const labels = options
    .filter(option => values.includes(option.value))
    .map(option => option.label);
  return labels.length > 0 ? labels.join(', ') : undefined;
}

export function MultiSelectField<Value extends string>({
  options,
  values,
  onChange,
  searchPlaceholder,
  emptyMessage,
  ...fieldProps
}: MultiSelectFieldProps<Value>) {
  return (
    <SheetField
      {...fieldProps}
      valueLabel={describeSelection(options, values)}
      renderSheet={sheetProps => (
        <MultiOptionSheet
          {...sheetProps}
          options={options}
          values={values}
          onChange={onChange}
          searchPlaceholder={searchPlaceholder}
          emptyMessage={emptyMessage}
        />
      )}
    />
  );
}
