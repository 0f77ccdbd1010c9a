import { LIMITS } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { readdir, stat } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import path from 'node:path';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createPhotoEntry,
  createRevision,
  fetchAssessment,
  sendReview,
  sendWrite,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import { createTestJpeg, encodeUpload, uploadPhoto } from '../../../test/support/api/testPhotos';
import type { TestMember, TestOrganization } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { deleteDiscardedFiles } from './discardedFiles';
import { createMediaStore } from './mediaStore';

const server = await useTestServer();
const { mediaDirectory } = server.settings;
const jpeg = await createTestJpeg({ widthPx: 800, heightPx: 600 });
let organization: TestOrganization;
let assessor: TestMember;

beforeEach(async () => {
  organization = await server.createOrganization();
  assessor = organization.assessor;
});

async function submitPhotoEntries(...files: Uint8Array[]) {
  const assessment = await submitAssessment(organization, {
    photos: files.map(bytes => createPhotoEntry(bytes)),
  });
  return { assessment, photoIds: assessment.photos.map(photo => photo.id) as [string, string] };
}

/** The temporary files and the current organization's photos and thumbnails. */
async function listMediaFiles(): Promise<string[]> {
  const paths = await readdir(mediaDirectory, { recursive: true });
  return paths.filter(
    filePath =>
      filePath.startsWith(`incoming${path.sep}`) ||
      (filePath.includes(organization.id) && filePath.endsWith('.jpg')),
  );
}

async function runCleanupAfter(interval: string): Promise<void> {
  await server.pool.query(
    'UPDATE discarded_photo_files SET discarded_at = discarded_at - $1::interval',
    [interval],
  );
  const { signal } = new AbortController();
  await deleteDiscardedFiles(server.pool, createMediaStore(mediaDirectory), signal);
}

function downloadPhoto({ client }: TestMember, id: string, size?: 'thumbnail') {
  return client.downloadPhoto({ params: { id }, query: { size } });
}

/** Opens a chunked upload whose body the test writes. */
function openUpload(photoId: string, contentType: string) {
  const request = createRequest(`${server.url}/photos/${photoId}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${assessor.token}`, 'Content-Type': contentType },
  });
  const statusCode = new Promise(resolve => {
    request.on('response', response => resolve(response.resume().statusCode)).on('error', resolve);
  });
  return { request, statusCode };
}

describe('POST /photos/{id}', () => {
  it('stores the file byte for byte, and returns the same key for a repeat', async () => {
    const { photoIds } = await submitPhotoEntries(jpeg);
    const responses = await Promise.all(
      [1, 2, 3].map(() => uploadPhoto(assessor, photoIds[0], jpeg)),
    );
    const { remoteKey } = await uploadPhoto(assessor, photoIds[0], jpeg);

    expect(responses).toEqual([{ remoteKey }, { remoteKey }, { remoteKey }]);
    expect(await listMediaFiles()).toEqual([path.normalize(remoteKey)]);
    expect(jpeg.equals(await downloadPhoto(organization.reviewer, photoIds[0]))).toBe(true);
  });

  it('delivers the receipt in the next pull without a new version', async () => {
    const { assessment, photoIds } = await submitPhotoEntries(jpeg, await createTestJpeg());
    const { client } = organization.reviewer;
    const { cursor } = await client.pullChanges();
    const { remoteKey } = await uploadPhoto(assessor, photoIds[0], jpeg);

    expect((await client.pullChanges({ query: { since: cursor } })).assessments).toMatchObject([
      { version: assessment.version, photos: [{ remoteKey }, { remoteKey: null }] },
    ]);
  });

  it('accepts a listed photo after the record is approved', async () => {
    const { assessment, photoIds } = await submitPhotoEntries(jpeg);
    await sendReview(organization.reviewer, assessment, 'approve');
    const { remoteKey } = await uploadPhoto(assessor, photoIds[0], jpeg);
    expect(await fetchAssessment(assessor, assessment)).toMatchObject({ photos: [{ remoteKey }] });
  });

  it('accepts a file of exactly the size limit, with data after the end marker', async () => {
    const paddedJpeg = Buffer.concat([jpeg], LIMITS.photoBytes);
    const { photoIds } = await submitPhotoEntries(paddedJpeg);
    await expect(uploadPhoto(assessor, photoIds[0], paddedJpeg)).resolves.toHaveProperty(
      'remoteKey',
    );
  });

  it('accepts a file whose dimensions follow a large metadata block', async () => {
    const bytes = await sharp(jpeg)
      .withExif({ IFD0: { Artist: 'a'.repeat(20_000) } })
      .toBuffer();
    const { photoIds } = await submitPhotoEntries(bytes);
    await expect(uploadPhoto(assessor, photoIds[0], bytes)).resolves.toHaveProperty('remoteKey');
  });

  it('refuses a truncated upload by its checksum, and accepts the next attempt', async () => {
    const { photoIds } = await submitPhotoEntries(jpeg);
    await expect(uploadPhoto(assessor, photoIds[0], jpeg.subarray(0, -100))).rejects.toMatchObject({
      statusCode: 422,
      message: expect.stringContaining('SHA-256'),
    });
    expect(await listMediaFiles()).toEqual([]);
    await expect(uploadPhoto(assessor, photoIds[0], jpeg)).resolves.toHaveProperty('remoteKey');
  });

  it.each([
    ['an empty file', 422, async () => Buffer.alloc(0)],
    ['a PNG', 422, () => sharp(jpeg).png().toBuffer()],
    [
      'text after a JPEG marker',
      422,
      async () => Buffer.from('\xff\xd8 not an image \xff\xd9', 'latin1'),
    ],
    ['half a JPEG', 422, async () => jpeg.subarray(0, jpeg.length / 2)],
    [
      'extreme dimensions',
      422,
      () => createTestJpeg({ widthPx: LIMITS.photoEdgePx + 1, heightPx: 8 }),
    ],
    ['one byte over the limit', 413, async () => Buffer.concat([jpeg], LIMITS.photoBytes + 1)],
    ['twice the limit', 413, async () => Buffer.concat([jpeg], LIMITS.photoBytes * 2)],
  ])('refuses %s with %i and leaves no file', async (_description, statusCode, createFile) => {
    const bytes = await createFile();
    const { assessment, photoIds } = await submitPhotoEntries(bytes);

    await expect(uploadPhoto(assessor, photoIds[0], bytes)).rejects.toMatchObject({ statusCode });
    expect(await listMediaFiles()).toEqual([]);
    expect(await fetchAssessment(assessor, assessment)).toMatchObject({
      photos: [{ remoteKey: null }],
    });
  });

  const { contentType, body } = encodeUpload(jpeg);

  it.each([
    ['a body that is not multipart', 422, 'image/jpeg', jpeg],
    ['a body without parts', 422, contentType, Buffer.alloc(0)],
    ['a body that ends inside the file', 422, contentType, body.subarray(0, -200)],
    ['an oversized chunked body', 413, contentType, Buffer.alloc(LIMITS.photoBytes * 2)],
  ])('refuses %s with %i', async (_description, expectedStatusCode, mediaType, bytes) => {
    const { photoIds } = await submitPhotoEntries(jpeg);
    const { request, statusCode } = openUpload(photoIds[0], mediaType);
    request.write(bytes);
    request.end();
    expect(await statusCode).toBe(expectedStatusCode);
    expect(await listMediaFiles()).toEqual([]);
  });

  it('names the expected part when the file is in another', async () => {
    const { photoIds } = await submitPhotoEntries(jpeg);
    await expect(uploadPhoto(assessor, photoIds[0], jpeg, 'photo')).rejects.toThrow('"file"');
  });

  it('deletes the partial file when the connection drops', async () => {
    const { photoIds } = await submitPhotoEntries(jpeg);
    const { request } = openUpload(photoIds[0], contentType);
    request.write(body.subarray(0, body.length / 2));
    await expect.poll(listMediaFiles, { timeout: 10_000 }).toHaveLength(1);
    request.destroy();
    await expect.poll(listMediaFiles, { timeout: 10_000 }).toEqual([]);
  });

  it('does not acknowledge a photo that left the record during its upload', async () => {
    const { assessment, photoIds } = await submitPhotoEntries(jpeg);
    const { request, statusCode } = openUpload(photoIds[0], contentType);
    request.write(body.subarray(0, 1_000));
    await expect.poll(listMediaFiles, { timeout: 10_000 }).toHaveLength(1);
    await sendWrite(assessor, createRevision(assessment, { status: 'draft', photos: [] }));
    request.end(body.subarray(1_000));
    expect(await statusCode).toBe(404);

    await runCleanupAfter('3 days');
    expect(await listMediaFiles()).toEqual([]);
  });

  it("accepts only listed photos, and only from the record's creator", async () => {
    const { photoIds } = await submitPhotoEntries(jpeg);
    const nonMember = (await server.createOrganization()).assessor;
    await expect(uploadPhoto(assessor, randomUUID(), jpeg)).rejects.toMatchObject({
      statusCode: 404,
    });
    await expect(uploadPhoto(nonMember, photoIds[0], jpeg)).rejects.toMatchObject({
      statusCode: 404,
    });
    await expect(uploadPhoto(organization.admin, photoIds[0], jpeg)).rejects.toMatchObject({
      statusCode: 403,
    });
  });
});

describe('GET /photos/{id}', () => {
  it('generates a thumbnail on the first request and reuses it', async () => {
    const { photoIds } = await submitPhotoEntries(jpeg);
    const { remoteKey } = await uploadPhoto(assessor, photoIds[0], jpeg);
    const thumbnailPath = path.join(mediaDirectory, 'thumbnails', remoteKey);

    const thumbnail = await downloadPhoto(assessor, photoIds[0], 'thumbnail');
    const { ino } = await stat(thumbnailPath);
    expect(await sharp(thumbnail).metadata()).toMatchObject({
      format: 'jpeg',
      width: 320,
      height: 240,
    });
    await downloadPhoto(assessor, photoIds[0], 'thumbnail');
    expect(await stat(thumbnailPath)).toMatchObject({ ino });
  });

  it("gives a teammate only the cover's thumbnail", async () => {
    const secondJpeg = await createTestJpeg();
    const {
      photoIds: [coverId, secondId],
    } = await submitPhotoEntries(jpeg, secondJpeg);
    await uploadPhoto(assessor, coverId, jpeg);
    await uploadPhoto(assessor, secondId, secondJpeg);
    const teammate = await server.createMember(organization.id, 'assessor');

    await expect(downloadPhoto(teammate, coverId, 'thumbnail')).resolves.toBeInstanceOf(Uint8Array);
    await expect(downloadPhoto(teammate, coverId)).rejects.toMatchObject({ statusCode: 403 });
    await expect(downloadPhoto(teammate, secondId, 'thumbnail')).rejects.toMatchObject({
      statusCode: 403,
    });
    await expect(downloadPhoto(organization.admin, secondId)).resolves.toHaveLength(
      secondJpeg.length,
    );
  });

  it('hides the photos of a withdrawn record from everyone but its creator', async () => {
    const { assessment, photoIds } = await submitPhotoEntries(jpeg);
    await uploadPhoto(assessor, photoIds[0], jpeg);
    await sendWrite(assessor, createRevision(assessment, { status: 'draft' }));

    await expect(downloadPhoto(assessor, photoIds[0])).resolves.toHaveLength(jpeg.length);
    await expect(downloadPhoto(organization.reviewer, photoIds[0])).rejects.toMatchObject({
      statusCode: 404,
    });
  });

  it('returns 404 for the thumbnail of a JPEG whose image data cannot be decoded', async () => {
    const frameHeaderEnd = jpeg.indexOf('\xff\xc0', 0, 'latin1') + 19;
    const bytes = Buffer.concat([jpeg.subarray(0, frameHeaderEnd), jpeg.subarray(-2)]);
    const { photoIds } = await submitPhotoEntries(bytes);
    await uploadPhoto(assessor, photoIds[0], bytes);

    await expect(downloadPhoto(assessor, photoIds[0], 'thumbnail')).rejects.toMatchObject({
      statusCode: 404,
    });
  });

  it('says when a listed photo has not been received', async () => {
    const { photoIds } = await submitPhotoEntries(jpeg);
    await expect(downloadPhoto(assessor, photoIds[0])).rejects.toThrow('not been received');
  });
});

describe('discarded files', () => {
  async function submitAndUpload(...files: Uint8Array[]) {
    const { assessment, photoIds } = await submitPhotoEntries(...files);
    for (const [index, id] of photoIds.entries()) await uploadPhoto(assessor, id, files[index]!);
    return fetchAssessment(assessor, assessment);
  }

  it('deletes a removed photo and its thumbnail after the retention interval', async () => {
    const assessment = await submitAndUpload(jpeg, await createTestJpeg());
    const [removedPhoto, ...photos] = assessment.photos;
    await downloadPhoto(assessor, removedPhoto!.id, 'thumbnail');
    await sendWrite(assessor, createRevision(assessment, { status: 'draft', photos }));

    await runCleanupAfter('1 day');
    expect(await listMediaFiles()).toHaveLength(3);
    await runCleanupAfter('2 days');
    expect(await listMediaFiles()).toEqual([path.normalize(photos[0]!.remoteKey!)]);
  });

  it("deletes a deleted draft's photos, except one that another record lists", async () => {
    const assessment = await submitAndUpload(jpeg, await createTestJpeg());
    const [sharedPhoto] = (await submitAndUpload(jpeg)).photos;
    await sendWrite(assessor, createRevision(assessment, { status: 'draft' }));
    await assessor.client.deleteAssessment({ params: assessment });

    await runCleanupAfter('3 days');
    expect(await listMediaFiles()).toEqual([path.normalize(sharedPhoto!.remoteKey!)]);
  });
});
