import type { AssessmentFields } from '../assessments/assessmentFields';
import type { CheckedAssessment } from '../assessments/assessmentSchemas';
import { countPhotos, formatPhotoDelivery } from '../photos/photoDelivery';
import { getPhotoNotices } from '../photos/photoNotices';
import { listRecordPhotos, type PhotoLists } from '../photos/recordPhotos';
import { formatDistance } from '../presentation/format';
import { DESIGNATION_LABELS } from '../presentation/labels';
import { findDesignationWarning } from './designationWarning';
import { isPositionInaccurate } from './locationRules';
import { findLossWarning } from './lossWarning';

export interface RecordWarning {
  /** Unique within one record. */
  code: string;
  message: string;
}

/** Lists what a reviewer should check before approving `record`. Duplicate matches are separate. */
export function listRecordWarnings(
  record: AssessmentFields &
    PhotoLists &
    Pick<CheckedAssessment, 'isAddressUnmatched' | 'hasOtherVisitPhoto'>,
  incidentStartDate: string | null,
): RecordWarning[] {
  const designationWarning = findDesignationWarning(record);
  const warnings: RecordWarning[] = designationWarning ? [designationWarning] : [];
  const addWarning = (code: string, message: string): void => void warnings.push({ code, message });

  const lossWarning = findLossWarning(record);
  if (lossWarning) addWarning('implausible_loss', lossWarning);
  if (record.locationSource === 'municipality_center') {
    addWarning('default_pin', 'The pin was not moved from the center of the municipality.');
  }
  if (isPositionInaccurate(record)) {
    const accuracy = formatDistance(record.locationAccuracyM ?? 0);
    addWarning('low_accuracy', `The GPS position may be off by ${accuracy}.`);
  }
  if (record.isAddressUnmatched) {
    addWarning('address_to_verify', 'The address matches none of the county’s addresses.');
  } else if (record.addressStatus === 'to_verify') {
    addWarning('address_to_verify', 'The address still needs to be verified.');
  }
  const photos = listRecordPhotos(record);
  const { designation, hasOtherVisitPhoto } = record;
  const needsPhoto = designation === 'major' || designation === 'destroyed';
  if (needsPhoto && photos.length === 0 && !hasOtherVisitPhoto) {
    addWarning('no_photo', `${DESIGNATION_LABELS[designation]}, but no photo shows the damage.`);
  }
  const photoCounts = countPhotos(photos);
  if (photoCounts.receivedPhotoCount < photoCounts.photoCount) {
    addWarning('photos_outstanding', `Only ${formatPhotoDelivery(photoCounts)} so far.`);
  }
  photos.forEach((photo, index) => {
    for (const { kind, message } of getPhotoNotices(photo, record, incidentStartDate)) {
      addWarning(`${kind}:${photo.id}`, `Photo ${index + 1}: ${message}`);
    }
  });
  return warnings;
}
