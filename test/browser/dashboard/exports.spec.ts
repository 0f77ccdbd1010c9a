import { LIMITS } from '@aftermark/domain';
import { createStreetRows, getStreetPosition, importRows } from '../../support/api/addressFiles';
import {
  createWrite,
  sendReview,
  sendWrites,
  submitAssessment,
} from '../../support/api/assessmentWrites';
import { createArea, getPointIdsByAddress } from '../../support/api/coverage';
import { readCsv, readPdfText } from '../../support/api/exportFiles';
import { sendExclusion } from '../../support/api/properties';
import { submitWithPhotos } from '../../support/api/testPhotos';
import { expectAccessible } from '../support/dashboard';
import { downloadFile } from '../support/downloads';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

test('refuses a packet that is too large, until its filters narrow it', async ({
  organization,
  openDashboard,
}) => {
  await importRows(organization, createStreetRows(1));
  const pointIdsByAddress = await getPointIdsByAddress(organization.admin);
  await createArea(organization, 'North End', [...pointIdsByAddress.values()]);
  await submitWithPhotos(organization, {
    street: '1 Canal St',
    ...getStreetPosition(0),
    designation: 'destroyed',
  });
  await sendWrites(
    organization.assessor,
    Array.from({ length: LIMITS.propertiesPerPacket }, () => createWrite(organization)),
  );
  const page = await openDashboard(organization.reviewer, 'properties');
  const dialog = page.getByRole('dialog', { name: 'Export properties' });

  await getButton(page, 'Export').click();
  await dialog.getByRole('radio', { name: 'Evidence packet' }).click();
  await expect(dialog.getByRole('alert')).toContainText('this one has 501 properties');
  await getButton(dialog, 'Download').click();
  await expect(getButton(dialog, 'Download')).toBeEnabled();
  await expect(dialog.getByRole('alert')).toContainText('Filter by designation');

  await getButton(dialog, 'Designation: Any designation').click();
  await page.getByRole('menuitemcheckbox', { name: 'Major' }).click();
  await page.getByRole('menuitemcheckbox', { name: 'Destroyed' }).click();
  await page.keyboard.press('Escape');
  await dialog.getByRole('combobox', { name: 'Area' }).selectOption('North End');
  await dialog.getByRole('combobox', { name: 'Damage percent' }).selectOption('50% or more');
  await dialog.getByRole('combobox', { name: 'Municipality' }).selectOption('Barre city');
  await dialog.getByRole('combobox', { name: 'Municipality' }).selectOption('All municipalities');
  const filterText = 'Area: North End · Major or Destroyed · Damage of 50% or more';
  await expect(dialog.getByRole('status')).toHaveText(
    `1 counted property, 1 photo · July Flood · ${filterText}`,
  );
  await expect(dialog.getByRole('alert')).toBeHidden();
  await expectAccessible(page);

  const packet = await downloadFile(getButton(dialog, 'Download'));
  expect(packet.name).toMatch(/^July Flood evidence packet .*\.pdf$/);
  expect(await readPdfText(packet.bytes)).toContain(filterText);
});

test("exports every special-needs household in FEMA's layout, with its version and a warning", async ({
  organization,
  openDashboard,
}) => {
  await submitAssessment(organization, {
    street: '1 Elm St',
    specialNeeds: true,
    specialNeedsCategories: ['oxygen'],
  });
  const undamaged = await submitAssessment(organization, {
    street: '2 Elm St',
    specialNeeds: true,
    specialNeedsCategories: ['oxygen'],
  });
  await sendExclusion(organization.reviewer, undamaged, 'no_damage');
  const page = await openDashboard(organization.reviewer, 'properties?flag=special_needs');
  const dialog = page.getByRole('dialog', { name: 'Export properties' });

  await getButton(page, 'Export').click();
  await expect(dialog.getByLabel('Include special needs')).toBeChecked();
  await dialog.getByRole('radio', { name: 'FEMA CSV' }).click();
  await dialog.getByLabel('Include contact and insurance details').uncheck();
  await expect(dialog).toContainText(/2 homes.*version 2\.7.*which households have special needs/);

  expect(readCsv((await downloadFile(getButton(dialog, 'Download'))).bytes)).toMatchObject([
    { street_address: '1 Elm St', level_of_damage_assessed: 'minor' },
    { street_address: '2 Elm St', level_of_damage_assessed: 'unaffected' },
  ]);
});

test("a property sheet has reviewers' comments only on request", async ({
  organization,
  openDashboard,
}) => {
  const { id } = await sendReview(
    organization.reviewer,
    await submitAssessment(organization),
    'return',
  );
  const page = await openDashboard(organization.reviewer, `properties/${id}`);
  for (const isRequested of [false, true]) {
    await getButton(page, 'Property sheet').click();
    if (isRequested) await page.getByLabel('Include reviewers’ comments').check();
    const text = await readPdfText((await downloadFile(getButton(page, 'Download PDF'))).bytes);
    expect(text.includes('Add a photo of the water line.')).toBe(isRequested);
  }
});
