import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { FormNumber } from '../../../components/form/FormFields';
import {
  AUDIT_RESULTS,
  formatDuplicateWarning,
} from '../../../components/tasks/auditResults';
import {
  Button,
  Card,
  ChoiceField,
  Column,
  SectionHeader,
  Text,
} from '../../../components/ui';
import type { DraftForm } from '../../../hooks/useDraftForm';
import { useRecord } from '../../../hooks/useRecords';
import { useLocalSerialMatches } from '../../../hooks/useSerialMatches';
import type { Site } from '../../../types/records';
import { formatAssetLabel, formatNameplate } from '../../../utils/formatAsset';
import { formatCount, formatLitres } from '../../../utils/formatText';
import type { AuditScope, RunInput, RunOutput } from '../runForm';
import { UnregisteredAssetSheet } from './UnregisteredAssetSheet';

type RunForm = DraftForm<RunInput, RunOutput>;

const RESULT_OPTIONS = Object.values(AUDIT_RESULTS);

function AssetCheckCard({
  assetId,
  control,
}: {
  assetId: string;
  control: RunForm['control'];
}) {
  const asset = useRecord('asset', assetId);
  const duplicate = useLocalSerialMatches(asset?.serial ?? '').find(
    match => match.siteId !== asset?.siteId,
  );
  const { field, fieldState } = useController({
    control,
    name: `assetResults.${assetId}`,
  });
  if (asset === undefined) {
    return null;
  }
  return (
    <Card gap="sm">
      <Column gap="xxs">
        <Text variant="cardTitle">{asset.type}</Text>
        <Text variant="label">{formatNameplate(asset)}</Text>
      </Column>
      <ChoiceField
        label={formatAssetLabel(asset)}
        labelVariant="hidden"
        options={RESULT_OPTIONS}
        value={field.value ?? null}
        onChange={field.onChange}
        error={fieldState.error?.message}
        warning={duplicate && formatDuplicateWarning(duplicate.siteCode)}
      />
    </Card>
  );
}

function AddAssetButton({ form, siteId }: { form: RunForm; siteId: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const { field } = useController({
    control: form.control,
    name: 'unregisteredAsset',
  });
  const { type, make, serial } = field.value;
  const hasInput = [type, make, serial].some(text => text !== '');
  return (
    <>
      <Button
        variant="secondary"
        icon={Plus}
        label={
          hasInput ? 'Finish adding the asset' : 'Add an unregistered asset'
        }
        onPress={() => setIsOpen(true)}
      />
      <UnregisteredAssetSheet
        visible={isOpen}
        siteId={siteId}
        initialInput={field.value}
        onInputChange={field.onChange}
        onAdded={assetId =>
          form.setValue(`assetResults.${assetId}`, 'verified')
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface AuditFieldsProps {
  form: RunForm;
  site: Site;
  scope: AuditScope;
}

/** Shows no sensor or earlier value, so that the readings are independent of them. */
export function AuditFields({ form, site, scope }: AuditFieldsProps) {
  const { control } = form;
  return (
    <>
      {scope.hasTank && (
        <>
          <SectionHeader
            title="Fuel"
            detail={`${formatLitres(site.tankCapacityL)} tank`}
          />
          <Card>
            <FormNumber
              control={control}
              name="fuelLevelPct"
              label="Tank level"
              suffix="%"
              hint="Read the gauge or dip the tank."
              required
            />
            <FormNumber
              control={control}
              name="hourMeter"
              label="Generator hour meter"
              suffix="h"
              required
            />
          </Card>
        </>
      )}
      <SectionHeader
        title="Assets"
        detail={`${formatCount(scope.assetIds.length, 'asset')} registered`}
      />
      {scope.assetIds.map(assetId => (
        <AssetCheckCard key={assetId} assetId={assetId} control={control} />
      ))}
      <AddAssetButton form={form} siteId={site.id} />
    </>
  );
}
