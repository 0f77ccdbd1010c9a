import { readFile } from 'node:fs/promises';
import { submitAssessment } from '../support/api/assessmentWrites';
import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import {
  getAssessmentCard,
  getVisibleText,
  startAssessment,
  submitAssessmentForm,
} from './support/form';
import { disconnectPhone, getSyncBadge } from './support/home';
import { getButton } from './support/locators';
import { openTab, setControls, signIn } from './support/phone';

test('a cold start without a network opens Home with the stored records', async ({
  organization,
  openPhone,
}) => {
  await submitAssessment(organization, { street: '3 Ferry Ln' });
  const phone = await openPhone(organization.assessor);
  await disconnectPhone(phone);
  await phone.reload();
  await expect(getAssessmentCard(phone, '3 Ferry Ln')).toBeVisible();
  await expect(getVisibleText(phone, 'Offline. Your work is saved on this phone.')).toBeVisible();
  await expect(getButton(phone, 'New assessment')).toBeEnabled();
});

test('sign-out warns with the number of unsynced items, which survive until the next sign-in', async ({
  organization: { assessor },
  openPhone,
}) => {
  const phone = await openPhone(assessor);
  await disconnectPhone(phone);
  await startAssessment(phone, { street: '48 Canal St' });
  await submitAssessmentForm(phone);
  await startAssessment(phone, { street: '9 Depot Sq' });
  await getButton(phone, 'Back').click();

  await getSyncBadge(phone).click();
  await expect(getAssessmentCard(phone, '48 Canal St')).toContainText('not sent yet');
  await expect(getVisibleText(phone, 'No connection to the server.')).toBeVisible();
  await expectNoSeriousViolations(phone);
  await getButton(phone, 'Back').click();

  await openTab(phone, 'Settings');
  await getButton(phone, 'Sign out').click();
  await expect(phone.getByRole('dialog')).toContainText('2 unsynced items, including 1 draft');
  await expectNoSeriousViolations(phone);
  await getButton(phone, 'Sign out anyway').click();
  await expect(getVisibleText(phone, 'Signing in needs a connection.')).toBeVisible();
  await expect(getVisibleText(phone, 'License active until')).toBeVisible();
  await expectNoSeriousViolations(phone);

  await setControls(phone, { network: 'wifi' });
  await expect(getVisibleText(phone, 'Signing in needs a connection.')).toBeHidden();
  await signIn(phone, assessor.user.email, assessor.password);
  await expect(getAssessmentCard(phone, '9 Depot Sq')).toContainText('Draft');
  await expect(getSyncBadge(phone)).toContainText('All synced');
  expect((await assessor.client.listAssessments()).assessments).toMatchObject([
    { street: '48 Canal St' },
  ]);
});

test('the tabs follow a role change, and a deactivated member is signed out', async ({
  organization: { admin, assessor },
  openPhone,
}) => {
  const phone = await openPhone(assessor);
  const params = { id: assessor.user.id };
  const tabs = phone.getByRole('tab');
  await expect(tabs).toHaveText([/Home/, /Streets/, /Map/, /Settings/]);

  await admin.client.updateUser({ params, body: { role: 'reviewer' } });
  await expect(tabs).toHaveText([/Review/, /Map/, /Settings/]);
  await admin.client.updateUser({ params, body: { role: 'admin' } });
  await expect(tabs).toHaveText([/Home/, /Streets/, /Review/, /Map/, /Admin/, /Settings/]);

  await admin.client.updateUser({ params, body: { active: false } });
  await expect(getVisibleText(phone, 'You were signed out')).toBeVisible();
});

test('the theme and the photo upload setting survive a restart', async ({
  organization,
  openPhone,
}) => {
  const phone = await openPhone(organization.assessor);
  await openTab(phone, 'Settings');
  await expectNoSeriousViolations(phone);
  await phone.getByRole('radio', { name: 'Wi-Fi only' }).click();
  await phone.getByRole('radio', { name: 'Dark' }).click();

  await phone.reload();
  await openTab(phone, 'Settings');
  await expect(phone.getByRole('radio', { name: 'Wi-Fi only' })).toBeChecked();
  await expect(getButton(phone, 'Sync now')).toHaveCSS('background-color', 'rgb(97, 166, 250)');
  await expectNoSeriousViolations(phone);
});

test('shared diagnostics hold no personal data', async ({ organization, openPhone }) => {
  const { email, displayName } = organization.assessor.user;
  const privateFields = { street: '3 Ferry Ln', contactName: 'Ana Peña' };
  await submitAssessment(organization, privateFields);
  const phone = await openPhone(organization.assessor);
  await openTab(phone, 'Settings');
  await phone.getByRole('button', { name: 'Diagnostics' }).click();
  await expect(getVisibleText(phone, 'App version')).toBeVisible();
  await expectNoSeriousViolations(phone);

  const download = phone.waitForEvent('download');
  await getButton(phone, 'Share diagnostics').click();
  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toContain('App version');
  for (const value of [email, displayName, ...Object.values(privateFields)])
    expect(text).not.toContain(value);
});

test('a database that does not open gives a recoverable error and loses nothing', async ({
  organization,
  openPhone,
}) => {
  await submitAssessment(organization, { street: '3 Ferry Ln' });
  const phone = await openPhone(organization.assessor);
  await disconnectPhone(phone);
  const keychainEntry = await phone.evaluate(() => {
    const entry = Object.entries<string>(localStorage).find(([name]) =>
      name.includes(':keychain:key.'),
    )!;
    localStorage.removeItem(entry[0]);
    return entry;
  });
  await phone.reload();
  await expect(getVisibleText(phone, 'Your saved work could not be opened')).toBeVisible();
  await getButton(phone, 'Retry').click();
  await expect(phone.getByRole('alert')).toHaveText('It still could not be opened.');
  await expectNoSeriousViolations(phone);

  await phone.evaluate(entry => localStorage.setItem(...entry), keychainEntry);
  await getButton(phone, 'Retry').click();
  await expect(getAssessmentCard(phone, '3 Ferry Ln')).toBeVisible();
});
