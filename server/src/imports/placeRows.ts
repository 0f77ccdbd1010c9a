import {
  ASSESSMENT_FIELD_NAMES,
  assessmentFormSchema,
  computeLossTerms,
  createMatchProfile,
  createPin,
  createPointLinker,
  getDistanceM,
  groupItems,
  isAnswer,
  LIMITS,
  moneyInputSchema,
  type AddressPoint,
  type AssessmentFields,
  type ImportTarget,
  type LinkFields,
  type MatchProfile,
  type Municipality,
  type PointLinker,
  type PointProfile,
  type RequiredFields,
  type SiteProfile,
} from '@aftermark/domain';
import { createHash } from 'node:crypto';
import { listPointProfiles } from '../addresses/countyLinkQueries';
import type { Queryable } from '../database/pool';
import type { ParsedRow } from './parseRow';
import type { ResolvedMapping } from './resolveMapping';
import { describeCell, markUnreadable, type SkippedRow } from './skippedRows';

export interface PlacedRow extends Omit<ParsedRow, 'values'> {
  fields: AssessmentFields & RequiredFields;
  /** The profile of `fields`, so that later steps do not parse the address again. */
  site: MatchProfile<LinkFields>;
  linkedPointId: number | null;
  /** Identifies the row in a file with the same cells, also under another mapping of its details. */
  cellHash: string;
  /** Identifies it in a file that has other columns, or was saved in another format. */
  valueHash: string;
}

interface PlacementContext {
  database: Queryable;
  organizationId: string;
  municipalities: Municipality[];
  mapping: ResolvedMapping;
}

/** These depend on the county's list at the time of the import, and not only on the row. */
const PLACED_FIELD_NAMES = ['lat', 'lng', 'locationSource', 'addressPointId', 'addressStatus'];
const HASHED_FIELD_NAMES = ASSESSMENT_FIELD_NAMES.filter(
  name => !PLACED_FIELD_NAMES.includes(name),
).sort();

export function computeHash(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('base64url').slice(0, 22);
}

/** Returns the lookup of a site's point among `points`, which `findLinkedPointId` indexes. */
function createPointFinder(
  points: PointProfile[],
  findLinkedPointId: PointLinker,
): (site: SiteProfile) => AddressPoint | undefined {
  const pointsById = new Map(points.map(({ record }) => [record.linkedPointId, record]));
  const pointsByStreet = groupItems(points, point => point.streetKey);

  /** The municipality of an address that the county has only once. */
  function inferMunicipalityId({ streetKey, position }: SiteProfile): string | null {
    const ids = new Set(pointsByStreet.get(streetKey)?.map(({ record }) => record.municipalityId));
    return ids.size === 1 && !position ? [...ids][0]! : null;
  }

  return site => {
    if (!pointsByStreet.has(site.streetKey)) return undefined;
    const municipalityId = site.record.municipalityId ?? inferMunicipalityId(site);
    const record = { ...site.record, municipalityId, addressPointId: null };
    return pointsById.get(findLinkedPointId({ ...site, record }));
  };
}

/** The nearest of the municipalities called `name`. */
function findNamesake(
  municipalities: Municipality[],
  name: string,
  { record: { lat, lng } }: SiteProfile,
): Municipality | undefined {
  if (lat === null || lng === null) return undefined;
  return municipalities
    .filter(municipality => municipality.name === name)
    .sort((left, right) => getDistanceM(left, { lat, lng }) - getDistanceM(right, { lat, lng }))[0];
}

function validateRow(
  { row, values, visitTime, observerName, rowId }: ParsedRow,
  { sources }: ResolvedMapping,
  { position }: SiteProfile,
  findLinkedPointId: PointLinker,
): PlacedRow | SkippedRow {
  let result = assessmentFormSchema.safeParse(values);
  // An amount that was edited in an export no longer follows from the percent.
  if (result.success && values.lossSource === 'computed') {
    const cents = moneyInputSchema.parse(values.estimatedLoss);
    if (cents !== computeLossTerms(result.data)?.totalLoss)
      result = assessmentFormSchema.safeParse({ ...values, lossSource: null });
  }
  if (!result.success) {
    const { path, message } = result.error.issues[0]!;
    const target = (path[0] === 'street' ? 'fullAddress' : path[0]) as ImportTarget;
    const source = sources.get(target);
    return markUnreadable(
      row,
      source ? `${describeCell(target, source.readText(row))}: ${message}` : message,
    );
  }
  const fields = result.data as PlacedRow['fields'];
  const answers = HASHED_FIELD_NAMES.filter(name => isAnswer(name, fields[name])).map(name => [
    name,
    fields[name],
  ]);
  const coordinates = position && [position.lat.toFixed(6), position.lng.toFixed(6)];
  const site = createMatchProfile(fields);
  return {
    row,
    visitTime,
    observerName,
    rowId,
    fields,
    site,
    linkedPointId: findLinkedPointId(site),
    cellHash: computeHash([row.cells, fields.municipalityId, fields.designation]),
    valueHash: computeHash([answers, coordinates, visitTime?.slice(0, 10)]),
  };
}

/**
 * Gives each row its municipality and position, and validates it. A row without a position is placed
 * by the county's list, else at its municipality's center and marked to verify.
 */
export async function placeRows(
  { database, organizationId, municipalities, mapping }: PlacementContext,
  parsedRows: ParsedRow[],
): Promise<(PlacedRow | SkippedRow)[]> {
  const sites = parsedRows.map(
    ({ values: { municipalityId, street, unit, lat, lng, locationSource } }) =>
      createMatchProfile({
        ...{ municipalityId, lat, lng, locationSource },
        street: street?.slice(0, LIMITS.streetLength) ?? null,
        unit: unit?.slice(0, LIMITS.unitLength) ?? null,
      }),
  );
  const points = await listPointProfiles(database, organizationId, sites);
  const findLinkedPointId = createPointLinker(points);
  const findPoint = createPointFinder(points, findLinkedPointId);

  return parsedRows.map((parsedRow, index) => {
    const [{ row, values }, site] = [parsedRow, sites[index]!];
    const point = findPoint(site);
    const name = mapping.sources.get('municipality')?.readText(row) ?? '';
    const municipalityId = values.municipalityId ?? point?.municipalityId;
    const municipality =
      municipalities.find(({ id }) => id === municipalityId) ??
      findNamesake(municipalities, name, site);
    if (!municipality)
      return markUnreadable(row, `${describeCell('municipality', name)}: Choose a municipality.`);

    values.municipalityId = municipality.id;
    if (point && !site.position) {
      Object.assign(values, createPin(point, 'address_point'));
      values.addressPointId = point.addressPointId;
    } else if (values.lat === null) {
      Object.assign(values, createPin(municipality, 'municipality_center'));
    }
    const unmatchedStatus = site.position ? 'entered' : 'to_verify';
    values.addressStatus = values.addressPointId ? 'matched' : unmatchedStatus;
    return validateRow(parsedRow, mapping, site, findLinkedPointId);
  });
}
