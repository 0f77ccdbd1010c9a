import type { Queryable } from '../database/pool';
import { generateToken, hashToken } from './tokens';

/** PostgreSQL intervals, also shown to users as written. */
export const TOKEN_LIFETIMES = {
  invitation: '7 days',
  invitation_receipt: '10 minutes',
  password_reset: '1 hour',
  password_reset_receipt: '10 minutes',
  organization_choice: '10 minutes',
  authorization_code: '1 minute',
};

export type TokenPurpose = keyof typeof TOKEN_LIFETIMES;

interface ClaimsByPurpose {
  invitation: { accountId: string; userId: string };
  invitation_receipt: { accountId: string; userId: string };
  password_reset: { accountId: string };
  password_reset_receipt: { accountId: string };
  organization_choice: { accountId: string };
  authorization_code: { accountId: string; userId: string; codeChallenge: string };
}

const CLAIM_COLUMNS =
  'account_id AS "accountId", user_id AS "userId", code_challenge AS "codeChallenge"';
const VALID_TOKEN_CONDITION = 'token_hash = $1 AND purpose = $2 AND expires_at > now()';

export async function createOneTimeToken<Purpose extends TokenPurpose>(
  database: Queryable,
  purpose: Purpose,
  claims: ClaimsByPurpose[Purpose],
  token = generateToken(),
): Promise<string> {
  const { accountId, userId, codeChallenge }: Partial<ClaimsByPurpose['authorization_code']> =
    claims;
  await database.query(
    `INSERT INTO one_time_tokens (token_hash, purpose, account_id, user_id, code_challenge, expires_at)
     VALUES ($1, $2, $3, $4, $5, now() + $6::interval)`,
    [hashToken(token), purpose, accountId, userId, codeChallenge, TOKEN_LIFETIMES[purpose]],
  );
  return token;
}

/** Returns the claims of an unexpired token and leaves it usable. */
export async function findOneTimeToken<Purpose extends TokenPurpose>(
  database: Queryable,
  purpose: Purpose,
  token: string,
): Promise<ClaimsByPurpose[Purpose] | undefined> {
  const { rows } = await database.query(
    `SELECT ${CLAIM_COLUMNS} FROM one_time_tokens WHERE ${VALID_TOKEN_CONDITION}`,
    [hashToken(token), purpose],
  );
  return rows[0];
}

/** Deletes an unexpired token and returns its claims. Of concurrent calls, one succeeds. */
export async function consumeOneTimeToken<Purpose extends TokenPurpose>(
  database: Queryable,
  purpose: Purpose,
  token: string,
): Promise<ClaimsByPurpose[Purpose] | undefined> {
  const { rows } = await database.query(
    `DELETE FROM one_time_tokens WHERE ${VALID_TOKEN_CONDITION} RETURNING ${CLAIM_COLUMNS}`,
    [hashToken(token), purpose],
  );
  return rows[0];
}
