import path from 'node:path';
import { PHONE_REDIRECT_URI } from '@aftermark/domain';
import { createLogger } from '../server/src/createLogger';
import { parseSettings } from '../server/src/settings';
import { startServer, type RunningServer } from '../server/src/startServer';
import { SIGN_IN_CALLBACK_PATH } from './devPaths';
import type { DevStorage } from './devStorage';
import { LOOPBACK_HOST } from './gateway';

interface DevServerOptions {
  storage: DevStorage;
  publicUrl: string;
  smtpUrl: string;
  dashboardDirectory: string;
}

/** Starts the production server code with the dev settings. */
export function startDevServer({
  storage,
  publicUrl,
  smtpUrl,
  dashboardDirectory,
}: DevServerOptions): Promise<RunningServer> {
  return startServer({
    settings: parseSettings({
      DATABASE_URL: storage.databaseUrl,
      HOST: LOOPBACK_HOST,
      PORT: '0',
      PUBLIC_URL: publicUrl,
      MEDIA_DIRECTORY: path.join(storage.directory, 'media'),
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'Aftermark <aftermark@alder.example>',
    }),
    logger: createLogger('warn'),
    redirectUris: [PHONE_REDIRECT_URI, publicUrl + SIGN_IN_CALLBACK_PATH],
    dashboardDirectory,
  });
}
