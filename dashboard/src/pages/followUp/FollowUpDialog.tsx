import {
  createOptions,
  FOLLOW_UP_NOTE_HINT,
  FOLLOW_UP_STATUS_LABELS,
  followUpFormSchema,
  formatAddress,
  proposeFollowUpStatus,
  type FollowUpEntry,
  type FollowUpForm,
  type FollowUpList,
} from '@aftermark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { SegmentedControl, Stack, Textarea } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useApiClient } from '../../api/ApiContext';
import { hasErrorCode } from '../../api/feedback';
import { useApiMutation } from '../../api/useApiMutation';
import { Eyebrow } from '../../components/Eyebrow';
import { FormDialog, getFieldProps } from '../../components/FormDialog';
import { EntryConcern, EntryContacts, UpdateSummary } from './entryParts';

interface FollowUpDialogProps {
  list: FollowUpList;
  openedEntry: FollowUpEntry;
  onClose: () => void;
}

/** After a conflict it shows the present entry, whose version the next save names. */
export function FollowUpDialog({ list, openedEntry, onClose }: FollowUpDialogProps): ReactNode {
  const client = useApiClient();
  const [entry, setEntry] = useState(openedEntry);
  const form = useForm({
    resolver: zodResolver(followUpFormSchema),
    defaultValues: { status: proposeFollowUpStatus(openedEntry), note: '' },
  });
  const { field: statusField } = useController({ control: form.control, name: 'status' });
  const { mutateAsync } = useApiMutation('updateFollowUp', {
    hasInlineError: true,
    isIdempotent: true,
    getSuccessMessage: (_response, { body }) => `Marked ${formatAddress(entry)} ${body.status}.`,
  });

  async function saveUpdate(values: FollowUpForm): Promise<void> {
    const params = { id: entry.id };
    try {
      await mutateAsync({ params, body: { ...values, list, version: entry.version } });
    } catch (error) {
      if (hasErrorCode(error, 'version_conflict'))
        setEntry(await client.getFollowUpEntry({ params, query: { list } }));
      throw error;
    }
  }

  return (
    <FormDialog
      title={`Follow-up at ${formatAddress(entry)}`}
      submitLabel="Save"
      form={form}
      onSubmit={saveUpdate}
      onClose={onClose}
    >
      <Stack gap="xs">
        <EntryConcern list={list} entry={entry} />
        <EntryContacts entry={entry} />
      </Stack>
      <SegmentedControl
        fullWidth
        size="md"
        aria-label="Status"
        data={createOptions(FOLLOW_UP_STATUS_LABELS)}
        value={statusField.value}
        onChange={statusField.onChange}
      />
      <Textarea
        data-autofocus
        label="Note (optional)"
        description={FOLLOW_UP_NOTE_HINT}
        rows={3}
        {...getFieldProps(form, 'note')}
      />
      {entry.updates.length > 0 && (
        <Stack gap="xs">
          <Eyebrow component="h3">Earlier updates</Eyebrow>
          {entry.updates.map((update, index) => (
            <UpdateSummary key={index} update={update} />
          ))}
        </Stack>
      )}
    </FormDialog>
  );
}
