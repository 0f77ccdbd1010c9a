import { NO_DISCLOSURE } from '@aftermark/domain';
import type { ChildProcess } from 'node:child_process';
import { buffer } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { readSheetRecords } from '../../../test/support/api/exportFiles';
import { forkWorker } from '../dataFiles/forkWorker';
import { createFileRenderer } from './renderProcess';

vi.mock('../dataFiles/forkWorker', { spy: true });

const renderFile = createFileRenderer();

async function renderStreets(readJson: () => string) {
  const content = renderFile(
    'addressWorkbook',
    { disclosure: NO_DISCLOSURE, exportedAt: new Date().toISOString() },
    {
      rowCount: 1,
      chunkCount: 1,
      fieldNames:
        'street municipalityName unit postalCode areaName designation outcome recordedByName recordedAt lat lng status'.split(
          ' ',
        ),
      readChunk: async () => Buffer.from(readJson()),
      close: async () => {},
    },
  );
  return (await readSheetRecords(await buffer(content), 'Addresses')).map(row => row.Street);
}

function encodeRow(street: string) {
  return JSON.stringify([[street, ...Array(10).fill(null), 'unvisited']]);
}

test('concurrent files share one process, and a failing one does not disturb the others', async () => {
  const results = await Promise.allSettled([
    renderStreets(() => encodeRow('1 Elm St')),
    renderStreets(() => 'not JSON'),
    renderStreets(() => encodeRow('2 Oak St')),
  ]);
  expect(results).toMatchObject([
    { value: ['1 Elm St'] },
    { reason: { message: 'Renderer addressWorkbook failed', cause: { name: 'SyntaxError' } } },
    { value: ['2 Oak St'] },
  ]);
  expect(forkWorker).toHaveBeenCalledOnce();
});

test('a killed process fails its file, and the next file starts another', async () => {
  const content = renderStreets(() => {
    (vi.mocked(forkWorker).mock.results.at(-1)!.value as ChildProcess).kill('SIGKILL');
    return encodeRow('1 Elm St');
  });
  await expect(content).rejects.toThrow(/SIGKILL|EPIPE/);
  expect(await renderStreets(() => encodeRow('1 Elm St'))).toEqual(['1 Elm St']);
});
