import type { Page } from '@playwright/test';
import { submitAssessment } from '../support/api/assessmentWrites';
import { expectAccessible } from './support/dashboard';
import { expect, test } from './support/fixtures';
import { getVisibleText, startAssessment, submitAssessmentForm, takePhotos } from './support/form';
import { getSyncBadge } from './support/home';
import { signIn } from './support/phone';

/** Replaces `knownValue` in the responses of `pathname` with a value of a later release. */
function simulateNewerServer(page: Page, pathname: string, knownValue: string) {
  return page.route(
    url => url.pathname === pathname,
    async route => {
      const response = await route.fetch();
      const body = (await response.text()).replaceAll(`:"${knownValue}"`, ':"future_value"');
      await route.fulfill({ response, body });
    },
  );
}

test('a phone that cannot read a pull asks for an update, and still sends its work', async ({
  organization,
  openPhone,
}) => {
  const { admin, assessor } = organization;
  const phone = await openPhone(assessor);
  await simulateNewerServer(phone, '/sync', 'destroyed');
  const pullRequest = phone.waitForRequest(/\/sync/);
  await submitAssessment({ ...organization, assessor: admin }, { designation: 'destroyed' });
  await expect(getVisibleText(phone, 'Update Aftermark')).toBeVisible();
  expect((await pullRequest).headers()['aftermark-client']).toMatch(/^phone\/\d/);

  await startAssessment(phone, { street: '9 Mill St' });
  await takePhotos(phone, 1);
  await submitAssessmentForm(phone);

  await expect
    .poll(() => assessor.client.listAssessments())
    .toMatchObject({ assessments: [{ photos: [{ remoteKey: expect.any(String) }] }] });
  await getSyncBadge(phone).click();
  await expect(getVisibleText(phone, 'Nothing is waiting')).toBeVisible();
  await expect(getVisibleText(phone, 'Update Aftermark')).toBeVisible();
  await expect(phone.getByText(/^Offline\./)).toHaveCount(0);
  await phone.unrouteAll({ behavior: 'wait' });
});

test('an unreadable first pull does not say that no incident is open', async ({
  organization: { assessor, incident },
  openPhone,
}) => {
  const phone = await openPhone(null);
  await simulateNewerServer(phone, '/sync', incident.hazardType);

  await signIn(phone, assessor.user.email, assessor.password);

  await expect(getVisibleText(phone, 'Update Aftermark')).toBeVisible();
  await expect(phone.getByText('No open incident')).toHaveCount(0);
  await phone.unrouteAll({ behavior: 'wait' });
});

test('a dashboard that cannot read a response offers a reload', async ({
  organization,
  openDashboard,
}) => {
  const { street } = await submitAssessment(organization, { designation: 'destroyed' });
  const page = await openDashboard(organization.reviewer, 'assessments');
  await simulateNewerServer(page, '/incidents', organization.incident.hazardType);
  const incidentRequest = page.waitForRequest('**/incidents');
  await page.reload();

  const banner = page.getByRole('status').filter({ hasText: 'Update Aftermark' });
  await expect(banner).toBeVisible();
  expect((await incidentRequest).headers()['aftermark-client']).toMatch(/^dashboard\/\d/);
  await expectAccessible(page);

  await page.unrouteAll({ behavior: 'wait' });
  await banner.getByRole('button', { name: 'Reload' }).click();
  await expect(page.getByText(street!)).toBeVisible();
  await expect(banner).toBeHidden();
});
