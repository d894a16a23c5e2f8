import Bell from 'lucide-react-native/icons/bell';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { CreateMenu } from '../../components/CreateMenu';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { EmptyState, IconButton, TabPage } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useNow } from '../../hooks/useNow';
import { useIsLoading, useRecords } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { useCurrentUser } from '../../hooks/useSession';
import { selectUnreadCount } from '../../redux/notifications/selectors';
import { selectSites } from '../../redux/sites/selectors';
import type { TabScreenProps } from '../../types/routes';
import { formatCount } from '../../utils/formatText';
import { AlarmCountsCard, AlarmTiles } from './components/AlarmCounts';
import { FirstDownload } from './components/FirstDownload';
import { PoorHealthSection } from './components/PoorHealthSection';
import { RemainingSetupSteps, SetupList } from './components/SetupList';
import { TicketCountsCard } from './components/TicketCountsCard';
import { TodaySection } from './components/TodaySection';
import { UpNext } from './components/UpNext';
import { WorkTiles } from './components/WorkTiles';
import { formatGreeting, formatScope } from './homeText';

function SupervisorHome({ hasSites }: { hasSites: boolean }) {
  if (!hasSites) {
    return <SetupList />;
  }
  return (
    <>
      <AlarmCountsCard />
      <RemainingSetupSteps />
      <TicketCountsCard />
      <WorkTiles />
      <PoorHealthSection />
    </>
  );
}

function TechnicianHome({ hasSites }: { hasSites: boolean }) {
  if (!hasSites) {
    return (
      <EmptyState
        icon={RadioTower}
        title="No sites assigned"
        message="When your supervisor gives you a site, a ticket or a task, it appears here."
      />
    );
  }
  return (
    <>
      <UpNext />
      <AlarmTiles />
      <TodaySection />
      <TicketCountsCard />
      <WorkTiles />
      <PoorHealthSection />
    </>
  );
}

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const user = useCurrentUser();
  const nowMs = useNow();
  const isLoading = useIsLoading();
  const refresh = useRefresh();
  const scope = formatScope(user, useRecords('region'), nowMs);
  const siteCount = useAppSelector(state => selectSites(state).length);
  const unreadCount = useAppSelector(selectUnreadCount);
  const hasSites = !isLoading && siteCount > 0;
  const Content = user.role === 'supervisor' ? SupervisorHome : TechnicianHome;

  return (
    <TabPage
      overline={
        hasSites ? `${scope} · ${formatCount(siteCount, 'site')}` : scope
      }
      title={formatGreeting(user, nowMs)}
      trailing={
        <IconButton
          icon={Bell}
          badgeCount={unreadCount}
          accessibilityLabel={
            unreadCount > 0
              ? `Notifications, ${unreadCount} unread`
              : 'Notifications'
          }
          onPress={() => navigation.navigate('Notifications')}
        />
      }
      toolbar={!isLoading && <SyncBanner />}
      floatingAction={hasSites && <CreateMenu />}
      {...refresh}
    >
      {isLoading ? <FirstDownload /> : <Content hasSites={hasSites} />}
    </TabPage>
  );
}
