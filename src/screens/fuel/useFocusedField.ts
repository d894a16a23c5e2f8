import { useState } from 'react';

/** Tracks the input in focus, so that a half-typed number raises no warning. */
export function useFocusedField<Name extends string>(): {
  focusedField: Name | null;
  getFieldProps(name: Name): { name: Name; onFocus(): void; onBlur(): void };
} {
  const [focusedField, setFocusedField] = useState<Name | null>(null);
  return {
    focusedField,
    getFieldProps: name => ({
      name,
      onFocus: () => setFocusedField(name),
      onBlur: () =>
        setFocusedField(current => (current === name ? null : current)),
    }),
  };
}
