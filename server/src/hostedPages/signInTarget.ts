import { LIMITS } from '@aftermark/domain';
import { z } from 'zod';
import { HttpError } from '../http/httpError';
import { DASHBOARD_PATH } from '../http/serveDashboard';
import { readTextField } from './pageContext';

const phoneTargetSchema = z.object({
  redirect_uri: z.string(),
  state: z
    .string()
    .regex(/^[\x20-\x7e]+$/)
    .max(LIMITS.cursorLength),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

/** Where a sign-in ends. Each page carries it in its query or its hidden fields. */
export type SignInTarget = z.output<typeof phoneTargetSchema> | { return_to: string };

/** Reads the phone's PKCE parameters; without any, the target is a page of the dashboard. */
export function parseSignInTarget(
  fields: Record<string, unknown> = {},
  redirectUris: readonly string[],
): SignInTarget {
  if (!Object.keys(phoneTargetSchema.shape).some(name => name in fields)) {
    const returnPath = readTextField(fields, 'return_to');
    return { return_to: returnPath.startsWith(DASHBOARD_PATH) ? returnPath : DASHBOARD_PATH };
  }
  const { data: target } = phoneTargetSchema.safeParse(fields);
  if (!target || !redirectUris.includes(target.redirect_uri)) {
    throw new HttpError(
      'validation_failed',
      'This sign-in link is not valid. Go back to Aftermark and tap Sign in again.',
    );
  }
  return target;
}

export function getSignInUrl(target: SignInTarget): string {
  return `/auth/sign-in?${new URLSearchParams(target)}`;
}
