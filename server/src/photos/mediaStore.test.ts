import { mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { HOUR_MS } from '@aftermark/domain';
import { beforeEach, expect, it } from 'vitest';
import { toHttpError } from '../http/httpError';
import { createMediaStore, type MediaStore } from './mediaStore';

let mediaDirectory: string;
let mediaStore: MediaStore;

beforeEach(async () => {
  mediaDirectory = await mkdtemp(path.join(tmpdir(), 'aftermark-media-'));
  mediaStore = createMediaStore(mediaDirectory);
  await mediaStore.createDirectories();
  return () => rm(mediaDirectory, { recursive: true });
});

it('reports a full disk and leaves no partial file', async () => {
  const error = await mediaStore
    .storePhoto('organization/2026-07-11/photo.jpg', async temporaryPath => {
      await writeFile(temporaryPath, 'partial');
      throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    })
    .catch(toHttpError);

  expect(error).toMatchObject({ code: 'storage_full' });
  expect(await readdir(mediaDirectory, { recursive: true })).toEqual(['incoming']);
});

it("deletes abandoned temporary files and keeps another instance's open upload", async () => {
  const temporaryDirectory = path.join(mediaDirectory, 'incoming');
  const twoHoursAgo = new Date(Date.now() - 2 * HOUR_MS);
  await writeFile(path.join(temporaryDirectory, 'open'), '');
  await writeFile(path.join(temporaryDirectory, 'abandoned'), '');
  await utimes(path.join(temporaryDirectory, 'abandoned'), twoHoursAgo, twoHoursAgo);

  await mediaStore.deleteAbandonedFiles();
  expect(await readdir(temporaryDirectory)).toEqual(['open']);
});
