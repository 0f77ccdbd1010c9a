import type { Response } from 'express';
import { SerializedJson } from './routeHandlers';

/** Unlike `response.json`, it accepts serialized JSON and computes no ETag. */
export function sendJson(response: Response, statusCode: number, body: unknown): void {
  response.statusCode = statusCode;
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  const text = body instanceof SerializedJson ? body.text : JSON.stringify(body);
  response.setHeader('Content-Length', Buffer.byteLength(text));
  response.end(text);
}
