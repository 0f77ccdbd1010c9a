import type { AddressPoint, FollowUpList, Position } from '@aftermark/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReviewQueueQuery } from './assessments';
import type { PhotoTarget } from './photos';

export type MainTabParamList = {
  /** With `submittedAssessmentId`, Home offers "Next property" and "Another unit here". */
  Home: { submittedAssessmentId?: string } | undefined;
  Streets: undefined;
  Review: undefined;
  Map: undefined;
  Admin: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<MainTabParamList> | undefined;
  LicenseRequired: undefined;
  IncidentPicker: undefined;
  /** Edits `assessmentId`; otherwise starts a record, at the address of `template` or `point` if set. */
  AssessmentForm:
    | {
        assessmentId?: string;
        point?: AddressPoint;
        /** After the submission, shows the previous screen instead of Home. */
        returnsToCaller?: boolean;
        template?: {
          assessmentId: string;
          kind: 'next_property' | 'another_unit' | 'another_visit';
        };
      }
    | undefined;
  /** The list opens at the address nearest to `position`. */
  Street: { incidentId: string; streetId: string; isAreaOnly: boolean; position: Position | null };
  AssessmentDetail: { assessmentId: string };
  /** With `newDraftFields`, the first photo creates the record. `isSingleShot` closes after it. */
  Camera: PhotoTarget & { isSingleShot?: boolean };
  PhotoViewer: { assessmentId: string; photoId: string };
  MatchPhotos: undefined;
  SyncStatus: undefined;
  Conflict: { assessmentId: string };
  MoveWork: undefined;
  ReviewDetail: {
    assessmentId: string;
    filters?: Omit<ReviewQueueQuery, 'incidentId'>;
  };
  /** `otherAssessmentId` adds a neighbor or another unit to the group. */
  CompareVisits: { assessmentId: string; otherAssessmentId?: string };
  FollowUp: { incidentId: string; list: FollowUpList };
  Municipalities: undefined;
  MunicipalityForm: { municipalityId: string } | undefined;
  PlaceImport: undefined;
  Users: undefined;
  InvitationForm: undefined;
  MemberDetail: { userId: string };
  Incidents: undefined;
  IncidentForm: { incidentId: string } | undefined;
  Areas: undefined;
  AreaAssignment: { incidentId: string; areaId: string };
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
