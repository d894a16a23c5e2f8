/** The kit's fields, bound to a react-hook-form `control` by `name`. */
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {
  ChoiceField,
  DateField,
  MultiSelectField,
  NumberField,
  PasswordField,
  SelectField,
  SheetSelectField,
  TextInputField,
  type ChoiceFieldProps,
  type DateFieldProps,
  type MultiSelectFieldProps,
  type NumberFieldProps,
  type SelectFieldProps,
  type SheetSelectFieldProps,
  type TextInputFieldProps,
} from '../ui';

export interface Binding<Values extends FieldValues> {
  control: Control<Values, unknown, any>;
  name: FieldPath<Values>;
}

export type BoundProps<Values extends FieldValues, Props> = Binding<Values> &
  Omit<Props, 'value' | 'values' | 'onChange' | 'onChangeText' | 'error'>;

export function useBoundField<Values extends FieldValues>({
  control,
  name,
}: Binding<Values>) {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
}

export function FormText<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, TextInputFieldProps>) {
  const { onChange, ...field } = useBoundField({ control, name });
  return <TextInputField {...props} {...field} onChangeText={onChange} />;
}

export function FormPassword<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, TextInputFieldProps>) {
  const { onChange, ...field } = useBoundField({ control, name });
  return <PasswordField {...props} {...field} onChangeText={onChange} />;
}

export function FormNumber<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, NumberFieldProps>) {
  const { onChange, ...field } = useBoundField({ control, name });
  return <NumberField {...props} {...field} onChangeText={onChange} />;
}

export function FormSelect<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, SelectFieldProps<string>>) {
  return <SelectField {...props} {...useBoundField({ control, name })} />;
}

/** With `clearLabel`, the sheet offers that entry to set the value to null. */
export function FormSheetSelect<Values extends FieldValues>({
  control,
  name,
  clearLabel,
  ...props
}: BoundProps<Values, SheetSelectFieldProps<string>> & {
  clearLabel?: string;
}) {
  const field = useBoundField({ control, name });
  const clearOption = clearLabel
    ? { label: clearLabel, onSelect: () => field.onChange(null) }
    : undefined;
  return <SheetSelectField {...props} {...field} clearOption={clearOption} />;
}

export function FormMultiSelect<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, MultiSelectFieldProps<string>>) {
  const { value, ...field } = useBoundField({ control, name });
  return <MultiSelectField {...props} {...field} values={value} />;
}

export function FormChoice<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, ChoiceFieldProps<string>>) {
  return <ChoiceField {...props} {...useBoundField({ control, name })} />;
}

export function FormDate<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, DateFieldProps>) {
  return <DateField {...props} {...useBoundField({ control, name })} />;
}
