import { createApiClient } from '@aftermark/api-client';
import { LIMITS } from '@aftermark/domain';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import {
  createPhotoEntry,
  fetchAssessment,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import { createTestJpeg, uploadPhoto } from '../../../test/support/api/testPhotos';
import { startServerProcess } from '../../../test/support/server/serverProcess';
import { useTestServer } from '../../../test/support/server/useTestServer';

const CONCURRENT_UPLOAD_COUNT = 4;
const ACKNOWLEDGMENTS_BEFORE_KILL = 6;

const server = await useTestServer();

it('a server killed mid-upload has lost no photo that it acknowledged', async () => {
  const { databaseUrl, mediaDirectory, smtpUrl, mailFrom } = server.settings;
  const instance = await startServerProcess(path.resolve(import.meta.dirname, '../main.ts'), {
    NODE_OPTIONS: '--import tsx',
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_URL: smtpUrl,
    MAIL_FROM: mailFrom,
  });
  onTestFinished(instance.kill);

  const organization = await server.createOrganization();
  const { assessor, reviewer } = organization;
  const client = createApiClient({ baseUrl: instance.url, getToken: () => assessor.token });
  const files = await Promise.all(
    Array.from({ length: LIMITS.photosPerAssessment }, () =>
      createTestJpeg({ widthPx: 800, heightPx: 600 }),
    ),
  );
  const photos = files.map(bytes => createPhotoEntry(bytes));
  const assessment = await submitAssessment(organization, { photos });

  const acknowledgedIds: string[] = [];
  const queue = photos.entries();
  async function uploadUntilKilled(): Promise<void> {
    for (const [index, { id }] of queue) {
      await uploadPhoto({ client }, id, files[index]!);
      if (acknowledgedIds.push(id) === ACKNOWLEDGMENTS_BEFORE_KILL) await instance.kill();
    }
  }
  await Promise.allSettled(Array.from({ length: CONCURRENT_UPLOAD_COUNT }, uploadUntilKilled));

  const storedPhotos = (await fetchAssessment(reviewer, assessment)).photos;
  const receivedIds = storedPhotos.filter(photo => photo.remoteKey).map(photo => photo.id);
  expect(acknowledgedIds.length).toBeGreaterThanOrEqual(ACKNOWLEDGMENTS_BEFORE_KILL);
  expect(receivedIds).toEqual(expect.arrayContaining(acknowledgedIds));
  expect(receivedIds.length).toBeLessThan(photos.length);

  for (const [index, { id }] of photos.entries()) {
    if (!receivedIds.includes(id)) await uploadPhoto(assessor, id, files[index]!);
    expect(files[index]!.equals(await reviewer.client.downloadPhoto({ params: { id } }))).toBe(
      true,
    );
  }
});
