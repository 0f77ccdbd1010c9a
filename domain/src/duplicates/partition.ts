/** Disjoint sets of ids. An id that was never merged is a set of its own. */
export interface Partition {
  getMembers(id: string): readonly string[];
  isSameSet(leftId: string, rightId: string): boolean;
  mergeSets(leftId: string, rightId: string): void;
}

export function createPartition(): Partition {
  const membersById = new Map<string, string[]>();

  function getMembers(id: string): string[] {
    const members = membersById.get(id) ?? [id];
    membersById.set(id, members);
    return members;
  }

  return {
    getMembers,
    isSameSet: (leftId, rightId) => getMembers(leftId) === getMembers(rightId),
    mergeSets(leftId, rightId) {
      const [left, right] = [getMembers(leftId), getMembers(rightId)];
      if (left === right) return;
      const [smaller, larger] = left.length < right.length ? [left, right] : [right, left];
      for (const id of smaller) {
        larger.push(id);
        membersById.set(id, larger);
      }
    },
  };
}
