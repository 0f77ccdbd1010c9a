import { hasRequiredFields } from './assessmentFields';
import type { Assessment, TeamAssessment } from './assessmentSchemas';

/** The summary of a non-draft record. It holds no contact, insurance or special-needs field. */
export function toTeamAssessment(assessment: Assessment): TeamAssessment {
  if (!hasRequiredFields(assessment) || assessment.submittedAt === null) {
    throw new Error(`Assessment ${assessment.id} has not been submitted and has no summary`);
  }
  const [coverPhoto] = assessment.photos;
  return {
    id: assessment.id,
    incidentId: assessment.incidentId,
    municipalityId: assessment.municipalityId,
    street: assessment.street,
    unit: assessment.unit,
    addressPointId: assessment.addressPointId,
    lat: assessment.lat,
    lng: assessment.lng,
    locationSource: assessment.locationSource,
    structureType: assessment.structureType,
    dwellingType: assessment.dwellingType,
    designation: assessment.designation,
    status: assessment.status,
    assessorId: assessment.assessorId,
    assessorName: assessment.assessorName,
    submittedAt: assessment.submittedAt,
    photoCount: assessment.photos.length,
    coverPhotoId: coverPhoto?.remoteKey ? coverPhoto.id : null,
  };
}
