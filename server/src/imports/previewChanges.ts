import {
  DAY_MS,
  formatDate,
  formerImportRowSchema,
  IMPORT_TARGET_DEFINITIONS,
  LIMITS,
  listChangedFields,
  type Assessment,
  type AssessmentFields,
  type DisplayableFields,
  type ImportRowPair,
  type SheetPreview,
} from '@aftermark/domain';
import { findAssessments } from '../assessments/assessmentQueries';
import type { Queryable } from '../database/pool';
import type { ImportPlan, PlannedRow } from './planImport';
import { createLocalDateFormatter } from './visitTimes';

type ChangePreview = Pick<
  SheetPreview,
  'changedCount' | 'pairCount' | 'rowPairs' | 'missingCount' | 'missingRows'
>;

/** What the file changes in the rows of earlier imports. */
export async function previewChanges(
  database: Queryable,
  { newRows, comparison: { pairsById, missingRows }, municipalities, timeZone }: ImportPlan,
): Promise<ChangePreview> {
  const formatLocalDate = createLocalDateFormatter(timeZone);

  function toDisplayable(fields: AssessmentFields): DisplayableFields {
    const municipality = municipalities.find(({ id }) => id === fields.municipalityId);
    return { ...fields, municipalityName: municipality?.name ?? null };
  }

  function listChanges(former: Assessment, row: PlannedRow): ImportRowPair['changes'] {
    const changes = listChangedFields(toDisplayable(former), toDisplayable(row.fields)).map(
      ({ label, leftValue, rightValue }) => ({ label, formerValue: leftValue, value: rightValue }),
    );
    // An undated row has the incident's start, in the time zone of its own import.
    if (
      row.visitTime === null &&
      Date.parse(former.visitedAt!) - Date.parse(row.visitedAt) < DAY_MS
    )
      return changes;
    const formerValue = formatDate(formatLocalDate(former.visitedAt!));
    const value = row.visitTime && formatDate(formatLocalDate(row.visitedAt));
    const { label } = IMPORT_TARGET_DEFINITIONS.visitedAt;
    return formerValue === value ? changes : [...changes, { label, formerValue, value }];
  }

  const pairs = newRows.flatMap(row => {
    const pair = pairsById.get(row.id);
    return pair ? { row, ...pair } : [];
  });
  const listedPairs = pairs
    .toSorted((left, right) => Number(right.isUncertain) - Number(left.isUncertain))
    .slice(0, LIMITS.importRowsPerTable);
  const recordsById = await findAssessments(
    database,
    listedPairs.map(({ formerRow }) => formerRow.id),
  );
  return {
    changedCount: pairs.filter(({ isChange }) => isChange).length,
    pairCount: pairs.length,
    rowPairs: listedPairs.map(({ row, formerRow, isUncertain }) => ({
      rowNumber: row.row.rowNumber,
      street: row.fields.street,
      unit: row.fields.unit,
      formerRow: formerImportRowSchema.parse(formerRow),
      isUncertain,
      changes: listChanges(recordsById.get(formerRow.id)!.assessment, row),
    })),
    missingCount: missingRows.length,
    missingRows: missingRows
      .slice(0, LIMITS.importRowsPerTable)
      .map(row => formerImportRowSchema.parse(row)),
  };
}
