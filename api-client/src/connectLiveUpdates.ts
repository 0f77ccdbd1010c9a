import { CHANGES_EVENT } from '@aftermark/domain';
import { io } from 'socket.io-client';

export interface LiveUpdateOptions {
  baseUrl: string;
  /** The bearer token. The dashboard omits it and relies on its session cookie. */
  token?: string;
  /** Called when changes exist, and after each connection, since notifications are not replayed. */
  onChanges: () => void;
  onConnectionChange?: (isConnected: boolean) => void;
}

const REFUSED_RETRY_DELAY_MS = 30_000;

/** Opens a reconnecting Socket.IO connection and returns the function that closes it. */
export function connectLiveUpdates({
  baseUrl,
  token,
  onChanges,
  onConnectionChange,
}: LiveUpdateOptions): () => void {
  // WebSocket transport only: HTTP long-polling would need sticky sessions at the load balancer.
  const socket = io(baseUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO does not reconnect after the server refuses or closes the connection.
  function handleConnectionLoss(): void {
    onConnectionChange?.(false);
    clearTimeout(retryTimer);
    if (!socket.active) retryTimer = setTimeout(() => socket.connect(), REFUSED_RETRY_DELAY_MS);
  }

  socket.on('connect', () => {
    onConnectionChange?.(true);
    onChanges();
  });
  socket.on(CHANGES_EVENT, () => onChanges());
  socket.on('disconnect', handleConnectionLoss);
  socket.on('connect_error', handleConnectionLoss);

  return () => {
    clearTimeout(retryTimer);
    socket.off().disconnect();
  };
}
