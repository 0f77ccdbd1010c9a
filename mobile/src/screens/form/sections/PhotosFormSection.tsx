import { formatCount } from '@aftermark/domain';
import { useEffect, type ReactNode } from 'react';
import { PhotosSection } from '../../../components/photos/PhotosSection';
import { useListPhotosQuery } from '../../../store/photoEndpoints';
import { selectData, useAssessmentForm } from '../FormContext';
import { FormSection } from '../FormSection';

export function PhotosFormSection(): ReactNode {
  const { assessmentId, autosaver, prepareDraft } = useAssessmentForm();
  const { data: photos = [] } = useListPhotosQuery(assessmentId, { selectFromResult: selectData });
  const hasPhotos = photos.length > 0;
  useEffect(() => {
    if (hasPhotos && !autosaver.hasDraft()) autosaver.requestSave();
  }, [hasPhotos, autosaver]);
  return (
    <FormSection
      id="photos"
      summary={photos.length > 0 ? formatCount(photos.length, 'photo') : null}
    >
      <PhotosSection assessmentId={assessmentId} prepareDraft={prepareDraft} />
    </FormSection>
  );
}
