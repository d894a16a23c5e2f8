import { useBoundField } from '../../components/form/FormFields';
import { FormPage } from '../../components/form/FormPage';
import { FormSiteSelect } from '../../components/form/FormSiteSelect';
import { LocationNotice } from '../../components/LocationNotice';
import { PhotoField } from '../../components/photos/PhotoField';
import { Card, useConfirm, useToast } from '../../components/ui';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFieldLocation } from '../../hooks/useFieldLocation';
import { useRecord, useRelatedRecords } from '../../hooks/useRecords';
import { getDistanceM } from '../../rules/distance';
import { findPreviousHourMeter } from '../../rules/fillChecks';
import { assertSiteAvailable, fillSchema } from '../../rules/fuelForms';
import { hasTank } from '../../rules/tank';
import type { Position } from '../../services/types';
import type { Site } from '../../types/records';
import type { ScreenProps } from '../../types/routes';
import { formatLitres } from '../../utils/formatText';
import { FillFiguresCard } from './components/FillFiguresCard';
import { getFillWarnings, type FillWarnings } from './fillWarnings';

function describeTank(site: Site): string {
  const tank = hasTank(site)
    ? `${formatLitres(site.tankCapacityL)} tank`
    : 'no tank';
  return `${site.code} · ${tank}`;
}

export function FuelFillCreateScreen({
  route,
  navigation,
}: ScreenProps<'FuelFillCreate'>) {
  const showToast = useToast();
  const confirm = useConfirm();
  const location = useFieldLocation();
  const presetSite = useRecord('site', route.params.siteId);
  const form = useDraftForm({
    formKey: `fuel-fill:${route.params.siteId ?? 'any'}`,
    title: presetSite ? `Fuel fill at ${presetSite.code}` : 'Fuel fill',
    route,
    schema: fillSchema,
    defaultValues: {
      siteId: route.params.siteId ?? null,
      litres: '',
      levelBeforePct: '',
      levelAfterPct: '',
      hourMeter: '',
      receiptPhotoId: null,
    },
  });
  const { control, recordId } = form;
  const input = form.watch();
  const receipt = useBoundField({ control, name: 'receiptPhotoId' });
  const site = useRecord('site', input.siteId);
  const otherFills = useRelatedRecords('fuelFill', 'siteId', site?.id).filter(
    fill => fill.id !== recordId,
  );

  function getWarnings(position: Position | null): FillWarnings {
    return site
      ? getFillWarnings(input, site, {
          previousHourMeter: findPreviousHourMeter(otherFills),
          distanceM: position && getDistanceM(position, site),
        })
      : {};
  }

  async function confirmWarnings(position: Position): Promise<boolean> {
    const warnings = Object.values(getWarnings(position));
    return (
      warnings.length === 0 ||
      confirm({
        title: 'Save this fill for review?',
        message: `${warnings.join(' ')} A supervisor will review it.`,
        confirmLabel: 'Save for review',
        cancelLabel: 'Check again',
      })
    );
  }

  const saveFill = () =>
    form.submit(
      async values => {
        assertSiteAvailable(site);
        const position = await form.requirePosition(location);
        return (await confirmWarnings(position))
          ? {
              type: 'fuelFill.create',
              payload: { id: recordId, ...values },
              location: position,
            }
          : null;
      },
      () => {
        showToast('Fuel fill saved');
        navigation.replace('FuelFillDetail', { fillId: recordId });
      },
    );

  return (
    <FormPage
      form={form}
      title="Log fuel fill"
      subtitle={site && describeTank(site)}
      submitLabel="Save fuel fill"
      onSubmit={saveFill}
    >
      {!form.isCorrection && <LocationNotice location={location} site={site} />}
      {presetSite === undefined && (
        <Card>
          <FormSiteSelect control={control} name="siteId" />
        </Card>
      )}
      <FillFiguresCard control={control} warnings={getWarnings(null)} />
      <Card>
        <PhotoField
          label="Receipt"
          labelVariant="title"
          required
          single
          value={input.receiptPhotoId === null ? [] : [input.receiptPhotoId]}
          onChange={([photoId]) => receipt.onChange(photoId ?? null)}
          error={receipt.error}
          captureOptions={{
            form,
            location,
            ownerType: 'fuel',
            ownerId: recordId,
          }}
        />
      </Card>
    </FormPage>
  );
}
