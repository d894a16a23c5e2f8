import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import {
  FormMultiSelect,
  FormSheetSelect,
} from '../../../components/form/FormFields';
import { Button, Card, Column, OptionSheet } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useAssigneeOptions } from '../../../hooks/useAssigneeOptions';
import { useRecords } from '../../../hooks/useRecords';
import { useSiteOptions } from '../../../hooks/useSiteOptions';
import { useSites } from '../../../hooks/useSites';
import { selectActiveTechnicians } from '../../../redux/workload/selectors';
import type { Site, User } from '../../../types/records';
import { compareIgnoringCase, groupBy } from '../../../utils/arrays';
import { formatCount } from '../../../utils/formatText';
import {
  filterSitesById,
  findSiteTechnician,
  SITE_TECHNICIAN,
  type ScheduleInput,
} from '../scheduleForm';

function describeSiteTechnicians(
  sites: readonly Site[],
  technicians: readonly User[],
): string | undefined {
  const names = sites.map(site => findSiteTechnician(site, technicians)?.name);
  if (names.length === 1) {
    return (
      names[0] ?? 'This site has no technician, so the task starts unassigned.'
    );
  }
  const unassignedCount = names.filter(name => name === undefined).length;
  return unassignedCount > 0
    ? `${formatCount(unassignedCount, 'site')} without a technician will start unassigned.`
    : undefined;
}

function AddRegionButton({ onAdd }: { onAdd(sites: Site[]): void }) {
  const [isOpen, setIsOpen] = useState(false);
  const sitesByRegion = groupBy(useSites(), site => site.regionId);
  const options = useRecords('region')
    .filter(region => sitesByRegion.has(region.id))
    .map(({ id, name }) => ({
      value: id,
      label: name,
      subtitle: formatCount(sitesByRegion.get(id)?.length ?? 0, 'site'),
    }))
    .sort((left, right) => compareIgnoringCase(left.label, right.label));
  return (
    <Column align="flex-start">
      <Button
        variant="link"
        icon={MapIcon}
        label="Add a whole region"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title="Add a whole region"
        options={options}
        value={null}
        onSelect={regionId => onAdd(sitesByRegion.get(regionId) ?? [])}
        onClose={() => setIsOpen(false)}
      />
    </Column>
  );
}

export function ScheduleSiteFields() {
  const { control, setValue, formState } = useFormContext<ScheduleInput>();
  const [siteIds, assignee] = useWatch({
    control,
    name: ['siteIds', 'assignee'],
  });
  const siteOptions = useSiteOptions();
  const selectedSites = filterSitesById(useSites(), siteIds);
  const technicians = useAppSelector(selectActiveTechnicians);
  const assigneeOptions = useAssigneeOptions(siteIds[0]);

  function addSites(sites: Site[]): void {
    const nextIds = new Set([...siteIds, ...sites.map(site => site.id)]);
    setValue('siteIds', [...nextIds], {
      shouldValidate: formState.isSubmitted,
    });
  }

  return (
    <Card>
      <Column gap="none">
        <FormMultiSelect
          control={control}
          name="siteIds"
          label="Sites"
          required
          options={siteOptions}
          placeholder="Choose one or more sites"
          searchPlaceholder="Search by code or name"
          emptyMessage="Add a site first"
        />
        {siteOptions.length > 1 && <AddRegionButton onAdd={addSites} />}
      </Column>
      <FormSheetSelect
        control={control}
        name="assignee"
        label="Assign to"
        clearLabel="Unassigned"
        searchPlaceholder="Search technicians"
        options={[
          {
            value: SITE_TECHNICIAN,
            label:
              siteIds.length > 1
                ? "Each site's technician"
                : "The site's technician",
          },
          ...assigneeOptions,
        ]}
        hint={
          assignee === SITE_TECHNICIAN
            ? describeSiteTechnicians(selectedSites, technicians)
            : undefined
        }
      />
    </Card>
  );
}
