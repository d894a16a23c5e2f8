import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { MissingRecordPage } from '../../components/MissingRecordPage';
import { RecordSyncNotice } from '../../components/sync/RecordSyncStatus';
import { Button, IconButton, StackPage } from '../../components/ui';
import { useRecord } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { useIsSupervisor } from '../../hooks/useSession';
import { useSiteSummary } from '../../hooks/useSites';
import type { ScreenProps } from '../../types/routes';
import { SiteHealthCard } from './components/SiteHealthCard';
import { SiteTabs } from './components/SiteTabs';
import { listSiteActions } from './siteActions';

export function SiteDetailScreen({
  route,
  navigation,
}: ScreenProps<'SiteDetail'>) {
  const { siteId } = route.params;
  const summary = useSiteSummary(siteId);
  const region = useRecord('region', summary?.site.regionId);
  const isSupervisor = useIsSupervisor();
  const refresh = useRefresh();
  const [tab, setTab] = useState(route.params.tab ?? 'alarms');

  if (summary === undefined) {
    return <MissingRecordPage title="Site" />;
  }

  const { site } = summary;
  const actions = listSiteActions(site, tab, isSupervisor);
  const actionButtons = actions.map(action => (
    <Button
      key={action.route}
      variant={action === actions.at(-1) ? 'primary' : 'secondary'}
      icon={action.icon}
      label={action.label}
      onPress={() => navigation.navigate(action.route, { siteId })}
    />
  ));

  return (
    <StackPage
      title={site.code}
      subtitle={region ? `${site.name} · ${region.name}` : site.name}
      onBack={navigation.goBack}
      trailing={
        isSupervisor && (
          <IconButton
            icon={Pencil}
            accessibilityLabel="Edit site"
            onPress={() => navigation.navigate('SiteEditor', { siteId })}
          />
        )
      }
      actions={actions.length > 0 ? actionButtons : undefined}
      {...refresh}
    >
      <RecordSyncNotice recordId={siteId} />
      <SiteHealthCard summary={summary} />
      <SiteTabs summary={summary} tab={tab} onTabChange={setTab} />
    </StackPage>
  );
}
