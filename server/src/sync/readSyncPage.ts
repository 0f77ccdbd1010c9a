// A page needs no snapshot. Every read is limited to the head that it began with, and a record that
// changes between two reads moves past that head, where a later page finds it.
import {
  getVisibility,
  OVERSIGHT_ROLES,
  partitionReferenceChanges,
  type Actor,
  type Assessment,
  type PullQuery,
  type ReferenceName,
  type SequenceRange,
  type StoredReference,
  type SyncPage,
} from '@aftermark/domain';
import type { SyncHead } from '../database/changeCounter';
import { SerializedJson } from '../http/sendJson';
import { createCursor, getPullKey, resolveCursor, type ChangePosition } from './pullCursor';

/** With a `scope`, a page takes about 7 s at 50 kbit/s, and 20 s when every note is long. */
const SCOPED_WHOLE_RECORDS_PER_PULL = 50;
export const SCOPED_WHOLE_RECORD_CHARACTERS = 200_000;

export type RecordListName = 'assessments' | 'teamAssessments' | 'reviewSummaries';

export interface Change
  extends Pick<Assessment, 'id' | 'incidentId' | 'assessorId' | 'status'>, ChangePosition {
  isDeleted: boolean;
  /** See `isImportedRecord`. */
  isImported: boolean;
}

/** Selects the records of `assessorId`, those of `incidentId`, and those that may have left it. */
export interface ChangeFilter {
  assessorId: string;
  historySequence: number;
  incidentId: string | null;
  /** Excludes the records of `assessorId` that have these sequences, unless they are imported. */
  heldSequences: SequenceRange[];
}

export interface ChangeRange {
  after: ChangePosition;
  lastSequence: number;
  filter: ChangeFilter | null;
}

export interface SerializedPage extends Pick<SyncPage, 'cursor' | 'hasMore'> {
  /** The whole `SyncPage`. */
  body: SerializedJson;
}

/** The changes of one organization. */
export interface PullSource {
  pageSize: number;
  /** Runs the reads for a client that is more than a page behind. */
  runBulkRead(read: () => Promise<SerializedPage>): Promise<SerializedPage>;
  listChanges(range: ChangeRange, limit: number): Promise<Change[]>;
  countChanges(range: ChangeRange): Promise<number>;
  /** The JSON of each of `ids` that has not changed after `lastSequence`. */
  serializeRecords(
    listName: RecordListName,
    ids: string[],
    lastSequence: number,
  ): Promise<Map<string, string>>;
  listReferenceChanges(afterSequence: number): Promise<Record<ReferenceName, StoredReference[]>>;
  getGeodataVersion(): Promise<string>;
}

/** Returns `null` for a deletion, which is how other users receive a withdrawal or a move. */
function getListName(change: Change, reader: Actor, query: PullQuery): RecordListName | null {
  if (change.isDeleted || getVisibility(change, reader) === 'none') return null;
  if (change.assessorId === reader.id && !change.isImported) return 'assessments';
  if (query.incidentId && query.incidentId !== change.incidentId) return null;
  if (!OVERSIGHT_ROLES.includes(reader.role)) return 'teamAssessments';
  return query.scope ? 'reviewSummaries' : 'assessments';
}

/** The longest prefix whose weights sum to at most `maxWeight`, but at least one change. */
function takeByWeight(
  changes: Change[],
  maxWeight: number,
  getWeight: (change: Change) => number,
): Change[] {
  let totalWeight = 0;
  return changes.filter(
    (change, index) => (totalWeight += getWeight(change)) <= maxWeight || !index,
  );
}

/** Returns the changes that fit in one page, and the JSON of the items of that page's lists. */
async function serializeChanges(
  source: PullSource,
  reader: Actor,
  query: PullQuery,
  { lastSequence }: SyncHead,
  candidates: Change[],
): Promise<{ changes: Change[]; lists: Record<string, string[]> }> {
  let changes = candidates.slice(0, source.pageSize);
  const isLimited = (change: Change): boolean =>
    query.scope !== undefined && getListName(change, reader, query) === 'assessments';
  const listIds = (name: RecordListName | null): string[] =>
    changes.filter(change => getListName(change, reader, query) === name).map(({ id }) => id);

  changes = takeByWeight(changes, SCOPED_WHOLE_RECORDS_PER_PULL, change => +isLimited(change));
  const listNames: RecordListName[] = ['assessments', 'teamAssessments'];
  if (query.scope && OVERSIGHT_ROLES.includes(reader.role)) listNames.push('reviewSummaries');
  const jsonMaps = await Promise.all(
    listNames.map(name => source.serializeRecords(name, listIds(name), lastSequence)),
  );
  changes = takeByWeight(changes, SCOPED_WHOLE_RECORD_CHARACTERS, change =>
    isLimited(change) ? (jsonMaps[0]!.get(change.id)?.length ?? 0) : 0,
  );
  const lists = Object.fromEntries(
    listNames.map((name, index) => [
      name,
      listIds(name).flatMap(id => jsonMaps[index]!.get(id) ?? []),
    ]),
  );
  lists.deletedAssessmentIds = listIds(null).map(id => JSON.stringify(id));
  return { changes, lists };
}

export async function readSyncPage(
  source: PullSource,
  reader: Actor,
  query: PullQuery,
  head: SyncHead,
): Promise<SerializedPage> {
  const { lastSequence } = head;
  const { restartReason, ...state } = resolveCursor(query, head, reader.role);
  const { position, historySequence } = state;
  const isContinued = query.scope && query.since !== undefined && !restartReason;
  const heldSequences = (isContinued && query.heldSequences) || [];
  const filter = getPullKey(query)
    ? {
        assessorId: reader.id,
        historySequence,
        incidentId: query.incidentId ?? null,
        heldSequences,
      }
    : null;
  const isOwnOnly = filter !== null && filter.incidentId === null;
  const range = { after: position, lastSequence, filter };

  async function advanceProgress(changeCount: number): Promise<SyncPage['progress']> {
    const loadedCount = (state.progress?.loadedCount ?? 0) + changeCount;
    const totalCount = state.progress?.totalCount ?? (await source.countChanges(range));
    return { loadedCount, totalCount: Math.max(totalCount, loadedCount + 1) };
  }

  async function readPage(): Promise<SerializedPage> {
    const isIdle = position.arrivalOrder === null && position.sequence === lastSequence;
    const candidates = isIdle ? [] : await source.listChanges(range, source.pageSize + 1);
    const { changes, lists } = await serializeChanges(source, reader, query, head, candidates);
    const referenceRows =
      state.referenceSequence === lastSequence
        ? {}
        : await source.listReferenceChanges(state.referenceSequence);

    const hasMore = changes.length < candidates.length;
    const progress =
      hasMore && query.incidentId ? await advanceProgress(changes.length) : undefined;
    const cursor = createCursor(query, head, reader.role, {
      referenceSequence: lastSequence,
      position: hasMore ? changes.at(-1)! : { sequence: lastSequence, arrivalOrder: null },
      historySequence,
      progress,
    });
    // The next page may have more records of the last change's sequence.
    const completeSequence = hasMore ? changes.at(-1)!.sequence - 1 : lastSequence;
    const hasHeldSequences = query.scope && !isIdle && completeSequence > historySequence;
    const page: Omit<SyncPage, RecordListName | 'deletedAssessmentIds'> = {
      ...partitionReferenceChanges(referenceRows, reader),
      cursor,
      hasMore,
      restartReason,
      progress,
      heldSequences: hasHeldSequences ? [historySequence + 1, completeSequence] : undefined,
      geodataVersion: isOwnOnly ? await source.getGeodataVersion() : undefined,
    };
    return { cursor, hasMore, body: new SerializedJson(lists, page) };
  }

  const isFarBehind = lastSequence - position.sequence > source.pageSize;
  return isFarBehind && !isOwnOnly ? source.runBulkRead(readPage) : readPage();
}
