import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useMemo, useState } from 'react';
import { MissingRecordPage } from '../../components/MissingRecordPage';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus';
import {
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  Notice,
  SectionHeader,
  StackPage,
  VirtualList,
} from '../../components/ui';
import { useRecord } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { useCurrentUser } from '../../hooks/useSession';
import { useSites } from '../../hooks/useSites';
import { canEditMember, canManageAccess } from '../../rules/team';
import type { Site, User } from '../../types/records';
import type { ScreenProps } from '../../types/routes';
import { formatCount } from '../../utils/formatText';
import { MemberAccessActions } from './components/MemberAccessActions';
import { MemberEditSheet } from './components/MemberEditSheet';
import { MemberProfileCard } from './components/MemberProfileCard';
import { MemberSitesSheet } from './components/MemberSitesSheet';

function AssignedSiteRow({ site }: { site: Site }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={RadioTower} />}
      title={site.code}
      subtitle={site.name}
      onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}
    >
      <RecordSyncStatus recordId={site.id} />
    </ListRow>
  );
}

const getKey = (site: Site) => site.id;
const renderItem = (site: Site) => <AssignedSiteRow site={site} />;

function MemberAccess({ member }: { member: User }) {
  const manager = useCurrentUser();
  if (member.id === manager.id) {
    return null;
  }
  return canManageAccess(manager, member) ? (
    <MemberAccessActions member={member} />
  ) : (
    <Notice
      tone="neutral"
      icon={Lock}
      message={`Ask an administrator to reset or deactivate ${
        member.role === 'supervisor'
          ? 'a supervisor'
          : 'someone who works outside your regions'
      }`}
    />
  );
}

function MemberDetail({ member }: { member: User }) {
  const navigation = useNavigation();
  const canEdit = canEditMember(useCurrentUser(), member);
  const refresh = useRefresh();
  const allSites = useSites();
  const sites = useMemo(
    () => allSites.filter(site => site.technicianId === member.id),
    [allSites, member.id],
  );
  const [sheet, setSheet] = useState<'edit' | 'sites' | null>(null);
  const closeSheet = () => setSheet(null);
  const canHoldSites = member.role === 'technician' && member.active;
  const assignLink = canEdit
    ? { label: 'Assign sites', onPress: () => setSheet('sites') }
    : undefined;

  return (
    <StackPage
      title="Team member"
      onBack={navigation.goBack}
      scroll={false}
      trailing={
        canEdit && (
          <IconButton
            icon={Pencil}
            accessibilityLabel="Edit member"
            onPress={() => setSheet('edit')}
          />
        )
      }
    >
      <VirtualList
        variant="rows"
        items={sites}
        getKey={getKey}
        renderItem={renderItem}
        header={
          <>
            <MemberProfileCard member={member} />
            <MemberAccess member={member} />
            {canHoldSites && (
              <SectionHeader
                title={formatCount(sites.length, 'site')}
                link={assignLink}
              />
            )}
          </>
        }
        empty={
          canHoldSites ? (
            <EmptyState
              icon={RadioTower}
              title="No sites assigned"
              message="A technician sees the alarms of their own sites, and is told about critical ones."
            />
          ) : undefined
        }
        {...refresh}
      />
      {sheet === 'edit' && (
        <MemberEditSheet member={member} onClose={closeSheet} />
      )}
      {sheet === 'sites' && (
        <MemberSitesSheet
          member={member}
          siteIds={sites.map(getKey)}
          onClose={closeSheet}
        />
      )}
    </StackPage>
  );
}

export function MemberDetailScreen({ route }: ScreenProps<'MemberDetail'>) {
  const member = useRecord('user', route.params.userId);
  return member ? (
    <MemberDetail member={member} />
  ) : (
    <MissingRecordPage title="Team member" />
  );
}
