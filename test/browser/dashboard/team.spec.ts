import { randomUUID } from 'node:crypto';
import { REFUSED_DOMAIN } from '../../support/server/smtpInbox';
import { expectAccessible, getBodyRows, selectMenuItem } from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

test('invites a pasted list by keyboard, shows each result and revokes an invitation', async ({
  server,
  organization,
  openDashboard,
}) => {
  const email = `${randomUUID()}@example.org`;
  const page = await openDashboard(organization.admin, 'team');
  await expect(getBodyRows(page, 'Members')).toHaveCount(3);

  // The first Tab stop is "Skip to content", and the first one after it is "Invite members".
  for (const key of ['Tab', 'Enter', 'Tab', 'Enter']) await page.keyboard.press(key);
  const field = page.getByLabel('E-mail addresses');
  await expect(field).toBeFocused();
  await field.fill(
    `"Peña, Ana" <${email}>; ${organization.assessor.user.email.toUpperCase()}; lee@${REFUSED_DOMAIN}; sam@example`,
  );
  await expect(field).toHaveAccessibleDescription(/3 addresses found. 1 entry has no valid/);
  await expectAccessible(page);
  for (const key of ['Tab', 'ArrowDown', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByRole('list', { name: 'Results' }).getByRole('listitem')).toHaveText([
    /sam@example.*Not an address/,
    /550 No such mailbox.*Not delivered/,
    /Already a member/,
    `${email}Sent`,
  ]);
  await expectAccessible(page);

  await getButton(page, 'Correct 1 entry').click();
  await expect(field).toHaveValue('sam@example');
  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('row', { name: email })).toContainText('Reviewer');
  await expect(page.getByRole('row', { name: REFUSED_DOMAIN })).toContainText('Not delivered');
  await expect(getButton(page, 'Invite members')).toBeFocused();
  expect((await server.inbox.waitForMessage(email)).link).toContain('/auth/invitation');

  await selectMenuItem(page, `Actions for ${email}`, 'Revoke invitation');
  await getButton(page, 'Revoke').click();
  await expect(page.getByRole('row', { name: email })).toBeHidden();
});

test('warns of unsent work before deactivating a member, and reactivates them', async ({
  organization: { admin, assessor },
  openDashboard,
}) => {
  await assessor.client.reportDevice({
    params: { id: randomUUID() },
    body: {
      model: 'iPhone 15',
      appVersion: '1.0.0',
      draftCount: 1,
      unsentAssessmentCount: 2,
      unsentPhotoCount: 5,
    },
  });
  const page = await openDashboard(admin, 'team');
  const menuName = `Actions for ${assessor.user.displayName}`;
  const row = page.getByRole('row', { name: assessor.user.email });
  await expect(row).toContainText('Unsent: 2 assessments, 5 photos, 1 draft');
  await expectAccessible(page);

  await selectMenuItem(page, menuName, 'Deactivate');
  await expect(page.getByRole('dialog')).toContainText(
    'unsent work (2 assessments, 5 photos, 1 draft)',
  );
  await getButton(page, 'Deactivate').click();
  await expect(row).toContainText('Deactivated');

  await selectMenuItem(page, menuName, 'Reactivate');
  await expect(row).not.toContainText('Deactivated');
});

test("changes a role, but not the last admin's", async ({
  organization: { admin, assessor },
  openDashboard,
}) => {
  const page = await openDashboard(admin, 'team');

  for (const { user } of [assessor, admin]) {
    await selectMenuItem(page, `Actions for ${user.displayName}`, 'Change role');
    await page.getByRole('radio', { name: 'Reviewer' }).check();
    await getButton(page, 'Save').click();
  }

  await expect(page.getByRole('dialog')).toContainText('Give up your own administrator role?');
  await getButton(page, 'Save anyway').click();
  await expect(page.getByRole('dialog')).toContainText('This is the last administrator.');
  await page.keyboard.press('Escape');
  await expect(getButton(page, `Actions for ${admin.user.displayName}`)).toBeFocused();
  await expect(page.getByRole('row', { name: assessor.user.email })).toContainText('Reviewer');
});
