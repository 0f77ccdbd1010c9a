import type { Designation } from '@aftermark/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type MainTabParamList = {
  /** With `submittedAssessmentId`, Home offers "Next property" and "Another unit here". */
  Home: { submittedAssessmentId?: string } | undefined;
  Review: undefined;
  Map: undefined;
  Admin: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<MainTabParamList> | undefined;
  LicenseRequired: undefined;
  IncidentPicker: undefined;
  /** Edits `assessmentId`; otherwise starts a record, with the location of `template` if set. */
  AssessmentForm:
    | {
        assessmentId?: string;
        template?: { assessmentId: string; kind: 'next_property' | 'another_unit' };
      }
    | undefined;
  AssessmentDetail: { assessmentId: string };
  Camera: { assessmentId: string };
  PhotoViewer: { assessmentId: string; photoId: string };
  MatchPhotos: undefined;
  SyncStatus: undefined;
  Conflict: { assessmentId: string };
  ReviewDetail: {
    assessmentId: string;
    filters?: { municipalityId?: string; designation?: Designation; isOldestFirst?: boolean };
  };
  CompareDuplicates: { assessmentId: string; otherAssessmentId: string };
  Municipalities: undefined;
  MunicipalityForm: { municipalityId: string } | undefined;
  PlaceImport: undefined;
  Users: undefined;
  InvitationForm: undefined;
  MemberDetail: { userId: string };
  Incidents: undefined;
  IncidentForm: { incidentId: string } | undefined;
  Diagnostics: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof MainTabParamList> = CompositeScreenProps<
  BottomTabScreenProps<MainTabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  // React Navigation types `useNavigation()` through this declaration merge.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
