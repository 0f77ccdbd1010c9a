// Applies the shared address status rule to what this phone holds, unsent work included.
import {
  createMatchProfile,
  createPointLinker,
  createPointProfile,
  getAddressState,
  getNameKey,
  getStreetNameKey,
  groupItems,
  hasHouseNumber,
  locateProperties,
  normalizeAddress,
  type AddressPoint,
  type NormalizedAddress,
  type StoredAddressPoint,
  type VisitRequest,
} from '@aftermark/domain';
import type { SqlReader } from '../database/Database';
import { JSON_VALUES, queryRecords } from '../database/queryRecords';
import type { AddressRecord, StreetAddress } from '../types/streets';
import { listRecordsAtAddresses, type CoverageRecord } from './addressRecordRepository';
import { listPointsAtAddresses, resolveMunicipalities } from './addressRepository';
import { toAddressVisit } from './duplicateRepository';
import { listOutcomes } from './outcomeRepository';

/** What separates two streets of one name: the town, or the ZIP code in a list without towns. */
export const LOCALITY_SQL = "coalesce(municipality_name, postal_code, '')";

/** The points of a street share one parsed `street`, and usually one locality. */
const lastIdsByStreet = new WeakMap<object, { locality: string; streetId: string }>();

/** A JSON array whose first two elements are the point's `name_key` and `LOCALITY_SQL`. */
export function getStreetId(point: StoredAddressPoint, address: NormalizedAddress): string {
  const locality = point.municipalityName ?? point.postalCode ?? '';
  const cached = lastIdsByStreet.get(address.street);
  if (cached?.locality === locality) return cached.streetId;
  const streetId = JSON.stringify([getNameKey(address), locality, getStreetNameKey(address)]);
  lastIdsByStreet.set(address.street, { locality, streetId });
  return streetId;
}

/** The drafts and further visits at each point, which `locateProperties` does not report. */
function locateOtherRecords(
  points: readonly AddressPoint[],
  records: readonly CoverageRecord[],
): Map<string, CoverageRecord[]> {
  const otherRecords = records.filter(
    ({ id, status, propertyId, supersededById }) =>
      status === 'draft' || (propertyId !== null && propertyId !== id && !supersededById),
  );
  if (otherRecords.length === 0) return new Map();
  const findLinkedPointId = createPointLinker(points.map(createPointProfile));
  return groupItems(otherRecords, record => String(findLinkedPointId(createMatchProfile(record))));
}

function toAddressRecord(record: CoverageRecord): AddressRecord {
  return Object.assign(toAddressVisit(record), { unit: record.unit, isCounted: record.isCounted });
}

/** The state of each of `storedPoints` that has a house number, in their order. */
export async function loadAddressStates(
  reader: SqlReader,
  incidentId: string,
  storedPoints: readonly StoredAddressPoint[],
): Promise<StreetAddress[]> {
  const entries = storedPoints
    .map(point => ({ point, address: normalizeAddress(point.street, point.unit) }))
    .filter(({ address }) => hasHouseNumber(address));
  const pointIds = entries.map(({ point }) => point.addressPointId);
  const records = await listRecordsAtAddresses(
    reader,
    incidentId,
    entries.map(({ address }) => address.streetKey),
  );
  // A record may belong to a unit that is not in `storedPoints`, or to the same address in another town.
  const linkablePoints = await listPointsAtAddresses(
    reader,
    [...new Set(records.map(record => record.street))].map(street => normalizeAddress(street)),
    pointIds,
  );
  const allPoints = await resolveMunicipalities(reader, [
    ...entries.map(({ point }) => point),
    ...linkablePoints,
  ]);
  const points = allPoints.slice(0, entries.length);
  const linkTargets = records.length > 0 ? allPoints : [];
  const outcomes = await listOutcomes(reader, incidentId, pointIds);
  const requests = await queryRecords<VisitRequest>(
    reader,
    `SELECT record FROM visit_requests WHERE incident_id = ? AND address_point_id IN ${JSON_VALUES}`,
    [incidentId, JSON.stringify(pointIds.map(Number))],
  );

  const visits = records.filter(record => record.status !== 'draft');
  const visitsById = new Map(visits.map(visit => [visit.id, visit]));
  const propertiesByPointId = locateProperties(linkTargets, visits);
  const otherRecordsByPointId = locateOtherRecords(linkTargets, records);
  const outcomesByPointId = groupItems(outcomes, outcome => outcome.addressPointId);
  const requestsByPointId = groupItems(requests, request => request.addressPointId);

  return points.map((point, index) => {
    const { addressPointId } = point;
    const properties = propertiesByPointId.get(addressPointId) ?? [];
    const otherRecords = otherRecordsByPointId.get(addressPointId) ?? [];
    const { status, property, latestOutcome, openRequests } = getAddressState(
      properties,
      outcomesByPointId.get(addressPointId) ?? [],
      requestsByPointId.get(addressPointId) ?? [],
    );
    const otherVisits = otherRecords.filter(record => record.status !== 'draft');
    const primaryVisits = [...new Set(property ? [property, ...properties] : [])].map(({ id }) =>
      visitsById.get(id)!,
    );
    return {
      point,
      streetId: getStreetId(entries[index]!.point, entries[index]!.address),
      status,
      records: [...primaryVisits, ...otherVisits].map(toAddressRecord),
      draftId: otherRecords.find(record => record.status === 'draft')?.id ?? null,
      latestOutcome,
      openRequests,
    };
  });
}
