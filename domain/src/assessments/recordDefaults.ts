import { EMPTY_FIELDS } from './assessmentFields';
import type { Assessment, TeamAssessment } from './assessmentSchemas';

const RECORD_DEFAULTS = Object.entries({
  ...EMPTY_FIELDS,
  supersedesId: null,
  supersededById: null,
  propertyId: null,
  visitCount: 1,
  needsDecision: false,
  exclusionEvents: [],
  attachments: [],
} satisfies Partial<Assessment>);

const SUMMARY_DEFAULTS = Object.entries({
  supersededById: null,
  propertyId: null,
  isCounted: true,
  createdAt: null,
  attachmentCount: 0,
} satisfies Partial<TeamAssessment>);

type StoredRecord = Partial<Pick<Assessment, 'visitedAt' | 'submittedAt' | 'statusEvents'>>;

/** Adds, in place, the properties that a record or team summary stored by an older release lacks. */
export function applyRecordDefaults<Stored extends StoredRecord>(record: Stored): Stored {
  const { statusEvents, submittedAt = null } = record;
  record.visitedAt ??=
    statusEvents?.find(event => event.toStatus === 'submitted')?.at ?? submittedAt;
  const isSummary = statusEvents === undefined;
  for (const [name, value] of isSummary ? SUMMARY_DEFAULTS : RECORD_DEFAULTS) {
    if (!(name in record)) Object.assign(record, { [name]: value });
  }
  return record;
}
