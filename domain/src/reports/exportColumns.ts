import type { Assessment } from '../assessments/assessmentSchemas';
import {
  formatBoolean,
  formatFieldValue,
  LOCATION_SOURCE_LABELS,
  type DisplayableFields,
} from '../form/fieldDisplay';
import { FIELD_LABELS, FORM_SECTIONS, type VisibleFieldName } from '../form/formSections';
import { EXCLUSION_REASON_LABELS, STATUS_LABELS } from '../presentation/labels';
import { listWithheldSections, type Disclosure } from './disclosure';
import type { CellType, CellValue, RecordColumn } from './table';

export interface ExportRecord
  extends
    DisplayableFields,
    Pick<Assessment, 'id' | 'status' | 'assessorName' | 'submittedAt' | 'exclusionReason'> {
  /** `null` on a phone, while the server does not have the current revision. */
  isCounted: boolean | null;
  photoCount: number;
}

/** `getCell` reads only `field`, so the server selects only the fields of the exported columns. */
export interface ExportColumn extends RecordColumn<ExportRecord> {
  field: keyof ExportRecord;
}

type ScalarFieldName = {
  [Name in keyof ExportRecord]: ExportRecord[Name] extends CellValue ? Name : never;
}[keyof ExportRecord];

function createValueColumn(field: ScalarFieldName, header: string, type: CellType): ExportColumn {
  return { field, header, type, getCell: record => record[field] };
}

function createTextColumn(
  field: keyof ExportRecord,
  header: string,
  getCell: ExportColumn['getCell'],
): ExportColumn {
  return { field, header, type: 'text', getCell };
}

/** A column with the text that the app shows for `field`. */
function createFormColumn(
  field: VisibleFieldName,
  header: string = FIELD_LABELS[field],
): ExportColumn {
  return createTextColumn(field, header, record => formatFieldValue(field, record));
}

const LOSS_SOURCE_LABELS = { entered: 'Entered', computed: 'Calculated' };

const EXPORT_COLUMNS: readonly ExportColumn[] = [
  createFormColumn('street'),
  createFormColumn('unit'),
  createValueColumn('municipalityName', 'Municipality', 'text'),
  createFormColumn('postalCode'),
  createFormColumn('structureType'),
  createFormColumn('designation', 'Designation'),
  createValueColumn('estimatedLoss', 'Estimated loss ($)', 'money'),
  createTextColumn(
    'lossSource',
    'Loss source',
    ({ lossSource }) => lossSource && LOSS_SOURCE_LABELS[lossSource],
  ),
  createValueColumn('damagePercent', 'Damage (%)', 'integer'),
  createValueColumn('waterDepthInches', 'Water depth (in)', 'integer'),
  createValueColumn('structureValue', 'Structure value ($)', 'money'),
  createValueColumn('contentsValue', 'Contents value ($)', 'money'),
  createFormColumn('dwellingType'),
  createValueColumn('dwellingUnitCount', 'Dwelling units', 'integer'),
  createFormColumn('primaryResidence'),
  createFormColumn('publicAssistanceCategory'),
  createFormColumn('utilities'),
  createFormColumn('environmentalIssues'),
  createFormColumn('environmentalNote'),
  createFormColumn('damageDescription'),

  createFormColumn('insured'),
  createFormColumn('floodInsured'),
  createFormColumn('carrier'),
  createFormColumn('policyNumber'),
  createFormColumn('contactName', 'Contact name'),
  createFormColumn('contactPhone', 'Contact phone'),
  createFormColumn('contactEmail', 'Contact e-mail'),
  createFormColumn('ownerOccupied'),
  createFormColumn('specialNeeds', 'Special needs'),
  createFormColumn('specialNeedsCategories', 'Special needs categories'),
  createFormColumn('specialNeedsNote'),

  createValueColumn('lat', 'Latitude', 'decimal'),
  createValueColumn('lng', 'Longitude', 'decimal'),
  createTextColumn(
    'locationSource',
    'Position source',
    record => LOCATION_SOURCE_LABELS[record.locationSource],
  ),
  createValueColumn('locationAccuracyM', 'GPS accuracy (m)', 'decimal'),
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
];

/** The columns of every record export, on the server and on the phone. */
export function listExportColumns(disclosure: Disclosure): ExportColumn[] {
  const withheldFields = listWithheldSections(disclosure).flatMap<string>(
    sectionId => FORM_SECTIONS[sectionId].fieldNames,
  );
  return EXPORT_COLUMNS.filter(column => !withheldFields.includes(column.field));
}
