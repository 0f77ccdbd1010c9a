import { getPhotoDistanceM, getPhotoNotices, type PhotoNotice } from '@aftermark/domain';
import { useAssessmentQuery } from '../store/assessmentEndpoints';
import { usePhotosQuery } from '../store/photoEndpoints';
import { useIncidentsQuery } from '../store/referenceEndpoints';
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
  assessment: LocalAssessment | null;
  photos: AnnotatedPhoto[];
  isLoading: boolean;
  isError: boolean;
  refetch: () => void;
}

export function useAssessmentPhotos(assessmentId: string): AssessmentPhotos {
  const { data: assessment = null } = useAssessmentQuery(assessmentId);
  const { currentData: photos, isError, refetch } = usePhotosQuery(assessmentId);
  const { data: incidents } = useIncidentsQuery();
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
