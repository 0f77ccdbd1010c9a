import { parseCookie } from 'cookie';
import type { CookieOptions, Response } from 'express';
import type { IncomingHttpHeaders } from 'node:http';

export const SESSION_COOKIE_NAME = 'aftermark_session';

function getCookieOptions(publicUrl: string): CookieOptions {
  return { httpOnly: true, sameSite: 'strict', secure: publicUrl.startsWith('https:') };
}

export function readSessionCookie({ cookie }: IncomingHttpHeaders): string | undefined {
  return cookie ? parseCookie(cookie)[SESSION_COOKIE_NAME] : undefined;
}

export function setSessionCookie(response: Response, token: string, publicUrl: string): void {
  response.cookie(SESSION_COOKIE_NAME, token, getCookieOptions(publicUrl));
}

export function clearSessionCookie(response: Response, publicUrl: string): void {
  response.clearCookie(SESSION_COOKIE_NAME, getCookieOptions(publicUrl));
}
