import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Boxes from 'lucide-react-native/icons/boxes';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileUp from 'lucide-react-native/icons/file-up';
import Droplets from 'lucide-react-native/icons/droplets';
import FilePen from 'lucide-react-native/icons/file-pen';
import Flag from 'lucide-react-native/icons/flag';
import Fuel from 'lucide-react-native/icons/fuel';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { IconComponent } from '../../components/ui';
import { selectDrafts } from '../../redux/drafts/selectors';
import {
  selectRefuelSoon,
  selectValidationQueue,
} from '../../redux/fuel/selectors';
import { selectOpenAlarmCounts } from '../../redux/alarms/selectors';
import { selectUnreadCount } from '../../redux/notifications/selectors';
import { selectQueueCounts } from '../../redux/outbox/selectors';
import type { RootState } from '../../redux/rootReducer';
import type { Tone } from '../../theme';
import type { User } from '../../types/records';
import type { RootRoutes } from '../../types/routes';

type Audience = 'everyone' | 'supervisors' | 'administrators';

type ParameterlessRoute = {
  [Name in keyof RootRoutes]: undefined extends RootRoutes[Name] ? Name : never;
}[keyof RootRoutes];

export interface MenuCount {
  count: number;
  /** Follows the number, as in "3 open". */
  suffix: string;
  tone: Tone;
}

export interface MenuEntry {
  label: string;
  icon: IconComponent;
  tone: Tone;
  route: ParameterlessRoute | 'AlarmList';
  audience: Audience;
  selectCount?(state: RootState): MenuCount;
}

export interface MenuSection {
  title: string;
  entries: MenuEntry[];
}

function selectAlarmCount(state: RootState): MenuCount {
  const { critical, major, minor } = selectOpenAlarmCounts(state);
  const tone = critical > 0 ? 'critical' : 'neutral';
  return { count: critical + major + minor, suffix: 'open', tone };
}

function selectRefuelCount(state: RootState): MenuCount {
  const count = selectRefuelSoon(state).length;
  return { count, suffix: count === 1 ? 'site' : 'sites', tone: 'major' };
}

function selectQueueCount(state: RootState): MenuCount {
  const { failedCount, pendingCount } = selectQueueCounts(state);
  return failedCount > 0
    ? { count: failedCount, suffix: 'not sent', tone: 'critical' }
    : { count: pendingCount, suffix: 'waiting', tone: 'major' };
}

const MENU: MenuSection[] = [
  {
    title: 'Operations',
    entries: [
      {
        label: 'Alarms',
        icon: BellRing,
        tone: 'critical',
        route: 'AlarmList',
        audience: 'everyone',
        selectCount: selectAlarmCount,
      },
      {
        label: 'Assets',
        icon: Boxes,
        tone: 'info',
        route: 'AssetList',
        audience: 'everyone',
      },
      {
        label: 'Refuel soon',
        icon: Fuel,
        tone: 'major',
        route: 'RefuelSoon',
        audience: 'everyone',
        selectCount: selectRefuelCount,
      },
      {
        label: 'To validate',
        icon: Flag,
        tone: 'minor',
        route: 'ValidationQueue',
        audience: 'supervisors',
        selectCount: state => ({
          count: selectValidationQueue(state).length,
          suffix: 'flagged',
          tone: 'minor',
        }),
      },
      {
        label: 'Fuel losses',
        icon: Droplets,
        tone: 'critical',
        route: 'FuelLosses',
        audience: 'supervisors',
      },
      {
        label: 'Workload',
        icon: CalendarRange,
        tone: 'info',
        route: 'Workload',
        audience: 'supervisors',
      },
      {
        label: 'Checklists',
        icon: ListChecks,
        tone: 'success',
        route: 'TemplateList',
        audience: 'supervisors',
      },
    ],
  },
  {
    title: 'Organisation',
    entries: [
      {
        label: 'Team',
        icon: Users,
        tone: 'info',
        route: 'TeamList',
        audience: 'supervisors',
      },
      {
        label: 'Regions',
        icon: MapIcon,
        tone: 'info',
        route: 'RegionList',
        audience: 'administrators',
      },
      {
        label: 'API keys',
        icon: KeyRound,
        tone: 'info',
        route: 'ApiKeyList',
        audience: 'administrators',
      },
      {
        label: 'ERP export',
        icon: FileUp,
        tone: 'info',
        route: 'ErpExport',
        audience: 'administrators',
      },
    ],
  },
  {
    title: 'You and this phone',
    entries: [
      {
        label: 'Notifications',
        icon: Bell,
        tone: 'neutral',
        route: 'Notifications',
        audience: 'everyone',
        selectCount: state => ({
          count: selectUnreadCount(state),
          suffix: 'unread',
          tone: 'info',
        }),
      },
      {
        label: 'Drafts',
        icon: FilePen,
        tone: 'neutral',
        route: 'Drafts',
        audience: 'everyone',
        selectCount: state => ({
          count: selectDrafts(state).length,
          suffix: 'unfinished',
          tone: 'neutral',
        }),
      },
      {
        label: 'Sync queue',
        icon: RefreshCw,
        tone: 'neutral',
        route: 'SyncQueue',
        audience: 'everyone',
        selectCount: selectQueueCount,
      },
      {
        label: 'Settings',
        icon: Settings,
        tone: 'neutral',
        route: 'Settings',
        audience: 'everyone',
      },
    ],
  },
];

export function listMenuSections(user: User): MenuSection[] {
  const isVisible: Record<Audience, boolean> = {
    everyone: true,
    supervisors: user.role === 'supervisor',
    administrators: user.isAdmin,
  };
  return MENU.map(({ title, entries }) => ({
    title,
    entries: entries.filter(entry => isVisible[entry.audience]),
  })).filter(section => section.entries.length > 0);
}
