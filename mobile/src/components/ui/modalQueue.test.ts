import { expect, it, vi } from 'vitest';
import { createModalQueue } from './modalQueue';

it('presents a second modal only after the deferred dismissal of the first', () => {
  const deferredCalls: Array<() => void> = [];
  const queue = createModalQueue(callback => deferredCalls.push(callback));
  const [presentFirst, presentSecond] = [vi.fn(), vi.fn()];

  queue.enqueue(presentFirst)();
  queue.enqueue(presentSecond);
  expect(presentFirst).toHaveBeenCalledOnce();
  expect(presentSecond).not.toHaveBeenCalled();

  deferredCalls.forEach(callback => callback());
  expect(presentSecond).toHaveBeenCalledOnce();
});

it('skips a modal that closed while it was queued', () => {
  const queue = createModalQueue(callback => callback());
  const presentedNames: string[] = [];
  const [dismissFirst, dismissSecond] = ['first', 'second', 'third'].map(name =>
    queue.enqueue(() => presentedNames.push(name)),
  );

  dismissSecond!();
  expect(presentedNames).toEqual(['first']);
  dismissFirst!();
  expect(presentedNames).toEqual(['first', 'third']);
});
