import { LIMITS, type Assessment, type AttachmentEntry, type PhotoEntry } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import type { FakeMember } from '../fake-api/createFakeApi';
import {
  createPhotoEntry,
  createRevision,
  fetchAssessment,
  sendReview,
  sendWrite,
  submitAssessment,
} from '../support/api/assessmentWrites';
import { attachPhoto, submitWithPhotos, uploadPhoto } from '../support/api/testPhotos';
import { describeContract, type ContractOrganization } from './contractTargets';

type Identified = { id: string };

const addPhotos = ({ client }: FakeMember, { id }: Identified, photos: PhotoEntry[]) =>
  client.addAttachments({ params: { id }, body: { photos } });

const movePhoto = ({ client }: FakeMember, { id }: Identified, to: Identified, revision?: number) =>
  client.updateAttachment({
    params: { id },
    body: { assessmentId: to.id, revision },
  });

const removePhoto = ({ client }: FakeMember, { id }: Identified) =>
  client.removeAttachment({ params: { id } });

const getStatusCode = (request: Promise<unknown>) =>
  request.then(
    () => 200,
    error => error.statusCode,
  );

describeContract(createOrganization => {
  let organization: ContractOrganization;
  let partner: FakeMember;
  let bystander: FakeMember;

  async function listAttachmentIds(record: Identified) {
    const { attachments } = await fetchAssessment(organization.assessor, record);
    return attachments.map(attachment => attachment.id);
  }

  const withdrawRecord = (record: Assessment) =>
    sendWrite(organization.assessor, createRevision(record, { status: 'draft' }));

  async function pullAll({ client }: FakeMember, since?: string) {
    const pages = [await client.pullChanges({ query: { since } })];
    while (pages.at(-1)!.hasMore)
      pages.push(await client.pullChanges({ query: { since: pages.at(-1)!.cursor } }));
    return pages.at(-1)!;
  }

  beforeAll(async () => {
    organization = await createOrganization();
    partner = await organization.createMember('assessor');
    bystander = await organization.createMember('assessor');
  });

  it.each([undefined, 'return', 'approve'] as const)(
    'changes nothing else in a record after the review action %s',
    async action => {
      const { reviewer } = organization;
      const submitted = await submitAssessment(organization);
      const record = action ? await sendReview(reviewer, submitted, action) : submitted;
      const { entry } = await attachPhoto(partner, record);
      expect(await fetchAssessment(reviewer, record)).toEqual({
        ...record,
        attachments: [
          {
            ...entry,
            remoteKey: expect.any(String),
            assessmentId: record.id,
            addedById: partner.user.id,
            addedByName: partner.user.displayName,
            addedAt: expect.any(String),
            isAddedAfterApproval: action === 'approve',
            revision: 1,
          },
        ],
      });
    },
  );

  it('stores nothing for a replay, or for a file that the record has', async () => {
    const ownPhoto = createPhotoEntry();
    const record = await submitAssessment(organization, { photos: [ownPhoto] });
    const { entry } = await attachPhoto(partner, record);
    const copies = [entry, ownPhoto].map(photo => ({ ...photo, id: randomUUID() }));
    const { results } = await addPhotos(partner, record, [entry, ...copies]);
    expect(results.map(result => result.outcome)).toEqual(['listed', 'repeat', 'repeat']);
    expect(results[0]!.attachment!.remoteKey).not.toBeNull();
    expect(await listAttachmentIds(record)).toEqual([entry.id]);
  });

  it('takes 20 attachments beside 20 own photos, and refuses a request that exceeds that', async () => {
    const createEntries = (length: number) => Array.from({ length }, () => createPhotoEntry());
    const photos = createEntries(LIMITS.photosPerAssessment);
    const record = await submitAssessment(organization, { photos });
    await addPhotos(partner, record, createEntries(LIMITS.attachmentsPerAssessment - 1));
    await expect(addPhotos(partner, record, createEntries(2))).rejects.toMatchObject({
      fieldErrors: { photos: expect.stringContaining('Up to 20') },
    });
    const lastEntries = createEntries(1);
    await addPhotos(partner, record, lastEntries);
    await addPhotos(partner, record, lastEntries);
    const other = await attachPhoto(partner, await submitAssessment(organization));
    expect(await getStatusCode(movePhoto(partner, other, record))).toBe(422);
    expect(await listAttachmentIds(record)).toHaveLength(LIMITS.attachmentsPerAssessment);
  });

  it('refuses an id that another photo has', async () => {
    const ownPhoto = createPhotoEntry();
    const record = await submitAssessment(organization, { photos: [ownPhoto] });
    const { entry } = await attachPhoto(partner, record);
    expect(await getStatusCode(addPhotos(partner, record, [ownPhoto]))).toBe(422);
    expect(await getStatusCode(addPhotos(bystander, record, [entry]))).toBe(422);
    expect(await getStatusCode(submitAssessment(organization, { photos: [entry] }))).toBe(422);
  });

  it('keeps an attachment apart through writes, also one that lists it', async () => {
    const record = await submitAssessment(organization);
    const { id, entry } = await attachPhoto(partner, record);
    const write = createRevision(await withdrawRecord(record), {
      status: 'submitted',
      photos: [entry],
    });
    expect(await sendWrite(organization.assessor, write)).toMatchObject({
      photos: [],
      attachments: [{ id }],
    });
    expect(await listAttachmentIds(record)).toEqual([id]);
    const correction = await submitAssessment(organization, {
      supersedesId: record.id,
      photos: [entry],
    });
    expect(correction.photos).toEqual([]);
  });

  it('makes no duplicates of records that share a file through an attachment', async () => {
    const { entry } = await attachPhoto(partner, await submitAssessment(organization));
    const later = await submitAssessment(organization, {
      photos: [{ ...entry, id: randomUUID() }],
    });
    expect(later.duplicateOfId).toBeNull();
  });

  it('lets the author find, upload and move an attachment of a deleted record', async () => {
    const record = await submitAssessment(organization);
    const photo = await attachPhoto(partner, record);
    await withdrawRecord(record);
    expect(await getStatusCode(addPhotos(partner, record, [createPhotoEntry()]))).toBe(404);
    await organization.assessor.client.deleteAssessment({ params: { id: record.id } });
    await addPhotos(partner, record, [photo.entry]);
    await uploadPhoto(partner, photo.id, photo.bytes);

    const listWaiting = async () => {
      const input = { params: { id: record.incidentId }, query: { waiting: true } };
      return (await partner.client.listOwnAttachments(input)).attachments;
    };
    expect(await listWaiting()).toMatchObject([{ id: photo.id, isWaiting: true }]);
    const target = await submitAssessment(organization);
    await movePhoto(partner, photo, target);
    expect(await listWaiting()).toEqual([]);
    expect(await listAttachmentIds(target)).toEqual([photo.id]);
  });

  it('reports a move and a removal to a replay, which undoes neither', async () => {
    const { reviewer, admin } = organization;
    const record = await submitAssessment(organization);
    const target = await sendReview(reviewer, await submitAssessment(organization), 'approve');
    const photo = await attachPhoto(partner, record);
    await movePhoto(reviewer, photo, target, 1);
    await movePhoto(reviewer, photo, target, 1);
    const staleMove = movePhoto(admin, photo, await submitAssessment(organization), 1);
    expect(await getStatusCode(staleMove)).toBe(409);
    expect((await addPhotos(partner, record, [photo.entry])).results).toMatchObject([
      { attachment: { assessmentId: target.id, isAddedAfterApproval: true } },
    ]);

    await removePhoto(admin, photo);
    await removePhoto(admin, photo);
    const { results } = await addPhotos(partner, record, [photo.entry]);
    expect(results).toEqual([{ id: photo.id, outcome: 'removed' }]);
    expect([await listAttachmentIds(record), await listAttachmentIds(target)]).toEqual([[], []]);
  });

  it('refuses a repeated move after the photo has been moved back, and keeps its caption', async () => {
    const record = await submitAssessment(organization);
    const target = await submitAssessment(organization);
    const photo = await attachPhoto(partner, record, { caption: 'Roof' });
    await movePhoto(partner, photo, target, 1);
    expect(await movePhoto(partner, photo, record, 2)).toMatchObject({ caption: 'Roof' });
    expect(await getStatusCode(movePhoto(partner, photo, target, 1))).toBe(409);
    expect(await listAttachmentIds(record)).toEqual([photo.id]);
  });

  it.each([
    ['author', [200, 200, 200, 200]],
    ['creator', [200, 403, 403, 403]],
    ['bystander', [403, 403, 403, 403]],
    ['reviewer', [200, 403, 200, 200]],
    ['admin', [200, 403, 200, 200]],
  ] as const)(
    'answers a download, upload, move and removal by the %s with %j',
    async (name, expected) => {
      const user = { ...organization, author: partner, creator: organization.assessor, bystander }[
        name
      ];
      const photo = await attachPhoto(partner, await submitAssessment(organization));
      expect([
        await getStatusCode(user.client.downloadPhoto({ params: { id: photo.id } })),
        await getStatusCode(uploadPhoto(user, photo.id, photo.bytes)),
        await getStatusCode(movePhoto(user, photo, await submitAssessment(organization))),
        await getStatusCode(removePhoto(user, photo)),
      ]).toEqual(expected);
    },
  );

  it('reaches the creator and teammates through the pull, with an untimed photo last', async () => {
    const record = await submitAssessment(organization);
    const { cursor: creatorCursor } = await pullAll(organization.assessor);
    const { cursor: bystanderCursor } = await pullAll(bystander);
    const overrides: Partial<AttachmentEntry> = { takenAt: null };
    const untimedPhoto = await attachPhoto(partner, record, overrides);
    const { id } = await attachPhoto(partner, record);

    expect((await pullAll(organization.assessor, creatorCursor)).assessments).toMatchObject([
      { photos: [], attachments: [{ id }, { id: untimedPhoto.id, takenAt: null }] },
    ]);
    expect((await pullAll(bystander, bystanderCursor)).teamAssessments).toMatchObject([
      { photoCount: 2, attachmentCount: 2, coverPhotoId: id, createdAt: record.createdAt },
    ]);
    const getThumbnail = (photo: Identified) =>
      getStatusCode(
        bystander.client.downloadPhoto({ params: { id: photo.id }, query: { size: 'thumbnail' } }),
      );
    expect([await getThumbnail({ id }), await getThumbnail(untimedPhoto)]).toEqual([200, 403]);
  });

  it('gives an own photo without a time a stand-in, which a client of 1.0.0 may send back', async () => {
    const { assessor, reviewer } = organization;
    const { assessment } = await submitWithPhotos(organization, {});
    const untimedPhoto = { ...createPhotoEntry(), takenAt: null };
    const write = createRevision(assessment, { status: 'draft', photos: [untimedPhoto] });
    const draft = await sendWrite(assessor, write);
    expect(draft.photos).toMatchObject([{ takenAt: draft.createdAt, isTimeUnknown: true }]);

    const photos = [{ ...untimedPhoto, takenAt: draft.createdAt }];
    await sendWrite(assessor, createRevision(draft, { status: 'submitted', photos }));
    expect((await fetchAssessment(reviewer, draft)).photos).toEqual(draft.photos);
  });
});
