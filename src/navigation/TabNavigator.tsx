import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Ticket from 'lucide-react-native/icons/ticket';
import { TabBar, type TabBarItem } from '../components/ui';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { SiteListScreen } from '../screens/sites/SiteListScreen';
import { TaskListScreen } from '../screens/tasks/TaskListScreen';
import { TicketListScreen } from '../screens/tickets/TicketListScreen';
import type { TabRoutes } from '../types/routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_ITEMS: TabBarItem[] = [
  { key: 'Home', label: 'Home', icon: House },
  { key: 'Sites', label: 'Sites', icon: RadioTower },
  { key: 'Tickets', label: 'Tickets', icon: Ticket },
  { key: 'Tasks', label: 'Tasks', icon: ClipboardCheck },
  { key: 'More', label: 'More', icon: LayoutGrid },
];

function renderTabBar({ state, navigation }: BottomTabBarProps) {
  return (
    <TabBar
      items={TAB_ITEMS}
      activeKey={state.routeNames[state.index] ?? 'Home'}
      onSelect={name => navigation.navigate(name)}
    />
  );
}

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Sites" component={SiteListScreen} />
      <Tabs.Screen name="Tickets" component={TicketListScreen} />
      <Tabs.Screen name="Tasks" component={TaskListScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
