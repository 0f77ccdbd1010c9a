import { createApiClient } from '@aftermark/api-client';
import { expect, onTestFinished, test } from 'vitest';
import { startSmtpInbox } from '../../../test/support/server/smtpInbox';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '../../../test/support/server/testServer';
import { deleteExpiredCredentials } from '../auth/deleteExpiredCredentials';

const POLL_OPTIONS = { timeout: 30_000 };

async function startServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}

async function listAttemptCounts({ pool }: TestServer): Promise<number[]> {
  return (await pool.query('SELECT attempt_count FROM mail_outbox')).rows.map(
    row => row.attempt_count,
  );
}

test('an SMTP outage loses no invitation', async () => {
  const server = await startServer();
  const { admin } = await server.createOrganization('Doña Ana County');
  await server.inbox.close();
  await admin.client.inviteUser({ body: { email: 'ana@example.org', role: 'assessor' } });
  await expect
    .poll(async () => (await listAttemptCounts(server))[0], POLL_OPTIONS)
    .toBeGreaterThan(1);

  const fetchInvitee = async () =>
    (await admin.client.listUsers()).users.find(({ email }) => email === 'ana@example.org');
  expect((await fetchInvitee())?.invitationFailure).toContain('keeps trying');

  const inbox = await startSmtpInbox(server.inbox.port);
  onTestFinished(inbox.close);
  const message = await inbox.waitForMessage('ana@example.org');
  expect(message.subject).toBe('Join Doña Ana County on Aftermark');
  expect((await fetch(message.link)).status).toBe(200);
  await expect
    .poll(fetchInvitee, POLL_OPTIONS)
    .toMatchObject({ isInvitationQueued: false, invitationFailure: null });
});

test('two instances deliver each message once and keep no copy of its link', async () => {
  const server = await startServer();
  const secondInstance = await startServer({
    database: server.database,
    settings: { smtpUrl: server.inbox.url },
  });
  const { admin } = await server.createOrganization();
  const clients = [
    admin.client,
    createApiClient({ baseUrl: secondInstance.url, getToken: () => admin.token }),
  ];
  const emails = Array.from({ length: 10 }, (_, index) => `member${index}@example.org`);
  await Promise.all(
    emails.map((email, index) =>
      clients[index % 2]!.inviteUser({ body: { email, role: 'assessor' } }),
    ),
  );
  await expect.poll(() => listAttemptCounts(server), POLL_OPTIONS).toEqual([]);
  expect(server.inbox.messages.map(({ to }) => to).sort()).toEqual(emails);
});

test('the cleanup deletes undelivered mail once its link has expired', async () => {
  const server = await startServer();
  const { admin } = await server.createOrganization();
  await server.inbox.close();
  await admin.client.inviteUser({ body: { email: 'ana@example.org', role: 'assessor' } });
  await deleteExpiredCredentials(server.pool);
  expect(await listAttemptCounts(server)).toHaveLength(1);

  await server.pool.query('UPDATE one_time_tokens SET expires_at = now()');
  await deleteExpiredCredentials(server.pool);
  expect(await listAttemptCounts(server)).toEqual([]);
});
