import type { AftermarkClient } from '@aftermark/api-client';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Credentials } from '../repositories/credentialRepository';
import type { DeviceServices } from '../services/DeviceServices';
import { ActionError } from '../types/errors';

const RANDOM_VALUE_BYTES = 32;

/** The S256 method of RFC 7636. */
function computeCodeChallenge(codeVerifier: string): string {
  const base64 = btoa(String.fromCharCode(...sha256(utf8ToBytes(codeVerifier))));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Runs the authorization code flow with PKCE. Returns `null` when the user closes the browser. */
export async function authenticateUser(
  { ids, signInBrowser }: DeviceServices,
  serverUrl: string,
  createClient: (token: string | null) => AftermarkClient,
): Promise<Credentials | null> {
  const anonymousClient = createClient(null);
  // Without this request, an offline user would get the browser's error page, not the app's.
  await anonymousClient.getHealth();

  const codeVerifier = bytesToHex(ids.createRandomBytes(RANDOM_VALUE_BYTES));
  const state = bytesToHex(ids.createRandomBytes(RANDOM_VALUE_BYTES));
  const query = new URLSearchParams({
    redirect_uri: signInBrowser.redirectUri,
    state,
    code_challenge: computeCodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
  });
  const redirectUrl = await signInBrowser.openSignInPage(`${serverUrl}/auth/sign-in?${query}`);
  if (redirectUrl === null) return null;

  const { searchParams } = new URL(redirectUrl);
  const code = searchParams.get('code');
  if (!code || searchParams.get('state') !== state) {
    throw new ActionError('unauthenticated', 'Sign-in didn’t finish. Try again.');
  }
  const { token } = await anonymousClient.exchangeCode({ body: { code, codeVerifier } });
  return { token, session: await createClient(token).getSession() };
}
