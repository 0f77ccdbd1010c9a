import express, { Router } from 'express';
import path from 'node:path';
import { compressResponses } from './compressResponses';

export const DASHBOARD_PATH = '/dashboard/';

/** Serves the dashboard's build in `directory`; a path that is not a file gets index.html. */
export function serveDashboard(directory: string): Router {
  const router = Router({ strict: true });
  router.get(['/', '/dashboard'], (_request, response) => response.redirect(DASHBOARD_PATH));
  router.use('/dashboard', compressResponses());
  router.use(
    '/dashboard/assets',
    express.static(path.join(directory, 'assets'), {
      fallthrough: false,
      // Vite puts a content hash in the name of each asset.
      setHeaders: response =>
        response.setHeader('Cache-Control', 'public, max-age=31536000, immutable'),
    }),
  );
  router.use('/dashboard', express.static(directory));
  router.get('/dashboard/*page', (_request, response) =>
    response.sendFile('index.html', { root: directory }),
  );
  return router;
}
