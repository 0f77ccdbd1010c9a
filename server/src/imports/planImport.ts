// The preview, the download of unreadable rows and the import itself all follow one plan, so they
// cannot disagree. Planning stores nothing.
import {
  groupItems,
  idSchema,
  IMPORT_TARGET_DEFINITIONS,
  LIMITS,
  REQUIRED_CHOICE_TARGETS,
  splitIntoChunks,
  STREET_TARGETS,
  type ImportOptions,
  type ImportQuestion,
  type Incident,
  type Municipality,
} from '@aftermark/domain';
import type { Pool } from 'pg';
import { loadMunicipalityResolver } from '../addresses/municipalityNameQueries';
import { createPacer } from '../dataFiles/createPacer';
import { createFieldError, HttpError } from '../http/httpError';
import { listMunicipalities } from '../municipalities/municipalityQueries';
import { compareVersions, type VersionComparison } from './compareVersions';
import { identifyRows, type IdentifiedRow } from './identifyRows';
import { listImportedRows, type FormerRow } from './importedRowQueries';
import { readImportHistory, resolveImport, type ImportHistory } from './importHistory';
import { findVisitAddresses, type NewImport } from './importQueries';
import { resolveNotation } from './notation';
import { createRowParser, findSkippedValue, readAddress } from './parseRow';
import { computeHash, placeRows, type PlacedRow } from './placeRows';
import type { Sheet } from './readSheet';
import { relateRows } from './relateRows';
import { resolveMapping, type ResolvedMapping } from './resolveMapping';
import type { SkippedRow } from './skippedRows';
import { createVisitTimeResolver } from './visitTimes';

export interface PlannedRow extends IdentifiedRow {
  visitedAt: string;
  /** The imported record that it replaces. */
  formerId: string | null;
}

export interface ImportPlan {
  incident: Incident;
  municipalities: Municipality[];
  timeZone: string;
  sheet: Sheet;
  mapping: ResolvedMapping;
  questions: ImportQuestion[];
  /** Why the plan must not be carried out. */
  refusal: HttpError | null;
  entry: NewImport;
  /** The incident's stored imports. */
  importCount: number;
  comparison: VersionComparison;
  /** The rows to store, changed ones included. */
  newRows: PlannedRow[];
  /** The records of earlier imports to exclude. */
  removedIds: string[];
  skippedRows: SkippedRow[];
}

const ROWS_PER_STEP = 200;

function findRefusal(
  { sources }: ResolvedMapping,
  questions: ImportQuestion[],
  options: ImportOptions,
): HttpError | null {
  if (!STREET_TARGETS.some(target => sources.has(target)))
    return createFieldError('mapping', 'Choose the column that holds the street address.');
  const missingTarget = REQUIRED_CHOICE_TARGETS.find(target => !sources.has(target));
  if (missingTarget) {
    const label = IMPORT_TARGET_DEFINITIONS[missingTarget].label.toLowerCase();
    return createFieldError(
      'mapping',
      `Choose a column for the ${label}, or one value for all rows.`,
    );
  }
  const openQuestion = questions.find(({ name }) => options[name] === undefined);
  return openQuestion ? createFieldError(openQuestion.name, openQuestion.message) : null;
}

/**
 * The id of the incident's record that each of `rows` was exported from. A row that was copied and
 * given another address repeats that id, and is not that record.
 */
async function findExportedIds(
  pool: Pool,
  incidentId: string,
  rows: PlacedRow[],
  idIndex: number,
): Promise<Map<PlacedRow, string>> {
  const rowsById = groupItems(rows, ({ row }) => idSchema.safeParse(row.cells[idIndex]).data ?? '');
  const ids = [...rowsById.keys()].filter(Boolean);
  const idsByRow = new Map<PlacedRow, string>();
  for (const [id, { streetKey, unitKey }] of await findVisitAddresses(pool, incidentId, ids)) {
    const copies = rowsById.get(id)!;
    const original =
      copies.find(({ site }) => site.streetKey === streetKey && site.unitKey === unitKey) ??
      copies[0]!;
    for (const row of copies) {
      const { site } = row;
      if (site.streetKey === original.site.streetKey && site.unitKey === original.site.unitKey)
        idsByRow.set(row, id);
    }
  }
  return idsByRow;
}

/** The admin's answers cover only the rows of the imports that their preview has compared. */
function findConflict(
  { imports }: ImportHistory,
  formerRows: FormerRow[],
  seenImportCount = imports.length,
): HttpError | null {
  const unseenIds = new Set(imports.slice(seenImportCount).map(({ id }) => id));
  return formerRows.some(({ importId }) => unseenIds.has(importId)) ? createConflictError() : null;
}

export function createConflictError(): HttpError {
  return new HttpError(
    'version_conflict',
    'Another import has changed this list meanwhile. Check the preview, and import again.',
  );
}

export async function planImport(
  pool: Pool,
  incident: Incident,
  sheet: Sheet,
  options: ImportOptions,
): Promise<ImportPlan> {
  const organizationId = incident.orgId;
  const municipalities = await listMunicipalities(pool, organizationId);
  const resolveMunicipality = await loadMunicipalityResolver(pool, organizationId);
  const mapping = resolveMapping(sheet, options.mapping ?? {}, {
    municipalities,
    resolveMunicipality,
  });

  const skippedRows: SkippedRow[] = [];
  function removeSkippedRows<Row extends object>(results: (Row | SkippedRow)[]): Row[] {
    return results.filter(
      (result): result is Row => !('reason' in result && skippedRows.push(result)),
    );
  }

  const rows = removeSkippedRows(sheet.rows.map(row => findSkippedValue(row, mapping) ?? row));
  const notation = resolveNotation(rows, mapping, options);
  const parseRow = createRowParser(incident, mapping, notation, options.timeZone);
  const placement = { database: pool, organizationId, municipalities, mapping };
  const placedRows: PlacedRow[] = [];
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STEP)) {
    const parsedRows = removeSkippedRows(chunk.map(parseRow));
    placedRows.push(...removeSkippedRows(await placeRows(placement, parsedRows)));
  }

  const { exportIndexes } = mapping;
  const exportedIds =
    exportIndexes && (await findExportedIds(pool, incident.id, placedRows, exportIndexes.id!));
  const history = await readImportHistory(pool, incident.id);
  const { imports } = history;
  const contentHash = computeHash(placedRows.map(row => row.cellHash));
  const { id, index } = resolveImport(history, incident.id, contentHash);
  const importedRows = await listImportedRows(
    pool,
    imports.map(({ id }) => id),
  );
  const undoneCount = imports.filter(({ isUndone }) => isUndone).length;
  const readableRows = identifyRows(placedRows, importedRows, undoneCount, row =>
    exportedIds?.get(row),
  );
  const sameAddress = options.sameAddress ?? (exportIndexes ? 'separate' : undefined);
  const related = await relateRows(readableRows, sameAddress, createPacer(pool, 0));
  const allSkippedRows = skippedRows.concat(related.skippedRows);
  const unreadableStreets = allSkippedRows
    .filter(({ reason }) => reason === 'unreadable')
    .map(({ row }) => readAddress(row, mapping).street.slice(0, LIMITS.streetLength));
  const file = { importId: id, readableRows, newRows: related.newRows, unreadableStreets };
  const comparison = await compareVersions(pool, history, importedRows, file, options);

  const { pairsById, earlierIds } = comparison;
  const removedRows = options.missingRows === 'exclude' ? comparison.missingRows : [];
  const revisedRows = [...pairsById.values()]
    .flatMap(({ isChange, formerRow }) => (isChange ? formerRow : []))
    .concat(removedRows);
  const questions = notation.questions.concat(
    (!exportIndexes && related.question) || [],
    comparison.questions,
  );
  const resolveVisitTime = createVisitTimeResolver(incident, options.timeZone, index);
  const fileName = options.fileName || null;
  return {
    incident,
    municipalities,
    timeZone: options.timeZone,
    sheet,
    mapping,
    questions,
    refusal:
      findRefusal(mapping, questions, options) ??
      findConflict(history, revisedRows, options.seenImportCount),
    entry: { id, fileName, contentHash, earlierIds, isRevision: revisedRows.length > 0 },
    importCount: imports.length,
    comparison,
    newRows: related.newRows.map(row => {
      const pair = pairsById.get(row.id);
      const formerId = pair?.isChange ? pair.formerRow.id : null;
      return Object.assign(row, { formerId, visitedAt: resolveVisitTime(row.visitTime) });
    }),
    removedIds: removedRows.map(row => row.id),
    skippedRows: allSkippedRows,
  };
}
