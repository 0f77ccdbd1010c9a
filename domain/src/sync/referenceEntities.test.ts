import { expect, it } from 'vitest';
import { z } from 'zod';
import { partitionReferenceChanges, redactReference } from './referenceEntities';

const entity = { schema: z.object({}), tableName: 'notes', privateProperties: ['note'] };

it.each([
  ['assessor', 'assignee', 'Side door'],
  ['assessor', 'teammate', null],
  ['reviewer', 'teammate', 'Side door'],
  ['admin', 'teammate', 'Side door'],
] as const)('the %s "%s" reads a private property as %s', (role, id, expectedNote) => {
  const row = { id: 'row', note: 'Side door', isDeleted: false, privateReaderIds: ['assignee'] };

  expect(redactReference(row, entity, { id, role, displayName: id })).toStrictEqual({
    id: 'row',
    note: expectedNote,
  });
});

it('sends only the id of a deleted row', () => {
  const incidents = [{ id: 'current' }, { id: 'deleted', isDeleted: true }];

  expect(
    partitionReferenceChanges({ incidents }, { id: 'reader', role: 'admin', displayName: 'Ana' }),
  ).toMatchObject({
    municipalities: [],
    incidents: [{ id: 'current' }],
    deletedReferenceIds: ['deleted'],
  });
});
