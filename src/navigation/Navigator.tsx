import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  NavigationContainer,
  type NavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement, Ref } from 'react';

import { ControllerScreen } from '../screens/controller/ControllerScreen';
import { DeviceScanScreen } from '../screens/device-scan/DeviceScanScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LayoutPickerScreen } from '../screens/layout-picker/LayoutPickerScreen';
import { LayoutsScreen } from '../screens/layouts/LayoutsScreen';
import { RemoteScreen } from '../screens/remote/RemoteScreen';
import { LicensesScreen } from '../screens/settings/licenses/LicensesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { colors } from '../ui/theme';

import type { StackRoutes, TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
  },
};

const PORTRAIT_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  orientation: 'portrait_up',
  statusBarStyle: 'light',
  statusBarHidden: false,
  navigationBarHidden: false,
};

const FULL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  orientation: 'landscape',
  statusBarHidden: true,
  navigationBarHidden: true,
  animation: 'fade',
};

function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Play" component={HomeScreen} />
      <Tab.Screen name="Layouts" component={LayoutsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export type NavigationRef = Ref<NavigationContainerRef<StackRoutes>>;

export function Navigator({ navigationRef }: { navigationRef?: NavigationRef }): ReactElement {
  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={PORTRAIT_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="DeviceScan" component={DeviceScanScreen} />
        <Stack.Screen name="LayoutPicker" component={LayoutPickerScreen} />
        <Stack.Screen name="Remote" component={RemoteScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Group screenOptions={FULL_SCREEN_OPTIONS}>
          <Stack.Screen name="Controller" component={ControllerScreen} />
          <Stack.Screen name="Editor" component={EditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
