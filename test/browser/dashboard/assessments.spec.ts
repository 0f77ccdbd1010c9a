import {
  createPhotoEntry,
  createWrite,
  fetchAssessment,
  sendReview,
  sendWrites,
  submitAssessment,
} from '../../support/assessmentWrites';
import { readPdfText } from '../../support/exportFiles';
import { createTestJpeg, uploadPhoto } from '../../support/testPhotos';
import { expectAccessible, getBodyRows, selectMenuItem } from '../support/dashboard';
import { downloadFile } from '../support/downloads';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

const PAGE_SIZE = 50;

test('keeps search and filters in the URL', async ({ organization, openDashboard }) => {
  await submitAssessment(organization, {
    street: '52 Canal St',
    designation: 'major',
    estimatedLoss: 3_120_000,
  });
  await submitAssessment(organization, { street: '54 Canal St' });
  await submitAssessment(organization, { street: '3 Ferry Ln', designation: 'major' });
  const page = await openDashboard(organization.reviewer, 'assessments?status=invalid');
  const rows = getBodyRows(page, 'Assessments');
  await expect(rows).toHaveCount(3);

  await page.getByRole('searchbox').pressSequentially('canal st');
  await page.getByRole('combobox', { name: 'Designation' }).selectOption('Major');
  await expect(rows).toHaveText([/52 Canal St/]);
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue('canal st');
  await expect(page.getByRole('status', { name: 'Results' })).toHaveText(
    '1 assessment · 1 counted · $31,200 estimated loss',
  );
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('ferry canal');
  await expect(page.getByText('No assessments match')).toBeVisible();
  await page.getByRole('link', { name: 'Clear filters' }).click();
  await expect(rows).toHaveCount(3);
  await expect(page.getByRole('searchbox')).toBeEmpty();
});

test('sorts and pages on the server', async ({ organization, openDashboard }) => {
  const writes = Array.from({ length: PAGE_SIZE + 1 }, (_, index) =>
    createWrite(organization, { street: `${index + 1} Elm St` }),
  );
  await sendWrites(organization.assessor, writes);
  const page = await openDashboard(organization.reviewer, 'assessments');
  const addresses = getBodyRows(page, 'Assessments').getByRole('link');

  await getButton(page, 'Address').click();
  await expect(addresses).toHaveText(writes.slice(0, PAGE_SIZE).map(write => write.street!));
  await getButton(page, 'Next page').click();
  await expect(addresses).toHaveText(['51 Elm St']);
  await page.reload();
  await getButton(page, 'Previous page').click();
  await expect(addresses).toHaveCount(PAGE_SIZE);

  await getButton(page, 'Address').click();
  await expect(addresses.first()).toHaveText('51 Elm St');
});

test('shows the full record, its photos and a printable sheet', async ({
  organization,
  openDashboard,
}) => {
  const jpeg = await createTestJpeg();
  const photos = [{ ...createPhotoEntry(jpeg), caption: 'Water line' }, createPhotoEntry()];
  const damageDescription = '<img src=x> Peña’s porch & <b>steps</b>';
  await submitAssessment(organization, {
    street: '3 Ferry Ln',
    contactPhone: '8025550142',
    specialNeeds: true,
    specialNeedsCategories: ['dialysis'],
    damageDescription,
    photos,
  });
  await uploadPhoto(organization.assessor, photos[0]!.id, jpeg);
  const page = await openDashboard(organization.reviewer, 'assessments');

  await page.getByRole('link', { name: '3 Ferry Ln' }).press('Enter');
  await expect(page.getByText(damageDescription)).toBeVisible();
  await expect(page.getByText('1 of 2 photos received', { exact: true })).toBeVisible();
  await expect(page.getByRole('link', { name: '(802) 555-0142' })).toHaveAttribute(
    'href',
    /^tel:.*8025550142$/,
  );
  await expectAccessible(page);

  const coverButton = getButton(page, 'Open photo 1: Water line');
  await coverButton.press('Enter');
  await expect(page.getByRole('img', { name: 'Water line' })).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await expectAccessible(page);
  await page.keyboard.press('ArrowRight');
  await expect(page.getByRole('dialog', { name: 'Photo 2 of 2' })).toContainText('Still uploading');
  await page.keyboard.press('Escape');
  await expect(coverButton).toBeFocused();

  await getButton(page, 'Property sheet').click();
  await expect(page.getByRole('dialog')).toContainText('This file holds personal data');
  const sheet = await downloadFile(getButton(page, 'Download PDF'));
  const sheetText = await readPdfText(sheet.bytes);
  expect(sheet.name).toBe('3 Ferry Ln property sheet.pdf');
  expect(sheetText).toContain('(802) 555-0142');
  expect(sheetText).not.toContain('Dialysis');
});

test('lets an admin reopen, exclude and include a record', async ({
  organization,
  openDashboard,
}) => {
  const record = await sendReview(
    organization.reviewer,
    await submitAssessment(organization),
    'approve',
  );
  const page = await openDashboard(organization.admin, `assessments/${record.id}`);

  await getButton(page, 'Reopen').click();
  await page.getByLabel('Comment').fill('The roof fell in on Tuesday.');
  await getButton(page.getByRole('dialog'), 'Reopen').click();
  await expect(
    page.getByRole('region', { name: 'Status history' }).getByRole('listitem'),
  ).toHaveText([/The roof fell in on Tuesday/, /Approved/, /Submitted/]);

  await selectMenuItem(page, 'More actions', 'Exclude: Practice record');
  await expect(page.getByText('Left out of the totals: Practice record')).toBeVisible();
  expect(await fetchAssessment(organization.admin, record)).toMatchObject({
    status: 'returned',
    isCounted: false,
  });

  await selectMenuItem(page, 'More actions', 'Include in totals again');
  await expect(page.getByText('Left out of the totals')).toBeHidden();
});
