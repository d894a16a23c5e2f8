import {
  CATEGORY_OPTIONS,
  STATUS_OPTIONS,
} from '../../components/assets/assetDisplay';
import {
  assetSchema,
  NEW_ASSET_INPUT,
} from '../../components/assets/assetForm';
import { AssetTypeField } from '../../components/assets/AssetTypeField';
import {
  FormChoice,
  FormDate,
  FormText,
} from '../../components/form/FormFields';
import { FormPage } from '../../components/form/FormPage';
import { FormSiteSelect } from '../../components/form/FormSiteSelect';
import { MissingRecordPage } from '../../components/MissingRecordPage';
import { Card, useToast } from '../../components/ui';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useSiteToday } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import type { Asset } from '../../types/records';
import type { ScreenProps } from '../../types/routes';
import { formatSiteLabel } from '../../utils/formatSite';
import { AssetSerialField } from './components/AssetSerialField';

type AssetEditorProps = ScreenProps<'AssetEditor'>;

function AssetForm({
  asset,
  route,
  navigation,
}: AssetEditorProps & { asset?: Asset }) {
  const showToast = useToast();
  const site = useRecord('site', asset?.siteId ?? route.params.siteId);
  const today = useSiteToday(site?.id);
  const form = useDraftForm({
    formKey: asset
      ? `asset-edit:${asset.id}`
      : `asset-create:${route.params.siteId ?? ''}`,
    title: asset ? `Edit asset: ${asset.type}` : 'Add asset',
    route,
    schema: assetSchema,
    defaultValues: asset ?? { ...NEW_ASSET_INPUT, siteId: site?.id ?? null },
  });
  const { control } = form;
  const id = asset?.id ?? form.recordId;

  const saveAsset = () =>
    form.submit(
      (values, changedValues) => {
        if (asset === undefined) {
          return { type: 'asset.create', payload: { id, ...values } };
        }
        return Object.keys(changedValues).length === 0
          ? []
          : { type: 'asset.update', payload: { id, ...changedValues } };
      },
      () => {
        showToast(asset ? 'Asset saved' : 'Asset added');
        navigation.goBack();
      },
    );

  return (
    <FormPage
      form={form}
      title={asset ? 'Edit asset' : 'Add asset'}
      subtitle={site && formatSiteLabel(site)}
      submitLabel="Save asset"
      onSubmit={saveAsset}
    >
      <Card>
        {site === undefined && (
          <FormSiteSelect control={control} name="siteId" />
        )}
        <FormChoice
          control={control}
          name="category"
          label="Category"
          options={CATEGORY_OPTIONS}
        />
        <AssetTypeField />
      </Card>
      <Card>
        <FormText control={control} name="make" label="Make" />
        <AssetSerialField assetId={id} />
        <FormDate
          control={control}
          name="installedOn"
          label="Install date"
          maximumDate={today}
          onClear={() => form.setValue('installedOn', null)}
        />
        <FormChoice
          control={control}
          name="status"
          label="Status"
          options={STATUS_OPTIONS}
        />
      </Card>
    </FormPage>
  );
}

export function AssetEditorScreen(props: AssetEditorProps) {
  const { assetId } = props.route.params;
  const asset = useRecord('asset', assetId);
  if (assetId !== undefined && asset === undefined) {
    return <MissingRecordPage title="Asset" />;
  }
  return <AssetForm {...props} asset={asset} />;
}
