import { readdirSync, readFileSync } from 'node:fs';
import sharp, { type Sharp } from 'sharp';
import { describe, expect } from 'vitest';
import { createTestJpeg } from '../../../test/support/api/testPhotos';
import { getTestDataPath, hasTestData } from '../../../test/support/data/testData';
import { test as baseTest } from '../../../test/support/phone/phoneFixtures';
import {
  countFiles,
  getPhotoUri,
  readPhotos,
  setPickedFiles,
} from '../../../test/support/phone/phonePhotos';
import { attachPhoto } from '../../../test/support/phone/phoneScenarios';
import { createFields, type TestPhone } from '../../../test/support/phone/testPhone';
import { describeRejections } from '../rules/photoRules';
import type { LocalPhoto } from '../types/photos';
import { addPickedPhotos } from './addPickedPhotos';
import { pickPhotos } from './pickPhotos';

const test = baseTest.extend<{ draftId: string }>({
  draftId: async ({ phone, organization }, provide) =>
    provide(await phone.saveDraft(createFields(organization))),
});

/** Returns the messages that the user sees. */
async function addFiles(phone: TestPhone, assessmentId: string, files: Uint8Array[]) {
  setPickedFiles(phone, files);
  return describeRejections(await addPickedPhotos(phone.context, assessmentId));
}

async function openStoredImage(phone: TestPhone, photo: LocalPhoto) {
  return sharp(await phone.services.files.readBytes(getPhotoUri(phone, photo)));
}

test('time and position are read first, and the stored file is resized and has no EXIF', async ({
  phone,
  draftId,
}) => {
  const takenAt = '2026-07-11T14:42:07.000Z';
  const position = { lat: 44.20084, lng: -72.49227 };
  await addFiles(phone, draftId, [
    await createTestJpeg({
      widthPx: 2_000,
      heightPx: 500,
      takenAtMs: Date.parse(takenAt),
      position,
    }),
  ]);

  const [photo] = await readPhotos(phone, draftId);
  const metadata = await (await openStoredImage(phone, photo!)).metadata();
  expect(photo).toMatchObject({ takenAt, ...position, widthPx: 1_600, heightPx: 400 });
  expect(photo!.sha256).toBe(await phone.services.files.computeSha256(getPhotoUri(phone, photo!)));
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1_600, height: 400 });
  expect(metadata.exif).toBeUndefined();
});

test('a photo without a time keeps none, and 0, 0 is no position', async ({ phone, draftId }) => {
  await addFiles(phone, draftId, [await createTestJpeg({ position: { lat: 0, lng: 0 } })]);
  expect(await readPhotos(phone, draftId)).toMatchObject([{ takenAt: null, lat: null, lng: null }]);
});

test('a non-image file, a repeated photo and a 21st photo each get a message, and the others stay', async ({
  phone,
  draftId,
}) => {
  const jpegs = await Promise.all(Array.from({ length: 21 }, () => createTestJpeg()));
  const messages = await addFiles(phone, draftId, [Buffer.from('notes'), jpegs[0]!, ...jpegs]);

  expect(messages).toEqual([
    'IMG_0 was not added. The file is damaged or is not an image.',
    'IMG_2 was not added. The assessment already has the same photo.',
    'IMG_22 was not added. An assessment can have up to 20 photos. Remove one to add another.',
  ]);
  expect(await readPhotos(phone, draftId)).toHaveLength(20);
  expect(await countFiles(phone)).toEqual({ storedCount: 20, temporaryCount: 0 });
  await expect(addPickedPhotos(phone.context, draftId)).rejects.toThrow('up to 20 photos');
});

test('a nearly full disk gives a storage message and no partial file', async ({
  phone,
  draftId,
}) => {
  await addFiles(phone, draftId, [await createTestJpeg()]);
  phone.services.files.getFreeSpaceBytes = async () => 1_000_000;

  expect(await addFiles(phone, draftId, [await createTestJpeg()])).toEqual([
    expect.stringContaining('out of storage'),
  ]);
  expect(await countFiles(phone)).toEqual({ storedCount: 1, temporaryCount: 0 });
});

test('a failed database write leaves no orphan file', async ({ phone, draftId }) => {
  phone.storageInterceptor = operation => {
    if (operation.startsWith('INSERT INTO photos')) throw new Error('database or disk is full');
  };
  await expect(addFiles(phone, draftId, [await createTestJpeg()])).rejects.toThrow('disk is full');
  expect(await countFiles(phone)).toEqual({ storedCount: 0, temporaryCount: 0 });
});

test('after a crash the draft and each earlier photo are already saved, and no orphan remains', async ({
  phone,
  draftId,
}) => {
  const savedPhotos = [await attachPhoto(phone, draftId), await attachPhoto(phone, draftId)];
  phone.storageInterceptor = operation => {
    if (operation.startsWith('INSERT INTO photos')) phone.process.kill();
  };
  await expect(attachPhoto(phone, draftId)).rejects.toThrow('The process was killed');
  await phone.restartApp();
  await phone.runSync();

  expect(await phone.findAssessment(draftId)).toMatchObject({ status: 'draft' });
  expect(await readPhotos(phone, draftId)).toEqual(savedPhotos);
  expect(await countFiles(phone)).toMatchObject({ storedCount: 2 });
});

describe.skipIf(!hasTestData)('real photos', () => {
  const readDataFile = (relativePath: string) =>
    readFileSync(getTestDataPath(`photos/${relativePath}`));
  const listDataFiles = (directory: string) =>
    readdirSync(getTestDataPath(`photos/${directory}`)).map(fileName => `${directory}/${fileName}`);

  test.for(['Landscape', 'Portrait'])(
    'all eight EXIF orientations are stored upright: %s',
    async (prefix, { phone, draftId }) => {
      const files = [1, 2, 3, 4, 5, 6, 7, 8].map(orientation =>
        readDataFile(`orientation/${prefix}_${orientation}.jpg`),
      );
      expect(await addFiles(phone, draftId, files)).toEqual([]);

      const samplePixels = (image: Sharp) =>
        image.resize(8, 8, { fit: 'fill' }).grayscale().raw().toBuffer();
      const uprightPixels = await samplePixels(sharp(files[0]));
      for (const photo of await readPhotos(phone, draftId)) {
        const pixels = await samplePixels(await openStoredImage(phone, photo));
        const totalDifference = pixels.reduce(
          (sum, value, index) => sum + Math.abs(value - uprightPixels[index]!),
          0,
        );
        expect(totalDifference / pixels.length).toBeLessThan(3);
        expect(prefix === 'Landscape' ? photo.widthPx : photo.heightPx).toBe(1_600);
      }
    },
  );

  test.for(['damage', 'formats'])(
    'files in %s are never enlarged, and the server accepts each',
    async (directory, { phone, organization, draftId }) => {
      // Only the device's own decoder reads HEIC pixels.
      const files = listDataFiles(directory)
        .filter(name => !name.endsWith('.HEIC'))
        .map(readDataFile);
      expect(await addFiles(phone, draftId, files)).toEqual([]);
      await phone.submitAssessment(createFields(organization), draftId);
      await phone.runSync();

      const photos = await readPhotos(phone, draftId);
      expect(photos.map(photo => photo.uploadState)).toEqual(files.map(() => 'done'));
      for (const [index, { widthPx, heightPx }] of photos.entries()) {
        const { width, height } = await sharp(files[index]).metadata();
        expect(Math.max(widthPx, heightPx)).toBe(Math.min(1_600, Math.max(width, height)));
      }
    },
  );

  test.for([
    ['DSCN0010.jpg', '2008-10-22T16:28:39', 43.46745, 11.88513],
    ['HMD_Nokia_8.3_5G.jpg', '2022-08-14T14:12:31+03:00', 60.14671, 24.90677],
    ['IMG_5195.HEIC', '2021-04-11T15:47:53-05:00', 39.05134, -94.28877],
  ] as const)(
    'time and position are read from %s',
    async ([fileName, takenAt, lat, lng], { phone }) => {
      setPickedFiles(phone, [readDataFile(`formats/${fileName}`)]);
      expect((await pickPhotos(phone.context, 1)).sources).toMatchObject([
        {
          takenAtMs: Date.parse(takenAt),
          position: { lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) },
        },
      ]);
    },
  );
});
