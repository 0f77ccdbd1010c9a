// The preview, the download of unreadable rows and the import itself all follow one plan, so they
// cannot disagree. Planning stores nothing.
import {
  groupItems,
  idSchema,
  IMPORT_TARGET_DEFINITIONS,
  REQUIRED_CHOICE_TARGETS,
  splitIntoChunks,
  STREET_TARGETS,
  type ImportOptions,
  type ImportQuestion,
  type Incident,
} from '@aftermark/domain';
import type { Pool } from 'pg';
import { loadMunicipalityResolver } from '../addresses/municipalityNameQueries';
import { createPacer } from '../dataFiles/createPacer';
import { createFieldError, type HttpError } from '../http/httpError';
import { listMunicipalities } from '../municipalities/municipalityQueries';
import { identifyRows, type IdentifiedRow } from './identifyRows';
import { findVisitAddresses, readImportHistory, type ImportHistory } from './importQueries';
import { linkFormerRows } from './linkFormerRows';
import { resolveNotation } from './notation';
import { createRowParser, findSkippedValue } from './parseRow';
import { computeHash, placeRows, type PlacedRow } from './placeRows';
import type { Sheet } from './readSheet';
import { relateRows } from './relateRows';
import { resolveMapping, type ResolvedMapping } from './resolveMapping';
import type { SkippedRow } from './skippedRows';

export interface PlannedRow extends IdentifiedRow {
  visitedAt: string;
}

export interface ImportPlan {
  incident: Incident;
  sheet: Sheet;
  mapping: ResolvedMapping;
  questions: ImportQuestion[];
  /** Why the plan must not be carried out. */
  refusal: HttpError | null;
  /** Of the readable rows, stored or not. */
  contentHash: string;
  newRows: PlannedRow[];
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

/** A resumed import keeps the count that it started with. */
function countEarlierImports({ imports }: ImportHistory, contentHash: string): number {
  const index = imports.findIndex(entry => !entry.isUndone && entry.contentHash === contentHash);
  return index < 0 ? imports.length : index;
}

/**
 * A date stands for its noon in `timeZone`. An undated row gets the first moment of the incident,
 * so that it never displaces a field visit. Each earlier import adds a millisecond, so that a changed
 * row in a later version of a file displaces its former version.
 */
function createVisitTimeResolver(
  { startDate }: Incident,
  timeZone: string,
  importCount: number,
): (visitTime: string | null) => string {
  const formatter = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  const addImportOffset = (instant: string): string =>
    new Date(Date.parse(instant) + importCount).toISOString();
  function toInstant(localTime: string): string {
    const offset = /GMT([+-]\d\d:\d\d)/.exec(formatter.format(new Date(`${localTime}Z`)))?.[1];
    return addImportOffset(localTime + (offset ?? 'Z'));
  }
  const incidentStart = toInstant(`${startDate}T00:00`);
  return visitTime => {
    if (visitTime === null) return incidentStart;
    return visitTime.includes('T') ? addImportOffset(visitTime) : toInstant(`${visitTime}T12:00`);
  };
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
  const identifiedRows = identifyRows(placedRows, history, row => exportedIds?.get(row));
  const sameAddress = options.sameAddress ?? (exportIndexes ? 'separate' : undefined);
  const related = await relateRows(identifiedRows, sameAddress, createPacer(pool, 0));
  await linkFormerRows(pool, identifiedRows, related.newRows);
  const questions = notation.questions.concat((!exportIndexes && related.question) || []);
  const contentHash = computeHash(placedRows.map(row => row.cellHash));
  const importCount = countEarlierImports(history, contentHash);
  const resolveVisitTime = createVisitTimeResolver(incident, options.timeZone, importCount);
  return {
    incident,
    sheet,
    mapping,
    questions,
    refusal: findRefusal(mapping, questions, options),
    contentHash,
    newRows: related.newRows.map(row =>
      Object.assign(row, { visitedAt: resolveVisitTime(row.visitTime) }),
    ),
    skippedRows: skippedRows.concat(related.skippedRows),
  };
}
