import {
  assessmentFormSchema,
  createFormState,
  dateSchema,
  findVisitDateError,
  getFieldErrors,
  getVisitTimeOfDate,
  joinDetails,
  LIMITS,
  outcomeWriteSchema,
  recordSourceSchema,
  type FieldErrors,
  type Incident,
  type Municipality,
  type Position,
  type SiteLookup,
} from '@aftermark/domain';
import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';
import {
  createEntryId,
  createSubmissionRequest,
  findFormErrors,
  type EntryDraft,
  type EntryRequest,
} from './entry/entryDraft';

const UNLISTED_OUTCOME_MESSAGE =
  'This finding needs an address from the county’s list, with its unit if it has several.';

export interface SavedRow {
  id: string;
  address: string;
  request: EntryRequest;
}

interface PaperRow extends EntryDraft {
  /** Changes with each new row, whose fields then mount again. */
  rowKey: string;
  outcomeNote: string;
  seenRequestIds: string[];
}

export interface PaperDraft extends PaperRow {
  /** ISO 8601, or empty. */
  visitDate: string;
  observerName: string;
  /** Of the last saved row. */
  lastPosition: Position | null;
  /** Newest first. */
  savedRows: SavedRow[];
}

export function createPaperRow(incident: Incident, municipality?: Municipality): PaperRow {
  return {
    rowKey: createEntryId(),
    form: createFormState(incident.id, municipality),
    outcome: null,
    outcomeNote: '',
    seenRequestIds: [],
    pendingRequest: null,
  };
}

export function getCurrentDate(): string {
  return formatISO(Date.now(), { representation: 'date' });
}

function createSheetSchema({ startDate }: Incident): z.ZodObject {
  return z.object({
    visitDate: z
      .string()
      .min(1, 'Enter the date of the visit.')
      .pipe(dateSchema)
      .superRefine((date, context) => {
        const message = findVisitDateError(date, startDate, getCurrentDate());
        if (message) context.addIssue(message);
      }),
    observerName: recordSourceSchema.shape.observerName,
  });
}

/** `lookup` is that of the row's address, once it has loaded. */
export function findPaperErrors(
  draft: PaperDraft,
  lookup: SiteLookup | undefined,
  incident: Incident,
): FieldErrors {
  const { error } = createSheetSchema(incident)
    .extend(draft.outcome ? { outcomeNote: outcomeWriteSchema.shape.note } : {})
    .safeParse(draft);
  return {
    ...(error && getFieldErrors(error)),
    ...(draft.outcome
      ? lookup?.linkedPointId === null && { street: UNLISTED_OUTCOME_MESSAGE }
      : findFormErrors(draft)),
  };
}

/** An outcome has no observer, so its note names them where there is room. */
function createOutcomeNote({ outcomeNote, observerName }: PaperDraft): string {
  const parts = [outcomeNote.trim(), observerName.trim() && `Seen by ${observerName.trim()}`];
  const note = joinDetails(parts);
  return note.length > LIMITS.outcomeNoteLength ? outcomeNote : note;
}

/** `draft` has no errors. */
export function createPaperRequest(draft: PaperDraft, lookup: SiteLookup): EntryRequest {
  const { form, outcome, observerName, seenRequestIds } = draft;
  const visitedAt = getVisitTimeOfDate(draft.visitDate);
  if (!outcome) {
    const fields = assessmentFormSchema.parse(form.values);
    return createSubmissionRequest({
      ...fields,
      visitedAt,
      source: { kind: 'paper', observerName },
    });
  }
  const write = {
    id: createEntryId(),
    addressPointId: lookup.linkedPointId!,
    outcome,
    recordedAt: visitedAt,
    note: createOutcomeNote(draft),
    seenRequestIds,
  };
  return {
    routeName: 'saveAddressOutcomes',
    input: { params: { id: form.values.incidentId }, body: { outcomes: [write] } },
  };
}
