import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from './buildOpenApiDocument';

await writeFile(new URL('../../../docs/openapi.json', import.meta.url), buildOpenApiDocument());
