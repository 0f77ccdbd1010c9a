import { LIMITS } from '@aftermark/domain';
import { expect, test } from 'vitest';
import { signIn, submitForm } from '../../../test/support/api/signIn';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { generateToken } from '../auth/tokens';

const server = await useTestServer();
const forgotPasswordPage = await fetch(`${server.url}/auth/forgot-password`);

async function openResetLink(email: string) {
  await submitForm(forgotPasswordPage, { email });
  return fetch((await server.inbox.waitForMessage(email)).link);
}

test('the new password replaces the old one, however a keyboard encodes its accents', async () => {
  const { reviewer } = await server.createOrganization();
  const { email } = reviewer.user;
  const password = `${generateToken()}ñ`;
  await submitForm(await openResetLink(email), { password });
  await expect(
    signIn(server.url, { email, password: password.normalize('NFD') }),
  ).resolves.toBeTypeOf('string');
  await expect(signIn(server.url, { email, password: reviewer.password })).rejects.toThrow('401');
});

test("a reset ends the account's sessions in every organization, and no others", async () => {
  const { reviewer, admin } = await server.createOrganization();
  const { email } = reviewer.user;
  const other = await server.createOrganization();
  const otherMembership = await server.createMember(other.id, 'reviewer', { email });
  await submitForm(await openResetLink(email), { password: generateToken() });
  for (const { client } of [reviewer, otherMembership]) {
    await expect(client.getSession()).rejects.toMatchObject({ statusCode: 401 });
  }
  expect((await admin.client.getSession()).user).toEqual(admin.user);
});

test('a link survives a refused password, works once, and invalidates the other links', async () => {
  const { email } = (await server.createOrganization()).assessor.user;
  const [earlierPage, page] = [await openResetLink(email), await openResetLink(email)];
  const refusal = await submitForm(page, {
    password: 'x'.repeat(LIMITS.passwordMinimumLength - 1),
  });
  expect(await refusal.text()).toContain(
    `role="alert">Use at least ${LIMITS.passwordMinimumLength}`,
  );

  const fields = { password: generateToken() };
  const doubleClickResponses = await Promise.all([
    submitForm(page, fields),
    submitForm(page, fields),
  ]);
  expect(doubleClickResponses.map(({ status }) => status)).toEqual([200, 200]);
  expect((await submitForm(page, { password: generateToken() })).status).toBe(410);
  expect((await submitForm(earlierPage, fields)).status).toBe(410);
});

test('a link expires after an hour and offers a new one', async () => {
  const page = await openResetLink((await server.createOrganization()).assessor.user.email);
  await server.pool.query("UPDATE one_time_tokens SET expires_at = expires_at - interval '1 hour'");
  expect(await (await fetch(page.url)).text()).toContain('Get a new link');
});

test('a reset clears the sign-in rate limit of its account', async () => {
  const { email } = (await server.createOrganization()).assessor.user;
  const credentials = { email, password: generateToken() };
  const length = LIMITS.failedSignInsPerAccountAndAddress;
  await Promise.allSettled(Array.from({ length }, () => signIn(server.url, credentials)));
  await expect(signIn(server.url, credentials)).rejects.toThrow('429');
  await submitForm(await openResetLink(email), credentials);
  await expect(signIn(server.url, credentials)).resolves.toBeTypeOf('string');
});

test('requests get the same responses and limit whether or not the account exists', async () => {
  const { assessor } = await server.createOrganization();
  const [known, unknown] = await Promise.all(
    [assessor.user.email, 'nobody@example.org'].map(async email => {
      const responses = [];
      for (let index = 0; index <= LIMITS.passwordResetsPerAccount; index++) {
        const response = await submitForm(forgotPasswordPage, { email });
        responses.push({
          status: response.status,
          html: (await response.text()).replace(email, ''),
        });
      }
      return responses;
    }),
  );
  expect(known!.map(({ status }) => status).slice(-2)).toEqual([200, 429]);
  expect(unknown).toEqual(known);
  expect(server.inbox.messages.map(({ to }) => to)).not.toContain('nobody@example.org');
});
