import type { FieldValues } from 'react-hook-form';
import { useSiteOptions } from '../../hooks/useSiteOptions';
import { FormSheetSelect, type Binding } from './FormFields';

export function FormSiteSelect<Values extends FieldValues>({
  label = 'Site',
  ...binding
}: Binding<Values> & { label?: string }) {
  return (
    <FormSheetSelect
      {...binding}
      required
      label={label}
      options={useSiteOptions()}
      placeholder="Choose a site"
      searchPlaceholder="Search by code or name"
      emptyMessage="You have no sites yet"
    />
  );
}
