import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Icon } from '../components/ui';
import { AdminScreen } from '../screens/admin/AdminScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { ReviewQueueScreen } from '../screens/review/ReviewQueueScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StreetsScreen } from '../screens/streets/StreetsScreen';
import { useLicenseState, useSession } from '../store/hooks';
import { SIZES } from '../theme';
import type { MainTabParamList } from '../types/navigation';
import { renderScreenLayout } from './renderScreenLayout';

const Tab = createBottomTabNavigator<MainTabParamList>();

const TAB_ICONS = {
  Home: 'home',
  Streets: 'walk',
  Review: 'checkmark-done-circle',
  Map: 'map',
  Admin: 'people',
  Settings: 'settings',
} as const satisfies Record<keyof MainTabParamList, string>;

/** Opens "License required" once per expiry. It waits for focus, so it never interrupts a form. */
function useLicenseRedirect(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isExpired = useLicenseState() === 'expired';
  const hasRedirected = useRef(false);

  useEffect(() => {
    if (!isExpired) {
      hasRedirected.current = false;
    } else if (isFocused && !hasRedirected.current) {
      hasRedirected.current = true;
      navigation.navigate('LicenseRequired');
    }
  }, [isExpired, isFocused, navigation]);
}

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
      {role !== 'reviewer' && <Tab.Screen name="Streets" component={StreetsScreen} />}
      {role !== 'assessor' && <Tab.Screen name="Review" component={ReviewQueueScreen} />}
      <Tab.Screen name="Map" component={MapScreen} />
      {role === 'admin' && <Tab.Screen name="Admin" component={AdminScreen} />}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
