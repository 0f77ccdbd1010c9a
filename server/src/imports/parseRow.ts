// Turns a row into the values of the phone's form, so that the form's schema validates them.
import {
  BLANK_OPTION,
  createEmptyFields,
  createPin,
  findVisitDateError,
  IMPORT_FIELD_TARGETS,
  IMPORT_TARGET_DEFINITIONS,
  INCHES_PER_FOOT,
  LIMITS,
  parseVisitDate,
  parseVisitInstant,
  proposeOption,
  SKIP_REASON_LABELS,
  splitAddressLine,
  STATUS_LABELS,
  toFormValues,
  toTitleCase,
  type AssessmentFormValues,
  type ImportFieldTarget,
  type ImportTarget,
  type Incident,
  type Pin,
} from '@aftermark/domain';
import {
  toCellText,
  toPlainInteger,
  toTypedAmount,
  type CellReader,
} from '../addresses/import/cellText';
import { composeAddressLine, composeUnit } from '../addresses/import/composeAddress';
import { parsePostalCode } from '../addresses/import/parsePoint';
import { parseCoordinate } from '../addresses/import/parsePosition';
import { readPosition } from '../addresses/import/rowPosition';
import { BARE_NUMBER, isFraction, type Notation } from './notation';
import type { SheetRow } from './readSheet';
import { listSkippingTargets, type ResolvedMapping } from './resolveMapping';
import { describeCell, markUnreadable, type SkippedRow } from './skippedRows';
import { createLocalDateFormatter } from './visitTimes';

export interface ParsedRow {
  row: SheetRow;
  values: AssessmentFormValues;
  /** An ISO 8601 date or instant; `null` in an undated row. */
  visitTime: string | null;
  observerName: string | null;
  /** The text of the file's own ID column. */
  rowId: string | null;
}

/** Returns why `row` is left out on purpose, or `null`. */
export function findSkippedValue(row: SheetRow, mapping: ResolvedMapping): SkippedRow | null {
  const [target] = listSkippingTargets(row, mapping);
  if (target) {
    const message = describeCell(target, mapping.sources.get(target)!.readText(row));
    return { row, reason: 'skipped_value', message };
  }
  const { isCounted = -1, exclusionReason = -1, status = -1 } = mapping.exportIndexes ?? {};
  const isUncounted =
    /^(no|false)$/i.test(row.cells[isCounted] ?? '') ||
    toCellText(row.cells[exclusionReason]) !== '' ||
    row.cells[status] === STATUS_LABELS.draft;
  return isUncounted
    ? { row, reason: 'skipped_value', message: 'Not counted in the export' }
    : null;
}

/** Rewrites a cell as it would be typed into the form. */
function toFormInput(
  target: ImportFieldTarget,
  text: string,
  { fractionTargets, feetTargets }: Notation,
): string | number | null {
  if (text === '') return null;
  switch (IMPORT_TARGET_DEFINITIONS[target].kind) {
    case 'money':
      return toTypedAmount(text);
    case 'percent':
      return fractionTargets.has(target) && isFraction(text)
        ? (Number(text) * 100).toFixed(0)
        : text;
    case 'inches':
      return feetTargets.has(target) && BARE_NUMBER.test(text)
        ? (Number(text) * INCHES_PER_FOOT).toFixed(0)
        : text;
    case 'count':
      return text === '0' ? null : text;
    case 'decimal':
      return parseCoordinate(text);
    case 'phone':
      return toPlainInteger(text);
    default:
      return text;
  }
}

function createCellReader(row: SheetRow, { sources }: ResolvedMapping): CellReader {
  return column => {
    const text = toCellText(sources.get(column as ImportTarget)?.readText(row));
    return column === 'streetType' && /^other$/i.test(text) ? '' : text;
  };
}

export function readAddress(
  row: SheetRow,
  mapping: ResolvedMapping,
): { street: string; unit: string } {
  if (mapping.exportIndexes) {
    const readText = (target: ImportTarget): string =>
      mapping.sources.get(target)?.readText(row) ?? '';
    return { street: readText('fullAddress'), unit: readText('unit') };
  }
  const readCell = createCellReader(row, mapping);
  const [line, unitText] = [composeAddressLine(readCell), composeUnit(readCell)];
  if (line.length > LIMITS.streetLength || unitText.length > LIMITS.unitLength)
    return { street: line, unit: unitText };
  const { street, unit } = splitAddressLine(line, unitText);
  return { street: toTitleCase(street), unit: toTitleCase(unit) };
}

export function createRowParser(
  { id: incidentId, startDate }: Incident,
  mapping: ResolvedMapping,
  notation: Notation,
  timeZone: string,
): (row: SheetRow) => ParsedRow | SkippedRow {
  const { sources, exportIndexes } = mapping;
  const emptyValues = toFormValues({ fields: createEmptyFields(incidentId), invalidInputs: {} });
  const fieldTargets = IMPORT_FIELD_TARGETS.filter(target => sources.has(target));
  const isExport = exportIndexes !== null;
  const formatLocalDate = createLocalDateFormatter(timeZone);
  const currentDate = formatLocalDate(new Date().toISOString());

  return row => {
    const errors: string[] = [];
    const readText = (target: ImportTarget): string => sources.get(target)?.readText(row) ?? '';
    const readCell = createCellReader(row, mapping);

    function addError(target: ImportTarget, message: string): null {
      errors.push(`${describeCell(target, readText(target))}: ${message}`);
      return null;
    }

    /** An export has what a user typed. In another file, "N/A" stands for a blank. */
    function readFreeText(target: ImportTarget): string | null {
      const text = readText(target);
      return (isExport ? text : toCellText(text) && text) || null;
    }

    function readOption(target: ImportTarget): string | null {
      const source = sources.get(target);
      const option = source ? source.findOption(readText(target)) : BLANK_OPTION;
      if (option === null) return addError(target, 'Choose what it means.');
      return option === BLANK_OPTION ? null : option;
    }

    function readOptionList(target: ImportTarget): (string | null)[] | null {
      const options = (readFreeText(target) ?? '')
        .split(/[,;/|&\n]| and /)
        .map(sources.get(target)!.findOption);
      if (!options.includes(null)) return options.filter(option => option !== BLANK_OPTION);
      const labels = Object.values(IMPORT_TARGET_DEFINITIONS[target].options!);
      return addError(target, `Use any of ${labels.join(', ')}.`);
    }

    function readField(target: ImportFieldTarget): unknown {
      switch (IMPORT_TARGET_DEFINITIONS[target].kind) {
        case 'choice':
          return readOption(target);
        case 'boolean': {
          const option = readOption(target);
          return option && option === 'yes';
        }
        case 'choices':
          return readOptionList(target);
        case 'text':
        case 'note':
          return readFreeText(target);
        default:
          return toFormInput(target, toCellText(readText(target)), notation);
      }
    }

    function readPin({ locationSource, locationAccuracyM }: AssessmentFormValues): Pin | null {
      const position = readPosition(readCell);
      if (position === 'no_position') return null;
      if (typeof position === 'string') {
        errors.push(`${SKIP_REASON_LABELS[position]}.`);
        return null;
      }
      const [lat, lng] = [readCell('latitude'), readCell('longitude')].map(parseCoordinate);
      const pin = createPin(
        isExport && lat && lng ? { lat, lng } : position,
        readText('locationSource') ? locationSource : 'pin',
      );
      return { ...pin, locationAccuracyM };
    }

    function readVisitTime(): string | null {
      const text = toCellText(readText('visitedAt'));
      if (text === '') return null;
      const time = parseVisitInstant(text, isExport) ?? parseVisitDate(text, notation.dateOrder);
      if (time === null)
        return addError('visitedAt', 'Enter a date with its year, like 7/14/2024.');
      const date = time.includes('T') ? formatLocalDate(time) : time;
      // Nobody typed an export's times, so they are kept in an incident with a later start.
      if (isExport && date <= currentDate) return time;
      const message = findVisitDateError(date, startDate, currentDate);
      return message ? addError('visitedAt', message) : time;
    }

    // An unquoted delimiter has shifted the later cells into other columns.
    if (row.cells.slice(row.headers.length).some(Boolean))
      return markUnreadable(row, `${SKIP_REASON_LABELS.extra_cells}.`);

    const values = { ...emptyValues };
    for (const target of fieldTargets)
      (values as Record<string, unknown>)[target] = readField(target) ?? emptyValues[target];
    Object.assign(values, readAddress(row, mapping), readPin(values));
    const postalCode = readCell('postalCode');
    values.postalCode = /^\d{5}\D\d{4}$/.test(postalCode)
      ? postalCode
      : (parsePostalCode(postalCode) ?? postalCode.replace(/^0+$/, ''));
    values.municipalityId = readOption('municipality');
    // A note that only says "No" reports no need.
    if (!isExport && proposeOption('specialNeeds', values.specialNeedsNote ?? '') === 'no')
      values.specialNeedsNote = emptyValues.specialNeedsNote;
    // A reported need is not dropped for lack of a column, or of a category.
    values.specialNeeds ||= Boolean(values.specialNeedsCategories[0] ?? values.specialNeedsNote);
    if (values.specialNeeds && !values.specialNeedsCategories[0])
      values.specialNeedsCategories = ['other'];

    const [visitTime, observerName] = [readVisitTime(), readFreeText('observerName')];
    if (observerName && observerName.length > LIMITS.nameLength)
      addError('observerName', `Use at most ${LIMITS.nameLength} characters.`);
    if (errors[0]) return markUnreadable(row, errors[0]);
    const rowId = toPlainInteger(toCellText(readText('rowId'))).slice(0, LIMITS.nameLength) || null;
    return { row, values, visitTime, observerName, rowId };
  };
}
