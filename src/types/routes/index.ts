import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AlarmRoutes } from './alarms';
import type { AssetRoutes } from './assets';
import type { FuelRoutes } from './fuel';
import type { NotificationRoutes } from './notifications';
import type { OrganisationRoutes } from './organisation';
import type { PhotoRoutes } from './photos';
import type { SettingsRoutes } from './settings';
import type { SiteListParams, SiteRoutes } from './sites';
import type { SyncRoutes } from './sync';
import type { TaskListParams, TaskRoutes } from './tasks';
import type { TemplateRoutes } from './templates';
import type { TicketListParams, TicketRoutes } from './tickets';
import type { WorkloadRoutes } from './workload';

export type TabRoutes = {
  Home: undefined;
  Sites: SiteListParams;
  Tickets: TicketListParams;
  Tasks: TaskListParams;
  More: undefined;
};

/** Details and forms share one stack above the tabs, so any screen can open any record. */
export type FeatureRoutes = AlarmRoutes &
  AssetRoutes &
  FuelRoutes &
  NotificationRoutes &
  OrganisationRoutes &
  PhotoRoutes &
  SettingsRoutes &
  SiteRoutes &
  SyncRoutes &
  TaskRoutes &
  TemplateRoutes &
  TicketRoutes &
  WorkloadRoutes;

export type RootRoutes = FeatureRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes>;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

/** A feature's screen for each of its routes. */
export type ScreenTable<Routes> = {
  [Name in keyof Routes & keyof RootRoutes]: ComponentType<ScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
