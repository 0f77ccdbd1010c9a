import type { Session } from '@aftermark/domain';
import type { KeyValueStore } from '../services/DeviceServices';

const CREDENTIALS_KEY = 'credentials';
const ENDED_TOKENS_KEY = 'endedTokens';

/** The session is stored with its token, so that a start-up needs no network. */
export interface Credentials {
  token: string;
  session: Session;
}

export async function readCredentials(keychain: KeyValueStore): Promise<Credentials | null> {
  const json = await keychain.getItem(CREDENTIALS_KEY);
  return json === null ? null : (JSON.parse(json) as Credentials);
}

export function writeCredentials(keychain: KeyValueStore, credentials: Credentials): Promise<void> {
  return keychain.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(keychain: KeyValueStore): Promise<void> {
  return keychain.removeItem(CREDENTIALS_KEY);
}

/** The tokens of sessions that have ended on this phone and may still be valid on the server. */
export async function readEndedTokens(keychain: KeyValueStore): Promise<string[]> {
  return JSON.parse((await keychain.getItem(ENDED_TOKENS_KEY)) ?? '[]') as string[];
}

export function writeEndedTokens(keychain: KeyValueStore, tokens: string[]): Promise<void> {
  return tokens.length > 0
    ? keychain.setItem(ENDED_TOKENS_KEY, JSON.stringify(tokens))
    : keychain.removeItem(ENDED_TOKENS_KEY);
}
