import type { Response } from 'express';
import { compressBytes, type ContentEncoding } from './compressResponses';

/** A response body whose lists hold items that are already JSON. */
export class SerializedJson {
  bytes: Buffer;
  /** Set when `bytes` are compressed. */
  encoding?: ContentEncoding;

  /** `otherProperties` must not be empty. */
  constructor(itemsByListName: Record<string, string[]>, otherProperties: object) {
    const parts = ['{'];
    for (const [name, items] of Object.entries(itemsByListName))
      parts.push(
        `"${name}":[`,
        ...items.flatMap((item, index) => (index ? [',', item] : item)),
        '],',
      );
    parts.push(JSON.stringify(otherProperties).slice(1));
    // Joining the parts first would allocate a pull's megabyte three times.
    this.bytes = Buffer.allocUnsafe(parts.reduce((sum, part) => sum + Buffer.byteLength(part), 0));
    let offset = 0;
    for (const part of parts) offset += this.bytes.write(part, offset);
  }

  /** Compresses the body ahead of the request for it, which must accept `encoding`. */
  async compressBody(encoding: ContentEncoding): Promise<void> {
    this.bytes = await compressBytes(this.bytes, encoding);
    this.encoding = encoding;
  }
}

/** Unlike `response.json`, it computes no ETag. */
export function sendJson(response: Response, statusCode: number, body: unknown): void {
  response.statusCode = statusCode;
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (body instanceof SerializedJson && body.encoding)
    response.setHeader('Content-Encoding', body.encoding);
  const content = body instanceof SerializedJson ? body.bytes : JSON.stringify(body);
  response.setHeader('Content-Length', Buffer.byteLength(content));
  response.end(content);
}
