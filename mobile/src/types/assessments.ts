import type {
  Assessment,
  AssessmentStatus,
  Designation,
  FieldErrors,
  FormSources,
  InvalidInputs,
  ReviewSummary,
  StatusEvent,
  StructureType,
  SyncState,
} from '@aftermark/domain';
import type { PhotoSummary } from './photos';

export interface PushRefusal {
  message: string;
  fieldErrors: FieldErrors;
  /** The revision that a correction would have replaced without its author having seen it. */
  latestRevision?: Assessment;
}

/** What the phone stores about a record in addition to the server's fields. */
export interface LocalMetadata {
  /** Whether the signed-in user created the record. */
  isOwn: boolean;
  /** `local`: edited and not queued. A pull overwrites only a `synced` record. */
  syncState: SyncState;
  /** Assigned when the current revision is first sent. */
  mutationId: string | null;
  /** Earlier revisions that were sent and may or may not be stored on the server. */
  previousMutationIds: string[];
  unsentEventIds: string[];
  /** The user deleted the record, and the server has yet to confirm. */
  isDeleted: boolean;
  /** Never sent. The corresponding fields are empty. */
  invalidInputs: InvalidInputs;
  /** Never sent. Absent until a form has saved the record, like `saveCount`. */
  formSources?: FormSources;
  saveCount?: number;
  /** In an unacknowledged correction, the last submission event of its original that the user saw. */
  baseSubmissionId?: string;
  refusal: PushRefusal | null;
  /** The event of the submission that `refusal` undid, until the next edit. */
  refusedSubmission?: StatusEvent;
  /** A queued correction waits for a restored server to receive its original. */
  isOriginalMissing?: boolean;
  /** The conflict is between the user's deletion and a review. */
  isDeletionRefused?: boolean;
  /** Release 1.0.0 stored the record, so an empty newer field may have a value on the server. */
  lacksNewerFields?: boolean;
  /** The server's version, while `syncState` is `conflict`. */
  serverAssessment: Assessment | null;
}

/** `version` is the server version that the record was edited from. Photos have their own table. */
export interface LocalAssessment extends Omit<Assessment, 'photos' | 'receivedAt'>, LocalMetadata {
  /** `null` until the server has acknowledged the record. */
  receivedAt: string | null;
}

export interface AssessmentListItem extends LocalAssessment, PhotoSummary {
  municipalityName: string | null;
  /** Time of the author's last edit or submission. */
  editedAt: string;
}

/** The properties of a summary that the phone stores only as part of its search text. */
export const SEARCH_ONLY_NAMES = [
  'postalCode',
  'contactName',
  'contactPhone',
  'secondContactName',
  'secondContactPhone',
] as const;

export interface QueueItem extends Omit<ReviewSummary, (typeof SEARCH_ONLY_NAMES)[number]> {
  municipalityName: string | null;
  contactNames: string | null;
}

/** The sort key of the last item of a page. */
export interface PageCursor {
  timestamp: string;
  id: string;
}

export interface AssessmentPage<Item = AssessmentListItem> {
  items: Item[];
  nextCursor: PageCursor | null;
}

export interface OwnAssessmentFilter {
  incidentId: string;
  status?: AssessmentStatus;
  search?: string;
}

export interface ReviewQueueFilter {
  incidentId: string;
  municipalityId?: string;
  designation?: Designation;
  /** Defaults to `submitted`. */
  status?: Exclude<AssessmentStatus, 'draft'>;
}

export interface ReviewQueueQuery extends ReviewQueueFilter {
  search?: string;
  isOldestFirst?: boolean;
}

export interface ListCounts {
  totalCount: number;
  countByStatus: Record<AssessmentStatus, number>;
  countByDesignation: Record<Designation, number>;
  countByStructureType: Record<StructureType, number>;
}
