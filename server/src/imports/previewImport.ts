import {
  createKeyedRecord,
  createMatchProfile,
  DESIGNATIONS,
  getLocationFields,
  groupDuplicates,
  groupItems,
  hasValueMapping,
  LIMITS,
  type MappedTarget,
  type SheetPreview,
} from '@aftermark/domain';
import type { Pool } from 'pg';
import { createPacer } from '../dataFiles/createPacer';
import type { Candidate } from '../duplicates/candidate';
import { findCandidates } from '../duplicates/candidateQueries';
import { createLikelyMatchFinder } from './createLikelyMatchFinder';
import { listAllVisitIds } from './importQueries';
import type { ImportPlan, PlannedRow } from './planImport';
import { previewChanges } from './previewChanges';
import type { SheetRow } from './readSheet';
import { listSkippingTargets, type TargetSource } from './resolveMapping';
import { groupSkippedRows } from './skippedRows';

const SAMPLE_ROW_COUNT = 5;
const EXAMPLE_COUNT = 3;
const ROWS_PER_LOOKUP = 500;
/** After that of every stored record. */
const FIRST_ARRIVAL_ORDER = 2 ** 52;

function listExamples(rows: SheetRow[], readText: TargetSource['readText']): string[] {
  const texts = new Set<string>();
  for (const row of rows) {
    const text = readText(row);
    if (text && texts.add(text).size === EXAMPLE_COUNT) break;
  }
  return [...texts].map(text => text.slice(0, LIMITS.nameLength));
}

function describeTargets({ sheet, mapping }: ImportPlan): MappedTarget[] {
  const skippingTargets = sheet.rows.map(row => listSkippingTargets(row, mapping));
  return [...mapping.sources].map(([target, { column, value, readText, findOption }]) => {
    // A value that occurs only in rows that another column skips needs no option.
    const rows = sheet.rows.filter(
      (_row, index) => !skippingTargets[index]![0] || skippingTargets[index]!.includes(target),
    );
    const examples = column === null ? [] : listExamples(rows, readText);
    const values = [
      ...(column !== null && hasValueMapping(target) ? groupItems(rows, readText) : []),
    ]
      .filter(([text]) => text.length <= LIMITS.nameLength)
      .sort(([, left], [, right]) => right.length - left.length)
      .slice(0, LIMITS.importValuesPerColumn)
      .map(([text, { length }]) => ({ text, count: length, option: findOption(text) }));
    return { target, column, value, examples, values };
  });
}

function createRowCandidate(row: PlannedRow, index: number): Candidate {
  const { id, fields, visitedAt, linkedPointId, formerId } = row;
  const record = {
    id,
    linkedPointId,
    visitedAt,
    createdAt: new Date().toISOString(),
    arrivalOrder: FIRST_ARRIVAL_ORDER + index,
    incidentId: fields.incidentId,
    structureType: fields.structureType,
    dwellingType: fields.dwellingType,
    designation: fields.designation,
    confirmedSameId: fields.confirmedSameId,
    confirmedSeparateIds: fields.confirmedSeparateIds,
    status: 'submitted' as const,
    exclusionReason: null,
    supersedesId: formerId,
    duplicateOfId: null,
  };
  return { ...row.site, record: Object.assign(record, getLocationFields(fields)) };
}

/** The stored visits that may match `subjects`. Reading one costs less than a subject's lookups. */
async function loadStoredCandidates(
  pool: Pool,
  incidentId: string,
  subjects: Candidate[],
): Promise<Map<string, Candidate>> {
  const storedById = new Map<string, Candidate>();
  const visitIds = await listAllVisitIds(pool, incidentId, subjects.length);
  const [pendingIds, pendingSubjects] = visitIds ? [visitIds, []] : [[], [...subjects]];
  while (pendingIds.length + pendingSubjects.length > 0) {
    const rows = await findCandidates(pool, {
      incidentId,
      subjects: pendingSubjects.splice(0, ROWS_PER_LOOKUP),
      possibleMatchLimit: 0,
      additionalIds: pendingIds.splice(0, ROWS_PER_LOOKUP),
      linkedIds: [],
    });
    for (const row of rows) storedById.set(row.id, createMatchProfile(row));
  }
  return storedById;
}

/** The primary row of each property that would have no visit but the file's rows. */
async function listNewProperties(
  pool: Pool,
  { incident, newRows }: ImportPlan,
): Promise<PlannedRow[]> {
  const candidates = newRows.map(createRowCandidate);
  const storedById = await loadStoredCandidates(pool, incident.id, candidates);
  const profiles = [...storedById.values(), ...candidates].sort(
    (left, right) => left.record.arrivalOrder - right.record.arrivalOrder,
  );
  // Grouping cannot pause, so it gets only the records that have a match, and their corrections.
  const findMatches = createLikelyMatchFinder(profiles);
  const yieldToRequests = createPacer(pool, 0);
  const matchedProfiles: Candidate[] = [];
  const matchedIds = new Set<string | null>();
  for (const profile of profiles) {
    await yieldToRequests();
    if (matchedIds.has(profile.record.supersedesId) || findMatches(profile).length > 0) {
      matchedProfiles.push(profile);
      matchedIds.add(profile.record.id);
    }
  }
  const outcomes = groupDuplicates(
    matchedProfiles,
    [],
    matchedProfiles.map(({ record }) => record.id),
  );
  const changedIds = newRows.flatMap(({ id, formerId }) => (formerId ? id : []));
  const storedPropertyIds = new Set(
    [...storedById.keys(), ...changedIds].map(id => outcomes.get(id)?.propertyId ?? id),
  );
  const newIds = new Set(newRows.map(({ id }) => id));
  return newRows.filter(
    ({ id, fields }) =>
      (outcomes.get(id)?.propertyId ?? id) === id &&
      !storedPropertyIds.has(id) &&
      newIds.has(fields.confirmedSameId ?? id),
  );
}

export async function previewImport(pool: Pool, plan: ImportPlan): Promise<SheetPreview> {
  const { sheet, newRows } = plan;
  const newProperties = await listNewProperties(pool, plan);
  const changes = await previewChanges(pool, plan);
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
    matchedCount: newRows.length - newProperties.length - changes.changedCount,
    ...changes,
    importCount: plan.importCount,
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
