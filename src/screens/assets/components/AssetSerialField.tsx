import { useFormContext, useWatch } from 'react-hook-form';
import type { AssetInput } from '../../../components/assets/assetForm';
import { FormText } from '../../../components/form/FormFields';
import { useSerialMatches } from '../../../hooks/useSerialMatches';
import { findDuplicateAsset } from '../../../rules/assets';

/** Warns of a duplicate make and serial, without blocking the save. */
export function AssetSerialField({ assetId }: { assetId: string }) {
  const { control } = useFormContext<AssetInput>();
  const [serial, make] = useWatch({ control, name: ['serial', 'make'] });
  const duplicate = findDuplicateAsset(useSerialMatches(serial, assetId), make);
  return (
    <FormText
      control={control}
      name="serial"
      label="Serial"
      autoCapitalize="characters"
      autoCorrect={false}
      warning={
        duplicate &&
        `Already registered at ${duplicate.siteCode}, as "${duplicate.type}". If it is the same unit, move that one instead.`
      }
    />
  );
}
