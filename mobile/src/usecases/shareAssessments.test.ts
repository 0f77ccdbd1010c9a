import { expect } from 'vitest';
import { createWrite, sendWrites, submitAssessment } from '../../../test/support/assessmentWrites';
import { createCompleteOverrides } from '../../../test/support/completeFields';
import { downloadExport, readCsv, readPdfText } from '../../../test/support/exportFiles';
import { test } from '../../../test/support/phoneFixtures';
import { createFields, type TestPhone } from '../../../test/support/testPhone';
import type { TestOrganization } from '../../../test/support/testServer';
import { shareAssessmentList, sharePropertySheet } from './shareAssessments';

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
  expect(Buffer.from(bytes).toString()).not.toMatch(/Rosa|HO-004417|Oxygen/);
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
    createFields(organization, { street: '7 Quarry Rd', contactName: 'Rosa Peña' }),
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
