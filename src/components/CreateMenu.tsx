import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useAppSelector } from '../hooks/useAppSelector';
import { useIsSupervisor } from '../hooks/useSession';
import { selectSites } from '../redux/sites/selectors';
import { ActionTile, CreateButton, Grid, Sheet } from './ui';

const FIELD_ENTRIES = [
  { label: 'Ticket', icon: Ticket, tone: 'major', route: 'TicketCreate' },
  { label: 'Fuel fill', icon: Fuel, tone: 'info', route: 'FuelFillCreate' },
  { label: 'Reading', icon: Gauge, tone: 'success', route: 'ReadingCreate' },
  { label: 'Alarm', icon: BellRing, tone: 'critical', route: 'AlarmCreate' },
] as const;

const SUPERVISOR_ENTRIES = [
  ...FIELD_ENTRIES,
  { label: 'Task', icon: CalendarPlus, tone: 'info', route: 'TaskSchedule' },
  { label: 'Site', icon: RadioTower, tone: 'neutral', route: 'SiteEditor' },
] as const;

/** The create button of the tabs, with its sheet. */
export function CreateMenu() {
  const navigation = useNavigation();
  const isSupervisor = useIsSupervisor();
  const hasSites = useAppSelector(state => selectSites(state).length > 0);
  const [isOpen, setIsOpen] = useState(false);
  const entries = isSupervisor ? SUPERVISOR_ENTRIES : FIELD_ENTRIES;

  // Each of a technician's forms needs a site.
  if (!isSupervisor && !hasSites) {
    return null;
  }
  return (
    <>
      <CreateButton onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title="Create" onClose={() => setIsOpen(false)}>
        <Grid columns={entries.length / 2}>
          {entries.map(({ route, ...tile }) => (
            <ActionTile
              key={route}
              {...tile}
              onPress={() => {
                setIsOpen(false);
                navigation.navigate(route, {});
              }}
            />
          ))}
        </Grid>
      </Sheet>
    </>
  );
}
