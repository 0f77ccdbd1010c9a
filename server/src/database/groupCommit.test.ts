import { expect, it, vi } from 'vitest';
import { createGroupCommitQueue } from './groupCommit';

function createDoublingQueue(failure = new Error('Negative item')) {
  const commitGroup = vi.fn(async (_key: string, items: number[]) => {
    if (items.some(item => item < 0)) throw failure;
    return items.map(item => item * 2);
  });
  return { commitGroup, enqueueItem: createGroupCommitQueue({ maximumGroupSize: 3, commitGroup }) };
}

it('commits the waiting items of each key together, up to the group size', async () => {
  const { commitGroup, enqueueItem } = createDoublingQueue();

  const results = await Promise.all([
    ...[1, 2, 3, 4].map(item => enqueueItem('a', item)),
    enqueueItem('b', 5),
  ]);

  expect(results).toEqual([2, 4, 6, 8, 10]);
  expect(commitGroup.mock.calls).toEqual([
    ['a', [1, 2, 3]],
    ['b', [5]],
    ['a', [4]],
  ]);
});

it('retries the items of a failed group one by one', async () => {
  const { enqueueItem } = createDoublingQueue();

  const results = await Promise.allSettled([1, -1, 3].map(item => enqueueItem('a', item)));

  expect(results).toMatchObject([{ value: 2 }, { status: 'rejected' }, { value: 6 }]);
});

it('fails the whole group at once while the database is unreachable, and then recovers', async () => {
  const { commitGroup, enqueueItem } = createDoublingQueue(
    Object.assign(new Error(), { code: 'ECONNREFUSED' }),
  );

  await Promise.allSettled([1, -1, 3].map(item => enqueueItem('a', item)));

  expect(commitGroup).toHaveBeenCalledOnce();
  expect(await enqueueItem('a', 4)).toBe(8);
});
