import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { DESIGNATIONS, type Designation } from '@aftermark/domain';
import sharp from 'sharp';
import { createRandomGenerator } from '../../test/support/data/random';
import { drawExterior } from './drawings/drawExterior';
import { drawInterior } from './drawings/drawInterior';
import { SCENE_HEIGHT, SCENE_WIDTH } from './drawings/shapes';

const VARIANT_COUNT = 12;
const LONG_EDGE_PX = 1_200;

export interface PhotoSubject {
  view: 'exterior' | 'interior';
  designation: Designation;
  variantIndex: number;
}

export interface SamplePhoto {
  jpeg: Buffer;
  widthPx: number;
  heightPx: number;
}

export type SamplePhotoSource = (subject: PhotoSubject) => Promise<SamplePhoto>;

function drawScene({ view, designation, variantIndex }: PhotoSubject): string {
  const seed =
    (variantIndex % VARIANT_COUNT) * DESIGNATIONS.length + DESIGNATIONS.indexOf(designation);
  const shapes = (view === 'exterior' ? drawExterior : drawInterior)(
    createRandomGenerator(seed),
    designation,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}">${shapes}</svg>`;
}

async function renderJpeg(input: Buffer | string): Promise<SamplePhoto> {
  const { data, info } = await sharp(input)
    .autoOrient()
    .resize(LONG_EDGE_PX, LONG_EDGE_PX, { fit: 'inside' })
    .jpeg({ quality: 70 })
    .toBuffer({ resolveWithObject: true });
  return { jpeg: data, widthPx: info.width, heightPx: info.height };
}

async function listPhotoPaths(photoDirectory: string): Promise<string[]> {
  const fileNames = (await readdir(photoDirectory)).filter(name => /\.(jpe?g|png)$/i.test(name));
  if (fileNames.length === 0)
    throw new Error(`DEV_PHOTO_DIRECTORY ${photoDirectory} has no JPEG or PNG file.`);
  return fileNames.map(fileName => path.join(photoDirectory, fileName));
}

/** Photos from `photoDirectory`, or drawn ones when it is omitted. */
export async function createSamplePhotoSource(photoDirectory?: string): Promise<SamplePhotoSource> {
  const photoPaths = photoDirectory ? await listPhotoPaths(photoDirectory) : null;
  const photosBySource = new Map<string, Promise<SamplePhoto>>();

  return subject => {
    const source = photoPaths?.[subject.variantIndex % photoPaths.length] ?? drawScene(subject);
    const photo =
      photosBySource.get(source) ?? renderJpeg(photoPaths ? source : Buffer.from(source));
    photosBySource.set(source, photo);
    return photo;
  };
}
