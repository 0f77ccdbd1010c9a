import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { buildOpenApiDocument } from './buildOpenApiDocument';

test('docs/openapi.json is current; "npm run openapi" regenerates it', async () => {
  const committedText = await readFile(
    new URL('../../../docs/openapi.json', import.meta.url),
    'utf8',
  );
  expect(JSON.parse(committedText)).toEqual(JSON.parse(buildOpenApiDocument()));
});
