import {
  DAY_MS,
  type AddressPoint,
  type DuplicateDecision,
  type Incident,
  type Member,
  type Municipality,
  type Organization,
  type Place,
  type StoredAssessment,
} from '@aftermark/domain';
import { randomUUID } from 'node:crypto';

const LICENSE_DURATION_MS = 365 * DAY_MS;

/** The data of one organization. It is cloneable, so that a test can back it up. */
export interface FakeState {
  epoch: string;
  organization: Organization;
  members: Map<string, Member>;
  userIdsByToken: Map<string, string>;
  municipalities: Map<string, Municipality>;
  incidents: Map<string, Incident>;
  /** In order of first arrival. */
  records: Map<string, StoredAssessment>;
  decisions: DuplicateDecision[];
  filesByRemoteKey: Map<string, Uint8Array>;
  addressPoints: AddressPoint[];
  places: Place[];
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
    municipalities: new Map(),
    incidents: new Map(),
    records: new Map(),
    decisions: [],
    filesByRemoteKey: new Map(),
    addressPoints: [],
    places: [],
    changeLog: [],
  };
}
