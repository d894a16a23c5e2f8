import type { ComponentType } from 'react';
import { UnderlineTabs } from '../../../components/ui';
import { useRelatedRecords } from '../../../hooks/useRecords';
import type { SiteSummary } from '../../../redux/sites/selectors';
import type { Site } from '../../../types/records';
import type { SiteDetailTab } from '../../../types/routes/sites';
import { SiteAlarmsTab } from '../../alarms/components/SiteAlarmsTab';
import { SiteAssetsTab } from '../../assets/components/SiteAssetsTab';
import { SiteFuelTab } from '../../fuel/components/SiteFuelTab';
import { SiteTasksTab } from '../../tasks/components/SiteTasksTab';
import { SiteTicketsTab } from '../../tickets/components/SiteTicketsTab';

interface SiteTabsProps {
  summary: SiteSummary;
  tab: SiteDetailTab;
  onTabChange(tab: SiteDetailTab): void;
}

const TAB_COMPONENTS: Record<SiteDetailTab, ComponentType<{ site: Site }>> = {
  alarms: SiteAlarmsTab,
  assets: SiteAssetsTab,
  fuel: SiteFuelTab,
  tickets: SiteTicketsTab,
  tasks: SiteTasksTab,
};

export function SiteTabs({ summary, tab, onTabChange }: SiteTabsProps) {
  const assets = useRelatedRecords('asset', 'siteId', summary.id);
  const tasks = useRelatedRecords('scheduledTask', 'siteId', summary.id);
  const installedAssets = assets.filter(asset => asset.status !== 'removed');
  const plannedTasks = tasks.filter(task => task.endedAt === null);
  const TabContent = TAB_COMPONENTS[tab];

  return (
    <>
      <UnderlineTabs<SiteDetailTab>
        value={tab}
        onChange={onTabChange}
        options={[
          {
            value: 'alarms',
            label: 'Alarms',
            count: summary.openAlarms.length,
          },
          { value: 'assets', label: 'Assets', count: installedAssets.length },
          { value: 'fuel', label: 'Fuel & Power' },
          {
            value: 'tickets',
            label: 'Tickets',
            count: summary.openTicketCount,
          },
          { value: 'tasks', label: 'Tasks', count: plannedTasks.length },
        ]}
      />
      <TabContent site={summary.site} />
    </>
  );
}
