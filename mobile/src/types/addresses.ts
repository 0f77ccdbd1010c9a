import type {
  AddressCandidate,
  AssessmentStatus,
  Designation,
  FormMatch,
  MatchRecord,
  MunicipalityMapping,
  NearbyAddress,
} from '@aftermark/domain';
import type { PhotoReference } from './photos';

/** Who assessed an address, when, and with what result. */
export interface AddressVisit {
  id: string;
  designation: Designation | null;
  status: AssessmentStatus;
  assessorName: string;
  isOwn: boolean;
  /** Time of the submission; for a draft, of the last change. */
  assessedAt: string;
}

/** An own or a teammate's record, with what its card shows. */
export interface ExistingAssessment extends MatchRecord, AddressVisit {
  /** The id of the property's primary visit, once the server has grouped the record. */
  propertyId: string | null;
  supersededById: string | null;
  municipalityName: string | null;
  photoCount: number;
  coverPhoto: PhotoReference | null;
}

export type DuplicateMatch = FormMatch<ExistingAssessment>;

export interface DuplicateCheckInput extends MatchRecord {
  incidentId: string;
  confirmedSameId?: string | null;
}

export interface MarkedAddressCandidate extends AddressCandidate {
  /** The newest record of the incident at this address and unit. */
  assessment: AddressVisit | null;
}

export type MarkedNearbyAddress = NearbyAddress<MarkedAddressCandidate>;

export interface AddressDownloadState {
  cursor: string;
  /** The phone has had every point once. Later changes may still be downloading. */
  isComplete: boolean;
  downloadedCount: number;
  totalCount: number;
  mappings: MunicipalityMapping[];
}

export interface AddressAvailability {
  /** `unknown`: the server has not responded yet. `none`: the county has imported no points. */
  state: 'unknown' | 'none' | 'downloading' | 'ready';
  downloadedCount: number;
  totalCount: number;
}
