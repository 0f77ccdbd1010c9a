import type { ListQuery } from '../assessments/assessmentFilters';
import type { Assessment } from '../assessments/assessmentSchemas';
import type { DisplayableFields } from '../assessments/fieldDefinition';
import { AUTHOR_ROLES } from '../enumValues';
import { formatCount } from '../presentation/format';
import { isPropertyVisit } from '../properties/selectPrimaryVisit';
import type { User } from '../users/userSchemas';
import { compareFields, type FieldComparison } from './fieldDisplay';

/** Whether to offer a correction. The server enforces the roles in `checkCorrection`. */
export function canCorrectAssessment(
  record: Pick<Assessment, 'assessorId' | 'status' | 'exclusionReason' | 'supersededById'>,
  { id, role }: Pick<User, 'id' | 'role'>,
): boolean {
  const isAllowed = role === 'admin' || (record.assessorId === id && AUTHOR_ROLES.includes(role));
  return isAllowed && isPropertyVisit(record) && !record.supersededById;
}

/** No reviewer has accepted its changes, so they belong to those of a correction that follows it. */
export function isUnapprovedCorrection({
  supersedesId,
  status,
}: Pick<Assessment, 'supersedesId' | 'status'>): boolean {
  return supersedesId !== null && status !== 'approved';
}

/** The records among `visits` that `visit` corrects, directly or not, nearest first. */
export function listCorrectedVisits(
  visit: Assessment,
  visits: readonly Assessment[],
): Assessment[] {
  const original = visits.find(({ id }) => id === visit.supersedesId);
  return original ? [original, ...listCorrectedVisits(original, visits)] : [];
}

/** The records that stand for a visit: neither superseded, nor waiting to replace an approved one. */
export function listCurrentVisits<Visit extends Assessment>(visits: readonly Visit[]): Visit[] {
  return visits.filter(
    visit =>
      !visit.supersededById &&
      listCorrectedVisits(visit, visits).every(original => original.supersededById),
  );
}

export function listChangedFields(
  original: DisplayableFields,
  correction: DisplayableFields,
): FieldComparison[] {
  return compareFields(original, correction).filter(field => field.isDifferent);
}

export function describeChangeCount({ length }: readonly FieldComparison[]): string {
  return `This correction changes ${length === 0 ? 'no field' : formatCount(length, 'field')}`;
}

/** The query for the returned records of the user `assessorId` that still need a fix. */
export function createReturnedRecordsQuery(assessorId: string): Partial<ListQuery> {
  return { assessorId, status: 'returned', reviewable: true, order: 'asc' };
}

/** `page` is the first page of `createReturnedRecordsQuery`. */
export function describeReturnedCount(page: {
  assessments: Assessment[];
  cursor: string | null;
}): string {
  const count = formatCount(page.assessments.length, 'returned record');
  return `${page.cursor ? `More than ${count}` : count} to finish`;
}
