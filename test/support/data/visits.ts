import {
  assessmentSchema,
  createEmptyFields,
  normalizeFields,
  type Assessment,
} from '@aftermark/domain';

/** An id that sorts by `index`. */
export function createSequentialId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

const SHARED_ID = createSequentialId(0);

/** A submitted Major visit to one home on July `day`, with only the required fields. */
export function createVisit(day: number, overrides: Partial<Assessment> = {}): Assessment {
  const timestamp = new Date(Date.UTC(2026, 6, day)).toISOString();
  const visit = assessmentSchema.parse({
    ...createEmptyFields(SHARED_ID),
    municipalityId: SHARED_ID,
    street: '42 Prospect St',
    lat: 44.26,
    lng: -72.57,
    structureType: 'residential',
    designation: 'major',
    id: createSequentialId(day),
    orgId: SHARED_ID,
    assessorId: SHARED_ID,
    assessorName: 'Dana Whitfield',
    status: 'submitted',
    version: 1,
    reviewComment: null,
    reviewerId: null,
    duplicateOfId: null,
    duplicateLevel: null,
    duplicateReason: null,
    duplicateResolution: null,
    exclusionReason: null,
    isCounted: false,
    createdAt: timestamp,
    updatedAt: timestamp,
    visitedAt: timestamp,
    submittedAt: timestamp,
    receivedAt: timestamp,
    photos: [],
    attachments: [],
    statusEvents: [],
    ...overrides,
  });
  return { ...visit, ...normalizeFields(visit) };
}

/** A correction of `original`, made on July `day`. */
export function createCorrection(
  original: Assessment,
  day: number,
  overrides: Partial<Assessment> = {},
): Assessment {
  return createVisit(day, {
    supersedesId: original.id,
    visitedAt: original.visitedAt,
    ...overrides,
  });
}
