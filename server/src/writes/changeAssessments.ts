import { buildSearchText, type ChangeDecision, type StoredAssessment } from '@aftermark/domain';
import { loadPointLinker } from '../addresses/countyLinkQueries';
import { findAssessments, type AssessmentRecord } from '../assessments/assessmentQueries';
import { reserveChangeSequences } from '../database/changeCounter';
import type { Queryable } from '../database/pool';
import { runInTransaction } from '../database/transaction';
import { createCandidate, updateOutcomes } from '../duplicates/candidate';
import { checkDuplicates } from '../duplicates/checkDuplicates';
import { getLookupKeys } from '../duplicates/lookupKeys';
import { discardPhotoFiles } from '../photos/discardedFiles';
import { saveFormerProperties, saveMergedProperties } from '../properties/mergedProperties';
import type { ServerContext } from '../serverContext';
import { deletePhotos, insertPhotos, saveAssessmentRows, type AssessmentRow } from './saveQueries';

export type WriteContext = Pick<ServerContext, 'pool' | 'notifyChanges'>;

/** Runs the duplicate check, assigns its result to `records`, and stores them and their properties. */
async function saveRecords(
  transaction: Queryable,
  organizationId: string,
  records: StoredAssessment[],
  previousById: ReadonlyMap<string, AssessmentRecord>,
  firstSequence: number,
): Promise<void> {
  const changes = records.map(({ assessment }, index) => {
    const previous = previousById.get(assessment.id);
    const arrivalOrder = previous?.arrivalOrder ?? firstSequence + index;
    return {
      index,
      current: createCandidate(assessment, arrivalOrder),
      previous: previous && {
        ...createCandidate(previous.assessment, arrivalOrder),
        clusterId: previous.clusterId,
        propertyId: previous.assessment.propertyId,
      },
    };
  });
  const candidates = changes.map(change => change.current);
  const findLinkedPointId = await loadPointLinker(transaction, organizationId, candidates);
  for (const { current, previous } of changes) {
    current.record.linkedPointId = findLinkedPointId(current);
    if (previous)
      previous.record.linkedPointId = previousById.get(current.record.id)!.linkedPointId;
  }
  const check = await checkDuplicates(transaction, changes);
  await saveFormerProperties(transaction, check.formerIdsByPropertyId.values(), firstSequence);

  await saveAssessmentRows(transaction, changes, ({ index, current }): AssessmentRow => {
    const { assessment, isDeleted, mutationIds, versionMutationId } = records[index]!;
    const outcome = check.changedOutcomes.get(assessment.id)!;
    const { isLikelyDuplicate, isMerged, clusterId, ...exposedOutcome } = outcome;
    return [
      Object.assign(assessment, exposedOutcome),
      {
        isDeleted,
        mutationIds,
        versionMutationId,
        isLikelyDuplicate,
        isMerged,
        clusterId,
        arrivalOrder: current.record.arrivalOrder,
        changeSequence: firstSequence + index,
        searchText: buildSearchText(assessment),
        ...getLookupKeys(current),
      },
    ];
  });
  await updateOutcomes(transaction, check.affectedOutcomes, firstSequence);
  for (const [index, record] of records.entries()) {
    if (index > 0 || check.affectedOutcomes.size === 0)
      record.exclusiveSequence = firstSequence + index;
  }
  await saveMergedProperties(transaction, [...check.mergedPropertyIds]);
}

/** Replaces the photo lists that have changed, and discards the files that they no longer list. */
async function savePhotoLists(
  transaction: Queryable,
  records: StoredAssessment[],
  previousById: ReadonlyMap<string, AssessmentRecord>,
): Promise<void> {
  const assessments = records
    .map(record => record.assessment)
    .filter(({ id, photos }) => photos !== previousById.get(id)?.assessment.photos);
  const previousPhotos = assessments.flatMap(
    ({ id }) => previousById.get(id)?.assessment.photos ?? [],
  );
  await deletePhotos(
    transaction,
    previousPhotos.map(photo => photo.id),
  );
  await insertPhotos(transaction, assessments);

  const listedKeys = new Set(
    assessments.flatMap(({ photos }) => photos.map(photo => photo.remoteKey)),
  );
  await discardPhotoFiles(
    transaction,
    previousPhotos.filter(photo => !listedKeys.has(photo.remoteKey)),
  );
}

/**
 * The one path by which records change. It locks the organization's change counter, passes the
 * stored records of `ids` to `decideChanges`, and saves those that it changed. It resolves after
 * the commit, with the duplicate flags set in the changed records.
 */
export async function changeAssessments(
  { pool, notifyChanges }: WriteContext,
  organizationId: string,
  ids: string[],
  decideChanges: (
    recordsById: ReadonlyMap<string, StoredAssessment>,
    transaction: Queryable,
  ) => ChangeDecision[] | Promise<ChangeDecision[]>,
): Promise<ChangeDecision[]> {
  const changedById = new Map<string, StoredAssessment>();
  const decisions = await runInTransaction(pool, async transaction => {
    const firstSequence = await reserveChangeSequences(transaction, organizationId, ids.length);
    const previousById = await findAssessments(transaction, ids, {
      statementName: 'find-assessments',
    });
    const results = await decideChanges(previousById, transaction);
    for (const result of results) {
      if (result.outcome === 'changed') changedById.set(result.record.assessment.id, result.record);
    }
    const changedRecords = [...changedById.values()];
    await saveRecords(transaction, organizationId, changedRecords, previousById, firstSequence);
    await savePhotoLists(transaction, changedRecords, previousById);
    return results;
  });
  if (changedById.size > 0) notifyChanges(organizationId);
  return decisions;
}
