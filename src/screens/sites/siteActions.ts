import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Fuel from 'lucide-react-native/icons/fuel';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import type { IconComponent } from '../../components/ui';
import { hasTank } from '../../rules/tank';
import type { Site } from '../../types/records';
import type { SiteDetailTab } from '../../types/routes/sites';

export interface SiteAction {
  label: string;
  icon?: IconComponent;
  /** A form that takes `siteId`. */
  route:
    | 'AlarmCreate'
    | 'AssetEditor'
    | 'FuelFillCreate'
    | 'ReadingCreate'
    | 'TaskSchedule'
    | 'TicketCreate';
}

const RAISE_ALARM: SiteAction = {
  label: 'Raise alarm',
  icon: BellRing,
  route: 'AlarmCreate',
};
const RAISE_TICKET: SiteAction = {
  label: 'Raise ticket',
  icon: Ticket,
  route: 'TicketCreate',
};
const ADD_ASSET: SiteAction = {
  label: 'Add asset',
  icon: Plus,
  route: 'AssetEditor',
};
const ADD_READING: SiteAction = {
  label: 'Add reading',
  route: 'ReadingCreate',
};
const LOG_FUEL_FILL: SiteAction = {
  label: 'Log fuel fill',
  icon: Fuel,
  route: 'FuelFillCreate',
};
const SCHEDULE_TASK: SiteAction = {
  label: 'Schedule task',
  icon: CalendarPlus,
  route: 'TaskSchedule',
};

/** The action bar of `tab`. The last action is the primary one. */
export function listSiteActions(
  site: Site,
  tab: SiteDetailTab,
  isSupervisor: boolean,
): SiteAction[] {
  switch (tab) {
    case 'alarms':
      return [RAISE_ALARM];
    case 'assets':
      return isSupervisor ? [ADD_ASSET] : [];
    case 'fuel':
      return hasTank(site) ? [ADD_READING, LOG_FUEL_FILL] : [ADD_READING];
    case 'tickets':
      return [RAISE_TICKET];
    case 'tasks':
      return isSupervisor ? [SCHEDULE_TASK] : [];
  }
}
