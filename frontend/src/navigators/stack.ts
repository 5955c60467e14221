import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Destination } from '@/domain/guidance/routePlan';
import type { AccountParamList } from '@/navigators/accountScreens';
import type { RouteParamList } from '@/navigators/routeScreens';
import type { SceneParamList } from '@/navigators/sceneScreens';
import type { SettingsParamList } from '@/navigators/settingsScreens';

export type TabParamList = { Home: undefined; RouteBook: undefined; Settings: undefined };

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: { query: string } | undefined;
  Preview: { destination: Destination };
  /** Shows the current walk, a Free walk included. It opens by itself when a walk starts. */
  Navigate: undefined;
} & AccountParamList &
  RouteParamList &
  SceneParamList &
  SettingsParamList;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges the declaration
    interface RootParamList extends StackParamList {}
  }
}

export const Stack = createNativeStackNavigator<StackParamList>();
