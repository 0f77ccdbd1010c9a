import { DAY_MS } from '@aftermark/domain';
import { updateLicense } from '../../server/src/organizations/organizationQueries';
import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import {
  getAssessmentCard,
  getVisibleText,
  startAssessment,
  submitAssessmentForm,
} from './support/form';
import { disconnectPhone, getHeading, getSyncBadge } from './support/home';
import { getButton } from './support/locators';
import { openTab, setControls, signIn } from './support/phone';

test('acceptance check 9: an expired license disables New assessment and keeps local records', async ({
  server,
  organization,
  openPhone,
}) => {
  const phone = await openPhone(organization.assessor);
  await disconnectPhone(phone);
  await startAssessment(phone, { street: '48 Canal St' });
  await submitAssessmentForm(phone);

  await updateLicense(server.pool, organization.id, { licenseStatus: 'expired' });
  await setControls(phone, { network: 'wifi' });
  await expect(getHeading(phone, 'License required')).toBeVisible();
  await expect(getVisibleText(phone, 'License expired')).toBeVisible();
  await getButton(phone, 'Retry').click();
  await expect(phone.getByRole('alert')).toContainText('The license is not active');
  await expectNoSeriousViolations(phone);

  await getButton(phone, 'View my assessments').click();
  await expect(getButton(phone, 'New assessment')).toBeDisabled();
  await expect(getAssessmentCard(phone, '48 Canal St')).toContainText('Waiting to sync');

  await getButton(phone, 'Check license').click();
  await updateLicense(server.pool, organization.id, { licenseStatus: 'active' });
  await getButton(phone, 'Retry').click();
  await expect(getButton(phone, 'New assessment')).toBeEnabled();
  await expect(getSyncBadge(phone)).toContainText('All synced');
  const { assessments } = await organization.reviewer.client.listAssessments();
  expect(assessments).toMatchObject([{ street: '48 Canal St' }]);
});

test('signing in with a suspended license opens License required', async ({
  server,
  organization,
  openPhone,
}) => {
  await updateLicense(server.pool, organization.id, { licenseStatus: 'suspended' });
  const phone = await openPhone(null);
  await signIn(phone, organization.assessor.user.email, organization.assessor.password);
  await expect(getHeading(phone, 'License required')).toBeVisible();
  await expect(getVisibleText(phone, 'License suspended')).toBeVisible();
});

test('on day 8 offline the app opens and captures, and syncs after the next license check', async ({
  organization,
  openPhone,
}) => {
  const phone = await openPhone(organization.assessor);
  await disconnectPhone(phone);
  await setControls(phone, { clockOffsetMs: 8 * DAY_MS });
  await phone.reload();
  await expect(getVisibleText(phone, 'License check overdue')).toBeVisible();

  await startAssessment(phone, { street: '7 Quarry Rd' });
  await submitAssessmentForm(phone);
  await expect(getSyncBadge(phone)).toContainText('1 waiting to sync');

  await setControls(phone, { network: 'cellular' });
  await expect(getSyncBadge(phone)).toContainText('All synced');
  await expect(getVisibleText(phone, 'License check overdue')).toBeHidden();
});

test('Settings gives notice of a license that expires within 30 days', async ({
  server,
  organization,
  openPhone,
}) => {
  const licenseExpiresAt = new Date(Date.now() + 12 * DAY_MS).toISOString();
  await updateLicense(server.pool, organization.id, { licenseStatus: 'active', licenseExpiresAt });
  const phone = await openPhone(organization.reviewer);
  await openTab(phone, 'Settings');
  await expect(getVisibleText(phone, 'The license expires in 12 days.')).toBeVisible();
});
