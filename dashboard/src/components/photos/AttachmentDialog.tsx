import { formatAddress, type Attachment } from '@aftermark/domain';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { showSuccess } from '../../api/feedback';
import { useApiMutation } from '../../api/useApiMutation';
import { useApiQuery } from '../../api/useApiQuery';
import { useSelectedIncident } from '../../incident/IncidentContext';
import { ConfirmDialog } from '../FormDialog';
import { PhotoImage } from './PhotoImage';
import { PropertyPickerDialog } from './PropertyPickerDialog';

export interface AttachmentAction {
  kind: 'move' | 'remove';
  attachment: Attachment;
}

export function AttachmentDialog({
  kind,
  attachment,
  onClose,
}: AttachmentAction & { onClose: () => void }): ReactNode {
  const params = { id: attachment.id };
  const selectedIncident = useSelectedIncident();
  // A withdrawn record is not readable, and its attachments are listed under the selected incident.
  const recordQuery = useApiQuery(
    'getAssessment',
    kind === 'move' ? { params: { id: attachment.assessmentId } } : null,
  );
  const move = useApiMutation('updateAttachment', { isIdempotent: true });
  const removal = useApiMutation('removeAttachment', {
    isIdempotent: true,
    hasInlineError: true,
    getSuccessMessage: () => 'Photo removed.',
  });
  const preview = <PhotoImage photo={attachment} size="full" fit="contain" h="30vh" bdrs="md" />;

  return kind === 'remove' ? (
    <ConfirmDialog
      title="Remove this photo?"
      submitLabel="Remove"
      tone="error"
      onSubmit={() => removal.mutateAsync({ params })}
      onClose={onClose}
    >
      {preview}
      <Text>{attachment.addedByName} added it. Removing it can’t be undone.</Text>
    </ConfirmDialog>
  ) : (
    <PropertyPickerDialog
      title="Move this photo"
      incidentId={recordQuery.isError ? selectedIncident?.id : recordQuery.data?.incidentId}
      onSelect={visit => {
        if (move.isPending) return;
        const body = { assessmentId: visit.id, revision: attachment.revision };
        // `useApiMutation` reports a failure, and the dialog stays open.
        move.mutateAsync({ params, body }).then(
          () => {
            showSuccess(`Photo moved to ${formatAddress(visit)}.`);
            onClose();
          },
          () => undefined,
        );
      }}
      onClose={onClose}
    >
      {preview}
    </PropertyPickerDialog>
  );
}
