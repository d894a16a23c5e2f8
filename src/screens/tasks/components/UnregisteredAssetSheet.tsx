import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { FormChoice, FormText } from '../../../components/form/FormFields';
import { Button, Sheet, useToast } from '../../../components/ui';
import { useSerialMatches } from '../../../hooks/useSerialMatches';
import { useSubmitMutation } from '../../../hooks/useSubmitMutation';
import { createId } from '../../../utils/ids';
import { CATEGORY_OPTIONS } from '../../assets/assetDisplay';
import { assetSchema } from '../../assets/assetForm';
import { formatDuplicateWarning } from '../auditResults';

const schema = assetSchema.pick({
  category: true,
  type: true,
  make: true,
  serial: true,
});

interface UnregisteredAssetSheetProps {
  visible: boolean;
  siteId: string;
  onAdded(assetId: string): void;
  onClose(): void;
}

/** Keeps its input while it is closed. */
export function UnregisteredAssetSheet({
  visible,
  siteId,
  onAdded,
  onClose,
}: UnregisteredAssetSheetProps) {
  const showToast = useToast();
  const { submit, isSubmitting } = useSubmitMutation();
  const [assetId, setAssetId] = useState(createId);
  const { control, formState, handleSubmit, reset } = useForm<
    z.input<typeof schema>
  >({
    resolver: zodResolver(schema),
    defaultValues: { category: 'active', type: '', make: '', serial: '' },
  });
  const [duplicate] = useSerialMatches(
    useWatch({ control, name: 'serial' }),
    assetId,
  );

  async function addAsset(values: z.output<typeof schema>): Promise<void> {
    const result = await submit({
      type: 'asset.create',
      payload: { id: assetId, siteId, ...values },
    });
    if (!result.isSuccess) {
      showToast(result.message, 'critical');
      return;
    }
    onAdded(assetId);
    onClose();
    reset();
    setAssetId(createId());
    showToast(`${values.type} added and marked verified`);
  }

  return (
    <Sheet
      visible={visible}
      title="Unregistered asset"
      submitCount={formState.submitCount}
      onClose={onClose}
      actions={
        <Button
          label="Add asset"
          loading={isSubmitting}
          onPress={handleSubmit(addAsset)}
        />
      }
    >
      <FormChoice
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
      />
      <FormText
        control={control}
        name="type"
        label="Type"
        placeholder="Rectifier, battery bank…"
        required
      />
      <FormText control={control} name="make" label="Make" />
      <FormText
        control={control}
        name="serial"
        label="Serial"
        autoCapitalize="characters"
        autoCorrect={false}
        warning={
          duplicate &&
          (duplicate.siteId === siteId
            ? `This serial is already in the list, as "${duplicate.type}"`
            : formatDuplicateWarning(duplicate.siteCode))
        }
      />
    </Sheet>
  );
}
