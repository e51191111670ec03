import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ChatRoutes } from './chat';
import type { LearningRoutes } from './learning';
import type { ManualsRoutes } from './manuals';
import type { NewsRoutes } from './news';
import type { PeopleRoutes } from './people';
import type { PrivacyRoutes } from './privacy';
import type { ReportsRoutes } from './reports';
import type { SearchRoutes } from './search';
import type { TicketsRoutes } from './tickets';
import type { WordImportRoutes } from './word-import';

export const APP_SCHEME = 'branchline://';

export type Tabs = {
  Home: undefined;
  News: { show?: string } | undefined;
  /** `open` is the record in the right pane of a wide screen. */
  Chat: { open?: string } | undefined;
  Tickets: { open?: string } | undefined;
  Knowledge: { section?: 'manuals' | 'learning' } | undefined;
  Profile: undefined;
};

/** The tabs that show list and detail side by side on a wide screen. */
export type SplitTab = 'Chat' | 'Tickets';

/** Every screen and its parameters. They are part of its address, so they are strings. */
export type Routes = {
  Tabs: NavigatorScreenParams<Tabs> | undefined;
  SignIn: undefined;
  ForgotPassword: undefined;
  Invite: { token: string };
  ResetPassword: { code: string };
  Inbox: undefined;
  Unknown: undefined;
} & NewsRoutes &
  ReportsRoutes &
  ChatRoutes &
  TicketsRoutes &
  LearningRoutes &
  ManualsRoutes &
  WordImportRoutes &
  SearchRoutes &
  PeopleRoutes &
  PrivacyRoutes;

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export interface TabProps<Name extends keyof Tabs> {
  route: RouteProp<Tabs, Name>;
  navigation: BottomTabNavigationProp<Tabs, Name>;
}
