import type { IncomingHttpHeaders } from 'node:http';
import { HttpError } from './httpError';

function isSameOrigin(headers: IncomingHttpHeaders, publicUrl: string): boolean {
  const { origin, host, 'sec-fetch-site': fetchSite } = headers;
  if (fetchSite) return fetchSite === 'same-origin' || fetchSite === 'none';
  // Browsers send at least one of the two headers with every write and WebSocket handshake.
  if (!origin) return true;
  return origin === publicUrl || (URL.canParse(origin) && new URL(origin).host === host);
}

/** CSRF protection: throws `forbidden` when a page of another origin made the browser's request. */
export function assertSameOrigin(headers: IncomingHttpHeaders, publicUrl: string): void {
  if (!isSameOrigin(headers, publicUrl)) {
    throw new HttpError('forbidden', 'Requests from another website are not allowed.');
  }
}
