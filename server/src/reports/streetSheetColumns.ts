import { COVERAGE_LABELS } from '@aftermark/domain';
import { STREET_COLUMNS, type StreetColumn } from '../exports/pdf/writeStreetSheet';
import type { ReportRow } from './reportQueries';

export const STREET_SHEET_COLUMNS: StreetColumn<ReportRow>[] = [
  STREET_COLUMNS.address,
  STREET_COLUMNS.postalCode,
  STREET_COLUMNS.type,
  STREET_COLUMNS.designation,
  { header: 'Insurance', type: 'text', width: 54, getCell: row => COVERAGE_LABELS[row.insurance] },
  STREET_COLUMNS.waterDepth,
  STREET_COLUMNS.loss,
];
