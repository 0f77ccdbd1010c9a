import { afterAll } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/** Starts a server for one Vitest file, and closes it after the file's last test. */
export async function useTestServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(server.close);
  return server;
}
