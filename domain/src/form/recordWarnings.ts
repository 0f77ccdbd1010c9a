import type { AssessmentFields } from '../assessments/assessmentFields';
import type { CheckedAssessment } from '../assessments/assessmentSchemas';
import { countPhotos, formatPhotoDelivery } from '../photos/photoDelivery';
import { getPhotoNotices } from '../photos/photoNotices';
import { formatDistance } from '../presentation/format';
import { listDesignationWarnings } from './designationWarnings';
import { isPositionInaccurate } from './locationRules';

export interface RecordWarning {
  /** Unique within one record. */
  code: string;
  message: string;
}

/** Lists what a reviewer should check before approving `record`. Duplicate matches are separate. */
export function listRecordWarnings(
  record: AssessmentFields & Pick<CheckedAssessment, 'photos' | 'isAddressUnmatched'>,
  incidentStartDate: string | null,
): RecordWarning[] {
  const warnings: RecordWarning[] = listDesignationWarnings(record);
  const addWarning = (code: string, message: string): void => void warnings.push({ code, message });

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
  const photoCounts = countPhotos(record.photos);
  if (photoCounts.receivedPhotoCount < photoCounts.photoCount) {
    addWarning('photos_outstanding', `Only ${formatPhotoDelivery(photoCounts)} so far.`);
  }
  record.photos.forEach((photo, index) => {
    for (const { kind, message } of getPhotoNotices(photo, record, incidentStartDate)) {
      addWarning(`${kind}:${photo.id}`, `Photo ${index + 1}: ${message}`);
    }
  });
  return warnings;
}
