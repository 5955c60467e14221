import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import type { TabParamList } from '@/navigators/stack';
import TabBar from '@/navigators/TabBar';
import HomeScreen from '@/screens/home/HomeScreen';
import RouteBookScreen from '@/screens/routes/RouteBookScreen';
import SettingsScreen from '@/screens/settings/SettingsScreen';

const Tab = createBottomTabNavigator<TabParamList>();

export default function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="RouteBook" component={RouteBookScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
