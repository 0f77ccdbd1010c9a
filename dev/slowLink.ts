import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export interface LinkProfile {
  /** In each direction, shared by all connections. */
  bitsPerSecond: number;
  /** A new connection costs one more round trip. */
  roundTripMs: number;
}

export const SLOW_LINK: LinkProfile = { bitsPerSecond: 50_000, roundTripMs: 2_000 };

export interface Link {
  url: string;
  /** TCP payload in both directions. */
  getByteCount(): number;
  close(): void;
}

/** Starts a TCP proxy beside the server at the loopback address `serverUrl`. */
export async function startLink(
  serverUrl: string,
  { bitsPerSecond, roundTripMs }: LinkProfile,
): Promise<Link> {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set<Socket>();
  const busyUntilMs = { up: 0, down: 0 };
  let byteCount = 0;

  function forwardData(source: Socket, destination: Socket, direction: 'up' | 'down'): void {
    const connectedAtMs = performance.now() + roundTripMs;
    let delivery: Promise<unknown> = Promise.resolve();

    function scheduleDelivery(length: number, deliver: () => unknown): void {
      byteCount += length;
      busyUntilMs[direction] =
        Math.max(busyUntilMs[direction], performance.now()) + (length * 8_000) / bitsPerSecond;
      const dueMs = Math.max(busyUntilMs[direction], connectedAtMs) + roundTripMs / 2;
      delivery = delivery
        .then(() => sleep(Math.max(dueMs - performance.now(), 0), null, { ref: false }))
        .then(deliver);
    }

    sockets.add(source);
    source
      .on('data', (chunk: Buffer) => scheduleDelivery(chunk.length, () => destination.write(chunk)))
      .on('error', () => destination.destroy())
      .on('close', () => {
        sockets.delete(source);
        scheduleDelivery(0, () => destination.end());
      });
  }

  const server = createServer(client => {
    const upstream = connect(Number(port), hostname);
    forwardData(client, upstream, 'up');
    forwardData(upstream, client, 'down');
  }).listen(0, hostname);
  await once(server, 'listening');
  return {
    url: `http://${hostname}:${(server.address() as AddressInfo).port}`,
    getByteCount: () => byteCount,
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
