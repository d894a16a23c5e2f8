import { useMemo, useState } from 'react';
import { MultiOptionSheet, useToast } from '../../../components/ui';
import { useRecords } from '../../../hooks/useRecords';
import { useSites } from '../../../hooks/useSites';
import { useSubmitMutation } from '../../../hooks/useSubmitMutation';
import { MAX_MUTATIONS_PER_SUBMIT } from '../../../rules/limits';
import type { MutationInput } from '../../../types/mutations';
import type { User } from '../../../types/records';
import { splitIntoChunks } from '../../../utils/arrays';
import { formatSiteLabel } from '../../../utils/formatSite';

interface MemberSitesSheetProps {
  member: User;
  siteIds: string[];
  onClose(): void;
}

function buildAssignments(
  siteIds: string[],
  exceptSiteIds: string[],
  technicianId: string | null,
): MutationInput[] {
  const exceptions = new Set(exceptSiteIds);
  return siteIds
    .filter(id => !exceptions.has(id))
    .map(id => ({ type: 'site.update', payload: { id, technicianId } }));
}

/** Saves the selection when it closes. Open while mounted. */
export function MemberSitesSheet({
  member,
  siteIds,
  onClose,
}: MemberSitesSheetProps) {
  const sites = useSites();
  const users = useRecords('user');
  const { submit } = useSubmitMutation();
  const showToast = useToast();
  const [initialIds] = useState(siteIds);
  const [selectedIds, setSelectedIds] = useState(siteIds);

  const options = useMemo(() => {
    const names = new Map(users.map(user => [user.id, user.name]));
    return sites
      .filter(
        site =>
          site.technicianId === member.id ||
          member.regionIds.includes(site.regionId),
      )
      .map(site => ({
        value: site.id,
        label: formatSiteLabel(site),
        subtitle: site.technicianId
          ? `Now with ${names.get(site.technicianId)}`
          : 'No technician',
      }));
  }, [sites, users, member]);

  async function saveAndClose(): Promise<void> {
    const mutations = [
      ...buildAssignments(selectedIds, initialIds, member.id),
      ...buildAssignments(initialIds, selectedIds, null),
    ];
    onClose();
    for (const chunk of splitIntoChunks(mutations, MAX_MUTATIONS_PER_SUBMIT)) {
      const result = await submit(chunk);
      if (!result.isSuccess) {
        showToast(result.message, 'critical');
        return;
      }
    }
    if (mutations.length > 0) {
      showToast('Sites saved');
    }
  }

  return (
    <MultiOptionSheet
      visible
      title="Assign sites"
      subtitle={member.name}
      searchPlaceholder="Search by code, name or technician"
      emptyMessage="There are no sites in their regions yet"
      options={options}
      values={selectedIds}
      onChange={setSelectedIds}
      onClose={saveAndClose}
    />
  );
}
