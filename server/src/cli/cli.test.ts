import { createApiClient } from '@aftermark/api-client';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { signIn, submitForm } from '../../../test/support/api/signIn';
import { runCli } from '../../../test/support/server/runCli';
import { createTestDatabase } from '../../../test/support/server/testDatabase';
import { useTestServer } from '../../../test/support/server/useTestServer';

const server = await useTestServer();
const settings = { DATABASE_URL: server.database.url, PUBLIC_URL: server.url };

test('migrate applies each migration once', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  expect((await runCli('migrate', { DATABASE_URL: database.url })).stdout).toContain(
    'Applied 0001_accounts',
  );
  expect((await runCli('migrate', { DATABASE_URL: database.url })).stdout).toBe(
    'The database is up to date.\n',
  );
});

test('create-organization invites an admin, and set-license applies to their next request', async () => {
  const credentials = { email: 'chief@example.org', password: randomUUID() };
  const { stdout } = await runCli(
    'create-organization --name Alder --jurisdiction Alder --admin-email Chief@Example.org --license-expires 2999-06-30',
    settings,
  );
  const { organizationId, ...rest } = JSON.parse(stdout);
  const { link } = await server.inbox.waitForMessage(credentials.email);
  expect(rest).toEqual({ invitationUrl: link });

  await submitForm(await fetch(link), { name: 'Chief', password: credentials.password });
  const token = await signIn(server.url, credentials);
  const client = createApiClient({ baseUrl: server.url, getToken: () => token });
  expect(await client.getSession()).toMatchObject({
    user: { role: 'admin' },
    organization: { id: organizationId, licenseExpiresAt: '2999-06-30T23:59:59.000Z' },
  });

  await runCli(`set-license --organization ${organizationId} --status suspended`, settings);
  await expect(client.getLicense()).rejects.toMatchObject({ code: 'license_expired' });
  expect(JSON.parse((await runCli('list-organizations', settings)).stdout)).toContainEqual(
    (await client.getSession()).organization,
  );
});

test('create-invitation replaces an open invitation and prints its URL', async () => {
  const { id, admin } = await server.createOrganization();
  await admin.client.inviteUser({ body: { email: 'ana@example.org', role: 'assessor' } });
  const { stdout } = await runCli(
    `create-invitation --organization ${id} --email ana@example.org --role reviewer`,
    settings,
  );
  expect(await (await fetch(stdout)).text()).toContain('<dd>Reviewer</dd>');
});

test.each([
  ['--status active', 'No organization has the id'],
  [
    '--status active --expires 06/30/2030',
    "--expires <YYYY-MM-DD>' argument '06/30/2030' is invalid",
  ],
])('set-license %s fails with the cause', async (options, message) => {
  await expect(
    runCli(`set-license --organization ${randomUUID()} ${options}`, settings),
  ).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});
