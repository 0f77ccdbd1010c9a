import {
  formatAddress,
  getPinPosition,
  toDraftContent,
  type Municipality,
} from '@aftermark/domain';
import { Button, Checkbox, Text, TextInput, VisuallyHidden } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ComponentProps, ReactNode } from 'react';
import { IoLockClosedOutline } from 'react-icons/io5';
import { useApiQuery } from '../../api/useApiQuery';
import { Caption } from '../../components/Caption';
import { EmptyState } from '../../components/EmptyState';
import { ConfirmDialog } from '../../components/FormDialog';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import { useListedAddress } from '../../hooks/useListedAddress';
import { useStoredDraft } from '../../hooks/useStoredDraft';
import { useIncident } from '../../incident/IncidentContext';
import { AddressNotice } from './AddressNotice';
import classes from './desk.module.css';
import { DeskPage } from './DeskPage';
import { EntryFields } from './entry/EntryFields';
import { EntryForm } from './entry/EntryForm';
import { useEntryEditor } from './entry/useEntryEditor';
import {
  createPaperRequest,
  createPaperRow,
  findPaperErrors,
  getCurrentDate,
  type PaperDraft,
} from './paperDraft';
import { SavedRows } from './SavedRows';

const SAVED_ROW_COUNT = 8;

function PaperEntry({ municipalities }: { municipalities: Municipality[] }): ReactNode {
  const incident = useIncident();
  const [isClearing, clearDialog] = useDisclosure();
  const [draft, store] = useStoredDraft<PaperDraft>(`paper:${incident.id}`, () => {
    const [municipality, otherMunicipality] = municipalities.filter(({ active }) => active);
    const row = createPaperRow(incident, otherMunicipality ? undefined : municipality);
    return { ...row, visitDate: '', observerName: '', lastPosition: null, savedRows: [] };
  });
  const { getDraft, updateDraft } = store;

  function startNextRow(): void {
    const { municipalityId } = getDraft().form.values;
    const municipality = municipalities.find(({ id }) => id === municipalityId);
    updateDraft(createPaperRow(incident, municipality));
  }

  const editor = useEntryEditor(draft, {
    store,
    municipalities,
    findErrors: (currentDraft, lookup) => findPaperErrors(currentDraft, lookup, incident),
    createRequest: createPaperRequest,
    onSaved(request) {
      const { form, rowKey, savedRows, lastPosition } = getDraft();
      const { fields } = toDraftContent(form.values);
      const row = { id: rowKey, address: formatAddress(fields), request };
      updateDraft({
        savedRows: [row, ...savedRows].slice(0, SAVED_ROW_COUNT),
        lastPosition: getPinPosition(fields) ?? lastPosition,
      });
      startNextRow();
    },
  });
  const { address } = useListedAddress(incident.id, editor.lookup?.linkedPointId);
  const requestIds = address?.openRequests.map(({ id }) => id) ?? [];

  const getTextProps = (
    name: 'visitDate' | 'observerName' | 'outcomeNote',
  ): ComponentProps<typeof TextInput> => ({
    name,
    value: draft[name],
    error: editor.errors[name],
    onChange: event => updateDraft({ [name]: event.currentTarget.value }),
  });

  return (
    <>
      <EntryForm
        editor={editor}
        submitLabel="Save and next"
        secondaryAction={
          <Button variant="default" onClick={clearDialog.open}>
            Clear row
          </Button>
        }
        aside={
          <>
            {address && editor.warning.blockingMatches.length === 0 && (
              <AddressNotice address={address} />
            )}
            <SavedRows
              rows={draft.savedRows}
              onRetract={({ id }) =>
                updateDraft({ savedRows: getDraft().savedRows.filter(row => row.id !== id) })
              }
            />
          </>
        }
      >
        <Panel>
          <div className={classes.fields}>
            <TextInput
              {...getTextProps('visitDate')}
              type="date"
              label="Date of the visit"
              min={incident.startDate}
              max={getCurrentDate()}
              autoFocus={draft.visitDate === ''}
            />
            <TextInput {...getTextProps('observerName')} label="Seen by" />
            <Caption className={classes.wideField} mt={{ md: 40 }}>
              Both stay for the next rows of the sheet.
            </Caption>
          </div>
        </Panel>
        <EntryFields
          key={draft.rowKey}
          editor={editor}
          position={draft.lastPosition}
          autoFocus={draft.visitDate !== ''}
          onOutcomeChange={outcome => updateDraft({ outcome })}
        >
          <TextInput
            {...getTextProps('outcomeNote')}
            label="Reason (optional)"
            placeholder={draft.outcome === 'inaccessible' ? 'Road washed out' : undefined}
            className={classes.fullField}
          />
          {requestIds.length > 0 && (
            <Checkbox
              name="seenRequestIds"
              label="This visit answers the request for one"
              className={classes.fullField}
              checked={requestIds.every(id => draft.seenRequestIds.includes(id))}
              onChange={event =>
                updateDraft({ seenRequestIds: event.currentTarget.checked ? requestIds : [] })
              }
            />
          )}
        </EntryFields>
      </EntryForm>
      <VisuallyHidden role="status">
        {draft.savedRows[0] && `Saved ${draft.savedRows[0].address}.`}
      </VisuallyHidden>
      {isClearing && (
        <ConfirmDialog
          title="Clear this row?"
          submitLabel="Clear"
          tone="error"
          onSubmit={async () => {
            editor.resetAttempts();
            startNextRow();
          }}
          onClose={clearDialog.close}
        >
          <Text>
            {draft.pendingRequest
              ? 'It may have been saved. If you type it again, the page will say so.'
              : 'What you typed for this address is not saved.'}
          </Text>
        </ConfirmDialog>
      )}
    </>
  );
}

export function PaperEntryPage(): ReactNode {
  const { name, open } = useIncident();
  const municipalitiesQuery = useApiQuery('listMunicipalities', {});
  return (
    <DeskPage tab="/desk">
      {open ? (
        <QueryState query={municipalitiesQuery}>
          {({ municipalities }) => <PaperEntry municipalities={municipalities} />}
        </QueryState>
      ) : (
        <Panel>
          <EmptyState
            icon={IoLockClosedOutline}
            title={`${name} is closed`}
            description="Reopen it under Setup to enter more sheets, or choose another incident above."
          />
        </Panel>
      )}
    </DeskPage>
  );
}
