import type { AssessmentStatus, ExclusionReason } from '../enumValues';

/** Whether a record is in its incident's totals (`counted`), or why it is left out. */
export type CountStatus =
  'counted' | 'likely_duplicate' | 'confirmed_duplicate' | 'excluded' | 'draft';

export interface CountRecord {
  id: string;
  status: AssessmentStatus;
  exclusionReason: ExclusionReason | null;
  /** Time of the last submission, in milliseconds since the Unix epoch. */
  submittedAtMs: number | null;
  /** Time of the last approval; read only while `status` is `approved`. */
  approvedAtMs: number | null;
}

/** A reviewer's decision on a pair. An undone decision is absent. */
export interface DuplicateDecision {
  primaryAssessmentId: string;
  otherAssessmentId: string;
  resolution: 'duplicate' | 'separate';
}

/** The status of a record that neither counts nor takes part in matching; else `null`. */
export function getIneligibleStatus(record: CountRecord): CountStatus | null {
  if (record.status === 'draft') return 'draft';
  return record.exclusionReason === null ? null : 'excluded';
}

/** Of equal times, the later element of `records` wins. */
function findLatest(
  records: CountRecord[],
  field: 'submittedAtMs' | 'approvedAtMs',
): CountRecord | undefined {
  return records.reduce<CountRecord | undefined>(
    (latest, record) => (latest && (latest[field] ?? 0) > (record[field] ?? 0) ? latest : record),
    undefined,
  );
}

/** The newest primary that no other decision demotes, else the newest primary. */
function findChosenPrimary(
  group: CountRecord[],
  decisions: readonly DuplicateDecision[],
): CountRecord | undefined {
  const primaryIds = decisions.map(decision => decision.primaryAssessmentId).reverse();
  const demotedIds = new Set(decisions.map(decision => decision.otherAssessmentId));
  const primaryId = primaryIds.find(id => !demotedIds.has(id)) ?? primaryIds[0];
  return group.find(record => record.id === primaryId);
}

/**
 * The one record of a non-empty `group` that counts: the chosen primary, else the last approved,
 * else the last submitted. `decisions` are the group's `duplicate` decisions, oldest first.
 */
export function selectCountedRecord(
  group: CountRecord[],
  decisions: readonly DuplicateDecision[],
): CountRecord {
  const approvedRecords = group.filter(record => record.status === 'approved');
  return (
    findChosenPrimary(group, decisions) ??
    findLatest(approvedRecords, 'approvedAtMs') ??
    findLatest(group, 'submittedAtMs')!
  );
}
