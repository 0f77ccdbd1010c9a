import { expect } from 'vitest';
import {
  createWrite,
  sendWrites,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import { getPointIdsByAddress } from '../../../test/support/api/coverage';
import { downloadExport, readCsv, readPdfText } from '../../../test/support/api/exportFiles';
import { createCompleteOverrides } from '../../../test/support/data/completeFields';
import { test } from '../../../test/support/phone/phoneFixtures';
import { createFields, type TestPhone } from '../../../test/support/phone/testPhone';
import type { TestOrganization } from '../../../test/support/server/testServer';
import { shareAssessmentList } from './shareAssessmentList';
import { sharePropertySheet } from './sharePropertySheet';

async function captureSharedFile(
  { services: { files, sharing } }: TestPhone,
  shareFile: () => Promise<void>,
) {
  let uri = '';
  sharing.shareFile = async file => void (uri = file.uri);
  await shareFile();
  return { uri, bytes: await files.readBytes(uri) };
}

function shareList(phone: TestPhone, { incident }: TestOrganization, incidentName = incident.name) {
  return captureSharedFile(phone, () =>
    shareAssessmentList(phone.context, { incidentId: incident.id, incidentName }),
  );
}

test("the offline CSV equals the server's, byte for byte", async ({ phone, organization }) => {
  await submitAssessment(
    organization,
    createCompleteOverrides({ street: '=1+1, "Peña" St', postalCode: '07030' }),
  );
  await phone.runSync();
  phone.network.setConnection({ isConnected: false });

  const { bytes } = await shareList(phone, organization);

  const expected = await downloadExport(organization, { format: 'csv' }, organization.assessor);
  expect(Buffer.from(bytes).toString()).toBe(Buffer.from(expected).toString());
  expect(Buffer.from(bytes).toString()).not.toMatch(/Rosa|HO-004417|Oxygen|Kitchen|Propane/);
});

test('the CSV has the county and the parcel', async ({ createPhone, organization }) => {
  await organization.admin.client.importAddresses({
    query: {},
    body: new Blob(['address,lat,lng,parcel_id\n9 Canal St,44.3,-72.6,036-011\n']),
  });
  await submitAssessment(organization, {
    street: '9 Canal St',
    lat: 44.3,
    lng: -72.6,
    addressPointId: (await getPointIdsByAddress(organization.admin)).get('9 Canal St'),
    addressStatus: 'matched',
  });
  const phone = await createPhone({ member: organization.assessor });

  const { bytes } = await shareList(phone, organization);

  expect(readCsv(bytes)).toContainEqual(
    expect.objectContaining({ County: 'Washington County', 'Parcel ID': '036-011' }),
  );
});

test('the CSV has every page of the list, with drafts and unsent records marked', async ({
  phone,
  organization,
}) => {
  await sendWrites(
    organization.assessor,
    Array.from({ length: 70 }, () => createWrite(organization)),
  );
  await sendWrites(organization.admin, [createWrite(organization)]);
  await phone.runSync();
  phone.network.setConnection({ isConnected: false });
  await phone.saveDraft(createFields(organization));
  await phone.submitAssessment(createFields(organization));

  const rows = readCsv((await shareList(phone, organization)).bytes);

  expect(rows).toHaveLength(72);
  expect(new Set(rows.map(row => `${row.Status}/${row.Counted}`))).toEqual(
    new Set(['Submitted/Yes', 'Submitted/', 'Draft/No']),
  );
});

test('a share uses a safe file name and deletes the previous file', async ({
  phone,
  organization,
}) => {
  const firstFile = await shareList(phone, organization, '../Peña #2?');
  await shareList(phone, organization);
  expect(firstFile.uri).toMatch(/\/shared\/Pena-2-assessments\.csv$/);
  expect(await phone.services.files.hasFile(firstFile.uri)).toBe(false);
});

test('sharing a sheet sends its unsent record first, and leaves out personal data', async ({
  createPhone,
  organization,
}) => {
  const phone = await createPhone({ member: organization.admin });
  phone.network.setConnection({ isConnected: false });
  const id = await phone.submitAssessment(
    createFields(organization, {
      street: '7 Quarry Rd',
      contactName: 'Rosa Peña',
      damageDescription: 'Rosa needs dialysis.',
    }),
  );
  await expect(sharePropertySheet(phone.context, id)).rejects.toMatchObject({ code: 'offline' });

  phone.network.setConnection({ isConnected: true });
  const text = await readPdfText(
    (await captureSharedFile(phone, () => sharePropertySheet(phone.context, id))).bytes,
  );

  expect(text).toContain('7 Quarry Rd');
  expect(text).not.toContain('Rosa');
});

test('a draft has no sheet, and the error says when it will', async ({ phone, organization }) => {
  const id = await phone.saveDraft(createFields(organization));
  await expect(sharePropertySheet(phone.context, id)).rejects.toThrow(
    'once this assessment is submitted',
  );
});
