import { FormSheetSelect } from '../../components/form/FormFields';
import { FormPage } from '../../components/form/FormPage';
import { FormSiteSelect } from '../../components/form/FormSiteSelect';
import { LocationNotice } from '../../components/LocationNotice';
import { Card, useToast } from '../../components/ui';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFieldLocation } from '../../hooks/useFieldLocation';
import { useRecord, useRelatedRecords } from '../../hooks/useRecords';
import { assertSiteAvailable, readingSchema } from '../../rules/fuelForms';
import type { ScreenProps } from '../../types/routes';
import { compareIgnoringCase } from '../../utils/arrays';
import { formatAssetLabel } from '../../utils/formatAsset';
import { formatSiteLabel } from '../../utils/formatSite';
import { ReadingValuesCard } from './components/ReadingValuesCard';

export function ReadingCreateScreen({
  route,
  navigation,
}: ScreenProps<'ReadingCreate'>) {
  const showToast = useToast();
  const location = useFieldLocation();
  const presetSite = useRecord('site', route.params.siteId);
  const form = useDraftForm({
    formKey: `reading:${route.params.siteId ?? 'any'}`,
    title: presetSite ? `Reading at ${presetSite.code}` : 'Reading',
    route,
    schema: readingSchema,
    defaultValues: {
      siteId: route.params.siteId ?? null,
      assetId: null,
      gridKwh: '',
      dgRunHours: '',
      batteryV: '',
      fuelLevelPct: '',
    },
  });
  const { control, recordId } = form;
  const site = useRecord('site', form.watch('siteId'));
  const assetOptions = useRelatedRecords('asset', 'siteId', site?.id)
    .filter(asset => asset.status !== 'removed')
    .map(asset => ({ value: asset.id, label: formatAssetLabel(asset) }))
    .sort((left, right) => compareIgnoringCase(left.label, right.label));

  const saveReading = () =>
    form.submit(
      async values => {
        assertSiteAvailable(site);
        // The asset may have been chosen for another site.
        const asset = assetOptions.find(
          ({ value }) => value === values.assetId,
        );
        return {
          type: 'powerReading.create',
          payload: { id: recordId, ...values, assetId: asset?.value ?? null },
          location: await form.requirePosition(location),
        };
      },
      () => {
        showToast('Reading saved');
        navigation.replace('ReadingDetail', { readingId: recordId });
      },
    );

  return (
    <FormPage
      form={form}
      title="Add reading"
      subtitle={site && formatSiteLabel(site)}
      submitLabel="Save reading"
      onSubmit={saveReading}
    >
      {!form.isCorrection && <LocationNotice location={location} site={site} />}
      {presetSite === undefined && (
        <Card>
          <FormSiteSelect control={control} name="siteId" />
        </Card>
      )}
      <ReadingValuesCard control={control} site={site} />
      {assetOptions.length > 0 && (
        <Card>
          <FormSheetSelect
            control={control}
            name="assetId"
            label="Asset"
            hint="Only for a meter that belongs to one asset."
            options={assetOptions}
            placeholder="Whole site"
            clearLabel="Whole site"
          />
        </Card>
      )}
    </FormPage>
  );
}
