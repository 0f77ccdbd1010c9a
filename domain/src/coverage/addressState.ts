// The status of a county address in an incident. server/src/coverage/addressStateSql.ts evaluates the
// same rule over a whole county, and a test compares the two on generated incidents.
import { DESIGNATIONS, type Designation } from '../enumValues';
import type { AddressOutcome } from './outcomeSchemas';
import type { VisitRequest } from './visitRequest';

export const COVERAGE_STATUSES = ['damaged', 'no_damage', 'inaccessible', 'unvisited'] as const;
export type CoverageStatus = (typeof COVERAGE_STATUSES)[number];

/** A property at an address; see `locateProperties`. */
export interface LocatedProperty {
  id: string;
  /** False for a property that is excluded as "No damage". */
  isCounted: boolean;
  designation: Designation;
  /** The latest `visitedAt` of its visits. */
  lastVisitedAt: string;
}

type OutcomeFacts = Pick<
  AddressOutcome,
  'id' | 'outcome' | 'recordedAt' | 'seenRequestIds' | 'isRetracted'
>;
type RequestFacts = Pick<VisitRequest, 'id' | 'requestedAt'>;

export interface AddressState<Outcome = AddressOutcome, Request = VisitRequest> {
  status: CoverageStatus;
  /** The most severely damaged counted property, else an excluded one. */
  property: LocatedProperty | null;
  latestOutcome: Outcome | null;
  /** The address is damaged, but its latest outcome is a "no damage" made after every visit. */
  hasDisagreement: boolean;
  openRequests: Request[];
}

function isLater(time: string, otherTime: string): boolean {
  return Date.parse(time) > Date.parse(otherTime);
}

/** The item with the highest rank; the greatest id breaks a tie. */
function findHighest<Item extends { id: string }>(
  items: readonly Item[],
  getRank: (item: Item) => number,
): Item | null {
  const sortedItems = [...items].sort(
    (left, right) => getRank(right) - getRank(left) || (left.id < right.id ? 1 : -1),
  );
  return sortedItems[0] ?? null;
}

/** The arguments are those of one address point in one incident. */
export function getAddressState<Outcome extends OutcomeFacts, Request extends RequestFacts>(
  properties: readonly LocatedProperty[],
  allOutcomes: readonly Outcome[],
  requests: readonly Request[],
): AddressState<Outcome, Request> {
  const outcomes = allOutcomes.filter(outcome => !outcome.isRetracted);
  const latestOutcome = findHighest(outcomes, outcome => Date.parse(outcome.recordedAt));
  const property = findHighest(properties, ({ isCounted, designation }) =>
    isCounted ? DESIGNATIONS.indexOf(designation) : -1,
  );
  const propertyStatus = property && (property.isCounted ? 'damaged' : 'no_damage');
  const status = propertyStatus ?? latestOutcome?.outcome ?? 'unvisited';
  return {
    status,
    property,
    latestOutcome,
    hasDisagreement:
      status === 'damaged' &&
      latestOutcome?.outcome === 'no_damage' &&
      properties.every(({ lastVisitedAt }) => isLater(latestOutcome.recordedAt, lastVisitedAt)),
    // An outcome from a phone that had not received the request may be a glance from the street.
    openRequests: requests.filter(
      ({ id, requestedAt }) =>
        !properties.some(({ lastVisitedAt }) => isLater(lastVisitedAt, requestedAt)) &&
        !outcomes.some(({ seenRequestIds }) => seenRequestIds.includes(id)),
    ),
  };
}
