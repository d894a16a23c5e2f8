import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { CATEGORY_OPTIONS } from '../../../components/assets/assetDisplay';
import { AssetTypeField } from '../../../components/assets/AssetTypeField';
import { FormChoice, FormText } from '../../../components/form/FormFields';
import { formatDuplicateWarning } from '../../../components/tasks/auditResults';
import { Button, Sheet, useToast } from '../../../components/ui';
import { useSerialMatches } from '../../../hooks/useSerialMatches';
import { useSubmitMutation } from '../../../hooks/useSubmitMutation';
import { createId } from '../../../utils/ids';
import {
  EMPTY_UNREGISTERED_ASSET,
  unregisteredAssetSchema,
  type UnregisteredAsset,
} from '../runForm';

interface UnregisteredAssetSheetProps {
  visible: boolean;
  siteId: string;
  /** Read once, when the component mounts. */
  initialInput: UnregisteredAsset;
  onInputChange(input: UnregisteredAsset): void;
  onAdded(assetId: string): void;
  onClose(): void;
}

export function UnregisteredAssetSheet({
  visible,
  siteId,
  initialInput,
  onInputChange,
  onAdded,
  onClose,
}: UnregisteredAssetSheetProps) {
  const showToast = useToast();
  const { submit, isSubmitting } = useSubmitMutation();
  const [assetId, setAssetId] = useState(createId);
  const form = useForm<UnregisteredAsset>({
    resolver: zodResolver(unregisteredAssetSchema),
    defaultValues: initialInput,
  });
  const { control, subscribe } = form;
  const [duplicate] = useSerialMatches(
    useWatch({ control, name: 'serial' }),
    assetId,
  );

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => onInputChange({ ...values }),
      }),
    [subscribe, onInputChange],
  );

  async function addAsset(values: UnregisteredAsset): Promise<void> {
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
    form.reset(EMPTY_UNREGISTERED_ASSET);
    setAssetId(createId());
    showToast(`${values.type} added and marked verified`);
  }

  return (
    <FormProvider {...form}>
      <Sheet
        visible={visible}
        title="Unregistered asset"
        submitCount={form.formState.submitCount}
        onClose={onClose}
        actions={
          <Button
            label="Add asset"
            loading={isSubmitting}
            onPress={form.handleSubmit(addAsset)}
          />
        }
      >
        <FormChoice
          control={control}
          name="category"
          label="Category"
          options={CATEGORY_OPTIONS}
        />
        <AssetTypeField />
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
    </FormProvider>
  );
}
