import type { FieldValues } from 'react-hook-form';
import { SwitchRow, type ToggleRowProps } from '../ui';
import { useBoundField, type BoundProps } from './FormFields';

export function FormSwitch<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, ToggleRowProps>) {
  const { value, onChange } = useBoundField({ control, name });
  return <SwitchRow {...props} value={value} onChange={onChange} />;
}
