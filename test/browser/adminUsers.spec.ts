import { randomUUID } from 'node:crypto';
import { submitForm } from '../support/api/signIn';
import { REFUSED_DOMAIN } from '../support/server/smtpInbox';
import { expectNoSeriousViolations } from './support/accessibility';
import { inviteUser, openAdminList } from './support/admin';
import { expect, test } from './support/fixtures';
import { getTextField, getVisibleText } from './support/form';
import { confirmAction, disconnectPhone, getHeading } from './support/home';
import { getButton } from './support/locators';
import { setControls } from './support/phone';

test('a list gets a result for each entry, and an invitation can be resent and revoked', async ({
  server,
  organization,
  openPhone,
}) => {
  const email = `ana-${randomUUID().slice(0, 8)}@example.org`;
  const phone = await openPhone(organization.admin);
  await openAdminList(phone, 'Users');
  await inviteUser(phone, 'ana@example', 'Reviewer');
  await expect(phone.getByRole('alert')).toHaveText(
    'Enter an e-mail address like name@example.com.',
  );

  await getTextField(phone, 'E-mail addresses').fill(
    `Ana <${email.toUpperCase()}>; ${organization.assessor.user.email}; lee@${REFUSED_DOMAIN}; Sam Ortiz`,
  );
  await getButton(phone, 'Send invitations').click();
  await expect(phone.getByText('1 of 4 sent. 2 need your attention.')).toBeVisible();
  await expect(getVisibleText(phone, '550 No such mailbox')).toBeVisible();
  await expect(phone.getByText('Already a member')).toBeVisible();
  await expectNoSeriousViolations(phone);

  await getButton(phone, 'Done').click();
  const card = phone.getByRole('button', { name: email });
  await expect(card).toContainText(/Reviewer.*Invited/);
  await expectNoSeriousViolations(phone);
  const firstMessage = await server.inbox.waitForMessage(email);

  await card.click();
  await getButton(phone, 'Resend invitation').click();
  const { link } = await server.inbox.waitForMessage(email);
  expect(link).not.toBe(firstMessage.link);

  await confirmAction(phone, 'Revoke invitation');
  await expect(getHeading(phone, 'Users')).toBeVisible();
  await expect(card).toBeHidden();
  expect((await fetch(link)).ok).toBe(false);
});

test('an admin is warned before deactivating a member with unsent work', async ({
  organization: { admin, assessor },
  openPhone,
}) => {
  await assessor.client.reportDevice({
    params: { id: randomUUID() },
    body: {
      model: 'Pixel 8',
      appVersion: '1.0.0',
      draftCount: 0,
      unsentAssessmentCount: 3,
      unsentPhotoCount: 7,
    },
  });
  const phone = await openPhone(admin);
  const card = phone.getByRole('button', { name: assessor.user.email });
  await openAdminList(phone, 'Users');
  await expect(card).toContainText(/Last synced.*3 assessments, 7 photos/);

  await card.click();
  await getButton(phone, 'Deactivate').click();
  const dialog = phone.getByRole('dialog');
  await expect(dialog).toContainText('unsent work (3 assessments, 7 photos)');
  await getButton(dialog, 'Deactivate').click();
  await expect(getButton(phone, 'Reactivate')).toBeVisible();
  await expect(assessor.client.getLicense()).rejects.toMatchObject({ statusCode: 401 });
  await expectNoSeriousViolations(phone);

  await getButton(phone, 'Reactivate').click();
  await expect(getButton(phone, 'Deactivate')).toBeVisible();
  await phone.getByRole('radio', { name: 'Reviewer' }).click();
  await getButton(phone, 'Save role').click();
  await expect(card).toContainText('Reviewer');
});

test('the last admin can be neither deactivated nor given another role', async ({
  organization,
  openPhone,
}) => {
  const phone = await openPhone(organization.admin);
  await openAdminList(phone, 'Users');
  await phone.getByRole('button', { name: '(you)' }).click();
  await confirmAction(phone, 'Deactivate');
  await expect(phone.getByRole('alert')).toContainText('This is the last administrator.');
  await getButton(phone, 'Cancel').click();

  await phone.getByRole('radio', { name: 'Assessor' }).click();
  await getButton(phone, 'Save role').click();
  await expect(phone.getByRole('dialog')).toContainText('Give up your own administrator role?');
  await getButton(phone, 'Save anyway').click();
  await expect(phone.getByRole('alert')).toContainText('This is the last administrator.');
});

test('the user list says that it needs a connection, and loads when that returns', async ({
  organization,
  openPhone,
}) => {
  const phone = await openPhone(organization.admin);
  await disconnectPhone(phone);
  await openAdminList(phone, 'Users');
  await expect(getHeading(phone, 'This needs a connection')).toBeVisible();
  await setControls(phone, { network: 'cellular' });
  await expect(phone.getByRole('button', { name: '@example.org' })).toHaveCount(3);
});

test('the open user list shows an accepted invitation', async ({
  server,
  organization: { admin },
  openPhone,
}) => {
  const email = `${randomUUID()}@example.org`;
  await admin.client.inviteUser({ body: { email, role: 'assessor' } });
  const phone = await openPhone(admin);
  await openAdminList(phone, 'Users');
  const card = phone.getByRole('button', { name: email });
  await expect(card).toContainText('Invited');

  const { link } = await server.inbox.waitForMessage(email);
  await submitForm(await fetch(link), { name: 'Ana Peña', password: randomUUID() });

  await expect(card).toContainText('Ana Peña');
  await expect(card).not.toContainText('Invited');
});
