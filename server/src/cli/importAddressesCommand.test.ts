import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runCli } from '../../../test/support/runCli';
import { useTestServer } from '../../../test/support/useTestServer';

const server = await useTestServer();

test('import-addresses names the option that a file needs, then reports the import', async () => {
  const { id } = await server.createOrganization();
  const directory = await mkdtemp(path.join(tmpdir(), 'aftermark-addresses-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'addresses.csv');
  await writeFile(filePath, 'premises,town,y,x\n1 Oak St,Graniteville,44,-72\n2 Oak St,,,');
  const command = `import-addresses --organization ${id} ${filePath}`;
  const settings = { DATABASE_URL: server.database.url };

  await expect(runCli(command, settings)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/No address column.*--full-address.*Nothing was imported/),
  });
  expect((await runCli(`${command} --full-address premises`, settings)).stdout.split('\n')).toEqual(
    [
      '1 address point: 1 added, 0 updated, 0 unchanged, 0 removed.',
      'Skipped 1 row: No coordinates (row 3).',
      expect.stringContaining('No municipality matches: Graniteville.'),
      '',
    ],
  );
});
