// Attachments are outside a record's revisions, so nothing here changes a version or a status. A
// replayed addition never undoes a later move or removal: it only reports them.
import type { Assessment } from '../assessments/assessmentSchemas';
import { getVisibility } from '../assessments/statusRules';
import { OVERSIGHT_ROLES } from '../enumValues';
import { LIMITS } from '../limits';
import { ATTACHMENT_LIMIT_MESSAGE, type AttachmentUpdate } from '../photos/attachmentRoutes';
import type { Attachment, AttachmentEntry, AttachmentResult } from '../photos/attachmentSchemas';
import { listRecordPhotos } from '../photos/recordPhotos';
import {
  ASSESSMENT_NOT_FOUND,
  createRefusal,
  refuseField,
  type Actor,
  type ChangeContext,
  type Refusal,
} from './storedAssessment';
import { normalizeTimestamp } from './visitRules';

/** What a photo id stands for. `taken`: a record's own photo, or another organization's. */
export type PhotoIdUse = Attachment | 'removed' | 'taken';

export type NewAttachment = Attachment & Pick<AttachmentEntry, 'sourceKey'>;

export type AttachmentDecision<Result> = Refusal | ({ outcome: 'accepted' } & Result);

const PHOTO_NOT_FOUND = createRefusal('not_found', 'This photo has been removed.');

function acceptsAttachments(target: Assessment | undefined, actor: Actor): target is Assessment {
  return target?.orgId === actor.orgId && target.status !== 'draft';
}

export function decideAttachments(
  entries: readonly AttachmentEntry[],
  target: Assessment | undefined,
  usesById: ReadonlyMap<string, PhotoIdUse>,
  { actor, now }: ChangeContext,
): AttachmentDecision<{ results: AttachmentResult[]; newAttachments: NewAttachment[] }> {
  const isReplay = entries.length > 0 && entries.every(({ id }) => usesById.has(id));
  if (target?.orgId !== actor.orgId || (target.status === 'draft' && !isReplay))
    return ASSESSMENT_NOT_FOUND;
  if (new Set(entries.map(entry => entry.id)).size < entries.length)
    return refuseField('photos', 'A photo is listed twice.');

  const hashes = new Set(listRecordPhotos(target).map(photo => photo.sha256));
  const results: AttachmentResult[] = [];
  const newAttachments: NewAttachment[] = [];
  for (const [index, { sourceKey, ...entry }] of entries.entries()) {
    const { id, sha256, takenAt } = entry;
    const use = usesById.get(id);
    if (use === 'removed') {
      results.push({ id, outcome: 'removed' });
    } else if (use) {
      if (use === 'taken' || use.addedById !== actor.id || use.sha256 !== sha256)
        return refuseField(`photos.${index}.id`, 'This id belongs to another photo.');
      results.push({ id, outcome: 'listed', attachment: use });
    } else if (hashes.has(sha256)) {
      results.push({ id, outcome: 'repeat' });
    } else {
      const attachment: Attachment = {
        ...entry,
        takenAt: takenAt && normalizeTimestamp(takenAt),
        remoteKey: null,
        assessmentId: target.id,
        addedById: actor.id,
        addedByName: actor.displayName,
        addedAt: now,
        isAddedAfterApproval: target.status === 'approved',
        revision: 1,
      };
      hashes.add(sha256);
      newAttachments.push({ ...attachment, sourceKey });
      results.push({ id, outcome: 'listed', attachment });
    }
  }
  return target.attachments.length + newAttachments.length > LIMITS.attachmentsPerAssessment
    ? refuseField('photos', ATTACHMENT_LIMIT_MESSAGE)
    : { outcome: 'accepted', results, newAttachments };
}

/** Refuses unless `actor` may update or remove the photo. `source` is the record that has it. */
export function decideAttachmentAccess(
  use: PhotoIdUse | undefined,
  source: Assessment | undefined,
  actor: Actor,
): AttachmentDecision<{ attachment: Attachment }> {
  if (typeof use !== 'object' || !source) return PHOTO_NOT_FOUND;
  if (use.addedById !== actor.id) {
    if (getVisibility(source, actor) === 'none') return ASSESSMENT_NOT_FOUND;
    if (!OVERSIGHT_ROLES.includes(actor.role)) {
      const message = `Only ${use.addedByName}, a reviewer or an administrator can change this photo.`;
      return createRefusal('forbidden', message);
    }
  }
  return { outcome: 'accepted', attachment: use };
}

/**
 * Returns `attachment` itself for a replay. An update that names the current `revision` raises it
 * even when it changes no value, so that an earlier request that is still in flight is refused.
 */
export function decideAttachmentUpdate(
  attachment: Attachment,
  update: AttachmentUpdate,
  target: Assessment | undefined,
  actor: Actor,
): AttachmentDecision<{ attachment: Attachment }> {
  const { assessmentId = attachment.assessmentId, caption = attachment.caption, revision } = update;
  const isMove = assessmentId !== attachment.assessmentId;
  if (revision !== attachment.revision) {
    if (!isMove && caption === attachment.caption) return { outcome: 'accepted', attachment };
    if (revision !== undefined)
      return createRefusal('version_conflict', 'Someone else has already changed this photo.');
  }
  const updated = { ...attachment, assessmentId, caption, revision: attachment.revision + 1 };
  if (!isMove) return { outcome: 'accepted', attachment: updated };
  if (!acceptsAttachments(target, actor)) return ASSESSMENT_NOT_FOUND;
  if (listRecordPhotos(target).some(photo => photo.sha256 === attachment.sha256))
    return refuseField('assessmentId', 'That assessment already has this photo.');
  if (target.attachments.length >= LIMITS.attachmentsPerAssessment)
    return refuseField('assessmentId', ATTACHMENT_LIMIT_MESSAGE);
  const isAddedAfterApproval = target.status === 'approved';
  return { outcome: 'accepted', attachment: { ...updated, isAddedAfterApproval } };
}
