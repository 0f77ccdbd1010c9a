import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { pino } from 'pino';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { submitAssessment } from '../../../test/support/api/assessmentWrites';
import { submitWithPhotos } from '../../../test/support/api/testPhotos';
import { useTestServer } from '../../../test/support/server/useTestServer';

const loggedMessages: string[] = [];
const server = await useTestServer({
  logger: pino({ level: 'error' }, { write: line => loggedMessages.push(JSON.parse(line).msg) }),
});

it('an unwritable media directory fails /health/media, but not /health, records or thumbnails', async () => {
  const organization = await server.createOrganization();
  const { client } = organization.assessor;
  const { assessment } = await submitWithPhotos(organization, {});
  const temporaryDirectory = path.join(server.settings.mediaDirectory, 'incoming');
  // Every write starts in this directory. Permissions would not stop a test that runs as root.
  await rm(temporaryDirectory, { recursive: true });

  const thumbnail = await client.downloadPhoto({
    params: assessment.photos[0]!,
    query: { size: 'thumbnail' },
  });

  expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 64 });
  expect(loggedMessages).toEqual(['Media write failed']);
  await expect(client.getMediaHealth()).rejects.toMatchObject({ statusCode: 503 });
  expect(await client.getHealth()).toEqual({ status: 'ok' });
  expect(await submitAssessment(organization)).toMatchObject({ status: 'submitted' });

  await mkdir(temporaryDirectory);
  expect(await client.getMediaHealth()).toEqual({ status: 'ok' });
  expect(await readdir(temporaryDirectory)).toEqual([]);
});
