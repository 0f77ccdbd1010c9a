import {
  getPhotoDistanceM,
  getPhotoNotices,
  type PhotoNotice,
  type TeamAssessment,
} from '@aftermark/domain';
import { useGetAssessmentQuery, useGetTeamAssessmentQuery } from '../store/assessmentEndpoints';
import { useListRecordPhotosQuery } from '../store/photoEndpoints';
import { useListIncidentsQuery } from '../store/referenceEndpoints';
import type { LocalAssessment } from '../types/assessments';
import type { LocalPhoto } from '../types/photos';

export interface AnnotatedPhoto extends LocalPhoto {
  /** "Photo 2", by its index in the record. */
  label: string;
  distanceM: number | null;
  notices: PhotoNotice[];
}

interface AssessmentPhotos {
  /** `null` also for a form that has not been saved yet. */
  assessment: LocalAssessment | TeamAssessment | null;
  /** The record's own list, then the attachments that the user may see. */
  photos: AnnotatedPhoto[];
  isLoading: boolean;
  isError: boolean;
  refetch: () => void;
}

export function useAssessmentPhotos(assessmentId: string): AssessmentPhotos {
  const { data: wholeRecord } = useGetAssessmentQuery(assessmentId);
  const { data: summary } = useGetTeamAssessmentQuery(assessmentId, { skip: wholeRecord !== null });
  const assessment = wholeRecord ?? summary ?? null;
  const { currentData: photos, isError, refetch } = useListRecordPhotosQuery(assessmentId);
  const { data: incidents } = useListIncidentsQuery();
  const startDate = incidents?.find(({ id }) => id === assessment?.incidentId)?.startDate ?? null;
  return {
    assessment,
    photos: (photos ?? []).map((photo, index) => ({
      ...photo,
      label: `Photo ${index + 1}`,
      distanceM: assessment && getPhotoDistanceM(photo, assessment),
      notices: assessment ? getPhotoNotices(photo, assessment, startDate) : [],
    })),
    isLoading: !photos && !isError,
    isError,
    refetch,
  };
}
