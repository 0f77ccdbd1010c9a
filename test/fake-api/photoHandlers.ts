import {
  decideAttachmentAccess,
  decideAttachmentUpdate,
  decideAttachments,
  findCoverPhoto,
  isAttachment,
  PHOTO_PART_NAME,
  type Actor,
  type Attachment,
  type PhotoIdUse,
  type RecordPhoto,
} from '@aftermark/domain';
import { assertAccepted, createChangeContext } from '../../server/src/assessments/decisions';
import { createFieldError, requireFound } from '../../server/src/http/httpError';
import { assertCanDownload, assertCanUpload } from '../../server/src/photos/photoAccess';
import { computeSha256 } from '../support/data/computeSha256';
import type { FakeHandlers } from './fakeHandlers';
import type { FakeState } from './fakeState';

export function listStoredPhotos({ records }: FakeState) {
  return [...records.values()].flatMap(({ assessment }) =>
    [...assessment.photos, ...assessment.attachments].map((photo: RecordPhoto) => ({
      photo,
      assessment,
    })),
  );
}

function getSortKey({ takenAt, addedAt, id }: Attachment): string {
  return [takenAt ?? '~', addedAt, id].join();
}

export function createPhotoHandlers(state: FakeState): FakeHandlers {
  const findAssessment = (id: string) => state.records.get(id)?.assessment;

  function requirePhoto(id: string) {
    const { photo, assessment } = requireFound(
      listStoredPhotos(state).find(entry => entry.photo.id === id),
    );
    const isCover = findCoverPhoto(assessment) === photo || assessment.photos[0] === photo;
    const access = { ...assessment, authorId: photo.addedById ?? assessment.assessorId, isCover };
    return { photo, assessment, access };
  }

  function listPhotoIdUses() {
    return new Map<string, PhotoIdUse>([
      ...[...state.removedAttachmentIds].map(id => [id, 'removed'] as const),
      ...listStoredPhotos(state).map(
        ({ photo }) => [photo.id, isAttachment(photo) ? photo : 'taken'] as const,
      ),
    ]);
  }

  function requireChangeable(id: string, actor: Actor): Attachment {
    const source = listStoredPhotos(state).find(entry => entry.photo.id === id)?.assessment;
    const decision = decideAttachmentAccess(listPhotoIdUses().get(id), source, actor);
    assertAccepted(decision);
    return decision.attachment;
  }

  function insertAttachment(attachment: Attachment): void {
    const assessment = findAssessment(attachment.assessmentId)!;
    assessment.attachments = [...assessment.attachments, attachment].sort((left, right) =>
      getSortKey(left) < getSortKey(right) ? -1 : 1,
    );
    state.changeLog.push(assessment.id);
  }

  function deleteAttachment({ id, assessmentId }: Attachment): void {
    const assessment = findAssessment(assessmentId)!;
    assessment.attachments = assessment.attachments.filter(attachment => attachment.id !== id);
    state.changeLog.push(assessmentId);
  }

  return {
    async uploadPhoto({ user, params, upload }) {
      const bytes = new Uint8Array(await (upload.get(PHOTO_PART_NAME) as Blob).arrayBuffer());
      const { photo, assessment, access } = requirePhoto(params.id);
      assertCanUpload(access, user);
      if (computeSha256(bytes) !== photo.sha256) {
        throw createFieldError(PHOTO_PART_NAME, "The file's SHA-256 differs from the listed one.");
      }
      photo.remoteKey = `${photo.sha256}.jpg`;
      state.filesByRemoteKey.set(photo.remoteKey, bytes);
      state.changeLog.push(assessment.id);
      return { remoteKey: photo.remoteKey };
    },

    /** A thumbnail is the whole file. */
    downloadPhoto({ user, params, query }) {
      const { photo, access } = requirePhoto(params.id);
      assertCanDownload(access, user, query.size === 'thumbnail');
      return requireFound(state.filesByRemoteKey.get(photo.remoteKey ?? ''));
    },

    addAttachments({ user, params, body }) {
      const decision = decideAttachments(
        body.photos,
        findAssessment(params.id),
        listPhotoIdUses(),
        createChangeContext(user),
      );
      assertAccepted(decision);
      for (const { sourceKey, ...attachment } of decision.newAttachments)
        insertAttachment(attachment);
      return { results: decision.results };
    },

    updateAttachment({ user, params, body }) {
      const attachment = requireChangeable(params.id, user);
      const target = findAssessment(body.assessmentId ?? attachment.assessmentId);
      const decision = decideAttachmentUpdate(attachment, body, target, user);
      assertAccepted(decision);
      deleteAttachment(attachment);
      insertAttachment(decision.attachment);
      return decision.attachment;
    },

    removeAttachment({ user, params }) {
      if (!state.removedAttachmentIds.has(params.id))
        deleteAttachment(requireChangeable(params.id, user));
      state.removedAttachmentIds.add(params.id);
      return params;
    },

    /** Returns one page of any length. */
    listOwnAttachments: ({ user, params, query }) => ({
      attachments: listStoredPhotos(state).flatMap(({ photo, assessment }) => {
        const isWaiting = assessment.status === 'draft';
        const isSelected =
          assessment.incidentId === params.id && isWaiting === (query.waiting ?? isWaiting);
        return isSelected && isAttachment(photo) && photo.addedById === user.id
          ? { ...photo, isWaiting }
          : [];
      }),
      cursor: null,
    }),
  };
}
