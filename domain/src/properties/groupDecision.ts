import type { MatchRecord } from '../duplicates/matchProfile';

export type DecidedAddress = Pick<
  MatchRecord,
  'street' | 'unit' | 'municipalityId' | 'lat' | 'lng' | 'locationSource'
>;

export interface DecidedVisit {
  id: string;
  /** Equal in the visits that are one property. */
  propertyIndex: number;
  isPrimary: boolean;
  /** The address at the time of the decision, which lapses when the visit moves. */
  address: DecidedAddress;
}

/** A reviewer's decision on visits. Where two decisions differ, the later one holds. */
export interface GroupDecision {
  visits: DecidedVisit[];
  /** False in a decision from release 1.0.0 whose primary another decision had overruled. */
  choosesPrimary: boolean;
}

export interface DecisionEvent {
  userId: string;
  userName: string;
  at: string;
  /** The version that the request named, by which its retry is recognized. */
  groupVersion: string | null;
}

export interface StoredDecision extends GroupDecision {
  id: string;
  decided: DecisionEvent;
  undone: DecisionEvent | null;
}
