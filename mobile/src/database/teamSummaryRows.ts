// 200,000 summaries must fit in 150 MB with their indexes. So a row has plain columns, repeated
// values are interned, times are integers and match keys are hashed. The view `team_assessments`
// turns a row back into a summary.
import {
  buildSearchText,
  createMatchProfile,
  formatContactNames,
  getMatchKeys,
  getPositionKey,
  type ReviewSummary,
  type TeamAssessment,
} from '@aftermark/domain';
import { SEARCH_ONLY_NAMES } from '../types/assessments';
import type { Transaction } from './Database';

export type SummaryInput = TeamAssessment & Partial<ReviewSummary> & { isOwn?: boolean };

/** The key of an interned value, as in `incident_key = ${INTERNED_KEY}`. */
export const INTERNED_KEY = '(SELECT key FROM interned_values WHERE value = ?)';

const INTERNED_COLUMNS = ['incident_key', 'municipality_key', 'assessor_key'];

/** 32-bit FNV-1a. A collision only adds a candidate, which the duplicate check then rejects. */
export function hashMatchKey(key: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < key.length; index++)
    hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  return hash;
}

function toRow(summary: SummaryInput, generation: number): Record<string, unknown> {
  const remainder: Partial<SummaryInput> = { ...summary };
  const takeValue = <Name extends keyof SummaryInput>(name: Name): SummaryInput[Name] => {
    remainder[name] = undefined;
    return summary[name];
  };
  const takeTimeMs = (
    name: 'createdAt' | 'visitedAt' | 'submittedAt' | 'receivedAt',
  ): number | null => (summary[name] ? Date.parse(takeValue(name)!) : null);
  const keys = getMatchKeys(createMatchProfile(summary));
  SEARCH_ONLY_NAMES.forEach(takeValue);
  return {
    id: takeValue('id'),
    generation,
    is_own: takeValue('isOwn') ?? false,
    incident_key: takeValue('incidentId'),
    municipality_key: takeValue('municipalityId'),
    assessor_key: JSON.stringify([takeValue('assessorId'), takeValue('assessorName')]),
    status: takeValue('status'),
    designation: takeValue('designation'),
    structure_type: takeValue('structureType'),
    search_text: buildSearchText(summary),
    contact_names: formatContactNames(summary) || null,
    dwelling_type: takeValue('dwellingType'),
    street: takeValue('street'),
    unit: takeValue('unit'),
    address_point_id: takeValue('addressPointId'),
    lat: takeValue('lat'),
    lng: takeValue('lng'),
    location_source: takeValue('locationSource'),
    created_at_ms: takeTimeMs('createdAt'),
    visited_at_ms: takeTimeMs('visitedAt'),
    submitted_at_ms: takeTimeMs('submittedAt'),
    property_id: takeValue('propertyId') === summary.id ? '' : summary.propertyId,
    is_counted: takeValue('isCounted'),
    superseded_by_id: takeValue('supersededById'),
    photo_count: takeValue('photoCount'),
    attachment_count: takeValue('attachmentCount'),
    cover_photo_id: takeValue('coverPhotoId'),
    position_key: getPositionKey(summary),
    cell_key: keys.cellKey,
    street_key: keys.streetKey && hashMatchKey(keys.streetKey),
    number_key: keys.numberKey && hashMatchKey(keys.numberKey),
    municipal_number_key: keys.municipalNumberKey && hashMatchKey(keys.municipalNumberKey),
    version: takeValue('version'),
    received_at_ms: takeTimeMs('receivedAt'),
    received_photo_count: takeValue('receivedPhotoCount'),
    special_needs: takeValue('specialNeeds'),
    needs_decision: takeValue('needsDecision'),
    exclusion_reason: takeValue('exclusionReason'),
    duplicate_level: takeValue('duplicateLevel'),
    duplicate_reason: takeValue('duplicateReason'),
    duplicate_resolution: takeValue('duplicateResolution'),
    other_properties: remainder,
  };
}

export async function writeSummaryRows(
  transaction: Transaction,
  summaries: readonly SummaryInput[],
  generation: number,
): Promise<void> {
  const rows = summaries.map(summary => toRow(summary, generation));
  if (!rows[0]) return;
  const internedValues = new Set(rows.flatMap(row => INTERNED_COLUMNS.map(name => row[name])));
  await transaction.execute(
    'INSERT OR IGNORE INTO interned_values (value) SELECT value FROM json_each(?)',
    [JSON.stringify([...internedValues])],
  );
  const columns = Object.keys(rows[0]);
  const expressions = columns.map((name, index) =>
    (INTERNED_COLUMNS.includes(name) ? INTERNED_KEY : '?').replace('?', `item.value ->> ${index}`),
  );
  await transaction.execute(
    `INSERT OR REPLACE INTO team_summaries (${columns}) SELECT ${expressions} FROM json_each(?) AS item`,
    [JSON.stringify(rows.map(Object.values))],
  );
}
