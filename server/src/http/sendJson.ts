import type { Response } from 'express';

/** A response body whose lists hold items that are already JSON. */
export class SerializedJson {
  readonly bytes: Buffer;

  /** `otherProperties` must not be empty. */
  constructor(itemsByListName: Record<string, string[]>, otherProperties: object) {
    const parts = Object.entries(itemsByListName).flatMap(([name, items]) => [
      `"${name}":[`,
      items.join(),
      '],',
    ]);
    this.bytes = Buffer.concat(
      ['{', ...parts, JSON.stringify(otherProperties).slice(1)].map(part => Buffer.from(part)),
    );
  }
}

/** Unlike `response.json`, it computes no ETag. */
export function sendJson(response: Response, statusCode: number, body: unknown): void {
  response.statusCode = statusCode;
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  const content = body instanceof SerializedJson ? body.bytes : JSON.stringify(body);
  response.setHeader('Content-Length', Buffer.byteLength(content));
  response.end(content);
}
