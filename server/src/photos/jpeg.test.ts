import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createTestJpeg } from '../../../test/support/api/testPhotos';
import { assertValidJpeg, HEAD_BYTES, resizeJpeg, TAIL_BYTES } from './jpeg';

it('decodes one progressive JPEG at a time, without delaying a baseline one', async () => {
  const baseline = await createTestJpeg();
  const progressive = await sharp(baseline).jpeg({ progressive: true }).toBuffer();
  const upload = Buffer.concat([progressive, Buffer.from('data after the end marker')]);
  const directory = await mkdtemp(path.join(tmpdir(), 'aftermark-jpeg-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const uploadPath = path.join(directory, 'upload');
  await writeFile(uploadPath, upload);

  // Holds each progressive decode until `releaseDecodes` is called.
  let releaseDecodes;
  const decodesReleased = new Promise(resolve => (releaseDecodes = resolve));
  const concurrentCounts: number[] = [];
  let activeCount = 0;
  const { toBuffer } = sharp.prototype;
  const spy = vi.spyOn(sharp.prototype, 'toBuffer').mockImplementation(async function () {
    if (!(await this.metadata()).isProgressive) return toBuffer.call(this);
    concurrentCounts.push(++activeCount);
    await decodesReleased;
    return toBuffer.call(this).finally(() => activeCount--);
  });
  onTestFinished(() => spy.mockRestore());

  const progressiveDecodes = Promise.all([
    resizeJpeg(progressive, 32, 0.7),
    resizeJpeg(progressive, 16, 0.7),
    assertValidJpeg(uploadPath, {
      head: upload.subarray(0, HEAD_BYTES),
      tail: upload.subarray(-TAIL_BYTES),
    }),
  ]);
  await expect.poll(() => activeCount, { timeout: 10_000 }).toBeGreaterThan(0);
  await resizeJpeg(baseline, 32, 0.7);
  releaseDecodes();
  await progressiveDecodes;

  expect(concurrentCounts).toEqual([1, 1, 1]);
});
