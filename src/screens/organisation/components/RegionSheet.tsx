import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormSheetSelect, FormText } from '../../../components/form/FormFields';
import { moveErrorToField } from '../../../components/form/moveErrorToField';
import { RequestFormSheet } from '../../../components/form/RequestFormSheet';
import { Button, useConfirm, useToast } from '../../../components/ui';
import { useApiAction } from '../../../hooks/useApi';
import { useOrganisation } from '../../../hooks/useSession';
import { choiceField, createNameField } from '../../../rules/formFields';
import type { Region } from '../../../types/records';
import { listTimeZoneOptions } from '../timeZones';

const schema = z.object({
  name: createNameField('Enter a name'),
  timeZone: choiceField('Choose a time zone'),
});

type RegionValues = z.output<typeof schema>;

interface RegionSheetProps {
  /** Null adds a region. */
  region: Region | null;
  onClose(): void;
}

export function RegionSheet({ region, onClose }: RegionSheetProps) {
  const confirm = useConfirm();
  const showToast = useToast();
  const organisation = useOrganisation();
  const timeZone = region?.timeZone ?? organisation?.timeZone ?? null;
  const zoneOptions = useMemo(() => listTimeZoneOptions(timeZone), [timeZone]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: region?.name ?? '', timeZone },
  });
  const saveRequest = useApiAction((http, body: RegionValues) =>
    region
      ? http.PATCH('/regions/{region_id}', {
          params: { path: { region_id: region.id } },
          body,
        })
      : http.POST('/regions', { body }),
  );
  const deleteRequest = useApiAction((http, regionId: string) =>
    http.DELETE('/regions/{region_id}', {
      params: { path: { region_id: regionId } },
    }),
  );

  async function saveRegion(values: RegionValues): Promise<void> {
    deleteRequest.clearError();
    const result = await saveRequest.run(values);
    if (result.isSuccess) {
      showToast('Region saved');
      onClose();
    } else {
      moveErrorToField(result, saveRequest, form, {
        region_name_in_use: 'name',
      });
    }
  }

  async function deleteRegion({ id, name }: Region): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: 'Only a region without sites or team members can be deleted.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed && (await deleteRequest.run(id)).isSuccess) {
      showToast('Region deleted');
      onClose();
    }
  }

  return (
    <RequestFormSheet
      form={form}
      request={deleteRequest.error ? deleteRequest : saveRequest}
      title={region ? 'Edit region' : 'New region'}
      submitLabel="Save region"
      onSubmit={saveRegion}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="name"
        label="Region name"
        autoCapitalize="words"
      />
      <FormSheetSelect
        control={form.control}
        name="timeZone"
        label="Time zone"
        hint="Due dates and reminders at its sites follow this zone"
        searchPlaceholder="Search by city or country"
        options={zoneOptions}
      />
      {region && (
        <Button
          variant="destructiveLink"
          icon={Trash}
          label="Delete region"
          loading={deleteRequest.isRunning}
          onPress={() => deleteRegion(region)}
        />
      )}
    </RequestFormSheet>
  );
}
