import {
  canBeSameProperty,
  classifyMatches,
  createMatchProfile,
  type ClassifiedMatches,
  type TeamAssessment,
} from '@aftermark/domain';
import type { SqlReader } from '../database/Database';
import { findAssessment, findTeamAssessment } from '../repositories/assessmentRepository';
import { describeCandidates } from '../repositories/duplicateRepository';
import type { DuplicateCheckInput, ExistingAssessment } from '../types/addresses';
import type { LocalAssessment } from '../types/assessments';
import { checkDuplicates } from './checkDuplicates';

export interface DuplicateWarning extends ClassifiedMatches<ExistingAssessment> {
  /** The visit that `confirmedSameId` groups the record with. Both lists are then empty. */
  confirmedVisit: ExistingAssessment | null;
}

export const EMPTY_WARNING: DuplicateWarning = {
  confirmedVisit: null,
  blockingMatches: [],
  nearbyMatches: [],
};

async function findVisit(
  database: SqlReader,
  id: string,
): Promise<LocalAssessment | TeamAssessment | null> {
  return (await findAssessment(database, id)) ?? findTeamAssessment(database, id);
}

async function findConfirmedVisit(
  database: SqlReader,
  input: DuplicateCheckInput,
): Promise<ExistingAssessment | null> {
  const id = input.confirmedSameId;
  if (!id) return null;
  const visit = await findVisit(database, id);
  if (visit?.incidentId !== input.incidentId) return null;
  if (!canBeSameProperty(createMatchProfile(input), createMatchProfile(visit))) return null;
  return (await describeCandidates(database, [visit])).get(id) ?? null;
}

/** The record that the stored draft `id` corrects. */
async function findOriginal(database: SqlReader, id: string): ReturnType<typeof findVisit> {
  const originalId = (await findAssessment(database, id))?.supersedesId;
  return originalId ? findVisit(database, originalId) : null;
}

/** Classifies the matches of a form that its assessor has not answered yet. */
export async function findDuplicateWarning(
  context: { database: SqlReader },
  input: DuplicateCheckInput,
): Promise<DuplicateWarning> {
  const confirmedVisit = await findConfirmedVisit(context.database, input);
  if (confirmedVisit) return { ...EMPTY_WARNING, confirmedVisit };
  const matches = await checkDuplicates(context, input);
  const original = matches.length > 0 ? await findOriginal(context.database, input.id) : null;
  return { confirmedVisit, ...classifyMatches(input, matches, original) };
}
