import { LIMITS } from '@aftermark/domain';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createPhotoEntry, submitAssessment } from '../../../../test/support/api/assessmentWrites';
import {
  downloadExport,
  readArchive,
  readCsv,
  readPdfText,
} from '../../../../test/support/api/exportFiles';
import { submitWithPhotos } from '../../../../test/support/api/testPhotos';
import { useTestServer } from '../../../../test/support/server/useTestServer';

const server = await useTestServer();

test('names each photo by address, without collisions or other directories', async () => {
  const organization = await server.createOrganization();
  const { assessment, files } = await submitWithPhotos(
    organization,
    { street: '5 Peña St', unit: '2B' },
    ['=Front', 'Kitchen'],
  );
  for (const street of ['Route 2', 'ROUTE 2', '../../a\\b:c'])
    await submitWithPhotos(organization, { street });

  const archive = await readArchive(await downloadExport(organization, { format: 'zip' }));
  expect([...archive.keys()].sort()).toEqual([
    'Barre city/5 Peña St, Unit 2B - 01.jpg',
    'Barre city/5 Peña St, Unit 2B - 02.jpg',
    'Barre city/ROUTE 2 - 02.jpg',
    'Barre city/Route 2 - 01.jpg',
    'Barre city/a b c - 01.jpg',
    'assessments.csv',
    'index.csv',
  ]);
  const indexRows = readCsv(archive.get('index.csv')!).filter(
    row => row['Record ID'] === assessment.id,
  );
  expect(indexRows.map(row => archive.get(row.File!))).toEqual(files);
  expect(indexRows).toMatchObject([
    { Caption: "'=Front", 'File status': 'Included', 'SHA-256': assessment.photos[0]!.sha256 },
    { Caption: 'Kitchen' },
  ]);
});

test('the index and the property sheet name each photo that has no file', async () => {
  const organization = await server.createOrganization();
  await submitAssessment(organization, { street: '1 Elm St', photos: [createPhotoEntry()] });
  const { assessment } = await submitWithPhotos(organization, { street: '2 Elm St' });
  await rm(path.join(server.settings.mediaDirectory, assessment.photos[0]!.remoteKey!));

  const archive = await readArchive(await downloadExport(organization, { format: 'zip' }));
  expect(readCsv(archive.get('index.csv')!)).toMatchObject([
    { File: '', 'File status': 'Not received yet' },
    { File: '', 'File status': 'Missing on the server' },
  ]);
  const sheet = await organization.reviewer.client.downloadPropertySheet({
    params: { id: assessment.id },
  });
  expect(await readPdfText(sheet)).toContain('Missing on the server');
});

test('refuses more photos than the limit, and says how to split the export', async () => {
  const organization = await server.createOrganization();
  const { id } = await submitAssessment(organization);
  await server.pool.query(
    `INSERT INTO photos (id, assessment_id, list_index, sha256, taken_at, width_px, height_px)
     SELECT gen_random_uuid(), $1, list_index, '', now(), 1, 1 FROM generate_series(0, $2) AS list_index`,
    [id, LIMITS.photosPerArchive],
  );
  await expect(downloadExport(organization, { format: 'zip' })).rejects.toMatchObject({
    code: 'validation_failed',
    message: expect.stringContaining('one municipality'),
  });
});
