import {
  createKeyedRecord,
  DAY_MS,
  REFERENCE_NAMES,
  type AddressOutcome,
  type AddressPoint,
  type Member,
  type Organization,
  type PlaceResult,
  type ReferenceChanges,
  type ReferenceName,
  type StoredAssessment,
  type StoredDecision,
  type StoredReference,
} from '@aftermark/domain';
import { randomUUID } from 'node:crypto';

const LICENSE_DURATION_MS = 365 * DAY_MS;

type ReferenceMaps = {
  [Name in ReferenceName]: Map<string, ReferenceChanges[Name][number] & StoredReference>;
};

/** The data of one organization. It is cloneable, so that a test can back it up. */
export interface FakeState extends ReferenceMaps {
  epoch: string;
  organization: Organization;
  members: Map<string, Member>;
  userIdsByToken: Map<string, string>;
  /** In order of first arrival. */
  records: Map<string, StoredAssessment>;
  /** The records that have changed their incident. */
  movedIds: Set<string>;
  /** Oldest first. */
  decisions: Map<string, StoredDecision>;
  filesByRemoteKey: Map<string, Uint8Array>;
  removedAttachmentIds: Set<string>;
  addressPoints: AddressPoint[];
  /** Each outcome and each retraction, in commit order. */
  outcomeLog: (AddressOutcome & { incidentId: string })[];
  places: PlaceResult[];
  /** The id of each changed entity, in commit order. A pull cursor is an index into it. */
  changeLog: string[];
}

export function createFakeState(): FakeState {
  return {
    epoch: randomUUID(),
    organization: {
      id: randomUUID(),
      name: 'Washington County Emergency Management',
      jurisdictionName: 'Washington County',
      licenseStatus: 'active',
      licenseExpiresAt: new Date(Date.now() + LICENSE_DURATION_MS).toISOString(),
    },
    members: new Map(),
    userIdsByToken: new Map(),
    ...createKeyedRecord(REFERENCE_NAMES, () => new Map()),
    records: new Map(),
    movedIds: new Set(),
    decisions: new Map(),
    filesByRemoteKey: new Map(),
    removedAttachmentIds: new Set(),
    addressPoints: [],
    outcomeLog: [],
    places: [],
    changeLog: [],
  };
}
