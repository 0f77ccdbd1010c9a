import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { runCli } from '../support/server/runCli';
import { addIncident, addMunicipality, inviteUser, openAdminList } from './support/admin';
import { expect, test as base } from './support/fixtures';
import { getAssessmentCard, startAssessment, submitAssessmentForm } from './support/form';
import { getHeading } from './support/home';
import { getButton } from './support/locators';
import { signIn } from './support/phone';

// A distinct worker fixture gives this file its own worker, and with it a database of its own.
const test = base.extend<object, { emptyDatabaseUrl: string }>({
  emptyDatabaseUrl: [({ server }, use) => use(server.database.url), { scope: 'worker' }],
});

test('a county goes from create-organization through the invitation e-mails to a first approved record', async ({
  server,
  emptyDatabaseUrl,
  openPage,
  openPhone,
}) => {
  async function acceptInvitationAndSignIn(email: string, name: string): Promise<Page> {
    const password = randomUUID();
    const page = await openPage();
    await page.goto((await server.inbox.waitForMessage(email)).link);
    await page.getByLabel('Your name').fill(name);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await getButton(page, 'Accept invitation').click();
    await expect(page.getByText('You have joined')).toBeVisible();
    const phone = await openPhone(null);
    await signIn(phone, email, password);
    return phone;
  }

  expect((await server.pool.query('SELECT FROM organizations')).rowCount).toBe(0);
  await runCli(
    'create-organization --name Alder --jurisdiction Alder --admin-email grace@example.org --license-expires 2999-06-30',
    { DATABASE_URL: emptyDatabaseUrl, PUBLIC_URL: server.url },
  );

  const adminPhone = await acceptInvitationAndSignIn('grace@example.org', 'Grace Okafor');
  await addIncident(adminPhone, 'August Storm');
  await openAdminList(adminPhone, 'Municipalities');
  await expect(getHeading(adminPhone, 'No municipalities yet')).toBeVisible();
  await addMunicipality(adminPhone, 'Millbrook');
  await expect(getHeading(adminPhone, 'Municipalities')).toBeVisible();
  await getButton(adminPhone, 'Back').click();
  await openAdminList(adminPhone, 'Users');
  await inviteUser(adminPhone, 'dana@example.org', 'Assessor');
  await getButton(adminPhone, 'Done').click();
  await inviteUser(adminPhone, 'priya@example.org', 'Reviewer');

  const assessorPhone = await acceptInvitationAndSignIn('dana@example.org', 'Dana Whitfield');
  await startAssessment(assessorPhone, { street: '52 Canal St' });
  await submitAssessmentForm(assessorPhone);

  const reviewerPhone = await acceptInvitationAndSignIn('priya@example.org', 'Priya Raman');
  await getAssessmentCard(reviewerPhone, '52 Canal St').click();
  await getButton(reviewerPhone, 'Approve').click();
  await expect(getAssessmentCard(assessorPhone, '52 Canal St')).toContainText(
    /Millbrook.*Approved/,
  );
});
