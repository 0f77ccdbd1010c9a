import { createWrite, sendWrites, submitAssessment } from '../../support/api/assessmentWrites';
import {
  expectAccessible,
  getBodyRows,
  getPageHeading,
  submitLikelyPair,
} from '../support/dashboard';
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
  const page = await openDashboard(organization.reviewer, 'properties?status=invalid');
  const rows = getBodyRows(page, 'Properties');
  await expect(rows).toHaveCount(3);

  await page.getByRole('searchbox').pressSequentially('canal st');
  await page.getByRole('button', { name: 'Any designation' }).click();
  await page.getByRole('menuitemcheckbox', { name: 'Major' }).click();
  await expect(rows).toHaveText([/52 Canal St/]);
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue('canal st');
  await expect(page.getByRole('status', { name: 'Results' })).toHaveText(
    '1 property · 1 counted · $31,200 estimated loss',
  );
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('ferry canal');
  await expect(page.getByText('No properties match')).toBeVisible();
  await page.getByRole('link', { name: 'Clear filters' }).click();
  await expect(rows).toHaveCount(3);
  await expect(page.getByRole('searchbox')).toBeEmpty();
});

test('sorts and pages on the server', async ({ organization, openDashboard }) => {
  const writes = Array.from({ length: PAGE_SIZE + 1 }, (_, index) =>
    createWrite(organization, { street: `${index + 1} Elm St` }),
  );
  await sendWrites(organization.assessor, writes);
  const page = await openDashboard(organization.reviewer, 'properties');
  const addresses = getBodyRows(page, 'Properties').getByRole('link');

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

test('opens saved links to the assessment list and to a record', async ({
  organization,
  openDashboard,
}) => {
  const [earlierVisit] = await submitLikelyPair(organization);
  await submitAssessment(organization, { street: '3 Ferry Ln' });
  const page = await openDashboard(
    organization.reviewer,
    'assessments?designation=major&counted=true',
  );
  await expect(page).toHaveURL('/dashboard/properties?designation=major&counted=true');
  await expect(getBodyRows(page, 'Properties')).toHaveText([/52 Canal St.*2 visits/]);

  await page.goto(`/dashboard/assessments/${earlierVisit.id}`);
  await expect(page.getByText('One of 2 visits. Another visit is the primary')).toBeVisible();
  await page.getByRole('link', { name: 'Open property' }).click();
  await expect(page.getByText('2 visits, counted once')).toBeVisible();
});

test('reaches the visits that are in no counted property', async ({
  organization,
  openDashboard,
}) => {
  await submitLikelyPair(organization);
  const { id } = await submitAssessment(organization, { street: '1 Drill Rd' });
  await organization.admin.client.setExclusion({ params: { id }, body: { reason: 'practice' } });
  const page = await openDashboard(organization.reviewer, 'properties');
  await expect(getBodyRows(page, 'Properties')).toHaveText([/52 Canal St/]);

  await page.getByRole('combobox', { name: 'Show' }).selectOption('Repeat or excluded visits');
  await expect(getBodyRows(page, 'Visits')).toHaveText([
    /1 Drill Rd.*Excluded/,
    /52 Canal St.*Minor.*Not primary/,
  ]);
  await page.getByRole('link', { name: '1 Drill Rd' }).click();

  await expect(getPageHeading(page)).toHaveText('1 Drill Rd');
  await expect(page.getByText('Left out of the totals: Practice record')).toBeVisible();
});
