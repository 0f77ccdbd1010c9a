import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useIsMotionReduced } from '../hooks/useIsMotionReduced';
import { AreaAssignmentScreen } from '../screens/admin/AreaAssignmentScreen';
import { AreasScreen } from '../screens/admin/AreasScreen';
import { IncidentFormScreen } from '../screens/admin/IncidentFormScreen';
import { IncidentsScreen } from '../screens/admin/IncidentsScreen';
import { InvitationFormScreen } from '../screens/admin/InvitationFormScreen';
import { MemberDetailScreen } from '../screens/admin/MemberDetailScreen';
import { MunicipalitiesScreen } from '../screens/admin/MunicipalitiesScreen';
import { MunicipalityFormScreen } from '../screens/admin/MunicipalityFormScreen';
import { PlaceImportScreen } from '../screens/admin/PlaceImportScreen';
import { UsersScreen } from '../screens/admin/UsersScreen';
import { AssessmentDetailScreen } from '../screens/detail/AssessmentDetailScreen';
import { AssessmentFormScreen } from '../screens/form/AssessmentFormScreen';
import { FollowUpScreen } from '../screens/followUp/FollowUpScreen';
import { IncidentPickerScreen } from '../screens/home/IncidentPickerScreen';
import { CameraScreen } from '../screens/photos/CameraScreen';
import { MatchPhotosScreen } from '../screens/photos/MatchPhotosScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { CompareVisitsScreen } from '../screens/review/CompareVisitsScreen';
import { ReviewDetailScreen } from '../screens/review/ReviewDetailScreen';
import { LicenseRequiredScreen } from '../screens/session/LicenseRequiredScreen';
import { DeviceDiagnosticsScreen } from '../screens/settings/DeviceDiagnosticsScreen';
import { StreetScreen } from '../screens/streets/StreetScreen';
import { ConflictScreen } from '../screens/sync/ConflictScreen';
import { MoveWorkScreen } from '../screens/sync/MoveWorkScreen';
import { SyncStatusScreen } from '../screens/sync/SyncStatusScreen';
import { useSession } from '../store/hooks';
import { useAppTheme, type AppTheme } from '../theme';
import type { RootStackParamList } from '../types/navigation';
import { renderScreenLayout } from './renderScreenLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme({ colors, isDark }: AppTheme): NavigationTheme {
  const { accent, page, card, text, border, error } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary: accent, background: page, card, text, border, notification: error },
  };
}

export function StackNavigator(): ReactNode {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isMotionReduced = useIsMotionReduced();
  const { role } = useSession().user;
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          // On iOS 26 the default is true, and panning a map would close its screen.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="LicenseRequired" component={LicenseRequiredScreen} />
        <Stack.Screen name="IncidentPicker" component={IncidentPickerScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="MatchPhotos" component={MatchPhotosScreen} />
        <Stack.Screen name="AssessmentForm" component={AssessmentFormScreen} />
        <Stack.Screen name="AssessmentDetail" component={AssessmentDetailScreen} />
        <Stack.Screen name="Street" component={StreetScreen} />
        <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
        <Stack.Screen name="Conflict" component={ConflictScreen} />
        <Stack.Screen name="MoveWork" component={MoveWorkScreen} />
        <Stack.Screen name="Diagnostics" component={DeviceDiagnosticsScreen} />
        {role !== 'assessor' && (
          <>
            <Stack.Screen name="ReviewDetail" component={ReviewDetailScreen} />
            <Stack.Screen name="CompareVisits" component={CompareVisitsScreen} />
            <Stack.Screen name="FollowUp" component={FollowUpScreen} />
          </>
        )}
        {role === 'admin' && (
          <Stack.Group>
            <Stack.Screen name="Municipalities" component={MunicipalitiesScreen} />
            <Stack.Screen name="MunicipalityForm" component={MunicipalityFormScreen} />
            <Stack.Screen name="PlaceImport" component={PlaceImportScreen} />
            <Stack.Screen name="Incidents" component={IncidentsScreen} />
            <Stack.Screen name="IncidentForm" component={IncidentFormScreen} />
            <Stack.Screen name="Areas" component={AreasScreen} />
            <Stack.Screen name="AreaAssignment" component={AreaAssignmentScreen} />
            <Stack.Screen name="Users" component={UsersScreen} />
            <Stack.Screen name="InvitationForm" component={InvitationFormScreen} />
            <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
