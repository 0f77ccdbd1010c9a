import type { Session } from '@aftermark/domain';
import type { KeyValueStore } from '../services/KeyValueStore';

const CREDENTIALS_KEY = 'credentials';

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
