import { useEffect, useState } from 'react';
import {
  FormSelect,
  FormSheetSelect,
  FormText,
} from '../../components/form/FormFields';
import { FormPage } from '../../components/form/FormPage';
import { MissingRecordPage } from '../../components/MissingRecordPage';
import { Card, useToast } from '../../components/ui';
import { useAssigneeOptions } from '../../hooks/useAssigneeOptions';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useManagedRegionOptions } from '../../hooks/useManagedRegionOptions';
import { useIsLoading, useRecord } from '../../hooks/useRecords';
import { useSites } from '../../hooks/useSites';
import { isSiteCodeTaken } from '../../rules/sites';
import type { MutationInput } from '../../types/mutations';
import type { Site } from '../../types/records';
import type { ScreenProps } from '../../types/routes';
import { formatSiteLabel } from '../../utils/formatSite';
import { DeleteSiteButton } from './components/DeleteSiteButton';
import { SiteFuelCard } from './components/SiteFuelCard';
import { SitePositionCard } from './components/SitePositionCard';
import {
  getSiteFormDefaults,
  siteSchema,
  type SiteFormOutput,
} from './siteForm';

type Props = ScreenProps<'SiteEditor'>;

interface SiteFormProps extends Props {
  site: Site | undefined;
  onDeleted(): void;
}

export function SiteEditorScreen({ route, navigation }: Props) {
  const { siteId } = route.params;
  const site = useRecord('site', siteId);
  const isLoading = useIsLoading();
  const [isDeleted, setIsDeleted] = useState(false);

  // An effect runs after the form has unmounted, so its unsaved-input guard cannot block the pop.
  useEffect(() => {
    if (isDeleted) {
      navigation.popToTop();
    }
  }, [isDeleted, navigation]);

  const isReady = siteId === undefined ? !isLoading : site !== undefined;
  return isReady ? (
    <SiteForm
      route={route}
      navigation={navigation}
      site={site}
      onDeleted={() => setIsDeleted(true)}
    />
  ) : (
    <MissingRecordPage title="Site" />
  );
}

function SiteForm({ site, onDeleted, route, navigation }: SiteFormProps) {
  const showToast = useToast();
  const sites = useSites();
  const regionOptions = useManagedRegionOptions();
  const technicianOptions = useAssigneeOptions(site?.id);
  const onlyRegion = regionOptions.length === 1 ? regionOptions[0] : undefined;
  const form = useDraftForm({
    formKey: site ? `site-edit:${site.id}` : 'site-create',
    title: site ? `Edit ${site.code}` : 'New site',
    route,
    schema: siteSchema,
    defaultValues: getSiteFormDefaults(site, onlyRegion?.value ?? null),
  });
  const { control } = form;

  function buildMutations(
    values: SiteFormOutput,
    changedValues: Partial<SiteFormOutput>,
  ): MutationInput[] | null {
    const id = site?.id ?? form.recordId;
    if (isSiteCodeTaken(sites, values.code, id)) {
      form.setError('code', { message: 'Another site already has this code' });
      return null;
    }
    if (site === undefined) {
      return [{ type: 'site.create', payload: { id, ...values } }];
    }
    return Object.keys(changedValues).length === 0
      ? []
      : [{ type: 'site.update', payload: { id, ...changedValues } }];
  }

  async function finishDeletion(): Promise<void> {
    await form.discard();
    onDeleted();
  }

  function closeEditor(): void {
    showToast(site ? 'Site saved' : 'Site added');
    navigation.goBack();
  }

  return (
    <FormPage
      form={form}
      title={site ? 'Edit site' : 'New site'}
      subtitle={site && formatSiteLabel(site)}
      submitLabel="Save site"
      onSubmit={() => form.submit(buildMutations, closeEditor)}
    >
      <Card>
        <FormText
          required
          control={control}
          name="code"
          label="Site code"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormText
          required
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
        />
        <FormSelect
          required
          control={control}
          name="regionId"
          label="Region"
          options={regionOptions}
          placeholder="Choose a region"
        />
        <FormSheetSelect
          control={control}
          name="technicianId"
          label="Technician"
          options={technicianOptions}
          placeholder="Not assigned"
          clearLabel="Not assigned"
          emptyMessage="You have no technicians yet"
          hint="Sees this site and is told of its critical alarms."
        />
      </Card>
      <SitePositionCard form={form} isNewSite={site === undefined} />
      <SiteFuelCard form={form} siteId={site?.id} />
      {site && <DeleteSiteButton site={site} onDeleted={finishDeletion} />}
    </FormPage>
  );
}
