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
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  BottomSheet,
  Button,
  Notice,
  SectionTitle,
  SegmentedControl,
  TextField,
  useToast,
} from '../../components/ui';
import { getErrorMessage, isVersionConflict } from '../../store/appError';
import {
  useLazyGetFollowUpEntryQuery,
  useUpdateFollowUpMutation,
} from '../../store/followUpEndpoints';
import { ConcernText, UpdateText } from './FollowUpEntryCard';

const STATUS_OPTIONS = createOptions(FOLLOW_UP_STATUS_LABELS);

interface FollowUpSheetProps {
  list: FollowUpList;
  openedEntry: FollowUpEntry;
  initialNote: string;
  onClose: (unsavedNote: string) => void;
}

/** After a conflict it shows the present entry, whose version the next save names. */
export function FollowUpSheet({
  list,
  openedEntry,
  initialNote,
  onClose,
}: FollowUpSheetProps): ReactNode {
  const showToast = useToast();
  const [updateFollowUp, { error }] = useUpdateFollowUpMutation();
  const [fetchEntry, { data: entry = openedEntry }] = useLazyGetFollowUpEntryQuery();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { status: proposeFollowUpStatus(openedEntry), note: initialNote },
    resolver: zodResolver(followUpFormSchema),
  });
  const status = useController({ control, name: 'status' });
  const note = useController({ control, name: 'note' });

  async function saveUpdate(values: FollowUpForm): Promise<void> {
    const params = { id: entry.id };
    const body = { ...values, list, version: entry.version };
    const result = await updateFollowUp({ params, body });
    if (isVersionConflict(result.error)) await fetchEntry({ params, query: { list } });
    if (result.error) return;
    showToast(`Marked ${formatAddress(entry)} ${values.status}`);
    onClose('');
  }

  return (
    <BottomSheet
      isOpen
      title={formatAddress(entry)}
      onClose={() => onClose(note.field.value ?? '')}
    >
      <ConcernText list={list} entry={entry} />
      <SegmentedControl
        label="Status"
        options={STATUS_OPTIONS}
        value={status.field.value}
        onChange={status.field.onChange}
      />
      <TextField
        label="Note"
        multiline
        placeholder="What was done, and what is left?"
        hint={FOLLOW_UP_NOTE_HINT}
        value={note.field.value ?? ''}
        error={note.fieldState.error?.message}
        onChangeText={note.field.onChange}
      />
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button
        label="Save"
        isLoading={formState.isSubmitting}
        onPress={() => handleSubmit(saveUpdate)()}
      />
      {entry.updates.length > 0 && <SectionTitle>Earlier updates</SectionTitle>}
      {entry.updates.map((update, index) => (
        <UpdateText key={index} update={update} />
      ))}
    </BottomSheet>
  );
}
