import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { SettingsScreen } from '@/screens/business/SettingsScreen';
import { JobsScreen } from '@/screens/costing/JobsScreen';
import { MileageScreen } from '@/screens/mileage/MileageScreen';
import { HomeScreen } from '@/screens/overview/HomeScreen';
import { ReceiptsScreen } from '@/screens/receipts/ReceiptsScreen';

import { guardScreen } from './guardScreen';
import { TabBar } from './TabBar';
import type { TabRoutes } from './types';

// Already on for phones. In a browser it takes the other tabs out of the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={guardScreen}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Jobs" component={JobsScreen} />
      <Tab.Screen name="Receipts" component={ReceiptsScreen} />
      <Tab.Screen name="Mileage" component={MileageScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
