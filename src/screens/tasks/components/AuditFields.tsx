import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { FormNumber } from '../../../components/form/FormFields';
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
import { formatAssetLabel } from '../../../utils/formatAsset';
import { formatCount, formatLitres } from '../../../utils/formatText';
import {
  AUDIT_RESULTS,
  formatDuplicateWarning,
  formatNameplate,
} from '../auditResults';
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

interface AuditFieldsProps {
  form: RunForm;
  site: Site;
  scope: AuditScope;
}

/** Shows no sensor or earlier value, so that the readings are independent of them. */
export function AuditFields({ form, site, scope }: AuditFieldsProps) {
  const { control } = form;
  const [isAddingAsset, setIsAddingAsset] = useState(false);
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
      <Button
        variant="secondary"
        icon={Plus}
        label="Add an unregistered asset"
        onPress={() => setIsAddingAsset(true)}
      />
      <UnregisteredAssetSheet
        visible={isAddingAsset}
        siteId={site.id}
        onAdded={assetId =>
          form.setValue(`assetResults.${assetId}`, 'verified')
        }
        onClose={() => setIsAddingAsset(false)}
      />
    </>
  );
}
