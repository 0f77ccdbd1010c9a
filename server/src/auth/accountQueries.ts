import type { Queryable } from '../database/pool';

export async function updatePasswordHash(
  database: Queryable,
  accountId: string,
  passwordHash: string,
): Promise<void> {
  await database.query('UPDATE accounts SET password_hash = $2 WHERE id = $1', [
    accountId,
    passwordHash,
  ]);
}
