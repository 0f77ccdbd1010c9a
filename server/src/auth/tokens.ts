import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTES = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** The database stores only this SHA-256 hash of a token. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
