import {
  createPhotoEntry,
  fetchAssessment,
  sendReview,
  submitAssessment,
} from '../../support/api/assessmentWrites';
import { readPdfText } from '../../support/api/exportFiles';
import { createTestJpeg, uploadPhoto } from '../../support/api/testPhotos';
import {
  expectAccessible,
  fetchSummary,
  getVisitCard,
  selectMenuItem,
  submitLikelyPair,
  submitThreeVisits,
} from '../support/dashboard';
import { downloadFile } from '../support/downloads';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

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
  const page = await openDashboard(organization.reviewer, 'properties');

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
  const page = await openDashboard(organization.admin, `properties/${record.id}`);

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

test('shows what three visits found, with the source of each fact, and confirms the designation', async ({
  organization,
  openDashboard,
}) => {
  const [firstVisit] = await submitThreeVisits(organization);
  const page = await openDashboard(organization.reviewer, `properties/${firstVisit.id}`);
  const facts = page.getByRole('region', { name: 'What the totals and exports use' });

  await expect(page.getByText('3 visits, counted once')).toBeVisible();
  await expect(page.getByText('Urgent: oxygen, no power')).toBeVisible();
  await expect(facts.locator('dl > div')).toContainText([
    /DesignationMajorVisit 3/,
    /Estimated loss\$150,000 60% of \$210,000 structure and \$40,000 contentsVisit 2/,
    /Electric, Water Visits 2, 3/,
    /Maria Holt \(802\) 555-0142 Ray Lund \(802\) 555-0177 Visits 2, 1/,
    /Special needsOxygen Visit 1/,
  ]);
  await expect(page.getByRole('region', { name: 'Photos' }).getByRole('button')).toHaveText([
    /Front · Visit 3/,
    /Water line · Visit 2/,
  ]);
  await expect(
    page.getByText('Visit 1 says Minor. The latest visit counts until you decide.'),
  ).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Confirm Major').click();
  await expect(
    page.getByText(`Decided by ${organization.reviewer.user.displayName}`),
  ).toBeVisible();
  await expect(page.getByText('The visits disagree')).toBeHidden();

  await page.setViewportSize({ width: 320, height: 640 });
  await expect.poll(() => page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

test('changes the primary visit, separates a visit and undoes each in turn', async ({
  organization,
  openDashboard,
}) => {
  const [, , thirdVisit] = await submitThreeVisits(organization);
  const page = await openDashboard(organization.reviewer, `properties/${thirdVisit.id}`);

  await getButton(getVisitCard(page, 1), 'Make primary').click();
  await expect(getVisitCard(page, 1).getByText('Primary', { exact: true })).toBeVisible();
  expect(await fetchSummary(organization)).toMatchObject({
    countByDesignation: { minor: 1, major: 0 },
    estimatedLossTotal: 0,
  });

  await getButton(getVisitCard(page, 3), 'Separate').click();
  await expect(page.getByText('2 visits, counted once')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Matching properties' })).toContainText(
    'Separate properties',
  );
  expect(await fetchSummary(organization)).toMatchObject({
    countByDesignation: { minor: 1, major: 1 },
  });

  await getButton(page, 'Undo').click();
  await expect(page.getByText('3 visits, counted once')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Confirm Major')).toBeVisible();
});

test('takes the whole property out of the totals for "No damage", and says who did', async ({
  organization,
  openDashboard,
}) => {
  const [minorVisit] = await submitLikelyPair(organization);
  const { displayName } = organization.reviewer.user;
  const page = await openDashboard(organization.reviewer, `properties/${minorVisit.id}`);
  await getButton(page, 'Make primary').click();
  await expect(page.getByText(`Decided by ${displayName}`)).toBeVisible();

  await selectMenuItem(page, 'More actions', 'No damage. The whole property leaves the totals.');

  await expect(page.getByRole('note')).toContainText(
    `No damage. The whole property leaves the totals. Excluded by ${displayName}`,
  );
  expect(await fetchSummary(organization)).toMatchObject({ countedTotal: 0 });
  await getVisitCard(page, 1).getByRole('link', { name: 'Open' }).click();
  await expect(
    page.getByRole('region', { name: 'Status history' }).getByRole('listitem'),
  ).toContainText([`Excluded: No damage${displayName}`, 'Submitted']);
});

test('says that a colleague has just decided, before it takes another decision', async ({
  organization,
  openDashboard,
}) => {
  const [{ id }] = await submitThreeVisits(organization);
  const page = await openDashboard(organization.reviewer, `properties/${id}`);
  const adminPage = await openDashboard(organization.admin, `properties/${id}`);
  const primaryButton = getButton(getVisitCard(page, 2), 'Make primary');
  await expect(primaryButton).toBeEnabled();

  await getButton(getVisitCard(adminPage, 1), 'Make primary').click();

  await expect(page.getByRole('alert')).toContainText(
    `Decided by ${organization.admin.user.displayName}`,
  );
  await expect(primaryButton).toBeDisabled();
  await getButton(page, 'Continue').click();
  await primaryButton.click();
  await expect(getVisitCard(page, 2).getByText('Primary', { exact: true })).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});
