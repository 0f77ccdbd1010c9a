import type { Assessment } from '../assessments/assessmentSchemas';
import type { DisplayableFields, FieldKind } from '../assessments/fieldDefinition';
import { ASSESSMENT_FIELDS, listFieldNames } from '../assessments/fieldTable';
import { formatBoolean, getValueFormatter, type DisplayableFieldName } from '../form/fieldDisplay';
import { EXCLUSION_REASON_LABELS, STATUS_LABELS } from '../presentation/labels';
import { hasFieldColumn, isDisclosed, type Disclosure } from './disclosure';
import type { CellType, CellValue, RecordColumn } from './table';

export interface ExportRecord
  extends
    DisplayableFields,
    Pick<Assessment, 'id' | 'status' | 'assessorName' | 'submittedAt' | 'exclusionReason'> {
  /** `null` on a phone, while the server does not have the current revision. */
  isCounted: boolean | null;
  photoCount: number;
  county: string | null;
  /** The postal abbreviation. */
  state: string | null;
  incidentName: string;
  parcelId: string | null;
}

/** `getCell` reads only `field`, so the server selects only the fields of the exported columns. */
export interface ExportColumn extends RecordColumn<ExportRecord> {
  field: keyof ExportRecord;
}

/** `field` must hold a `CellValue`. */
function createValueColumn(
  field: keyof ExportRecord,
  header: string,
  type: CellType,
): ExportColumn {
  return { field, header, type, getCell: record => record[field] as CellValue };
}

function createTextColumn(
  field: keyof ExportRecord,
  header: string,
  getCell: ExportColumn['getCell'],
): ExportColumn {
  return { field, header, type: 'text', getCell };
}

const NUMBER_CELLS: Partial<Record<FieldKind, { type: CellType; headerSuffix: string }>> = {
  count: { type: 'integer', headerSuffix: '' },
  percent: { type: 'integer', headerSuffix: ' (%)' },
  inches: { type: 'integer', headerSuffix: ' (in)' },
  money: { type: 'money', headerSuffix: ' ($)' },
  decimal: { type: 'decimal', headerSuffix: '' },
};

/** A number stays a number, and a flag is Yes or No. Any other cell has the text that the app shows. */
function createFieldColumn(name: DisplayableFieldName): ExportColumn {
  const { kind, label, header = label } = ASSESSMENT_FIELDS[name];
  const numberCell = NUMBER_CELLS[kind];
  if (numberCell) return createValueColumn(name, header + numberCell.headerSuffix, numberCell.type);
  // The formatter is chosen once, because an export has millions of cells.
  const formatText = kind === 'boolean' ? formatBoolean : getValueFormatter(name);
  return createTextColumn(name, header, record => {
    const value = record[name];
    return value === null ? null : formatText(value as never, record);
  });
}

const EXPORT_COLUMNS = [
  ...listFieldNames<DisplayableFieldName>(({ kind }) => kind !== 'internal').map(createFieldColumn),
  createValueColumn('municipalityName', 'Municipality', 'text'),
  createValueColumn('photoCount', 'Photos', 'integer'),
  createTextColumn('status', 'Status', ({ status }) => STATUS_LABELS[status]),
  createTextColumn('isCounted', 'Counted', ({ isCounted }) =>
    isCounted === null ? null : formatBoolean(isCounted),
  ),
  createTextColumn(
    'exclusionReason',
    'Excluded as',
    ({ exclusionReason }) => exclusionReason && EXCLUSION_REASON_LABELS[exclusionReason],
  ),
  createValueColumn('assessorName', 'Assessor', 'text'),
  createValueColumn('submittedAt', 'Submitted (UTC)', 'timestamp'),
  createValueColumn('id', 'Record ID', 'text'),
  createValueColumn('county', 'County', 'text'),
  createValueColumn('state', 'State', 'text'),
  createValueColumn('incidentName', 'Incident', 'text'),
  createValueColumn('parcelId', 'Parcel ID', 'text'),
];

/** Users' spreadsheets rely on the positions of released columns. Any other column follows them. */
const RELEASED_ORDER = (
  [
    ['street', 'unit', 'municipalityName', 'postalCode', 'structureType', 'designation'],
    ['estimatedLoss', 'lossSource', 'damagePercent', 'waterDepthInches'],
    ['structureValue', 'contentsValue', 'dwellingType', 'dwellingUnitCount', 'primaryResidence'],
    ['publicAssistanceCategory', 'utilities', 'environmentalIssues', 'environmentalNote'],
    ['damageDescription', 'insured', 'floodInsured', 'carrier', 'policyNumber'],
    ['contactName', 'contactPhone', 'contactEmail', 'ownerOccupied'],
    ['specialNeeds', 'specialNeedsCategories', 'specialNeedsNote'],
    ['lat', 'lng', 'locationSource', 'locationAccuracyM', 'photoCount'],
    ['status', 'isCounted', 'exclusionReason', 'assessorName', 'submittedAt', 'id'],
    ['publicAssistanceApplicant', 'damageDimensions', 'workCompletePercent'],
    ['basementWaterDepthInches', 'contactRole', 'contactPhoneExtension'],
    ['secondContactName', 'secondContactRole', 'secondContactPhone', 'secondContactPhoneExtension'],
    ['secondContactEmail', 'occupantsDisplaced', 'temporaryLocation'],
    ['visitCount', 'otherContacts', 'county', 'state', 'incidentName', 'parcelId'],
  ] satisfies (keyof ExportRecord | 'visitCount' | 'otherContacts')[][]
).flat() as string[];

export function sortExportColumns<Column extends { field: string }>(columns: Column[]): Column[] {
  return [
    ...RELEASED_ORDER.flatMap(name => columns.filter(({ field }) => field === name)),
    ...columns.filter(({ field }) => !RELEASED_ORDER.includes(field)),
  ];
}

/**
 * The columns of every record export, on the server and on the phone. A withheld note leaves an
 * empty column, so that the others keep their released positions.
 */
export function listExportColumns(disclosure: Disclosure): ExportColumn[] {
  const omittedNames: string[] = listFieldNames(field => !hasFieldColumn(field, disclosure));
  const withheldNames: string[] = listFieldNames(field => !isDisclosed(field, disclosure));
  return sortExportColumns(EXPORT_COLUMNS)
    .filter(({ field }) => !omittedNames.includes(field))
    .map(column =>
      withheldNames.includes(column.field) ? { ...column, getCell: () => null } : column,
    );
}
