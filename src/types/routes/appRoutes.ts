import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AuthRoutes } from './authRoutes';
import type { ChatRoutes } from './chatRoutes';
import type { DealRoutes } from './dealRoutes';
import type { DocumentRoutes } from './documentRoutes';
import type { HelpRoutes } from './helpRoutes';
import type { PeopleRoutes } from './peopleRoutes';
import type { PlanRoutes } from './planRoutes';
import type { ProfileRoutes } from './profileRoutes';
import type { ValuationRoutes } from './valuationRoutes';

export type TabRoutes = {
  Chats: undefined;
  Plans: undefined;
  Valuations: undefined;
  Documents: undefined;
  People: undefined;
};

/** The app has one stack. Every screen other than a tab is pushed over `Home`. */
export type AppRoutes = { Home: NavigatorScreenParams<TabRoutes> | undefined } & AuthRoutes &
  ChatRoutes &
  DealRoutes &
  DocumentRoutes &
  HelpRoutes &
  PeopleRoutes &
  PlanRoutes &
  ProfileRoutes &
  ValuationRoutes;

export type AppScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation() through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends AppRoutes {}
  }
}
