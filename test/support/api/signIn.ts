import { createApiClient } from '@aftermark/api-client';
import { PHONE_REDIRECT_URI } from '@aftermark/domain';
import { createHash, randomBytes } from 'node:crypto';

export type Credentials = Record<'email' | 'password', string>;

const HIDDEN_INPUT = /<input type="hidden" name="(\w+)" value="([^"]*)"/g;

/** Submits the form of a hosted `page` as a browser would, without following the redirect. */
export async function submitForm(
  page: Response,
  fields: Record<string, string>,
  headers?: Record<string, string>,
): Promise<Response> {
  const html = await page.clone().text();
  const action = html.match(/<form method="post" action="([^"]+)"/)?.[1];
  if (!action) throw new Error(`The page ${page.url} (status ${page.status}) has no form`);
  const hiddenFields = [...html.matchAll(HIDDEN_INPUT)].map(([, name, value]) => [
    name,
    value!.replaceAll('&amp;', '&'),
  ]);
  return fetch(new URL(action, page.url), {
    method: 'POST',
    headers,
    body: new URLSearchParams({ ...Object.fromEntries(hiddenFields), ...fields }),
    redirect: 'manual',
  });
}

export async function openSignInPage(
  serverUrl: string,
  overrides: Record<string, string> = {},
): Promise<{ page: Response; codeVerifier: string }> {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    redirect_uri: PHONE_REDIRECT_URI,
    state: randomBytes(8).toString('hex'),
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...overrides,
  });
  return { page: await fetch(`${serverUrl}/auth/sign-in?${query}`), codeVerifier };
}

export function getAuthorizationCode(redirect: Response): string {
  const location = redirect.headers.get('location');
  if (!location) throw new Error(`Sign-in did not redirect; status ${redirect.status}`);
  return new URL(location).searchParams.get('code')!;
}

/** Submits the hosted sign-in form, and returns the body of `POST /auth/token`. */
export async function requestCode(
  serverUrl: string,
  { email, password }: Credentials,
): Promise<{ code: string; codeVerifier: string }> {
  const { page, codeVerifier } = await openSignInPage(serverUrl);
  return { code: getAuthorizationCode(await submitForm(page, { email, password })), codeVerifier };
}

/** Signs in through the hosted form, as the phone does, and returns the session token. */
export async function signIn(serverUrl: string, credentials: Credentials): Promise<string> {
  const body = await requestCode(serverUrl, credentials);
  const { token } = await createApiClient({ baseUrl: serverUrl }).exchangeCode({ body });
  return token;
}
