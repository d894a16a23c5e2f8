import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Flag from 'lucide-react-native/icons/flag';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Ticket from 'lucide-react-native/icons/ticket';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { IconComponent } from '../../components/ui';
import type { Tone } from '../../theme';
import type { Notification } from '../../types/records';

export const NOTIFICATION_ICONS: Record<
  Notification['kind'],
  { icon: IconComponent; tone: Tone }
> = {
  critical_alarm: { icon: BellRing, tone: 'critical' },
  ticket_assigned: { icon: Ticket, tone: 'info' },
  ticket_overdue: { icon: ClockAlert, tone: 'major' },
  ticket_resolved: { icon: CircleCheck, tone: 'success' },
  task_assigned: { icon: ClipboardCheck, tone: 'info' },
  task_reminder: { icon: CalendarClock, tone: 'info' },
  work_returned: { icon: UserMinus, tone: 'major' },
  fill_flagged: { icon: Flag, tone: 'minor' },
  fill_rejected: { icon: Fuel, tone: 'critical' },
  reading_rejected: { icon: Gauge, tone: 'critical' },
};
