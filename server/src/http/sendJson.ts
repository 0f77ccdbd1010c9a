import type { Response } from 'express';

/** A response body that is already JSON. */
export class SerializedJson {
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }
}

/** Unlike `response.json`, it computes no ETag. */
export function sendJson(response: Response, statusCode: number, body: unknown): void {
  response.statusCode = statusCode;
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  const text = body instanceof SerializedJson ? body.text : JSON.stringify(body);
  response.setHeader('Content-Length', Buffer.byteLength(text));
  response.end(text);
}
