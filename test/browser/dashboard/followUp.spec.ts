import { submitAssessment } from '../../support/assessmentWrites';
import { expectAccessible, getPageHeading } from '../support/dashboard';
import { expect, test } from '../support/fixtures';

test('puts a household on oxygen without power first, and lists hazards apart', async ({
  organization,
  openDashboard,
}) => {
  await submitAssessment(organization, {
    street: '1 Elm St',
    specialNeeds: true,
    specialNeedsCategories: ['language'],
  });
  await submitAssessment(organization, {
    street: '2 Elm St',
    environmentalIssues: ['fuel_chemical_spill'],
    environmentalNote: 'Oil tank tipped over.',
  });
  const page = await openDashboard(organization.reviewer, 'follow-up');
  const entries = page.getByRole('tabpanel').getByRole('listitem');
  await expect(entries).toHaveText([/1 Elm St.*Language/]);

  await submitAssessment(organization, {
    street: '3 Elm St',
    specialNeeds: true,
    specialNeedsCategories: ['oxygen'],
    utilities: ['electric'],
    contactPhone: '8025550142',
  });
  await expect(entries).toHaveText([
    /3 Elm St.*Oxygen.*Urgent.*No power.*\(802\) 555-0142/,
    /1 Elm St/,
  ]);
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Special needs 2' }).press('ArrowRight');
  await expect(entries).toHaveText([/2 Elm St.*Fuel or chemical spill.*Oil tank tipped over/]);
});

test('prints on white without the navigation, also in the dark scheme', async ({
  organization,
  openDashboard,
}) => {
  const page = await openDashboard(organization.reviewer, 'follow-up', { colorScheme: 'dark' });

  await page.emulateMedia({ media: 'print' });

  await expect(getPageHeading(page)).toHaveText('Follow-up');
  await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', 'dark');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect(page.getByRole('navigation')).toBeHidden();
});
