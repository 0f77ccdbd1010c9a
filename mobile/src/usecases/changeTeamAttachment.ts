import type { Attachment } from '@aftermark/domain';
import { deleteFromStoredRecord } from '../repositories/attachmentRepository';
import type { UserContext } from './UserContext';

interface TeamAttachmentChange {
  attachment: Pick<Attachment, 'id' | 'assessmentId'>;
  /** `null` removes the attachment. */
  destinationId: string | null;
}

/** Moves or removes another user's attachment. Like a review, it needs a connection. */
export async function changeTeamAttachment(
  { api, database, sync }: UserContext,
  { attachment, destinationId }: TeamAttachmentChange,
): Promise<void> {
  const params = { id: attachment.id };
  try {
    if (destinationId === null) {
      await api.removeAttachment({ params });
    } else {
      const body = { assessmentId: destinationId, fromAssessmentId: attachment.assessmentId };
      await api.moveAttachment({ params, body });
    }
    await database.runTransaction(transaction => deleteFromStoredRecord(transaction, attachment));
  } finally {
    sync.requestPull();
  }
}
