import { expect } from '@playwright/test';
import { expectNoSeriousViolations } from './support/accessibility';
import {
  expectHome,
  fillSection,
  getAssessmentCard,
  getSection,
  getSectionHeader,
  getVisibleText,
  startAssessment,
  submitAssessmentForm,
} from './support/form';
import { getHeading, getSyncBadge } from './support/home';
import { getButton } from './support/locators';
import { signIn } from './support/phone';
import { test } from './support/street';

test('a refused record shows the reason on its field, and is corrected and sent', async ({
  openPhoneOnStreet,
  waitForRecords,
}) => {
  const phone = await openPhoneOnStreet();
  // The phone and the server share one schema, so only an altered request is refused.
  await phone.route('**/assessments/*', route =>
    route.continue({ postData: route.request().postData()?.replace('8025550142', '802') }),
  );
  await startAssessment(phone, { street: '9 Canal St' });
  await fillSection(phone, 'Contact', { Phone: '8025550142' });
  await submitAssessmentForm(phone);
  await expect(getAssessmentCard(phone, '9 Canal St')).toContainText('Not accepted');
  await expect(getSyncBadge(phone)).toContainText('1 needs your attention');

  await getAssessmentCard(phone, '9 Canal St').click();
  await expect(phone.getByRole('alert')).toContainText('Not accepted by the server');
  await expect(getSectionHeader(phone, 'Contact')).toContainText('10');
  await expectNoSeriousViolations(phone);
  await fillSection(phone, 'Contact', { Phone: '8025550199' });
  await submitAssessmentForm(phone);
  expect(await waitForRecords(1)).toMatchObject([
    { contactPhone: '8025550199', statusEvents: [{}] },
  ]);
  await expect(getSyncBadge(phone)).toContainText('All synced');
});

test('a sign-in that loses the connection says so, and the next attempt works', async ({
  organization: { assessor },
  openPhone,
}) => {
  const phone = await openPhone(null);
  await phone.route(/\/auth\/(token|session)$/, route => route.abort());
  await signIn(phone, assessor.user.email, assessor.password);
  await expect(phone.getByRole('alert')).toContainText(/Sign-in failed.*Can’t reach the server/);
  await expectNoSeriousViolations(phone);

  await phone.unrouteAll();
  await signIn(phone, assessor.user.email, assessor.password);
  await expectHome(phone);
});

test('a render error stays on its screen, which offers Go back and Retry', async ({
  organization,
  openPhone,
}) => {
  const phone = await openPhone(organization.assessor, { locationPermission: 'denied' });
  // The form formats the latitude of its default pin while it renders.
  const restoreToFixed = await phone.evaluateHandle(lat => {
    const { toFixed } = Number.prototype;
    Number.prototype.toFixed = function (this: number, digitCount) {
      if (Number(this) === lat) throw new Error('injected render error');
      return toFixed.call(this, digitCount);
    };
    return () => void (Number.prototype.toFixed = toFixed);
  }, organization.municipality.lat);
  await getButton(phone, 'New assessment').click();
  await expect(getHeading(phone, 'This screen ran into a problem')).toBeVisible();
  await expectNoSeriousViolations(phone);
  await getButton(phone, 'Go back').click();

  await getButton(phone, 'New assessment').click();
  await expect(getVisibleText(phone, 'Your saved work is safe.')).toBeVisible();
  await restoreToFixed.evaluate(restore => restore());
  await getButton(phone, 'Retry').click();
  await expect(getSection(phone, 'Location')).toBeVisible();
});
