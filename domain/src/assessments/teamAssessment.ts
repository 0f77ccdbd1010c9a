import { z } from 'zod';
import { countPhotos } from '../photos/photoDelivery';
import { findCoverPhoto, listRecordPhotos } from '../photos/recordPhotos';
import { hasRequiredFields } from './assessmentFields';
import {
  assessmentSchema,
  teamAssessmentSchema,
  type Assessment,
  type TeamAssessment,
} from './assessmentSchemas';

/** What a review queue shows and searches beyond the team summary. No assessor receives it. */
export const reviewDetailsSchema = assessmentSchema
  .pick({
    version: true,
    receivedAt: true,
    postalCode: true,
    contactName: true,
    contactPhone: true,
    secondContactName: true,
    secondContactPhone: true,
    specialNeeds: true,
    exclusionReason: true,
    duplicateLevel: true,
    duplicateReason: true,
    duplicateResolution: true,
    needsDecision: true,
  })
  .extend({ receivedPhotoCount: z.int() });

export const reviewSummarySchema = teamAssessmentSchema.extend(reviewDetailsSchema.shape);
export type ReviewSummary = z.output<typeof reviewSummarySchema>;

/** The summary of a non-draft record. It holds no contact, insurance or special-needs field. */
export function toTeamAssessment(assessment: Assessment): TeamAssessment {
  if (!hasRequiredFields(assessment) || assessment.submittedAt === null) {
    throw new Error(`Assessment ${assessment.id} has not been submitted and has no summary`);
  }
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
    visitedAt: assessment.visitedAt,
    submittedAt: assessment.submittedAt,
    propertyId: assessment.propertyId,
    isCounted: assessment.isCounted,
    supersededById: assessment.supersededById,
    createdAt: assessment.createdAt,
    photoCount: assessment.photos.length + assessment.attachments.length,
    attachmentCount: assessment.attachments.length,
    coverPhotoId: findCoverPhoto(assessment)?.id ?? null,
  };
}

export function toReviewSummary(assessment: Assessment): ReviewSummary {
  const details = reviewDetailsSchema.parse({
    ...assessment,
    ...countPhotos(listRecordPhotos(assessment)),
  });
  return { ...toTeamAssessment(assessment), ...details };
}
