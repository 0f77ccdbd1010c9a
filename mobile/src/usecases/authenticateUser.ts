import { ApiError, NetworkError, type AftermarkClient } from '@aftermark/api-client';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Credentials } from '../repositories/credentialRepository';
import type { DeviceServices } from '../services/DeviceServices';
import type { TokenRevoker } from '../sync/TokenRevoker';
import { ActionError } from '../types/errors';

const RANDOM_VALUE_BYTES = 32;
/** With the request timeout, all attempts fit in the minute for which a code is valid. */
const MAX_ATTEMPTS = 4;
/** Fewer, because the user has typed nothing yet and may have no usable connection. */
const MAX_HEALTH_ATTEMPTS = 2;

/** Repeats the idempotent `request` after a network or server failure. */
async function sendWithRetries<Result>(
  request: () => Promise<Result>,
  attemptCount = MAX_ATTEMPTS,
): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    const isTransient =
      error instanceof NetworkError || (error instanceof ApiError && error.statusCode >= 500);
    if (!isTransient || attemptCount === 1) throw error;
    return sendWithRetries(request, attemptCount - 1);
  }
}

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
  revoker: TokenRevoker,
): Promise<Credentials | null> {
  const anonymousClient = createClient(null);
  // Without this request, an offline user would get the browser's error page, not the app's.
  await sendWithRetries(anonymousClient.getHealth, MAX_HEALTH_ATTEMPTS);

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
  const body = { code, codeVerifier, requestId: ids.createUuid() };
  const { token } = await sendWithRetries(() => anonymousClient.exchangeCode({ body }));
  try {
    return { token, session: await sendWithRetries(createClient(token).getSession) };
  } catch (error) {
    // The token is not kept for the next sign-in, which may be another user's.
    await revoker.enqueueToken(token);
    void revoker.revokeTokens();
    throw error;
  }
}
