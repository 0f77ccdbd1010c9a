import {
  canCorrectAssessment,
  createCorrectionState,
  getCorrectionBase,
  normalizeFields,
} from '@aftermark/domain';
import { findOwnCorrection, saveAssessments } from '../repositories/assessmentRepository';
import { listMunicipalities } from '../repositories/referenceRepository';
import type { LocalAssessment } from '../types/assessments';
import { ActionError } from '../types/errors';
import { findOrBuildDraft, requireAssessment } from './editAssessment';
import type { UserContext } from './UserContext';

/** Returns the user's correction of the record `originalId`, else stores a copy of it as a draft. */
export function startCorrection(
  context: UserContext,
  originalId: string,
): Promise<LocalAssessment> {
  return context.database.runTransaction(async transaction => {
    const original = await requireAssessment(transaction, originalId);
    if (!canCorrectAssessment(original, context.getSession().user)) {
      throw new ActionError('not_editable', 'You can’t correct this assessment.');
    }
    const storedCorrection = await findOwnCorrection(transaction, original);
    if (storedCorrection) return storedCorrection;

    const input = { id: context.services.ids.createUuid(), fields: normalizeFields(original) };
    const municipality = (await listMunicipalities(transaction)).find(
      ({ id }) => id === original.municipalityId,
    );
    const correction = {
      ...(await findOrBuildDraft(context, transaction, input)),
      ...getCorrectionBase(original),
      visitedAt: original.visitedAt,
      source: original.source,
      formSources: createCorrectionState(original, municipality).sources,
    };
    await saveAssessments(transaction, [correction]);
    return correction;
  });
}
