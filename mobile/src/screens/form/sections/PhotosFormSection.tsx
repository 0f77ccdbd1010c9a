import { formatCount } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { PhotosSection } from '../../../components/photos/PhotosSection';
import { usePhotosQuery } from '../../../store/photoEndpoints';
import { selectData, useAssessmentForm } from '../FormContext';
import { FormSection } from '../FormSection';

export function PhotosFormSection(): ReactNode {
  const { assessmentId, autosaver } = useAssessmentForm();
  const { data: photos = [] } = usePhotosQuery(assessmentId, { selectFromResult: selectData });
  return (
    <FormSection
      id="photos"
      summary={photos.length > 0 ? formatCount(photos.length, 'photo') : null}
    >
      <PhotosSection assessmentId={assessmentId} ensureDraft={autosaver.saveDraft} />
    </FormSection>
  );
}
