import { HOUR_MS, LIMITS, MINUTE_MS } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { getStreetPosition } from '../../../test/support/api/addressFiles';
import { fetchAssessment, sendReview } from '../../../test/support/api/assessmentWrites';
import {
  createWalkPhoto,
  getWalkTimeMs,
  submitWalkVisit,
} from '../../../test/support/api/photoWalk';
import { createTestJpeg } from '../../../test/support/api/testPhotos';
import { countFiles, readPhotos, setPickedFiles } from '../../../test/support/phone/phonePhotos';
import { test } from '../../../test/support/phone/streetFixtures';
import { createFields, type TestPhone } from '../../../test/support/phone/testPhone';
import type { Clock } from '../services/Clock';
import { updatePreferences } from '../store/preferencesSlice';
import type { BatchSource } from '../types/photos';
import { attachPhotoGroup } from './attachPhotoGroup';
import { listPhotoDestinations } from './listPhotoDestinations';
import { matchPhotoBatch } from './matchPhotoBatch';
import { pickBatchPhotos } from './pickBatchPhotos';

type Capture = [eastM: number | null, minute: number | null];

async function matchCaptures(
  phone: TestPhone,
  incidentId: string,
  captures: Capture[],
  earlierSources: BatchSource[] = [],
) {
  await phone.runSync();
  setPickedFiles(phone, await Promise.all(captures.map(capture => createWalkPhoto(...capture))));
  const sources = [
    ...earlierSources,
    ...(await pickBatchPhotos(phone.context, earlierSources)).sources,
  ];
  const batch = await matchPhotoBatch(phone.context, { incidentId, sources });
  return { ...batch, sources, destinations: batch.photos.map(photo => photo.destination) };
}

test("geotagged photos of a teammate's four homes go to those four", async ({
  server,
  streets: { phone, incidentId },
  organization,
}) => {
  const teammate = await server.createMember(organization.id, 'assessor');
  const homes = [];
  for (const [index, number] of [1, 2, 3, 10].entries())
    homes.push(
      await submitWalkVisit(
        { ...organization, assessor: teammate },
        `${number} Canal St`,
        index * 20,
        index * 8,
      ),
    );
  const { destinations } = await matchCaptures(phone, incidentId, [
    [1, 2],
    [21, 10],
    [39, 19],
    [61, 27],
  ]);
  expect(destinations).toMatchObject(homes.map(({ id }) => ({ id, isOwn: false })));

  const query = { incidentId, position: null, search: '10 canal street' };
  expect(await listPhotoDestinations(phone.context, query)).toMatchObject([{ id: homes[3]!.id }]);
});

test('two adjacent unassessed houses get a draft each, and a second photo joins its house', async ({
  streets: { phone, incidentId },
}) => {
  const { sources } = await matchCaptures(phone, incidentId, [
    [20, 1],
    [40, 9],
  ]);
  const { destinations } = await matchCaptures(phone, incidentId, [[19, 2]], sources);
  expect(destinations.map(destination => destination?.newDraftFields?.street)).toEqual([
    '2 Canal St',
    '2 Canal St',
    '3 Canal St',
  ]);
  expect(new Set(destinations.map(destination => destination!.id)).size).toBe(2);
});

test('without a county list, a draft keeps its id when the batch grows, and another can be started', async ({
  phone,
  organization: { incident, municipality },
}) => {
  phone.runtime.store.dispatch(updatePreferences({ lastMunicipalityId: randomUUID() }));
  const firstResult = await matchCaptures(phone, incident.id, [[20, 1]]);
  const { destinations, sources } = await matchCaptures(
    phone,
    incident.id,
    [[24, 2]],
    firstResult.sources,
  );
  const draft = {
    id: firstResult.destinations[0]!.id,
    newDraftFields: { municipalityId: municipality.id },
  };
  expect(destinations).toMatchObject([draft, draft]);

  const query = {
    incidentId: incident.id,
    position: sources[1]!.position,
    search: '',
    includesNewDrafts: true,
  };
  const [separateDraft] = await listPhotoDestinations(phone.context, query);
  expect(separateDraft!.newDraftFields).toBeDefined();
  expect(separateDraft!.id).not.toBe(draft.id);
});

test('an unassessed house photographed 2 minutes after its neighbor is not put on the neighbor', async ({
  streets: { phone, incidentId, getPointIds },
  organization,
}) => {
  const neighbor = await submitWalkVisit(organization, '2 Canal St', 20, 0);
  const { photos } = await matchCaptures(phone, incidentId, [[40, 8]]);
  expect(photos[0]!.destination?.id).not.toBe(neighbor.id);
  expect(photos[0]!.match.targets[0]!.id).toBe(getPointIds('3 Canal St')[0]);
});

test('a closed incident offers no new draft', async ({
  streets: { phone, incidentId },
  organization,
}) => {
  await organization.admin.client.updateIncident({
    params: { id: incidentId },
    body: { open: false },
  });
  const { destinations } = await matchCaptures(phone, incidentId, [
    [20, 1],
    [2_000, 30],
  ]);
  expect(destinations).toEqual([null, null]);
  const query = {
    incidentId,
    position: getStreetPosition(20),
    search: '',
    includesNewDrafts: true,
  };
  expect(await listPhotoDestinations(phone.context, query)).toEqual([]);
});

test('a photo matched to a Returned record uploads', async ({ phone, organization }) => {
  const { reviewer, incident } = organization;
  const record = await sendReview(
    reviewer,
    await submitWalkVisit(organization, '1 Elm St', 0, 0),
    'return',
  );
  const { sources, destinations } = await matchCaptures(phone, incident.id, [[0, 2]]);
  await attachPhotoGroup(phone.context, {
    incidentId: incident.id,
    destination: destinations[0]!,
    sources,
  });
  await phone.runSync();
  expect(await fetchAssessment(reviewer, record)).toMatchObject({
    status: 'returned',
    version: record.version,
    attachments: [{ remoteKey: expect.any(String) }],
  });
});

test('a photo without a time keeps none, and is not the cover', async ({ phone, organization }) => {
  const incidentId = organization.incident.id;
  const { photos, destinations } = await matchCaptures(phone, incidentId, [
    [20, null],
    [21, 1],
  ]);
  const sources = photos.map(photo => photo.source);
  const { destination } = await attachPhotoGroup(phone.context, {
    incidentId,
    destination: destinations[0]!,
    sources,
  });
  await phone.submitAssessment(createFields(organization), destination.id);
  await phone.runSync();

  const takenAt = new Date(getWalkTimeMs(1)).toISOString();
  expect(await readPhotos(phone, destination.id)).toMatchObject([{ takenAt }, { takenAt: null }]);
  expect((await fetchAssessment(organization.reviewer, destination)).photos).toMatchObject([
    { takenAt },
    { isTimeUnknown: true },
  ]);
});

test('a clock that is an hour fast is estimated, and the times are corrected', async ({
  phone,
  organization,
}) => {
  for (const index of [0, 1, 2, 3])
    await submitWalkVisit(organization, `${index + 1} Elm St`, index * 40, index * 8);
  const captures = [0, 1, 2, 3].flatMap((index): Capture[] => [
    [index * 40, 61 + index * 8],
    [index * 40, 65 + index * 8],
  ]);
  const { cameras, photos } = await matchCaptures(phone, organization.incident.id, captures);
  expect(Math.abs(cameras[0]!.offsetMs! - HOUR_MS)).toBeLessThan(2 * MINUTE_MS);
  expect(Math.abs(photos[0]!.source.takenAtMs! - getWalkTimeMs(1))).toBeLessThan(2 * MINUTE_MS);
});

test('matching gives the thread back to the screen whenever a time slice has passed', async ({
  phone,
  organization,
}) => {
  const { id } = await submitWalkVisit(organization, '1 Elm St', 0, 0);
  const incidentId = organization.incident.id;
  const { sources } = await matchCaptures(phone, incidentId, [[0, 2]]);
  let [timeMs, timerCount] = [0, 0];
  const clock: Clock = {
    getTimeMs: Date.now,
    getMonotonicTimeMs: () => (timeMs += 100),
    startTimer(callback) {
      timerCount++;
      const timer = setImmediate(callback);
      return () => clearImmediate(timer);
    },
  };
  const context = { ...phone.context, services: { ...phone.context.services, clock } };
  const { photos } = await matchPhotoBatch(context, { incidentId, sources });
  expect(photos).toMatchObject([{ destination: { id } }]);
  expect(timerCount).toBeGreaterThan(10);
});

test('each bad file gets its reason, and the others go through', async ({
  phone,
  organization,
}) => {
  const incidentId = organization.incident.id;
  const { id } = await submitWalkVisit(organization, '1 Elm St', 0, 0);
  await phone.runSync();
  const createFiles = (count: number) =>
    Promise.all(Array.from({ length: count }, () => createTestJpeg({ widthPx: 8, heightPx: 8 })));
  const jpegs = await createFiles(LIMITS.attachmentsPerAssessment + 1);
  const files = [...(await createFiles(2)), Buffer.from('not an image'), ...jpegs, jpegs[0]!];
  setPickedFiles(phone, files, ['MVI_1.MOV', 'IMG_2.CR3']);

  const picked = await pickBatchPhotos(phone.context, []);
  const [destination] = await listPhotoDestinations(phone.context, {
    incidentId,
    position: null,
    search: '',
  });
  const attached = await attachPhotoGroup(phone.context, {
    incidentId,
    destination: destination!,
    sources: picked.sources,
  });

  expect([...picked.rejections, ...attached.rejections].map(({ reason }) => reason)).toEqual([
    'video',
    'raw',
    'already_chosen',
    'unreadable',
    'attachment_limit_reached',
  ]);
  expect(await readPhotos(phone, id)).toHaveLength(LIMITS.attachmentsPerAssessment);
  expect(await countFiles(phone)).toMatchObject({ temporaryCount: 1 });

  setPickedFiles(phone, await createFiles(LIMITS.photosPerSelection + 1));
  expect((await pickBatchPhotos(phone.context, [])).rejections).toMatchObject([
    { reason: 'selection_limit_reached' },
  ]);
});
