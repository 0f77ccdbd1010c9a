import { LIMITS } from '@aftermark/domain';
import { hash, verify } from '@node-rs/argon2';
import { z } from 'zod';

export const PASSWORD_HINT = `Use at least ${LIMITS.passwordMinimumLength} characters.`;

export const newPasswordSchema = z
  .string(PASSWORD_HINT)
  .min(LIMITS.passwordMinimumLength)
  .max(LIMITS.passwordLength, `Use at most ${LIMITS.passwordLength} characters.`);

/** Keyboards encode an accented letter in different ways; NFKC makes them equal. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB and 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

/** Takes equally long without a `passwordHash`, so that timing does not reveal who has an account. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
