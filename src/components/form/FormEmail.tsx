import type { FieldValues } from 'react-hook-form';
import type { TextInputFieldProps } from '../ui';
import { FormText, type BoundProps } from './FormFields';

export function FormEmail<Values extends FieldValues>(
  props: BoundProps<Values, TextInputFieldProps>,
) {
  return (
    <FormText
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      keyboardType="email-address"
      {...props}
    />
  );
}
