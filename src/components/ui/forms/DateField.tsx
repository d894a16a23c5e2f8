import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../../services/ServicesContext';
import { Column, Row } from '../base/Flex';
import { IconButton } from '../controls/IconButton';
import { Field, type FieldProps } from './Field';
import { ValueButton } from './InputFrame';

/** Dates are calendar days, `YYYY-MM-DD`. */
export interface DateFieldProps extends FieldProps {
  value: string | null;
  onChange(date: string): void;
  onClear?(): void;
  minimumDate?: string;
  maximumDate?: string;
  placeholder?: string;
  disabled?: boolean;
}

export function DateField({
  value,
  onChange,
  onClear,
  minimumDate,
  maximumDate,
  placeholder = 'Choose a date',
  disabled,
  ...fieldProps
}: DateFieldProps) {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { label, error, warning } = fieldProps;
  return (
    <Field {...fieldProps}>
      <Row gap="xs">
        <Column fill>
          <ValueButton
            label={label}
            valueLabel={
              value ? format(parseISO(value), 'EEE d MMM yyyy') : undefined
            }
            placeholder={placeholder}
            icon={CalendarDays}
            error={error}
            warning={warning}
            focused={isOpen}
            disabled={disabled}
            onPress={() => {
              Keyboard.dismiss();
              setIsOpen(!isOpen);
            }}
          />
        </Column>
        {onClear && value ? (
          <IconButton
            variant="plain"
            icon={X}
            color="secondary"
            accessibilityLabel={`Clear ${label.toLowerCase()}`}
            disabled={disabled}
            onPress={onClear}
          />
        ) : null}
      </Row>
      {isOpen && (
        <DatePicker
          accessibilityLabel={`${label} calendar`}
          value={value || format(new Date(), 'yyyy-MM-dd')}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={date => {
            setIsOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
