import {
  createKeyedRecord,
  createMatchProfile,
  DESIGNATIONS,
  groupDuplicates,
  groupItems,
  hasValueMapping,
  LIMITS,
  type MappedTarget,
  type SheetPreview,
} from '@aftermark/domain';
import type { Pool } from 'pg';
import { loadPointLinker } from '../addresses/countyLinkQueries';
import { createPacer } from '../dataFiles/createPacer';
import type { Candidate } from '../duplicates/candidate';
import { findCandidates } from '../duplicates/candidateQueries';
import { createLikelyMatchFinder } from './createLikelyMatchFinder';
import type { ImportPlan, PlannedRow } from './planImport';
import { listSkippingTargets } from './resolveMapping';
import { groupSkippedRows } from './skippedRows';

const SAMPLE_ROW_COUNT = 5;
const EXAMPLE_COUNT = 3;
const ROWS_PER_LOOKUP = 500;
/** After that of every stored record. */
const FIRST_ARRIVAL_ORDER = 2 ** 52;

function describeTargets({ sheet, mapping }: ImportPlan): MappedTarget[] {
  const skippingTargets = sheet.rows.map(row => listSkippingTargets(row, mapping));
  return [...mapping.sources].map(([target, { column, value, readText, findOption }]) => {
    // A value that occurs only in rows that another column skips needs no option.
    const rows = sheet.rows.filter(
      (_row, index) => !skippingTargets[index]![0] || skippingTargets[index]!.includes(target),
    );
    const groups = column === null ? [] : [...groupItems(rows, readText)];
    const examples = groups
      .flatMap(([text]) => text.slice(0, LIMITS.nameLength) || [])
      .slice(0, EXAMPLE_COUNT);
    const values = (hasValueMapping(target) ? groups : [])
      .filter(([text]) => text.length <= LIMITS.nameLength)
      .sort(([, left], [, right]) => right.length - left.length)
      .slice(0, LIMITS.importValuesPerColumn)
      .map(([text, { length }]) => ({ text, count: length, option: findOption(text) }));
    return { target, column, value, examples, values };
  });
}

function createRowCandidate({ id, fields, visitedAt }: PlannedRow, index: number): Candidate {
  return createMatchProfile({
    id,
    ...fields,
    visitedAt,
    createdAt: visitedAt,
    arrivalOrder: FIRST_ARRIVAL_ORDER + index,
    status: 'submitted',
    exclusionReason: null,
    supersedesId: null,
    duplicateOfId: null,
  });
}

/** The primary row of each property that would have no visit but the file's rows. */
async function listNewProperties(
  pool: Pool,
  { incident, newRows }: ImportPlan,
): Promise<PlannedRow[]> {
  const storedById = new Map<string, Candidate>();
  const candidates: Candidate[] = [];
  for (let offset = 0; offset < newRows.length; offset += ROWS_PER_LOOKUP) {
    const subjects = newRows
      .slice(offset, offset + ROWS_PER_LOOKUP)
      .map((row, index) => createRowCandidate(row, offset + index));
    const findLinkedPointId = await loadPointLinker(pool, incident.orgId, subjects);
    for (const subject of subjects) subject.record.linkedPointId = findLinkedPointId(subject);
    const storedRows = await findCandidates(pool, {
      incidentId: incident.id,
      subjects,
      possibleMatchLimit: 0,
      additionalIds: [],
      linkedIds: [],
    });
    for (const row of storedRows) storedById.set(row.id, createMatchProfile(row));
    candidates.push(...subjects);
  }
  const profiles = [...storedById.values(), ...candidates].sort(
    (left, right) => left.record.arrivalOrder - right.record.arrivalOrder,
  );
  // Grouping cannot pause, so it gets only the rows that have a match.
  const findMatches = createLikelyMatchFinder(profiles);
  const yieldToRequests = createPacer(pool, 0);
  const matchedProfiles: Candidate[] = [];
  for (const profile of profiles) {
    await yieldToRequests();
    if (findMatches(profile).length > 0) matchedProfiles.push(profile);
  }
  const outcomes = groupDuplicates(
    matchedProfiles,
    [],
    matchedProfiles.map(({ record }) => record.id),
  );
  const storedPropertyIds = new Set([...storedById.keys()].map(id => outcomes.get(id)?.propertyId));
  return newRows.filter(
    ({ id }) => (outcomes.get(id)?.propertyId ?? id) === id && !storedPropertyIds.has(id),
  );
}

export async function previewImport(pool: Pool, plan: ImportPlan): Promise<SheetPreview> {
  const { sheet, newRows } = plan;
  const newProperties = await listNewProperties(pool, plan);
  const newCountByDesignation = createKeyedRecord(DESIGNATIONS, (): number => 0);
  for (const { fields } of newProperties) newCountByDesignation[fields.designation]++;
  return {
    rowCount: sheet.rows.length,
    headers: sheet.headers,
    targets: describeTargets(plan),
    questions: plan.questions,
    problem: plan.refusal?.message ?? null,
    newCountByDesignation,
    newCount: newProperties.length,
    matchedCount: newRows.length - newProperties.length,
    unplacedCount: newRows.filter(({ fields }) => fields.addressStatus === 'to_verify').length,
    sampleRows: newRows.slice(0, SAMPLE_ROW_COUNT).map(({ row, fields, visitTime, visitedAt }) => ({
      rowNumber: row.rowNumber,
      street: fields.street,
      unit: fields.unit,
      municipalityId: fields.municipalityId,
      locationSource: fields.locationSource,
      structureType: fields.structureType,
      designation: fields.designation,
      estimatedLoss: fields.estimatedLoss,
      visitedAt: visitTime && visitedAt,
    })),
    skippedRows: groupSkippedRows(plan.skippedRows),
  };
}
