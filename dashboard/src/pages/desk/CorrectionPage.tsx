import {
  assessmentFormSchema,
  createCorrectionState,
  findLatestRevision,
  formatAddress,
  formatVisitTime,
  getCorrectionBase,
  getObserverName,
  idSchema,
  isPropertyVisit,
  serializeFields,
  type Assessment,
  type FieldErrors,
  type Municipality,
} from '@aftermark/domain';
import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';
import { hasErrorCode, showSuccess } from '../../api/feedback';
import { useApiQuery } from '../../api/useApiQuery';
import { CorrectionChanges } from '../../components/assessment/CorrectionChanges';
import { ExclusionNotice, ReturnNotice } from '../../components/assessment/RecordNotices';
import { VisitStatusBadges } from '../../components/assessment/StatusBadges';
import { ConfirmDialog } from '../../components/FormDialog';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { usePageUrl } from '../../hooks/usePageUrl';
import { useStoredDraft } from '../../hooks/useStoredDraft';
import { NotFoundPage } from '../../shell/MessagePage';
import { Page } from '../../shell/Page';
import { Breadcrumb } from '../properties/Breadcrumb';
import { createSubmissionRequest, findFormErrors, type EntryDraft } from './entry/entryDraft';
import { EntryFields } from './entry/EntryFields';
import { EntryForm } from './entry/EntryForm';
import { useEntryEditor } from './entry/useEntryEditor';

interface CorrectionDraft extends EntryDraft {
  /** The serialized fields from which `form` was copied. */
  baseFields: string;
}

interface CorrectionFormProps {
  /** The visit in the URL, of which `original` is the latest revision. */
  visitId: string;
  original: Assessment;
  municipalities: Municipality[];
}

/** Only a returned record is worth a correction without changes: it goes back to review. */
function findCorrectionErrors(draft: CorrectionDraft, original: Assessment): FieldErrors {
  const originalFields = serializeFields(original);
  if (draft.baseFields !== originalFields) {
    return { root: 'Someone has changed this record. Choose at the top which values to keep.' };
  }
  const { data: fields } = assessmentFormSchema.safeParse(draft.form.values);
  const isUnchanged = fields && serializeFields(fields) === originalFields;
  return isUnchanged && original.status !== 'returned'
    ? { root: 'Nothing is changed yet.' }
    : findFormErrors(draft);
}

function CorrectionForm({ visitId, original, municipalities }: CorrectionFormProps): ReactNode {
  const navigate = useNavigate();
  const propertyUrl = usePageUrl()(`/properties/${visitId}`);
  const [isDiscarding, discardDialog] = useDisclosure();
  const baseFields = serializeFields(original);
  const municipality = municipalities.find(({ id }) => id === original.municipalityId);
  const createDraft = (): CorrectionDraft => ({
    form: createCorrectionState(original, municipality),
    outcome: null,
    pendingRequest: null,
    baseFields,
  });
  const [draft, store] = useStoredDraft(`correction:${visitId}`, createDraft);

  async function closeForm(): Promise<void> {
    await navigate(propertyUrl, { replace: true });
    store.discardDraft();
  }

  const editor = useEntryEditor(draft, {
    store,
    municipalities,
    original,
    findErrors: currentDraft => findCorrectionErrors(currentDraft, original),
    createRequest: ({ form }) =>
      createSubmissionRequest({
        ...assessmentFormSchema.parse(form.values),
        ...getCorrectionBase(original),
      }),
    async onSaved() {
      showSuccess('The correction is waiting for review.');
      await closeForm();
    },
  });
  const hasChanges = serializeFields(editor.fields) !== draft.baseFields;

  return (
    <Page
      title={`Correct ${formatAddress(original)}`}
      eyebrow={<Breadcrumb record={original} />}
      badges={<VisitStatusBadges assessment={original} />}
    >
      {draft.baseFields !== baseFields && !draft.pendingRequest && (
        <Notice
          tone="warning"
          title="This record changed after you began."
          action={
            <>
              <Button variant="default" onClick={() => store.updateDraft({ baseFields })}>
                Keep my values
              </Button>
              <Button onClick={() => store.updateDraft(createDraft())}>Start again</Button>
            </>
          }
        >
          {original.assessorName} has sent new values. The list of changes shows which of them you
          would replace.
        </Notice>
      )}
      <ReturnNotice assessment={original} />
      <ExclusionNotice assessment={original} />
      <EntryForm
        editor={editor}
        submitLabel="Submit correction"
        secondaryAction={
          <Button variant="default" onClick={hasChanges ? discardDialog.open : closeForm}>
            Cancel
          </Button>
        }
        aside={
          <CorrectionChanges original={original} correction={editor.fields}>
            {original.supersedesId
              ? `Copied from the last correction, by ${original.assessorName}.`
              : `Copied from the visit of ${getObserverName(original)} on ${formatVisitTime(original)}.`}{' '}
            That record and its photos are kept. The correction goes to review, and counts in its
            place {original.status === 'approved' ? 'once it is approved' : 'at once'}.
          </CorrectionChanges>
        }
      >
        <EntryFields editor={editor} showsAllFields />
      </EntryForm>
      {isDiscarding && (
        <ConfirmDialog
          title="Discard this correction?"
          submitLabel="Discard"
          tone="error"
          onSubmit={closeForm}
          onClose={discardDialog.close}
        >
          <Text>Your changes have not been submitted.</Text>
        </ConfirmDialog>
      )}
    </Page>
  );
}

export function CorrectionPage(): ReactNode {
  const id = idSchema.safeParse(useParams().id).data;
  // A cached copy would be reported as a change as soon as the first read replaced it.
  const groupQuery = useApiQuery('getProperty', id ? { params: { id } } : null, { staleTime: 0 });
  const municipalitiesQuery = useApiQuery('listMunicipalities', {});
  const visit = groupQuery.data?.visits.find(other => other.id === id);
  const isMissing = groupQuery.data && !(visit && isPropertyVisit(visit));
  if (!id || isMissing || hasErrorCode(groupQuery.error, 'not_found'))
    return <NotFoundPage subject="Assessment" />;
  return (
    <QueryState query={municipalitiesQuery}>
      {({ municipalities }) => (
        <QueryState query={groupQuery}>
          {({ visits }) =>
            groupQuery.isFetchedAfterMount && (
              <CorrectionForm
                key={id}
                visitId={id}
                original={findLatestRevision(visit!, visits)}
                municipalities={municipalities}
              />
            )
          }
        </QueryState>
      )}
    </QueryState>
  );
}
