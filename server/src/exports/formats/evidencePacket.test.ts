import { LIMITS } from '@aftermark/domain';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import {
  createPhotoEntry,
  createWrite,
  sendWrites,
  submitAssessment,
} from '../../../../test/support/api/assessmentWrites';
import {
  downloadExport,
  listLogEntries,
  readPdfText,
} from '../../../../test/support/api/exportFiles';
import { submitWithPhotos } from '../../../../test/support/api/testPhotos';
import { createCompleteOverrides } from '../../../../test/support/data/completeFields';
import { useTestServer } from '../../../../test/support/server/useTestServer';

const PACKET_QUERY = { format: 'pdf', layout: 'packet' } as const;
const REFUSAL = {
  code: 'validation_failed',
  message: expect.stringContaining('Filter by designation, municipality or area.'),
};

const server = await useTestServer();

test("lists the properties in street order, then gives each a page with all its visits' facts and photos", async () => {
  const organization = await server.createOrganization();
  const { unit, lat, lng, designation } = createCompleteOverrides();
  await submitAssessment(organization, { street: '10 Canal St' });
  await submitWithPhotos(organization, createCompleteOverrides({ street: '9 Canal St' }), [
    'Front',
  ]);
  await submitWithPhotos(organization, { street: '9 Canal St', unit, lat, lng, designation }, [
    'Furnace',
  ]);

  const bytes = await downloadExport(organization, PACKET_QUERY);

  const pages = (await extractText(new Uint8Array(bytes))).text.map(text =>
    text.replace(/\s+/g, ' '),
  );
  expect(pages).toEqual([
    expect.stringMatching(/Evidence packet.* 1 9 Canal St, Apt 2 .* 2 10 Canal St /),
    expect.stringMatching(
      /9 Canal St, Apt 2 Major.*2 visits.*45%.*30 in.*Rosa Peña.*Kitchen floor.*Furnace.*Front/,
    ),
    expect.stringMatching(/10 Canal St Minor.*None taken/),
  ]);
  expect(pages.join()).not.toMatch(/Oxygen|Spanish|Added by|null|undefined/);
  expect(
    Buffer.from(bytes)
      .toString('latin1')
      .match(/\/DCTDecode/g),
  ).toHaveLength(2);
});

test('names a photo that has not arrived or cannot be decoded, and prints the rest', async () => {
  const organization = await server.createOrganization();
  await submitAssessment(organization, { street: '1 Elm St', photos: [createPhotoEntry()] });
  const { assessment } = await submitWithPhotos(organization, { street: '2 Elm St' }, [
    null,
    'Roof',
  ]);
  await writeFile(
    path.join(server.settings.mediaDirectory, assessment.photos[0]!.remoteKey!),
    'text',
  );
  expect(await readPdfText(await downloadExport(organization, PACKET_QUERY))).toMatch(
    /Not received yet.*The file is damaged.*Roof/,
  );
});

test('refuses too many properties before the download starts, and accepts the limit', async () => {
  const organization = await server.createOrganization();
  await sendWrites(
    organization.assessor,
    Array.from({ length: LIMITS.propertiesPerPacket }, () => createWrite(organization)),
  );
  await submitAssessment(organization, { designation: 'major' });
  await expect(downloadExport(organization, PACKET_QUERY)).rejects.toMatchObject(REFUSAL);
  expect(await listLogEntries(organization)).toEqual([]);
  await downloadExport(organization, { ...PACKET_QUERY, designation: 'minor' });
  expect(await listLogEntries(organization)).toMatchObject([
    { recordCount: LIMITS.propertiesPerPacket },
  ]);
});

test('refuses too many photos', async () => {
  const organization = await server.createOrganization();
  const { id } = await submitAssessment(organization);
  await server.pool.query(
    `INSERT INTO photos (id, assessment_id, list_index, sha256, taken_at, width_px, height_px)
     SELECT gen_random_uuid(), $1, generate_series(0, $2), '', now(), 1, 1`,
    [id, LIMITS.photosPerPacket],
  );
  await expect(downloadExport(organization, PACKET_QUERY)).rejects.toMatchObject(REFUSAL);
});
