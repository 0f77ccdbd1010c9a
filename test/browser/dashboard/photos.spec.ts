import {
  DAY_MS,
  HOUR_MS,
  LIMITS,
  MINUTE_MS,
  offsetPosition,
  type Assessment,
} from '@aftermark/domain';
import type { Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import {
  createPhotoEntry,
  createRevision,
  fetchAssessment,
  sendReview,
  sendWrite,
  submitAssessment,
} from '../../support/api/assessmentWrites';
import { downloadExport, readArchive, readCsv, readPdfText } from '../../support/api/exportFiles';
import { attachPhoto, createTestJpeg, type TestJpegOptions } from '../../support/api/testPhotos';
import { dropPaths } from '../../support/browser/dropPaths';
import type { TestOrganization } from '../../support/server/testServer';
import { expectAccessible, fetchSummary, getSidebarLink } from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

const WALK_START_MS = Date.parse('2024-07-11T14:00:00Z');
const START_MINUTES = [0, 9, 21, 28];
const VISIT_MINUTES = 5;

const getTimeMs = (minute: number) => WALK_START_MS + minute * MINUTE_MS;
const getHousePosition = (index: number) =>
  offsetPosition({ lat: 44.26, lng: -72.57 }, index * 30, 0);
const getStreet = (index: number) => `${10 + index * 2} Elm St`;

function submitVisit(organization: TestOrganization, index: number) {
  return submitAssessment(organization, {
    street: getStreet(index),
    designation: 'major',
    ...getHousePosition(index),
    createdAt: new Date(getTimeMs(START_MINUTES[index]!)).toISOString(),
    visitedAt: new Date(getTimeMs(START_MINUTES[index]! + VISIT_MINUTES)).toISOString(),
  });
}

const submitWalk = (organization: TestOrganization) =>
  Promise.all(START_MINUTES.map((_, index) => submitVisit(organization, index)));

/** Two photos of each house: IMG_00.JPG and IMG_01.JPG of the first, IMG_10.JPG of the second. */
async function createCard(offsetMs: number, getOptions: (houseIndex: number) => TestJpegOptions) {
  const files: Record<string, Buffer> = {};
  for (const [houseIndex, startMinute] of START_MINUTES.entries()) {
    for (const photoIndex of [0, 1]) {
      files[`IMG_${houseIndex}${photoIndex}.JPG`] = await createTestJpeg({
        cameraModel: 'COOLPIX P6000',
        takenAtMs: getTimeMs(startMinute + 1 + photoIndex * 3) + offsetMs,
        ...getOptions(houseIndex),
      });
    }
  }
  return files;
}

const addPosition = (index: number) => ({ position: getHousePosition(index) });

/** Drops a directory that has the files in a subdirectory, as a camera's card does. */
async function dropCard(page: Page, files: Record<string, Buffer>) {
  const directory = test.info().outputPath('DCIM');
  await mkdir(join(directory, '100NIKON'), { recursive: true });
  for (const [name, buffer] of Object.entries(files))
    await writeFile(join(directory, '100NIKON', name), buffer);
  await dropPaths(page.getByText('Drop a memory card'), [directory]);
}

function chooseFiles(page: Page, files: Record<string, Buffer>) {
  const payloads = Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: '' }));
  return page.getByLabel('Photo files').setInputFiles(payloads);
}

async function listAttachments({ reviewer }: TestOrganization, records: Assessment[]) {
  const current = await Promise.all(records.map(record => fetchAssessment(reviewer, record)));
  return current.map(record => record.attachments.map(attachment => attachment.remoteKey !== null));
}

const getSkippedRow = (page: Page, reason: string) =>
  page
    .getByRole('region', { name: 'Skipped files' })
    .getByRole('listitem')
    .filter({ hasText: reason });

test('a card from a camera one hour off lands on the records of two assessors', async ({
  server,
  organization,
  openDashboard,
}) => {
  const { admin, reviewer } = organization;
  const secondTeam = {
    ...organization,
    assessor: await server.createMember(organization.id, 'assessor'),
  };
  const rows = [0, 1, 2, 3, 4].map(index => [
    getStreet(index),
    'Barre',
    ...Object.values(getHousePosition(index)),
  ]);
  await admin.client.importAddresses({
    body: new Blob([['address,city,latitude,longitude', ...rows].join('\n')]),
  });
  const records = [
    await sendReview(reviewer, await submitVisit(organization, 0), 'approve'),
    await submitVisit(organization, 1),
    await submitVisit(secondTeam, 2),
    await submitVisit(secondTeam, 3),
  ];
  const summary = await fetchSummary(organization);
  const page = await openDashboard(admin, 'photos');
  const missingList = page.getByRole('region', { name: /with no photo/ });
  await expect(missingList.getByRole('link')).toHaveText(records.map(record => record.street!));

  await dropCard(page, {
    ...(await createCard(HOUR_MS, index => ({
      ...addPosition(index),
      ...(index === 0 && { widthPx: 2_000, heightPx: 500 }),
    }))),
    'IMG_40.JPG': await createTestJpeg({
      ...addPosition(4),
      cameraModel: 'COOLPIX P6000',
      takenAtMs: getTimeMs(95),
    }),
    'scan.jpg': await createTestJpeg(),
  });
  await expect(page.getByText('Clock is 1 hour fast')).toBeVisible();
  await expect(page.getByRole('listitem', { name: '18 Elm St' })).toContainText('No record yet');
  await expect(page.getByRole('application', { name: 'Map of the photos' })).toContainText('12345');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'scan.jpg, No time' }).click();
  await page.getByRole('dialog').getByRole('button', { name: '10 Elm St' }).click();
  expect(await listAttachments(organization, records)).toEqual([[], [], [], []]);
  await getButton(page, 'Attach 9 photos').click();
  await expect(page.getByText('9 photos attached to 4 properties')).toBeVisible();

  expect(await fetchSummary(organization)).toEqual(summary);
  for (const record of records)
    expect({ ...(await fetchAssessment(reviewer, record)), attachments: [] }).toEqual(record);
  const archive = await readArchive(await downloadExport(organization, { format: 'zip' }));
  const indexRows = readCsv(archive.get('index.csv')!);
  expect(indexRows.map(row => parseInt(row.File!.split('/')[1]!))).toEqual([
    10, 10, 10, 12, 12, 14, 14, 16, 16,
  ]);
  expect(indexRows.slice(0, 4).map(row => row['Added after approval'])).toEqual([
    'Yes',
    'Yes',
    'Yes',
    'No',
  ]);
  const { width, height, exif } = await sharp(
    archive.get('Barre city/10 Elm St - 01.jpg'),
  ).metadata();
  expect({ width, height, exif }).toEqual({ width: 1_600, height: 400 });
  const params = { id: records[0]!.id };
  const { photos } = await reviewer.client.getProperty({ params });
  expect(Math.abs(Date.parse(photos[0]!.takenAt!) - getTimeMs(1))).toBeLessThan(MINUTE_MS);
  const sheetText = await readPdfText(await reviewer.client.downloadPropertySheet({ params }));
  expect(sheetText).toContain(`Added after approval by ${admin.user.displayName}`);
  expect(sheetText).toContain('3 of 3 · No time');

  await getButton(page, 'Done').click();
  await expect(missingList).toContainText('None is missing a photo');
});

test('one placed photo matches a card without positions, whose clock is years off', async ({
  organization,
  openDashboard,
}) => {
  await submitWalk(organization);
  const page = await openDashboard(organization.admin, 'photos');
  await chooseFiles(page, await createCard(-1_200 * DAY_MS - 5 * HOUR_MS, () => ({})));
  await getButton(page, 'Place one photo').click();
  await getButton(page, 'Show another photo').click();
  const dialog = page.getByRole('dialog', { name: 'Where was IMG_21.JPG taken?' });
  await dialog.getByLabel('Address').fill('14 elm');
  await expect(dialog.getByRole('button', { name: 'Elm St' })).toHaveCount(1);
  await dialog.getByRole('button', { name: '14 Elm St' }).click();
  await expect(page.getByText('Clock is 3 years 104 days slow')).toBeVisible();
  await expect(page.getByText('8 photos matched to 4 properties')).toBeVisible();

  await page.getByRole('listitem', { name: '10 Elm St' }).getByLabel('Select IMG_00.JPG').check();
  await getButton(page, 'Move 1 photo').click();
  await getButton(page, 'Don’t attach').click();
  await getSidebarLink(page, 'Overview').click();
  await expect(page.getByRole('dialog')).toContainText('7 matched photos are not attached yet');
  await getButton(page, 'Keep working').click();
  await expect(getButton(page, 'Attach 7 photos')).toBeVisible();
});

test('each bad file is listed with its reason, and an interrupted card adds only what is missing', async ({
  organization,
  openDashboard,
}) => {
  const records = await submitWalk(organization);
  const earlierPhotos = Array.from({ length: LIMITS.attachmentsPerAssessment - 1 }, () =>
    createPhotoEntry(),
  );
  await organization.assessor.client.addAttachments({
    params: { id: records[3]!.id },
    body: { photos: earlierPhotos },
  });
  const card = await createCard(0, addPosition);
  const files = {
    ...card,
    'copy.jpg': card['IMG_00.JPG']!,
    'MVI_1.MOV': Buffer.from('video'),
    'IMG_00.CR2': Buffer.from('raw'),
    'IMG_5.HEIC': Buffer.from('heic'),
    'empty.jpg': Buffer.alloc(0),
    'truncated.jpg': (await createTestJpeg({ widthPx: 400, heightPx: 300 })).subarray(0, 20_000),
  };
  const page = await openDashboard(organization.admin, 'photos');
  await chooseFiles(page, files);
  const expectedFilesByReason = {
    Videos: ['MVI_1.MOV'],
    'RAW files': ['IMG_00.CR2'],
    'open HEIC': ['IMG_5.HEIC'],
    Damaged: ['empty.jpg', 'truncated.jpg'],
    'A repeat': ['copy.jpg'],
    '16 Elm St is past its limit': ['IMG_31.JPG'],
  };
  for (const [reason, fileNames] of Object.entries(expectedFilesByReason))
    for (const fileName of fileNames)
      await expect(getSkippedRow(page, reason)).toContainText(fileName);

  // Only the first file arrives.
  let firstUpload: Promise<unknown> | undefined;
  await page.route('**/photos/*', async route => {
    await (firstUpload ??= route.continue().then(() => route.request().response()));
    await route.abort().catch(() => undefined);
  });
  await getButton(page, 'Attach 7 photos').click();
  await expect(page.getByRole('alert')).toContainText('Interrupted');

  const nextPage = await openDashboard(organization.admin, 'photos');
  await chooseFiles(nextPage, card);
  await expect(getSkippedRow(nextPage, 'Already attached')).toHaveText(
    /^Already attached\.IMG_\d\d\.JPG$/,
  );
  await sendWrite(organization.assessor, createRevision(records[3]!, { status: 'draft' }));
  await getButton(nextPage, 'Attach 6 photos').click();
  await expect(nextPage.getByText('5 photos attached to 3 properties')).toBeVisible();
  await expect(getSkippedRow(nextPage, 'withdrawn')).toContainText('IMG_30.JPG');
  expect(await listAttachments(organization, records.slice(0, 3))).toEqual(
    Array(3).fill([true, true]),
  );
});

test('a photo on a withdrawn record waits and can be moved, and a reviewer can remove it', async ({
  organization,
  openDashboard,
}) => {
  const { admin, assessor, reviewer } = organization;
  const [record, target] = [await submitVisit(organization, 0), await submitVisit(organization, 1)];
  await attachPhoto(admin, record, { takenAt: null });
  await sendWrite(assessor, createRevision(record, { status: 'draft' }));
  const page = await openDashboard(admin, 'photos');
  await page
    .getByRole('region', { name: /^Waiting/ })
    .getByRole('button')
    .click();
  await getButton(page, 'Move').click();
  await page.getByRole('dialog').getByRole('button', { name: '12 Elm St' }).click();
  await expect(page.getByText('Photo moved to 12 Elm St')).toBeVisible();

  const reviewerPage = await openDashboard(reviewer, `properties/${target.id}`);
  await getButton(reviewerPage, 'Open photo 1').click();
  await expect(reviewerPage.getByRole('dialog')).toContainText(
    `No time · Added by ${admin.user.displayName}`,
  );
  await getButton(reviewerPage, 'Remove').click();
  await getButton(
    reviewerPage.getByRole('dialog', { name: 'Remove this photo?' }),
    'Remove',
  ).click();
  await expect.poll(() => listAttachments(organization, [target])).toEqual([[]]);
});
