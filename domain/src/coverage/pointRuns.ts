// An import numbers address points in position order, so the ids of an area are mostly consecutive.
// `pointRuns` alternates the count of ids to skip and the count to take, starting at 0.

export function encodePointRuns(addressPointIds: Iterable<string | number>): number[] {
  const pointIds = [...new Set(Array.from(addressPointIds, Number))];
  const pointRuns: number[] = [];
  let nextId = 0;
  for (const pointId of pointIds.sort((left, right) => left - right)) {
    if (pointRuns.length > 0 && pointId === nextId) pointRuns[pointRuns.length - 1]! += 1;
    else pointRuns.push(pointId - nextId, 1);
    nextId = pointId + 1;
  }
  return pointRuns;
}

/** The ids in ascending order. */
export function decodePointRuns(pointRuns: readonly number[]): string[] {
  const addressPointIds: string[] = [];
  let nextId = 0;
  for (let index = 0; index < pointRuns.length; index += 2) {
    nextId += pointRuns[index]!;
    const endId = nextId + pointRuns[index + 1]!;
    while (nextId < endId) addressPointIds.push(String(nextId++));
  }
  return addressPointIds;
}
