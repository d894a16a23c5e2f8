import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import Fuel from 'lucide-react-native/icons/fuel';
import { CountTile, Grid } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useIsSupervisor } from '../../../hooks/useSession';
import {
  selectRefuelSoon,
  selectValidationQueue,
} from '../../../redux/fuel/selectors';
import { selectTaskViews } from '../../../redux/tasks/selectors';
import type { TaskView } from '../../../types/tasks';

export function WorkTiles() {
  const navigation = useNavigation();
  const isSupervisor = useIsSupervisor();
  const { today, overdue } = useAppSelector(selectTaskViews);
  const refuelCount = useAppSelector(state => selectRefuelSoon(state).length);
  const flaggedCount = useAppSelector(
    state => selectValidationQueue(state).length,
  );
  const openTasks = (view: TaskView) =>
    navigation.navigate('Tabs', { screen: 'Tasks', params: { view } });

  return (
    <Grid columns={3} gap="md">
      <CountTile
        label="Tasks today"
        count={today.length}
        icon={CalendarCheck}
        tone="info"
        onPress={() => openTasks('today')}
      />
      <CountTile
        label="Refuel soon"
        count={refuelCount}
        icon={Fuel}
        tone="major"
        onPress={() => navigation.navigate('RefuelSoon')}
      />
      {isSupervisor ? (
        <CountTile
          label="To validate"
          count={flaggedCount}
          icon={Flag}
          tone="minor"
          onPress={() => navigation.navigate('ValidationQueue')}
        />
      ) : (
        <CountTile
          label="Late tasks"
          count={overdue.length}
          icon={CalendarX}
          tone="critical"
          onPress={() => openTasks('overdue')}
        />
      )}
    </Grid>
  );
}
