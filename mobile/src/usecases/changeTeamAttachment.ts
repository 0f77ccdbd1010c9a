import { deleteFromStoredRecord } from '../repositories/attachmentRepository';
import type { LocalPhoto } from '../types/photos';
import type { UserContext } from './UserContext';

interface TeamAttachmentChange {
  attachment: Pick<LocalPhoto, 'id' | 'assessmentId' | 'revision'>;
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
      const body = { assessmentId: destinationId, revision: attachment.revision };
      await api.updateAttachment({ params, body });
    }
    await database.runTransaction(transaction => deleteFromStoredRecord(transaction, attachment));
  } finally {
    sync.requestPull();
  }
}
