// Sign-out works offline. Its token stays in the keychain, where it is used for nothing else,
// until the server has confirmed that the session has ended.
import { ApiError, type AftermarkClient } from '@aftermark/api-client';
import { MINUTE_MS } from '@aftermark/domain';
import { createSerialQueue } from '../database/createSerialQueue';
import { readEndedTokens, writeEndedTokens } from '../repositories/credentialRepository';
import type { Unsubscribe } from '../services/common';
import type { DeviceServices } from '../services/DeviceServices';

const RETRY_DELAY_MS = MINUTE_MS;

/** No method rejects. */
export interface TokenRevoker {
  enqueueToken(token: string): Promise<void>;
  /** Sends each queued token. Those that remain are sent again on reconnection, and every minute. */
  revokeTokens(): Promise<void>;
  cancelRetry(): void;
}

export function createTokenRevoker(
  { clock, errorReporter, keychain, network }: DeviceServices,
  createClient: (token: string) => AftermarkClient,
): TokenRevoker {
  const enqueueUpdate = createSerialQueue();
  let retrySubscriptions: Unsubscribe[] = [];
  const reportError = (error: unknown): void => errorReporter.reportError(error, 'session.revoke');

  function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return enqueueUpdate(async () =>
      writeEndedTokens(keychain, update(await readEndedTokens(keychain))),
    );
  }

  function cancelRetry(): void {
    for (const unsubscribe of retrySubscriptions.splice(0)) unsubscribe();
  }

  async function scheduleRetry(): Promise<void> {
    let wasConnected = (await network.getConnectionState()).isConnected;
    cancelRetry();
    retrySubscriptions = [
      clock.startTimer(revokeTokens, RETRY_DELAY_MS),
      // The system also reports the current state to a new subscriber.
      network.subscribeToConnection(({ isConnected }) => {
        if (isConnected && !wasConnected) void revokeTokens();
        wasConnected = isConnected;
      }),
    ];
  }

  async function revokeToken(token: string): Promise<void> {
    try {
      await createClient(token).endSession();
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'unauthenticated')) return scheduleRetry();
    }
    await updateTokens(tokens => tokens.filter(otherToken => otherToken !== token));
  }

  async function revokeTokens(): Promise<void> {
    cancelRetry();
    await readEndedTokens(keychain)
      .then(tokens => Promise.all(tokens.map(revokeToken)))
      .catch(reportError);
  }

  return {
    enqueueToken: token => updateTokens(tokens => [...tokens, token]).catch(reportError),
    revokeTokens,
    cancelRetry,
  };
}
