import { SERVER_VERSION_HEADER } from '@aftermark/domain';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import packageJson from '../../package.json' with { type: 'json' };
import type { Settings } from '../settings';

/** The CSP source for `url`: its origin, or its scheme when it has none (`aftermark:`). */
function toPolicySource(url: string): string {
  const { origin, protocol } = new URL(url);
  return origin === 'null' ? protocol : origin.replace('{s}', '*');
}

export function setResponseHeaders(
  { publicUrl, mapTileUrl }: Settings,
  redirectUris: readonly string[],
): RequestHandler {
  const setHelmetHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'self'"],
        connectSrc: ["'self'", publicUrl.replace(/^http/, 'ws')],
        // Browsers apply form-action to the redirect that follows the sign-in form.
        formAction: ["'self'", ...redirectUris.map(toPolicySource)],
        imgSrc: ["'self'", 'data:', 'blob:', ...(mapTileUrl ? [toPolicySource(mapTileUrl)] : [])],
        styleSrc: ["'self'", "'unsafe-inline'"],
      },
    },
    // Under the default, no-referrer, forms send `Origin: null`, which fails the CSRF check.
    referrerPolicy: { policy: 'same-origin' },
  });
  return (request, response, next) => {
    response.setHeader(SERVER_VERSION_HEADER, packageJson.version);
    response.setHeader('Cache-Control', 'no-store');
    setHelmetHeaders(request, response, next);
  };
}
