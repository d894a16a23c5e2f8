import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { alarmScreens } from '../screens/alarms/screens';
import { assetScreens } from '../screens/assets/screens';
import { fuelScreens } from '../screens/fuel/screens';
import { notificationScreens } from '../screens/notifications/screens';
import { organisationScreens } from '../screens/organisation/screens';
import { photoScreens } from '../screens/photos/screens';
import { settingsScreens } from '../screens/settings/screens';
import { siteScreens } from '../screens/sites/screens';
import { syncScreens } from '../screens/sync/screens';
import { taskScreens } from '../screens/tasks/screens';
import { templateScreens } from '../screens/templates/screens';
import { ticketScreens } from '../screens/tickets/screens';
import { workloadScreens } from '../screens/workload/screens';
import { NotificationBanner } from '../screens/notifications/components/NotificationBanner';
import type { FeatureRoutes, RootRoutes, ScreenTable } from '../types/routes';
import { returnToOpenScreens } from './returnToOpenScreens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

const featureScreens: ScreenTable<FeatureRoutes> = {
  ...alarmScreens,
  ...assetScreens,
  ...fuelScreens,
  ...notificationScreens,
  ...organisationScreens,
  ...photoScreens,
  ...settingsScreens,
  ...siteScreens,
  ...syncScreens,
  ...taskScreens,
  ...templateScreens,
  ...ticketScreens,
  ...workloadScreens,
};

const screenEntries = Object.entries(featureScreens) as [
  keyof FeatureRoutes,
  ComponentType,
][];

/** Gives each record its own screen, so that `navigate` never swaps the record under an open form. */
function getScreenId({ params }: { params?: object }): string {
  return JSON.stringify(params ?? {});
}

export function MainNavigator() {
  return (
    <>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        UNSTABLE_router={returnToOpenScreens}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {screenEntries.map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            getId={getScreenId}
          />
        ))}
      </Stack.Navigator>
      <NotificationBanner />
    </>
  );
}
