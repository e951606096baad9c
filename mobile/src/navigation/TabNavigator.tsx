import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { DiscoverScreen } from '../screens/Discover/DiscoverScreen.tsx';
import { HostingScreen } from '../screens/Hosting/HostingScreen.tsx';
import { MyWalksScreen } from '../screens/MyWalks/MyWalksScreen.tsx';
import { ProfileScreen } from '../screens/Profile/ProfileScreen.tsx';
import type { TabParams } from './routes.ts';
import { TabBar } from './TabBar.tsx';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="MyWalks" component={MyWalksScreen} />
      <Tab.Screen name="Hosting" component={HostingScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
