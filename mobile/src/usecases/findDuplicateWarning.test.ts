import { toDraftContent } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { getStreetPosition, importRows } from '../../../test/support/api/addressFiles';
import {
  createWrite,
  sendWrite,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import { test } from '../../../test/support/phone/phoneFixtures';
import { createFields } from '../../../test/support/phone/testPhone';
import { findDuplicateWarning } from './findDuplicateWarning';
import { openAssessmentForm } from './openAssessmentForm';
import { suggestAddresses } from './suggestAddresses';

const HOUSE = { street: '52 Canal St', ...getStreetPosition(0) };

test('an added visit has the county ZIP code, and is grouped only while its kind of structure is the same', async ({
  organization,
  createPhone,
}) => {
  await importRows(organization, [{ street: HOUSE.street, eastM: 0 }]);
  const phone = await createPhone({ member: organization.assessor });
  await phone.runSync();
  const [point] = await suggestAddresses(phone.context, { text: HOUSE.street, position: null });
  const { id } = await sendWrite(
    organization.admin,
    createWrite(organization, { ...HOUSE, addressPointId: point!.addressPointId }),
  );
  await phone.runSync();
  const { assessmentId, state } = await openAssessmentForm(phone.context, {
    assessmentId: randomUUID(),
    activeIncidentId: null,
    template: { assessmentId: id, kind: 'another_visit' },
  });
  const { fields } = toDraftContent(state.values);
  expect(fields).toMatchObject({ ...HOUSE, postalCode: '05641', designation: null });

  const input = { ...fields, id: assessmentId };
  expect(await findDuplicateWarning(phone.context, input)).toMatchObject({
    confirmedVisit: { id },
    blockingMatches: [],
  });
  expect(
    await findDuplicateWarning(phone.context, { ...input, dwellingType: 'outbuilding' }),
  ).toMatchObject({
    confirmedVisit: null,
    blockingMatches: [],
    nearbyMatches: [{ reason: 'other_structure' }],
  });
});

test('a record that moves to the address of one that called it separate is a likely duplicate', async ({
  organization,
  phone,
}) => {
  const id = randomUUID();
  await phone.submitAssessment(
    createFields(organization, { ...HOUSE, confirmedSeparateIds: [id] }),
  );
  expect(
    await findDuplicateWarning(phone.context, { ...createFields(organization, HOUSE), id }),
  ).toMatchObject({ blockingMatches: [{ level: 'likely' }] });
});

test('the primary visit is the first match, and a superseded visit is none', async ({
  organization,
  phone,
}) => {
  const firstVisit = await submitAssessment(organization, HOUSE);
  const original = await submitAssessment(organization, HOUSE);
  const correction = await sendWrite(
    organization.admin,
    createWrite(organization, { ...HOUSE, ...getStreetPosition(5), supersedesId: original.id }),
  );
  await phone.runSync();
  const input = { ...createFields(organization, HOUSE), id: randomUUID() };
  const { blockingMatches } = await findDuplicateWarning(phone.context, input);
  expect(blockingMatches.map(({ record }) => record.id)).toEqual([correction.id, firstVisit.id]);
});
