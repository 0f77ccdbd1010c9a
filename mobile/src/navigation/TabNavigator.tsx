import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Icon } from '../components/ui';
import { AdminScreen } from '../screens/admin/AdminScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { ReviewQueueScreen } from '../screens/review/ReviewQueueScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useSession } from '../store/hooks';
import { SIZES } from '../theme';
import type { MainTabParamList } from '../types/navigation';
import { renderScreenLayout } from './renderScreenLayout';
import { useLicenseRedirect } from './useLicenseRedirect';

const Tab = createBottomTabNavigator<MainTabParamList>();

const TAB_ICONS = {
  Home: 'home',
  Review: 'checkmark-done-circle',
  Map: 'map',
  Admin: 'people',
  Settings: 'settings',
} as const satisfies Record<keyof MainTabParamList, string>;

export function TabNavigator(): ReactNode {
  const insets = useSafeAreaInsets();
  const { role } = useSession().user;
  useLicenseRedirect();
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: name,
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: ({ focused }) => (
          <AppText
            aria-hidden
            variant="smallStrong"
            color={focused ? 'accent' : 'mutedText'}
            allowFontScaling={false}
          >
            {name}
          </AppText>
        ),
        tabBarStyle: { height: SIZES.tabBar + insets.bottom },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            color={focused ? 'accent' : 'mutedText'}
          />
        ),
      })}
    >
      {role !== 'reviewer' && <Tab.Screen name="Home" component={HomeScreen} />}
      {role !== 'assessor' && <Tab.Screen name="Review" component={ReviewQueueScreen} />}
      <Tab.Screen name="Map" component={MapScreen} />
      {role === 'admin' && <Tab.Screen name="Admin" component={AdminScreen} />}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
