import { CHANGES_EVENT, createThrottle, MINUTE_MS, ROLES, type Role } from '@aftermark/domain';
import type { Server as HttpServer } from 'node:http';
import { Server, type Socket } from 'socket.io';
import { createAuthenticator } from '../auth/authenticate';
import { toHttpError } from '../http/httpError';
import type { ServerContext } from '../serverContext';
import { attachPostgresAdapter } from './postgresAdapter';

const MIN_NOTIFICATION_INTERVAL_MS = 500;
/** Every notified client pulls, so this limits a large room to 50 pulls a second per instance. */
const NOTIFICATION_INTERVAL_PER_CLIENT_MS = 20;
const SESSION_CHECK_INTERVAL_MS = 5 * MINUTE_MS;
/** A client sends nothing but its handshake. */
const MAX_MESSAGE_BYTES = 4_096;

export interface LiveUpdates extends Pick<ServerContext, 'notifyChanges'> {
  attachServer(httpServer: HttpServer): void;
  /** Closes the connections, which would keep the HTTP server open. Clients then reconnect. */
  disconnectClients(): void;
  close(): Promise<void>;
}

/** One room per role, so that hundreds of assessors do not delay the reviewers' notifications. */
function getRoomName(organizationId: string, role: Role): string {
  return `${organizationId}:${role}`;
}

export async function startLiveUpdates(
  context: Pick<ServerContext, 'pool' | 'settings' | 'logger'>,
): Promise<LiveUpdates> {
  const io = new Server({
    serveClient: false,
    transports: ['websocket'],
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });
  const adapterPool = await attachPostgresAdapter(io, context.settings.databaseUrl, context.logger);
  const { authenticateHandshake } = createAuthenticator(context);

  async function joinRoom(socket: Socket): Promise<void> {
    const { user } = await authenticateHandshake(socket.handshake);
    await socket.join(getRoomName(user.orgId, user.role));
  }

  io.use((socket, next) => {
    joinRoom(socket).then(
      () => next(),
      (error: unknown) => next(new Error(toHttpError(error).code)),
    );
  });
  io.on('connection', socket => {
    const sessionTimer = setInterval(() => {
      authenticateHandshake(socket.handshake).catch(() => socket.disconnect(true));
    }, SESSION_CHECK_INTERVAL_MS);
    socket.on('disconnect', () => clearInterval(sessionTimer));
  });

  const throttle = createThrottle<string>({
    callback: roomName => io.to(roomName).emit(CHANGES_EVENT),
    getIntervalMs(roomName) {
      const clientCount = io.sockets.adapter.rooms.get(roomName)?.size ?? 0;
      return Math.max(
        MIN_NOTIFICATION_INTERVAL_MS,
        clientCount * NOTIFICATION_INTERVAL_PER_CLIENT_MS,
      );
    },
    startTimer(onExpiry, delayMs) {
      const timer = setTimeout(onExpiry, delayMs);
      return () => clearTimeout(timer);
    },
  });

  return {
    notifyChanges(organizationId) {
      for (const role of ROLES) throttle.requestCall(getRoomName(organizationId, role));
    },
    attachServer: httpServer => void io.attach(httpServer),
    disconnectClients: () => void io.engine.close(),
    async close() {
      throttle.flushCalls();
      await io.sockets.adapter.close();
      // Queued behind the last notifications; `end` alone would discard them.
      await adapterPool.query('SELECT').catch(() => {});
      await adapterPool.end();
    },
  };
}
