import { toHttpError } from '../http/httpError';

export interface GroupCommitOptions<Item, Result> {
  maximumGroupSize: number;
  /** Applies `items` in one transaction and returns their results in the same order. */
  commitGroup(key: string, items: Item[]): Promise<Result[]>;
}

interface QueueEntry<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Returns a function that enqueues an item and resolves after its commit. One transaction runs per
 * key at a time, and the items that arrive meanwhile share the next one. When a transaction fails,
 * its items are retried one by one, so that one item cannot fail the others.
 */
export function createGroupCommitQueue<Item, Result>({
  maximumGroupSize,
  commitGroup,
}: GroupCommitOptions<Item, Result>): (key: string, item: Item) => Promise<Result> {
  type Entry = QueueEntry<Item, Result>;
  const queuesByKey = new Map<string, Entry[]>();

  async function settleEntries(key: string, entries: Entry[]): Promise<void> {
    const items = entries.map(entry => entry.item);
    try {
      const results = await commitGroup(key, items);
      entries.forEach((entry, index) => entry.resolve(results[index]!));
    } catch (error) {
      if (entries.length === 1 || toHttpError(error).code === 'unavailable') {
        for (const entry of entries) entry.reject(error);
      } else {
        for (const entry of entries) await settleEntries(key, [entry]);
      }
    }
  }

  async function drainQueue(key: string, queue: Entry[]): Promise<void> {
    while (queue.length > 0) await settleEntries(key, queue.splice(0, maximumGroupSize));
    queuesByKey.delete(key);
  }

  function startQueue(key: string): Entry[] {
    const queue: Entry[] = [];
    queuesByKey.set(key, queue);
    // Deferred, so that the items that one caller enqueues together share the first transaction.
    queueMicrotask(() => void drainQueue(key, queue));
    return queue;
  }

  return (key, item) =>
    new Promise((resolve, reject) => {
      (queuesByKey.get(key) ?? startQueue(key)).push({ item, resolve, reject });
    });
}
