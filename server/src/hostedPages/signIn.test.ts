import { createApiClient } from '@aftermark/api-client';
import { LIMITS } from '@aftermark/domain';
import { describe, expect, test } from 'vitest';
import {
  getAuthorizationCode,
  openSignInPage,
  requestCode,
  signIn,
  submitForm,
} from '../../../test/support/api/signIn';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { generateToken } from '../auth/tokens';

const server = await useTestServer({ settings: { trustProxy: 1 } });
const organization = await server.createOrganization();
const anonymousClient = createApiClient({ baseUrl: server.url });
const { password } = organization.assessor;
const credentials = { email: organization.assessor.user.email, password };

function getSession(token: string) {
  return createApiClient({ baseUrl: server.url, getToken: () => token }).getSession();
}

describe('phone sign-in', () => {
  test('redirects with a code and the state, and exchanges the code for a session', async () => {
    const { page, codeVerifier } = await openSignInPage(server.url, { state: 'a&b=c' });
    const redirect = await submitForm(page, credentials);
    const code = getAuthorizationCode(redirect);
    expect(redirect.headers.get('location')).toBe(
      `aftermark://auth/callback?code=${code}&state=a%26b%3Dc`,
    );
    expect(redirect.headers.has('set-cookie')).toBe(false);

    const { token } = await anonymousClient.exchangeCode({ body: { code, codeVerifier } });
    expect(await getSession(token)).toMatchObject({
      user: organization.assessor.user,
      organization: { id: organization.id, licenseStatus: 'active' },
    });
  });

  test('accepts the e-mail address in any letter case and with spaces around it', async () => {
    const token = await signIn(server.url, {
      email: ` ${credentials.email.toUpperCase()} `,
      password,
    });
    expect((await getSession(token)).user.email).toBe(credentials.email);
  });

  test.each<Record<string, string>>([
    { redirect_uri: 'https://other.example/callback' },
    { redirect_uri: 'aftermark://auth/callback/other' },
    { code_challenge_method: 'plain' },
    { code_challenge: '' },
  ])('refuses the parameter %o in the link and in the form', async overrides => {
    expect((await openSignInPage(server.url, overrides)).page.status).toBe(422);
    const { page } = await openSignInPage(server.url);
    expect((await submitForm(page, { ...credentials, ...overrides })).status).toBe(422);
  });

  test('a code works once', async () => {
    const body = await requestCode(server.url, credentials);
    const results = await Promise.allSettled(
      [1, 2, 3].map(() => anonymousClient.exchangeCode({ body })),
    );
    expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(1);
  });

  test('a code needs its verifier', async () => {
    const body = { ...(await requestCode(server.url, credentials)), codeVerifier: generateToken() };
    await expect(anonymousClient.exchangeCode({ body })).rejects.toMatchObject({ statusCode: 401 });
  });

  test('a code expires after a minute', async () => {
    const body = await requestCode(server.url, credentials);
    await server.pool.query(
      "UPDATE one_time_tokens SET expires_at = expires_at - interval '1 minute'",
    );
    await expect(anonymousClient.exchangeCode({ body })).rejects.toMatchObject({ statusCode: 401 });
  });

  test('a wrong password and an unknown account get the same page', async () => {
    const { page } = await openSignInPage(server.url);
    const [known, unknown] = await Promise.all(
      [credentials.email, 'nobody@example.org'].map(async email => {
        const response = await submitForm(page, { email, password: generateToken() });
        return { status: response.status, html: (await response.text()).replace(email, '') };
      }),
    );
    expect(known).toEqual({ status: 401, html: expect.stringContaining('password is incorrect') });
    expect(unknown).toEqual(known);
  });

  test('keeps the typed e-mail address as text and never repeats the password', async () => {
    const { page } = await openSignInPage(server.url);
    const html = await (await submitForm(page, { email: '"><b>pat', password })).text();
    expect(html).toContain('value="&quot;&gt;&lt;b&gt;pat"');
    expect(html).not.toContain(password);
  });
});

describe('an account in several organizations', async () => {
  const other = await server.createOrganization('Orange County');
  const { email } = organization.reviewer.user;
  await server.createMember(other.id, 'admin', { email });

  test('signs in to the one it chooses, with its role there', async () => {
    const { page, codeVerifier } = await openSignInPage(server.url);
    const choicePage = await submitForm(page, { email, password });
    const code = getAuthorizationCode(await submitForm(choicePage, { organization_id: other.id }));
    const { token } = await anonymousClient.exchangeCode({ body: { code, codeVerifier } });
    expect((await getSession(token)).user).toMatchObject({ email, orgId: other.id, role: 'admin' });
  });

  test('cannot choose an organization of which it is not a member', async () => {
    const { id } = await server.createOrganization();
    const choicePage = await submitForm((await openSignInPage(server.url)).page, {
      email,
      password,
    });
    expect((await submitForm(choicePage, { organization_id: id })).status).toBe(401);
  });
});

describe('dashboard sign-in', () => {
  async function signInToDashboard(returnPath: string) {
    const page = await fetch(
      `${server.url}/auth/dashboard?return_to=${encodeURIComponent(returnPath)}`,
    );
    return (await submitForm(page, credentials)).headers;
  }

  test('sets an HttpOnly SameSite cookie and returns to the requested page', async () => {
    const headers = await signInToDashboard('/dashboard/assessments?status=submitted&search=Oak');
    expect(headers.get('location')).toBe('/dashboard/assessments?status=submitted&search=Oak');
    expect(headers.get('set-cookie')).toMatch(/^aftermark_session=.*HttpOnly; SameSite=Strict$/);
  });

  test.each(['https://other.example/dashboard/', '//other.example', ''])(
    'returns to the overview instead of "%s"',
    async returnPath => {
      expect((await signInToDashboard(returnPath)).get('location')).toBe('/dashboard/');
    },
  );

  test('the cookie authorizes a write only from the same origin', async () => {
    const cookie = (await signInToDashboard('')).get('set-cookie')!.split(';')[0]!;
    const signOut = (headers: Record<string, string>) =>
      fetch(`${server.url}/auth/session`, { method: 'DELETE', headers: { cookie, ...headers } });
    expect((await signOut({ origin: 'https://other.example' })).status).toBe(403);
    expect((await signOut({ 'sec-fetch-site': 'same-site' })).status).toBe(403);
    expect((await signOut({ origin: server.url })).headers.get('set-cookie')).toMatch(
      /^aftermark_session=;/,
    );
    expect((await signOut({ origin: server.url })).status).toBe(401);
  });

  test('another website cannot submit the sign-in form', async () => {
    const page = await fetch(`${server.url}/auth/dashboard`);
    expect((await submitForm(page, credentials, { 'sec-fetch-site': 'cross-site' })).status).toBe(
      403,
    );
  });
});

describe('rate limit', async () => {
  const { page } = await openSignInPage(server.url);
  const failureLimit = LIMITS.failedSignInsPerAccountAndAddress;

  async function submitInParallel(
    count: number,
    fields: Record<string, string>,
    forwardedFor: string,
  ) {
    const responses = Array.from({ length: count }, () =>
      submitForm(page, fields, { 'x-forwarded-for': forwardedFor }),
    );
    return (await Promise.all(responses)).map(response => response.status).sort();
  }

  test('limits guesses equally for a known and an unknown account', async () => {
    const { user } = await server.createMember(organization.id, 'assessor');
    for (const email of [user.email, 'unknown@example.org']) {
      const statusCodes = await submitInParallel(
        failureLimit + 2,
        { email, password: generateToken() },
        '192.0.2.1',
      );
      expect(statusCodes).toEqual([...Array(failureLimit).fill(401), 429, 429]);
    }
    expect(await submitInParallel(1, { email: user.email, password }, '192.0.2.1')).toEqual([429]);
    expect(await submitInParallel(1, { email: user.email, password }, '192.0.2.2')).toEqual([303]);
  });

  test('successful sign-ins do not count', async () => {
    const statusCodes = await submitInParallel(failureLimit * 2, credentials, '192.0.2.3');
    expect(new Set(statusCodes)).toEqual(new Set([303]));
  });

  test('an assessor can sign in after 200 others behind the same address mistyped', async () => {
    const typos = Array.from({ length: 200 }, (_, index) => ({
      email: `typo${index}@example.org`,
      password,
    }));
    await Promise.all(typos.map(fields => submitInParallel(1, fields, '192.0.2.4')));
    expect(await submitInParallel(1, credentials, '192.0.2.4')).toEqual([303]);
  });
});
