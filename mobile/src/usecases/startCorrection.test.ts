import { normalizeFields } from '@aftermark/domain';
import { expect } from 'vitest';
import { getStreetPosition } from '../../../test/support/api/addressFiles';
import * as api from '../../../test/support/api/assessmentWrites';
import { test } from '../../../test/support/phone/phoneFixtures';
import { findAssessment } from '../repositories/assessmentRepository';
import { findDuplicateWarning } from './findDuplicateWarning';
import { startCorrection } from './startCorrection';
import { submitAssessment } from './submitAssessment';

const HOUSE = { street: '52 Canal St', ...getStreetPosition(0) };
const OTHER_HOUSE = { street: '90 Canal St', ...getStreetPosition(400) };

test('a correction is one copy of the original, and replaces it once it is approved', async ({
  organization,
  phone: { context, runSync },
}) => {
  const { reviewer } = organization;
  const original = await api.submitAssessment(organization, { ...HOUSE, contactName: 'Ray Lund' });
  await api.sendReview(reviewer, original, 'approve');
  await runSync();

  const draft = await startCorrection(context, original.id);
  expect((await startCorrection(context, original.id)).id).toBe(draft.id);
  const fields = normalizeFields({ ...draft, designation: 'major' });
  await submitAssessment(context, { id: draft.id, fields });
  await runSync();
  const correction = await api.fetchAssessment(reviewer, draft);
  expect(correction).toMatchObject({
    ...fields,
    supersedesId: original.id,
    visitedAt: original.visitedAt,
    isCounted: false,
  });

  await api.sendReview(reviewer, correction, 'approve');
  await runSync();
  expect((await findAssessment(context.database, original.id))?.supersededById).toBe(draft.id);
  await expect(startCorrection(context, original.id)).rejects.toThrow('can’t correct');
});

test('a correction is warned about the address that it moves to, and never about its original', async ({
  organization,
  phone: { context, runSync },
}) => {
  const original = await api.submitAssessment(organization, HOUSE);
  await api.submitAssessment(organization, HOUSE);
  const otherRecord = await api.submitAssessment(organization, OTHER_HOUSE);
  await runSync();
  const draft = await startCorrection(context, original.id);
  async function listMatchIds(changes: object) {
    const warning = await findDuplicateWarning(context, { ...draft, ...changes });
    return [...warning.blockingMatches, ...warning.nearbyMatches].map(match => match.record.id);
  }

  expect(await listMatchIds({})).toEqual([]);
  expect(await listMatchIds({ street: '25 Canal St' })).toEqual([]);
  expect(await listMatchIds(OTHER_HOUSE)).toEqual([otherRecord.id]);
});
