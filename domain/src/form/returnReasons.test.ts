import { expect, it } from 'vitest';
import { toggleReturnReason } from './returnReasons';

it('toggleReturnReason adds and removes a sentence and keeps typed text', () => {
  const reason = { label: 'Photos', comment: 'Add photos.' };
  expect(toggleReturnReason('', reason)).toBe('Add photos.');
  expect(toggleReturnReason('Wrong house? ', reason)).toBe('Wrong house? Add photos.');
  expect(toggleReturnReason('Wrong house? Add photos. Thanks.', reason)).toBe(
    'Wrong house? Thanks.',
  );
});
