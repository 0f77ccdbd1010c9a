import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import type { SMTPServerOptions } from 'smtp-server';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { startSmtpInbox } from '../../../test/support/server/smtpInbox';
import { createTestDatabase } from '../../../test/support/server/testDatabase';
import { startTestServer } from '../../../test/support/server/testServer';

const POLL_OPTIONS = { timeout: 30_000 };
const RECIPIENT = 'ana@example.org';
const PASSWORD = `p@ss/${randomUUID()}`;
/** The IPv4-mapped form of 127.0.0.1, to which the server applies the rules for a remote relay. */
const REMOTE_HOST = '[::ffff:127.0.0.1]';
const WITHOUT_STARTTLS = { disabledCommands: ['STARTTLS'] };

const database = await createTestDatabase();
afterAll(database.drop);

function createRefusal(responseCode: number, message: string) {
  return Object.assign(new Error(message), { responseCode });
}

/** Sends an invitation through a relay that has a self-signed certificate and takes AUTH without TLS. */
async function sendInvitation({
  scheme = 'smtp',
  host = REMOTE_HOST,
  password = '',
  query = '',
  relayOptions = {} as SMTPServerOptions,
}) {
  const commands: { name: string; isEncrypted: boolean }[] = [];
  const inbox = await startSmtpInbox(0, {
    secure: scheme === 'smtps',
    disabledCommands: [],
    authOptional: true,
    allowInsecureAuth: true,
    onAuth(credentials, { secure }, callback) {
      commands.push({ name: 'AUTH', isEncrypted: secure });
      if (credentials.password === PASSWORD) callback(null, { user: credentials.username });
      else callback(createRefusal(535, 'Authentication failed'));
    },
    onMailFrom(_address, { secure }, callback) {
      commands.push({ name: 'MAIL', isEncrypted: secure });
      callback();
    },
    ...relayOptions,
  });
  onTestFinished(inbox.close);
  const logLines: string[] = [];
  const userInfo = password && `aftermark:${encodeURIComponent(password)}@`;
  const server = await startTestServer({
    database,
    logger: pino({ level: 'warn' }, { write: line => logLines.push(line) }),
    settings: { smtpUrl: `${scheme}://${userInfo}${host}:${inbox.port}${query}` },
  });
  onTestFinished(async () => {
    await server.pool.query('DELETE FROM mail_outbox');
    await server.close();
    expect(logLines.join()).not.toMatch(new RegExp(`${RECIPIENT}|${PASSWORD.slice(-12)}|token=`));
  });
  const { client } = (await server.createOrganization()).admin;
  await client.inviteUser({ body: { email: RECIPIENT, role: 'assessor' } });

  const fetchFailure = async () =>
    (await client.listUsers()).users.find(({ email }) => email === RECIPIENT)!.invitationFailure;
  async function waitForFailure() {
    await expect.poll(fetchFailure, POLL_OPTIONS).not.toBeNull();
    return { adminText: await fetchFailure(), loggedReason: JSON.parse(logLines[0]!).reason };
  }
  return { server, inbox, commands, fetchFailure, waitForFailure };
}

describe('encryption', () => {
  test.for([
    ['STARTTLS on loopback', { host: '127.0.0.1' }],
    ['implicit TLS on loopback', { host: '127.0.0.1', scheme: 'smtps' }],
    ['STARTTLS to a remote relay with ignoreTLS', { query: '?ignoreTLS=true' }],
  ])('%s encrypts the password and the message', async ([, options]) => {
    const { inbox, commands } = await sendInvitation({ ...options, password: PASSWORD });

    expect((await inbox.waitForMessage(RECIPIENT)).link).toContain('/auth/invitation');
    expect(commands).toEqual(['AUTH', 'MAIL'].map(name => ({ name, isEncrypted: true })));
  });

  test.for([
    ['offers no STARTTLS', { relayOptions: WITHOUT_STARTTLS }],
    ['is used with ignoreTLS', { query: '?ignoreTLS=true' }],
  ])('a remote relay that needs no password and %s gets the message', async ([, options]) => {
    const { inbox, commands } = await sendInvitation(options);

    await inbox.waitForMessage(RECIPIENT);
    expect(commands).toEqual([{ name: 'MAIL', isEncrypted: false }]);
  });

  test.for([
    ['an untrusted certificate', {}, /certificate/],
    ['an untrusted certificate with a password', { password: PASSWORD }, /certificate/],
    ['an untrusted certificate on smtps', { password: PASSWORD, scheme: 'smtps' }, /certificate/],
    ...['', '?ignoreTLS=true', '?requireTLS=false'].map(query => [
      `a password without STARTTLS ${query}`,
      { password: PASSWORD, query, relayOptions: WITHOUT_STARTTLS },
      /500/,
    ]),
    [
      'requireTLS without STARTTLS',
      { query: '?requireTLS=true', relayOptions: WITHOUT_STARTTLS },
      /500/,
    ],
  ])('%s sends nothing and is reported', async ([, options, expectedReason]) => {
    const { commands, waitForFailure } = await sendInvitation(options);

    const { adminText, loggedReason } = await waitForFailure();

    expect(adminText).toContain('is not secure');
    expect(String(loggedReason)).toMatch(expectedReason);
    expect(commands).toEqual([]);
  });
});

describe('refusals', () => {
  const host = '127.0.0.1';

  test("a wrong password sends no message, and admins see the relay's reply", async () => {
    const { commands, waitForFailure } = await sendInvitation({ host, password: 'wrong' });

    expect(await waitForFailure()).toEqual({
      adminText: 'The mail server refused it: 535 Authentication failed',
      loggedReason: 535,
    });
    expect(commands).toEqual([{ name: 'AUTH', isEncrypted: true }]);
  });

  test('a 4xx reply for the recipient is retried until the relay accepts it', async () => {
    let refusal: Error | undefined = createRefusal(451, 'Greylisted');
    const { inbox, fetchFailure, waitForFailure } = await sendInvitation({
      host,
      relayOptions: { onRcptTo: (_address, _session, callback) => callback(refusal) },
    });
    expect((await waitForFailure()).adminText).toMatch(/keeps trying.*451 Greylisted/);

    refusal = undefined;

    await expect.poll(fetchFailure, POLL_OPTIONS).toBeNull();
    expect(inbox.messages).toHaveLength(1);
  });

  test('a 5xx reply for the recipient defers that message and no other', async () => {
    const refusal = createRefusal(550, `No mailbox ${RECIPIENT}`);
    const { server, inbox, waitForFailure } = await sendInvitation({
      host,
      relayOptions: {
        onRcptTo: ({ address }, _session, callback) =>
          callback(address === RECIPIENT ? refusal : undefined),
      },
    });
    expect(await waitForFailure()).toEqual({
      adminText: `The mail server refused it: 550 No mailbox ${RECIPIENT}`,
      loggedReason: 550,
    });

    const { client } = (await server.createOrganization()).admin;
    await client.inviteUser({ body: { email: 'lee@example.org', role: 'assessor' } });

    await inbox.waitForMessage('lee@example.org');
    const { rows } = await server.pool.query(
      "SELECT recipient, attempt_count FROM mail_outbox WHERE next_attempt_at > now() + '10 minutes'",
    );
    expect(rows).toEqual([{ recipient: RECIPIENT, attempt_count: 1 }]);
  });
});
