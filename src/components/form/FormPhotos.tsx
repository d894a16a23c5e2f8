import type { FieldValues } from 'react-hook-form';
import { PhotoField, type PhotoFieldProps } from '../photos/PhotoField';
import { useBoundField, type BoundProps } from './FormFields';

export function FormPhotos<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, PhotoFieldProps>) {
  return <PhotoField {...props} {...useBoundField({ control, name })} />;
}
