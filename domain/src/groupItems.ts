/** `Map.groupBy`, which Hermes and Node 20 lack. */
export function groupItems<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** Each chunk but the last has `chunkSize` items. */
export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Splits `items` into runs of consecutive items, between each pair for which `isBreak` holds. */
export function splitRuns<Item>(
  items: readonly Item[],
  isBreak: (previous: Item, next: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  items.forEach((item, index) => {
    if (index === 0 || isBreak(items[index - 1]!, item)) runs.push([item]);
    else runs.at(-1)!.push(item);
  });
  return runs;
}

/** `items` without `item` when it has it, and otherwise with it. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}

/** An object that has `createValue(key)` under each of `keys`. */
export function createKeyedRecord<Key extends string, const Value>(
  keys: readonly Key[],
  createValue: (key: Key, index: number) => Value,
): Record<Key, Value> {
  const entries = keys.map((key, index) => [key, createValue(key, index)]);
  return Object.fromEntries(entries) as Record<Key, Value>;
}

export function pickProperties<Source, Name extends keyof Source & string>(
  source: Source,
  names: readonly Name[],
): Pick<Source, Name> {
  return createKeyedRecord(names, name => source[name]) as Pick<Source, Name>;
}
