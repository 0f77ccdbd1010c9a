// The child process of `TilingProcess`. It reads features and writes tiles, as lines of JSON.
import { cutTiles, type SourceFeature } from '@aftermark/domain/cutTiles';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';

const features: SourceFeature[] = [];
for await (const line of createInterface(process.stdin)) features.push(JSON.parse(line));

await pipeline(function* () {
  for (const tile of cutTiles(features)) yield `${JSON.stringify(tile)}\n`;
}, process.stdout);
