import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { openSignInPage } from '../support/api/signIn';
import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

async function fillAndSubmit(page: Page, values: Record<string, string>, buttonName: string) {
  for (const [label, value] of Object.entries(values)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
  await page.getByRole('button', { name: buttonName }).click();
}

async function expectAccessiblePage(page: Page, text: string) {
  await expect(page.getByText(text)).toBeVisible();
  await page.waitForLoadState();
  await expectNoSeriousViolations(page);
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(
    page.viewportSize()!.width,
  );
}

const APPEARANCES = [
  { colorScheme: 'light', viewport: { width: 1280, height: 800 } },
  { colorScheme: 'dark', viewport: { width: 320, height: 640 } },
] as const;

for (const appearance of APPEARANCES) {
  test(`a member joins, forgets the password and resets it (${appearance.colorScheme})`, async ({
    server,
    organization,
    openPage,
  }) => {
    const email = `ana-${randomUUID().slice(0, 8)}@example.org`;
    await organization.admin.client.inviteUser({ body: { email, role: 'reviewer' } });
    const invitation = await server.inbox.waitForMessage(email);
    const page = await openPage(appearance);
    await page.goto(invitation.link);
    await fillAndSubmit(page, {}, 'Accept invitation');
    await expectAccessiblePage(page, 'Enter your name.');
    await fillAndSubmit(
      page,
      { 'Your name': 'Ana Peña', Password: randomUUID() },
      'Accept invitation',
    );
    await expectAccessiblePage(page, 'You have joined');
    await page.goto(invitation.link);
    await expectAccessiblePage(page, 'This link has expired');

    await page.goto('/auth/dashboard');
    await fillAndSubmit(page, { 'E-mail': email, Password: randomUUID() }, 'Sign in');
    await expectAccessiblePage(page, 'The e-mail address or password is incorrect.');
    await page.getByRole('link', { name: 'Forgot your password?' }).click();
    await expectAccessiblePage(page, 'Reset your password');
    await fillAndSubmit(page, { 'E-mail': email }, 'Send reset link');
    await expectAccessiblePage(page, 'Check your inbox');

    await page.goto((await server.inbox.waitForMessage(email)).link);
    await expectAccessiblePage(page, 'Choose a new password');
    await fillAndSubmit(page, { 'New password': randomUUID() }, 'Change password');
    await expectAccessiblePage(page, 'Password changed');
  });

  test(`a reviewer of two counties chooses one and returns to the app (${appearance.colorScheme})`, async ({
    server,
    organization,
    openPage,
  }) => {
    const { user, password } = organization.reviewer;
    const other = await server.createOrganization('Orange County Emergency Management');
    await server.createMember(other.id, 'reviewer', { email: user.email });
    const page = await openPage(appearance);
    await page.goto((await openSignInPage(server.url)).page.url);
    await fillAndSubmit(page, { 'E-mail': user.email, Password: password }, 'Sign in');
    await expectAccessiblePage(page, 'Choose an organization');

    // The browser makes this request only if the content security policy allows the redirect.
    const callback = page.waitForRequest(/^aftermark:/);
    await page.getByRole('button', { name: 'Orange County' }).click();
    expect((await callback).url()).toMatch(/^aftermark:\/\/auth\/callback\?code=.+&state=.+/);
  });
}

test('sign-in works without JavaScript', async ({ organization, openPage }) => {
  const { user, password } = organization.admin;
  const page = await openPage({ javaScriptEnabled: false });
  await page.goto('/auth/dashboard?return_to=/dashboard/team');
  await fillAndSubmit(page, { 'E-mail': user.email, Password: password }, 'Sign in');
  await expect(page).toHaveURL('/dashboard/team');
  expect(await (await page.request.post('/auth/session')).json()).toMatchObject({ user });
});
