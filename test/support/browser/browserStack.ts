import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';
import express, { Router } from 'express';
import { build } from 'vite';
import { createSamplePhotoSource } from '../../../dev/demo/samplePhotos';
import { DEV_BASE_PATH, SIGN_IN_CALLBACK_PATH } from '../../../dev/devPaths';
import { startGateway } from '../../../dev/gateway';
import { createStandInRouter } from '../../../dev/standInRouter';
import { VITE_CONFIG_FILES } from '../../../dev/viteConfigFiles';
import { startTestServer, type TestServer } from '../server/testServer';

type ClientName = keyof typeof VITE_CONFIG_FILES;

/** `url` is the gateway's origin, which also serves the browser phone. */
export interface BrowserStack extends TestServer {
  /** Builds a client, unless the build directory already holds it. */
  buildClient(name: ClientName): Promise<void>;
}

export async function startBrowserStack(buildDirectory: string): Promise<BrowserStack> {
  const gateway = await startGateway(0);
  const server = await startTestServer({
    settings: { publicUrl: gateway.url },
    redirectUris: [gateway.url + SIGN_IN_CALLBACK_PATH],
    dashboardDirectory: path.join(buildDirectory, 'dashboard'),
  });
  const phoneRouter = Router().use(
    DEV_BASE_PATH,
    express.static(path.join(buildDirectory, 'phone')),
  );
  gateway.routeRequests(
    [createStandInRouter(await createSamplePhotoSource()), phoneRouter],
    server.url,
  );

  async function buildClient(name: ClientName): Promise<void> {
    const clientDirectory = path.join(buildDirectory, name);
    if (existsSync(clientDirectory)) return;
    // Parallel workers share `buildDirectory`; the first finished build is used by all.
    const outDir = `${clientDirectory}-${randomUUID()}`;
    await build({ configFile: VITE_CONFIG_FILES[name], logLevel: 'error', build: { outDir } });
    await rename(outDir, clientDirectory).catch((error: unknown) => {
      if (!existsSync(clientDirectory)) throw error;
    });
  }

  async function stopServers(): Promise<void> {
    gateway.close();
    await server.close();
  }

  return { ...server, url: gateway.url, buildClient, close: stopServers };
}
