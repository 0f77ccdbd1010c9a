import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createStreetRows, importRows } from '../../../test/support/api/addressFiles';
import { createWorkbook } from '../../../test/support/data/gisFiles';
import { runCli } from '../../../test/support/server/runCli';
import { useTestServer } from '../../../test/support/server/useTestServer';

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

test('import-addresses converts coordinates, and removes over a fifth only with --mode replace', async () => {
  const organization = await server.createOrganization();
  await importRows(organization, createStreetRows(5));
  const directory = await mkdtemp(path.join(tmpdir(), 'aftermark-addresses-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'addresses.xlsx');
  const Sites = [
    ['address', 'x', 'y', 'owner'],
    ['1 Oak St', -8070663, 5496447, 'Lee'],
  ];
  await writeFile(filePath, await createWorkbook({ Notes: [['Exported in May']], Sites }));
  const command = `import-addresses --organization ${organization.id} ${filePath} --layer Sites --crs EPSG:3857`;
  const settings = { DATABASE_URL: server.database.url };

  await expect(runCli(command, settings)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/would remove 5 of 5.*--mode replace.*Nothing was imported/),
  });
  expect((await runCli(`${command} --mode replace`, settings)).stdout.split('\n')).toEqual([
    '1 address point: 1 added, 0 updated, 0 unchanged, 5 removed.',
    'Columns not used: owner.',
    expect.stringMatching(/1 Oak St is at 44\.2000.*72\.5000/),
    '',
  ]);
});
