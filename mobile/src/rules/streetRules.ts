import type { SurveyArea } from '@aftermark/domain';
import type { PointIdRange, StreetAddress, StreetProgress, TeammateVisit } from '../types/streets';

/** The points of `areas`, in ascending ranges that do not overlap. */
export function listPointIdRanges(areas: readonly Pick<SurveyArea, 'pointRuns'>[]): PointIdRange[] {
  const runs: PointIdRange[] = [];
  for (const { pointRuns } of areas) {
    for (let index = 0, nextId = 0; index < pointRuns.length; index += 2) {
      const firstId = nextId + pointRuns[index]!;
      nextId = firstId + pointRuns[index + 1]!;
      runs.push([firstId, nextId - 1]);
    }
  }
  // Between two pages of a pull, a point that moved is in both of its areas.
  const ranges: PointIdRange[] = [];
  for (const run of runs.sort((left, right) => left[0] - right[0])) {
    const previous = ranges.at(-1);
    if (previous && run[0] <= previous[1]) previous[1] = Math.max(previous[1], run[1]);
    else ranges.push(run);
  }
  return ranges;
}

/** A binary search in the result of `listPointIdRanges`. */
export function isInRanges(ranges: readonly PointIdRange[], pointId: number): boolean {
  for (let low = 0, high = ranges.length - 1; low <= high;) {
    const middle = (low + high) >> 1;
    const [firstId, lastId] = ranges[middle]!;
    if (pointId < firstId) high = middle - 1;
    else if (pointId > lastId) low = middle + 1;
    else return true;
  }
  return false;
}

/** Without a record, a draft, an outcome or a visit request. "Mark the rest" marks only these. */
export function isUntouched(address: StreetAddress): boolean {
  const { status, records, draftId, openRequests } = address;
  return status === 'unvisited' && records.length + openRequests.length === 0 && draftId === null;
}

export function needsVisit({ status, openRequests }: StreetAddress): boolean {
  return status === 'unvisited' || openRequests.length > 0;
}

export function findLastTeammateVisit(
  { records, latestOutcome }: StreetAddress,
  userId: string,
): TeammateVisit | null {
  const visits = records
    .filter(record => !record.isOwn)
    .map(record => ({ visitedAt: record.assessedAt, userName: record.assessorName }));
  if (latestOutcome && latestOutcome.userId !== userId)
    visits.push({ visitedAt: latestOutcome.recordedAt, userName: latestOutcome.userName });
  return visits.sort((left, right) => (left.visitedAt < right.visitedAt ? 1 : -1))[0] ?? null;
}

export function compareByDistance(left: StreetProgress, right: StreetProgress): number {
  return (left.distanceM ?? 0) - (right.distanceM ?? 0) || left.name.localeCompare(right.name);
}

/** Streets with a visit request lead, and finished ones come last. */
export function compareByUrgency(left: StreetProgress, right: StreetProgress): number {
  const getRank = (street: StreetProgress): number =>
    street.requestCount > 0 ? -1 : Number(street.unvisitedCount === 0);
  return getRank(left) - getRank(right) || compareByDistance(left, right);
}

/** Whether one tap may mark the address, without first showing what is recorded there. */
export function canMarkUndamaged(address: StreetAddress): boolean {
  return needsVisit(address) && address.records.length === 0 && address.draftId === null;
}
