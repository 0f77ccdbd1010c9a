import type {
  AddressOutcome,
  AddressPoint,
  CoverageCounts,
  CoverageStatus,
  Designation,
  OutcomeKind,
  SurveyArea,
  VisitRequest,
} from '@aftermark/domain';
import type { AddressVisit } from './addresses';

/** The address point ids from `firstId` to `lastId`, inclusive. */
export type PointIdRange = [firstId: number, lastId: number];

export interface AddressRecord extends AddressVisit {
  unit: string | null;
  /** Whether it is the primary visit of a counted property. */
  isCounted: boolean;
}

/** A numbered county address, and what this phone knows of it in one incident. */
export interface StreetAddress {
  point: AddressPoint;
  /** Equal for the addresses of one street in one town. */
  streetId: string;
  status: CoverageStatus;
  /** The submitted visits. The one that decides `status` is first. */
  records: AddressRecord[];
  draftId: string | null;
  latestOutcome: AddressOutcome | null;
  openRequests: VisitRequest[];
}

export interface TeammateVisit {
  userName: string;
  visitedAt: string;
}

export interface StreetHeading {
  name: string;
  townName: string | null;
}

export interface StreetProgress extends StreetHeading, CoverageCounts {
  streetId: string;
  /** To its nearest address; `null` without a position. */
  distanceM: number | null;
  /** Addresses with an open visit request. */
  requestCount: number;
  /** Those among them whose resident called. */
  residentCallCount: number;
  lastTeammateVisit: TeammateVisit | null;
}

export interface AreaProgress {
  /** The areas that the user is assigned to. */
  areas: Omit<SurveyArea, 'pointRuns'>[];
  /** The parts of streets in those areas. */
  streets: StreetProgress[];
}

export interface Street extends StreetHeading {
  /** By house number, then by unit. */
  addresses: (StreetAddress & { isInOwnArea: boolean })[];
}

export interface RequestedAddress extends StreetAddress {
  distanceM: number | null;
}

export type BuildingPoint = Pick<AddressPoint, 'addressPointId' | 'street' | 'lat' | 'lng'>;

export interface BuildingMark extends BuildingPoint {
  state: CoverageStatus | 'requested';
  recordId: string | null;
  designation: Designation | null;
}

/** An outcome that the server will not store. It is kept until its author dismisses it. */
export interface RefusedOutcome {
  id: string;
  incidentId: string;
  address: string;
  outcome: OutcomeKind;
  message: string;
}
