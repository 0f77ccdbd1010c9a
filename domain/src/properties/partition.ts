/** Disjoint sets. An item that was never merged is a set of its own. */
export interface Partition<Item> {
  /** The same array for each item of a set. */
  getMembers(item: Item): readonly Item[];
  /** The sets of the items that the other methods have been given. */
  listSets(): (readonly Item[])[];
  isSameSet(left: Item, right: Item): boolean;
  mergeSets(left: Item, right: Item): void;
}

export function createPartition<Item>(): Partition<Item> {
  const membersByItem = new Map<Item, Item[]>();

  function getMembers(item: Item): Item[] {
    const members = membersByItem.get(item) ?? [item];
    membersByItem.set(item, members);
    return members;
  }

  return {
    getMembers,
    listSets: () => [...new Set(membersByItem.values())],
    isSameSet: (left, right) => getMembers(left) === getMembers(right),
    mergeSets(leftItem, rightItem) {
      const [left, right] = [getMembers(leftItem), getMembers(rightItem)];
      if (left === right) return;
      const [smallerSet, largerSet] = left.length < right.length ? [left, right] : [right, left];
      for (const item of smallerSet) {
        largerSet.push(item);
        membersByItem.set(item, largerSet);
      }
    },
  };
}
