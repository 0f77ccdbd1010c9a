import { listRecordWarnings } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  createRevision,
  sendWrite,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import { decideVisits } from '../../../test/support/api/properties';
import { attachPhoto, submitWithPhotos } from '../../../test/support/api/testPhotos';
import { useTestServer } from '../../../test/support/server/useTestServer';

const server = await useTestServer();
const organization = await server.createOrganization();

async function hasPhotoWarning({ id }: { id: string }) {
  const record = await organization.reviewer.client.getAssessment({ params: { id } });
  return listRecordWarnings(record, null).some(({ code }) => code === 'no_photo');
}

it.each([
  ['destroyed', true],
  ['major', true],
  ['minor', false],
] as const)(
  'a %s record has a photo warning (%s), and none with an attachment',
  async (designation, isExpected) => {
    const record = await submitAssessment(organization, { designation });
    expect(await hasPhotoWarning(record)).toBe(isExpected);

    await attachPhoto(organization.admin, record);
    expect(await hasPhotoWarning(record)).toBe(false);
  },
);

it("another visit's photo counts until the visits are separated", async () => {
  const house = {
    street: '52 Canal St',
    lat: 44.26,
    lng: -72.57,
    designation: 'destroyed',
  } as const;
  const firstVisit = await submitAssessment(organization, house);
  await attachPhoto(organization.admin, firstVisit);
  const secondVisit = await submitAssessment(organization, house);
  expect(await hasPhotoWarning(secondVisit)).toBe(false);

  await decideVisits(organization.reviewer, [firstVisit], [secondVisit]);
  expect(await hasPhotoWarning(secondVisit)).toBe(true);
});

it("the original's photo counts for its correction", async () => {
  const { assessment } = await submitWithPhotos(organization, { designation: 'destroyed' });
  const identity = { id: randomUUID(), version: 0, supersedesId: assessment.id, photos: [] };
  const correction = await sendWrite(organization.admin, createRevision(assessment, identity));

  expect(await hasPhotoWarning(correction)).toBe(false);
});
